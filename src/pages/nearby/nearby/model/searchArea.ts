import { getDistanceMeters, METERS_PER_DEGREE, type MapBounds, type MapPoint } from '@/shared/map';

export interface SearchArea extends MapPoint {
  radiusMeters: number;
}

const MIN_RADIUS_METERS = 2048;
const GRID_STEPS_PER_RADIUS = 3;
/** Covers the distance from the viewport's centre to the nearest grid point. */
const RADIUS_MARGIN_FACTOR = 1.4;

/**
 * Returns a circle that contains `bounds`. It is snapped to a grid, so that a small pan reuses the
 * cached response and the request does not carry the traveller's exact position.
 */
export function getSearchArea(center: MapPoint, bounds?: MapBounds): SearchArea {
  const cornerDistances = getCorners(bounds).map((corner) => getDistanceMeters(center, corner));
  const neededMeters = Math.max(0, ...cornerDistances) * RADIUS_MARGIN_FACTOR;
  const radiusMeters = Math.max(MIN_RADIUS_METERS, 2 ** Math.ceil(Math.log2(neededMeters)));
  const stepDegrees = radiusMeters / GRID_STEPS_PER_RADIUS / METERS_PER_DEGREE;
  const snapToGrid = (degrees: number): number =>
    Number((Math.round(degrees / stepDegrees) * stepDegrees).toFixed(5));
  return { lat: snapToGrid(center.lat), lon: snapToGrid(center.lon), radiusMeters };
}

function getCorners(bounds: MapBounds | undefined): MapPoint[] {
  if (!bounds) return [];
  const { south, west, north, east } = bounds;
  return [south, north].flatMap((lat) => [west, east].map((lon) => ({ lat, lon })));
}
