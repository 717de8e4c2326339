import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { encodeOsmPbf } from '../../../dev/demo-region/osm/encode-osm-pbf.ts';
import { getWayPaths } from './osm-extract.ts';
import { readOsm } from './read-osm.ts';

const directory = await mkdtemp(path.join(tmpdir(), 'vialo-osm-'));
const osmPath = path.join(directory, 'extract.osm.pbf');
const bytes = encodeOsmPbf({
  nodes: [
    { id: 9_000_000_000, lat: 47.5, lon: -1.5, tags: { name: 'Château' } },
    { id: 7, lat: 47.25, lon: -1.25 },
  ],
  ways: [{ id: 1, nodeIds: [7, 9_000_000_000], tags: { highway: 'path' } }],
});

afterAll(() => rm(directory, { recursive: true }));

it('reads ways and tags from a file with unsorted node IDs', async () => {
  await writeFile(osmPath, bytes);

  const osm = await readOsm(osmPath);

  expect(osm.taggedNodes).toMatchObject([{ nodeIndex: 1, tags: { name: 'Château' } }]);
  expect(getWayPaths(osm, osm.ways[0])).toEqual([
    [
      { lat: 47.25, lon: -1.25 },
      { lat: 47.5, lon: -1.5 },
    ],
  ]);
});

it.each([
  ['a truncated', bytes.subarray(0, -5)],
  ['a corrupt', Buffer.from(bytes).fill(0, bytes.length - 10)],
  ['an empty', ''],
  ['an XML', '<?xml version="1.0"?><osm/>'],
])('names %s file', async (_, content) => {
  await writeFile(osmPath, content);

  await expect(readOsm(osmPath)).rejects.toThrow(`osmPath="${osmPath}" is truncated, or is not`);
});

it('names a missing file', async () => {
  await expect(readOsm(path.join(directory, 'missing.pbf'))).rejects.toThrow(
    /missing\.pbf" cannot be read/,
  );
});
