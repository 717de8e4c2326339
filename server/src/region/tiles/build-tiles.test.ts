import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { tileIdToZxy, zxyToTileId } from 'pmtiles';
import { afterAll, describe, expect, it } from 'vitest';
import { createExtractBuilder } from '../osm/extract-builder.ts';
import { buildTiles } from './build-tiles.ts';
import { encodeArchive } from './encode-archive.ts';
import { openArchive, readArchive } from './read-archive.ts';

const outputDirectory = await mkdtemp(join(tmpdir(), 'vialo-tiles-'));
const basemapPath = join(outputDirectory, 'ready-made.pmtiles');
const readyMadeTile = { tileId: zxyToTileId(8, 129, 90), data: gzipSync('ready-made') };
const readyMadeArchive = encodeArchive({
  tiles: [readyMadeTile],
  bounds: [0, 45, 4, 49],
  metadata: {},
});

afterAll(() => rm(outputDirectory, { recursive: true }));

function createTown() {
  const { addElement, buildExtract } = createExtractBuilder();
  const street = { highway: 'residential', name: 'Rue Crébillon' };
  addElement({
    type: 'node',
    id: 1,
    lat: 47.001,
    lon: 2.003,
    tags: { place: 'town', name: 'Rezé' },
  });
  addElement({ type: 'node', id: 2, lat: 47.001, lon: 2.005 });
  addElement({ type: 'node', id: 3, lat: 47.002, lon: 2.005 });
  addElement({ type: 'way', id: 1, refs: [1, 2], tags: street });
  addElement({ type: 'way', id: 2, refs: [3, 2], tags: { ...street, cycleway: 'lane' } });
  addElement({ type: 'way', id: 3, refs: [1, 2, 3, 1], tags: { building: 'yes' } });
  addElement({ type: 'way', id: 4, refs: [3, 1, 2, 3], tags: { building: 'yes' } });
  addElement({ type: 'way', id: 5, refs: [1, 2, 3, 1], tags: { natural: 'water' } });
  addElement({ type: 'way', id: 6, refs: [1, 2, 3, 1], tags: { leisure: 'park' } });
  return buildExtract();
}

async function readLayers(fileName: string, zoom: number) {
  const { tiles } = await readArchive(join(outputDirectory, fileName));
  const tile = tiles.find(({ tileId }) => tileIdToZxy(tileId)[0] === zoom)!;
  return new VectorTile(new PbfReader(gunzipSync(tile.data))).layers;
}

describe('buildTiles', () => {
  it('writes features to the layers of the Protomaps schema', async () => {
    await buildTiles({ osm: createTown(), outputDirectory });

    const layers = await readLayers('basemap.pmtiles', 15);
    expect(Object.keys(layers).sort()).toEqual([
      'buildings',
      'landuse',
      'places',
      'roads',
      'water',
    ]);
    expect(layers.places!.feature(0).properties).toMatchObject({ kind: 'locality', name: 'Rezé' });
  });

  it('joins the ways of one street into one line', async () => {
    await buildTiles({ osm: createTown(), outputDirectory });

    const { roads } = await readLayers('basemap.pmtiles', 15);
    expect(roads!.feature(0).properties.name).toBe('Rue Crébillon');
    expect(
      roads!
        .feature(0)
        .loadGeometry()
        .map((line) => line.length),
    ).toEqual([3]);
  });

  it('omits details at low zoom levels', async () => {
    await buildTiles({ osm: createTown(), outputDirectory });

    expect(Object.keys(await readLayers('basemap.pmtiles', 8))).toEqual(['places']);
  });

  it('writes cycle paths to their own archive', async () => {
    await buildTiles({ osm: createTown(), outputDirectory });

    const layers = await readLayers('cycle-paths.pmtiles', 15);
    expect(layers.cycle_paths!.feature(0).properties).toEqual({ kind: 'lane' });
  });

  it('copies the zoom levels of a ready-made archive and builds the others', async () => {
    await writeFile(basemapPath, readyMadeArchive);

    await buildTiles({ osm: createTown(), basemapPath, outputDirectory });

    const path = join(outputDirectory, 'basemap.pmtiles');
    const { tiles } = await readArchive(path);
    expect(tiles[0]).toEqual(readyMadeTile);
    expect(await openArchive(await readFile(path)).getMetadata()).toMatchObject({
      overviewMaxZoom: 8,
    });
    expect(await readLayers('basemap.pmtiles', 15)).toHaveProperty('earth');
  });

  it('writes readable archives for a region without OSM data', async () => {
    await buildTiles({ osm: null, outputDirectory });

    expect(await readLayers('basemap.pmtiles', 0)).toEqual({});
    expect(await readLayers('cycle-paths.pmtiles', 0)).toEqual({});
  });

  it.each([
    ['another format', Buffer.alloc(200), /magic number/i],
    ['a truncated archive', readyMadeArchive.subarray(0, -1), /truncated/],
  ])('names basemapPath and the cause when it is %s', async (_, content, expectedCause) => {
    await writeFile(basemapPath, content);

    const result = buildTiles({ osm: null, basemapPath, outputDirectory });

    await expect(result).rejects.toThrow(`basemapPath="${basemapPath}"`);
    await expect(result).rejects.toThrow(expectedCause);
  });
});
