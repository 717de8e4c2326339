import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { getDistanceMeters } from '../../src/routing/geo.ts';
import { DEMO_LOCATIONS } from '../support/journeys.ts';
import {
  advanceRide,
  createMobilityApp,
  createRider,
  getBooking,
  listOffers,
  MINUTE_MS,
  runPartnerStep,
  runPollingJob,
  sendWithTimeout,
} from '../support/rider.ts';

const testApp = await createMobilityApp();

async function orderTaxi(...stepIds) {
  const rider = await createRider(testApp);
  const session = await rider.startSession('taxi');
  if (stepIds.length > 0) await advanceRide(testApp, session, ...stepIds);
  return { rider, session };
}

describe('a taxi offer', () => {
  it('has an estimate, a route and the fee', async () => {
    expect(await listOffers(testApp, 'taxi')).toMatchObject([
      { isEstimate: true, waitMin: 5, cancellationFeeCents: 500, geometry: expect.any(String) },
    ]);
  });

  it('gives an address to a pickup without a label', async () => {
    const [offer] = await listOffers(testApp, 'taxi', {
      from: { ...DEMO_LOCATIONS.university, label: '' },
    });

    expect(offer.from.label).toBe('120 Avenue de la Liberté');
  });
});

describe('a taxi order', () => {
  it('shows the vehicle and the fee once a driver is assigned', async () => {
    const { rider, session } = await orderTaxi('assign-taxi-driver');

    expect(session).toMatchObject({ state: 'requested', vehicle: null, cancellationFeeCents: 0 });
    expect(await rider.getSession(session)).toMatchObject({
      state: 'confirmed',
      vehicle: { licensePlate: expect.stringMatching(/^TX-/) },
      cancellationFeeCents: 500,
    });
    expect(rider.listPushes()).toMatchObject([
      { title: 'Your taxi is on its way', data: { sessionId: session.id } },
    ]);
  });

  it('follows the driver towards the pickup', async () => {
    const { rider, session } = await orderTaxi('assign-taxi-driver');
    const { tracking: first } = await rider.getSession(session);

    testApp.clock.advance(40_000);

    const { tracking: second } = await rider.getSession(session);
    expect(second.etaMin).toBeLessThan(first.etaMin);
    expect(getDistanceMeters(second.position, session.from)).toBeLessThan(
      getDistanceMeters(first.position, session.from),
    );
  });

  it('sends one push when the driver is a minute away', async () => {
    const { rider } = await orderTaxi('assign-taxi-driver');

    await runPollingJob(testApp, 'taxi');
    await runPollingJob(testApp, 'taxi');

    expect(rider.listPushes().map(({ title }) => title)).toEqual([
      'Your taxi is on its way',
      'Your taxi is arriving',
    ]);
  });

  it('sends the arrival push when the previous ETA request failed', async () => {
    testApp.faults.set('partners', { mode: 'fail', match: '/notifications', requestCount: 100 });
    const { rider } = await orderTaxi('assign-taxi-driver');
    testApp.faults.set('partners', { mode: 'none' });

    await runPollingJob(testApp, 'taxi');

    expect(rider.listPushes().at(-1).title).toBe('Your taxi is arriving');
  });

  it('is billed when the ride finishes', async () => {
    const { rider, session } = await orderTaxi(
      'assign-taxi-driver',
      'start-taxi-ride',
      'finish-taxi-ride',
    );

    expect((await rider.getStatement()).lines).toMatchObject([
      {
        service: 'taxi',
        description: { en: 'Taxi to 12 Avenue Jean Moulin' },
        amountCents: session.priceCents,
      },
    ]);
  });

  it.each([
    [['find-no-taxi'], 'No taxi found'],
    [['assign-taxi-driver', 'cancel-taxi'], 'Your taxi was cancelled'],
  ])('costs nothing after %j', async (stepIds, expectedTitle) => {
    const { rider, session } = await orderTaxi();

    for (const stepId of stepIds) await advanceRide(testApp, session, stepId);

    expect(await rider.listCharges()).toEqual([]);
    expect(rider.listPushes().at(-1).title).toBe(expectedTitle);
  });

  it('is cancelled when the partner has found no driver after 15 min', async () => {
    const { rider, session } = await orderTaxi();

    await runPollingJob(testApp, 'taxi', 15 * MINUTE_MS);

    expect((await rider.getSession(session)).endReason).toBe('no_taxi_found');
    expect(getBooking(testApp, session).state).toBe('CANCELLED');
  });
});

describe('cancelling a taxi', () => {
  it('adds no line before a driver is assigned', async () => {
    const { rider, session } = await orderTaxi();

    expect((await rider.cancelSession(session)).json()).toMatchObject({
      state: 'cancelled',
      endReason: 'cancelled_by_user',
    });
    expect(await rider.listCharges()).toEqual([]);
  });

  it('sends no push for a cancellation that the response confirms', async () => {
    const { rider, session } = await orderTaxi();

    await rider.cancelSession(session);
    await runPollingJob(testApp, 'taxi');

    expect(rider.listPushes()).toEqual([]);
  });

  it('refuses an accepted fee of zero once a driver is assigned', async () => {
    const { rider, session } = await orderTaxi();
    await runPartnerStep(testApp, session, 'assign-taxi-driver');

    const response = await rider.cancelSession(session);

    expect(response.json()).toMatchObject({
      code: 'cancellation_fee_changed',
      parameters: { feeCents: 500 },
    });
    expect(getBooking(testApp, session).state).toBe('CONFIRMED');
  });

  it('bills the accepted fee once, however often it is sent', async () => {
    const { rider, session } = await orderTaxi('assign-taxi-driver');

    await rider.cancelSession(session, 500);
    const response = await rider.cancelSession(session, 500);

    expect(response.json().amountCents).toBe(500);
    expect(await rider.listCharges()).toEqual(['fee 500']);
  });

  it('bills nothing when the driver is assigned between the fee check and CANCEL', async () => {
    const { rider, session } = await orderTaxi();
    const sendRequest = globalThis.fetch;
    const spy = vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      if (options.body?.includes('"CANCEL"'))
        await runPartnerStep(testApp, session, 'assign-taxi-driver');
      return sendRequest(url, options);
    });
    onTestFinished(() => spy.mockRestore());

    await rider.cancelSession(session);

    expect(getBooking(testApp, session)).toMatchObject({
      state: 'CANCELLED',
      cancellationFeeCents: 500,
    });
    expect(await rider.listCharges()).toEqual([]);
  });

  it('bills the accepted fee when the response to CANCEL is lost', async () => {
    const { rider, session } = await orderTaxi('assign-taxi-driver');
    await sendWithTimeout(testApp, { mode: 'delay_response', match: '/events' }, () =>
      rider.cancelSession(session, 500),
    );

    await runPollingJob(testApp, 'taxi');

    expect(await rider.listCharges()).toEqual(['fee 500']);
  });

  it('sends a push with the fee when a cancellation succeeded despite its error', async () => {
    const { rider, session } = await orderTaxi('assign-taxi-driver');
    await sendWithTimeout(testApp, { mode: 'delay_response', match: '/events' }, () =>
      rider.cancelSession(session, 500),
    );

    await runPollingJob(testApp, 'taxi');

    expect(rider.listPushes().at(-1)).toMatchObject({
      title: 'Your booking is cancelled',
      body: 'Cancellation fee: €5.00',
    });
  });

  it('sends a push when the driver cancels just after a failed cancellation', async () => {
    const { rider, session } = await orderTaxi('assign-taxi-driver');
    testApp.faults.set('partners', { mode: 'fail', match: '/events', requestCount: 1 });
    await rider.cancelSession(session, 500);

    await advanceRide(testApp, session, 'cancel-taxi');

    expect(rider.listPushes().at(-1).body).toBe('You won’t be charged.');
  });

  it("does not attribute the driver's cancellation to a request that never arrived", async () => {
    const { rider, session } = await orderTaxi('assign-taxi-driver');
    await sendWithTimeout(testApp, { mode: 'drop', match: '/events' }, () =>
      rider.cancelSession(session, 500),
    );
    await runPollingJob(testApp, 'taxi', 2 * MINUTE_MS);

    await advanceRide(testApp, session, 'cancel-taxi');

    expect((await rider.getSession(session)).endReason).toBe('cancelled_by_partner');
  });
});
