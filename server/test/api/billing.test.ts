import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import { addTestCard } from '../../dev/seed/traveller-actions.ts';
import { creditLine } from '../../src/modules/payments/credit-line.ts';
import {
  billRide,
  createCustomer,
  formatProblem,
  runMonthClose,
  runScheduledJob,
} from '../support/customer.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp({ environment: { CREDIT_LIMIT_CENTS: '360' } });
const { context, clock, simulators } = testApp;
const { store } = simulators.payments;

describe('failed statement', () => {
  async function createBlockedCustomer(card = 'succeeds') {
    const customer = await createCustomer(testApp, { card, isPostpaid: true });
    await customer.sendRequest('PUT', '/me/push-device', {
      platform: 'ios',
      token: customer.deviceId,
      language: 'en',
    });
    const ticket = await customer.buyTicket();
    store.outcomeQueue.push('failed');
    await runMonthClose(testApp);
    return { customer, ticket };
  }

  it('answers purchases with 402', async () => {
    const { customer } = await createBlockedCustomer();

    expect(formatProblem(await customer.sendPurchase({ payWith: 'card' }))).toBe(
      '402 payment_required',
    );
  });

  it('keeps owned tickets working', async () => {
    const { customer, ticket } = await createBlockedCustomer();

    expect((await customer.validateTicket(ticket.id)).json().state).toBe('active');
  });

  it('is explained by the billing summary', async () => {
    const { customer } = await createBlockedCustomer();

    expect(await customer.getJson('/billing')).toMatchObject({
      isBlocked: true,
      balanceCents: 180,
      failedStatements: [{ month: '2027-03', state: 'failed' }],
      lastDeclinedPayment: { declineReason: 'card_declined', card: { last4: '4417' } },
    });
  });

  it('sends a push', async () => {
    const { customer } = await createBlockedCustomer();

    await runQueuedJobs(context);

    expect(simulators.push.listPushes(customer.deviceId)).toMatchObject([
      { title: 'Payment declined' },
    ]);
  });

  it('is paid once by repeated "Pay now" requests and a concurrent retry', async () => {
    const { customer } = await createBlockedCustomer();
    const key = randomUUID();
    clock.set('2027-04-03T00:00:00Z');

    await Promise.all([
      customer.payBalance(key, 180),
      customer.payBalance(key, 180),
      customer.payBalance(randomUUID(), 180),
      runScheduledJob(testApp, 'retry-declined-payments'),
    ]);

    expect(customer.getChargeAmounts()).toEqual([180]);
    expect((await customer.sendPurchase({ payWith: 'card' })).statusCode).toBe(201);
  });

  it('is paid by a new card, which becomes the default', async () => {
    const { customer } = await createBlockedCustomer('declines');

    const paymentMethodId = await addTestCard(testApp, customer.userId);

    expect(await customer.getStatement()).toMatchObject({ state: 'paid' });
    expect(await customer.getJson('/me')).toMatchObject({ paymentMethodId });
  });

  it('is paid by the scheduled retry', async () => {
    const { customer } = await createBlockedCustomer();
    clock.set('2027-04-02T00:00:00Z');

    await runScheduledJob(testApp, 'retry-declined-payments');

    expect(await customer.getStatement()).toMatchObject({ state: 'paid' });
  });

  it('is retried 1, 3, 7 and 14 days after the close', async () => {
    const { customer } = await createBlockedCustomer('declines');
    const retryDates = [];

    for (
      let billing = await customer.getJson('/billing');
      billing.nextRetryAt;
      billing = await customer.getJson('/billing')
    ) {
      retryDates.push(billing.nextRetryAt.slice(0, 10));
      clock.set(billing.nextRetryAt);
      await runScheduledJob(testApp, 'retry-declined-payments');
    }

    expect(retryDates).toEqual(['2027-04-02', '2027-04-04', '2027-04-08', '2027-04-15']);
  });
});

describe('"Pay now"', () => {
  it('charges nothing when the balance differs from the amount shown', async () => {
    const customer = await createCustomer(testApp, { isPostpaid: true });
    await customer.sendPurchase({ quantity: 2 });

    const response = await customer.payBalance(randomUUID(), 180);

    expect(formatProblem(response)).toBe('409 balance_changed');
    expect(customer.getChargeAmounts()).toEqual([]);
    expect(await customer.getJson('/billing')).toMatchObject({
      balanceCents: 360,
      isPaymentInProgress: false,
    });
  });
});

describe('credit limit', () => {
  async function createCustomerAtLimit() {
    const customer = await createCustomer(testApp, { isPostpaid: true });
    await customer.sendPurchase({ quantity: 2 });
    return customer;
  }

  it('holds against concurrent purchases', async () => {
    const customer = await createCustomer(testApp, { isPostpaid: true });

    const responses = await Promise.all([1, 2, 3, 4].map(() => customer.sendPurchase()));

    expect(responses.map((response) => response.statusCode).sort()).toEqual([201, 201, 409, 409]);
  });

  it('refuses postpaid purchases until "Pay now" settles the balance', async () => {
    const customer = await createCustomerAtLimit();
    const key = randomUUID();
    expect(formatProblem(await customer.sendPurchase())).toBe('409 credit_limit_reached');

    await customer.payBalance(key);

    expect(await customer.getJson(`/payments/by-key/${key}`)).toMatchObject({
      state: 'succeeded',
      amountCents: 360,
    });
    expect(formatProblem(await customer.payBalance())).toBe('409 nothing_to_pay');
    expect((await customer.sendPurchase()).statusCode).toBe(201);
  });

  it('allows card purchases, even after an early "Pay now" is declined', async () => {
    const customer = await createCustomerAtLimit();
    store.outcomeQueue.push('failed');

    expect(formatProblem(await customer.payBalance())).toBe('422 card_declined');
    expect((await customer.sendPurchase({ payWith: 'card' })).statusCode).toBe(201);
  });
});

describe('session billing', () => {
  it('charges each kind of line at most once', async () => {
    const customer = await createCustomer(testApp);
    const sessionId = randomUUID();

    await Promise.all([
      billRide(testApp, customer, { sessionId }),
      billRide(testApp, customer, { sessionId }),
    ]);
    await billRide(testApp, customer, { sessionId, kind: 'fee', amountCents: 500 });
    await runQueuedJobs(context);

    expect(customer.getNetChargedCents()).toBe(1960);
  });

  it('settles a free ride without a charge', async () => {
    const customer = await createCustomer(testApp);

    expect(await billRide(testApp, customer, { amountCents: 0 })).toMatchObject({
      settlement: 'settled',
      paymentId: null,
    });
  });

  it('answers 402 after a declined charge until it is paid', async () => {
    const customer = await createCustomer(testApp);
    store.outcomeQueue.push('failed');
    await billRide(testApp, customer);
    await runQueuedJobs(context);

    expect(formatProblem(await customer.sendPurchase())).toBe('402 payment_required');
    await customer.payBalance();
    expect((await customer.sendPurchase()).statusCode).toBe(201);
  });

  it('charges the next card for a line that was written while the account had none', async () => {
    const customer = await createCustomer(testApp);
    await customer.sendRequest('DELETE', `/payment-methods/${customer.paymentMethodId}`);
    await billRide(testApp, customer, { kind: 'adjustment' });
    expect((await customer.getJson('/billing')).isBlocked).toBe(true);

    await addTestCard(testApp, customer.userId);

    expect(customer.getChargeAmounts()).toEqual([1460]);
  });

  it('credits no more than the amount of the line', async () => {
    const customer = await createCustomer(testApp);
    const line = await billRide(testApp, customer);
    const description = { en: 'Credit', fr: 'Avoir' };

    for (const sourceId of [randomUUID(), randomUUID(), randomUUID()]) {
      const credit = { lineId: line.id, sourceId, kind: 'credit', amountCents: 1000, description };
      await context.database.transaction((transaction) => creditLine(context, transaction, credit));
    }
    await runQueuedJobs(context);

    expect((await customer.getStatement()).lines.map(({ amountCents }) => amountCents)).toEqual([
      1460, -1000, -460,
    ]);
    expect(customer.getNetChargedCents()).toBe(0);
  });
});
