import { partition } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { MOBILITY_SERVICES } from '../../gateways/partner-gateway.ts';
import type { ApiInstance } from '../../http/api-instance.ts';
import { getAuthentication } from '../../http/authentication.ts';
import { idempotencyHeadersSchema, idempotencyParamsSchema } from '../../http/idempotency.ts';
import type { AppContext } from '../context.ts';
import { registerCallbackRoutes } from './callback-routes.ts';
import { createSession, lookUpSession } from './create-session.ts';
import { extendCarBooking, quoteCarExtension } from './extend-car-booking.ts';
import {
  cancellationSchema,
  extensionQuerySchema,
  extensionQuoteSchema,
  extensionSchema,
  returnReportSchema,
  sessionBodySchema,
  sessionListSchema,
  sessionSchema,
} from './schemas.ts';
import { cancelSession, pickUpCar, reportBikeReturn, returnCar } from './session-actions.ts';
import { getSession, listUnfinishedSessions, type SessionKey } from './session-records.ts';
import { toSessionResponse } from './session-response.ts';
import { isActive } from './state-machine.ts';
import { refreshSession } from './sync-session.ts';

const tags = ['sessions'];
const commonSchema = { tags, params: z.object({ id: z.uuid() }), response: { 200: sessionSchema } };

function getSessionKey(request: FastifyRequest & { params: { id: string } }): SessionKey {
  return { id: request.params.id, userId: getAuthentication(request).userId };
}

function registerCreationRoutes(app: ApiInstance, context: AppContext): void {
  app.post(
    '/sessions',
    {
      schema: {
        operationId: 'createSession',
        tags,
        headers: idempotencyHeadersSchema,
        body: sessionBodySchema,
        response: { 201: sessionSchema, 202: sessionSchema },
      },
    },
    async (request, reply) => {
      const session = await createSession(context, {
        userId: getAuthentication(request).userId,
        idempotencyKey: request.headers['idempotency-key'],
        body: request.body,
      });
      return reply.status(session.isPending ? 202 : 201).send(toSessionResponse(context, session));
    },
  );

  app.get(
    '/sessions/by-key/:idempotencyKey',
    {
      schema: { ...commonSchema, operationId: 'getSessionByKey', params: idempotencyParamsSchema },
    },
    async (request) => {
      const scope = { userId: getAuthentication(request).userId, ...request.params };
      return toSessionResponse(context, await lookUpSession(context, scope));
    },
  );
}

function registerReadRoutes(app: ApiInstance, context: AppContext): void {
  app.get(
    '/sessions',
    { schema: { operationId: 'listActiveSessions', tags, response: { 200: sessionListSchema } } },
    async (request) => {
      const rows = await listUnfinishedSessions(
        context.database,
        getAuthentication(request).userId,
      );
      const responses = rows.map((session) => toSessionResponse(context, session));
      const [sessions, unbilledSessions] = partition(responses, isActive);
      return { sessions, unbilledSessions };
    },
  );

  app.get(
    '/sessions/:id',
    { schema: { ...commonSchema, operationId: 'getSession' } },
    async (request) => {
      const session = await getSession(context.database, getSessionKey(request));
      return toSessionResponse(context, await refreshSession(context, session));
    },
  );
}

function registerActionRoutes(app: ApiInstance, context: AppContext): void {
  app.post(
    '/sessions/:id/cancel',
    { schema: { ...commonSchema, operationId: 'cancelSession', body: cancellationSchema } },
    async (request) => {
      const session = await cancelSession(
        context,
        getSessionKey(request),
        request.body.acceptedFeeCents,
      );
      return toSessionResponse(context, session);
    },
  );

  app.post(
    '/sessions/:id/pick-up',
    { schema: { ...commonSchema, operationId: 'pickUpCar' } },
    async (request) => toSessionResponse(context, await pickUpCar(context, getSessionKey(request))),
  );

  app.post(
    '/sessions/:id/return',
    { schema: { ...commonSchema, operationId: 'returnCar' } },
    async (request) => toSessionResponse(context, await returnCar(context, getSessionKey(request))),
  );

  app.post(
    '/sessions/:id/report-return',
    { schema: { ...commonSchema, operationId: 'reportBikeReturn', body: returnReportSchema } },
    async (request) => {
      const session = await reportBikeReturn(context, getSessionKey(request), request.body.message);
      return toSessionResponse(context, session);
    },
  );
}

function registerExtensionRoutes(app: ApiInstance, context: AppContext): void {
  app.get(
    '/sessions/:id/extension-quote',
    {
      schema: {
        ...commonSchema,
        operationId: 'getExtensionQuote',
        querystring: extensionQuerySchema,
        response: { 200: extensionQuoteSchema },
      },
    },
    (request) => quoteCarExtension(context, getSessionKey(request), request.query.endAt),
  );

  app.post(
    '/sessions/:id/extend',
    { schema: { ...commonSchema, operationId: 'extendCarBooking', body: extensionSchema } },
    async (request) => {
      const session = await extendCarBooking(context, getSessionKey(request), request.body);
      return toSessionResponse(context, session);
    },
  );
}

export function registerSessionRoutes(app: ApiInstance, context: AppContext): void {
  registerCreationRoutes(app, context);
  registerReadRoutes(app, context);
  registerActionRoutes(app, context);
  registerExtensionRoutes(app, context);
  for (const service of MOBILITY_SERVICES) registerCallbackRoutes(app, context, service);
}
