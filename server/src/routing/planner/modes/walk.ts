import type { TargetWalk } from '../end-walks.ts';
import type { Itinerary } from '../itinerary.ts';
import type { PlanRequest } from '../plan-request.ts';
import type { Planner } from '../planner.ts';
import { getTransitModes } from '../preferences.ts';
import { isServedBy, type StopConnection } from '../stop-connection.ts';
import { findWalk, scheduleAtRequestedTime } from '../street-segments.ts';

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
  { timetable }: Planner,
  request: PlanRequest,
  stopWalks: TargetWalk[],
): StopConnection[] {
  const modes = getTransitModes(request.preferences);
  return stopWalks
    .filter(({ targetIndex }) => isServedBy(timetable, targetIndex, modes))
    .map(({ targetIndex, walk }) => ({
      stopIndex: targetIndex,
      durationSeconds: walk.durationSeconds,
      getSegments: () => [walk],
    }));
}
