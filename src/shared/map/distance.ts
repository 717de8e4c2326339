import type { MapPoint } from './mapTypes';

export const METERS_PER_DEGREE = 111_195;

/** Equirectangular approximation, which is accurate enough within a region. */
export function getDistanceMeters(from: MapPoint, to: MapPoint): number {
  const lonScale = Math.cos((((from.lat + to.lat) / 2) * Math.PI) / 180);
  return Math.hypot(to.lat - from.lat, (to.lon - from.lon) * lonScale) * METERS_PER_DEGREE;
}
