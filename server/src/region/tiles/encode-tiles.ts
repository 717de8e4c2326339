import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { groupBy } from 'es-toolkit';
import GeoJSONVT from 'geojson-vt';
import type { LegacyFeature } from 'geojson-vt';
import { zxyToTileId } from 'pmtiles';
import { MAX_ZOOM } from './tile.ts';
import type { FeatureClass, MapFeature, Tile } from './tile.ts';

const POINT_TYPE = 1;
const TILE_EXTENT = 4096;
/** Half a pixel of a 512-pixel tile. */
const SIMPLIFICATION_TOLERANCE = 4;

/** Returns every tile from `minZoom` to `MAX_ZOOM` that contains a feature. */
export function encodeTiles(features: MapFeature[], minZoom: number): Tile[] {
  // A tile is the concatenation of its layers, so only one layer's index is in memory at a time.
  const layerTiles = Object.entries(
    groupBy(features, (feature) => feature.featureClass.layer),
  ).flatMap(([layerName, layerFeatures]) => encodeLayer(layerName, layerFeatures, minZoom));
  return Object.values(groupBy(layerTiles, (tile) => tile.tileId)).map((layers) => ({
    tileId: layers[0]!.tileId,
    data: gzipSync(Buffer.concat(layers.map((layer) => layer.data))),
  }));
}

function encodeLayer(layerName: string, features: MapFeature[], minZoom: number): Tile[] {
  const groups = Object.values(
    groupBy(features, ({ featureClass }) => JSON.stringify(featureClass)),
  );
  const featureClasses = groups.map((group) => group[0]!.featureClass);
  const firstZoom = featureClasses.reduce((zoom, next) => Math.min(zoom, next.minZoom), MAX_ZOOM);
  const tileIndex = createTileIndex(groups);

  return tileIndex.tileCoords.flatMap(({ z, x, y }) => {
    if (z < minZoom || z < firstZoom) return [];
    const tileFeatures = tileIndex.getTile(z, x, y)?.features ?? [];
    const layer = { features: mergeFeatures(tileFeatures, featureClasses, z) };
    if (layer.features.length === 0) return [];
    const data = fromGeojsonVt({ [layerName]: layer }, { version: 2, extent: TILE_EXTENT });
    return { tileId: zxyToTileId(z, x, y), data };
  });
}

/** The ID of each indexed feature is the index of its group. */
function createTileIndex(groups: MapFeature[][]): GeoJSONVT {
  const features = groups.flatMap((group, id) =>
    group.map(({ geometry }) => ({ type: 'Feature' as const, id, geometry, properties: null })),
  );
  return new GeoJSONVT(
    { type: 'FeatureCollection', features },
    {
      extent: TILE_EXTENT,
      tolerance: SIMPLIFICATION_TOLERANCE,
      maxZoom: MAX_ZOOM,
      indexMaxZoom: MAX_ZOOM,
      indexMaxPoints: 0,
    },
  );
}

/** Merges the lines or polygons of one class into one feature, which stores its properties once. */
function mergeFeatures(
  features: LegacyFeature[],
  featureClasses: FeatureClass[],
  zoom: number,
): LegacyFeature[] {
  const mergedFeatures: LegacyFeature[] = [];
  const featuresByClass = new Map<FeatureClass, LegacyFeature>();
  for (const feature of features) {
    const featureClass = featureClasses[Number(feature.id)]!;
    if (zoom < featureClass.minZoom) continue;
    const target = featuresByClass.get(featureClass);
    if (target && target.type !== POINT_TYPE && feature.type === target.type) {
      target.geometry.push(...feature.geometry);
    } else {
      feature.tags = featureClass.properties;
      featuresByClass.set(featureClass, feature);
      mergedFeatures.push(feature);
    }
  }
  return mergedFeatures;
}
