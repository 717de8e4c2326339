import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { mobilitySessions, type MobilitySession } from '../../db/schema/sessions.ts';
import { ApiError } from '../../http/problem.ts';

export type SessionKey = Pick<MobilitySession, 'id' | 'userId'>;

/** Matches a session that is active, or completed and not billed yet. */
const IS_UNFINISHED = isNull(mobilitySessions.amountCents);
/** Matches a failed session whose booking may still exist at the partner. */
const IS_UNRELEASED = and(
  eq(mobilitySessions.state, 'failed'),
  isNotNull(mobilitySessions.nextSyncAt),
);

export async function getSession(
  queryable: Queryable,
  { id, userId }: SessionKey,
): Promise<MobilitySession> {
  const [session] = await listSessions(queryable, userId, eq(mobilitySessions.id, id));
  if (!session) throw new ApiError(404, 'session_not_found', `No session has id="${id}"`);
  return session;
}

export function listSessions(
  queryable: Queryable,
  userId: string,
  condition?: SQL,
): Promise<MobilitySession[]> {
  return queryable
    .select()
    .from(mobilitySessions)
    .where(and(eq(mobilitySessions.userId, userId), condition))
    .orderBy(mobilitySessions.startAt, mobilitySessions.id);
}

export function listUnfinishedSessions(
  queryable: Queryable,
  userId: string,
): Promise<MobilitySession[]> {
  return listSessions(queryable, userId, IS_UNFINISHED);
}

function assertEmpty([session]: MobilitySession[]): void {
  if (!session) return;
  const { id: sessionId, service } = session;
  throw new ApiError(409, 'session_in_progress', `Session id="${sessionId}" is unfinished`, {
    sessionId,
    service,
  });
}

/** Call it with the billing account locked, which keeps a new session from starting. */
export async function assertNoUnbilledSession(queryable: Queryable, userId: string): Promise<void> {
  assertEmpty(await listUnfinishedSessions(queryable, userId));
}

/** Deleting such a session would leave its booking running at the partner. */
export async function assertNoUnreleasedBooking(
  queryable: Queryable,
  userId: string,
): Promise<void> {
  assertEmpty(await listSessions(queryable, userId, IS_UNRELEASED));
}

/** Throws for a session whose creation ended before the partner was asked to book. */
export function getPartnerIds({ id, partnerRef, partnerLegId }: MobilitySession): {
  bookingId: string;
  legId: string;
} {
  if (!partnerRef) throw new Error(`Session id="${id}" has no partnerRef`);
  return { bookingId: partnerRef, legId: partnerLegId ?? partnerRef };
}
