import type { OsmTags } from '../osm/osm-extract.ts';
import { MAX_ZOOM } from './tile.ts';
import type { FeatureClass } from './tile.ts';

type KindRules = Map<string | undefined, { kind: string; minZoom: number }>;

const ROAD_RULES = createRules([
  ['highway', 5, 'motorway'],
  ['major_road', 6, 'trunk primary'],
  ['major_road', 9, 'secondary tertiary'],
  ['minor_road', 11, 'residential unclassified living_street road busway'],
  ['minor_road', 14, 'service'],
  ['path', 12, 'pedestrian'],
  ['path', 14, 'footway path cycleway steps track bridleway'],
]);
const RAILWAY_RULES = createRules([
  ['rail', 9, 'rail narrow_gauge'],
  ['rail', 13, 'tram light_rail subway funicular'],
]);
const AEROWAY_RULES = createRules([
  ['aeroway', 9, 'runway'],
  ['aeroway', 12, 'taxiway'],
]);
const WATERWAY_RULES = createRules([
  ['river', 7, 'river'],
  ['canal', 11, 'canal'],
  ['stream', 14, 'stream'],
]);
const PLACE_RULES = createRules([
  ['locality', 3, 'city'],
  ['locality', 7, 'town'],
  ['locality', 9, 'village'],
  ['locality', 13, 'hamlet'],
  ['macrohood', 11, 'suburb quarter'],
  ['neighbourhood', 13, 'neighbourhood'],
]);
const LANDUSE_RULES = createRules([
  ['park', 7, 'park garden recreation_ground village_green golf_course'],
  ['forest', 7, 'forest wood'],
  ['grass', 10, 'grass grassland meadow scrub heath wetland allotments'],
  ['farmland', 7, 'farmland orchard vineyard'],
  ['cemetery', 11, 'cemetery'],
  ['pitch', 13, 'pitch'],
  ['beach', 11, 'beach sand'],
  ['aerodrome', 9, 'aerodrome'],
]);

const BUILDING: FeatureClass = {
  layer: 'buildings',
  minZoom: MAX_ZOOM,
  properties: { kind: 'building' },
};
const CYCLEWAY_KEYS = ['cycleway', 'cycleway:both', 'cycleway:left', 'cycleway:right'];
const CYCLE_PATH_MIN_ZOOM = 9;

export function classifyPlace(tags: OsmTags): FeatureClass | undefined {
  const place = tags.name ? applyRules('places', PLACE_RULES, tags.place, tags) : undefined;
  return place && { ...place, properties: { ...place.properties, min_zoom: place.minZoom } };
}

export function classifyLine(tags: OsmTags): FeatureClass | undefined {
  if (tags.area === 'yes' || tags.indoor === 'yes') return undefined;
  if (tags.highway) return classifyRoad(tags.highway, tags);
  if (tags.tunnel && tags.tunnel !== 'no') return undefined;
  if (tags.waterway) return applyRules('water', WATERWAY_RULES, tags.waterway, tags);
  if (tags.aeroway) return applyRules('roads', AEROWAY_RULES, tags.aeroway);
  const railway = applyRules('roads', RAILWAY_RULES, tags.railway);
  return railway && tags.service ? { ...railway, minZoom: 14 } : railway;
}

export function classifyArea(tags: OsmTags): FeatureClass | undefined {
  if (tags.location === 'underground' || tags.tunnel === 'yes') return undefined;
  if (tags.building && tags.building !== 'no') return BUILDING;
  if (tags.natural === 'water' || tags.waterway === 'riverbank' || tags.landuse === 'reservoir') {
    return { layer: 'water', minZoom: 0, properties: { kind: 'water' } };
  }
  if (tags.highway === 'pedestrian' && (tags.area === 'yes' || tags.type === 'multipolygon')) {
    return { layer: 'landuse', minZoom: 13, properties: { kind: 'pedestrian' } };
  }
  const rule = [tags.leisure, tags.landuse, tags.natural, tags.aeroway]
    .map((value) => LANDUSE_RULES.get(value))
    .find(Boolean);
  return rule && { layer: 'landuse', minZoom: rule.minZoom, properties: { kind: rule.kind } };
}

/** A `track` is separated from motor traffic; a `lane` shares the carriageway. */
export function classifyCyclePath(tags: OsmTags): FeatureClass | undefined {
  const kind = getCyclePathKind(tags);
  return kind && { layer: 'cycle_paths', minZoom: CYCLE_PATH_MIN_ZOOM, properties: { kind } };
}

function getCyclePathKind(tags: OsmTags): 'track' | 'lane' | undefined {
  const roadKind = ROAD_RULES.get(tags.highway?.replace('_link', ''))?.kind;
  if (!roadKind || tags.area === 'yes' || tags.access === 'private') return undefined;
  if (tags.highway === 'cycleway') return 'track';
  if (roadKind === 'path' && tags.bicycle === 'designated') return 'track';
  const facilities = CYCLEWAY_KEYS.map((key) => tags[key]?.replace('opposite_', ''));
  if (facilities.includes('track')) return 'track';
  const isCycleStreet = tags.cyclestreet === 'yes' || tags.bicycle_road === 'yes';
  return facilities.includes('lane') || isCycleStreet ? 'lane' : undefined;
}

function classifyRoad(highway: string, tags: OsmTags): FeatureClass | undefined {
  // These ways duplicate the street beside them and would only add noise.
  if (tags.footway === 'sidewalk' || tags.footway === 'crossing') return undefined;
  const road = applyRules('roads', ROAD_RULES, highway.replace('_link', ''), tags);
  if (!road) return undefined;
  if (highway.endsWith('_link')) {
    return { ...road, minZoom: 11, properties: { ...road.properties, is_link: true } };
  }
  return highway === 'service' && tags.service ? { ...road, minZoom: MAX_ZOOM } : road;
}

function applyRules(
  layer: FeatureClass['layer'],
  rules: KindRules,
  tagValue: string | undefined,
  { name }: OsmTags = {},
): FeatureClass | undefined {
  const rule = rules.get(tagValue);
  if (!rule || !tagValue) return undefined;
  const properties = { kind: rule.kind, kind_detail: tagValue, ...(name && { name }) };
  return { layer, minZoom: rule.minZoom, properties };
}

function createRules(rows: [kind: string, minZoom: number, tagValues: string][]): KindRules {
  return new Map(
    rows.flatMap(([kind, minZoom, tagValues]) =>
      tagValues.split(' ').map((tagValue) => [tagValue, { kind, minZoom }] as const),
    ),
  );
}
