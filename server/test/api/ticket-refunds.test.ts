import { expect, it } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import {
  createCustomer,
  formatProblem,
  runMonthClose,
  runScheduledJob,
  TEN_TRIPS,
} from '../support/customer.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { context, clock } = testApp;
const { store } = testApp.simulators.payments;

async function runReconciliation() {
  clock.advance(60_000);
  await runScheduledJob(testApp, 'reconcile-payments');
}

it('refunds one ticket of a card purchase once, however often it is requested', async () => {
  const customer = await createCustomer(testApp);
  const { tickets } = (await customer.sendPurchase({ quantity: 3 })).json();

  const responses = await Promise.all([1, 2, 3].map(() => customer.refundTicket(tickets[0].id)));
  await runQueuedJobs(context);

  expect(responses.map((response) => response.json().state)).toEqual(Array(3).fill('refunded'));
  expect(customer.getNetChargedCents()).toBe(360);
  expect((await customer.getStatement()).lines[1]).toMatchObject({
    kind: 'refund',
    amountCents: -180,
    settlement: 'settled',
  });
});

it('refuses a ticket that was validated', async () => {
  const customer = await createCustomer(testApp);
  const ticket = await customer.buyTicket(TEN_TRIPS);
  await customer.validateTicket(ticket.id);

  expect(formatProblem(await customer.refundTicket(ticket.id))).toBe(
    '409 ticket_already_validated',
  );
});

it('offsets an unsettled purchase, so that the close charges nothing', async () => {
  const customer = await createCustomer(testApp, { isPostpaid: true });
  await customer.refundTicket((await customer.buyTicket()).id);

  await runMonthClose(testApp);

  expect(await customer.getStatement()).toMatchObject({
    state: 'paid',
    totalCents: 0,
    vatCents: 0,
  });
  expect(customer.getChargeAmounts()).toEqual([]);
});

it("refunds against the statement's payment and leaves the closed statement unchanged", async () => {
  const customer = await createCustomer(testApp, { isPostpaid: true });
  const ticket = await customer.buyTicket();
  await runMonthClose(testApp);
  const closedStatement = await customer.getStatement();

  await customer.refundTicket(ticket.id);
  await runReconciliation();

  expect(customer.getNetChargedCents()).toBe(0);
  expect(await customer.getStatement()).toEqual(closedStatement);
  expect(await customer.getStatement('2027-04')).toMatchObject({
    totalCents: -180,
    billedCents: 0,
  });
});

it('pays a failed statement that the credit cancels in full', async () => {
  const customer = await createCustomer(testApp, { card: 'declines', isPostpaid: true });
  const ticket = await customer.buyTicket();
  await runMonthClose(testApp);

  await customer.refundTicket(ticket.id);

  expect(await customer.getStatement()).toMatchObject({ state: 'paid' });
  expect(await customer.getJson('/billing')).toMatchObject({ isBlocked: false, nextRetryAt: null });
});

it.each([
  ['succeeds', [180]],
  ['declines', []],
])('waits for a payment in progress on a card that %s', async (card, expectedCharges) => {
  const customer = await createCustomer(testApp, { card, isPostpaid: true });
  const ticket = await customer.buyTicket();
  store.faultQueue.push('error_after');
  expect((await customer.payBalance()).statusCode).toBe(202);

  await customer.refundTicket(ticket.id);
  await runReconciliation();

  expect(customer.getChargeAmounts()).toEqual(expectedCharges);
  expect(customer.getNetChargedCents()).toBe(0);
  expect((await customer.getStatement()).lines.map((line) => line.settlement)).toEqual([
    'settled',
    'settled',
  ]);
});

it('settles the credit only when a pending refund succeeds', async () => {
  const customer = await createCustomer(testApp);
  await customer.refundTicket((await customer.buyTicket()).id);
  store.outcomeQueue.push('processing');
  await runReconciliation();
  expect((await customer.getStatement()).lines[1].settlement).toBe('refunding');

  store.completeProcessing();
  await runReconciliation();

  expect((await customer.getStatement()).lines[1].settlement).toBe('settled');
});
