import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import { MOBILITY_SERVICES } from '../../src/gateways/partner-gateway.ts';
import { formatProblem } from '../support/customer.ts';
import {
  advanceRide,
  createMobilityApp,
  createRider,
  getBooking,
  listOffers,
  MINUTE_MS,
  runPollingJob,
  sendWithTimeout,
} from '../support/rider.ts';

const testApp = await createMobilityApp({ environment: { CREDIT_LIMIT_CENTS: '100' } });
const { context, faults, simulators } = testApp;

async function prepareBooking(service, riderOptions) {
  const rider = await createRider(testApp, riderOptions);
  const [offer] = await listOffers(testApp, service);
  const key = randomUUID();
  return {
    rider,
    offer,
    sendBooking: () => rider.bookOffer(offer, {}, key),
    lookUpSession: () => rider.getJson(`/sessions/by-key/${key}`),
  };
}

/** Suspends the request once the partner has committed, as if its process had stalled or died. */
async function suspendAfterCommit(sendBooking) {
  const sendRequest = globalThis.fetch;
  let resume;
  const spy = vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (options.body?.includes('"COMMIT"')) await new Promise((resolve) => (resume = resolve));
    return response;
  });
  const response = Promise.resolve(sendBooking());
  await vi.waitUntil(() => resume, { timeout: 60_000 });
  spy.mockRestore();
  return () => {
    resume();
    return response;
  };
}

describe('POST /sessions', () => {
  it('books once for a replayed key', async () => {
    const { rider, sendBooking } = await prepareBooking('taxi');

    const responses = await Promise.all([sendBooking(), sendBooking()]);

    const { sessions } = await rider.getJson('/sessions');
    expect(sessions).toHaveLength(1);
    expect(responses.map((response) => response.json().id)).toEqual([
      sessions[0].id,
      sessions[0].id,
    ]);
  });

  it('answers 202 to a replay while the first request is running', async () => {
    const { sendBooking } = await prepareBooking('taxi');
    const resumeRequest = await suspendAfterCommit(sendBooking);

    expect((await sendBooking()).statusCode).toBe(202);
    expect((await resumeRequest()).statusCode).toBe(201);
  });

  it('requires a card, and leaves the key unused', async () => {
    const { sendBooking, lookUpSession } = await prepareBooking('bike', { card: null });

    expect(formatProblem(await sendBooking())).toBe('409 payment_method_required');
    expect((await lookUpSession()).code).toBe('idempotency_key_not_found');
  });

  it('refuses a session on the statement at the credit limit', async () => {
    const { rider, sendBooking } = await prepareBooking('bike', { isPostpaid: true });
    await rider.buyTicket();

    expect(formatProblem(await sendBooking())).toBe('409 credit_limit_reached');
  });

  it('answers 402 after the charge of a ride was declined', async () => {
    const { rider, sendBooking } = await prepareBooking('taxi', { card: 'declines' });
    await advanceRide(testApp, await rider.startSession('bike'), 'dock-bike');

    expect(formatProblem(await sendBooking())).toBe('402 payment_required');
  });

  it('refuses a 21st unfinished session', async () => {
    const { rider, offer, sendBooking } = await prepareBooking('taxi');
    await Promise.all(Array.from({ length: 20 }, () => rider.bookOffer(offer)));

    expect(formatProblem(await sendBooking())).toBe('409 too_many_sessions');
  });

  it('refuses an altered offer token', async () => {
    const { rider, offer } = await prepareBooking('taxi');

    expect(formatProblem(await rider.bookOffer({ token: offer.token.slice(1) }))).toBe(
      '409 offer_unavailable',
    );
  });

  it.each([
    ['fee', 'taxi', { cancellationFeeCents: 501 }],
    ['price', 'taxi', { pricing: { amountCents: 9000, isEstimate: true } }],
    ['price', 'car', { pricing: { amountCents: 1351, isEstimate: true } }],
  ])('refuses when the %s of a %s has risen since the offer', async (_name, service, changes) => {
    const { sendBooking } = await prepareBooking(service);
    const { operator } = simulators.partners.partners[service];
    const { findOptions } = operator;
    operator.findOptions = (request) =>
      findOptions(request).map((option) => ({ ...option, ...changes }));
    onTestFinished(() => void Object.assign(operator, { findOptions }));

    expect(formatProblem(await sendBooking())).toBe('409 price_changed');
  });
});

describe.each(MOBILITY_SERVICES)('a %s partner error at creation', (service) => {
  it('fails the session without a line after a refusal', async () => {
    const { rider, sendBooking, lookUpSession } = await prepareBooking(service);
    faults.set('partners', { mode: 'refuse' });

    expect(formatProblem(await sendBooking())).toBe('503 partner_unavailable');
    expect((await lookUpSession()).state).toBe('failed');
    expect(await rider.listCharges()).toEqual([]);
  });

  it.each(['drop', 'delay_response'])(
    'cancels the booking without a line after a COMMIT timeout (%s)',
    async (mode) => {
      const { rider, sendBooking, lookUpSession } = await prepareBooking(service);

      const response = await sendWithTimeout(testApp, { mode, match: '/events' }, sendBooking);
      await runQueuedJobs(context);

      const session = await lookUpSession();
      expect(formatProblem(response)).toBe('503 partner_unavailable');
      expect([session.state, getBooking(testApp, session).state]).toEqual(['failed', 'CANCELLED']);
      expect(await rider.listCharges()).toEqual([]);
    },
  );
});

describe('recovery from a failed creation', () => {
  it('tells the user and staff when the bike did unlock, and bills nothing', async () => {
    const { rider, sendBooking, lookUpSession } = await prepareBooking('bike');
    await sendWithTimeout(testApp, { mode: 'delay_response', match: '/legs/' }, sendBooking);

    await runQueuedJobs(context);
    await advanceRide(testApp, await lookUpSession(), 'dock-bike');

    expect(rider.listPushes()).toMatchObject([{ title: 'Your bike did unlock' }]);
    expect((await rider.getJson('/reports')).reports).toMatchObject([
      { kind: 'unconfirmed_start', state: 'open' },
    ]);
    expect(await rider.listCharges()).toEqual([]);
  });

  it('cancels a booking that reaches the partner after the first lookup', async () => {
    const { rider, sendBooking, lookUpSession } = await prepareBooking('car');
    await sendWithTimeout(testApp, { mode: 'drop', match: '/bookings' }, sendBooking);
    await runQueuedJobs(context);
    const { partnerRef } = await lookUpSession();
    const { store } = simulators.partners.partners.car;
    const booking = store.addBooking(partnerRef, store.options.get(partnerRef), rider.userId);

    await runPollingJob(testApp, 'car', 4 * MINUTE_MS);

    expect(booking.state).toBe('CANCELLED');
  });

  it('delays the deletion of the account until the booking is cancelled', async () => {
    const { rider, sendBooking } = await prepareBooking('taxi');
    await sendWithTimeout(testApp, { mode: 'delay_response', match: '/events' }, sendBooking);

    expect(formatProblem(await rider.sendRequest('DELETE', '/me'))).toBe('409 session_in_progress');
    await runQueuedJobs(context);
    expect((await rider.sendRequest('DELETE', '/me')).statusCode).toBe(204);
  });

  it('keeps the booking of a second attempt with the same offer', async () => {
    const { rider, offer, sendBooking } = await prepareBooking('taxi');
    await sendWithTimeout(testApp, { mode: 'delay_response', match: '/events' }, sendBooking);
    const session = (await rider.bookOffer(offer)).json();

    await runPollingJob(testApp, 'taxi');

    expect(getBooking(testApp, session).state).toBe('CONDITIONAL_CONFIRMED');
  });

  it('fails the session of a stalled process and cancels its booking', async () => {
    const { sendBooking, lookUpSession } = await prepareBooking('car');
    const resumeRequest = await suspendAfterCommit(sendBooking);

    await runPollingJob(testApp, 'car');

    expect(getBooking(testApp, await lookUpSession()).state).toBe('CANCELLED');
    expect(formatProblem(await resumeRequest())).toBe('503 partner_unavailable');
  });
});
