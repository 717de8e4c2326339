import { compact } from 'es-toolkit';
import type { Language } from '../../../src/db/schema/users.ts';
import type { Asset, Booking, Option, Place } from './booking-store.ts';

export const LEG_ID_PREFIX = 'leg-';

export interface BodyOptions {
  assetClass: string;
  currencyCode: string;
  language: Language;
}

function toPlaceBody({ name, stationId, lat, lon }: Place): object {
  return { name, stationId, coordinates: { lat, lng: lon } };
}

function toFareBody({ pricing }: Option, currencyCode: string): object {
  const toMoney = (cents: number): object => ({ amount: cents / 100, currencyCode });
  if ('amountCents' in pricing) {
    return {
      estimated: pricing.isEstimate,
      parts: [{ type: 'FIXED', ...toMoney(pricing.amountCents) }],
    };
  }
  const parts = compact([
    {
      type: 'FLEX',
      ...toMoney(pricing.intervalCents),
      units: pricing.intervalMin,
      unitType: 'MINUTE',
    },
    pricing.perKmCents > 0 && {
      type: 'FLEX',
      ...toMoney(pricing.perKmCents),
      units: 1,
      unitType: 'KM',
    },
    pricing.dailyMaxCents !== null && { type: 'MAX', ...toMoney(pricing.dailyMaxCents) },
  ]);
  return { estimated: true, parts };
}

function toAssetBody(asset: Asset, { reservedUntil }: Option, language: Language): object {
  const { id, licensePlate, rangeMeters, colour, driverName, ...properties } = asset;
  return {
    id,
    licensePlate,
    maxRange: rangeMeters,
    isReserved: reservedUntil !== undefined,
    isReservedTo: reservedUntil,
    overriddenProperties: { ...properties, colour: colour?.[language] },
  };
}

export function toBookingBody(
  booking: Option & Partial<Booking> & { id: string },
  options: BodyOptions,
): object {
  const { id, state = 'NEW', asset, to, cancellationFeeCents = 0 } = booking;
  const { assetClass, currencyCode, language } = options;
  const leg = {
    id: LEG_ID_PREFIX + id,
    from: toPlaceBody(booking.from),
    to: to && toPlaceBody(to),
    departureTime: booking.startAt,
    arrivalTime: booking.endAt,
    actualDepartureTime: booking.actualStartAt,
    actualArrivalTime: booking.actualEndAt,
    distance: booking.distanceMeters,
    assetType: { id: assetClass.toLowerCase(), assetClass, nrAvailable: booking.freeSeats },
    asset: asset && toAssetBody(asset, booking, language),
    suboperator: asset?.driverName ? { name: asset.driverName } : undefined,
  };
  return {
    id,
    state,
    legs: [leg],
    pricing: toFareBody(booking, currencyCode),
    extraData: { cancellationFee: cancellationFeeCents / 100, safeWaitTime: booking.waitMin },
  };
}

export function toJournalBody(
  { id, journal, distanceMeters }: Booking,
  currencyCode: string,
): object[] {
  return journal.map(({ category, amountCents }, index) => ({
    journalId: id,
    journalSequenceId: String(index + 1),
    state: 'TO_INVOICE',
    category,
    amount: amountCents / 100,
    currencyCode,
    distance: distanceMeters && distanceMeters / 1000,
    distanceType: 'KM',
  }));
}
