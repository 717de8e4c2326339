import { beforeEach, expect, it, vi } from 'vitest';
import { favourites } from '../../src/db/schema/favourites.ts';
import { ApiError } from '../../src/http/problem.ts';
import { signInTraveller } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const { app, context, clock, faults } = await createTestApp();

const UNIVERSITY = { lat: 47.02712, lon: 2.00589, label: 'Université' };
const GRAND_SUD = { lat: 46.97696, lon: 2.0114, label: 'Grand Sud' };
const STOP = { kind: 'stop', refId: 'belrive:republique', label: 'Centre' };
const LINE = { kind: 'line', refId: 'belrive:1', label: 'Tram 1' };
const HOME = { kind: 'place', refId: 'home', label: 'Home', to: GRAND_SUD };
const JOURNEY = { ...HOME, kind: 'journey', from: UNIVERSITY };

let traveller;
beforeEach(async () => {
  traveller = await signInTraveller(context);
});

async function getCards(newFavourites, position = {}) {
  const { headers } = traveller;
  for (const body of newFavourites)
    await app.inject({ method: 'POST', url: '/favourites', headers, body });
  return (await app.inject({ url: '/favourites/cards', query: position, headers })).json().cards;
}

it('shows the first two rows of the departure board for a stop', async () => {
  const { departures } = (await app.inject(`/stops/${STOP.refId}/departures`)).json();

  expect(await getCards([STOP])).toMatchObject([
    { status: 'ready', departures: [departures[0], departures[1]] },
  ]);
});

it('narrows a stop to a line and direction', async () => {
  const filter = { lineId: 'belrive:1', direction: 'Grand Sud' };

  expect(await getCards([{ ...STOP, lineFilters: [filter] }])).toMatchObject([
    { departures: [filter, filter] },
  ]);
});

it.each([
  [UNIVERSITY, 'Université'],
  [{}, 'République'],
])('shows a line from position %j at the stop %s', async (position, name) => {
  const departure = { lineId: LINE.refId, stopName: name };

  expect(await getCards([LINE], position)).toMatchObject([
    { stop: { name }, departures: [departure, departure] },
  ]);
});

it('shows the next two scheduled options of a journey', async () => {
  const journey = { from: UNIVERSITY, to: GRAND_SUD, directMode: null };

  expect(await getCards([JOURNEY])).toMatchObject([
    { status: 'ready', journeys: [journey, journey] },
  ]);
});

it('searches with the preferences of the account', async () => {
  const preferences = { modes: ['taxi'], maxWalkMin: 5, optimize: 'fastest', stepFree: false };
  await app.inject({
    method: 'PATCH',
    url: '/me',
    headers: traveller.headers,
    body: { preferences },
  });

  expect(await getCards([JOURNEY])).toMatchObject([{ journeys: [{ directMode: 'taxi' }] }]);
});

it.each([
  [UNIVERSITY, 'ready', 2],
  [GRAND_SUD, 'at_destination', 0],
  [{}, 'needs_position', 0],
])(
  'gives a place from position %j the status %s',
  async (position, expectedStatus, expectedCount) => {
    const [card] = await getCards([HOME], position);

    expect(card.status).toBe(expectedStatus);
    expect(card.journeys).toHaveLength(expectedCount);
  },
);

it.each([STOP, LINE])(
  'marks the card of a $kind that has left the timetable',
  async (favourite) => {
    await context.database.insert(favourites).values({
      ...favourite,
      refId: 'belrive:removed',
      userId: traveller.userId,
      createdAt: clock.now(),
    });

    expect(await getCards([])).toMatchObject([{ status: 'unavailable', departures: [] }]);
  },
);

it('keeps the departures of other cards when the planner is busy', async () => {
  vi.spyOn(context.planner, 'run').mockRejectedValueOnce(
    new ApiError(503, 'service_unavailable', 'Every planner thread is busy'),
  );

  expect(await getCards([JOURNEY, STOP])).toMatchObject([
    { status: 'search_failed' },
    { status: 'ready' },
  ]);
});

it('sends no request to the carpool partner', async () => {
  // The first matching request would remove this fault.
  faults.set('partners', { mode: 'fail', match: '/carpool/', requestCount: 1 });

  await getCards([HOME], UNIVERSITY);

  expect(faults.get('partners')).toBeDefined();
});
