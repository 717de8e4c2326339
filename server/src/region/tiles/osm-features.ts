import type { Position } from 'geojson';
import { splitWayAtGaps } from '../osm/osm-extract.ts';
import type { OsmExtract, OsmTags } from '../osm/osm-extract.ts';
import { classifyArea, classifyCyclePath, classifyLine, classifyPlace } from './feature-classes.ts';
import { isClosedPath, joinPaths } from './join-paths.ts';
import { assemblePolygons } from './multipolygons.ts';
import { getPositions, measureRing } from './ring-geometry.ts';
import { MAX_ZOOM } from './tile.ts';
import type { FeatureClass, MapFeature } from './tile.ts';

const METERS_PER_PIXEL_AT_ZOOM_0 = 55_000;
const MIN_AREA_SIDE_PIXELS = 4;
const MIN_LABELLED_AREA_SIDE_PIXELS = 50;

export function getBasemapFeatures(osm: OsmExtract): MapFeature[] {
  return [
    ...getWayAreas(osm),
    ...getRelationAreas(osm),
    ...getLines(osm, classifyLine),
    ...getPlaces(osm),
  ];
}

export function getCyclePathFeatures(osm: OsmExtract): MapFeature[] {
  return getLines(osm, classifyCyclePath);
}

function getPlaces(osm: OsmExtract): MapFeature[] {
  return osm.taggedNodes.flatMap(({ lat, lon, tags }) => {
    const featureClass = classifyPlace(tags);
    if (!featureClass) return [];
    return { featureClass, geometry: { type: 'Point', coordinates: [lon, lat] } };
  });
}

/** OSM splits a street wherever a tag changes. Joined again, it is long enough for its label. */
function getLines(
  osm: OsmExtract,
  classifyTags: (tags: OsmTags) => FeatureClass | undefined,
): MapFeature[] {
  const groups = new Map<string, { featureClass: FeatureClass; paths: number[][] }>();
  for (const way of osm.ways) {
    const featureClass = classifyTags(way.tags);
    if (!featureClass) continue;
    const key = JSON.stringify(featureClass);
    const group = groups.get(key) ?? { featureClass, paths: [] };
    group.paths.push(...splitWayAtGaps(way));
    groups.set(key, group);
  }
  return [...groups.values()].flatMap(({ featureClass, paths }) =>
    joinPaths(paths).map((path) => ({
      featureClass,
      geometry: { type: 'LineString', coordinates: getPositions(osm, path) },
    })),
  );
}

function getWayAreas(osm: OsmExtract): MapFeature[] {
  return osm.ways.flatMap(({ nodeIndexes, gapPositions, tags }) => {
    const featureClass = classifyArea(tags);
    const ring = gapPositions ? [...nodeIndexes, ...nodeIndexes.slice(0, 1)] : nodeIndexes;
    if (!featureClass || !isClosedPath(ring)) return [];
    return createAreaFeatures(featureClass, [getPositions(osm, ring)], tags);
  });
}

function getRelationAreas(osm: OsmExtract): MapFeature[] {
  return osm.relations.flatMap((relation) => {
    const featureClass = relation.tags.type === 'multipolygon' && classifyArea(relation.tags);
    if (!featureClass) return [];
    return assemblePolygons(osm, relation).flatMap((rings) =>
      createAreaFeatures(featureClass, rings, relation.tags),
    );
  });
}

/** Returns the polygon, from the zoom level at which it is visible, and its label if it has one. */
function createAreaFeatures(
  featureClass: FeatureClass,
  rings: Position[][],
  tags: OsmTags,
): MapFeature[] {
  const geometry = { type: 'Polygon', coordinates: rings } as const;
  if (featureClass.layer === 'buildings') return [{ featureClass, geometry }];

  const { squareMeters, centroid } = measureRing(rings[0]!);
  const visibleZoom = Math.min(MAX_ZOOM, getZoomForSide(squareMeters, MIN_AREA_SIDE_PIXELS));
  const minZoom = Math.max(featureClass.minZoom, visibleZoom);
  const area = { featureClass: { ...featureClass, minZoom }, geometry };
  const labelClass = classifyAreaLabel(featureClass, squareMeters, tags);
  if (!labelClass) return [area];
  return [area, { featureClass: labelClass, geometry: { type: 'Point', coordinates: centroid } }];
}

function classifyAreaLabel(
  { layer, properties }: FeatureClass,
  squareMeters: number,
  { name, water, waterway }: OsmTags,
): FeatureClass | undefined {
  const minZoom = getZoomForSide(squareMeters, MIN_LABELLED_AREA_SIDE_PIXELS);
  if (!name || minZoom > MAX_ZOOM) return undefined;
  if (properties.kind === 'park' || properties.kind === 'forest') {
    return { layer: 'pois', minZoom, properties: { kind: properties.kind, name } };
  }
  // A river is labelled along its centre line, since its centroid may be on land.
  const isLake = layer === 'water' && !waterway && water !== 'river' && water !== 'canal';
  return isLake ? { layer, minZoom, properties: { kind: 'lake', name } } : undefined;
}

/** Returns the first zoom level at which a square of that area is `sidePixels` wide. */
function getZoomForSide(squareMeters: number, sidePixels: number): number {
  return Math.ceil(Math.log2((METERS_PER_PIXEL_AT_ZOOM_0 * sidePixels) / Math.sqrt(squareMeters)));
}
