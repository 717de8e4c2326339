import { createExtractBuilder } from '../osm/extract-builder.ts';
import { findFeatures, removeNearbyDuplicates } from '../osm/features.ts';
import type { OsmFeature } from '../osm/features.ts';
import type { OsmExtract, OsmTags } from '../osm/osm-extract.ts';
import { findPoiFeatures } from '../osm/points-of-interest.ts';
import { findNearestAddress, findNearestStreet } from './addresses.ts';
import type { StreetData } from './addresses.ts';
import { buildStreets } from './build-streets.ts';
import type { GeocodingData, NamedLocation } from './geocoding-data.ts';
import { createLocalityFinder, isTown } from './localities.ts';
import type { LocalityFinder } from './localities.ts';

const IMPORTANCE_BY_PLACE_TYPE = new Map([
  ['city', 1],
  ['town', 0.9],
  ['village', 0.8],
  ['suburb', 0.5],
  ['quarter', 0.45],
  ['island', 0.45],
  ['neighbourhood', 0.2],
  ['hamlet', 0.25],
]);
const POI_IMPORTANCE = { base: 0.05, landmark: 0.4, wikipedia: 0.3 };
const ALIAS_KEYS = [
  'alt_name',
  'short_name',
  'official_name',
  'loc_name',
  'old_name',
  'name:en',
  'name:fr',
];
const TOWN_DUPLICATE_RADIUS_METERS = 2000;
const POI_ADDRESS_RADIUS_METERS = 12;
const POI_STREET_RADIUS_METERS = 150;

export function buildGeocodingData(osm: OsmExtract | null): GeocodingData {
  const extract = osm ?? createExtractBuilder().buildExtract();
  const findLocality = createLocalityFinder(extract);
  const streetData = buildStreets(extract, findLocality);
  return {
    ...streetData,
    towns: buildTowns(extract, findLocality),
    pointsOfInterest: buildPointsOfInterest(extract, findLocality, streetData),
  };
}

function buildTowns(osm: OsmExtract, findLocality: LocalityFinder): NamedLocation[] {
  const features = findFeatures(
    osm,
    (tags) => tags.name !== undefined && IMPORTANCE_BY_PLACE_TYPE.has(tags.place ?? ''),
  );
  const towns = features.map(({ id, lat, lon, tags }): NamedLocation => ({
    id,
    kind: 'town',
    name: tags.name!,
    locality: isTown(tags) ? null : findLocality({ lat, lon }),
    lat,
    lon,
    importance: IMPORTANCE_BY_PLACE_TYPE.get(tags.place!)!,
    aliases: getAliases(tags),
  }));
  towns.sort((left, right) => right.importance - left.importance);
  return removeNearbyDuplicates(towns, TOWN_DUPLICATE_RADIUS_METERS);
}

function buildPointsOfInterest(
  osm: OsmExtract,
  findLocality: LocalityFinder,
  streetData: StreetData,
): NamedLocation[] {
  return findPoiFeatures(osm).map((poi) => ({
    id: poi.id,
    kind: 'poi',
    name: poi.name,
    locality: findLocality(poi),
    lat: poi.lat,
    lon: poi.lon,
    importance:
      POI_IMPORTANCE.base +
      (poi.isLandmark ? POI_IMPORTANCE.landmark : 0) +
      (poi.tags.wikipedia === undefined ? 0 : POI_IMPORTANCE.wikipedia),
    aliases: getAliases(poi.tags),
    keywords: poi.type === 'yes' ? undefined : poi.type,
    category: poi.category,
    address: getPoiAddress(poi, streetData),
  }));
}

function getAliases(tags: OsmTags): string[] {
  const names = new Set(ALIAS_KEYS.flatMap((key) => tags[key]?.split(';') ?? []));
  return [...names].filter((name) => name !== tags.name);
}

function getPoiAddress(poi: OsmFeature, streetData: StreetData): string | undefined {
  const { tags } = poi;
  const street = tags['addr:street'] ?? tags['contact:street'];
  const houseNumber = tags['addr:housenumber'] ?? tags['contact:housenumber'];
  if (street !== undefined) return houseNumber === undefined ? street : `${houseNumber} ${street}`;
  const nearest =
    findNearestAddress(streetData, poi, POI_ADDRESS_RADIUS_METERS) ??
    findNearestStreet(streetData, poi, POI_STREET_RADIUS_METERS);
  return nearest?.name;
}
