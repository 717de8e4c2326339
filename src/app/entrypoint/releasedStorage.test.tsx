import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { useLayersStore } from '@/pages/nearby/nearby/model/layersStore';
import { useReminderSettingsStore } from '@/pages/plan/trip-guidance/model/reminderSettingsStore';
import { getNow } from '@/shared/clock';
import { useSettingsStore } from '@/shared/config';
import { mockApi, renderApp, testUser } from '@test';
// Written by version 1.0.0. When a test fails, migrate the stored value and keep this file as it is.
import storage from '@test/fixtures/travelStorage-1.0.0.json';
import { apiServer } from '@test/mockApi';
import { findButton } from '@test/walletActions';

const position = { lat: 47.2116, lon: -1.5559, accuracyMeters: 10 };

/** Starts without any API response, so that everything on the screen comes from storage. */
function startOffline(route?) {
  apiServer.use(http.all('*', () => HttpResponse.error()));
  return renderApp({ route, storage, position, isOffline: true });
}

describe('with the storage of version 1.0.0', () => {
  it('keeps the language and the theme', async () => {
    await startOffline();

    expect(useSettingsStore.getState()).toMatchObject({ language: 'en', theme: 'dark' });
  });

  it('keeps the clock offset', async () => {
    await startOffline();

    expect(getNow().getTime() - Date.now()).toBe(60_000);
  });

  it('keeps the layers of Nearby', async () => {
    await startOffline();

    expect(useLayersStore.getState()).toMatchObject({
      kinds: ['stop', 'bike_station', 'park_and_ride', 'car_station'],
      showsCyclePaths: true,
    });
  });

  it('keeps the reminder settings', async () => {
    await startOffline();

    expect(useReminderSettingsStore.getState().hasOpenedExactAlarmSettings).toBe(true);
  });

  it('uploads the preferences that were not uploaded yet', async () => {
    const { requests } = mockApi('updateAccount', ({ body }) => ({ ...testUser, ...body }));

    await renderApp({ storage });

    await waitFor(() =>
      expect(requests[0]?.body.preferences).toEqual({
        modes: ['transit', 'train', 'walk'],
        maxWalkMin: 10,
        optimize: 'fewest_changes',
        stepFree: true,
      }),
    );
  });

  it('lists the recent locations', async () => {
    await startOffline({ name: 'LocationSearch', params: { title: 'Destination' } });

    expect(await screen.findByText('10 rue Georges Clemenceau, Nantes')).toBeOnTheScreen();
  });

  it('opens the results of a recent search', async () => {
    const { user } = await startOffline();

    await user.press(await screen.findByText('From current location'));

    expect(await findButton(/^Leave at 08:45, arrive at 09:00/)).toBeOnTheScreen();
  });

  it('resumes the guided trip', async () => {
    const { user } = await startOffline();

    await user.press(await findButton(/^Trip in progress/));

    expect(await findButton('End')).toBeOnTheScreen();
    expect(screen.getByText(/^Leave in \d min$/)).toBeOnTheScreen();
  });

  it.each([
    ['the account', { name: 'Account' }, /camille@example\.org/],
    ['the departures of a favourite', { name: 'Plan' }, /to Beaujoire, 08:46/],
    ['the nearby places', { name: 'Nearby' }, /^Hôtel de Ville, .*7 bikes/],
    [
      'a departure board',
      { name: 'StopDetail', params: { stopId: 'city:commerce' } },
      /to Beaujoire, 08:46/,
    ],
    ['a line', { name: 'LineDetail', params: { lineId: 'city:1' } }, /^Beaujoire, Terminus/],
  ])('shows %s from the query cache', async (_name, route, expectedName) => {
    await startOffline(route);

    expect(await screen.findAllByRole('button', { name: expectedName })).not.toHaveLength(0);
  });

  it('marks a favourite with a cached disruption', async () => {
    await startOffline();

    expect(await screen.findByText('Disrupted')).toBeOnTheScreen();
  });
});
