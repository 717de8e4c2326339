import { SECONDS_PER_DAY } from './calendar.ts';
import { listPatternPositions, type PatternPosition } from './lookups.ts';
import { listExpectedRuns, type RealtimeSnapshot } from './realtime-snapshot.ts';
import type { Ride } from './rides.ts';
import { getStopCall, type StopCall } from './stop-calls.ts';
import { CAN_ALIGHT, CAN_BOARD, type Pattern, type Timetable } from './timetable.ts';
import { getPatternStopIndexes, getTripPattern, type TimeRange } from './trip-runs.ts';

export interface BoardQuery {
  event: 'departure' | 'arrival';
  stopIndexes: readonly number[];
  /** Epoch seconds. */
  fromTime: number;
  limit: number;
  /** How far after `fromTime` to look. The default is 7 days. */
  maxWaitSeconds?: number;
  includePattern?: (pattern: Pattern, position: number) => boolean;
  includeCall?: (call: StopCall) => boolean;
}

/** A busy stop fills its board from the first window; a weekly service needs the last. */
const WINDOW_ENDS_SECONDS = [900, 3600, 4 * 3600, SECONDS_PER_DAY, 7 * SECONDS_PER_DAY];
/** A later ride is no alternative, and its time alone could be read as one of another day. */
const MAX_NEXT_RIDE_WAIT_SECONDS = 3 * 3600;

export function getExpectedTime(call: StopCall, event: BoardQuery['event']): number {
  return event === 'departure' ? call.expectedDeparture : call.expectedArrival;
}

/** Lists the next calls by expected time, including cancelled ones. */
export function listBoardCalls(
  timetable: Timetable,
  realtime: RealtimeSnapshot,
  query: BoardQuery,
): StopCall[] {
  const flag = query.event === 'departure' ? CAN_BOARD : CAN_ALIGHT;
  const patternPositions = listPatternPositions(timetable, query.stopIndexes, flag).filter(
    ({ pattern, position }) => query.includePattern?.(pattern, position) ?? true,
  );
  const calls: StopCall[] = [];
  const endTime = query.fromTime + (query.maxWaitSeconds ?? Infinity);
  let fromTime = query.fromTime;
  for (const windowEndSeconds of WINDOW_ENDS_SECONDS) {
    if (calls.length >= query.limit || fromTime > endTime) break;
    const range = { fromTime, toTime: Math.min(endTime, query.fromTime + windowEndSeconds) };
    for (const patternPosition of patternPositions) {
      calls.push(...listCallsInRange(timetable, realtime, query, patternPosition, range));
    }
    fromTime = range.toTime + 1;
  }
  return calls
    .sort((a, b) => getExpectedTime(a, query.event) - getExpectedTime(b, query.event))
    .slice(0, query.limit);
}

/** Lists the later rides of the same line between the same two stations. */
export function listNextRides(
  timetable: Timetable,
  realtime: RealtimeSnapshot,
  ride: Ride,
  limit: number,
): Ride[] {
  const { lineIndex } = getTripPattern(timetable, ride.tripIndex);
  const board = getStopCall(timetable, realtime, ride, ride.boardPosition);
  const alight = getStopCall(timetable, realtime, ride, ride.alightPosition);
  const findAlight = (pattern: Pattern, boardPosition: number): number | undefined =>
    findAlightPosition(timetable, pattern, boardPosition, alight.stop.stationIndex);
  const createRide = ({ tripIndex, serviceDay, position }: StopCall): Ride => {
    const alightPosition = findAlight(getTripPattern(timetable, tripIndex), position)!;
    return { tripIndex, serviceDay, boardPosition: position, alightPosition };
  };
  return listBoardCalls(timetable, realtime, {
    event: 'departure',
    stopIndexes: timetable.stations[board.stop.stationIndex]!.stopIndexes,
    fromTime: board.expectedDeparture + 1,
    limit,
    maxWaitSeconds: MAX_NEXT_RIDE_WAIT_SECONDS,
    includePattern: (pattern, position) =>
      pattern.lineIndex === lineIndex && findAlight(pattern, position) !== undefined,
    includeCall: (call) =>
      !call.isCancelled &&
      !getStopCall(timetable, realtime, call, createRide(call).alightPosition).isCancelled,
  }).map(createRide);
}

/** Returns undefined when the pattern misses the station, or first returns to the boarding one. */
function findAlightPosition(
  timetable: Timetable,
  pattern: Pattern,
  boardPosition: number,
  stationIndex: number,
): number | undefined {
  const stopIndexes = getPatternStopIndexes(timetable, pattern);
  const getStationIndex = (position: number): number =>
    timetable.stops[stopIndexes[position]!]!.stationIndex;
  for (let position = boardPosition + 1; position < pattern.stopCount; position++) {
    const canAlight = timetable.patternStops.flags[pattern.stopOffset + position]! & CAN_ALIGHT;
    if (canAlight && getStationIndex(position) === stationIndex) return position;
    if (getStationIndex(position) === getStationIndex(boardPosition)) break;
  }
  return undefined;
}

function listCallsInRange(
  timetable: Timetable,
  realtime: RealtimeSnapshot,
  { event, includeCall }: BoardQuery,
  { pattern, position }: PatternPosition,
  range: TimeRange,
): StopCall[] {
  return listExpectedRuns(timetable, realtime, pattern, range)
    .map((run) => getStopCall(timetable, realtime, run, position))
    .filter((call) => {
      const time = getExpectedTime(call, event);
      const isInRange = time >= range.fromTime && time <= range.toTime;
      return isInRange && !call.isDeleted && (includeCall?.(call) ?? true);
    });
}
