import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import type { MobilitySession, Tracking } from '../../db/schema/sessions.ts';
import type { JournalTotal, PartnerClient } from '../../gateways/partner-gateway.ts';
import type { AppContext } from '../context.ts';
import { catchPartnerError, createPartnerClient } from '../offers/partners.ts';
import { transitionSession } from './apply-transition.ts';
import { RULES_BY_SERVICE } from './rules/rules-by-service.ts';
import { getPartnerIds } from './session-records.ts';
import {
  adjustFare,
  billFare,
  failCreation,
  followBooking,
  getBookingFields,
  isActive,
  isTimedOut,
  recordMissingBooking,
  recordUnreportedEnd,
  type Transition,
} from './state-machine.ts';

const REFRESH_INTERVAL_MS = 2500;
const REFRESH_TIMEOUT_MS = 3000;

async function readTracking(
  context: AppContext,
  partner: PartnerClient,
  session: MobilitySession,
): Promise<Tracking | null> {
  const { service, state } = session;
  if (!RULES_BY_SERVICE[service].isTracked || state === 'requested') return null;
  const { bookingId, legId } = getPartnerIds(session);
  const [position, etaMin] = await Promise.all([
    catchPartnerError(context, () => partner.getPosition(legId)),
    state === 'confirmed' ? catchPartnerError(context, () => partner.getEtaMin(bookingId)) : null,
  ]);
  return { position, etaMin };
}

/** A failure counts as a pending price, so that it does not keep a finished ride running. */
function readJournalTotal(
  context: AppContext,
  partner: PartnerClient,
  session: MobilitySession,
): Promise<JournalTotal | null> {
  return catchPartnerError(context, () =>
    partner.getJournalTotal(getPartnerIds(session).bookingId),
  );
}

async function readActiveBooking(
  context: AppContext,
  partner: PartnerClient,
  session: MobilitySession,
): Promise<Transition> {
  const now = context.clock.now();
  const booking = await partner.getBooking(getPartnerIds(session).bookingId);
  if (!booking) return recordMissingBooking(session, now);

  const reported = { ...session, ...getBookingFields(session, booking) };
  if (reported.state === 'cancelled') return followBooking(session, { booking }, now);
  if (reported.state === 'completed') {
    const journalTotal = await readJournalTotal(context, partner, session);
    return followBooking(session, { booking, journalTotal }, now);
  }
  if (RULES_BY_SERVICE[session.service].isExpired?.(reported, now))
    return followBooking(session, { booking: await partner.cancelBooking(booking.id, 'MP') }, now);
  const tracking = await readTracking(context, partner, reported);
  return followBooking(session, { booking, tracking }, now);
}

/** Staff take over unless the partner now reports an end, also when it is unreachable. */
async function readTimedOutBooking(
  context: AppContext,
  partner: PartnerClient,
  session: MobilitySession,
): Promise<Transition> {
  const transition = await catchPartnerError(context, () =>
    readActiveBooking(context, partner, session),
  );
  if (transition && !isActive({ ...session, ...transition.changes })) return transition;
  return recordUnreportedEnd(session.endAt ?? session.startAt);
}

/** Cancels the booking of a failed session, in case the request succeeded at the partner. */
async function releaseBooking(
  partner: PartnerClient,
  session: MobilitySession,
  now: Date,
): Promise<Transition> {
  const changes = { nextSyncAt: null };
  const booking = await partner.getBooking(getPartnerIds(session).bookingId);
  switch (booking?.state) {
    case undefined:
      // The request that timed out can still reach the partner while its option is valid.
      return session.recheckUntil && now < session.recheckUntil ? { changes: {} } : { changes };
    case 'STARTED':
    case 'FINISHED':
      return { changes, report: { kind: 'unconfirmed_start' }, push: 'started_after_failure' };
    case 'PENDING':
    case 'CONDITIONAL_CONFIRMED':
    case 'CONFIRMED':
      await partner.cancelBooking(booking.id, 'MP');
      return { changes };
    default:
      return { changes };
  }
}

async function readTransition(
  context: AppContext,
  partner: PartnerClient,
  session: MobilitySession,
): Promise<Transition | null> {
  if (!session.nextSyncAt) return null;
  const now = context.clock.now();
  const isDue = session.nextSyncAt <= now;
  if (session.isPending) return isDue ? failCreation(session, 'partner_unavailable', now) : null;
  if (isActive(session) && isTimedOut(session, now))
    return readTimedOutBooking(context, partner, session);
  if (isActive(session)) return readActiveBooking(context, partner, session);
  if (session.state === 'failed') return releaseBooking(partner, session, now);
  if (session.amountCents === null)
    return billFare(session, await readJournalTotal(context, partner, session), now);
  if (!isDue) return null;
  return adjustFare(session, await readJournalTotal(context, partner, session), now);
}

/** Brings a session in line with its booking. It is safe to call at any time, also concurrently. */
export async function syncSession(
  context: AppContext,
  session: MobilitySession,
  partner = createPartnerClient(context, session),
): Promise<MobilitySession> {
  return transitionSession(context, session, (current) =>
    readTransition(context, partner, current),
  );
}

/** Syncs an unfinished session for a screen that polls it. Falls back to the stored session. */
export async function refreshSession(
  context: AppContext,
  session: MobilitySession,
): Promise<MobilitySession> {
  const ageMs = Math.abs(differenceInMilliseconds(context.clock.now(), session.updatedAt));
  if (session.amountCents !== null || ageMs < REFRESH_INTERVAL_MS) return session;
  const synced = await catchPartnerError(context, () =>
    syncSession(context, session, createPartnerClient(context, session, REFRESH_TIMEOUT_MS)),
  );
  return synced ?? session;
}
