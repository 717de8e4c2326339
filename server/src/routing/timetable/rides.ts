import type { LatLon } from '../geo.ts';
import type { RealtimeSnapshot } from './realtime-snapshot.ts';
import { describeTrip, getStopCall, type StopCall, type TripDescription } from './stop-calls.ts';
import { COORDINATE_SCALE, type Accessibility, type Pattern, type Timetable } from './timetable.ts';
import {
  findTripRun,
  getPatternStopIndexes,
  getRunStartTime,
  getScheduledProfile,
  getTripPattern,
  type TripRun,
} from './trip-runs.ts';

/** The part of a run between two positions of its pattern. */
export interface Ride extends TripRun {
  boardPosition: number;
  alightPosition: number;
}

interface RideDescription extends TripDescription {
  headsign: string;
  board: StopCall;
  alight: StopCall;
  intermediateCalls: StopCall[];
  /** Combines the vehicle, the boarding stop and the alighting stop. */
  accessibility: Accessibility;
}

/** Identifies a ride across region builds. */
interface RideReference {
  tripId: string;
  serviceDate: string;
  fromStopId: string;
  toStopId: string;
  /** Epoch seconds. Selects the visit when the trip serves `fromStopId` twice. */
  scheduledDeparture: number;
}

export function describeRide(
  timetable: Timetable,
  realtime: RealtimeSnapshot,
  ride: Ride,
): RideDescription {
  const trip = describeTrip(timetable, ride);
  const board = getStopCall(timetable, realtime, ride, ride.boardPosition);
  const alight = getStopCall(timetable, realtime, ride, ride.alightPosition);
  const intermediateCalls: StopCall[] = [];
  for (let position = ride.boardPosition + 1; position < ride.alightPosition; position++) {
    intermediateCalls.push(getStopCall(timetable, realtime, ride, position));
  }
  const accessibility = combineAccessibility([
    trip.vehicleAccessibility,
    board.stop.accessibility,
    alight.stop.accessibility,
  ]);
  return { ...trip, headsign: board.headsign, board, alight, intermediateCalls, accessibility };
}

function combineAccessibility(values: Accessibility[]): Accessibility {
  if (values.includes('inaccessible')) return 'inaccessible';
  return values.includes('unknown') ? 'unknown' : 'accessible';
}

export function getRideGeometry(timetable: Timetable, ride: Ride): LatLon[] {
  const pattern = getTripPattern(timetable, ride.tripIndex);
  return getPatternGeometry(timetable, pattern, ride.boardPosition, ride.alightPosition);
}

export function getPatternGeometry(
  { shapes }: Timetable,
  pattern: Pattern,
  fromPosition = 0,
  toPosition = pattern.stopCount - 1,
): LatLon[] {
  const points: LatLon[] = [];
  for (let row = pattern.stopOffset + fromPosition; row < pattern.stopOffset + toPosition; row++) {
    for (let index = shapes.hopStarts[row]!; index < shapes.hopEnds[row]!; index += 2) {
      const lat = shapes.coordinates[index]! / COORDINATE_SCALE;
      const lon = shapes.coordinates[index + 1]! / COORDINATE_SCALE;
      const previous = points.at(-1);
      if (previous?.lat !== lat || previous.lon !== lon) points.push({ lat, lon });
    }
  }
  return points;
}

/** Returns undefined when the timetable no longer has the ride. */
export function findRide(timetable: Timetable, reference: RideReference): Ride | undefined {
  const run = findTripRun(timetable, reference.tripId, reference.serviceDate);
  const fromStopIndex = timetable.stopIndexById.get(reference.fromStopId);
  const toStopIndex = timetable.stopIndexById.get(reference.toStopId);
  if (!run || toStopIndex === undefined) return undefined;

  const stopIndexes = getPatternStopIndexes(timetable, getTripPattern(timetable, run.tripIndex));
  const profile = getScheduledProfile(timetable, run.tripIndex);
  const departureOffset = reference.scheduledDeparture - getRunStartTime(timetable, run);
  const getTimeDifference = (ride: Ride): number =>
    Math.abs(profile[2 * ride.boardPosition + 1]! - departureOffset);
  return [...stopIndexes.keys()]
    .filter((position) => stopIndexes[position] === fromStopIndex)
    .map((boardPosition) => ({
      ...run,
      boardPosition,
      alightPosition: stopIndexes.indexOf(toStopIndex, boardPosition + 1),
    }))
    .filter((ride) => ride.alightPosition !== -1)
    .sort((a, b) => getTimeDifference(a) - getTimeDifference(b))[0];
}
