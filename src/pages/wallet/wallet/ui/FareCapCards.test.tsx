import { screen } from '@testing-library/react-native';

import { renderApp, setNetworkConnected } from '@test';
import { buildTicket, mockWallet, singleProduct } from '@test/walletBuilders';

it('says that an offline validation is not counted yet', async () => {
  const { networkName } = singleProduct;
  mockWallet({
    tickets: [buildTicket()],
    fareCaps: [
      { date: '2027-03-16', networkName, capCents: 640, countedCents: 180, creditedCents: 0 },
    ],
  });
  const { user } = await renderApp({ route: { name: 'Wallet' }, isSignedIn: true });
  await screen.findByText('Best price today');
  setNetworkConnected(false);

  await user.press(await screen.findByRole('button', { name: 'Validate, 10 trips' }));
  await user.press(await screen.findByRole('button', { name: 'Close' }));

  expect(await screen.findByText('1 validation will be counted once it’s sent.')).toBeOnTheScreen();
});
