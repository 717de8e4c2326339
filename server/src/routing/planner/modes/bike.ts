import { getDistanceMeters } from '../../geo.ts';
import type { ReachedTarget } from '../../streets/street-router.ts';
import type { EndWalks, TargetWalk } from '../end-walks.ts';
import type { Itinerary, NamedPoint, SharingStation, StreetSegment } from '../itinerary.ts';
import type { PlanRequest } from '../plan-request.ts';
import type { Planner } from '../planner.ts';
import { getTransitModes, getWalkProfile } from '../preferences.ts';
import { orderEnds, type Direction } from '../../streets/search-direction.ts';
import { isServedBy, type StopConnection } from '../stop-connection.ts';
import { getKnownPath, scheduleAtRequestedTime } from '../street-segments.ts';
import { canRent, canReturn, findStationWalk } from './sharing-stations.ts';

/** Below this, unlocking and docking take longer than the ride saves. */
const MIN_RIDE_METERS = 600;
const UNLOCK_AND_DOCK_SECONDS = 90;
const STRAIGHT_LINE_METERS_PER_SECOND = 3.2;

/** The walk between each end of the journey and its dock. */
export type DockWalks = Record<Direction, TargetWalk | undefined>;

/** From one end of the journey: a walk to a dock, a ride to a second dock, and a walk to a stop. */
interface BikeFeeder {
  dockWalk: TargetWalk;
  ride: ReachedTarget;
  stopWalk: ReachedTarget;
  durationSeconds: number;
}

export function findDockWalks(
  planner: Planner,
  request: PlanRequest,
  endWalks: Record<Direction, EndWalks>,
): DockWalks {
  const findDockWalk = (direction: Direction): TargetWalk | undefined =>
    findStationWalk(planner, request, direction, {
      stations: request.bikeStations,
      walks: endWalks[direction].bikeStations,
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
  const feedersByStop = new Map<number, BikeFeeder>();

  for (const ride of network.getStationsInBikeRange(dockWalk.targetIndex, direction)) {
    const { from, to } = orderEnds(direction, dockWalk.targetIndex, ride.targetIndex);
    if (!isUsefulRide(request, bikeStations[from]!, bikeStations[to]!)) continue;
    const dockedSeconds =
      dockWalk.walk.durationSeconds + ride.durationSeconds + UNLOCK_AND_DOCK_SECONDS;
    for (const stopWalk of network.getStopsInWalkRange(
      ride.targetIndex,
      getWalkProfile(preferences),
    )) {
      const durationSeconds = dockedSeconds + stopWalk.durationSeconds;
      if (
        durationSeconds < (feedersByStop.get(stopWalk.targetIndex)?.durationSeconds ?? Infinity)
      ) {
        feedersByStop.set(stopWalk.targetIndex, { dockWalk, ride, stopWalk, durationSeconds });
      }
    }
  }

  const modes = getTransitModes(preferences);
  return [...feedersByStop]
    .filter(([stopIndex]) => isServedBy(planner.timetable, stopIndex, modes))
    .map(([stopIndex, feeder]) => ({
      stopIndex,
      durationSeconds: feeder.durationSeconds,
      getSegments: () => createFeederSegments(planner, request, direction, feeder),
    }));
}

function createFeederSegments(
  planner: Planner,
  { bikeStations, preferences }: PlanRequest,
  direction: Direction,
  { dockWalk, ride, stopWalk }: BikeFeeder,
): StreetSegment[] {
  const profile = getWalkProfile(preferences);
  const network = planner.getBikeNetwork(bikeStations);
  const bikePoints = network.getTargets('bike').points;
  const stationPoint = network.getTargets(profile).points[ride.targetIndex]!;
  const stopPoint = planner.stopTargets[profile].points[stopWalk.targetIndex]!;
  const station = bikeStations[ride.targetIndex]!;
  const segments: StreetSegment[] = [
    dockWalk.walk,
    {
      mode: 'bike',
      ...orderEnds(direction, bikeStations[dockWalk.targetIndex]!, station),
      durationSeconds: ride.durationSeconds + UNLOCK_AND_DOCK_SECONDS,
      getPath: () =>
        getKnownPath(
          planner,
          orderEnds(direction, bikePoints[dockWalk.targetIndex]!, bikePoints[ride.targetIndex]!),
        ),
    },
    {
      mode: 'walk',
      ...orderEnds<NamedPoint>(direction, station, planner.timetable.stops[stopWalk.targetIndex]!),
      durationSeconds: stopWalk.durationSeconds,
      getPath: () => getKnownPath(planner, orderEnds(direction, stationPoint, stopPoint)),
    },
  ];
  return direction === 'forward' ? segments : segments.reverse();
}

function isUsefulRide(request: PlanRequest, from: SharingStation, to: SharingStation): boolean {
  return (
    canRent(request, from) &&
    canReturn(request, to) &&
    getDistanceMeters(from, to) >= MIN_RIDE_METERS
  );
}
