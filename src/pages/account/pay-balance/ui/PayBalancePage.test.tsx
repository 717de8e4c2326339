import { screen } from '@testing-library/react-native';

import { mockApi, renderApp } from '@test';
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
  expect(requests).toMatchObject([{ body: { paymentMethodId: secondCard.id } }]);
});

it('waits for a payment that is already in progress', async () => {
  mockBilling({ summary: { ...summary, isPaymentInProgress: true } });
  await renderApp({ route, isSignedIn: true });

  await screen.findByText('Visa ···· 4417');

  expect(screen.getByRole('button', { name: 'Pay now' })).toBeDisabled();
});
