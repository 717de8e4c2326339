import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addTestCard, buyProduct } from '../../dev/seed/traveller-actions.ts';
import {
  createCustomer,
  formatProblem,
  runScheduledJob,
  SINGLE,
  TEN_TRIPS,
} from '../support/customer.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { app, context, clock, faults } = testApp;
const { store } = testApp.simulators.payments;

/** Starts a purchase whose gateway call never returns, as in a process that is killed. */
function startInterruptedPurchase(customer, { isChargeSent }) {
  return new Promise((resolve) => {
    async function createCharge(request) {
      resolve(isChargeSent && (await context.gateways.payments.createCharge(request)));
      return new Promise(() => {});
    }
    buyProduct({ ...context, gateways: { payments: { createCharge } } }, customer, SINGLE);
  });
}

describe('GET /products', () => {
  it('lists the city products first, with the saving of the 10-trip ticket', async () => {
    const { products } = (await app.inject('/products')).json();

    expect(products.slice(0, 3)).toMatchObject([
      { name: { en: SINGLE }, priceCents: 180, savingCents: 0, feedIds: ['belrive'] },
      { name: { en: TEN_TRIPS }, priceCents: 1700, savingCents: 100, capCents: 640 },
      { name: { en: 'Day pass', fr: 'Pass journée' }, savingCents: 0, capCents: null },
    ]);
  });
});

describe('POST /tickets', () => {
  it('charges the card and puts an unused 10-trip ticket in the Wallet', async () => {
    const customer = await createCustomer(testApp);

    const response = await customer.sendPurchase({ product: TEN_TRIPS });

    expect(response.statusCode).toBe(201);
    expect((await customer.getJson('/tickets')).tickets).toMatchObject([
      { state: 'unused', tripsLeft: 10 },
    ]);
    expect(customer.getChargeAmounts()).toEqual([1700]);
  });

  it('creates separate tickets and one settled line for a quantity', async () => {
    const customer = await createCustomer(testApp);

    const { tickets } = (await customer.sendPurchase({ quantity: 4 })).json();

    expect(new Set(tickets.map((ticket) => ticket.qrSeed)).size).toBe(4);
    expect((await customer.getStatement()).lines).toMatchObject([
      {
        description: { en: '4 × Single · 1 hour' },
        amountCents: 720,
        vatCents: 65,
        settlement: 'settled',
      },
    ]);
  });

  it('bills a postpaid purchase on the statement without a charge', async () => {
    const customer = await createCustomer(testApp, { isPostpaid: true });

    await customer.sendPurchase();

    expect(await customer.getJson('/billing')).toMatchObject({
      balanceCents: 180,
      currentStatement: { totalCents: 180 },
    });
    expect(customer.getChargeAmounts()).toEqual([]);
  });

  it.each([
    [{ quantity: 0 }, '400 invalid_request'],
    [{ quantity: 11 }, '400 invalid_request'],
    [{ key: '' }, '400 invalid_request'],
    [{ productId: '00000000-0000-4000-8000-000000000000' }, '404 product_not_found'],
    [{ expectedTotalCents: 170 }, '409 price_changed'],
    [{ payWith: 'statement' }, '409 postpaid_not_enabled'],
  ])('refuses %o with %s', async (options, expectedProblem) => {
    const customer = await createCustomer(testApp);

    expect(formatProblem(await customer.sendPurchase(options))).toBe(expectedProblem);
    expect(customer.getChargeAmounts()).toEqual([]);
  });

  it("refuses another user's card", async () => {
    const { paymentMethodId } = await createCustomer(testApp);
    const customer = await createCustomer(testApp);

    expect(formatProblem(await customer.sendPurchase({ paymentMethodId }))).toBe(
      '404 payment_method_not_found',
    );
  });

  it.each([
    ['declines', '422 card_declined'],
    ['needsAuthentication', '422 card_authentication_required'],
  ])('fails alone when the card %s', async (card, expectedProblem) => {
    const customer = await createCustomer(testApp, { card });

    expect(formatProblem(await customer.sendPurchase())).toBe(expectedProblem);
    expect((await customer.getJson('/tickets')).tickets).toEqual([]);
    expect(await customer.getJson('/billing')).toMatchObject({
      isBlocked: false,
      currentStatement: null,
    });
  });
});

describe('idempotency', () => {
  it('makes one charge for 20 concurrent requests with one key', async () => {
    const customer = await createCustomer(testApp);
    const key = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => customer.sendPurchase({ key })),
    );

    const purchase = await customer.getJson(`/purchases/by-key/${key}`);
    expect(responses.map((response) => response.json().id)).toEqual(Array(20).fill(purchase.id));
    expect(customer.getChargeAmounts()).toEqual([180]);
    expect((await customer.getJson('/tickets')).tickets).toHaveLength(1);
  });

  it('refuses the same key with another body', async () => {
    const customer = await createCustomer(testApp);
    const key = randomUUID();
    await customer.sendPurchase({ key });

    expect(formatProblem(await customer.sendPurchase({ key, quantity: 2 }))).toBe(
      '422 idempotency_key_reused',
    );
  });

  it('accepts the key of a refused request once a card is added', async () => {
    const customer = await createCustomer(testApp, { card: null });
    const key = randomUUID();
    expect(formatProblem(await customer.sendPurchase({ key }))).toBe('409 payment_method_required');

    await addTestCard(testApp, customer.userId);

    expect((await customer.sendPurchase({ key })).statusCode).toBe(201);
  });

  it("does not find another user's key", async () => {
    const key = randomUUID();
    await (await createCustomer(testApp)).sendPurchase({ key });
    const customer = await createCustomer(testApp);

    expect(await customer.getJson(`/purchases/by-key/${key}`)).toMatchObject({
      code: 'idempotency_key_not_found',
    });
  });

  it.each([
    ['2027-06-13T12:00:00Z', 200],
    ['2027-06-15T12:00:00Z', 404],
  ])('keeps a key for 90 days: a lookup at %s answers %i', async (time, expectedStatus) => {
    const customer = await createCustomer(testApp);
    const key = randomUUID();
    await customer.sendPurchase({ key });
    const purchasedAt = clock.now();

    clock.set(time);
    await runScheduledJob(testApp, 'delete-expired-idempotency-keys');

    clock.set(purchasedAt);
    expect((await customer.sendRequest('GET', `/purchases/by-key/${key}`)).statusCode).toBe(
      expectedStatus,
    );
  });
});

describe('unknown payment outcome', () => {
  it('yields the ticket once when the gateway charges but times out', async () => {
    const customer = await createCustomer(testApp, { card: 'timesOut' });
    const key = randomUUID();
    expect((await customer.sendPurchase({ key })).statusCode).toBe(202);
    expect(await customer.getJson('/tickets')).toMatchObject({
      tickets: [],
      pendingPurchases: [{ idempotencyKey: key }],
    });

    await Promise.all([
      runScheduledJob(testApp, 'reconcile-payments'),
      customer.sendPurchase({ key }),
    ]);

    expect(await customer.getJson('/tickets')).toMatchObject({
      tickets: [{ state: 'unused' }],
      pendingPurchases: [],
    });
    expect(customer.getChargeAmounts()).toEqual([180]);
  });

  it('resends a charge that the gateway never received when the app looks it up', async () => {
    const customer = await createCustomer(testApp);
    const key = randomUUID();
    faults.set('payments', { mode: 'fail', requestCount: 1 });
    await customer.sendPurchase({ key });

    const purchase = await customer.getJson(`/purchases/by-key/${key}`);

    expect(purchase).toMatchObject({ state: 'succeeded', tickets: [{ tripsLeft: 1 }] });
    expect(customer.getChargeAmounts()).toEqual([180]);
  });

  it('reports a decline whose response was lost', async () => {
    const customer = await createCustomer(testApp, { card: 'declines' });
    const key = randomUUID();
    store.faultQueue.push('error_after');
    await customer.sendPurchase({ key });

    expect(await customer.getJson(`/purchases/by-key/${key}`)).toMatchObject({
      state: 'declined',
      declineReason: 'card_declined',
      tickets: [],
    });
  });

  it.each([true, false])('recovers from a crash with isChargeSent=%s', async (isChargeSent) => {
    const customer = await createCustomer(testApp);
    await startInterruptedPurchase(customer, { isChargeSent });

    clock.advance(60_000);
    await runScheduledJob(testApp, 'reconcile-payments');

    expect((await customer.getJson('/tickets')).tickets).toHaveLength(1);
    expect(customer.getChargeAmounts()).toEqual([180]);
  });
});
