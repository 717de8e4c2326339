import { screen } from '@testing-library/react-native';

import { mockApi, mockApiProblem, renderApp } from '@test';
import { mockBilling, secondCard, visaCard } from '@test/walletBuilders';

const route = { name: 'PaymentMethods' } as const;

async function removeVisaCard() {
  const { user } = await renderApp({ route, isSignedIn: true });
  await user.press(await screen.findByRole('button', { name: 'Remove card, Visa ending in 4417' }));
  await user.press(screen.getByRole('button', { name: 'Remove card' }));
}

it('changes the default card', async () => {
  mockBilling({ paymentMethods: [visaCard, secondCard] });
  mockApi('setDefaultPaymentMethod', ({ params }) => ({
    paymentMethods: [visaCard, secondCard].map((card) => ({
      ...card,
      isDefault: card.id === params.id,
    })),
    postpaidEnabled: false,
  }));
  const { user } = await renderApp({ route, isSignedIn: true });

  await user.press(await screen.findByRole('button', { name: /^Make default, Mastercard/ }));

  expect(await screen.findByRole('button', { name: /^Make default, Visa/ })).toBeOnTheScreen();
});

it('removes a card', async () => {
  mockApi('removePaymentMethod', { paymentMethods: [], postpaidEnabled: false });

  await removeVisaCard();

  expect(await screen.findByText('No card yet')).toBeOnTheScreen();
});

it('explains why the last card cannot be removed', async () => {
  mockApiProblem('removePaymentMethod', 409, 'balance_due', { balanceCents: 1700 });

  await removeVisaCard();

  expect(await screen.findByText(/Pay your balance or add another card/)).toBeOnTheScreen();
});
