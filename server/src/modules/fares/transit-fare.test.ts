import { expect, it } from 'vitest';
import { buildProduct } from '../../../test/support/products.ts';
import { getTransitFare } from './transit-fare.ts';

const PRODUCTS = [
  buildProduct({ id: 'day', priceCents: 640, validityMin: 1440 }),
  buildProduct({ id: 'single', priceCents: 180 }),
  buildProduct({ id: 'ten', priceCents: 1700, trips: 10 }),
  buildProduct({ id: 'rail25', priceCents: 450, feedIds: ['rail'], maxDistanceMeters: 25_000 }),
  buildProduct({ id: 'rail50', priceCents: 850, feedIds: ['rail'], maxDistanceMeters: 50_000 }),
];

/** Each ride is "feedId HH:MM kilometres". */
function getFare(rideTexts, products = PRODUCTS) {
  const rides = rideTexts.map((text) => {
    const [feedId, time, distanceKm] = text.split(' ');
    return { feedId, boardAt: new Date(`2027-03-16T${time}Z`), distanceMeters: distanceKm * 1000 };
  });
  const fare = getTransitFare(products, rides);
  return {
    ...fare,
    rides: fare.rides.map((ride) => ride && `${ride.productId} ${ride.costCents}`),
  };
}

it('makes a change inside the validity period free', () => {
  expect(getFare(['city 08:00 3', 'city 08:59 3'])).toEqual({
    totalCents: 180,
    isPartial: false,
    rides: ['single 180', 'single 0'],
  });
});

it('needs a new ticket for a boarding at the expiry time', () => {
  expect(getFare(['city 08:00 3', 'city 09:00 3']).totalCents).toBe(360);
});

it('prefers the day pass when it is cheaper than the singles', () => {
  expect(getFare(['city 08:00 3', 'city 09:00 3', 'city 10:00 3', 'city 11:00 3']).rides).toEqual([
    'day 640',
    'day 0',
    'day 0',
    'day 0',
  ]);
});

it('reuses a ticket after a ride on another network', () => {
  expect(getFare(['city 08:00 3', 'rail 08:15 25', 'city 08:50 3']).rides).toEqual([
    'single 180',
    'rail25 450',
    'single 0',
  ]);
});

it('applies a distance limit to the sum of the covered rides', () => {
  expect(getFare(['rail 08:00 20', 'rail 08:30 20']).rides).toEqual(['rail50 850', 'rail50 0']);
});

it('prefers a cheaper product that covers both networks', () => {
  const combined = buildProduct({ id: 'combined', priceCents: 500, feedIds: ['city', 'rail'] });

  expect(getFare(['city 08:00 3', 'rail 08:15 20'], [...PRODUCTS, combined]).totalCents).toBe(500);
});

it('is partial when no product covers a ride', () => {
  expect(getFare(['rail 07:00 51', 'city 08:00 3', 'neighbour 08:30 3'])).toEqual({
    totalCents: 180,
    isPartial: true,
    rides: [null, 'single 180', null],
  });
});
