import { fireEvent, screen, type userEvent } from '@testing-library/react-native';

import {
  advanceTime,
  mockApi,
  mockApiNetworkError,
  renderApp,
  restartApp,
  testRegion,
} from '@test';
import {
  buildGeocodingResult,
  buildJourneyPage,
  buildTramJourney,
  toDateTime,
  toEpochMs,
} from '@test/journeyBuilders';

type User = ReturnType<typeof userEvent.setup>;

const position = { lat: 47.21, lon: -1.56, accuracyMeters: 10 };

function mockSearch() {
  mockApi('searchLocations', { results: [buildGeocodingResult()] });
  return mockApi('searchJourneys', buildJourneyPage([buildTramJourney()]));
}

async function pickMuseum(user: User, fieldName: RegExp, title: string) {
  await user.press(await screen.findByRole('button', { name: fieldName }));
  await user.paste(await screen.findByPlaceholderText(title), 'musee');
  await user.press(await screen.findByRole('button', { name: /^Musée d’arts, Place/ }));
}

async function searchToMuseum(user: User) {
  await pickMuseum(user, /^To,/, 'Destination');
  await user.press(screen.getByRole('button', { name: 'Search' }));
  await screen.findByText('08:45 – 09:00');
}

async function pickArrivalTime(user: User, time: string) {
  await user.press(screen.getByRole('button', { name: 'When, Leave now' }));
  await user.press(screen.getByRole('tab', { name: 'Arrive by' }));
  fireEvent.changeText(screen.getByLabelText('Date and time'), toDateTime(time));
  await user.press(screen.getByRole('button', { name: 'Apply' }));
}

it('searches from the current position, leaving now', async () => {
  const { requests } = mockSearch();
  const { user } = await renderApp({ position });

  await searchToMuseum(user);

  expect(requests[0]?.body).toMatchObject({
    from: { lat: 47.21, lon: -1.56 },
    to: { label: 'Musée d’arts' },
  });
  expect(requests[0]?.body).not.toHaveProperty('dateTime');
});

it('searches for the picked arrival time', async () => {
  const { requests } = mockSearch();
  const { user } = await renderApp();

  await pickArrivalTime(user, '18:30');
  await searchToMuseum(user);

  expect(screen.getByText('Arrive by 18:30')).toBeOnTheScreen();
  expect(requests[0]?.body).toMatchObject({ timeMode: 'arrive_by', dateTime: toDateTime('18:30') });
});

it('reverts to leaving now once the picked time has passed', async () => {
  const { user } = await renderApp();
  await pickArrivalTime(user, '09:30');

  jest.setSystemTime(toEpochMs('09:30'));
  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'When, Leave now' })).toBeOnTheScreen();
});

it('keeps leaving now when the time is applied unchanged', async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole('button', { name: 'When, Leave now' }));

  await user.press(screen.getByRole('button', { name: 'Apply' }));

  expect(screen.getByRole('button', { name: 'When, Leave now' })).toBeOnTheScreen();
});

it('summarizes the applied preferences in the chip', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('button', { name: /^Preferences/ }));
  await user.press(screen.getByRole('checkbox', { name: 'Bike' }));
  fireEvent(screen.getByLabelText('Longest walk'), 'valueChange', 8);
  await user.press(screen.getByRole('tab', { name: 'Fewest changes' }));
  await user.press(screen.getByRole('switch', { name: /Step-free/ }));
  await user.press(screen.getByRole('button', { name: 'Apply' }));

  expect(screen.getByText('Fewest changes · no bike · 8 min walk · step-free')).toBeOnTheScreen();
});

it('discards preferences that were not applied', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('button', { name: /^Preferences/ }));
  await user.press(screen.getByRole('checkbox', { name: 'Bike' }));
  await user.press(screen.getByRole('button', { name: 'Dismiss' }));
  await user.press(screen.getByRole('button', { name: 'Preferences, Fastest · all modes' }));

  expect(screen.getByRole('checkbox', { name: 'Bike' })).toBeChecked();
});

it('offers only the services of the region', async () => {
  mockApi('getRegion', { ...testRegion, services: ['bike'] });
  const { user } = await renderApp();

  await user.press(screen.getByRole('button', { name: /^Preferences/ }));

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

it('asks for a typed start when location is denied', async () => {
  const { user } = await renderApp({ locationPermission: 'denied' });
  await screen.findByText('Location is off');

  await user.press(screen.getByRole('button', { name: 'Search' }));

  expect(screen.getByPlaceholderText('Start')).toBeOnTheScreen();
});

it('starts from the current location once the user allows it', async () => {
  const { user } = await renderApp({ locationPermission: 'undetermined' });

  await user.press(await screen.findByRole('button', { name: 'Use my location' }));

  expect(await screen.findByRole('button', { name: 'From, Current location' })).toBeOnTheScreen();
});

it('asks for a typed start outside the region', async () => {
  await renderApp({ position: { ...position, lat: 52.5 } });

  expect(await screen.findByText('You’re outside the Nantes area')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'From, Choose a start' })).toBeOnTheScreen();
});

it('swaps the start and the destination', async () => {
  mockSearch();
  const { user } = await renderApp();
  await pickMuseum(user, /^To,/, 'Destination');

  await user.press(screen.getByRole('button', { name: 'Swap start and destination' }));

  expect(screen.getByRole('button', { name: 'From, Musée d’arts' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'To, Current location' })).toBeOnTheScreen();
});

it('refuses a destination equal to the start', async () => {
  mockSearch();
  const { user } = await renderApp();

  await pickMuseum(user, /^From,/, 'Start');
  await pickMuseum(user, /^To,/, 'Destination');

  expect(screen.getByText('Choose a destination that differs from your start.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
});

it('reopens the last results after an offline restart', async () => {
  mockSearch();
  await searchToMuseum((await renderApp()).user);
  mockApiNetworkError('searchJourneys');

  const { user } = await restartApp({ isOffline: true });
  await user.press(await screen.findByRole('button', { name: /Musée d’arts/ }));

  expect(await screen.findByText('Last updated 1 minute ago')).toBeOnTheScreen();
  expect(screen.getByText('08:45 – 09:00')).toBeOnTheScreen();
});
