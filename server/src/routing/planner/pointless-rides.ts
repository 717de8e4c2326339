import {
  createItinerary,
  scheduleFrom,
  type Itinerary,
  type PlannedLeg,
  type StreetSegment,
} from './itinerary.ts';
import type { PlanRequest } from './plan-request.ts';
import type { Planner } from './planner.ts';
import { getMaxWalkSeconds } from './preferences.ts';
import { findWalk } from './street-segments.ts';

/** A walk that is as fast as a one-stop ride together with the walks before and after it. */
interface Bypass {
  firstLegIndex: number;
  legCount: number;
  walk: StreetSegment;
}

export function hasPointlessRide(
  planner: Planner,
  request: PlanRequest,
  { legs }: Itinerary,
): boolean {
  return legs.some((_, legIndex) => findBypass(planner, request, legs, legIndex) !== null);
}

/**
 * Replaces each pointless ride between two other rides with its walk, if the walk limit allows.
 * The router takes such a ride when the walk is longer than its precomputed footpaths.
 */
export function replacePointlessRides(
  planner: Planner,
  request: PlanRequest,
  itinerary: Itinerary,
): Itinerary {
  const { legs } = itinerary;
  const middleRides = legs.filter((leg) => leg.mode === 'transit').slice(1, -1);
  for (const ride of middleRides) {
    const bypass = findBypass(planner, request, legs, legs.indexOf(ride));
    if (!bypass || bypass.walk.durationSeconds > getMaxWalkSeconds(request.preferences)) continue;
    const { firstLegIndex, legCount, walk } = bypass;
    const walkLegs = scheduleFrom(legs[firstLegIndex - 1]!.endTime, [walk]);
    const remainingLegs = legs.toSpliced(firstLegIndex, legCount, ...walkLegs);
    return replacePointlessRides(planner, request, createItinerary(remainingLegs));
  }
  return itinerary;
}

function findBypass(
  planner: Planner,
  request: PlanRequest,
  legs: PlannedLeg[],
  legIndex: number,
): Bypass | null {
  const leg = legs[legIndex]!;
  if (leg.mode !== 'transit' || leg.ride.alightPosition - leg.ride.boardPosition > 1) return null;
  const firstLegIndex = legs[legIndex - 1]?.mode === 'walk' ? legIndex - 1 : legIndex;
  const lastLegIndex = legs[legIndex + 1]?.mode === 'walk' ? legIndex + 1 : legIndex;
  const { from, startTime } = legs[firstLegIndex]!;
  const { to, endTime } = legs[lastLegIndex]!;
  const walk = findWalk(planner, request, { from, to }, endTime - startTime);
  return walk && { firstLegIndex, legCount: lastLegIndex - firstLegIndex + 1, walk };
}
