import { differenceInMinutes } from 'date-fns';

import type { MobilitySession, Tariff } from '@/shared/api';

/**
 * Scales the booking's price, because each car has its own rate. Returns null from the daily
 * maximum, above which the price is no longer proportional to the duration.
 */
export function estimateExtendedPriceCents(
  { startAt, endAt, priceCents }: MobilitySession,
  nextEndAt: Date,
  { intervalMin, dailyMaxCents }: Tariff,
): number | null {
  if (!endAt) return null;
  const countIntervals = (end: Date | string): number =>
    Math.ceil(differenceInMinutes(end, startAt) / intervalMin);
  const estimateCents = Math.round(
    (priceCents * countIntervals(nextEndAt)) / countIntervals(endAt),
  );
  return estimateCents < (dailyMaxCents ?? Infinity) ? estimateCents : null;
}
