import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { formatProblem } from '../support/customer.ts';
import {
  advanceRide,
  createMobilityApp,
  createRider,
  getBooking,
  HOUR_MS,
  listOffers,
  requestOffers,
  runPollingJob,
  sendWithTimeout,
} from '../support/rider.ts';

const testApp = await createMobilityApp();
const { clock, faults, simulators } = testApp;

function getPeriod(leadMin, durationMin) {
  const startAt = addMinutes(clock.now(), leadMin);
  return { startAt, endAt: addMinutes(startAt, durationMin) };
}

describe('car offers', () => {
  it('describes each car with its estimate and distance rate', async () => {
    const [offer] = await listOffers(testApp, 'car');

    expect(offer).toMatchObject({
      vehicle: { model: 'Renault Zoe', propulsion: 'electric', seats: 5, rangeKm: 280 },
      priceCents: 1350,
      perKmCents: 39,
    });
  });

  it('applies the daily maximum to each 24 h', async () => {
    const [offer] = await listOffers(testApp, 'car', getPeriod(60, 49 * 60));

    expect(offer.priceCents).toBe(2 * 4500 + 450);
  });

  it('marks a car as booked for an overlapping period only', async () => {
    const { endAt } = await (await createRider(testApp)).startSession('car', getPeriod(60, 60));

    const [overlapping] = await listOffers(testApp, 'car', getPeriod(119, 60));
    const [following] = await listOffers(testApp, 'car', getPeriod(120, 60));

    expect(overlapping).toMatchObject({ isAvailable: false, bookedUntil: endAt });
    expect(following.isAvailable).toBe(true);
  });

  it.each([
    [59, '422 car_duration_too_short'],
    [72 * 60 + 1, '422 car_duration_too_long'],
  ])('refuses a duration of %i min', async (durationMin, expectedProblem) => {
    expect(formatProblem(await requestOffers(testApp, 'car', getPeriod(60, durationMin)))).toBe(
      expectedProblem,
    );
  });
});

describe('booking a car', () => {
  it.each([
    [15, 60],
    [15, 72 * 60],
  ])('accepts a start in %i min for %i min', async (leadMin, durationMin) => {
    const rider = await createRider(testApp);

    expect((await rider.startSession('car', getPeriod(leadMin, durationMin))).state).toBe(
      'confirmed',
    );
  });

  it.each([
    [10, {}, '422 car_start_too_soon'],
    [60, { hasDrivingLicence: false }, '422 driving_licence_required'],
  ])('refuses a start in %i min with %j', async (leadMin, body, expectedProblem) => {
    const rider = await createRider(testApp);
    const [offer] = await listOffers(testApp, 'car', getPeriod(leadMin, 60));

    expect(formatProblem(await rider.bookOffer(offer, body))).toBe(expectedProblem);
  });

  it('gives a car to one of two concurrent users', async () => {
    const riders = [await createRider(testApp), await createRider(testApp)];
    const [offer] = await listOffers(testApp, 'car');

    const responses = await Promise.all(riders.map((rider) => rider.bookOffer(offer)));

    expect(
      responses.map((response) => response.json().state ?? response.json().code).sort(),
    ).toEqual(['confirmed', 'offer_unavailable']);
  });

  it('is cancelled free of charge before the pickup', async () => {
    const rider = await createRider(testApp);

    const response = await rider.cancelSession(await rider.startSession('car'));

    expect(response.json().state).toBe('cancelled');
    expect(await rider.listCharges()).toEqual([]);
  });
});

describe('picking up a car', () => {
  it('is refused before the start', async () => {
    const rider = await createRider(testApp);

    const response = await rider.sendAction(await rider.startSession('car'), 'pick-up');

    expect(formatProblem(response)).toBe('409 pick_up_too_early');
  });

  it('succeeds on a retry after a partner error', async () => {
    const rider = await createRider(testApp);
    const session = await rider.startSession('car');
    clock.set(session.startAt);
    faults.set('partners', { mode: 'fail', match: '/legs/', requestCount: 1 });

    expect(formatProblem(await rider.sendAction(session, 'pick-up'))).toBe(
      '503 partner_unavailable',
    );
    expect((await rider.sendAction(session, 'pick-up')).json().state).toBe('in_progress');
  });

  it('cancels a booking whose car never opened, free of charge', async () => {
    const rider = await createRider(testApp);
    const session = await rider.startSession('car');

    await runPollingJob(testApp, 'car', 4 * HOUR_MS);

    expect(await rider.getSession(session)).toMatchObject({
      endReason: 'not_picked_up',
      amountCents: 0,
    });
    expect(getBooking(testApp, session).state).toBe('CANCELLED');
  });

  it('ignores the price of a car that never opened', async () => {
    const rider = await createRider(testApp);
    const session = await rider.startSession('car');
    simulators.partners.partners.car.store.finishBooking(getBooking(testApp, session), 1350);

    await runPollingJob(testApp, 'car', 4 * HOUR_MS);

    expect((await rider.getSession(session)).state).toBe('cancelled');
    expect(await rider.listCharges()).toEqual([]);
  });
});

describe('extending a rental', () => {
  function getQuote(rider, session, extensionMin) {
    const endAt = addMinutes(session.endAt, extensionMin).toISOString();
    return rider.getJson(`/sessions/${session.id}/extension-quote?endAt=${endAt}`);
  }

  it.each([
    [1, 1575],
    [24 * 60, 4500 + 1350],
  ])('quotes %i more min at %i cents in total', async (extensionMin, priceCents) => {
    const rider = await createRider(testApp);

    const quote = await getQuote(rider, await rider.startCarRental(), extensionMin);

    expect(quote).toEqual({ priceCents, isEstimate: true, perKmCents: 39 });
  });

  it('quotes a booking with a fixed fare from a new planning', async () => {
    const rider = await createRider(testApp);
    const session = await rider.startCarRental();
    getBooking(testApp, session).pricing = { amountCents: 1350, isEstimate: false };

    expect((await getQuote(rider, session, 60)).priceCents).toBe(1800);
  });

  it('keeps the end when the price exceeds the accepted one', async () => {
    const rider = await createRider(testApp);
    const session = await rider.startCarRental();

    const response = await rider.extendBooking(session, addMinutes(session.endAt, 60), 1799);

    expect(formatProblem(response)).toBe('409 price_changed');
    expect(getBooking(testApp, session).endAt.toISOString()).toBe(session.endAt);
  });

  it('moves the end and updates the estimate', async () => {
    const rider = await createRider(testApp);
    const session = await rider.startCarRental();
    const endAt = addMinutes(session.endAt, 60).toISOString();

    expect((await rider.extendBooking(session, endAt, 1800)).json()).toMatchObject({
      endAt,
      priceCents: 1800,
    });
  });

  it.each([
    [120, '422 car_end_too_early'],
    [72 * 60 + 1, '422 car_duration_too_long'],
  ])('refuses a new duration of %i min', async (durationMin, expectedProblem) => {
    const rider = await createRider(testApp);
    const session = await rider.startCarRental();

    const response = await rider.extendBooking(session, addMinutes(session.startAt, durationMin));

    expect(formatProblem(response)).toBe(expectedProblem);
  });

  it("is refused when it overlaps the next user's booking", async () => {
    const rider = await createRider(testApp);
    const session = await rider.startCarRental();
    await (await createRider(testApp)).startSession('car', getPeriod(180, 60));

    const response = await rider.extendBooking(session, addMinutes(session.endAt, 30));

    expect(formatProblem(response)).toBe('409 extension_unavailable');
  });
});

describe('a rental of an account with a declined charge', () => {
  async function startRental() {
    const rider = await createRider(testApp, { card: 'declines' });
    const session = await rider.startCarRental();
    await advanceRide(testApp, await rider.startSession('bike'), 'dock-bike');
    return { rider, session };
  }

  it('cannot be extended', async () => {
    const { rider, session } = await startRental();

    const response = await rider.extendBooking(session, addMinutes(session.endAt, 30));

    expect(formatProblem(response)).toBe('402 payment_required');
  });

  it('can be returned', async () => {
    const { rider, session } = await startRental();

    expect((await rider.sendAction(session, 'return')).json().state).toBe('completed');
  });
});

describe('returning a car', () => {
  it('bills the time and the distance once, however often it is sent', async () => {
    const rider = await createRider(testApp);
    const session = await rider.startCarRental();
    clock.advance(3 * HOUR_MS);

    await rider.sendAction(session, 'return');
    const response = await rider.sendAction(session, 'return');

    expect(response.json().state).toBe('completed');
    expect((await rider.getStatement()).lines).toMatchObject([
      {
        description: { en: 'Renault Zoe · 3 h' },
        note: { en: '24 km' },
        amountCents: 1350 + 24 * 39,
      },
    ]);
  });

  it('cannot be replaced by a cancellation', async () => {
    const rider = await createRider(testApp);

    expect(formatProblem(await rider.cancelSession(await rider.startCarRental()))).toBe(
      '409 action_not_allowed',
    );
  });

  it.each(['drop', 'delay_response'])('is billed on a retry after a timeout (%s)', async (mode) => {
    const rider = await createRider(testApp);
    const session = await rider.startCarRental();

    const response = await sendWithTimeout(testApp, { mode, match: '/legs/' }, () =>
      rider.sendAction(session, 'return'),
    );

    expect(formatProblem(response)).toBe('503 partner_unavailable');
    expect((await rider.getSession(session)).state).toBe('in_progress');
    await rider.sendAction(session, 'return');
    expect(await rider.listCharges()).toEqual(['fare 762']);
  });

  it('is billed by the polling job when the partner acted and the user never retries', async () => {
    const rider = await createRider(testApp);
    const session = await rider.startCarRental();
    await sendWithTimeout(testApp, { mode: 'delay_response', match: '/legs/' }, () =>
      rider.sendAction(session, 'return'),
    );

    await runPollingJob(testApp, 'car');

    expect(await rider.listCharges()).toEqual(['fare 762']);
  });
});
