import { differenceBy } from 'es-toolkit';
import { getDistanceMeters } from '../../geo.ts';
import type { StreetPath } from '../../streets/street-path.ts';
import type { TransitMode } from '../../timetable/timetable.ts';
import type { Itinerary, StreetSegment } from '../itinerary.ts';
import { isNearTerm, type PlanRequest } from '../plan-request.ts';
import type { Planner } from '../planner.ts';
import { getTransitModes } from '../preferences.ts';
import { orderEnds, type Direction } from '../../streets/search-direction.ts';
import { isServedBy, type StopConnection } from '../stop-connection.ts';
import {
  findDrivingPath,
  getJourneyEnd,
  scheduleAtRequestedTime,
  type SegmentEnds,
} from '../street-segments.ts';

const WAIT_SECONDS = 5 * 60;
/** Time between the drop-off and the departure, to find the platform. */
const BOARDING_SECONDS = 5 * 60;
const MIN_RIDE_METERS = 500;
const MAX_FEEDER_RIDE_SECONDS = 30 * 60;
// Without these limits the taxi, being fastest, would cover nearly the whole journey.
const MAX_SECONDS_PAST_NEAREST_STATION = 3 * 60;
const MAX_FEEDER_SHARE = 1 / 3;

export function findDirectTaxi(planner: Planner, request: PlanRequest): Itinerary | null {
  const path = findDrivingPath(planner, request, request);
  if (!path || path.distanceMeters < MIN_RIDE_METERS) return null;
  return scheduleAtRequestedTime(request, [
    createTaxiSegment(request, path.durationSeconds, () => path),
  ]);
}

/** Finds taxi rides between one end of the journey and the nearest stations. A bus stop is no station. */
export function findTaxiConnections(
  planner: Planner,
  request: PlanRequest,
  direction: Direction,
): StopConnection[] {
  const modes = getTransitModes(request.preferences).filter((mode) => mode !== 'bus');
  const connections = findStationRides(planner, request, direction, modes);
  const maxSeconds =
    Math.min(...connections.map(({ durationSeconds }) => durationSeconds)) +
    MAX_SECONDS_PAST_NEAREST_STATION;
  return connections.filter(({ durationSeconds }) => durationSeconds <= maxSeconds);
}

/** Finds taxi rides between one end and the railway stations near it that `known` does not reach. */
export function findRailTaxiConnections(
  planner: Planner,
  request: PlanRequest,
  direction: Direction,
  known: StopConnection[],
): StopConnection[] {
  if (!request.preferences.modes.includes('train')) return [];
  const point = getJourneyEnd(request, direction);
  const maxMeters = MAX_FEEDER_SHARE * getDistanceMeters(request.from, request.to);
  const connections = findStationRides(planner, request, direction, ['train']).filter(
    ({ stopIndex }) => getDistanceMeters(point, planner.timetable.stops[stopIndex]!) <= maxMeters,
  );
  return differenceBy(connections, known, ({ stopIndex }) => stopIndex);
}

function findStationRides(
  { timetable, streetRouter, stopTargets }: Planner,
  request: PlanRequest,
  direction: Direction,
  modes: TransitMode[],
): StopConnection[] {
  const point = getJourneyEnd(request, direction);
  const search = streetRouter.searchTargets({
    point,
    direction,
    targets: stopTargets.car,
    maxDurationSeconds: MAX_FEEDER_RIDE_SECONDS,
    roadSpeeds: isNearTerm(request) ? request.roadSpeeds : null,
  });
  return search.reachedTargets
    .filter(({ targetIndex }) => isServedBy(timetable, targetIndex, modes))
    .map(({ targetIndex: stopIndex, durationSeconds }) => {
      const ends = orderEnds(direction, point, timetable.stops[stopIndex]!);
      const segment = createTaxiSegment(ends, durationSeconds, () => search.getPath(stopIndex));
      const marginSeconds = direction === 'forward' ? BOARDING_SECONDS : 0;
      return {
        stopIndex,
        durationSeconds: segment.durationSeconds + marginSeconds,
        getSegments: () => [segment],
      };
    });
}

function createTaxiSegment(
  { from, to }: SegmentEnds,
  driveSeconds: number,
  getPath: () => StreetPath,
): StreetSegment {
  return {
    mode: 'taxi',
    from,
    to,
    waitSeconds: WAIT_SECONDS,
    durationSeconds: WAIT_SECONDS + driveSeconds,
    getPath,
  };
}
