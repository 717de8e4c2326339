import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  advanceTime,
  mockApi,
  mockApiProblem,
  renderApp,
  restartApp,
  setNetworkConnected,
  TEST_NOW,
} from '@test';
import { confirmSignOut } from '@test/accountActions';
import { findButton, renderWallet, validateOffline } from '@test/walletActions';
import {
  buildTicket,
  buildWallet,
  mockWallet,
  singleProduct,
  TEST_QR_SEED,
} from '@test/walletBuilders';

const route = { name: 'Wallet' } as const;
const ticket = buildTicket();

async function signOut(user) {
  await user.press(screen.getByRole('tab', { name: 'Account' }));
  await confirmSignOut();
}

it('groups identical tickets', async () => {
  await renderWallet({
    tickets: [buildTicket({ product: singleProduct }), buildTicket({ product: singleProduct })],
  });

  expect(await screen.findByText('2 tickets · Bus and tram')).toBeOnTheScreen();
});

it('keeps the seed in secure storage only', async () => {
  const { device } = await validateOffline(ticket);
  await advanceTime(2_000);

  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

  expect(storedText).toContain('tripsLeft');
  expect(storedText).not.toContain(TEST_QR_SEED);
  expect([...device.secureStorage.items.values()]).toContain(TEST_QR_SEED);
});

it('keeps the cached tickets when the token has expired', async () => {
  await renderWallet({ tickets: [ticket] });
  await findButton('Validate, 10 trips');
  mockApiProblem('getWallet', 401, 'unauthenticated');

  await advanceTime(30_000);

  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
  expect(await findButton('Validate, 10 trips')).toBeEnabled();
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

describe('fare cap', () => {
  const fareCap = {
    date: '2027-03-16',
    networkName: singleProduct.networkName,
    capCents: 640,
    countedCents: 360,
    creditedCents: 0,
  };

  it('is promised to a guest with its network and amount', async () => {
    mockApi('listProducts', { products: [{ ...singleProduct, capCents: 640 }] });

    await renderApp({ route });

    expect(
      await screen.findByText('Bus and tram: your trips are capped at €6.40 a day'),
    ).toBeOnTheScreen();
  });

  it('is not promised where no day pass is sold', async () => {
    const { requests } = mockApi('listProducts', { products: [singleProduct] });
    await renderApp({ route });

    await waitFor(() => expect(requests).toHaveLength(1));
    await advanceTime(1_000);

    expect(screen.queryByText(/capped/)).not.toBeOnTheScreen();
  });

  it('shows only today’s progress', async () => {
    await renderWallet({
      fareCaps: [{ ...fareCap, date: '2027-03-15', countedCents: 180 }, fareCap],
    });

    expect(await screen.findByLabelText(/^Best price today/)).toHaveAccessibleName(
      /€3.60 of €6.40, €2.80 to go/,
    );
  });

  it('says that an offline validation is not counted yet', async () => {
    const { user } = await renderWallet({ tickets: [ticket], fareCaps: [fareCap] });
    await screen.findByText('Best price today');
    setNetworkConnected(false);

    await user.press(await findButton('Validate, 10 trips'));
    await user.press(await findButton('Close'));

    expect(
      await screen.findByText('1 validation will be counted once it’s sent.'),
    ).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('uploads, then releases the tickets and deletes their seeds', async () => {
    const { user, device } = await renderWallet({ tickets: [ticket] });
    await user.press(await findButton('Validate, 10 trips'));
    await user.press(await findButton('Close'));
    const operationIds = [];
    for (const id of ['uploadValidation', 'releaseTickets', 'revokeAccessToken']) {
      mockApi(id, () => void operationIds.push(id));
    }

    await signOut(user);
    await findButton('Sign in');

    expect(operationIds).toEqual(['uploadValidation', 'releaseTickets', 'revokeAccessToken']);
    expect([...device.secureStorage.items.values()]).not.toContain(TEST_QR_SEED);
  });

  it('fetches the seeds again when it fails after the release', async () => {
    const { user, device } = await renderWallet({ tickets: [ticket] });
    await findButton('Validate, 10 trips');
    const rotatedSeed = 'feed'.repeat(16);
    mockApi(
      'releaseTickets',
      () => void mockWallet({ tickets: [{ ...ticket, qrSeed: rotatedSeed }] }),
    );
    mockApiProblem('revokeAccessToken', 503, 'service_unavailable');

    await signOut(user);
    await findButton('Sign out anyway');

    await waitFor(() => expect([...device.secureStorage.items.values()]).toContain(rotatedSeed));
  });

  it('keeps a pending validation for the next sign-in', async () => {
    const { user } = await validateOffline(ticket);
    await signOut(user);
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

    await validateOffline(ticket);
    setNetworkConnected(true);

    await waitFor(() => expect(requests).toMatchObject([{ params: { id: ticket.id } }]));
  });
});
