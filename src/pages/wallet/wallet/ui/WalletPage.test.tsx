import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';

import {
  advanceTime,
  mockApi,
  mockApiProblem,
  renderApp,
  restartApp,
  setNetworkConnected,
  TEST_NOW,
} from '@test';
import {
  buildActiveTicket,
  buildTicket,
  buildWallet,
  mockWallet,
  singleProduct,
  TEST_QR_SEED,
} from '@test/walletBuilders';

const route = { name: 'Wallet' } as const;
const ticket = buildTicket();

function findButton(name) {
  return screen.findByRole('button', { name });
}

async function renderWallet(wallet = { tickets: [ticket] }) {
  mockWallet(wallet);
  return renderApp({ route, isSignedIn: true });
}

async function validateOffline() {
  const app = await renderWallet();
  await findButton('Validate, 10 trips');
  setNetworkConnected(false);
  await app.user.press(await findButton('Validate, 10 trips'));
  await app.user.press(await findButton('Close'));
  return app;
}

async function confirmSignOut(user) {
  await user.press(screen.getByRole('tab', { name: 'Account' }));
  await user.press(await findButton('Sign out'));
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
}

it('groups identical tickets', async () => {
  await renderWallet({
    tickets: [buildTicket({ product: singleProduct }), buildTicket({ product: singleProduct })],
  });

  expect(await screen.findByText('2 tickets · Bus and tram')).toBeOnTheScreen();
});

it('keeps the seed in secure storage only', async () => {
  const { device } = await validateOffline();
  await advanceTime(2_000);

  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

  expect(storedText).toContain('tripsLeft');
  expect(storedText).not.toContain(TEST_QR_SEED);
  expect([...device.secureStorage.items.values()]).toContain(TEST_QR_SEED);
});

it('keeps the cached tickets when the token has expired', async () => {
  await renderWallet();
  await findButton('Validate, 10 trips');
  mockApiProblem('getWallet', 401, 'unauthenticated');

  await advanceTime(30_000);

  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
  expect(await findButton('Validate, 10 trips')).toBeEnabled();
});

it('shows only today’s fare cap progress', async () => {
  const fareCap = { networkName: singleProduct.networkName, capCents: 640, creditedCents: 0 };
  await renderWallet({
    fareCaps: [
      { ...fareCap, date: '2027-03-15', countedCents: 180 },
      { ...fareCap, date: '2027-03-16', countedCents: 360 },
    ],
  });

  expect(await screen.findByLabelText(/^Best price today/)).toHaveAccessibleName(
    /€3.60 of €6.40, €2.80 to go/,
  );
});

it('moves the tickets from another phone before they can be validated', async () => {
  const { user, device } = await renderWallet({
    tickets: [{ ...ticket, qrSeed: null }],
    isOnOtherDevice: true,
  });
  await user.press(await findButton('Move tickets to this phone'));
  expect(screen.queryByText('Validate')).not.toBeOnTheScreen();
  mockApi('moveTickets', buildWallet({ tickets: [ticket] }));
  mockWallet({ tickets: [ticket] });

  await user.press(await findButton('Move tickets'));

  expect(await findButton('Validate, 10 trips')).toBeOnTheScreen();
  expect([...device.secureStorage.items.values()]).toContain(TEST_QR_SEED);
});

describe('validation', () => {
  it('asks first when another ticket is active', async () => {
    const { user } = await renderWallet({
      tickets: [ticket, buildActiveTicket({ product: singleProduct })],
    });

    await user.press(await findButton('Validate, 10 trips'));
    expect(screen.getByText(/ticket is valid until 09:28/)).toBeOnTheScreen();
    await user.press(await findButton('Validate another'));

    expect(await screen.findByLabelText('Trips left, 9')).toBeOnTheScreen();
  });

  it('spends one trip on a double tap', async () => {
    await renderWallet();
    const button = await findButton('Validate, 10 trips');

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(1_000);

    expect(await screen.findByLabelText('Trips left, 9')).toBeOnTheScreen();
  });

  it('spends no trip when the seed is missing', async () => {
    const { user, device } = await renderWallet();
    const button = await findButton('Validate, 10 trips');
    device.secureStorage.items.clear();

    await user.press(button);

    expect(await screen.findByText(/code isn’t on this phone/)).toBeOnTheScreen();
    expect(screen.getByText(/^10 trips left/)).toBeOnTheScreen();
  });

  it('stays spent when a refresh predates its upload', async () => {
    const uploads = mockApi('uploadValidation', ticket);
    await validateOffline();

    setNetworkConnected(true);
    await waitFor(() => expect(uploads.requests).toHaveLength(1));
    await restartApp({ route });

    expect(await findButton(/^Show ticket.*9 trips left/)).toBeOnTheScreen();
  });

  it('survives an unreadable record beside it, and is retried after a server error', async () => {
    const failedUploads = mockApiProblem('uploadValidation', 503, 'service_unavailable');
    await validateOffline();
    await AsyncStorage.setItem('vialo.validations.v1.other', '{"id');

    await restartApp({ route, isOffline: false });
    await waitFor(() => expect(failedUploads.requests).toHaveLength(1));
    const uploads = mockApi('uploadValidation', ticket);
    await advanceTime(30_000);

    await waitFor(() => expect(uploads.requests[0]?.body).toEqual(failedUploads.requests[0].body));
  });

  it('is not revived by setting the clock back', async () => {
    await validateOffline();
    jest.setSystemTime(addMinutes(TEST_NOW, 62));
    await advanceTime(10_000);
    await findButton('Validate, 10 trips');

    jest.setSystemTime(addMinutes(TEST_NOW, 5));
    await restartApp({ route });

    expect(await screen.findByText(/^9 trips left/)).toBeOnTheScreen();
    expect(screen.queryByText('Show ticket')).not.toBeOnTheScreen();
  });

  it('is not backdated by a clock that fell behind while offline', async () => {
    const { user } = await renderWallet();
    await findButton('Validate, 10 trips');
    setNetworkConnected(false);
    jest.setSystemTime(addMinutes(TEST_NOW, -180));

    await user.press(await findButton('Validate, 10 trips'));

    expect(await screen.findByLabelText('Valid until, 09:41')).toBeOnTheScreen();
  });

  it('is active again when the server overrules a clock that was ahead', async () => {
    await renderWallet({ tickets: [buildActiveTicket()] });
    await screen.findByText('Show ticket');
    setNetworkConnected(false);
    jest.setSystemTime(addMinutes(TEST_NOW, 600));
    await advanceTime(10_000);
    await findButton('Validate, 10 trips');

    jest.setSystemTime(addMinutes(TEST_NOW, 5));
    await restartApp({ route, isOffline: false });

    expect(await screen.findByText('Show ticket')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('uploads, then releases the tickets and deletes their seeds', async () => {
    const { user, device } = await renderWallet();
    await user.press(await findButton('Validate, 10 trips'));
    await user.press(await findButton('Close'));
    const operationIds = [];
    for (const id of ['uploadValidation', 'releaseTickets', 'revokeAccessToken']) {
      mockApi(id, () => void operationIds.push(id));
    }

    await confirmSignOut(user);
    await findButton('Sign in');

    expect(operationIds).toEqual(['uploadValidation', 'releaseTickets', 'revokeAccessToken']);
    expect([...device.secureStorage.items.values()]).not.toContain(TEST_QR_SEED);
  });

  it('keeps a pending validation for the next sign-in', async () => {
    const { user } = await validateOffline();
    await confirmSignOut(user);
    await user.press(await findButton('Sign out anyway'));
    await findButton('Sign in');
    const { requests } = mockApi('uploadValidation', ticket);

    await restartApp({ route, isSignedIn: true, isOffline: false });

    await waitFor(() => expect(requests).toMatchObject([{ params: { id: ticket.id } }]));
  });

  it('does not upload the validation of another account', async () => {
    const validation = {
      id: 'other',
      accountId: 'other',
      ticketId: 'other',
      validatedAt: TEST_NOW,
      isUploaded: false,
    };
    await AsyncStorage.setItem('vialo.validations.v1.other', JSON.stringify(validation));
    const { requests } = mockApi('uploadValidation', ticket);

    await validateOffline();
    setNetworkConnected(true);

    await waitFor(() => expect(requests).toMatchObject([{ params: { id: ticket.id } }]));
  });
});
