import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import { getAuthentication } from '../../http/authentication.ts';
import type { AppContext } from '../context.ts';
import { registerPushDevice } from '../notifications/push-devices.ts';
import { deleteAccount, exportAccount } from './personal-data.ts';
import { accountExportSchema, pushDeviceSchema, userSchema, userUpdateSchema } from './schemas.ts';
import { getUser, toUserResponse, updateUser } from './users.ts';

const tags = ['account'];

export function registerAccountRoutes(app: ApiInstance, context: AppContext): void {
  const { database } = context;

  app.get(
    '/me',
    { schema: { operationId: 'getAccount', tags, response: { 200: userSchema } } },
    async (request) => {
      const user = await getUser(database, getAuthentication(request).userId);
      return toUserResponse(database, user);
    },
  );

  app.patch(
    '/me',
    {
      schema: {
        operationId: 'updateAccount',
        tags,
        body: userUpdateSchema,
        response: { 200: userSchema },
      },
    },
    async (request) => {
      const authentication = getAuthentication(request);
      await updateUser(database, authentication, request.body);
      return toUserResponse(database, await getUser(database, authentication.userId));
    },
  );

  app.put(
    '/me/push-device',
    {
      schema: {
        operationId: 'registerPushDevice',
        tags,
        body: pushDeviceSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await registerPushDevice(database, getAuthentication(request), request.body);
      return reply.status(204).send();
    },
  );

  app.get(
    '/me/export',
    { schema: { operationId: 'exportAccount', tags, response: { 200: accountExportSchema } } },
    (request) => exportAccount(context, getAuthentication(request).userId),
  );

  app.delete(
    '/me',
    { schema: { operationId: 'deleteAccount', tags, response: { 204: z.undefined() } } },
    async (request, reply) => {
      await deleteAccount(context, getAuthentication(request).userId);
      return reply.status(204).send();
    },
  );
}
