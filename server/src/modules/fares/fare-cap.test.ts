import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildProduct } from '../../../test/support/products.ts';
import { findDayPass, getCountedValueCents } from './fare-cap.ts';

function buildTrip(startMinute, durationMinutes, valueCents) {
  return {
    validatedAt: new Date(startMinute * 60_000),
    expiresAt: new Date((startMinute + durationMinutes) * 60_000),
    valueCents,
  };
}

function listNonOverlappingSubsets([trip, ...otherTrips]) {
  if (!trip) return [[]];
  const subsets = listNonOverlappingSubsets(otherTrips);
  const isDisjoint = (other) =>
    other.expiresAt <= trip.validatedAt || trip.expiresAt <= other.validatedAt;
  return [
    ...subsets,
    ...subsets.filter((subset) => subset.every(isDisjoint)).map((subset) => [trip, ...subset]),
  ];
}

it('rounds once for the whole day', () => {
  const trips = [0, 60, 120].map((startMinute) => buildTrip(startMinute, 60, 500 / 3));

  expect(getCountedValueCents(trips)).toBe(500);
});

it('equals a brute-force search over the non-overlapping subsets', () => {
  const tripArbitrary = fc
    .tuple(fc.nat(300), fc.constantFrom(30, 60, 120), fc.integer({ min: 1, max: 300 }))
    .map((values) => buildTrip(...values));

  const property = fc.property(fc.array(tripArbitrary, { maxLength: 9 }), (trips) => {
    const subsetValues = listNonOverlappingSubsets(trips).map((subset) =>
      sumBy(subset, (trip) => trip.valueCents),
    );
    expect(getCountedValueCents(trips)).toBe(Math.max(...subsetValues));
  });

  fc.assert(property, { seed: 20270316, numRuns: 300 });
});

it('caps at the cheapest day pass of the same network', () => {
  const dayPasses = [
    buildProduct({ id: 'regional', validityMin: 1440, priceCents: 900, feedIds: ['city', 'rail'] }),
    buildProduct({ id: 'city', validityMin: 1440, priceCents: 640 }),
    buildProduct({ id: 'rail', validityMin: 1440, priceCents: 500, feedIds: ['rail'] }),
  ];

  expect(findDayPass(dayPasses, buildProduct()).id).toBe('city');
});

it('does not cap a pass', () => {
  const dayPass = buildProduct({ validityMin: 1440, priceCents: 640 });

  expect(
    findDayPass([dayPass], buildProduct({ validityMin: 30 * 1440, priceCents: 5600 })),
  ).toBeUndefined();
});
