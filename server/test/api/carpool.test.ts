import { addHours } from 'date-fns';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { formatProblem } from '../support/customer.ts';
import { DEMO_LOCATIONS, listModes, requestJourneys } from '../support/journeys.ts';
import {
  advanceRide,
  createMobilityApp,
  createRider,
  HOUR_MS,
  listOffers,
  sendWithTimeout,
} from '../support/rider.ts';

const testApp = await createMobilityApp({ environment: { CARPOOL_SEARCH_TIMEOUT_MS: '60000' } });
const { app, clock, faults } = testApp;
const search = { from: DEMO_LOCATIONS.university, to: DEMO_LOCATIONS.valmont };

function findCarpool({ journeys }) {
  return journeys.find(({ directMode }) => directMode === 'carpool');
}

function listOtherJourneyIds({ journeys }) {
  return journeys.filter(({ directMode }) => directMode !== 'carpool').map(({ id }) => id);
}

describe('a journey search', () => {
  it('walks to and from the meeting points of a ride', async () => {
    expect(listModes(findCarpool(await requestJourneys(app, search)))).toEqual([
      'walk',
      'carpool',
      'walk',
    ]);
  });

  it('finds a ride that arrives before the deadline', async () => {
    const dateTime = addHours(clock.now(), 5).toISOString();

    const journey = findCarpool(
      await requestJourneys(app, { ...search, timeMode: 'arrive_by', dateTime }),
    );

    expect(Date.parse(journey.arriveAt)).toBeLessThanOrEqual(Date.parse(dateTime));
  });

  it('returns a leg whose ride is among the offers for its ends', async () => {
    const leg = findCarpool(await requestJourneys(app, search)).legs.find(({ carpool }) => carpool);

    const [offer] = await listOffers(testApp, 'carpool', {
      from: { ...leg.from, label: leg.fromName },
      to: { ...leg.to, label: leg.toName },
      startAt: leg.startAt,
    });

    expect(offer).toMatchObject({
      id: leg.carpool.offerId,
      priceCents: leg.costCents,
      freeSeats: leg.carpool.seats,
    });
  });

  it('tells the partner the origin only to about 100 m', async () => {
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    onTestFinished(() => fetchSpy.mockRestore());

    await requestJourneys(app, search);

    const [, { body }] = fetchSpy.mock.calls.find(([url]) => String(url).includes('/planning/'));
    expect(JSON.parse(body).from.coordinates).toEqual({ lat: 47.028, lng: 2.006 });
  });

  it('does not call the partner for a later page', async () => {
    const { laterCursor } = await requestJourneys(app, search);
    faults.set('partners', { mode: 'fail', requestCount: 1 });

    await requestJourneys(app, { ...search, cursor: laterCursor });

    expect(faults.get('partners').requestCount).toBe(1);
  });

  it('loses only the carpool when the partner fails', async () => {
    const expectedIds = listOtherJourneyIds(await requestJourneys(app, search));
    faults.set('partners', { mode: 'fail' });

    const { journeys } = await requestJourneys(app, search);

    expect(journeys.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('loses only the carpool when the partner times out', async () => {
    const expectedIds = listOtherJourneyIds(await requestJourneys(app, search));

    const { journeys } = await sendWithTimeout(testApp, { mode: 'drop', match: '/planning/' }, () =>
      requestJourneys(app, search),
    );

    expect(journeys.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('a carpool booking', () => {
  it('is billed at the offered price when the ride finishes', async () => {
    const rider = await createRider(testApp);
    const session = await rider.startSession('carpool');

    await advanceRide(testApp, session, 'start-carpool-ride', 'finish-carpool-ride');

    expect(await rider.listCharges()).toEqual([`fare ${session.priceCents}`]);
  });

  it('gives the last seats to one of two concurrent users', async () => {
    const riders = [await createRider(testApp), await createRider(testApp)];
    const [{ freeSeats }] = await listOffers(testApp, 'carpool');
    const [offer] = await listOffers(testApp, 'carpool', { seatCount: freeSeats });

    const responses = await Promise.all(riders.map((rider) => rider.bookOffer(offer)));

    expect(
      responses.map((response) => response.json().state ?? response.json().code).sort(),
    ).toEqual(['confirmed', 'offer_unavailable']);
    expect((await listOffers(testApp, 'carpool'))[0]).toMatchObject({
      freeSeats: 0,
      isAvailable: false,
    });
  });

  it('releases its seat when the user cancels', async () => {
    const rider = await createRider(testApp);
    const [{ freeSeats }] = await listOffers(testApp, 'carpool');

    await rider.cancelSession(await rider.startSession('carpool'));

    expect((await listOffers(testApp, 'carpool'))[0].freeSeats).toBe(freeSeats);
  });

  it('is refused once the ride has left', async () => {
    const rider = await createRider(testApp);
    const [offer] = await listOffers(testApp, 'carpool');
    clock.advance(HOUR_MS);

    expect(formatProblem(await rider.bookOffer(offer))).toBe('409 offer_unavailable');
  });

  it("costs nothing and sends a push in the user's language when the driver cancels", async () => {
    const rider = await createRider(testApp, { language: 'fr' });

    await advanceRide(testApp, await rider.startSession('carpool'), 'cancel-carpool-ride');

    expect(await rider.listCharges()).toEqual([]);
    expect(rider.listPushes()).toMatchObject([{ title: 'Votre covoiturage a été annulé' }]);
  });
});
