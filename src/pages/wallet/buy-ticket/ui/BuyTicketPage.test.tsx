import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  mockApi,
  mockApiPending,
  mockApiProblem,
  renderApp,
  restartApp,
  setNetworkConnected,
} from '@test';
import {
  buildPurchase,
  buildTicket,
  mockBilling,
  mockWallet,
  singleProduct,
  tenTripProduct,
  visaCard,
} from '@test/walletBuilders';

const route = { name: 'BuyTicket', params: { productId: tenTripProduct.id } } as const;
const walletRoute = { name: 'Wallet' } as const;
const purchase = buildPurchase({ tickets: [buildTicket()] });
const pendingPurchase = buildPurchase({ state: 'pending' });

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

async function renderAndPay() {
  const app = await renderApp({ route, isSignedIn: true });
  await pressButton(app.user, 'Pay €17.00');
  return app;
}

function getKeys({ requests }) {
  return requests.map(({ headers }) => headers['idempotency-key']);
}

beforeEach(() => {
  mockApi('listProducts', { products: [singleProduct, tenTripProduct] });
});

it('bills the selected product and quantity on the statement', async () => {
  mockBilling({ postpaidEnabled: true });
  const { requests } = mockApi('purchaseTickets', { ...purchase, quantity: 2 });
  const { user } = await renderApp({ route, isSignedIn: true });

  await user.press(await screen.findByRole('radio', { name: /^Single/ }));
  await pressButton(user, 'Increase Quantity');
  await pressButton(user, 'Pay €3.60');

  expect(await screen.findByText('Your tickets are ready')).toBeOnTheScreen();
  expect(requests.map(({ body }) => body)).toEqual([
    { productId: singleProduct.id, quantity: 2, expectedTotalCents: 360, payWith: 'statement' },
  ]);
});

it.each([
  [true, 'Total, VAT included, Monthly statement, €17.00'],
  [false, 'Total, VAT included, Visa ending in 4417, €17.00'],
])('with postpaidEnabled=%s, labels the total "%s"', async (postpaidEnabled, expectedLabel) => {
  mockBilling({ postpaidEnabled });

  await renderApp({ route, isSignedIn: true });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('lets a screen reader user buy and validate by roles and labels alone', async () => {
  mockApi('purchaseTickets', () => {
    mockWallet({ tickets: purchase.tickets });
    return purchase;
  });
  const { user } = await renderApp({ route: walletRoute, isSignedIn: true });

  await pressButton(user, 'Buy a ticket');
  for (const name of [
    '10 trips, €17.00, 1 hour each, €1.70 a trip, Save €1.00',
    'Visa ending in 4417, Charged now',
  ]) {
    await user.press(await screen.findByRole('radio', { name }));
    expect(screen.getByRole('radio', { name })).toBeChecked();
  }
  await pressButton(user, 'Pay €17.00');
  await screen.findByRole('heading', { name: 'Your ticket is ready' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Your ticket is ready',
  );
  await pressButton(user, 'Validate');

  expect(
    await screen.findByRole('img', { name: 'QR code to show to the inspector' }),
  ).toBeVisible();
  expect(await screen.findByRole('timer', { name: '59 minutes left' })).toBeVisible();
  await pressButton(user, 'Close');
  expect(await screen.findByRole('button', { name: /^Show ticket/ })).toHaveAccessibleName(
    'Show ticket, 10 trips, Valid until 09:41, 59 minutes left, 9 trips left',
  );
});

it('keeps the selected product when its network is pressed again', async () => {
  const trainProduct = { ...singleProduct, id: 'train', networkName: { en: 'Trains', fr: '' } };
  mockApi('listProducts', { products: [singleProduct, tenTripProduct, trainProduct] });
  const { user } = await renderApp({ route });

  await user.press(await screen.findByRole('radio', { name: 'Bus and tram' }));

  expect(screen.getByRole('radio', { name: /^10 trips/ })).toBeChecked();
});

it('validates a new ticket even if the Wallet cannot be refreshed', async () => {
  mockApi('purchaseTickets', () => {
    mockApiPending('getWallet');
    return purchase;
  });
  const { user } = await renderAndPay();

  await pressButton(user, 'Validate');

  expect(await screen.findByLabelText(/^QR code/)).toBeOnTheScreen();
});

it('returns to the same purchase after a card is added', async () => {
  mockBilling({ paymentMethods: [] });
  mockApi('startCardSetup', { id: 'setup-1', url: 'https://pay.example.org/setup-1' });
  mockApi('confirmCardSetup', () => {
    mockBilling();
    return { id: 'setup-1', state: 'succeeded', paymentMethodId: visaCard.id };
  });
  const { user, device } = await renderApp({ route, isSignedIn: true });
  await pressButton(user, 'Increase Quantity');

  await pressButton(user, 'Add a card to continue');

  expect(await screen.findByRole('button', { name: 'Pay €34.00' })).toBeEnabled();
  expect(device.systemBrowser.openPage).toHaveBeenCalledWith('https://pay.example.org/setup-1');
});

it('is disabled offline, with the reason', async () => {
  await renderApp({ route, isSignedIn: true });
  await screen.findByText('Visa ···· 4417');

  setNetworkConnected(false);

  expect(screen.getByRole('button', { name: 'Pay €17.00' })).toBeDisabled();
  expect(screen.getByText('You need a connection to pay or book.')).toBeOnTheScreen();
});

it('selects the card when the statement has reached its limit', async () => {
  mockBilling({ postpaidEnabled: true, summary: { balanceCents: 15_000 } });
  await renderApp({ route, isSignedIn: true });

  expect(await screen.findByRole('radio', { name: /€150.00 limit reached/ })).toBeDisabled();
  expect(screen.getByRole('radio', { name: /^Visa ending in 4417/ })).toBeChecked();
});

it('opens "Pay now" on a 402 response', async () => {
  mockApiProblem('purchaseTickets', 402, 'payment_required');
  const { user } = await renderApp({ route, isSignedIn: true });
  await screen.findByText('Visa ···· 4417');
  mockBilling({ summary: { isBlocked: true, balanceCents: 2020 } });

  await pressButton(user, 'Pay €17.00');

  expect(
    await screen.findByRole('heading', { name: 'Your payment was declined' }),
  ).toBeOnTheScreen();
});

describe('idempotency key', () => {
  it('is stored before the request is sent', async () => {
    const purchases = mockApiPending('purchaseTickets');

    await renderAndPay();

    await waitFor(() => expect(purchases.requests).toHaveLength(1));
    expect((await AsyncStorage.getAllKeys()).join()).toContain(getKeys(purchases)[0]);
  });

  it('is replaced after a decline', async () => {
    const declines = mockApiProblem('purchaseTickets', 422, 'card_declined');
    const { user } = await renderAndPay();
    await screen.findByText(/^Your card was declined/);
    const retries = mockApi('purchaseTickets', purchase);

    await pressButton(user, 'Pay €17.00');

    await screen.findByText('Your ticket is ready');
    expect(getKeys(retries)).not.toEqual(getKeys(declines));
  });

  it('finds the ticket of a request whose response was lost, without resending it', async () => {
    const purchases = mockApiProblem('purchaseTickets', 500, 'internal_error');
    const lookups = mockApi('getPurchaseByKey', purchase);

    await renderAndPay();

    await screen.findByText('Your ticket is ready');
    expect(getKeys(purchases)).toEqual([lookups.requests[0].params.idempotencyKey]);
  });

  it('resolves a pending purchase after a restart', async () => {
    const purchases = mockApi('purchaseTickets', pendingPurchase);
    mockApi('getPurchaseByKey', pendingPurchase);
    await renderAndPay();
    await screen.findByText('Waiting for confirmation');

    await restartApp({ route: walletRoute });
    await screen.findByText('Waiting for confirmation');
    mockApi('getPurchaseByKey', purchase);
    mockWallet({ tickets: purchase.tickets });

    expect(await screen.findByText('Confirmed: 10 trips · €17.00')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Validate, 10 trips' })).toBeOnTheScreen();
    expect(purchases.requests).toHaveLength(1);
  });

  it('is resent after a restart only when the user asks', async () => {
    const failures = mockApiProblem('purchaseTickets', 503, 'service_unavailable');
    mockApiProblem('getPurchaseByKey', 404, 'idempotency_key_not_found');
    await renderAndPay();
    await screen.findByText('This order didn’t reach us');
    const retries = mockApi('purchaseTickets', purchase);

    const { user } = await restartApp({ route: walletRoute });
    await screen.findByText('Send again');
    expect(retries.requests).toEqual([]);
    await pressButton(user, 'Send again, 10 trips · €17.00');

    await screen.findByText(/^Confirmed/);
    expect(getKeys(retries)).toEqual(getKeys(failures));
  });

  it('is reused when a pending purchase is repeated on a later visit', async () => {
    const purchases = mockApi('purchaseTickets', pendingPurchase);
    await renderAndPay();
    await screen.findByText('Waiting for confirmation');

    const { user } = await restartApp({ route });
    await pressButton(user, 'Pay €17.00');

    await waitFor(() => expect(purchases.requests).toHaveLength(2));
    expect(new Set(getKeys(purchases)).size).toBe(1);
  });
});
