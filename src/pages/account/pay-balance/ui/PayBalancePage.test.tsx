import { screen } from '@testing-library/react-native';

import { mockApi, mockApiProblem, renderApp } from '@test';
import { buildPayment, mockBilling, secondCard, visaCard } from '@test/walletBuilders';

const route = { name: 'PayBalance' } as const;
const summary = {
  isBlocked: true,
  balanceCents: 1700,
  lastDeclinedPayment: buildPayment({ state: 'declined', declineReason: 'card_declined' }),
};

it('pays a declined statement with another card', async () => {
  mockBilling({ summary, paymentMethods: [visaCard, secondCard], postpaidEnabled: true });
  const { requests } = mockApi('payBalance', buildPayment({ card: secondCard }));
  const { user } = await renderApp({ route, isSignedIn: true });
  await screen.findByText('Visa ending in 4417 was declined on 1 March.');

  await user.press(await screen.findByRole('radio', { name: /^Mastercard ending/ }));
  await user.press(screen.getByRole('button', { name: 'Pay now' }));

  expect(
    await screen.findByText('We charged €17.00 to your Mastercard ending in 0002.'),
  ).toBeOnTheScreen();
  expect(requests).toMatchObject([
    { body: { paymentMethodId: secondCard.id, expectedAmountCents: 1700 } },
  ]);
});

it('shows the new amount when the balance has changed', async () => {
  mockBilling({ summary });
  mockApiProblem('payBalance', 409, 'balance_changed');
  const { user } = await renderApp({ route, isSignedIn: true });
  await screen.findByText('Visa ···· 4417');
  mockBilling({ summary: { ...summary, balanceCents: 3160 } });

  await user.press(screen.getByRole('button', { name: 'Pay now' }));

  expect(await screen.findByText(/^Your balance has changed/)).toBeOnTheScreen();
  expect(await screen.findByText('€31.60')).toBeOnTheScreen();
});

it('waits for a payment that is already in progress', async () => {
  mockBilling({ summary: { ...summary, isPaymentInProgress: true } });
  await renderApp({ route, isSignedIn: true });

  await screen.findByText('Visa ···· 4417');

  expect(screen.getByRole('button', { name: 'Pay now' })).toBeDisabled();
});
