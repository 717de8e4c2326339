import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { Report } from '../../db/schema/reports.ts';
import {
  ACTIVE_STATES,
  SESSION_STATES,
  type EndReason,
  type MobilitySession,
  type SessionState,
  type Tracking,
} from '../../db/schema/sessions.ts';
import type { CHARGE_KINDS } from '../../db/schema/statements.ts';
import type { BookingState, JournalTotal, PartnerBooking } from '../../gateways/partner-gateway.ts';
import { mergeLocations } from '../offers/quote-options.ts';
import { RULES_BY_SERVICE } from './rules/rules-by-service.ts';
import type { SessionAction } from './schemas.ts';
import type { SessionEvent } from './session-pushes.ts';

/** A change of a session, with the effects that commit together with it. */
export interface Transition {
  changes: Partial<MobilitySession>;
  /** A negative adjustment credits the fare down to the session's `amountCents`. */
  charge?: { kind: (typeof CHARGE_KINDS)[number]; amountCents: number };
  report?: { kind: Report['kind']; message?: string };
  push?: SessionEvent;
}

interface Observation {
  booking: PartnerBooking;
  tracking?: Tracking | null;
  journalTotal?: JournalTotal | null;
}

const STATE_BY_BOOKING_STATE: Record<BookingState, SessionState> = {
  NEW: 'requested',
  PENDING: 'requested',
  CONDITIONAL_CONFIRMED: 'requested',
  CONFIRMED: 'confirmed',
  STARTED: 'in_progress',
  FINISHED: 'completed',
  CANCELLED: 'cancelled',
  REJECTED: 'cancelled',
  RELEASED: 'cancelled',
  EXPIRED: 'cancelled',
};

const CANCEL_REQUEST_TIMEOUT_MIN = 2;
const MISSING_BOOKING_TIMEOUT_MIN = 30;
const MISSING_PRICE_TIMEOUT_HOURS = 72;
const ADJUSTMENT_DELAY_HOURS = 24;
const ARRIVING_ETA_MIN = 1;

export function isActive({ state }: Pick<MobilitySession, 'state'>): boolean {
  return ACTIVE_STATES.some((activeState) => activeState === state);
}

export function listActions({ service, state, isPending }: MobilitySession): SessionAction[] {
  return isPending ? [] : (RULES_BY_SERVICE[service].actions[state] ?? []);
}

function hasFixedPrice(session: MobilitySession): boolean {
  return RULES_BY_SERVICE[session.service].hasFixedPrice?.(session) ?? false;
}

/** Returns the fields that `booking` determines. The state never moves backwards. */
export function getBookingFields(
  session: MobilitySession,
  booking: PartnerBooking,
): Partial<MobilitySession> & Pick<MobilitySession, 'state'> {
  const fields = {
    state: STATE_BY_BOOKING_STATE[booking.state],
    isPending: false,
    partnerLegId: booking.legId,
    recheckUntil: null,
    ...mergeLocations(booking, session),
    startAt: booking.actualStartAt ?? booking.startAt ?? session.startAt,
    endAt: booking.endAt ?? session.endAt,
    vehicle: booking.vehicle ?? session.vehicle,
    distanceMeters: booking.distanceMeters ?? session.distanceMeters,
    ...(!hasFixedPrice(session) && booking.price),
    cancellationFeeCents: booking.cancellationFeeCents,
    ...RULES_BY_SERVICE[session.service].getOverrides?.(session, booking),
  };
  const isBackwards = SESSION_STATES.indexOf(fields.state) < SESSION_STATES.indexOf(session.state);
  return isBackwards ? { ...fields, state: session.state } : fields;
}

/** Returns the transition of an active session to what its partner reports. */
export function followBooking(
  session: MobilitySession,
  observation: Observation,
  now: Date,
): Transition {
  const { booking, tracking = null, journalTotal = null } = observation;
  const fields = getBookingFields(session, booking);
  if (fields.state === 'cancelled')
    return recordCancellation(session, booking.cancellationFeeCents, now);
  if (fields.state === 'completed') {
    const completion = { ...fields, ...getCompletionFields(booking.actualEndAt ?? now) };
    const billing = billFare({ ...session, ...completion }, journalTotal, now);
    return { ...billing, changes: { ...completion, ...billing.changes } };
  }

  // A later cancellation by the partner must not be mistaken for a request that never arrived.
  const isCancelRequestLost =
    session.cancelRequestedAt &&
    addMinutes(session.cancelRequestedAt, CANCEL_REQUEST_TIMEOUT_MIN) <= now;
  const changes = { ...fields, tracking, ...(isCancelRequestLost && { cancelRequestedAt: null }) };
  return { changes, push: getProgressEvent(session, { ...session, ...changes }) };
}

function isArriving({ tracking }: MobilitySession): boolean {
  return (tracking?.etaMin ?? Infinity) <= ARRIVING_ETA_MIN;
}

function getProgressEvent(
  previous: MobilitySession,
  next: MobilitySession,
): SessionEvent | undefined {
  if (previous.isPending || next.state !== 'confirmed') return undefined;
  if (previous.state === 'requested') return 'confirmed';
  return isArriving(next) && !isArriving(previous) ? 'arriving' : undefined;
}

function getCompletionFields(endAt: Date): Partial<MobilitySession> {
  return { state: 'completed', endAt, tracking: null, cancellationFeeCents: 0 };
}

function recordCancellation(
  session: MobilitySession,
  partnerFeeCents: number,
  now: Date,
): Transition {
  const changes = {
    state: 'cancelled',
    tracking: null,
    cancellationFeeCents: 0,
    nextSyncAt: null,
  } as const;
  if (!session.cancelRequestedAt) {
    const endReason =
      RULES_BY_SERVICE[session.service].getCancellationReason?.(session, now) ??
      'cancelled_by_partner';
    return { changes: { ...changes, endReason, amountCents: 0 }, push: 'cancelled' };
  }
  const amountCents = Math.min(partnerFeeCents, session.acceptedFeeCents);
  return {
    changes: { ...changes, endReason: 'cancelled_by_user', amountCents },
    charge: amountCents > 0 ? { kind: 'fee', amountCents } : undefined,
    push: 'cancelled',
  };
}

function isJournalOverdue({ endAt }: MobilitySession, now: Date): boolean {
  return addHours(endAt ?? now, MISSING_PRICE_TIMEOUT_HOURS) <= now;
}

function getFareCents(session: MobilitySession, { amountCents }: JournalTotal): number {
  return hasFixedPrice(session) ? Math.min(amountCents, session.priceCents) : amountCents;
}

/** Returns the transition of a completed session that has no fare line yet. */
export function billFare(
  session: MobilitySession,
  total: JournalTotal | null,
  now: Date,
): Transition {
  if (!total) {
    const needsReview = isJournalOverdue(session, now) && !session.reportId;
    return { changes: {}, report: needsReview ? { kind: 'missing_price' } : undefined };
  }
  const amountCents = getFareCents(session, total);
  const changes = {
    partnerAmountCents: total.amountCents,
    distanceMeters: total.distanceMeters ?? session.distanceMeters,
  };
  // Staff decide the fare of a session that is under review.
  if (session.reportId) return { changes: { ...changes, nextSyncAt: null } };
  return {
    changes: { ...changes, amountCents, nextSyncAt: addHours(now, ADJUSTMENT_DELAY_HOURS) },
    charge: { kind: 'fare', amountCents },
    push: 'completed',
  };
}

/** Bills the journal entries that the partner added after the fare was written. */
export function adjustFare(
  session: MobilitySession,
  total: JournalTotal | null,
  now: Date,
): Transition {
  if (!total) return { changes: isJournalOverdue(session, now) ? { nextSyncAt: null } : {} };
  const billedCents = session.amountCents ?? 0;
  const amountCents = getFareCents(session, total);
  const changes = { amountCents, partnerAmountCents: total.amountCents, nextSyncAt: null };
  if (amountCents === billedCents) return { changes };
  return {
    changes,
    charge: { kind: 'adjustment', amountCents: amountCents - billedCents },
    push: 'adjusted',
  };
}

export function billReviewedFare(amountCents: number): Transition {
  return { changes: { amountCents, nextSyncAt: null }, charge: { kind: 'fare', amountCents } };
}

export function recordReportedReturn(message: string, now: Date): Transition {
  return {
    changes: { ...getCompletionFields(now), endReason: 'return_reported' },
    report: { kind: 'bike_return', message },
  };
}

export function isTimedOut({ service, startAt }: MobilitySession, now: Date): boolean {
  const { timeoutHours } = RULES_BY_SERVICE[service];
  return timeoutHours !== undefined && addHours(startAt, timeoutHours) <= now;
}

export function recordUnreportedEnd(endAt: Date): Transition {
  return {
    changes: { ...getCompletionFields(endAt), endReason: 'end_not_reported' },
    report: { kind: 'missing_price' },
  };
}

/** A 404 can come from a proxy during a deployment, so it ends a session only when it persists. */
export function recordMissingBooking(session: MobilitySession, now: Date): Transition {
  const recheckUntil = session.recheckUntil ?? addMinutes(now, MISSING_BOOKING_TIMEOUT_MIN);
  if (now < recheckUntil) return { changes: { recheckUntil, tracking: null } };
  if (session.state !== 'in_progress') return recordCancellation(session, 0, now);
  return recordUnreportedEnd(now);
}

/** With a `partnerRef`, a booking may exist at the partner, and the next sync cancels it. */
export function failCreation(
  { partnerRef }: MobilitySession,
  endReason: EndReason,
  now: Date,
): Transition {
  return {
    changes: {
      state: 'failed',
      endReason,
      isPending: false,
      amountCents: 0,
      cancellationFeeCents: 0,
      nextSyncAt: partnerRef ? now : null,
    },
  };
}
