import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { isUniqueViolation } from '../../db/client.ts';
import { PARTNER_REF_CONSTRAINT, type MobilitySession } from '../../db/schema/sessions.ts';
import {
  hasPartnerStatus,
  PartnerError,
  type PartnerBooking,
  type PartnerClient,
} from '../../gateways/partner-gateway.ts';
import type { AppContext } from '../context.ts';
import { createPartnerClient } from '../offers/partners.ts';
import { quoteOptions } from '../offers/quote-options.ts';
import type { Quote } from '../offers/schemas.ts';
import { transitionSession, updateSession } from './apply-transition.ts';
import { RULES_BY_SERVICE } from './rules/rules-by-service.ts';
import { getPartnerIds } from './session-records.ts';
import { failCreation, followBooking, getBookingFields, isActive } from './state-machine.ts';

/** A taxi's estimate moves with traffic, which must not make the traveller confirm again. */
const ESTIMATE_TOLERANCE = 1.1;
const MAX_RECHECK_HOURS = 1;
const TAKEN_STATUSES = [409, 410];

type FailureReason = 'offer_unavailable' | 'price_changed' | 'partner_unavailable';
type BookingResult = { session: MobilitySession; booking: PartnerBooking } | FailureReason;

function isMoreExpensive(current: Quote, shown: Quote): boolean {
  const tolerance = shown.service === 'taxi' && shown.isEstimate ? ESTIMATE_TOLERANCE : 1;
  return (
    current.priceCents > shown.priceCents * tolerance ||
    (current.perKmCents ?? 0) > (shown.perKmCents ?? 0) ||
    current.cancellationFeeCents > shown.cancellationFeeCents
  );
}

async function commitAndStart(
  { clock }: AppContext,
  partner: PartnerClient,
  session: MobilitySession,
): Promise<PartnerBooking> {
  const booking = await partner.commitBooking(getPartnerIds(session).bookingId);
  if (!isActive(getBookingFields(session, booking)))
    throw new PartnerError(`TOMP COMMIT returned state=${booking.state}`);
  if (!RULES_BY_SERVICE[session.service].startsAtCreation || booking.state === 'STARTED')
    return booking;
  await partner.sendLegEvent(booking.legId, 'SET_IN_USE', clock.now());
  return { ...booking, state: 'STARTED', actualStartAt: clock.now() };
}

/** Each ID is stored before the call that uses it, so that a crash leaves no untraceable booking. */
async function requestBooking(
  context: AppContext,
  session: MobilitySession,
  quote: Quote,
): Promise<BookingResult> {
  const { database, clock } = context;
  const partner = createPartnerClient(context, session);
  const query = RULES_BY_SERVICE[session.service].getPlanningQuery(quote);
  const { options, validUntil } = await partner.findOptions(query);
  const option = quoteOptions(session.service, query, options, clock.now()).find(
    ({ id }) => id === quote.id,
  );
  if (!option?.isAvailable) return 'offer_unavailable';
  if (isMoreExpensive(option, quote)) return 'price_changed';

  const planned = await updateSession(context, database, session, {
    partnerRef: option.optionId,
    recheckUntil: min([validUntil, addHours(clock.now(), MAX_RECHECK_HOURS)]),
  });
  if (!planned) return 'partner_unavailable';
  const partnerRef = await partner.createBooking(option.optionId, {
    id: session.userId,
    hasDrivingLicence: session.licenceDeclaredAt !== null,
  });
  const booked =
    partnerRef === planned.partnerRef
      ? planned
      : await updateSession(context, database, planned, { partnerRef });
  if (!booked) return 'partner_unavailable';
  return { session: booked, booking: await commitAndStart(context, partner, booked) };
}

function getFailureReason({ logger }: AppContext, error: unknown): FailureReason {
  if (hasPartnerStatus(error, TAKEN_STATUSES)) return 'offer_unavailable';
  // A partner that reuses an ID would make two sessions act on one booking.
  if (!(error instanceof PartnerError) && !isUniqueViolation(error, PARTNER_REF_CONSTRAINT))
    throw error;
  logger.warn({ err: error }, 'Booking failed at the partner');
  return 'partner_unavailable';
}

/** Books a new session at its partner, and returns it active or failed. */
export async function bookSession(
  context: AppContext,
  session: MobilitySession,
  quote: Quote,
): Promise<MobilitySession> {
  const result = await requestBooking(context, session, quote).catch((error: unknown) =>
    getFailureReason(context, error),
  );
  const isFailure = typeof result === 'string';
  return transitionSession(context, isFailure ? session : result.session, (current) => {
    // This process stalled past its deadline, and another one has failed the session.
    if (!current.isPending) return null;
    const now = context.clock.now();
    return isFailure ? failCreation(current, result, now) : followBooking(current, result, now);
  });
}
