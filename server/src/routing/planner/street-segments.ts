import { getDistanceMeters, type LatLon } from '../geo.ts';
import type { Direction, Ends } from '../streets/search-direction.ts';
import { WALK_SPEED_METERS_PER_SECOND } from '../streets/street-graph.ts';
import type { StreetPath } from '../streets/street-path.ts';
import type { LinkedPoint } from '../streets/street-targets.ts';
import {
  createItinerary,
  scheduleFrom,
  scheduleUntil,
  type Itinerary,
  type NamedPoint,
  type StreetSegment,
} from './itinerary.ts';
import { isNearTerm, type PlanRequest } from './plan-request.ts';
import type { Planner } from './planner.ts';
import { getMaxWalkSeconds, getWalkProfile } from './preferences.ts';

export type SegmentEnds = Ends<NamedPoint>;

export function getJourneyEnd(request: PlanRequest, direction: Direction): NamedPoint {
  return direction === 'forward' ? request.from : request.to;
}

export function findWalk(
  planner: Planner,
  { preferences }: PlanRequest,
  { from, to }: SegmentEnds,
  maxDurationSeconds = getMaxWalkSeconds(preferences),
): StreetSegment | null {
  const profile = getWalkProfile(preferences);
  const path = planner.streetRouter.findPath({ from, to, profile, maxDurationSeconds });
  return (
    path && { mode: 'walk', from, to, durationSeconds: path.durationSeconds, getPath: () => path }
  );
}

/** Returns null when either end is outside the street extract. */
export function findDrivingPath(
  planner: Planner,
  request: PlanRequest,
  { from, to }: SegmentEnds,
): StreetPath | null {
  const roadSpeeds = isNearTerm(request) ? request.roadSpeeds : null;
  return planner.streetRouter.findPath({ from, to, profile: 'car', roadSpeeds });
}

/**
 * Returns the path of a segment whose duration comes from a precomputed table. `ends` are the
 * linked points that the table was computed with.
 */
export function getKnownPath(planner: Planner, { from, to }: Ends<LinkedPoint>): StreetPath {
  // transfers.txt can declare a change between stops that no street joins.
  return (
    planner.streetRouter.findPath({ from, to, profile: from.profile }) ??
    createStraightPath(from, to)
  );
}

function createStraightPath(from: LatLon, to: LatLon): StreetPath {
  const distanceMeters = Math.round(getDistanceMeters(from, to));
  const durationSeconds = Math.round(distanceMeters / WALK_SPEED_METERS_PER_SECOND);
  return { durationSeconds, distanceMeters, geometry: [from, to], steps: [], isApproximate: true };
}

export function scheduleAtRequestedTime(
  { timeMode, time }: PlanRequest,
  segments: StreetSegment[],
): Itinerary {
  return createItinerary(
    timeMode === 'depart_at' ? scheduleFrom(time, segments) : scheduleUntil(time, segments),
  );
}
