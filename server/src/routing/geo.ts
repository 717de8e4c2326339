import { meanBy, round } from 'es-toolkit';

export interface LatLon {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** The precision of OpenStreetMap, about 1 cm. */
const COORDINATE_DECIMALS = 7;

export const METERS_PER_DEGREE_LAT = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

export function getMetersPerDegreeLon(lat: number): number {
  return METERS_PER_DEGREE_LAT * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: LatLon, to: LatLon): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getPathLengthMeters(path: readonly LatLon[]): number {
  let lengthMeters = 0;
  for (let index = 1; index < path.length; index++) {
    lengthMeters += getDistanceMeters(path[index - 1]!, path[index]!);
  }
  return lengthMeters;
}

/** Returns the bearing in [0, 360), clockwise from north, for points a few kilometres apart. */
export function getBearingDegrees(from: LatLon, to: LatLon): number {
  const east = (to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return (Math.atan2(east, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}

export function interpolatePoint(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

export function getCentroid(points: readonly LatLon[]): LatLon {
  const getMean = (axis: keyof LatLon): number =>
    round(
      meanBy(points, (point) => point[axis]),
      COORDINATE_DECIMALS,
    );
  return { lat: getMean('lat'), lon: getMean('lon') };
}

/** `coordinates` holds latitudes and longitudes, interleaved. */
export function getPointAt(coordinates: Float64Array, index: number): LatLon {
  return { lat: coordinates[2 * index]!, lon: coordinates[2 * index + 1]! };
}
