import { screen, waitFor } from '@testing-library/react-native';

import { advanceTime, mockApi, renderApp, restartApp, setNetworkConnected } from '@test';
import {
  buildLineFavourite,
  buildDisruption,
  buildStopCard,
  buildStopFavourite,
  commerceStop,
} from '@test/accountBuilders';
import { buildTramJourney, toDateTime } from '@test/journeyBuilders';

const LIVE_DEPARTURE_LABEL = 'Tram 1, to Beaujoire, 08:46, in 5 minutes, on time';

beforeEach(() => {
  mockApi('listFavourites', { favourites: [buildStopFavourite()] });
  mockApi('listFavouriteCards', { cards: [buildStopCard()] });
});

it('shows the next two live departures of a favourite stop', async () => {
  await renderApp({ isSignedIn: true });

  expect(await screen.findByLabelText(LIVE_DEPARTURE_LABEL)).toBeOnTheScreen();
  expect(screen.getByLabelText(/to François Mitterrand, 08:58/)).toBeOnTheScreen();
});

it('shows the live delay of a favourite journey', async () => {
  const journey = buildTramJourney({}, { isRealtime: true, scheduledStartAt: toDateTime('08:48') });
  mockApi('listFavourites', {
    favourites: [buildStopFavourite({ kind: 'journey', to: journey.to })],
  });
  mockApi('listFavouriteCards', {
    cards: [buildStopCard({ stop: null, departures: [], journeys: [journey] })],
  });

  await renderApp({ isSignedIn: true });

  expect(await screen.findByText('08:50 (+2 min)')).toBeOnTheScreen();
});

it('shows the walking time to a favourite stop', async () => {
  const position = { lat: commerceStop.lat + 0.002, lon: commerceStop.lon, accuracyMeters: 10 };

  await renderApp({ isSignedIn: true, locationPermission: 'granted', position });

  expect(await screen.findByText('4 min walk')).toHaveAccessibleName('4 minutes walk');
});

it('polls all cards with one request every 30 seconds', async () => {
  mockApi('listFavourites', { favourites: [buildStopFavourite(), buildLineFavourite()] });
  await renderApp({ isSignedIn: true });
  await screen.findByLabelText(LIVE_DEPARTURE_LABEL);
  const { requests } = mockApi('listFavouriteCards', {
    cards: [buildStopCard({ departures: [] })],
  });

  await advanceTime(30_000);

  expect(await screen.findByText('No upcoming departures')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

it('stops polling on another tab and refreshes on return', async () => {
  const { user } = await renderApp({ isSignedIn: true });
  await screen.findByLabelText(LIVE_DEPARTURE_LABEL);
  const { requests } = mockApi('listFavouriteCards', { cards: [buildStopCard()] });

  await user.press(screen.getByRole('tab', { name: 'Account' }));
  await advanceTime(90_000);
  expect(requests).toHaveLength(0);
  await user.press(screen.getByRole('tab', { name: 'Plan' }));

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('stays readable after an offline restart, with its age and nothing live', async () => {
  await renderApp({ isSignedIn: true });
  await screen.findByLabelText(LIVE_DEPARTURE_LABEL);
  setNetworkConnected(false);
  await advanceTime(2 * 60_000);

  await restartApp();

  expect(await screen.findByText('Updated 2 min ago. Times are not live.')).toBeOnTheScreen();
  expect(screen.getByLabelText(/to Beaujoire, 08:46, in 3 minutes, Scheduled/)).toBeOnTheScreen();
});

it('marks a favourite whose line is disrupted', async () => {
  mockApi('listDisruptions', { disruptions: [buildDisruption()] });
  await renderApp({ isSignedIn: true });

  expect(await screen.findByText('Disrupted')).toBeOnTheScreen();
});

it('offers a favourite in the location search, whatever the accents', async () => {
  mockApi('listFavourites', { favourites: [buildStopFavourite({ label: 'École' })] });
  const { user } = await renderApp({
    isSignedIn: true,
    route: { name: 'LocationSearch', params: { pickId: 1, title: 'Destination' } },
  });

  await user.paste(screen.getByPlaceholderText('Destination'), 'eco');

  expect(await screen.findByRole('button', { name: /École/ })).toBeOnTheScreen();
});
