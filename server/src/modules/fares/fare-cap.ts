import { minutesInDay } from 'date-fns/constants';
import { minBy, sortBy } from 'es-toolkit';
import { includesCoverage, type Product } from './fare-table.ts';

export interface ValidatedTrip {
  validatedAt: Date;
  expiresAt: Date;
  /** The product's price divided by its trips, not rounded. */
  valueCents: number;
}

/** The cheapest 24 h pass that is valid wherever `product` is. Passes are not capped. */
export function findDayPass(products: Product[], product: Product): Product | undefined {
  if (product.validityMin >= minutesInDay) return undefined;
  const dayPasses = products.filter(
    (other) =>
      other.trips === 1 && other.validityMin === minutesInDay && includesCoverage(other, product),
  );
  return minBy(dayPasses, (dayPass) => dayPass.priceCents);
}

/**
 * The value of the most valuable set of non-overlapping trips (weighted interval scheduling).
 * Adding a trip never lowers it, so a late upload never reverses a credit.
 */
export function getCountedValueCents(trips: ValidatedTrip[]): number {
  const prefixMaxima: { expiresAt: Date; valueCents: number }[] = [];
  let maxValueCents = 0;
  for (const trip of sortBy(trips, [({ expiresAt }) => expiresAt.getTime()])) {
    const predecessor = prefixMaxima.findLast(({ expiresAt }) => expiresAt <= trip.validatedAt);
    maxValueCents = Math.max(maxValueCents, (predecessor?.valueCents ?? 0) + trip.valueCents);
    prefixMaxima.push({ expiresAt: trip.expiresAt, valueCents: maxValueCents });
  }
  return Math.round(maxValueCents);
}
