import { getDistanceMeters, getPointAt } from '../../routing/geo.ts';
import type { LatLon } from '../../routing/geo.ts';
import { createSpatialIndex } from '../../routing/streets/spatial-index.ts';
import type { SpatialIndex } from '../../routing/streets/spatial-index.ts';
import type { GeocodingData, NamedLocation, StreetPoints } from './geocoding-data.ts';
import { findClosestHouseNumber, getHouseNumberKey } from './house-numbers.ts';

export type StreetData = Pick<GeocodingData, 'streets' | 'addresses' | 'streetSamples'>;

/** Finds a house number in a street, or the closest that exists. No position is interpolated. */
export function findAddressInStreet(
  data: StreetData,
  streetIndex: number,
  houseNumberKey: string,
): { address: NamedLocation; isExact: boolean } | null {
  const { streetOffsets, houseNumbers } = data.addresses;
  const firstIndex = streetOffsets[streetIndex]!;
  const candidates = houseNumbers.slice(firstIndex, streetOffsets[streetIndex + 1]);
  const position = findClosestHouseNumber(candidates, houseNumberKey);
  if (position === -1) return null;
  return {
    address: getAddress(data, firstIndex + position),
    isExact: getHouseNumberKey(candidates[position]!) === houseNumberKey,
  };
}

export function findNearestAddress(
  data: StreetData,
  point: LatLon,
  radiusMeters: number,
): NamedLocation | null {
  const index = findNearestStreetPoint(data.addresses, point, radiusMeters);
  return index === -1 ? null : getAddress(data, index);
}

export function findNearestStreet(
  data: StreetData,
  point: LatLon,
  radiusMeters: number,
): NamedLocation | null {
  const { streetIndexes, coordinates } = data.streetSamples;
  const index = findNearestStreetPoint(data.streetSamples, point, radiusMeters);
  return index === -1
    ? null
    : { ...data.streets[streetIndexes[index]!]!, ...getPointAt(coordinates, index) };
}

/** Returns the index of the nearest point within `radiusMeters` of `center`, or -1. */
export function findNearestIndex(
  spatialIndex: SpatialIndex,
  getPoint: (index: number) => LatLon,
  center: LatLon,
  radiusMeters: number,
): number {
  let nearestIndex = -1;
  let nearestMeters = radiusMeters;
  for (const index of spatialIndex.findItems(center, radiusMeters)) {
    const distanceMeters = getDistanceMeters(center, getPoint(index));
    if (distanceMeters <= nearestMeters) {
      nearestIndex = index;
      nearestMeters = distanceMeters;
    }
  }
  return nearestIndex;
}

function findNearestStreetPoint(
  points: StreetPoints,
  center: LatLon,
  radiusMeters: number,
): number {
  const getPoint = (index: number): LatLon => getPointAt(points.coordinates, index);
  return findNearestIndex(
    createSpatialIndex(points.spatialIndexData),
    getPoint,
    center,
    radiusMeters,
  );
}

function getAddress({ streets, addresses }: StreetData, addressIndex: number): NamedLocation {
  const street = streets[addresses.streetIndexes[addressIndex]!]!;
  const houseNumber = addresses.houseNumbers[addressIndex]!;
  return {
    ...street,
    ...getPointAt(addresses.coordinates, addressIndex),
    id: `${street.id}:${getHouseNumberKey(houseNumber)}`,
    kind: 'address',
    name: `${houseNumber} ${street.name}`,
  };
}
