import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { advanceTime, renderApp, restartApp } from '@test';
import { listRerenderedTexts } from '@test/listRerenderedTexts';
import { buildActiveTicket, buildTicket, mockWallet, singleProduct } from '@test/walletBuilders';

const ticket = buildActiveTicket();
const route = { name: 'Validation', params: { ticketId: ticket.id } } as const;

async function renderTicket(tickets = [ticket]) {
  mockWallet({ tickets });
  const app = await renderApp({ route, isSignedIn: true });
  await screen.findByLabelText(/^QR code/);
  return app;
}

function getShownTimeStep() {
  return Number(screen.UNSAFE_getByType(QRCode).props.value.split('.')[4]);
}

it('validates on a cold start without a connection', async () => {
  mockWallet({ tickets: [buildTicket()] });
  const { device } = await renderApp({ route: { name: 'Account' }, isSignedIn: true });
  await waitFor(() => expect([...device.secureStorage.items.keys()].join()).toContain('qrSeed'));

  const { user } = await restartApp({ route: { name: 'Wallet' }, isOffline: true });
  await user.press(await screen.findByRole('button', { name: 'Validate, 10 trips' }));

  expect(await screen.findByLabelText(/^QR code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Valid until, 09:41')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trips left, 9')).toBeOnTheScreen();
});

it('changes the code and counts down over 10 seconds', async () => {
  await renderTicket();
  const timeStep = getShownTimeStep();

  await advanceTime(11_000);

  await waitFor(() => expect(getShownTimeStep()).toBe(timeStep + 1));
  expect(screen.getByText(/^46:4\d$/)).toBeOnTheScreen();
});

it('re-renders only the two countdowns on a tick', async () => {
  await renderTicket();

  expect(await listRerenderedTexts(1_000)).toEqual([
    expect.stringMatching(/^New code in/),
    expect.stringMatching(/^46:5\d$/),
    'left',
  ]);
});

it('holds full brightness until it is closed', async () => {
  const { user, device } = await renderTicket();
  const restoreBrightness = device.display.holdFullBrightness.mock.results[0].value;
  expect(restoreBrightness).not.toHaveBeenCalled();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(restoreBrightness).toHaveBeenCalled();
});

it('replaces the code with the next step at expiry', async () => {
  await renderTicket();

  jest.setSystemTime(new Date(ticket.expiresAt));

  expect(await screen.findByText('This trip has ended')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^QR code/)).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Validate' })).toBeOnTheScreen();
});

it('steps to a companion’s ticket', async () => {
  const { user } = await renderTicket([ticket, buildActiveTicket({ product: singleProduct })]);

  await user.press(screen.getByRole('button', { name: 'Next ticket' }));

  expect(await screen.findByLabelText(/^QR code/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Single · 1 hour' })).toBeOnTheScreen();
});
