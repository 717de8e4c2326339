import { screen } from '@testing-library/react-native';

import { DEFAULT_PREFERENCES, setPreferences } from '@/entities/preferences';
import type { ScreenRoutes } from '@/shared/navigation';
import {
  advanceTime,
  mockApi,
  mockApiNetworkError,
  mockApiPending,
  mockApiProblem,
  renderApp,
} from '@test';
import {
  buildBikeJourney,
  buildBusJourney,
  buildGeocodingResult,
  buildJourneyPage,
  buildTramJourney,
  toDateTime,
} from '@test/journeyBuilders';
import { listRerenderedTexts } from '@test/listRerenderedTexts';

const tramJourney = buildTramJourney();

function renderResults(params: Partial<ScreenRoutes['JourneyResults']> = {}) {
  return renderApp({
    route: {
      name: 'JourneyResults',
      params: { from: tramJourney.from, to: tramJourney.to, ...params },
    },
  });
}

it('shows a skeleton while searching', async () => {
  mockApiPending('searchJourneys');

  await renderResults();

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('describes a journey with its times, modes, changes, cost, emissions and labels', async () => {
  mockApi(
    'searchJourneys',
    buildJourneyPage([{ ...buildTramJourney({}, { isTightChange: true }), labels: ['fastest'] }]),
  );

  await renderResults();

  expect(
    await screen.findByRole('button', {
      name: 'Leave at 08:45, arrive at 09:00, 15 minutes, Walk 4 minutes, Tram 1, Walk 4 minutes, Direct, €1.80, 12 grams of CO2, Fastest, Tight change',
    }),
  ).toBeOnTheScreen();
});

it('counts the change from a tram to a shared bike', async () => {
  const legs = [...tramJourney.legs, ...buildBikeJourney().legs];
  mockApi('searchJourneys', buildJourneyPage([{ ...tramJourney, legs }]));

  await renderResults();

  expect(await screen.findByText(/^1 change/)).toBeOnTheScreen();
});

it('opens a direct journey from its tile', async () => {
  mockApi('searchJourneys', buildJourneyPage([buildBikeJourney(), tramJourney]));
  const { user } = await renderResults();

  await user.press(await screen.findByRole('button', { name: 'Bike, 12 minutes, €1.00' }));

  expect(await screen.findByText('7 bikes · 11 docks')).toBeOnTheScreen();
});

it.each([
  [180, 'From €1.80'],
  [0, 'Fare unknown'],
])('shows a partial estimate of %d cents as "%s"', async (estCostCents, expected) => {
  mockApi(
    'searchJourneys',
    buildJourneyPage([{ ...tramJourney, estCostCents, isCostPartial: true }]),
  );

  await renderResults();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('adds earlier and later journeys without duplicates', async () => {
  mockApi(
    'searchJourneys',
    buildJourneyPage([tramJourney], { earlierCursor: 'earlier', laterCursor: 'later' }),
  );
  const { user } = await renderResults();
  await screen.findByText('08:45 – 09:00');

  const later = mockApi(
    'searchJourneys',
    buildJourneyPage([tramJourney, buildBusJourney('09:10', '09:20')]),
  );
  await user.press(screen.getByRole('button', { name: 'Later' }));
  await screen.findByText('09:10 – 09:20');
  const earlier = mockApi('searchJourneys', buildJourneyPage([buildBusJourney('08:20', '08:30')]));
  await user.press(screen.getByRole('button', { name: 'Earlier' }));
  await screen.findByText('08:20 – 08:30');

  expect(screen.getAllByRole('button', { name: /^Leave at/ })).toHaveLength(3);
  expect([earlier.requests[0]?.body, later.requests[0]?.body]).toMatchObject([
    { cursor: 'earlier' },
    { cursor: 'later' },
  ]);
});

it.each([
  ['drops', 'moved past them', buildBusJourney('10:10', '10:20'), 0],
  ['keeps', 'new IDs for the same trips', { ...tramJourney, id: 'from-another-position' }, 1],
])(
  '%s the later journeys when the first page has %s',
  async (_verb, _case, journey, expectedCount) => {
    mockApi('searchJourneys', buildJourneyPage([tramJourney], { laterCursor: 'later' }));
    const { user } = await renderResults();
    await screen.findByText('08:45 – 09:00');
    mockApi('searchJourneys', ({ body }) =>
      buildJourneyPage([
        body.cursor ? buildBusJourney('09:10', '09:20') : { ...journey, labels: ['cheapest'] },
      ]),
    );
    await user.press(screen.getByRole('button', { name: 'Later' }));
    await screen.findByText('09:10 – 09:20');

    await advanceTime(30_000);
    await screen.findByText('Cheapest');

    expect(screen.queryAllByText('09:10 – 09:20')).toHaveLength(expectedCount);
  },
);

it('does not search for a destination equal to the start', async () => {
  const { requests } = mockApi('searchJourneys', buildJourneyPage([]));

  await renderResults({ to: tramJourney.from });

  expect(await screen.findByText('You’re already there')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it('says that transit is excluded when only direct journeys remain', async () => {
  mockApi('searchJourneys', buildJourneyPage([buildBikeJourney()]));
  setPreferences({ ...DEFAULT_PREFERENCES, modes: ['bike', 'walk'] });

  await renderResults();

  expect(await screen.findByText('Bus and tram are turned off')).toBeOnTheScreen();
});

it('names the day of a journey that leaves tomorrow', async () => {
  mockApi(
    'searchJourneys',
    buildJourneyPage([{ ...tramJourney, departAt: '2027-03-17T05:10:00+01:00' }]),
  );

  await renderResults();

  expect(await screen.findByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
});

describe('with live times', () => {
  const delayedJourney = buildTramJourney(
    {},
    { isRealtime: true, scheduledStartAt: toDateTime('08:48') },
  );

  it('shows a new delay after the next poll', async () => {
    mockApi('searchJourneys', buildJourneyPage([tramJourney]));
    await renderResults();
    await screen.findByText('08:50 Chantiers Navals');
    mockApi('searchJourneys', buildJourneyPage([delayedJourney]));

    await advanceTime(30_000);

    expect(await screen.findByText('08:50 (+2 min)')).toBeOnTheScreen();
  });

  it('re-renders only the countdown on a tick', async () => {
    const liveJourney = buildTramJourney({}, { isRealtime: true });
    mockApi('searchJourneys', buildJourneyPage([liveJourney, buildBusJourney('09:10', '09:20')]));
    await renderResults();
    await screen.findByText('08:45 – 09:00');
    await advanceTime(1_000);

    jest.setSystemTime(Date.now() + 60_000);

    expect(await listRerenderedTexts(10_000)).toEqual([expect.stringMatching(/^In 7\smin$/)]);
  });

  it('stops presenting them as live after 5 min without an update', async () => {
    mockApi('searchJourneys', buildJourneyPage([delayedJourney]));
    await renderResults();
    await screen.findByText('08:50 (+2 min)');
    mockApiNetworkError('searchJourneys');

    jest.setSystemTime(Date.now() + 5 * 60_000);
    await advanceTime(10_000);

    expect(await screen.findByText('08:50 Chantiers Navals')).toBeOnTheScreen();
  });
});

it('offers to relax the preference that leaves no result', async () => {
  const preferences = { ...DEFAULT_PREFERENCES, maxWalkMin: 25 };
  mockApi(
    'searchJourneys',
    buildJourneyPage([], { relaxation: { preference: 'maxWalkMin', preferences } }),
  );
  const { user } = await renderResults();
  const relaxButton = await screen.findByRole('button', { name: 'Walk up to 25 minutes' });
  const { requests } = mockApi('searchJourneys', buildJourneyPage([tramJourney]));

  await user.press(relaxButton);

  expect(await screen.findByText('08:45 – 09:00')).toBeOnTheScreen();
  expect(requests[0]?.body).toMatchObject({ preferences });
});

it('relaxes the modes and the longest walk with one button', async () => {
  const preferences = { ...DEFAULT_PREFERENCES, maxWalkMin: 30 };
  mockApi(
    'searchJourneys',
    buildJourneyPage([], { relaxation: { preference: 'modesAndWalk', preferences } }),
  );
  const { user } = await renderResults({ excludedModes: ['taxi'] });
  const relaxButton = await screen.findByRole('button', { name: 'Allow both' });
  const { requests } = mockApi('searchJourneys', buildJourneyPage([tramJourney]));

  await user.press(relaxButton);

  expect(await screen.findByText('08:45 – 09:00')).toBeOnTheScreen();
  expect(requests.at(-1)?.body).toMatchObject({ preferences });
});

it.each([
  ['2027-06-30T23:59:00+02:00', 'No journey found'],
  ['2027-07-01T00:00:00+02:00', 'Timetables are published up to 30 June 2027.'],
])('explains an empty search at %s with "%s"', async (dateTime, expected) => {
  mockApi('searchJourneys', buildJourneyPage([]));

  await renderResults({ time: { timeMode: 'depart_at', dateTime } });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('excludes modes from one search without changing the preferences', async () => {
  const { requests } = mockApi('searchJourneys', buildJourneyPage([tramJourney]));

  await renderResults({ excludedModes: ['car', 'taxi', 'carpool'] });
  await screen.findByText('08:45 – 09:00');

  expect(requests[0]?.body).toMatchObject({
    preferences: { modes: ['transit', 'train', 'bike', 'walk'] },
  });
  expect(screen.getByText('Fastest · all modes')).toBeOnTheScreen();
});

it('retries a failed search', async () => {
  mockApiProblem('searchJourneys', 503, 'service_unavailable');
  const { user } = await renderResults();
  await screen.findByText('Service unavailable, try again');
  mockApi('searchJourneys', buildJourneyPage([tramJourney]));

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('08:45 – 09:00')).toBeOnTheScreen();
});

it('asks for a start when the current location is unavailable', async () => {
  await renderApp({
    route: { name: 'JourneyResults', params: { to: tramJourney.to } },
    locationPermission: 'denied',
  });

  expect(await screen.findByRole('button', { name: 'Choose a start' })).toBeOnTheScreen();
});

it('searches again from an edited start', async () => {
  const { requests } = mockApi('searchJourneys', buildJourneyPage([tramJourney]));
  mockApi('searchLocations', { results: [buildGeocodingResult({ name: 'Château', lat: 47.2 })] });
  const { user } = await renderResults();

  await user.press(screen.getByRole('button', { name: 'Edit start and destination' }));
  await user.press(screen.getByRole('button', { name: /^From,/ }));
  await user.paste(screen.getByPlaceholderText('Start'), 'chateau');
  await user.press(await screen.findByRole('button', { name: /^Château/ }));
  await screen.findByText('08:45 – 09:00');

  expect(requests.at(-1)?.body).toMatchObject({ from: { label: 'Château' } });
});
