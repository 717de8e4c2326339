import { screen } from '@testing-library/react-native';

import type { Ticket, Wallet } from '@/shared/api';

import { renderApp, setNetworkConnected } from './renderApp';
import { mockWallet } from './walletBuilders';

export function findButton(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', { name });
}

export function renderWallet(wallet: Partial<Wallet>): ReturnType<typeof renderApp> {
  mockWallet(wallet);
  return renderApp({ route: { name: 'Wallet' }, isSignedIn: true });
}

/** Loads the Wallet, goes offline, validates `ticket` and returns to the Wallet. */
export async function validateOffline(ticket: Ticket): ReturnType<typeof renderApp> {
  const app = await renderWallet({ tickets: [ticket] });
  const button = await findButton(`Validate, ${ticket.product.name.en}`);
  setNetworkConnected(false);
  await app.user.press(button);
  await app.user.press(await findButton('Close'));
  return app;
}
