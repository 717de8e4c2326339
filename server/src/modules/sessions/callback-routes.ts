import { and, eq, type Column } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { enqueueJob } from '../../db/job-queue.ts';
import { mobilitySessions } from '../../db/schema/sessions.ts';
import type { MobilityService } from '../../gateways/partner-gateway.ts';
import type { ApiInstance } from '../../http/api-instance.ts';
import { getBearerToken } from '../../http/authentication.ts';
import { ApiError } from '../../http/problem.ts';
import { hashToken } from '../auth/secrets.ts';
import type { AppContext } from '../context.ts';
import { sessionSyncQueue } from './queues.ts';

/**
 * The routes that TOMP defines for a MaaS provider. An event has no ID or sequence number, so its
 * body is ignored and the booking is read again. Duplicates and reordering then have no effect.
 */
export function registerCallbackRoutes(
  app: ApiInstance,
  context: AppContext,
  service: MobilityService,
): void {
  const { database, jobQueue, gateways } = context;

  async function requireCallbackToken(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const token = getBearerToken(request);
    const expectedToken = gateways.partners[service]?.callbackToken;
    if (token && expectedToken && hashToken(token) === hashToken(expectedToken)) return;
    reply.header('www-authenticate', 'Bearer');
    throw new ApiError(
      401,
      'unauthenticated',
      `The bearer token is not the callback token of service="${service}"`,
    );
  }

  async function enqueueSync(idColumn: Column, id: string): Promise<void> {
    const [session] = await database
      .select({ sessionId: mobilitySessions.id })
      .from(mobilitySessions)
      .where(and(eq(mobilitySessions.service, service), eq(idColumn, id)));
    if (!session) throw new ApiError(404, 'session_not_found', `No booking or leg has id="${id}"`);
    await enqueueJob(jobQueue, database, sessionSyncQueue, session);
  }

  const prefix = `/partners/${service}`;
  const options = {
    config: { isPublic: true },
    onRequest: requireCallbackToken,
    schema: { params: z.object({ id: z.string() }) },
  };

  app.post(`${prefix}/bookings/:id/events`, options, async ({ params }) => {
    await enqueueSync(mobilitySessions.partnerRef, params.id);
    return { id: params.id };
  });

  app.post(`${prefix}/bookings/:id/notifications`, options, async ({ params }, reply) => {
    await enqueueSync(mobilitySessions.partnerRef, params.id);
    return reply.status(204).send();
  });

  app.post(`${prefix}/legs/:id/events`, options, async ({ params }, reply) => {
    await enqueueSync(mobilitySessions.partnerLegId, params.id);
    return reply.status(204).send();
  });

  // Positions arrive too often for a job each. The ride screen reads the position when it polls.
  app.post(`${prefix}/legs/:id/progress`, options, (_request, reply) => reply.status(204).send());
}
