import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { MINIMAL_FEED } from '../../test/support/gtfs-feed.ts';
import { buildRegion } from './build-region.ts';
import { readRegionConfig } from './region-config.ts';
import { loadRegion } from './region-file.ts';

const CONFIG = {
  name: 'Testville',
  timeZone: 'Europe/Paris',
  currency: 'EUR',
  center: { lat: 47, lon: 2 },
  feeds: [{ id: 'city', gtfsPath: 'feed' }],
};

let directory;
const getPath = (...segments) => path.join(directory, ...segments);

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'vialo-region-'));
  await mkdir(getPath('feed'));
  for (const [fileName, lines] of Object.entries(MINIMAL_FEED))
    await writeFile(getPath('feed', fileName), lines.join('\n'));
});

afterEach(() => rm(directory, { recursive: true }));

async function runBuild(overrides = {}, prefix = '') {
  await writeFile(getPath('region.json'), prefix + JSON.stringify({ ...CONFIG, ...overrides }));
  return buildRegion(await readRegionConfig(getPath('region.json')), getPath('output'), () => {});
}

describe('region build', () => {
  it('loads with its typed arrays on shared memory', async () => {
    await runBuild();

    const { timetable } = await loadRegion(getPath('output'));

    expect(timetable.trips.startSeconds.buffer).toBeInstanceOf(SharedArrayBuffer);
  });

  it('reports the date range of each feed', async () => {
    const { feeds } = await runBuild();

    expect(feeds).toMatchObject([
      { firstServiceDate: '2020-01-01', lastServiceDate: '2099-12-31' },
    ]);
  });

  it('reports the stops that have no street', async () => {
    const { unlinkedStops } = await runBuild();

    expect(unlinkedStops.map(({ id }) => id)).toEqual(['city:A', 'city:B', 'city:C']);
  });

  it('leaves the previous build intact when a feed is unusable', async () => {
    await runBuild();
    await rm(getPath('feed', 'stops.txt'));

    await expect(runBuild({ name: 'Renamed' })).rejects.toThrow('stops.txt');

    expect((await loadRegion(getPath('output'))).name).toBe('Testville');
  });

  it('leaves other files in the output directory', async () => {
    await mkdir(getPath('output'));
    await writeFile(getPath('output', 'notes.txt'), 'keep');

    await runBuild();

    expect(await readFile(getPath('output', 'notes.txt'), 'utf8')).toBe('keep');
  });
});

describe('region.json', () => {
  it('may start with a byte order mark', async () => {
    await runBuild({}, '\uFEFF');

    expect((await loadRegion(getPath('output'))).name).toBe('Testville');
  });

  it.each([
    ['timeZone', { timeZone: 'Paris' }],
    ['osmpath', { osmpath: 'city.osm.pbf' }],
    ['distinct IDs', { feeds: [...CONFIG.feeds, ...CONFIG.feeds] }],
    ['feedId', { liveSources: { gtfsRealtime: [{ feedId: 'other' }] } }],
  ])('is refused with a message that names %s', async (expected, overrides) => {
    await expect(runBuild(overrides)).rejects.toThrow(expected);
  });
});
