import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { and, eq } from 'drizzle-orm';
import { clamp } from 'es-toolkit';
import { getOnlyRow, type Queryable, type Transaction } from '../../db/client.ts';
import { enqueueJob } from '../../db/job-queue.ts';
import { reports } from '../../db/schema/reports.ts';
import { mobilitySessions, type MobilitySession } from '../../db/schema/sessions.ts';
import type { AppContext } from '../context.ts';
import { enqueueUserPush } from '../notifications/push-queue.ts';
import { lockBillingAccount } from '../payments/billing-account.ts';
import { sessionSyncQueue } from './queues.ts';
import { RULES_BY_SERVICE } from './rules/rules-by-service.ts';
import { writeSessionLine } from './session-lines.ts';
import { createSessionPush } from './session-pushes.ts';
import { getSession } from './session-records.ts';
import type { Transition } from './state-machine.ts';

/** Shorter than the polling job's period of one minute, so that no run skips a session. */
const MIN_POLL_INTERVAL_SECONDS = 45;
const MAX_POLL_INTERVAL_SECONDS = 15 * 60;

/** Polls less often long before a ride starts, and long after it has ended. */
function getNextPollTime({ state, startAt, endAt }: MobilitySession, now: Date): Date {
  const idleSeconds =
    state === 'completed'
      ? differenceInSeconds(now, endAt ?? now)
      : differenceInSeconds(startAt, now);
  return addSeconds(
    now,
    clamp(idleSeconds / 30, MIN_POLL_INTERVAL_SECONDS, MAX_POLL_INTERVAL_SECONDS),
  );
}

/** Returns null when the row has changed since `session` was read. */
export async function updateSession(
  { clock }: AppContext,
  queryable: Queryable,
  { id, version }: MobilitySession,
  changes: Partial<MobilitySession>,
): Promise<MobilitySession | null> {
  const [session] = await queryable
    .update(mobilitySessions)
    .set({ ...changes, version: version + 1, updatedAt: clock.now() })
    .where(and(eq(mobilitySessions.id, id), eq(mobilitySessions.version, version)))
    .returning();
  return session ?? null;
}

async function insertReport(
  { clock, fares }: AppContext,
  transaction: Transaction,
  session: MobilitySession,
  report: NonNullable<Transition['report']>,
): Promise<string> {
  const { id: sessionId, userId, service, amountCents, priceCents } = session;
  const createdAt = clock.now();
  const runningCost = RULES_BY_SERVICE[service].getRunningCost?.(
    session,
    fares.getTable(),
    createdAt,
  );
  const heldCents = amountCents === null ? (runningCost?.amountCents ?? priceCents) : null;
  const rows = await transaction
    .insert(reports)
    .values({ ...report, userId, sessionId, heldCents, createdAt })
    .returning();
  return getOnlyRow(rows).id;
}

/** Call it with the billing account locked. Returns null when `previous` is out of date. */
export async function writeTransition(
  context: AppContext,
  transaction: Transaction,
  previous: MobilitySession,
  { changes, charge, report, push }: Transition,
): Promise<MobilitySession | null> {
  const session = await updateSession(context, transaction, previous, changes);
  if (!session) return null;
  if (push)
    await enqueueUserPush(
      context,
      transaction,
      session.userId,
      createSessionPush(context, session, push),
    );
  if (changes.state === 'failed' && session.nextSyncAt)
    await enqueueJob(context.jobQueue, transaction, sessionSyncQueue, { sessionId: session.id });
  if (!charge && !report) return session;

  const line = charge && (await writeSessionLine(context, transaction, session, charge));
  return updateSession(context, transaction, session, {
    lineId: session.lineId ?? line?.id,
    reportId: report && (await insertReport(context, transaction, session, report)),
  });
}

function applyTransition(
  context: AppContext,
  session: MobilitySession,
  transition: Transition,
): Promise<MobilitySession | null> {
  const nextSyncAt = getNextPollTime({ ...session, ...transition.changes }, context.clock.now());
  const changes = { nextSyncAt, ...transition.changes };
  const hasEffects =
    transition.charge ?? transition.report ?? transition.push ?? changes.state === 'failed';
  if (!hasEffects) return updateSession(context, context.database, session, changes);
  return context.database.transaction(async (transaction) => {
    await lockBillingAccount(transaction, session.userId);
    return writeTransition(context, transaction, session, { ...transition, changes });
  });
}

/**
 * Applies the result of `getTransition`, which may call the partner. When another process changed
 * the session meanwhile, it runs again on the new row, so an outdated response is never stored.
 */
export async function transitionSession(
  context: AppContext,
  session: MobilitySession,
  getTransition: (session: MobilitySession) => Promise<Transition | null> | Transition | null,
): Promise<MobilitySession> {
  const transition = await getTransition(session);
  if (!transition) return session;
  return (
    (await applyTransition(context, session, transition)) ??
    transitionSession(context, await getSession(context.database, session), getTransition)
  );
}
