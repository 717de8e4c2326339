import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import { forbidCaching, getAuthentication } from '../../http/authentication.ts';
import { findOrCreateUser, toUserResponse } from '../account/users.ts';
import type { AppContext } from '../context.ts';
import { issueAccessToken, revokeAccessToken } from './access-tokens.ts';
import {
  codeReceiptSchema,
  codeRequestSchema,
  tokenGrantSchema,
  tokenRequestSchema,
} from './schemas.ts';
import { CODE_LIFETIME_MINUTES, redeemSignInCode, sendSignInCode } from './sign-in-codes.ts';
import { renderSignInEmail } from './sign-in-email.ts';

const tags = ['auth'];

export function registerAuthRoutes(app: ApiInstance, context: AppContext): void {
  const { database, clock } = context;

  app.post(
    '/auth/codes',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'requestSignInCode',
        tags,
        body: codeRequestSchema,
        response: { 202: codeReceiptSchema },
      },
    },
    async (request, reply) => {
      const { email, language = 'en' } = request.body;
      await sendSignInCode(
        context,
        { audience: 'traveller', email, ipAddress: request.ip },
        (code) => renderSignInEmail(email, language, code),
      );
      return reply.status(202).send({ expiresInSeconds: CODE_LIFETIME_MINUTES * 60 });
    },
  );

  app.post(
    '/auth/tokens',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'createAccessToken',
        tags,
        body: tokenRequestSchema,
        response: { 201: tokenGrantSchema },
      },
    },
    async (request, reply) => {
      const { code, deviceId, ...profile } = request.body;
      await redeemSignInCode(context, { audience: 'traveller', email: profile.email }, code);
      const { user, isNewAccount } = await findOrCreateUser(database, profile, clock.now());
      const token = await issueAccessToken(database, { userId: user.id, deviceId }, clock.now());
      return forbidCaching(reply)
        .status(201)
        .send({ token, user: await toUserResponse(database, user), isNewAccount });
    },
  );

  app.delete(
    '/auth/tokens/current',
    {
      schema: {
        operationId: 'revokeAccessToken',
        description: 'Signs this device out and unregisters its push token',
        tags,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await revokeAccessToken(database, getAuthentication(request).accessTokenId);
      return reply.status(204).send();
    },
  );
}
