import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { afterEach, expect, vi } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import type { MobilityService } from '../../src/gateways/partner-gateway.ts';
import { createCustomer, runScheduledJob } from './customer.ts';
import { DEMO_LOCATIONS } from './journeys.ts';
import { createTestApp, type TestApp } from './test-app.ts';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Ends the simulator's bookings after each test, so that every test finds the whole inventory. */
export async function createMobilityApp(options = {}) {
  const testApp = await createTestApp(options);
  afterEach(() => {
    for (const [service, { store }] of Object.entries(testApp.simulators.partners.partners)) {
      for (const booking of store.listLiveBookings()) {
        if (booking.state === 'STARTED')
          testApp.simulators.gbfs.inventories[service]?.returnVehicle(
            booking.asset.id,
            booking.from.stationId,
          );
        store.setState(booking, 'CANCELLED');
      }
    }
  });
  return testApp;
}

export function requestOffers({ app, clock }: TestApp, service: MobilityService, overrides = {}) {
  const route = { from: DEMO_LOCATIONS.university, to: DEMO_LOCATIONS.southBank };
  const defaults = {
    bike: { stationId: '1' },
    car: { stationId: '1', startAt: addHours(clock.now(), 1), endAt: addHours(clock.now(), 4) },
    taxi: route,
    carpool: route,
  };
  const body = { service, language: 'en', ...defaults[service], ...overrides };
  return app.inject({ method: 'POST', url: '/offers', body });
}

export async function listOffers(testApp: TestApp, service: MobilityService, overrides = {}) {
  return (await requestOffers(testApp, service, overrides)).json().offers;
}

/** A customer with a push token, and one method for each session request of the app. */
export async function createRider(testApp: TestApp, options = {}) {
  const customer = await createCustomer(testApp, options);
  const { sendRequest, getJson } = customer;
  const token = randomUUID();
  await sendRequest('PUT', '/me/push-device', {
    platform: 'ios',
    token,
    language: options.language ?? 'en',
  });

  function bookOffer(offer, body = {}, key?: string) {
    return sendRequest(
      'POST',
      '/sessions',
      { offerToken: offer.token, hasDrivingLicence: offer.service === 'car', ...body },
      key,
    );
  }

  async function startSession(service: MobilityService, overrides = {}) {
    const offers = await listOffers(testApp, service, overrides);
    const response = await bookOffer(offers.find((offer) => offer.isAvailable));
    expect(response.statusCode, response.body).toBe(201);
    return response.json();
  }

  function sendAction(session, action: string, body?: object) {
    return sendRequest('POST', `/sessions/${session.id}/${action}`, body);
  }

  async function startCarRental() {
    const session = await startSession('car');
    testApp.clock.set(session.startAt);
    return (await sendAction(session, 'pick-up')).json();
  }

  return {
    ...customer,
    bookOffer,
    startSession,
    startCarRental,
    sendAction,
    cancelSession: (session, acceptedFeeCents = 0) =>
      sendAction(session, 'cancel', { acceptedFeeCents }),
    extendBooking: (session, endAt, acceptedPriceCents = 100_000) =>
      sendAction(session, 'extend', { endAt, acceptedPriceCents }),
    getSession: ({ id }) => getJson(`/sessions/${id}`),
    /** Formats each line as "fare 100", oldest first. */
    listCharges: async () =>
      (await getJson('/statement-lines')).lines
        .map((line) => `${line.kind} ${line.amountCents}`)
        .reverse(),
    listPushes: () => testApp.simulators.push.listPushes(token),
  };
}

export function getBooking({ simulators }: TestApp, { service, partnerRef }) {
  return simulators.partners.partners[service].store.bookings.get(partnerRef);
}

/** Presses a console button for the session. The jobs that its callbacks enqueue do not run. */
export function runPartnerStep({ simulators }: TestApp, session, stepId: string, values = {}) {
  return simulators.partners.scenarios
    .find(({ id }) => id === stepId)!
    .run({ booking: session.partnerRef, ...values });
}

export async function advanceRide(testApp: TestApp, session, ...stepIds: string[]) {
  for (const stepId of stepIds) await runPartnerStep(testApp, session, stepId);
  expect(await runQueuedJobs(testApp.context)).toEqual([]);
}

export async function runPollingJob(
  testApp: TestApp,
  service: MobilityService,
  elapsedMs = MINUTE_MS,
) {
  testApp.clock.advance(elapsedMs);
  await runScheduledJob(testApp, `poll-${service}-sessions`);
  await runQueuedJobs(testApp.context);
}

/**
 * Makes the first partner call that contains `match` hang, before (`drop`) or after
 * (`delay_response`) the partner acts, and then expires the deadline without a real wait.
 */
export async function sendWithTimeout(
  { faults }: TestApp,
  fault: { mode: 'drop' | 'delay_response'; match: string },
  sendRequest,
) {
  const deadline = new AbortController();
  const spy = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
  faults.set('partners', { ...fault, requestCount: 1, delayMs: 120_000 });
  const response = Promise.resolve(sendRequest());
  await waitUntilFaultTaken(faults);
  spy.mockRestore();
  deadline.abort();
  return response;
}

function waitUntilFaultTaken(faults: TestApp['faults']) {
  return vi.waitUntil(() => !faults.get('partners'), { timeout: 60_000, interval: 10 });
}
