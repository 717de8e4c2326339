import type { TransitPath } from '../raptor/transit-query.ts';
import {
  createItinerary,
  scheduleFrom,
  type Itinerary,
  type PlannedLeg,
  type StreetSegment,
} from './itinerary.ts';
import { toSearchAxis, type PlanRequest } from './plan-request.ts';
import type { Planner } from './planner.ts';
import { getMaxWalkSeconds, getTransitModes, getWalkProfile } from './preferences.ts';
import type { StopConnections } from './stop-connection.ts';
import { getKnownPath } from './street-segments.ts';

const MIN_CHANGE_SECONDS = 120;

/** A half-open range of the search axis. */
export interface SearchWindow {
  startPosition: number;
  durationSeconds: number;
}

interface WindowResult {
  itineraries: Itinerary[];
  /** The itineraries that start after the window and end soonest, per number of changes. */
  itinerariesBeyond: Itinerary[];
}

export function searchTransitWindow(
  planner: Planner,
  request: PlanRequest,
  connections: StopConnections,
  window: SearchWindow,
): WindowResult {
  const { timeMode, preferences, realtime } = request;
  const { paths, pathsBeyondWindow } = planner.transitRouter.findPaths({
    ...connections,
    timeMode,
    time: toSearchAxis(timeMode, window.startPosition),
    windowSeconds: window.durationSeconds,
    modes: getTransitModes(preferences),
    isStepFree: preferences.stepFree,
    maxTransferWalkSeconds: getMaxWalkSeconds(preferences),
    minChangeSeconds: MIN_CHANGE_SECONDS,
    realtime,
  });
  const convertPath = (path: TransitPath): Itinerary =>
    toItinerary(planner, request, connections, path);
  return {
    itineraries: paths.map(convertPath),
    itinerariesBeyond: pathsBeyondWindow.map(convertPath),
  };
}

function toItinerary(
  planner: Planner,
  request: PlanRequest,
  { access, egress }: StopConnections,
  path: TransitPath,
): Itinerary {
  const { stops } = planner.timetable;
  const legs: PlannedLeg[] = scheduleFrom(
    path.departureTime,
    access[path.accessIndex]!.getSegments(),
  );
  path.rides.forEach((ride, index) => {
    const from = stops[ride.fromStopIndex]!;
    const to = stops[ride.toStopIndex]!;
    legs.push({
      mode: 'transit',
      ride,
      from,
      to,
      startTime: ride.departureTime,
      endTime: ride.arrivalTime,
    });

    const nextRide = path.rides[index + 1];
    const segments = nextRide
      ? [
          createChangeWalk(
            planner,
            request,
            [ride.toStopIndex, nextRide.fromStopIndex],
            path.transferWalkSeconds[index]!,
          ),
        ]
      : egress[path.egressIndex]!.getSegments();
    legs.push(...scheduleFrom(ride.arrivalTime, segments));
  });
  return createItinerary(legs);
}

function createChangeWalk(
  planner: Planner,
  { preferences }: PlanRequest,
  [fromStopIndex, toStopIndex]: [number, number],
  durationSeconds: number,
): StreetSegment {
  const { stops } = planner.timetable;
  const { points } = planner.stopTargets[getWalkProfile(preferences)];
  return {
    mode: 'walk',
    from: stops[fromStopIndex]!,
    to: stops[toStopIndex]!,
    durationSeconds,
    getPath: () =>
      getKnownPath(planner, { from: points[fromStopIndex]!, to: points[toStopIndex]! }),
  };
}
