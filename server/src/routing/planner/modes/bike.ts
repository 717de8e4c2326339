import { getDistanceMeters } from '../../geo.ts';
import type { Itinerary, NamedPoint, SharingStation, StreetSegment } from '../itinerary.ts';
import type { PlanRequest } from '../plan-request.ts';
import type { Planner } from '../planner.ts';
import { getTransitModes, getWalkProfile } from '../preferences.ts';
import type { Direction } from '../station-network.ts';
import { isServedBy, type StopConnection } from '../stop-connection.ts';
import {
  createKnownWalk,
  getKnownPath,
  orderEnds,
  scheduleAtRequestedTime,
  type TargetWalk,
} from '../street-segments.ts';
import { canRent, canReturn, findStationWalk } from './sharing-stations.ts';

/** Below this, unlocking and docking take longer than the ride saves. */
const MIN_RIDE_METERS = 600;
const UNLOCK_AND_DOCK_SECONDS = 90;
const STRAIGHT_LINE_METERS_PER_SECOND = 3.2;

/** The walk between each end of the journey and its dock. */
export type DockWalks = Record<Direction, TargetWalk | undefined>;

export function findDockWalks(planner: Planner, request: PlanRequest): DockWalks {
  const findDockWalk = (direction: Direction): TargetWalk | undefined =>
    findStationWalk(planner, request, direction, {
      stations: request.bikeStations,
      network: planner.getBikeNetwork(request.bikeStations),
      isUsable: (station) =>
        direction === 'forward' ? canRent(request, station) : canReturn(request, station),
      metersPerSecond: STRAIGHT_LINE_METERS_PER_SECOND,
    });
  return { forward: findDockWalk('forward'), reverse: findDockWalk('reverse') };
}

export function findDirectBike(
  planner: Planner,
  request: PlanRequest,
  { forward, reverse }: DockWalks,
): Itinerary | null {
  if (!forward || !reverse) return null;
  const from = request.bikeStations[forward.targetIndex]!;
  const to = request.bikeStations[reverse.targetIndex]!;
  if (!isUsefulRide(request, from, to)) return null;
  const path = planner.streetRouter.findPath({ from, to, profile: 'bike' });
  if (!path) return null;
  const durationSeconds = path.durationSeconds + UNLOCK_AND_DOCK_SECONDS;
  const ride: StreetSegment = { mode: 'bike', from, to, durationSeconds, getPath: () => path };
  return scheduleAtRequestedTime(request, [forward.walk, ride, reverse.walk]);
}

/** Finds the fastest walk, ride and walk between one end of the journey and each stop. */
export function findBikeConnections(
  planner: Planner,
  request: PlanRequest,
  direction: Direction,
  dockWalk: TargetWalk,
): StopConnection[] {
  const { bikeStations, preferences } = request;
  const network = planner.getBikeNetwork(bikeStations);
  const connectionsByStop = new Map<number, StopConnection>();

  for (const reached of network.getStationsInBikeRange(dockWalk.targetIndex, direction)) {
    const station = bikeStations[reached.targetIndex]!;
    const ends = orderEnds(direction, bikeStations[dockWalk.targetIndex]!, station);
    if (!isUsefulRide(request, ends.from, ends.to)) continue;
    const ride: StreetSegment = {
      mode: 'bike',
      from: ends.from,
      to: ends.to,
      durationSeconds: reached.durationSeconds + UNLOCK_AND_DOCK_SECONDS,
      getPath: () => getKnownPath(planner, 'bike', ends),
    };

    for (const stopWalk of network.getStopsInWalkRange(
      reached.targetIndex,
      getWalkProfile(preferences),
    )) {
      const stopIndex = stopWalk.targetIndex;
      const durationSeconds =
        dockWalk.walk.durationSeconds + ride.durationSeconds + stopWalk.durationSeconds;
      if (durationSeconds >= (connectionsByStop.get(stopIndex)?.durationSeconds ?? Infinity))
        continue;
      const getSegments = (): StreetSegment[] => {
        const walkEnds = orderEnds<NamedPoint>(
          direction,
          station,
          planner.timetable.stops[stopIndex]!,
        );
        const segments = [
          dockWalk.walk,
          ride,
          createKnownWalk(planner, request, walkEnds, stopWalk.durationSeconds),
        ];
        return direction === 'forward' ? segments : segments.reverse();
      };
      connectionsByStop.set(stopIndex, { stopIndex, durationSeconds, getSegments });
    }
  }

  const modes = getTransitModes(preferences);
  return [...connectionsByStop.values()].filter(({ stopIndex }) =>
    isServedBy(planner.timetable, stopIndex, modes),
  );
}

function isUsefulRide(request: PlanRequest, from: SharingStation, to: SharingStation): boolean {
  return (
    canRent(request, from) &&
    canReturn(request, to) &&
    getDistanceMeters(from, to) >= MIN_RIDE_METERS
  );
}
