import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import { formatProblem } from '../support/customer.ts';
import { findLedgerViolations } from '../support/ledger-invariants.ts';
import {
  advanceRide,
  createMobilityApp,
  createRider,
  getBooking,
  HOUR_MS,
  MINUTE_MS,
  runPartnerStep,
  runPollingJob,
} from '../support/rider.ts';
import { findSessionViolations } from '../support/session-invariants.ts';

const testApp = await createMobilityApp();
const { app, context, clock, faults, simulators } = testApp;
const { partners } = simulators.partners;

async function startBikeRide() {
  const rider = await createRider(testApp);
  const station = simulators.gbfs.inventories.bike.stations.find(
    ({ vehicleIds }) => vehicleIds.length > 0,
  );
  return { rider, session: await rider.startSession('bike', { stationId: station.id }) };
}

function sendCallback({ partnerRef }, event, token = partners.bike.callbackToken) {
  return app.inject({
    method: 'POST',
    url: `/partners/bike/legs/leg-${partnerRef}/events`,
    headers: { authorization: `Bearer ${token}` },
    body: { event, time: clock.now() },
  });
}

describe('the polling job', () => {
  it('bills a ride of each service that completes by itself while every callback is lost', async () => {
    const rider = await createRider(testApp);
    await rider.startCarRental();
    for (const service of ['bike', 'taxi', 'carpool']) await rider.startSession(service);
    faults.set('api', { mode: 'fail', match: '/partners/' });

    for (let minute = 0; minute < 3; minute++) {
      clock.advance(MINUTE_MS);
      await simulators.partners.runDueSteps();
    }
    for (const service of Object.keys(partners)) await runPollingJob(testApp, service);

    expect(rider.getChargeAmounts()).toHaveLength(4);
    expect(await findSessionViolations(context.database, simulators.partners)).toEqual([]);
    expect(await findLedgerViolations(context.database, simulators.payments.store)).toEqual([]);
  });

  it('keeps a session through a partner outage', async () => {
    const { rider, session } = await startBikeRide();
    faults.set('partners', { mode: 'fail' });

    await runPollingJob(testApp, 'bike', 2 * HOUR_MS);

    expect((await rider.getSession(session)).state).toBe('in_progress');
  });

  it('sends a ride to staff only when its booking has been missing for 30 min', async () => {
    const { rider, session } = await startBikeRide();
    partners.bike.store.bookings.delete(session.partnerRef);

    await runPollingJob(testApp, 'bike');
    expect((await rider.getSession(session)).state).toBe('in_progress');
    await runPollingJob(testApp, 'bike', 30 * MINUTE_MS);
    expect(await rider.getSession(session)).toMatchObject({
      state: 'completed',
      isUnderReview: true,
    });
  });
});

it('runs no automatic simulator step in manual mode', async () => {
  const { session } = await startBikeRide();
  await runPartnerStep(testApp, session, 'set-ride-progress', { mode: 'manual' });
  clock.advance(HOUR_MS);

  await simulators.partners.runDueSteps();
  await runPartnerStep(testApp, session, 'set-ride-progress', { mode: 'automatic' });

  expect(getBooking(testApp, session).state).toBe('STARTED');
});

describe('partner callbacks', () => {
  it('write one line and one push for duplicate, reordered and concurrent events', async () => {
    const { rider, session } = await startBikeRide();
    clock.advance(MINUTE_MS);
    await runPartnerStep(testApp, session, 'dock-bike');
    for (const event of ['FINISH', 'FINISH', 'SET_IN_USE']) await sendCallback(session, event);

    await Promise.all([runQueuedJobs(context), ...range(4).map(() => rider.getSession(session))]);
    await runQueuedJobs(context);

    expect(await rider.listCharges()).toEqual(['fare 100']);
    expect(rider.getChargeAmounts()).toEqual([100]);
    expect(rider.listPushes()).toHaveLength(1);
  });

  it('do not end a ride whose booking is still running', async () => {
    const { rider, session } = await startBikeRide();

    expect((await sendCallback(session, 'FINISH')).statusCode).toBe(204);
    await runQueuedJobs(context);

    expect((await rider.getSession(session)).state).toBe('in_progress');
  });

  it("are refused with another partner's token", async () => {
    expect(
      (await sendCallback({ partnerRef: '1' }, 'FINISH', partners.taxi.callbackToken)).statusCode,
    ).toBe(401);
  });

  it('answer 404 for an unknown leg', async () => {
    expect((await sendCallback({ partnerRef: '1' }, 'FINISH')).statusCode).toBe(404);
  });
});

describe('the final price', () => {
  async function finishWithoutPrice() {
    const ride = await startBikeRide();
    await runPartnerStep(testApp, ride.session, 'dock-bike');
    const { journal } = getBooking(testApp, ride.session);
    journal.pop();
    await runQueuedJobs(context);
    return { ...ride, journal };
  }

  it('is billed when it reaches the journal after the ride', async () => {
    const { rider, session, journal } = await finishWithoutPrice();
    expect(await rider.getSession(session)).toMatchObject({
      state: 'completed',
      amountCents: null,
    });
    journal.push({ category: 'FARE', amountCents: 150 });

    await runPollingJob(testApp, 'bike');

    expect(await rider.listCharges()).toEqual(['fare 150']);
  });

  it('goes to staff when it is still missing after 72 h', async () => {
    const { rider } = await finishWithoutPrice();

    await runPollingJob(testApp, 'bike', 72 * HOUR_MS);

    expect((await rider.getJson('/reports')).reports).toMatchObject([
      { kind: 'missing_price', heldCents: 100 },
    ]);
  });

  it.each([
    ['EXTRA_USAGE', ['fare 100', 'adjustment 40']],
    ['REFUND', ['fare 100', 'credit -40']],
    ['FINE', ['fare 100']],
  ])('follows a later %s entry with the lines %j', async (category, expectedCharges) => {
    const { rider, session } = await startBikeRide();
    await advanceRide(testApp, session, 'dock-bike');
    getBooking(testApp, session).journal.push({ category, amountCents: 40 });

    await runPollingJob(testApp, 'bike', 24 * HOUR_MS);

    expect(await rider.listCharges()).toEqual(expectedCharges);
  });
});

describe('a ride whose end the partner never reports', () => {
  async function startRide(service, ...stepIds) {
    const rider = await createRider(testApp);
    const session = await rider.startSession(service);
    await advanceRide(testApp, session, ...stepIds);
    return { rider, session };
  }

  it.each([
    ['taxi', 12, ['assign-taxi-driver', 'start-taxi-ride']],
    ['carpool', 24, ['start-carpool-ride']],
  ])('goes to staff when a %s has run for %i h', async (service, timeoutHours, stepIds) => {
    const { rider, session } = await startRide(service, ...stepIds);

    await runPollingJob(testApp, service, timeoutHours * HOUR_MS - MINUTE_MS);
    expect((await rider.getJson('/reports')).reports).toEqual([]);
    await runPollingJob(testApp, service);
    expect((await rider.getJson('/reports')).reports).toMatchObject([
      { kind: 'missing_price', heldCents: session.priceCents },
    ]);
  });

  it('goes to staff while the partner is unreachable', async () => {
    const { rider, session } = await startRide('taxi', 'assign-taxi-driver');
    faults.set('partners', { mode: 'fail' });

    await runPollingJob(testApp, 'taxi', 13 * HOUR_MS);

    expect(await rider.getSession(session)).toMatchObject({
      endReason: 'end_not_reported',
      isUnderReview: true,
    });
  });

  it('is billed as usual when the last read finds it finished', async () => {
    const { rider, session } = await startRide('carpool', 'start-carpool-ride');
    partners.carpool.store.finishBooking(getBooking(testApp, session), 150);

    await runPollingJob(testApp, 'carpool', 24 * HOUR_MS);

    expect(await rider.listCharges()).toEqual(['fare 150']);
  });
});

describe('an account with a session', () => {
  it('cannot be deleted until the session is finished', async () => {
    const { rider, session } = await startBikeRide();

    expect(formatProblem(await rider.sendRequest('DELETE', '/me'))).toBe('409 session_in_progress');
    await advanceRide(testApp, session, 'dock-bike');
    expect((await rider.sendRequest('DELETE', '/me')).statusCode).toBe(204);
  });

  it('keeps its last card', async () => {
    const { rider } = await startBikeRide();

    const response = await rider.sendRequest('DELETE', `/payment-methods/${rider.paymentMethodId}`);

    expect(formatProblem(response)).toBe('409 session_in_progress');
  });

  it('exports its sessions and reports', async () => {
    const { rider, session } = await startBikeRide();
    await rider.sendAction(session, 'report-return', { message: 'Dock 4' });

    expect(await rider.getJson('/me/export')).toMatchObject({
      mobilitySessions: [{ id: session.id, from: { label: session.from.label } }],
      reports: [{ message: 'Dock 4' }],
    });
  });

  it('hides the session from other users', async () => {
    const { session } = await startBikeRide();
    const otherRider = await createRider(testApp);

    expect((await otherRider.getSession(session)).code).toBe('session_not_found');
    expect(formatProblem(await otherRider.cancelSession(session))).toBe('404 session_not_found');
  });
});
