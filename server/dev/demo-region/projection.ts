import {
  getMetersPerDegreeLon,
  METERS_PER_DEGREE_LAT,
  type LatLon,
} from '../../src/routing/geo.ts';
import { CITY_CENTER, RIVER } from './definition/geography.ts';
import type { Point } from './layout/vector.ts';

/** A line must be subdivided to this length before projection, to follow the warp smoothly. */
export const MAX_SEGMENT_METERS = 55;

function getMeanderOffset(x: number): number {
  return 340 * Math.sin(x / 1050 - 0.9) + 620 * Math.sin(x / 3300 + 0.2);
}

function warpPoint({ x, y }: Point): Point {
  const riverDistance = y - RIVER.origin.y;
  const meanderSlope = getMeanderOffset(x + 0.5) - getMeanderOffset(x - 0.5);
  // Displacing x against the slope rotates the blocks along the banks instead of shearing them.
  const rotationOffset = -meanderSlope * riverDistance * Math.exp(-((riverDistance / 1400) ** 2));
  const meanderOffset = getMeanderOffset(x) * Math.exp(-((riverDistance / 3200) ** 2));
  return {
    x: x + rotationOffset + 38 * Math.sin(y / 470 + x / 1300) + 7 * Math.sin(y / 140 - x / 310),
    y: y + meanderOffset + 30 * Math.sin(x / 430 - y / 1100 + 2) + 6 * Math.sin(x / 150 + y / 290),
  };
}

const WARPED_ORIGIN = warpPoint({ x: 0, y: 0 });

/** Applies one smooth warp to the flat layout, so that the river meanders and streets curve. */
export function projectPoint(point: Point): LatLon {
  const { x, y } = warpPoint(point);
  return {
    lat: CITY_CENTER.lat + (y - WARPED_ORIGIN.y) / METERS_PER_DEGREE_LAT,
    lon: CITY_CENTER.lon + (x - WARPED_ORIGIN.x) / getMetersPerDegreeLon(CITY_CENTER.lat),
  };
}
