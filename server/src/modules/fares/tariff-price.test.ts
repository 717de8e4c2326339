import { expect, it } from 'vitest';
import { getTariffPriceCents } from './tariff-price.ts';

const TIME_TARIFF = {
  baseCents: 0,
  intervalMin: 30,
  intervalCents: 100,
  dailyMaxCents: 2000,
  perKmCents: 0,
  minimumCents: 100,
};

it.each([
  [0, 100],
  [30 * 60, 100],
  [30 * 60 + 1, 200],
  [24 * 3600, 2000],
  [25 * 3600, 2200],
])('prices durationSeconds=%i at %i cents', (durationSeconds, expectedCents) => {
  expect(getTariffPriceCents(TIME_TARIFF, { durationSeconds, distanceMeters: 5000 })).toBe(
    expectedCents,
  );
});

it('adds the base price, the time and the rounded distance charge', () => {
  const tariff = { ...TIME_TARIFF, baseCents: 290, perKmCents: 175 };

  expect(getTariffPriceCents(tariff, { durationSeconds: 600, distanceMeters: 5210 })).toBe(
    290 + 100 + 912,
  );
});
