import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { buildApp } from '../../src/app.ts';
import { buildRegion } from '../../src/region/build-region.ts';
import { loadRegion } from '../../src/region/region-file.ts';
import { MINIMAL_FEED, STOP_TIMES_HEADER } from '../support/gtfs-feed.ts';
import { signInTraveller } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const { context } = await createTestApp();
const { headers } = await signInTraveller(context);
const directory = await mkdtemp(join(tmpdir(), 'vialo-update-'));
afterAll(() => rm(directory, { recursive: true }));

/** Builds over the previous region, and starts an instance on the same database. */
async function deployFeed(changedFiles = {}) {
  for (const [name, lines] of Object.entries({ ...MINIMAL_FEED, ...changedFiles }))
    await writeFile(join(directory, name), lines.join('\n'));
  const feeds = [{ id: 'city', gtfsPath: directory, isCoach: false }];
  await buildRegion({ ...context.region, feeds }, directory, () => {});
  return buildApp({ ...context, region: await loadRegion(directory) });
}

async function listFavourites(instance) {
  return (await instance.inject({ url: '/favourites', headers })).json().favourites;
}

const oldInstance = await deployFeed();
for (const [kind, refId] of [
  ['stop', 'city:A'],
  ['stop', 'city:B'],
  ['line', 'city:L1'],
])
  await oldInstance.inject({
    method: 'POST',
    url: '/favourites',
    headers,
    body: { kind, refId, label: refId },
  });
const newInstance = await deployFeed({
  'trips.txt': ['route_id,service_id,trip_id', 'L1,daily,t2'],
  'stop_times.txt': [STOP_TIMES_HEADER, 't2,09:00:00,09:00:00,B,1', 't2,09:10:00,09:10:00,C,2'],
});

it('keeps every favourite, and marks the stop that left the timetable', async () => {
  expect(await listFavourites(newInstance)).toMatchObject([
    { refId: 'city:A', isAvailable: false },
    { refId: 'city:B', isAvailable: true, to: { lat: 47.01 } },
    { refId: 'city:L1', isAvailable: true },
  ]);
});

it('serves the previous timetable from an instance that has not restarted', async () => {
  expect((await listFavourites(oldInstance)).map(({ isAvailable }) => isAvailable)).toEqual([
    true,
    true,
    true,
  ]);
});
