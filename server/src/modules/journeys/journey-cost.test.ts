import { expect, it } from 'vitest';
import { addTicketCosts, getJourneyCost } from './journey-cost.ts';

const FARE_TABLE = {
  products: [{ id: 'single', feedIds: ['city'], priceCents: 180, validityMin: 60 }],
  emissionFactors: [],
};
const legs = addTicketCosts(
  ['city', 'neighbour'].map((feedId) => ({
    mode: 'bus',
    startAt: '2026-12-01T08:00:00Z',
    distanceMeters: 3000,
    bookable: 'none',
    costCents: null,
    transit: { feedId },
  })),
  FARE_TABLE,
);

it('makes only the rides that a product covers bookable', () => {
  expect(legs.map((leg) => leg.bookable)).toEqual(['ticket', 'none']);
});

it('marks the estimate as partial when a ride has no known fare', () => {
  expect(getJourneyCost(legs, FARE_TABLE)).toMatchObject({
    estCostCents: 180,
    isCostPartial: true,
  });
});

it('gives no CO2 figure when a mode has no emission factor', () => {
  expect(getJourneyCost(legs, FARE_TABLE).co2Grams).toBeNull();
});
