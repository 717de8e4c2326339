import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import { getAuthentication } from '../../http/authentication.ts';
import type { AppContext } from '../context.ts';
import { confirmCardSetup, startCardSetup } from './card-setups.ts';
import {
  listPaymentMethods,
  removePaymentMethod,
  setDefaultPaymentMethod,
  setPostpaidConsent,
} from './payment-methods.ts';
import {
  cardSetupBodySchema,
  cardSetupLinkSchema,
  cardSetupSchema,
  paymentMethodListSchema,
  postpaidConsentSchema,
} from './schemas.ts';

const tags = ['payment-methods'];

function registerCardSetupRoutes(app: ApiInstance, context: AppContext): void {
  app.post(
    '/payment-methods/setups',
    {
      schema: {
        operationId: 'startCardSetup',
        tags,
        body: cardSetupBodySchema,
        response: { 201: cardSetupLinkSchema },
      },
    },
    async (request, reply) => {
      const link = await startCardSetup(
        context,
        getAuthentication(request).userId,
        request.body.returnUrl,
      );
      return reply.status(201).send(link);
    },
  );

  app.post(
    '/payment-methods/setups/:id/confirmation',
    {
      schema: {
        operationId: 'confirmCardSetup',
        tags,
        params: z.object({ id: z.string().max(64) }),
        response: { 200: cardSetupSchema },
      },
    },
    (request) => confirmCardSetup(context, getAuthentication(request).userId, request.params.id),
  );
}

export function registerPaymentMethodRoutes(app: ApiInstance, context: AppContext): void {
  const params = z.object({ id: z.uuid() });
  const response = { 200: paymentMethodListSchema };
  registerCardSetupRoutes(app, context);

  app.get(
    '/payment-methods',
    { schema: { operationId: 'listPaymentMethods', tags, response } },
    (request) => listPaymentMethods(context, getAuthentication(request).userId),
  );

  app.put(
    '/payment-methods/:id/default',
    { schema: { operationId: 'setDefaultPaymentMethod', tags, params, response } },
    async (request) => {
      const { userId } = getAuthentication(request);
      await setDefaultPaymentMethod(context, userId, request.params.id);
      return listPaymentMethods(context, userId);
    },
  );

  app.delete(
    '/payment-methods/:id',
    { schema: { operationId: 'removePaymentMethod', tags, params, response } },
    async (request) => {
      const { userId } = getAuthentication(request);
      await removePaymentMethod(context, userId, request.params.id);
      return listPaymentMethods(context, userId);
    },
  );

  app.put(
    '/postpaid-consent',
    { schema: { operationId: 'setPostpaidConsent', tags, body: postpaidConsentSchema, response } },
    async (request) => {
      const { userId } = getAuthentication(request);
      await setPostpaidConsent(context, userId, request.body.postpaidEnabled);
      return listPaymentMethods(context, userId);
    },
  );
}
