import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { favourites } from '../../src/db/schema/favourites.ts';
import { signInTraveller } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const { app, context, clock } = await createTestApp();

const UNIVERSITY = { lat: 47.02712, lon: 2.00589, label: 'Université' };
const STADIUM = { lat: 46.99352, lon: 2.03236, label: 'Stade' };
const STOP = { kind: 'stop', refId: 'belrive:republique', label: 'Centre' };
const LINE = { kind: 'line', refId: 'belrive:1', label: 'Tram 1' };
const JOURNEY = { kind: 'journey', refId: 'match', label: 'Match', from: UNIVERSITY, to: STADIUM };
const HOME = { kind: 'place', refId: 'home', label: 'Home', to: UNIVERSITY };

let traveller;
beforeEach(async () => {
  traveller = await signInTraveller(context);
});

async function saveFavourite(body) {
  return (
    await app.inject({ method: 'POST', url: '/favourites', headers: traveller.headers, body })
  ).json();
}

async function listFavourites({ headers } = traveller) {
  return (await app.inject({ url: '/favourites', headers })).json().favourites;
}

function patchFavourite(id, body, { headers } = traveller) {
  return app.inject({ method: 'PATCH', url: `/favourites/${id}`, headers, body });
}

function deleteFavourite(id, { headers } = traveller) {
  return app.inject({ method: 'DELETE', url: `/favourites/${id}`, headers });
}

it('lists the four kinds in the order of saving, resolved against the timetable', async () => {
  for (const favourite of [STOP, LINE, JOURNEY, HOME]) await saveFavourite(favourite);

  expect(await listFavourites()).toMatchObject([
    { ...STOP, to: { label: 'République' }, isAvailable: true },
    { ...LINE, lines: [{ shortName: '1', mode: 'tram' }], notify: false },
    JOURNEY,
    HOME,
  ]);
});

it('saves one favourite when the request is repeated concurrently', async () => {
  await Promise.all([saveFavourite(STOP), saveFavourite(STOP), saveFavourite(STOP)]);

  expect(await listFavourites()).toHaveLength(1);
});

it('saves the stops of one station as one favourite', async () => {
  await saveFavourite({ ...STOP, refId: 'trains:gare-de-belrive' });
  await saveFavourite({ ...STOP, refId: 'belrive:gare-de-belrive' });

  expect(await listFavourites()).toHaveLength(1);
});

it('replaces the location of Home', async () => {
  await saveFavourite(HOME);

  await saveFavourite({ ...HOME, to: STADIUM });

  expect(await listFavourites()).toMatchObject([{ refId: 'home', to: STADIUM }]);
});

it('renames a favourite and keeps its other settings', async () => {
  const { id } = await saveFavourite({ ...LINE, notify: true });

  await patchFavourite(id, { label: 'x'.repeat(40) });

  expect(await listFavourites()).toMatchObject([{ label: 'x'.repeat(40), notify: true }]);
});

it('removes a favourite, and accepts a repeated removal', async () => {
  const { id } = await saveFavourite(STOP);
  await deleteFavourite(id);

  expect((await deleteFavourite(id)).statusCode).toBe(204);
  expect(await listFavourites()).toEqual([]);
});

it.each([
  ['a label of 41 characters', { ...STOP, label: 'x'.repeat(41) }, 'invalid_request'],
  ['a blank label', { ...STOP, label: '  ' }, 'invalid_request'],
  ['a place without a location', { ...HOME, to: undefined }, 'invalid_request'],
  ['notifications on a place', { ...HOME, notify: true }, 'invalid_request'],
  ['an unknown stop', { ...STOP, refId: 'belrive:unknown' }, 'stop_not_found'],
  ['an unknown line', { ...LINE, refId: 'belrive:unknown' }, 'line_not_found'],
])('refuses %s', async (_name, body, expectedCode) => {
  expect((await saveFavourite(body)).code).toBe(expectedCode);
});

describe('with eight places', () => {
  beforeEach(async () => {
    for (const index of range(8)) await saveFavourite({ ...HOME, refId: `place-${index}` });
  });

  it('refuses a ninth', async () => {
    expect(await saveFavourite(HOME)).toMatchObject({
      code: 'too_many_favourites',
      parameters: { maxCount: 8 },
    });
    expect(await listFavourites()).toHaveLength(8);
  });

  it('still updates a saved one', async () => {
    const favourite = await saveFavourite({ ...HOME, refId: 'place-0', to: STADIUM });

    expect(favourite).toMatchObject({ to: STADIUM });
    expect(await listFavourites()).toHaveLength(8);
  });
});

it.each([STOP, LINE])('marks a $kind that has left the timetable', async (favourite) => {
  await context.database.insert(favourites).values({
    ...favourite,
    refId: 'belrive:removed',
    userId: traveller.userId,
    createdAt: clock.now(),
  });

  expect(await listFavourites()).toMatchObject([{ label: favourite.label, isAvailable: false }]);
});

it('lets no other user read, change or remove a favourite', async () => {
  const { id } = await saveFavourite(HOME);
  const otherTraveller = await signInTraveller(context);

  const patchResponse = await patchFavourite(id, { label: 'Changed' }, otherTraveller);
  await deleteFavourite(id, otherTraveller);

  expect(patchResponse.statusCode).toBe(404);
  expect(await listFavourites(otherTraveller)).toEqual([]);
  expect(await listFavourites()).toMatchObject([HOME]);
});
