import { captureException } from '@sentry/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setPreferences, usePreferencesStore } from '@/entities/preferences';
import {
  advanceTime,
  mockApi,
  mockApiNetworkError,
  renderApp,
  restartApp,
  setNetworkConnected,
  testRegion,
  testUser,
} from '@test';
import { buildDisruption } from '@test/accountBuilders';

describe('connectivity', () => {
  it('shows the offline banner only while there is no network', async () => {
    await renderApp();

    setNetworkConnected(false);
    expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
    setNetworkConnected(true);

    expect(screen.queryByText('You’re offline.')).not.toBeOnTheScreen();
  });

  it('shows the banner for an unreachable API until a probe succeeds', async () => {
    await renderApp({ route: { name: 'Account' } });
    await advanceTime(60_000);
    mockApiNetworkError('getRegion');
    await restartApp({ route: { name: 'Account' } });
    await screen.findByText('Can’t reach Vialo.');

    mockApi('getRegion', testRegion);
    mockApi('getLiveness', { status: 'ok' });
    await advanceTime(5_000);

    await waitFor(() => expect(screen.queryByText('Can’t reach Vialo.')).not.toBeOnTheScreen());
  });
});

describe('preferences', () => {
  const stepFreePreferences = { ...testUser.preferences, stepFree: true };

  it("adopts the account's preferences", async () => {
    mockApi('getAccount', { ...testUser, preferences: stepFreePreferences });

    await renderApp({ isSignedIn: true });

    await waitFor(() =>
      expect(usePreferencesStore.getState().preferences).toEqual(stepFreePreferences),
    );
  });

  it('uploads an edit made offline after reconnecting', async () => {
    let account = testUser;
    mockApi('getAccount', () => account);
    mockApi('updateAccount', ({ body }) => (account = { ...account, ...body }));
    await renderApp({ route: { name: 'Account' }, isSignedIn: true });
    await screen.findByText(testUser.email);

    setNetworkConnected(false);
    act(() => setPreferences(stepFreePreferences));
    await advanceTime(60_000);
    setNetworkConnected(true);

    await waitFor(() => expect(account.preferences).toEqual(stepFreePreferences));
    expect(usePreferencesStore.getState().preferences).toEqual(stepFreePreferences);
  });
});

it('opens the screen of the deep link that launched the app', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('vialo://disruptions/track-works');
  mockApi('getDisruption', ({ params }) => buildDisruption({ title: `Disruption ${params.id}` }));

  await renderApp();

  expect(await screen.findByText('Disruption track-works')).toBeOnTheScreen();
});

it('reports a render error and recovers from it', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  mockApi('getDisruption', buildDisruption({ lines: null }));
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('vialo://disruptions/track-works');
  const { user } = await renderApp();

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Plan' })).toBeOnTheScreen();
  expect(captureException).toHaveBeenCalledWith(expect.any(TypeError));
  consoleError.mockRestore();
});
