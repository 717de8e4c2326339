import { getDistanceMeters } from '../geo.ts';
import type { CrossingCounter } from './segment-set.ts';
import { WALK_SPEED_METERS_PER_SECOND } from './street-graph.ts';
import type { StreetPath } from './street-path.ts';
import type { LinkedPoint } from './street-targets.ts';

const DETOUR_FACTOR = 1.3;
// Points this close share a pavement, so a path by way of the street's centre line would be longer.
const MAX_ADJACENT_METERS = 10;

/**
 * Returns the straight walk between two points when the street graph cannot describe that walk.
 * Two points inside the extract get null, even if no street joins them.
 */
export function findStraightWalk(
  from: LinkedPoint,
  to: LinkedPoint,
  countRiverCrossings: CrossingCounter,
): StreetPath | null {
  const straightMeters = getDistanceMeters(from, to);
  const isApproximate = straightMeters > MAX_ADJACENT_METERS;
  if (isApproximate && !from.isOutsideExtract && !to.isOutsideExtract) return null;
  if (countRiverCrossings(from, to) % 2 === 1) return null;
  const distanceMeters = straightMeters * (isApproximate ? DETOUR_FACTOR : 1);
  return {
    durationSeconds: Math.round(distanceMeters / WALK_SPEED_METERS_PER_SECOND),
    distanceMeters: Math.round(distanceMeters),
    geometry: [from, to].map(({ lat, lon }) => ({ lat, lon })),
    steps: [],
    isApproximate,
  };
}
