import { range } from 'es-toolkit';
import { formatServiceDate } from './calendar.ts';
import {
  findLiveRow,
  RUN_STATUS,
  STOP_STATUS,
  type RealtimeSnapshot,
} from './realtime-snapshot.ts';
import { getString } from './string-table.ts';
import {
  ACCESSIBILITY_VALUES,
  type Accessibility,
  type Line,
  type Stop,
  type Timetable,
} from './timetable.ts';
import { getRunStartTime, getTripPattern, type TripRun } from './trip-runs.ts';

/** One run at one stop. Times are epoch seconds; without live data, expected equals scheduled. */
export interface StopCall extends TripRun {
  position: number;
  stopIndex: number;
  stop: Stop;
  stopSequence: number;
  headsign: string;
  scheduledArrival: number;
  scheduledDeparture: number;
  expectedArrival: number;
  expectedDeparture: number;
  platform: string | null;
  isPlatformChanged: boolean;
  isRealtime: boolean;
  /** The trip is cancelled or skips this stop. */
  isCancelled: boolean;
  isDeleted: boolean;
}

export interface TripDescription {
  tripId: string;
  /** `YYYY-MM-DD`. */
  serviceDate: string;
  feedId: string;
  line: Line;
  directionId: number;
  /** The train or service number. */
  tripShortName: string | null;
  vehicleAccessibility: Accessibility;
}

export function describeTrip(timetable: Timetable, run: TripRun): TripDescription {
  const { trips } = timetable;
  const pattern = getTripPattern(timetable, run.tripIndex);
  const line = timetable.lines[pattern.lineIndex]!;
  return {
    tripId: getString(trips.ids, run.tripIndex),
    serviceDate: formatServiceDate(run.serviceDay),
    feedId: timetable.feeds[line.feedIndex]!.id,
    line,
    directionId: pattern.directionId,
    tripShortName: timetable.texts[trips.shortNameIndexes[run.tripIndex]!]! || null,
    vehicleAccessibility: ACCESSIBILITY_VALUES[trips.accessibility[run.tripIndex]!]!,
  };
}

export function getStopCall(
  timetable: Timetable,
  realtime: RealtimeSnapshot,
  run: TripRun,
  position: number,
): StopCall {
  const startTime = getRunStartTime(timetable, run);
  const call = getScheduledCall(timetable, run, position, startTime);
  const row = findLiveRow(realtime, run);
  if (row === undefined) return call;

  const liveIndex = realtime.stopOffsets[row]! + position;
  const status = realtime.stopStatuses[liveIndex];
  call.expectedArrival = startTime + realtime.timeProfiles[2 * liveIndex]!;
  call.expectedDeparture = startTime + realtime.timeProfiles[2 * liveIndex + 1]!;
  call.platform = realtime.platformChanges.get(liveIndex) ?? call.platform;
  call.isPlatformChanged = call.stop.platform !== null && call.platform !== call.stop.platform;
  call.isCancelled =
    realtime.runStatuses[row] !== RUN_STATUS.running || status === STOP_STATUS.skipped;
  call.isDeleted = realtime.runStatuses[row] === RUN_STATUS.deleted;
  call.isRealtime = call.isCancelled || status === STOP_STATUS.predicted;
  return call;
}

/** Lists every call of `run`, indexed by position. */
export function listStopCalls(
  timetable: Timetable,
  realtime: RealtimeSnapshot,
  run: TripRun,
): StopCall[] {
  const { stopCount } = getTripPattern(timetable, run.tripIndex);
  return range(stopCount).map((position) => getStopCall(timetable, realtime, run, position));
}

function getScheduledCall(
  timetable: Timetable,
  { tripIndex, serviceDay }: TripRun,
  position: number,
  startTime: number,
): StopCall {
  const { trips, timeProfiles, stopLabels } = timetable;
  const { stopOffset } = getTripPattern(timetable, tripIndex);
  const stopIndex = timetable.patternStops.stopIndexes[stopOffset + position]!;
  const stop = timetable.stops[stopIndex]!;
  const profileIndex = trips.profileOffsets[tripIndex]! + 2 * position;
  const labelIndex = trips.labelOffsets[tripIndex]! + 2 * position;
  const scheduledArrival = startTime + timeProfiles[profileIndex]!;
  const scheduledDeparture = startTime + timeProfiles[profileIndex + 1]!;
  return {
    tripIndex,
    serviceDay,
    position,
    stopIndex,
    stop,
    stopSequence: stopLabels[labelIndex]!,
    headsign: timetable.texts[stopLabels[labelIndex + 1]!]!,
    scheduledArrival,
    scheduledDeparture,
    expectedArrival: scheduledArrival,
    expectedDeparture: scheduledDeparture,
    platform: stop.platform,
    isPlatformChanged: false,
    isRealtime: false,
    isCancelled: false,
    isDeleted: false,
  };
}
