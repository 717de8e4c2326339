import { screen } from '@testing-library/react-native';

import { mockApi, renderApp } from '@test';
import { mockBilling, visaCard } from '@test/walletBuilders';

it('turns postpaid on only after the consent', async () => {
  const { requests } = mockApi('setPostpaidConsent', {
    paymentMethods: [visaCard],
    postpaidEnabled: true,
  });
  const { user } = await renderApp({ route: { name: 'Account' }, isSignedIn: true });

  await user.press(
    await screen.findByRole('switch', { name: 'Pay once a month', disabled: false }),
  );
  expect(requests).toEqual([]);
  await user.press(screen.getByRole('button', { name: 'Agree and turn on' }));

  expect(
    await screen.findByRole('switch', { name: 'Pay once a month', checked: true }),
  ).toBeOnTheScreen();
});

it('asks for a card before the consent', async () => {
  mockBilling({ paymentMethods: [] });
  const { user } = await renderApp({ route: { name: 'Account' }, isSignedIn: true });

  await user.press(
    await screen.findByRole('switch', { name: 'Pay once a month', disabled: false }),
  );

  expect(screen.getByRole('button', { name: 'Add a card to continue' })).toBeOnTheScreen();
});
