import Flatbush from 'flatbush';
import { getMetersPerDegreeLon, METERS_PER_DEGREE_LAT } from '../geo.ts';
import type { LatLon } from '../geo.ts';

export interface SpatialIndex {
  /** Returns the items whose bounding box meets the square around `center`. */
  findItems: (center: LatLon, radiusMeters: number) => number[];
}

/** Serializes an index of the bounding box of each item's points. */
export function buildSpatialIndexData(
  itemCount: number,
  getItemPoints: (itemIndex: number) => readonly LatLon[],
): Uint8Array {
  if (itemCount === 0) return new Uint8Array();
  const index = new Flatbush(itemCount);
  for (let itemIndex = 0; itemIndex < itemCount; itemIndex++) {
    const points = getItemPoints(itemIndex);
    const lats = points.map((point) => point.lat);
    const lons = points.map((point) => point.lon);
    index.add(Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats));
  }
  index.finish();
  return new Uint8Array(index.data);
}

export function createSpatialIndex(data: Uint8Array): SpatialIndex {
  if (data.length === 0) return { findItems: () => [] };
  const index = Flatbush.from(data.buffer, data.byteOffset);
  return {
    findItems({ lat, lon }, radiusMeters) {
      const latRadius = radiusMeters / METERS_PER_DEGREE_LAT;
      const lonRadius = radiusMeters / getMetersPerDegreeLon(lat);
      return index.search(lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius);
    },
  };
}

export function createPointIndex(points: readonly LatLon[]): SpatialIndex {
  return createSpatialIndex(buildSpatialIndexData(points.length, (index) => [points[index]!]));
}
