import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  advanceTime,
  mockApi,
  mockApiProblem,
  renderApp,
  setNetworkConnected,
  testRegion,
  testUser,
} from '@test';
import { confirmSignOut } from '@test/accountActions';
import { buildLineFavourite } from '@test/accountBuilders';
import { mockBilling, visaCard } from '@test/walletBuilders';

const route = { name: 'Account' } as const;

it('offers a guest sign-in instead of account actions', async () => {
  const { user } = await renderApp({ route });
  expect(screen.queryByRole('button', { name: 'Delete account' })).not.toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(screen.getByRole('heading', { name: 'Sign in to Vialo' })).toBeOnTheScreen();
});

it('promises a guest no rides in a region without partners', async () => {
  mockApi('getRegion', { ...testRegion, services: [] });

  await renderApp({ route });

  expect(screen.getByText('Buy and validate tickets on your phone')).toBeOnTheScreen();
});

it('leads from an expired default card to the list of cards', async () => {
  mockBilling({ paymentMethods: [{ ...visaCard, isExpired: true }] });
  const { user } = await renderApp({ route, isSignedIn: true });

  await user.press(await screen.findByRole('button', { name: /^Your default card has expired/ }));

  expect(screen.getByRole('button', { name: 'Add a card' })).toBeOnTheScreen();
});

it('shares the data export as a JSON file', async () => {
  mockApi('exportAccount', { email: testUser.email });
  const { user, device } = await renderApp({ route, isSignedIn: true });

  await user.press(screen.getByRole('button', { name: 'Download my data' }));

  await waitFor(() =>
    expect(device.fileSharing.shareFile).toHaveBeenCalledWith({
      fileName: 'vialo-account.json',
      mimeType: 'application/json',
      content: expect.stringContaining(testUser.email),
    }),
  );
});

describe('line alerts', () => {
  beforeEach(() => {
    let favourite = buildLineFavourite();
    mockApi('listFavourites', () => ({ favourites: [favourite] }));
    mockApi('saveFavourite', ({ body }) => (favourite = buildLineFavourite(body)));
  });

  it('explains the permission before the prompt, then registers the device', async () => {
    const { requests } = mockApi('registerPushDevice', undefined);
    const { user, device } = await renderApp({ route, isSignedIn: true });

    await user.press(await screen.findByRole('switch', { name: 'Alerts for Tram 1' }));
    expect(await device.push.permissionState()).toBe('undetermined');
    await user.press(screen.getByRole('button', { name: 'Continue' }));

    expect(
      await screen.findByRole('switch', { name: 'Alerts for Tram 1', checked: true }),
    ).toBeOnTheScreen();
    await waitFor(() => expect(requests).toMatchObject([{ body: { language: 'en' } }]));
  });

  it('shows "enable in settings" until the permission is granted there', async () => {
    const { user } = await renderApp({ route, isSignedIn: true, pushPermission: 'blocked' });

    await user.press(await screen.findByText('enable in settings'));

    expect(await screen.findByRole('switch', { name: 'Alerts for Tram 1' })).toBeOnTheScreen();
  });

  it('turns the switch back off when saving fails', async () => {
    mockApiProblem('saveFavourite', 503, 'service_unavailable');
    const { user } = await renderApp({ route, isSignedIn: true, pushPermission: 'granted' });

    await user.press(await screen.findByRole('switch', { name: 'Alerts for Tram 1' }));

    expect(await screen.findByText('Service unavailable, try again')).toBeOnTheScreen();
    expect(
      await screen.findByRole('switch', { name: 'Alerts for Tram 1', checked: false }),
    ).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('revokes the token and removes personal data from the phone', async () => {
    const { requests } = mockApi('revokeAccessToken', undefined);
    const { device } = await renderApp({ route, isSignedIn: true });
    await screen.findByText(testUser.email);
    await advanceTime(2_000);
    expect(await AsyncStorage.getItem('vialo.queries')).toContain(testUser.email);

    await confirmSignOut();
    await screen.findByRole('button', { name: 'Sign in' });
    await advanceTime(2_000);

    expect(requests).toHaveLength(1);
    expect(device.secureStorage.items.has('vialo.sessionToken')).toBe(false);
    expect(await AsyncStorage.getItem('vialo.queries')).not.toContain(testUser.email);
  });

  it('warns offline and signs out only after a second confirmation', async () => {
    const { user } = await renderApp({ route, isSignedIn: true });
    setNetworkConnected(false);

    await confirmSignOut();
    await user.press(await screen.findByRole('button', { name: 'Sign out anyway' }));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
