import { and, eq, gt, lte } from 'drizzle-orm';
import pMap from 'p-map';
import { createQueueWorker, createScheduledWorker, type JobWorker } from '../../db/job-queue.ts';
import { mobilitySessions, type MobilitySession } from '../../db/schema/sessions.ts';
import type { MobilityService } from '../../gateways/partner-gateway.ts';
import type { AppContext } from '../context.ts';
import { listPartnerServices } from '../offers/partners.ts';
import { sessionSyncQueue } from './queues.ts';
import { syncSession } from './sync-session.ts';

const BATCH_SIZE = 200;
const POLL_CONCURRENCY = 20;
const CALLBACK_CONCURRENCY = 8;

async function syncSessionById(context: AppContext, id: string): Promise<void> {
  const [session] = await context.database
    .select()
    .from(mobilitySessions)
    .where(eq(mobilitySessions.id, id));
  if (session) await syncSession(context, session);
}

/** A session that fails stays due for the next run, and does not stop the others. */
async function pollSession(context: AppContext, session: MobilitySession): Promise<void> {
  try {
    await syncSession(context, session);
  } catch (error) {
    context.logger.warn({ err: error, sessionId: session.id }, 'Session sync failed');
  }
}

/** Covers lost callbacks, and the sessions that a timeout or a crash left unresolved. */
async function pollDueSessions(context: AppContext, service: MobilityService): Promise<void> {
  const isDue = and(
    eq(mobilitySessions.service, service),
    lte(mobilitySessions.nextSyncAt, context.clock.now()),
  );
  let batch: MobilitySession[] = [];
  do {
    const lastId = batch.at(-1)?.id;
    batch = await context.database
      .select()
      .from(mobilitySessions)
      .where(and(isDue, lastId ? gt(mobilitySessions.id, lastId) : undefined))
      .orderBy(mobilitySessions.id)
      .limit(BATCH_SIZE);
    await pMap(batch, (session) => pollSession(context, session), {
      concurrency: POLL_CONCURRENCY,
    });
  } while (batch.length === BATCH_SIZE);
}

export function createSessionWorkers(context: AppContext): JobWorker[] {
  return [
    createQueueWorker(
      sessionSyncQueue,
      ({ sessionId }) => syncSessionById(context, sessionId),
      CALLBACK_CONCURRENCY,
    ),
    // One job per partner, so that the timeouts of one do not delay the others.
    ...listPartnerServices(context).map((service) =>
      createScheduledWorker(`poll-${service}-sessions`, '* * * * *', () =>
        pollDueSessions(context, service),
      ),
    ),
  ];
}
