import type { Itinerary } from '../itinerary.ts';
import type { PlanRequest } from '../plan-request.ts';
import type { Planner } from '../planner.ts';
import { getTransitModes, getWalkProfile } from '../preferences.ts';
import type { Direction } from '../station-network.ts';
import { isServedBy, type StopConnection } from '../stop-connection.ts';
import { findTargetWalks, findWalk, scheduleAtRequestedTime } from '../street-segments.ts';

export function findDirectWalk(planner: Planner, request: PlanRequest): Itinerary | null {
  const walk = findWalk(planner, request, request);
  // An itinerary needs a leg, also when the origin is the destination.
  return (
    walk &&
    scheduleAtRequestedTime(request, [
      { ...walk, durationSeconds: Math.max(1, walk.durationSeconds) },
    ])
  );
}

export function findWalkConnections(
  planner: Planner,
  request: PlanRequest,
  direction: Direction,
): StopConnection[] {
  const { timetable, stopTargets } = planner;
  const modes = getTransitModes(request.preferences);
  const targets = stopTargets[getWalkProfile(request.preferences)];
  return findTargetWalks(planner, request, direction, { points: timetable.stops, targets })
    .filter(({ targetIndex }) => isServedBy(timetable, targetIndex, modes))
    .map(({ targetIndex, walk }) => ({
      stopIndex: targetIndex,
      durationSeconds: walk.durationSeconds,
      getSegments: () => [walk],
    }));
}
