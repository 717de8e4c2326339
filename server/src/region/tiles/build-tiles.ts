import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { OsmExtract } from '../osm/osm-extract.ts';
import { createEarthFeature, getCoverage } from './coverage.ts';
import { encodeArchive } from './encode-archive.ts';
import { encodeTiles } from './encode-tiles.ts';
import { getBasemapFeatures, getCyclePathFeatures } from './osm-features.ts';
import { readArchive } from './read-archive.ts';
import type { TileArchive } from './read-archive.ts';
import { getSeaFeatures } from './sea.ts';
import type { Bounds } from './tile.ts';

interface BuildTilesOptions {
  osm: OsmExtract | null;
  /** A ready-made Protomaps archive, whose zoom levels are copied instead of built. */
  basemapPath?: string | undefined;
  outputDirectory: string;
}

const ATTRIBUTION = '© OpenStreetMap contributors';
const WORLD_BOUNDS: Bounds = [-180, -85, 180, 85];

/** Writes `basemap.pmtiles` and `cycle-paths.pmtiles`. */
export async function buildTiles(options: BuildTilesOptions): Promise<void> {
  const { osm, basemapPath, outputDirectory } = options;
  const overview = basemapPath === undefined ? null : await readArchive(basemapPath);
  await writeFile(join(outputDirectory, 'basemap.pmtiles'), encodeBasemap(osm, overview));
  await writeFile(join(outputDirectory, 'cycle-paths.pmtiles'), encodeCyclePaths(osm));
}

function encodeBasemap(osm: OsmExtract | null, overview: TileArchive | null): Buffer {
  const coverage = osm ? getCoverage(osm) : [];
  const features = osm ? [...getSeaFeatures(osm, coverage), ...getBasemapFeatures(osm)] : [];
  if (!overview) {
    return encodeArchive({
      tiles: encodeTiles(features, 0),
      bounds: getExtractBounds(osm),
      metadata: { attribution: ATTRIBUTION },
    });
  }
  const earthFeatures = coverage.map(createEarthFeature);
  const detailTiles = encodeTiles([...earthFeatures, ...features], overview.maxZoom + 1);
  return encodeArchive({
    tiles: [...overview.tiles, ...detailTiles],
    bounds: overview.bounds,
    metadata: { attribution: ATTRIBUTION, overviewMaxZoom: overview.maxZoom, coverage },
  });
}

function encodeCyclePaths(osm: OsmExtract | null): Buffer {
  return encodeArchive({
    tiles: encodeTiles(osm ? getCyclePathFeatures(osm) : [], 0),
    bounds: getExtractBounds(osm),
    metadata: { attribution: ATTRIBUTION },
  });
}

function getExtractBounds(osm: OsmExtract | null): Bounds {
  if (!osm || osm.nodeLats.length === 0) return WORLD_BOUNDS;
  const getMinimum = (values: Float64Array): number => values.reduce((a, b) => Math.min(a, b));
  const getMaximum = (values: Float64Array): number => values.reduce((a, b) => Math.max(a, b));
  const { nodeLats, nodeLons } = osm;
  return [getMinimum(nodeLons), getMinimum(nodeLats), getMaximum(nodeLons), getMaximum(nodeLats)];
}
