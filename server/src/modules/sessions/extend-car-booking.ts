import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { MobilitySession } from '../../db/schema/sessions.ts';
import { getFarePrice, isTimeRate } from '../../gateways/partner-amounts.ts';
import {
  hasPartnerStatus,
  type PartnerClient,
  type Price,
} from '../../gateways/partner-gateway.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { assertCarDuration } from '../offers/car-duration.ts';
import { authorizeSpending } from '../payments/authorize-spending.ts';
import { assertAllowed, runAction } from './run-action.ts';
import type { ExtensionBody } from './schemas.ts';
import { getPartnerIds, type SessionKey } from './session-records.ts';
import { syncSession } from './sync-session.ts';

const REFUSAL_STATUSES = [400, 409];

function createUnavailableError(endAt: Date): ApiError {
  const detail = `The car is not free until endAt=${endAt.toISOString()}`;
  return new ApiError(409, 'extension_unavailable', detail);
}

function assertValidEnd(session: MobilitySession, endAt: Date, now: Date): void {
  if (endAt <= now || (session.endAt && endAt < session.endAt)) {
    const detail = `endAt=${endAt.toISOString()} is in the past or before the booking's end`;
    throw new ApiError(422, 'car_end_too_early', detail);
  }
  assertCarDuration(session.startAt, endAt);
}

/** TOMP cannot quote an extension, so a fare without a time rate is planned again. */
async function fetchExtendedPrice(
  { region }: AppContext,
  partner: PartnerClient,
  session: MobilitySession,
  endAt: Date,
): Promise<Price> {
  const { from, startAt, vehicle } = session;
  const booking = await partner.getBooking(getPartnerIds(session).bookingId);
  const durationSeconds = differenceInSeconds(endAt, startAt);
  const ratedPrice =
    booking?.fare?.parts.some(isTimeRate) &&
    getFarePrice(
      booking.fare,
      { durationSeconds, distanceMeters: booking.distanceMeters },
      region.currency,
    );
  if (ratedPrice) return ratedPrice;

  const { options } = await partner.findOptions({ from, startAt, endAt, assetId: vehicle?.id });
  const price = options.find((option) => option.vehicle?.id === vehicle?.id)?.price;
  if (!price) throw createUnavailableError(endAt);
  return price;
}

/** Returns the price of the whole booking if it ended at `endAt`. */
export function quoteCarExtension(
  context: AppContext,
  key: SessionKey,
  endAt: Date,
): Promise<Price> {
  return runAction(context, key, (session, partner) => {
    assertAllowed(session, 'extend');
    assertValidEnd(session, endAt, context.clock.now());
    return fetchExtendedPrice(context, partner, session, endAt);
  });
}

export function extendCarBooking(
  context: AppContext,
  key: SessionKey,
  { endAt, acceptedPriceCents }: ExtensionBody,
): Promise<MobilitySession> {
  return runAction(context, key, async (session, partner) => {
    assertAllowed(session, 'extend');
    if (session.endAt?.getTime() === endAt.getTime()) return session;
    assertValidEnd(session, endAt, context.clock.now());
    await context.database.transaction((transaction) =>
      authorizeSpending(context, transaction, key.userId, {
        payWith: session.paymentMethodId ? 'card' : undefined,
      }),
    );
    const { priceCents } = await fetchExtendedPrice(context, partner, session, endAt);
    if (priceCents > acceptedPriceCents) {
      const detail = `priceCents=${priceCents} exceeds acceptedPriceCents=${acceptedPriceCents}`;
      throw new ApiError(409, 'price_changed', detail);
    }
    try {
      await partner.sendLegEvent(getPartnerIds(session).legId, 'TIME_EXTEND', endAt);
    } catch (error) {
      throw hasPartnerStatus(error, REFUSAL_STATUSES) ? createUnavailableError(endAt) : error;
    }
    return syncSession(context, session, partner);
  });
}
