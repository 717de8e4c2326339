import { findLowerBound } from './binary-search.ts';
import {
  formatServiceTime,
  getServiceDayOrigin,
  isServiceActive,
  parseServiceDate,
  SECONDS_PER_DAY,
} from './calendar.ts';
import { findStringIndex } from './string-table.ts';
import type { Feed, Pattern, Timetable } from './timetable.ts';

/** One trip on one service day. */
export interface TripRun {
  tripIndex: number;
  serviceDay: number;
}

export interface ScheduledRun extends TripRun {
  /** Scheduled first departure in epoch seconds. */
  startTime: number;
}

/** Epoch seconds, both inclusive. */
export interface TimeRange {
  fromTime: number;
  toTime: number;
}

const MAX_UTC_OFFSET_SECONDS = 14 * 3600;

/** Returns the ID of one departure of a frequency-based trip. */
export function formatFrequencyTripId(tripId: string, startSeconds: number): string {
  return `${tripId}@${formatServiceTime(startSeconds)}`;
}

export function getTripPattern(timetable: Timetable, tripIndex: number): Pattern {
  return timetable.patterns[timetable.trips.patternIndexes[tripIndex]!]!;
}

export function getPatternStopIndexes(
  { patternStops }: Pick<Timetable, 'patternStops'>,
  { stopOffset, stopCount }: Pattern,
): Int32Array {
  return patternStops.stopIndexes.subarray(stopOffset, stopOffset + stopCount);
}

function getPatternFeed(timetable: Timetable, pattern: Pattern): Feed {
  return timetable.feeds[timetable.lines[pattern.lineIndex]!.feedIndex]!;
}

export function getScheduledProfile(timetable: Timetable, tripIndex: number): Int32Array {
  const offset = timetable.trips.profileOffsets[tripIndex]!;
  const { stopCount } = getTripPattern(timetable, tripIndex);
  return timetable.timeProfiles.subarray(offset, offset + 2 * stopCount);
}

export function getRunStartTime(timetable: Timetable, { tripIndex, serviceDay }: TripRun): number {
  const { timeZone } = getPatternFeed(timetable, getTripPattern(timetable, tripIndex));
  return getServiceDayOrigin(timeZone, serviceDay) + timetable.trips.startSeconds[tripIndex]!;
}

export function isTripActive(timetable: Timetable, tripIndex: number, serviceDay: number): boolean {
  const service = timetable.services[timetable.trips.serviceIndexes[tripIndex]!]!;
  return isServiceActive(service, serviceDay);
}

/** Returns undefined when the trip is unknown or does not run on `serviceDate` (`YYYY-MM-DD`). */
export function findTripRun(
  timetable: Timetable,
  tripId: string,
  serviceDate: string,
): TripRun | undefined {
  const tripIndex = findStringIndex(timetable.trips.ids, tripId);
  const serviceDay = parseServiceDate(serviceDate);
  if (tripIndex === undefined || serviceDay === undefined) return undefined;
  return isTripActive(timetable, tripIndex, serviceDay) ? { tripIndex, serviceDay } : undefined;
}

/** Lists the runs of `pattern` that are scheduled to be under way at some time in the range. */
export function listPatternRuns(
  timetable: Timetable,
  pattern: Pattern,
  { fromTime, toTime }: TimeRange,
): ScheduledRun[] {
  const { startSeconds, profileOffsets } = timetable.trips;
  const { firstTripIndex } = pattern;
  const endTripIndex = firstTripIndex + pattern.tripCount;
  const feed = getPatternFeed(timetable, pattern);
  const minStartTime = fromTime - pattern.maxDurationSeconds;
  const minOrigin = minStartTime - startSeconds[endTripIndex - 1]! - MAX_UTC_OFFSET_SECONDS;
  const maxOrigin = toTime - startSeconds[firstTripIndex]! + MAX_UTC_OFFSET_SECONDS;
  const firstDay = Math.max(feed.firstServiceDay, Math.ceil(minOrigin / SECONDS_PER_DAY));
  const lastDay = Math.min(feed.lastServiceDay, Math.floor(maxOrigin / SECONDS_PER_DAY));

  const runs: ScheduledRun[] = [];
  for (let serviceDay = firstDay; serviceDay <= lastDay; serviceDay++) {
    const origin = getServiceDayOrigin(feed.timeZone, serviceDay);
    let tripIndex = findLowerBound(
      firstTripIndex,
      endTripIndex,
      (index) => origin + startSeconds[index]! >= minStartTime,
    );
    for (; tripIndex < endTripIndex && origin + startSeconds[tripIndex]! <= toTime; tripIndex++) {
      if (!isTripActive(timetable, tripIndex, serviceDay)) continue;
      const startTime = origin + startSeconds[tripIndex]!;
      const lastEvent = profileOffsets[tripIndex]! + 2 * pattern.stopCount - 1;
      if (startTime + timetable.timeProfiles[lastEvent]! >= fromTime) {
        runs.push({ tripIndex, serviceDay, startTime });
      }
    }
  }
  return runs;
}

/** Lists the trips of `pattern`, on any service day, whose first departure is `seconds`. */
export function listTripsStartingAt(
  timetable: Timetable,
  pattern: Pattern,
  seconds: number,
): number[] {
  const { startSeconds } = timetable.trips;
  const endIndex = pattern.firstTripIndex + pattern.tripCount;
  const tripIndexes: number[] = [];
  let index = findLowerBound(
    pattern.firstTripIndex,
    endIndex,
    (trip) => startSeconds[trip]! >= seconds,
  );
  while (index < endIndex && startSeconds[index] === seconds) tripIndexes.push(index++);
  return tripIndexes;
}
