import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { addTestCard } from '../../dev/seed/traveller-actions.ts';
import { getCardToken } from '../../dev/simulators/payments/test-cards.ts';
import { paymentMethods } from '../../src/db/schema/payments.ts';
import { createCustomer, formatProblem, runScheduledJob } from '../support/customer.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { app, context, clock, faults } = testApp;
const { store } = testApp.simulators.payments;
const SETUP_BODY = { returnUrl: 'vialo://card-setup' };

async function startSetup() {
  const customer = await createCustomer(testApp, { card: null });
  const setup = (await customer.sendRequest('POST', '/payment-methods/setups', SETUP_BODY)).json();
  const confirmSetup = (user = customer) =>
    user.sendRequest('POST', `/payment-methods/setups/${setup.id}/confirmation`);
  function submitCardPage(action) {
    const body = new URLSearchParams({ cardName: 'succeeds', action });
    return fetch(testApp.simulatorsUrl + new URL(setup.url).pathname, {
      method: 'POST',
      body,
      redirect: 'manual',
    });
  }
  return { customer, confirmSetup, submitCardPage };
}

function removeFirstCard(customer) {
  return customer.sendRequest('DELETE', `/payment-methods/${customer.paymentMethodId}`);
}

describe('card setup', () => {
  it('saves the card from the hosted page once, as the default', async () => {
    const { customer, confirmSetup, submitCardPage } = await startSetup();

    const redirect = await submitCardPage('save');
    await Promise.all([confirmSetup(), confirmSetup()]);

    expect(redirect.headers.get('location')).toBe('vialo://card-setup?status=succeeded');
    expect((await customer.getJson('/payment-methods')).paymentMethods).toEqual([
      {
        id: expect.any(String),
        brand: 'Visa',
        last4: '4417',
        expiryMonth: 8,
        expiryYear: 2039,
        isDefault: true,
        isExpired: false,
      },
    ]);
  });

  it('stays pending while the page is not completed, and fails when it expires', async () => {
    const { confirmSetup } = await startSetup();

    expect((await confirmSetup()).json().state).toBe('pending');
    clock.advance(30 * 60_000);
    expect((await confirmSetup()).json().state).toBe('failed');
  });

  it('saves no card that the bank refuses', async () => {
    const { confirmSetup, submitCardPage } = await startSetup();

    await submitCardPage('refuse');

    expect((await confirmSetup()).json()).toMatchObject({ state: 'failed', paymentMethodId: null });
  });

  it('saves the card when the app never confirms', async () => {
    const { customer, submitCardPage } = await startSetup();
    await submitCardPage('save');

    await runScheduledJob(testApp, 'reconcile-card-setups');

    expect((await customer.getJson('/payment-methods')).paymentMethods).toHaveLength(1);
  });

  it("does not find another user's setup", async () => {
    const { confirmSetup } = await startSetup();

    expect(formatProblem(await confirmSetup(await createCustomer(testApp)))).toBe(
      '404 card_setup_not_found',
    );
  });

  it('answers 503 while the payment server is down', async () => {
    const customer = await createCustomer(testApp, { card: null });
    faults.set('payments', { mode: 'fail' });

    expect(
      formatProblem(await customer.sendRequest('POST', '/payment-methods/setups', SETUP_BODY)),
    ).toBe('503 payment_service_unavailable');
  });

  it("links to the simulated card page through the request's host", async () => {
    const { headers } = await createCustomer(testApp, { card: null });

    const response = await app.inject({
      method: 'POST',
      url: '/payment-methods/setups',
      body: SETUP_BODY,
      headers: { ...headers, host: 'laptop.test:3000' },
    });

    expect(new URL(response.json().url).hostname).toBe('laptop.test');
  });
});

describe('saved cards', () => {
  it('charges the first card until another is made the default', async () => {
    const customer = await createCustomer(testApp);
    const decliningCardId = await addTestCard(testApp, customer.userId, 'declines');
    expect((await customer.sendPurchase()).statusCode).toBe(201);

    await customer.sendRequest('PUT', `/payment-methods/${decliningCardId}/default`);

    expect(formatProblem(await customer.sendPurchase())).toBe('422 card_declined');
  });

  it('makes another card the default when the default is removed', async () => {
    const customer = await createCustomer(testApp, { isPostpaid: true });
    const id = await addTestCard(testApp, customer.userId, 'declines');

    const response = await removeFirstCard(customer);

    expect(response.json()).toMatchObject({
      postpaidEnabled: true,
      paymentMethods: [{ id, isDefault: true }],
    });
  });

  it('deletes the token of a removed card at the payment server', async () => {
    const customer = await createCustomer(testApp);

    await removeFirstCard(customer);
    await runScheduledJob(testApp, 'delete-removed-cards');

    expect(store.deletedCardTokens).toContain(getCardToken(customer.userId, 'succeeds'));
  });

  it('keeps the last card until the balance is paid', async () => {
    const customer = await createCustomer(testApp, { isPostpaid: true });
    await customer.sendPurchase();

    expect(formatProblem(await removeFirstCard(customer))).toBe('409 balance_due');
    await customer.payBalance();
    expect((await removeFirstCard(customer)).json().paymentMethods).toEqual([]);
  });

  it('turns postpaid off when the last card is removed', async () => {
    const customer = await createCustomer(testApp, { isPostpaid: true });

    expect((await removeFirstCard(customer)).json()).toEqual({
      paymentMethods: [],
      postpaidEnabled: false,
    });
  });

  it('refuses postpaid without a card', async () => {
    const customer = await createCustomer(testApp, { card: null });

    const response = await customer.sendRequest('PUT', '/postpaid-consent', {
      postpaidEnabled: true,
    });

    expect(formatProblem(response)).toBe('409 payment_method_required');
  });
});

describe('card expiry, in March 2027', () => {
  function setExpiryMonth(paymentMethodId, expiryMonth) {
    return context.database
      .update(paymentMethods)
      .set({ expiryYear: 2027, expiryMonth })
      .where(eq(paymentMethods.id, paymentMethodId));
  }

  it('replaces an expired default with a new card', async () => {
    const customer = await createCustomer(testApp);
    await setExpiryMonth(customer.paymentMethodId, 2);

    const paymentMethodId = await addTestCard(testApp, customer.userId, 'declines');

    expect(await customer.getJson('/me')).toMatchObject({ paymentMethodId });
  });

  it('keeps the default during its expiry month', async () => {
    const customer = await createCustomer(testApp);
    await setExpiryMonth(customer.paymentMethodId, 3);

    await addTestCard(testApp, customer.userId, 'declines');

    expect((await customer.getJson('/me')).paymentMethodId).toBe(customer.paymentMethodId);
  });

  it('skips a newer but expired card when the default is removed', async () => {
    const customer = await createCustomer(testApp);
    const paymentMethodId = await addTestCard(testApp, customer.userId, 'declines');
    clock.advance(1000);
    await setExpiryMonth(await addTestCard(testApp, customer.userId, 'needsAuthentication'), 2);

    await removeFirstCard(customer);

    expect(await customer.getJson('/me')).toMatchObject({ paymentMethodId });
  });
});
