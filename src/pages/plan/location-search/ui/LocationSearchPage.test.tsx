import { screen } from '@testing-library/react-native';

import { mockApi, mockApiProblem, renderApp } from '@test';
import { commerceStop } from '@test/accountBuilders';
import { buildGeocodingResult } from '@test/journeyBuilders';

const busLine = {
  id: 'naolib:C2',
  shortName: 'C2',
  longName: 'Le Cardo – Gare Sud',
  mode: 'bus',
  color: null,
} as const;

async function openSearch(options?: Parameters<typeof renderApp>[0]) {
  const { user } = await renderApp(options);
  await user.press(screen.getByRole('button', { name: /^To,/ }));
  return { user, input: await screen.findByLabelText('Destination') };
}

it('describes a stop with its lines and distance, and links to its departures', async () => {
  mockApi('searchLocations', {
    results: [
      buildGeocodingResult({
        kind: 'stop',
        name: 'Gare Sud',
        address: null,
        modes: ['bus'],
        lines: [busLine],
      }),
    ],
  });
  const { user, input } = await openSearch();

  await user.paste(input, 'gare');

  expect(
    await screen.findByRole('button', { name: 'Gare Sud, Stop, Nantes, Bus C2, 2.1 kilometres' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Departures from Gare Sud' })).toBeOnTheScreen();
});

it('finds a line by its mode and name', async () => {
  mockApi('searchLocations', { results: [] });
  mockApi('listLines', { lines: [busLine] });
  const { user, input } = await openSearch();

  await user.paste(input, 'bus c2');

  expect(
    await screen.findByRole('button', { name: 'Bus C2, Le Cardo – Gare Sud' }),
  ).toBeOnTheScreen();
});

describe('after a location was picked', () => {
  const RECENT_ADDRESS = '10 rue Georges Clemenceau, Nantes';

  async function reopenSearch() {
    mockApi('searchLocations', { results: [buildGeocodingResult()] });
    const { user, input } = await openSearch();
    await user.paste(input, 'musee');
    await user.press(await screen.findByRole('button', { name: /^Musée d’arts/ }));
    await user.press(screen.getByRole('button', { name: /^To,/ }));
    await screen.findByText(RECENT_ADDRESS);
    return user;
  }

  it('lists it as recent until the list is cleared', async () => {
    const user = await reopenSearch();

    await user.press(screen.getByRole('button', { name: 'Clear' }));

    expect(screen.queryByText(RECENT_ADDRESS)).not.toBeOnTheScreen();
  });

  it('still offers it when a search fails', async () => {
    const user = await reopenSearch();
    mockApiProblem('searchLocations', 503, 'service_unavailable');

    await user.paste(screen.getByLabelText('Destination'), 'arts');
    await screen.findByRole('button', { name: 'Try again' });

    expect(screen.getByText(RECENT_ADDRESS)).toBeOnTheScreen();
  });
});

it('fills its own field after a second search was opened above it', async () => {
  const stop = buildGeocodingResult({ id: commerceStop.id, kind: 'stop', name: 'Commerce' });
  mockApi('searchLocations', { results: [stop] });
  mockApi('getStop', commerceStop);
  const { user, input } = await openSearch();
  await user.paste(input, 'commerce');
  await user.press(await screen.findByRole('button', { name: 'Departures from Commerce' }));
  await user.press(await screen.findByRole('button', { name: 'Start here' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));

  await user.press(screen.getByRole('button', { name: /^Commerce, Stop/ }));

  expect(screen.getByRole('button', { name: 'To, Commerce' })).toBeOnTheScreen();
});

it.each([
  ['Nantes', 'To, 3 Rue de la Gare'],
  ['Rezé', 'To, 3 Rue de la Gare, Rezé'],
])('labels a picked address in %s as "%s"', async (locality, expected) => {
  const address = buildGeocodingResult({ kind: 'address', name: '3 Rue de la Gare', locality });
  mockApi('searchLocations', { results: [address] });
  const { user, input } = await openSearch();
  await user.paste(input, '3 rue');

  await user.press(await screen.findByRole('button', { name: /^3 Rue de la Gare/ }));

  expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  mockApi('searchLocations', { results: [] });
  const { user, input } = await openSearch();

  await user.paste(input, ' xyz ');

  expect(await screen.findByText('Nothing found for “xyz”')).toBeOnTheScreen();
});

it('keeps the text and retries after a failure', async () => {
  mockApiProblem('searchLocations', 503, 'service_unavailable');
  const { user, input } = await openSearch();
  await user.paste(input, 'musee');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockApi('searchLocations', { results: [buildGeocodingResult()] });

  await user.press(retryButton);

  expect(await screen.findByRole('button', { name: /^Musée d’arts/ })).toBeOnTheScreen();
  expect(input).toHaveDisplayValue('musee');
});

it('asks for the location permission, then picks the current location', async () => {
  const { user } = await openSearch({ locationPermission: 'undetermined' });

  await user.press(screen.getByRole('button', { name: 'My location' }));

  expect(await screen.findByRole('button', { name: 'To, Current location' })).toBeOnTheScreen();
});

it('links to the system settings when location is blocked', async () => {
  const { user } = await openSearch({ locationPermission: 'blocked' });

  await user.press(screen.getByRole('button', { name: 'My location' }));

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
