import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import { getAuthentication } from '../../http/authentication.ts';
import { idempotencyHeadersSchema, idempotencyParamsSchema } from '../../http/idempotency.ts';
import type { AppContext } from '../context.ts';
import { getOutcomeStatusCode } from '../payments/payment.ts';
import { lookUpPurchase, purchaseTickets } from './purchase-tickets.ts';
import { uploadValidation } from './record-validation.ts';
import { refundTicket } from './refund-tickets.ts';
import {
  purchaseBodySchema,
  purchaseSchema,
  ticketSchema,
  validationSchema,
  walletSchema,
} from './schemas.ts';
import { moveTickets, releaseTickets } from './ticket-device.ts';
import { getTicket, getWallet } from './wallet.ts';

const tags = ['tickets'];

function registerPurchaseRoutes(app: ApiInstance, context: AppContext): void {
  app.post(
    '/tickets',
    {
      schema: {
        operationId: 'purchaseTickets',
        tags,
        headers: idempotencyHeadersSchema,
        body: purchaseBodySchema,
        response: { 201: purchaseSchema, 202: purchaseSchema },
      },
    },
    async (request, reply) => {
      const purchase = await purchaseTickets(context, {
        ...getAuthentication(request),
        idempotencyKey: request.headers['idempotency-key'],
        body: request.body,
      });
      return reply.status(getOutcomeStatusCode(purchase)).send(purchase);
    },
  );

  app.get(
    '/purchases/by-key/:idempotencyKey',
    {
      schema: {
        operationId: 'getPurchaseByKey',
        tags,
        params: idempotencyParamsSchema,
        response: { 200: purchaseSchema },
      },
    },
    (request) => lookUpPurchase(context, { ...getAuthentication(request), ...request.params }),
  );
}

function registerWalletRoutes(app: ApiInstance, context: AppContext): void {
  const params = z.object({ id: z.uuid() });

  app.get(
    '/tickets',
    { schema: { operationId: 'getWallet', tags, response: { 200: walletSchema } } },
    (request) => getWallet(context, getAuthentication(request)),
  );

  app.post(
    '/tickets/:id/validations',
    {
      schema: {
        operationId: 'uploadValidation',
        tags,
        params,
        body: validationSchema,
        response: { 200: ticketSchema },
      },
    },
    async (request) => {
      const device = getAuthentication(request);
      await uploadValidation(context, device, request.params.id, request.body);
      return getTicket(context, device, request.params.id);
    },
  );

  app.post(
    '/tickets/:id/refund',
    { schema: { operationId: 'refundTicket', tags, params, response: { 200: ticketSchema } } },
    async (request) => {
      const device = getAuthentication(request);
      await refundTicket(context, device, request.params.id);
      return getTicket(context, device, request.params.id);
    },
  );
}

function registerDeviceRoutes(app: ApiInstance, context: AppContext): void {
  app.put(
    '/ticket-device',
    { schema: { operationId: 'moveTickets', tags, response: { 200: walletSchema } } },
    async (request) => {
      const device = getAuthentication(request);
      await moveTickets(context, device);
      return getWallet(context, device);
    },
  );

  app.delete(
    '/ticket-device',
    { schema: { operationId: 'releaseTickets', tags, response: { 204: z.undefined() } } },
    async (request, reply) => {
      await releaseTickets(context, getAuthentication(request));
      return reply.status(204).send();
    },
  );
}

export function registerTicketRoutes(app: ApiInstance, context: AppContext): void {
  registerPurchaseRoutes(app, context);
  registerWalletRoutes(app, context);
  registerDeviceRoutes(app, context);
}
