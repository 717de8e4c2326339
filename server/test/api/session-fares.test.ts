import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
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
import { signInStaff } from '../support/sign-in.ts';

const testApp = await createMobilityApp();
const { app, context, clock, simulators } = testApp;
const { partners } = simulators.partners;

async function startRide(service) {
  const rider = await createRider(testApp);
  const session = await rider.startSession(service);
  return { rider, session, booking: getBooking(testApp, session) };
}

async function startPricedRide(service, pricing) {
  const { operator } = partners[service];
  const { findOptions } = operator;
  const spy = vi
    .spyOn(operator, 'findOptions')
    .mockImplementation((request) =>
      findOptions(request).map((option) => ({ ...option, pricing })),
    );
  onTestFinished(() => spy.mockRestore());
  return startRide(service);
}

async function finishRide({ session, booking }, totalCents) {
  partners[session.service].store.finishBooking(booking, totalCents);
  await runPollingJob(testApp, session.service);
}

describe('a ride that was booked at 10.00', () => {
  const FIXED_PRICING = { amountCents: 1000, isEstimate: false };

  it.each([
    { service: 'taxi', isEstimate: false, totalCents: 1200, expectedCents: 1000 },
    { service: 'taxi', isEstimate: false, totalCents: 800, expectedCents: 800 },
    { service: 'taxi', isEstimate: true, totalCents: 1200, expectedCents: 1200 },
    { service: 'carpool', isEstimate: false, totalCents: 1200, expectedCents: 1000 },
    { service: 'carpool', isEstimate: true, totalCents: 1200, expectedCents: 1000 },
  ])(
    'costs $expectedCents for a $service with isEstimate=$isEstimate and a total of $totalCents',
    async ({ service, isEstimate, totalCents, expectedCents }) => {
      const ride = await startPricedRide(service, { amountCents: 1000, isEstimate });

      await finishRide(ride, totalCents);

      expect(await ride.rider.listCharges()).toEqual([`fare ${expectedCents}`]);
    },
  );

  it('keeps its fixed price when the partner reprices the booking', async () => {
    const ride = await startPricedRide('taxi', FIXED_PRICING);
    ride.booking.pricing = { amountCents: 1200, isEstimate: true };

    await finishRide(ride, 1200);

    expect(await ride.rider.listCharges()).toEqual(['fare 1000']);
  });

  it.each([
    [1000, ['fare 1000']],
    [900, ['fare 900', 'adjustment 100']],
  ])('is adjusted from %i no higher than its fixed price', async (totalCents, expectedCharges) => {
    const ride = await startPricedRide('taxi', FIXED_PRICING);
    await finishRide(ride, totalCents);
    ride.booking.journal.push({ category: 'EXTRA_USAGE', amountCents: 300 });

    await runPollingJob(testApp, 'taxi', 24 * HOUR_MS);

    expect(await ride.rider.listCharges()).toEqual(expectedCharges);
  });
});

describe('a reported fare of 1.00 of which the partner refunds 0.40', () => {
  async function reportRide() {
    const { rider, session, booking } = await startRide('bike');
    await advanceRide(testApp, session, 'dock-bike');
    booking.journal.push({ category: 'REFUND', amountCents: 40 });
    const { lineId } = await rider.getSession(session);
    const body = { lineId, reason: 'service_not_received', message: 'Flat tyre' };
    const { id } = (await rider.sendRequest('POST', '/reports', body)).json();
    return { rider, reportPath: `/admin/reports/${id}` };
  }

  it.each([
    ['0.30', ['fare 100', 'credit -30', 'credit -10']],
    ['0.40', ['fare 100', 'credit -40']],
    ['0.50', ['fare 100', 'credit -50']],
  ])('counts an earlier staff credit of %s towards the refund', async (amount, expectedCharges) => {
    const { rider, reportPath } = await reportRide();
    const staff = await signInStaff(app, context);
    await staff.post(reportPath, { answer: 'We are sorry.', amount });

    await runPollingJob(testApp, 'bike', 24 * HOUR_MS);

    expect(await rider.listCharges()).toEqual(expectedCharges);
  });

  it('warns staff who answer after the refund', async () => {
    const { reportPath } = await reportRide();
    await runPollingJob(testApp, 'bike', 24 * HOUR_MS);
    const staff = await signInStaff(app, context);

    const { body } = await staff.get(reportPath);

    expect(body).toContain('€0.40</span> of this purchase has already been credited');
  });
});

// The app's useSpokenLineText parses these formats to spell them out for screen readers. Installed
// apps and stored lines both outlive a server release, so the formats must not change.
describe('the text of a fare line', () => {
  async function billBikeRide({ durationMin = 1, distanceMeters = undefined }) {
    const { rider, session, booking } = await startRide('bike');
    clock.advance(durationMin * MINUTE_MS);
    await runPartnerStep(testApp, session, 'dock-bike');
    booking.distanceMeters = distanceMeters;
    await runQueuedJobs(context);
    return (await rider.getJson('/statement-lines')).lines[0];
  }

  it.each([
    [14, '14 min'],
    [180, '3 h'],
    [185, '3 h 05'],
  ])('states a duration of %i min as "%s"', async (durationMin, expectedText) => {
    const { description } = await billBikeRide({ durationMin });

    expect(description).toEqual({ en: `Bike · ${expectedText}`, fr: `Vélo · ${expectedText}` });
  });

  it.each([
    [3640, { en: '3.6 km', fr: '3,6 km' }],
    [1_200_000, { en: '1200 km', fr: '1200 km' }],
  ])('states a distance of %i m as %j', async (distanceMeters, expectedNote) => {
    expect((await billBikeRide({ distanceMeters })).note).toEqual(expectedNote);
  });
});
