import { minBy } from 'es-toolkit';

import type { Leg } from '@/shared/api';
import type { Position } from '@/shared/device';
import { getEpochMs } from '@/shared/lib';

import { getLegPath } from './legPath';
import { projectOntoSegments } from './polylinePath';
import type { RoutePoint } from './routePoint';

const ROUTE_TOLERANCE_METERS = 50;
const DEFAULT_ACCURACY_METERS = 30;

/** One second of disagreement with the expected progress costs as much as half a metre of offset. */
const TIME_COST_METERS_PER_MS = 0.5 / 1000;

export interface PositionFix extends Position {
  timeMs: number;
}

interface MatchConstraints {
  firstLegIndex: number;
  /** The journey's time at the point where the traveller is expected to be. */
  expectedTimeMs: number;
  /** How far beyond `expectedTimeMs` the traveller can have advanced. */
  maxLeadMs: number;
}

/** A later scheduled leg that has not departed cannot be the current one, nor can any leg after it. */
function countReachableLegs(legs: Leg[], firstLegIndex: number, timeMs: number): number {
  const index = legs.findIndex(
    (leg, legIndex) => legIndex > firstLegIndex && leg.transit && getEpochMs(leg.startAt) > timeMs,
  );
  return index === -1 ? legs.length : index;
}

/**
 * Returns the point of the journey that best explains `fix`, or undefined when it is off the route.
 * Where the route overlaps itself, the time cost selects the pass.
 */
export function matchPosition(
  legs: Leg[],
  fix: PositionFix,
  { firstLegIndex, expectedTimeMs, maxLeadMs }: MatchConstraints,
): RoutePoint | undefined {
  const toleranceMeters = ROUTE_TOLERANCE_METERS + (fix.accuracyMeters ?? DEFAULT_ACCURACY_METERS);
  const candidates = legs
    .slice(firstLegIndex, countReachableLegs(legs, firstLegIndex, fix.timeMs))
    .flatMap((leg, index) => {
      const path = getLegPath(leg);
      return projectOntoSegments(path.vertices, fix)
        .filter(({ offsetMeters }) => offsetMeters <= toleranceMeters)
        .map((projection) => ({
          ...projection,
          legIndex: firstLegIndex + index,
          leadMs: path.getTimeMs(projection.distanceMeters) - expectedTimeMs,
        }));
    })
    .filter(({ leadMs }) => leadMs <= maxLeadMs);
  const best = minBy(
    candidates,
    ({ offsetMeters, leadMs }) => offsetMeters + Math.abs(leadMs) * TIME_COST_METERS_PER_MS,
  );
  return best && { legIndex: best.legIndex, distanceMeters: best.distanceMeters };
}
