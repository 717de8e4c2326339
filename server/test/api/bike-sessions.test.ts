import { describe, expect, it } from 'vitest';
import { formatProblem, runMonthClose } from '../support/customer.ts';
import {
  advanceRide,
  createMobilityApp,
  createRider,
  listOffers,
  MINUTE_MS,
  requestOffers,
  runPartnerStep,
} from '../support/rider.ts';

const testApp = await createMobilityApp();
const { context, clock, faults } = testApp;

async function getPublishedBikeCount() {
  await context.liveData.refresh();
  return context.liveData.getVehicleStations('bike').find(({ id }) => id === '1').vehicleCount;
}

describe('bike offers', () => {
  it('lists every bike of a station with the price of the first interval', async () => {
    const offers = await listOffers(testApp, 'bike');

    expect(offers).toHaveLength(await getPublishedBikeCount());
    expect(offers[0]).toMatchObject({ from: { label: 'République' }, priceCents: 100 });
  });

  it.each([{ bikeNumber: ' 202 ' }, { dockCode: 'dock:2:2' }])(
    'finds one bike by %j',
    async (request) => {
      const offers = await listOffers(testApp, 'bike', { stationId: undefined, ...request });

      expect(offers).toMatchObject([{ vehicle: { id: '202' }, from: { stationId: '2' } }]);
    },
  );

  it('has no offer for an unknown number', async () => {
    expect(await listOffers(testApp, 'bike', { bikeNumber: '0' })).toEqual([]);
  });

  it.each([
    [{ dockCode: 'https://example.org/menu' }, '422 unknown_dock_code'],
    [{ dockCode: 'dock:unknown:1' }, '404 station_not_found'],
    [{ stationId: undefined }, '400 invalid_request'],
  ])('refuses %j', async (request, expectedProblem) => {
    expect(formatProblem(await requestOffers(testApp, 'bike', request))).toBe(expectedProblem);
  });
});

describe('a bike ride', () => {
  it("lowers the station's GBFS count", async () => {
    const rider = await createRider(testApp);
    const bikeCount = await getPublishedBikeCount();

    await rider.startSession('bike');

    expect(await getPublishedBikeCount()).toBe(bikeCount - 1);
  });

  it('is listed as active with its running cost', async () => {
    const rider = await createRider(testApp);
    await rider.startSession('bike');

    clock.advance(31 * MINUTE_MS);

    expect((await rider.getJson('/sessions')).sessions).toMatchObject([
      { state: 'in_progress', runningCost: { amountCents: 200, untilMin: 60 } },
    ]);
  });

  it('is charged to the card when the bike is docked', async () => {
    const rider = await createRider(testApp);
    const session = await rider.startSession('bike');
    clock.advance(42 * MINUTE_MS);

    await advanceRide(testApp, session, 'dock-bike');

    const { lineId, ...completed } = await rider.getSession(session);
    expect(completed).toMatchObject({ state: 'completed', amountCents: 200 });
    expect((await rider.getStatement()).lines).toMatchObject([
      { id: lineId, description: { en: 'Bike · 42 min' } },
    ]);
    expect(rider.getChargeAmounts()).toEqual([200]);
    expect(rider.listPushes()).toMatchObject([
      { title: 'Bike returned', body: 'Bike · 42 min · €2.00' },
    ]);
  });

  it('refuses a second bike', async () => {
    const rider = await createRider(testApp);
    await rider.startSession('bike');
    const [offer] = await listOffers(testApp, 'bike');

    expect(formatProblem(await rider.bookOffer(offer))).toBe('409 bike_session_in_progress');
  });

  it('starts once for two concurrent unlocks', async () => {
    const rider = await createRider(testApp);
    const offers = await listOffers(testApp, 'bike');

    const responses = await Promise.all(offers.slice(0, 2).map((offer) => rider.bookOffer(offer)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409]);
    expect(await getPublishedBikeCount()).toBe(offers.length - 1);
  });

  it('is billed in the new month when it spans the month close', async () => {
    const rider = await createRider(testApp, { isPostpaid: true });
    await rider.buyTicket();
    clock.set('2027-03-31T23:50:00+02:00');
    const session = await rider.startSession('bike');
    await runMonthClose(testApp);

    await advanceRide(testApp, session, 'dock-bike');

    expect(await rider.getStatement('2027-03')).toMatchObject({
      state: 'paid',
      lines: [{ service: 'ticket' }],
    });
    expect(await rider.getStatement('2027-04')).toMatchObject({ state: 'open', totalCents: 500 });
  });
});

describe('"I returned this bike"', () => {
  it('stops the meter and holds the charge, even while the partner is down', async () => {
    const rider = await createRider(testApp);
    const session = await rider.startSession('bike');
    clock.advance(40 * MINUTE_MS);
    faults.set('partners', { mode: 'fail' });

    const reported = (await rider.sendAction(session, 'report-return', { message: '' })).json();

    expect(reported).toMatchObject({
      state: 'completed',
      endAt: clock.now().toISOString(),
      isUnderReview: true,
    });
    expect(await rider.getJson(`/reports/${reported.reportId}`)).toMatchObject({ heldCents: 200 });
    expect(await rider.listCharges()).toEqual([]);
  });

  it('lets the user unlock again', async () => {
    const rider = await createRider(testApp);
    await rider.sendAction(await rider.startSession('bike'), 'report-return', { message: '' });

    expect((await rider.startSession('bike')).state).toBe('in_progress');
  });

  it('keeps the charge on hold when the dock reports hours later', async () => {
    const rider = await createRider(testApp);
    const session = await rider.startSession('bike');
    await rider.sendAction(session, 'report-return', { message: '' });
    clock.advance(300 * MINUTE_MS);

    await advanceRide(testApp, session, 'dock-bike');

    expect(await rider.listCharges()).toEqual([]);
    expect((await rider.getJson('/sessions')).unbilledSessions).toMatchObject([
      { isUnderReview: true },
    ]);
  });

  it('opens no report when the partner knows that the bike is docked', async () => {
    const rider = await createRider(testApp);
    const session = await rider.startSession('bike');
    clock.advance(10 * MINUTE_MS);
    await runPartnerStep(testApp, session, 'dock-bike');

    const response = await rider.sendAction(session, 'report-return', { message: '' });

    expect(response.json()).toMatchObject({ amountCents: 100, reportId: null });
  });
});
