import { memoize, minBy } from 'es-toolkit';
import { getCentroid, getDistanceMeters, interpolatePoint } from '../../routing/geo.ts';
import type { LatLon } from '../../routing/geo.ts';
import { buildSpatialIndexData } from '../../routing/streets/spatial-index.ts';
import { findFeatures, getFeatureId } from '../osm/features.ts';
import { getWayPaths } from '../osm/osm-extract.ts';
import type { OsmExtract, OsmTags } from '../osm/osm-extract.ts';
import { getRoadClass, isOneOf } from '../osm/way-tags.ts';
import type { GeocodingData, NamedLocation, StreetPoints } from './geocoding-data.ts';
import { getHouseNumberKey } from './house-numbers.ts';
import type { LocalityFinder } from './localities.ts';
import { getNameKey } from './text.ts';

interface Address extends LatLon {
  houseNumber: string;
}

/** All ways and addresses that share a street name in one town. */
interface StreetGroup {
  id: string;
  name: string;
  locality: string | null;
  samples: LatLon[];
  addressesByKey: Map<string, Address>;
}

const SAMPLE_INTERVAL_METERS = 30;
const EXCLUDED_ROAD_CLASSES = ['motorway', 'platform', 'bus_stop', 'proposed', 'construction'];
const MIN_IMPORTANCE = 0.3;
const MAX_IMPORTANCE = 0.5;
const POINT_COUNT_AT_MAX_IMPORTANCE = 200;

export function buildStreets(
  osm: OsmExtract,
  findLocality: LocalityFinder,
): Pick<GeocodingData, 'streets' | 'addresses' | 'streetSamples'> {
  const groups = groupByStreet(osm, findLocality);
  const addresses = groups.map((group) => [...group.addressesByKey.values()]);
  return {
    streets: groups.map(toStreet),
    addresses: {
      ...buildStreetPoints(addresses),
      houseNumbers: addresses.flat().map((address) => address.houseNumber),
    },
    streetSamples: buildStreetPoints(groups.map((group) => group.samples)),
  };
}

function groupByStreet(osm: OsmExtract, findLocality: LocalityFinder): StreetGroup[] {
  const groups = new Map<string, StreetGroup>();
  const getKey = memoize(getNameKey);
  function getGroup(name: string, point: LatLon): StreetGroup {
    const locality = findLocality(point);
    const id = `street:${getKey(locality ?? '')}:${getKey(name)}`;
    const group = groups.get(id) ?? {
      id,
      name,
      locality,
      samples: [],
      addressesByKey: new Map<string, Address>(),
    };
    groups.set(id, group);
    return group;
  }

  for (const way of osm.ways.filter(({ tags }) => isNamedStreet(tags))) {
    for (const samples of getWayPaths(osm, way).map(samplePath)) {
      getGroup(way.tags.name!, samples[samples.length >> 1]!).samples.push(...samples);
    }
  }
  for (const address of findAddresses(osm)) {
    const { addressesByKey } = getGroup(address.streetName, address);
    const key = getHouseNumberKey(address.houseNumber);
    if (!addressesByKey.has(key)) addressesByKey.set(key, address);
  }
  return [...groups.values()];
}

function isNamedStreet(tags: OsmTags): boolean {
  if (tags.name === undefined) return false;
  return tags.highway === undefined
    ? tags.place === 'square'
    : !isOneOf(getRoadClass(tags), EXCLUDED_ROAD_CLASSES);
}

function findAddresses(osm: OsmExtract): (Address & { streetName: string })[] {
  const streetNamesByFeatureId = new Map<string, string | undefined>();
  for (const { tags, members } of osm.relations) {
    if (!isOneOf(tags.type, ['associatedStreet', 'street'])) continue;
    for (const { type, ref } of members)
      streetNamesByFeatureId.set(getFeatureId(type, ref), tags.name);
  }
  return findFeatures(osm, (tags) => tags['addr:housenumber'] !== undefined).flatMap(
    ({ id, lat, lon, tags }) => {
      const streetName =
        streetNamesByFeatureId.get(id) ?? tags['addr:street'] ?? tags['addr:place'];
      if (streetName === undefined) return [];
      return tags['addr:housenumber']!.split(/[;,]/)
        .map((houseNumber) => ({ lat, lon, streetName, houseNumber: houseNumber.trim() }))
        .filter(({ houseNumber }) => /^\d/.test(houseNumber));
    },
  );
}

/** Samples the middles of equal intervals, so that no sample lies on a junction of two streets. */
function samplePath(path: readonly LatLon[]): LatLon[] {
  return path.slice(1).flatMap((to, index) => {
    const from = path[index]!;
    const length = Math.floor(getDistanceMeters(from, to) / SAMPLE_INTERVAL_METERS) + 1;
    return Array.from({ length }, (_, position) =>
      interpolatePoint(from, to, (position + 0.5) / length),
    );
  });
}

function toStreet({ id, name, locality, samples, addressesByKey }: StreetGroup): NamedLocation {
  // The centroid of a curved street is not on it.
  const points = samples.length > 0 ? samples : [...addressesByKey.values()];
  const centroid = getCentroid(points);
  const { lat, lon } = minBy(points, (point) => getDistanceMeters(point, centroid))!;
  const size = Math.min(1, (samples.length + addressesByKey.size) / POINT_COUNT_AT_MAX_IMPORTANCE);
  // A name that only addresses carry is often a misspelling of a mapped street.
  const importance =
    samples.length > 0 ? MIN_IMPORTANCE + size * (MAX_IMPORTANCE - MIN_IMPORTANCE) : 0;
  return { id, kind: 'street', name, locality, lat, lon, importance };
}

function buildStreetPoints(pointsByStreet: readonly LatLon[][]): StreetPoints {
  const points = pointsByStreet.flat();
  const streetOffsets = new Int32Array(pointsByStreet.length + 1);
  const streetIndexes = new Int32Array(points.length);
  pointsByStreet.forEach(({ length }, streetIndex) => {
    streetOffsets[streetIndex + 1] = streetOffsets[streetIndex]! + length;
    streetIndexes.fill(streetIndex, streetOffsets[streetIndex], streetOffsets[streetIndex + 1]);
  });
  return {
    streetOffsets,
    streetIndexes,
    coordinates: new Float64Array(points.flatMap(({ lat, lon }) => [lat, lon])),
    spatialIndexData: buildSpatialIndexData(points.length, (index) => [points[index]!]),
  };
}
