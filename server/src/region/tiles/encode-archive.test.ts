import { gzipSync } from 'node:zlib';
import { tileIdToZxy } from 'pmtiles';
import { describe, expect, it } from 'vitest';
import { encodeArchive } from './encode-archive.ts';
import { openArchive } from './read-archive.ts';

function createArchive(tileIds: number[]) {
  const tiles = tileIds.map((tileId) => ({ tileId, data: gzipSync(`tile ${tileId}`) }));
  return openArchive(
    encodeArchive({ tiles, bounds: [-1.6, 47.1, -1.4, 47.3], metadata: { a: 1 } }),
  );
}

async function readTile(archive: ReturnType<typeof createArchive>, tileId: number) {
  const response = await archive.getZxy(...tileIdToZxy(tileId));
  return response && Buffer.from(response.data).toString();
}

describe('encodeArchive', () => {
  it('stores the bounds, zoom range and metadata', async () => {
    const archive = createArchive([30, 1]);

    expect(await archive.getHeader()).toMatchObject({
      minZoom: 1,
      maxZoom: 3,
      minLon: -1.6,
      maxLat: 47.3,
    });
    expect(await archive.getMetadata()).toEqual({ a: 1 });
  });

  it('finds tiles through leaf directories when the root cannot list them all', async () => {
    const archive = createArchive(Array.from({ length: 2500 }, (_, index) => index * 500_000));

    expect((await archive.getHeader()).leafDirectoryLength).toBeGreaterThan(0);
    for (const tileId of [0, 499_500_000, 500_000_000, 1_249_500_000]) {
      expect(await readTile(archive, tileId)).toBe(`tile ${tileId}`);
    }
  });

  it('has no data for a tile that was not stored', async () => {
    expect(await readTile(createArchive([1, 3]), 2)).toBeUndefined();
  });
});
