import { screen } from '@testing-library/react-native';
import tokens from '@vialo/design-tokens/tokens.json';
import { Share } from 'react-native';

import { DEFAULT_PREFERENCES, setPreferences } from '@/entities/preferences';
import { advanceTime, mockApi, mockApiProblem, renderApp, setNetworkConnected } from '@test';
import {
  buildBikeJourney,
  buildGeocodingResult,
  buildTaxiJourney,
  buildTramJourney,
  toDateTime,
} from '@test/journeyBuilders';
import { buildTicket, mockWallet } from '@test/walletBuilders';

async function renderDetail(journey = buildTramJourney(), params = {}) {
  const view = await renderApp({
    route: { name: 'JourneyDetail', params: { journey, ...params } },
  });
  await screen.findByRole('button', { name: 'Start' });
  return view;
}

it('draws walks dotted and rides in the colour of their line', async () => {
  const { device } = await renderDetail();

  expect(device.mapHost.getState()?.routes).toMatchObject([
    { pattern: 'dotted' },
    { pattern: 'solid', color: '#007A45' },
    { pattern: 'dotted' },
  ]);
});

it('names the stops of a ride on the map', async () => {
  const { device } = await renderDetail();

  expect(device.mapHost.getState()?.routes[1]?.endNames).toEqual(['Chantiers Navals', 'Gare Nord']);
});

it('draws a white line in the colour of its mode', async () => {
  const { device } = await renderDetail(buildTramJourney({}, { color: '#FFFFFF' }));

  expect(device.mapHost.getState()?.routes[1]).toMatchObject({
    color: tokens.colors.light.success,
  });
});

it('shows the platform, number and direction of a train', async () => {
  await renderDetail(
    buildTramJourney(
      { mode: 'train', line: 'TER' },
      { fromPlatform: '6', direction: 'Angers', tripShortName: '857204' },
    ),
  );

  expect(screen.getByLabelText('Train TER to Angers')).toBeOnTheScreen();
  expect(screen.getByText('Platform 6')).toBeOnTheScreen();
  expect(screen.getByText('Train no. 857204')).toBeOnTheScreen();
});

it('lists the next departures of a line', async () => {
  const nextDepartures = [toDateTime('09:20'), toDateTime('09:50')];

  await renderDetail(buildTramJourney({}, { nextDepartures }));

  expect(screen.getByText('also 09:20, 09:50')).toBeOnTheScreen();
});

it('expands the intermediate stops', async () => {
  const { user } = await renderDetail();

  await user.press(screen.getByRole('button', { name: '3 stops, 6 minutes', expanded: false }));

  expect(screen.getByText('Médiathèque')).toBeOnTheScreen();
});

it('expands the street directions', async () => {
  const { user } = await renderDetail();

  await user.press(screen.getByRole('button', { name: 'Walk, 4 minutes, 300 metres' }));

  expect(screen.getByText('Turn left onto Quai de la Fosse')).toBeOnTheScreen();
});

it('labels unknown accessibility for a step-free traveller', async () => {
  setPreferences({ ...DEFAULT_PREFERENCES, stepFree: true });

  await renderDetail();

  expect(screen.getByText('Accessibility unknown')).toBeOnTheScreen();
});

it('does not say "on time" without live data', async () => {
  await renderDetail();

  expect(screen.queryByText('on time')).not.toBeOnTheScreen();
});

it('refreshes the live times after 30 s', async () => {
  mockApi('refreshJourney', {
    journey: buildTramJourney({ startAt: toDateTime('08:53') }, { isRealtime: true }),
    problem: null,
  });
  await renderDetail();

  await advanceTime(30_000);

  expect(await screen.findByText('+3 min')).toBeOnTheScreen();
});

it('labels a boarding with its time, stop and delay in full words', async () => {
  await renderDetail(buildTramJourney({ startAt: toDateTime('08:53') }, { isRealtime: true }));

  expect(screen.getByLabelText('08:53, Chantiers Navals, 3 minutes late')).toBeOnTheScreen();
});

it('labels a metered fare as an estimate in full words', async () => {
  await renderDetail(buildTaxiJourney());

  expect(screen.getByLabelText('Estimated cost, About €12.00')).toBeOnTheScreen();
});

it('disables buying offline, with the reason', async () => {
  await renderDetail();

  setNetworkConnected(false);

  expect(await screen.findByText('You need a connection to pay or book.')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Buy ticket/, disabled: true })).toHaveLength(2);
});

it('says when a trip of the journey is cancelled', async () => {
  mockApi('refreshJourney', {
    journey: buildTramJourney({}, { isCancelled: true }),
    problem: { kind: 'trip_cancelled', legIndex: 1 },
  });
  await renderDetail();

  await advanceTime(30_000);

  expect(await screen.findByText('Tram 1 from Chantiers Navals is cancelled')).toBeOnTheScreen();
});

it('sells no ticket for a cancelled trip', async () => {
  await renderDetail(buildTramJourney({}, { isCancelled: true }));

  expect(screen.queryByRole('button', { name: /^Buy ticket/ })).not.toBeOnTheScreen();
});

it('keeps the journey and gives its age when a refresh fails', async () => {
  mockApiProblem('refreshJourney', 503, 'service_unavailable');
  await renderDetail();

  await advanceTime(30_000);

  expect(await screen.findByText('Last updated 1 minute ago')).toBeOnTheScreen();
  expect(screen.getByText('Chantiers Navals')).toBeOnTheScreen();
});

it.each([
  { journey: buildTramJourney(), name: 'Buy ticket · €1.80' },
  { journey: buildBikeJourney(), name: 'Unlock bike' },
])('offers $name on the leg and in the bottom bar', async ({ journey, name }) => {
  await renderDetail(journey);

  expect(screen.getAllByRole('button', { name })).toHaveLength(2);
});

it.each([
  ['08:50', 'Validate'],
  ['10:00', 'Ticket in your Wallet'],
])('offers the owner of an unused ticket who boards at %s "%s"', async (time, name) => {
  mockWallet({ tickets: [buildTicket()] });
  const journey = buildTramJourney({ startAt: toDateTime(time) });

  await renderApp({ route: { name: 'JourneyDetail', params: { journey } }, isSignedIn: true });

  expect(await screen.findAllByRole('button', { name })).toHaveLength(2);
});

describe('sharing', () => {
  async function shareJourney(params = {}) {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { user } = await renderDetail(buildTramJourney(), params);
    await user.press(screen.getByRole('button', { name: 'Share this journey' }));
    return share.mock.lastCall?.[0].message;
  }

  it('sends the rides as text, with a link', async () => {
    const message = await shareJourney();

    expect(message).toContain('08:50 Tram 1: Chantiers Navals → Gare Nord');
    expect(message).toContain('vialo://journey?from=47.21160,-1.55590,12%20rue');
  });

  it('links to a search that starts just before the departure', async () => {
    expect(await shareJourney()).toContain(`dateTime=${encodeURIComponent(toDateTime('08:44'))}`);
  });

  it('names a destination at the current position by its address', async () => {
    mockApi('reverseGeocode', { result: buildGeocodingResult({ name: '7 Rue Santeuil' }) });

    const message = await shareJourney({ isToCurrentPosition: true });

    expect(message).toContain('My journey to 7 Rue Santeuil');
  });

  it('leaves the current position out of the link', async () => {
    expect(await shareJourney({ isFromCurrentPosition: true })).toMatch(
      /vialo:\/\/journey\?to=[^&]+&dateTime=[^&]+&timeMode=arrive_by$/,
    );
  });
});
