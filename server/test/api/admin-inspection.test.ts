import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { expect, it } from 'vitest';
import { createQrPayload, getTimeStep } from '../../src/modules/tickets/qr-code.ts';
import { createCustomer, signInOnOtherPhone, SINGLE, TEN_TRIPS } from '../support/customer.ts';
import { signInStaff } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { app, context, clock } = testApp;
const staff = await signInStaff(app, context);

/** Validates a new ticket on a phone that is offline. */
async function validateOffline(product = TEN_TRIPS) {
  const customer = await createCustomer(testApp);
  const ticket = await customer.buyTicket(product);
  const claims = { ticketId: ticket.id, validationId: randomUUID(), validatedAt: clock.now() };
  const createPayload = (overrides = {}, qrSeed = ticket.qrSeed) =>
    createQrPayload({ ...claims, timeStep: getTimeStep(clock.now()), ...overrides }, qrSeed);
  return { customer, ticket, claims, createPayload };
}

async function getVerdict(payload) {
  const { body } = await staff.post('/admin/inspection', { payload });
  return body.match(/<h2>(.+?)<\/h2>/)[1];
}

it('accepts an offline validation and records it, so that its upload spends nothing more', async () => {
  const { customer, ticket, claims, createPayload } = await validateOffline();

  expect(await getVerdict(createPayload())).toBe('Valid');

  expect((await customer.getJson('/tickets')).tickets).toMatchObject([
    { state: 'active', tripsLeft: 9 },
  ]);
  expect(
    (await customer.validateTicket(ticket.id, claims.validatedAt, claims.validationId)).json()
      .tripsLeft,
  ).toBe(9);
});

it.each([
  [-3, 'Old screenshot'],
  [-2, 'Valid'],
  [2, 'Valid'],
  [3, 'Wrong clock'],
])('judges a clock difference of %i time steps as "%s"', async (stepOffset, expectedVerdict) => {
  const { createPayload } = await validateOffline();

  expect(await getVerdict(createPayload({ timeStep: getTimeStep(clock.now()) + stepOffset }))).toBe(
    expectedVerdict,
  );
});

it('rejects a validation time in the future without spending a trip', async () => {
  const { customer, createPayload } = await validateOffline();

  expect(await getVerdict(createPayload({ validatedAt: addMinutes(clock.now(), 5) }))).toBe(
    'Wrong clock',
  );
  expect((await customer.getJson('/tickets')).tickets[0].tripsLeft).toBe(10);
});

it("rejects an expired ticket, even when the phone's clock is set back", async () => {
  const { createPayload } = await validateOffline();
  const payloadAtValidation = createPayload();

  clock.advance(60 * 60_000);

  expect(await getVerdict(createPayload())).toBe('Expired');
  expect(await getVerdict(payloadAtValidation)).toBe('Expired');
});

it('does not extend a recorded validation that the payload dates later', async () => {
  const { createPayload } = await validateOffline();
  await getVerdict(createPayload());
  clock.advance(90 * 60_000);

  expect(await getVerdict(createPayload({ validatedAt: clock.now() }))).toBe('Expired');
});

it('rejects a new validation of a ticket without trips', async () => {
  const { customer, ticket, createPayload } = await validateOffline(SINGLE);
  await customer.validateTicket(ticket.id);

  expect(await getVerdict(createPayload())).toBe('Used up');
});

it('rejects a wrong seed as forged', async () => {
  const { createPayload } = await validateOffline();

  expect(await getVerdict(createPayload({}, '00'.repeat(32)))).toBe('Forged');
});

it('rejects an unknown ticket as forged', async () => {
  const { createPayload } = await validateOffline();

  expect(await getVerdict(createPayload({ ticketId: randomUUID() }))).toBe('Forged');
});

it('rejects a refunded ticket', async () => {
  const { customer, ticket, createPayload } = await validateOffline();
  await customer.refundTicket(ticket.id);

  expect(await getVerdict(createPayload())).toBe('Refunded');
});

it('accepts only the seed of the new phone after a move', async () => {
  const { customer, createPayload } = await validateOffline();
  const otherPhone = await signInOnOtherPhone(testApp, customer);

  const { tickets } = (await otherPhone.moveTickets()).json();

  expect(await getVerdict(createPayload())).toBe('Moved');
  expect(await getVerdict(createPayload({}, tickets[0].qrSeed))).toBe('Valid');
});

it.each(['', 'https://example.org', 'V1.1.2.3.4.5'])(
  'reports %j as not a ticket',
  async (payload) => {
    expect(await getVerdict(payload)).toBe('Not a ticket');
  },
);

it('serves the QR decoder that the camera script imports', async () => {
  const response = await staff.get('/admin/inspection/qr/dom.js');

  expect(response.headers['content-type']).toContain('javascript');
});
