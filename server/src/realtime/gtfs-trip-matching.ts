import type { transit_realtime } from 'gtfs-realtime-bindings';
import {
  parseServiceDate,
  parseServiceTime,
  SECONDS_PER_DAY,
} from '../routing/timetable/calendar.ts';
import { findLine, listLinePatterns } from '../routing/timetable/lookups.ts';
import { findStringIndex } from '../routing/timetable/string-table.ts';
import type { Timetable } from '../routing/timetable/timetable.ts';
import {
  formatFrequencyTripId,
  getRunStartTime,
  getScheduledProfile,
  isTripActive,
  listTripsStartingAt,
  type TripRun,
} from '../routing/timetable/trip-runs.ts';
import { readOptionalField, type RealtimeSource } from './gtfs-feed-message.ts';

/** Beyond half a day, a time is nearer to the run of another service date. */
export const MAX_DEVIATION_SECONDS = SECONDS_PER_DAY / 2;

/** A run can be under way up to three days after its service date, as on long coach lines. */
const SERVICE_DAY_OFFSETS = [-3, -2, -1, 0, 1];

/**
 * Finds the run that `descriptor` names. `eventTime` is an absolute time from its update. It
 * corrects a `start_date` that a producer has set to the calendar date after midnight.
 */
export function matchTripRun(
  source: RealtimeSource,
  descriptor: transit_realtime.ITripDescriptor,
  eventTime?: number,
): TripRun | undefined {
  const { timetable, now } = source;
  const tripIndexes = listMatchingTrips(source, descriptor);
  const listRuns = (serviceDay: number): TripRun[] =>
    tripIndexes
      .filter((tripIndex) => isTripActive(timetable, tripIndex, serviceDay))
      .map((tripIndex) => ({ tripIndex, serviceDay }));

  const startDay = parseServiceDate(descriptor.startDate ?? '');
  if (startDay !== undefined) {
    const [run] = listRuns(startDay);
    if (eventTime === undefined) return run;
    if (run && getGapSeconds(timetable, run, eventTime) < MAX_DEVIATION_SECONDS) return run;
  }

  const time = eventTime ?? now.getTime() / 1000;
  return SERVICE_DAY_OFFSETS.flatMap((offset) =>
    listRuns(Math.floor(time / SECONDS_PER_DAY) + offset),
  )
    .map((run) => ({ run, gapSeconds: getGapSeconds(timetable, run, time) }))
    .filter(({ gapSeconds }) => gapSeconds < MAX_DEVIATION_SECONDS)
    .sort((a, b) => a.gapSeconds - b.gapSeconds)[0]?.run;
}

/** Returns how far `time` is from the scheduled span of `run`. */
function getGapSeconds(timetable: Timetable, run: TripRun, time: number): number {
  const startTime = getRunStartTime(timetable, run);
  const durationSeconds = getScheduledProfile(timetable, run.tripIndex).at(-1) ?? 0;
  return Math.max(0, startTime - time, time - startTime - durationSeconds);
}

function listMatchingTrips(
  { timetable, feedId }: RealtimeSource,
  descriptor: transit_realtime.ITripDescriptor,
): number[] {
  const { ids } = timetable.trips;
  const startSeconds = parseServiceTime(descriptor.startTime ?? '');
  if (descriptor.tripId) {
    const tripId = `${feedId}:${descriptor.tripId}`;
    let tripIndex = findStringIndex(ids, tripId);
    if (startSeconds !== undefined) {
      tripIndex ??= findStringIndex(ids, formatFrequencyTripId(tripId, startSeconds));
    }
    return tripIndex === undefined ? [] : [tripIndex];
  }

  // Without trip_id, the route, the direction and the start time identify a trip.
  const line = findLine(timetable, `${feedId}:${descriptor.routeId}`);
  if (!line || startSeconds === undefined) return [];
  return listLinePatterns(timetable, line)
    .filter((pattern) => pattern.directionId === readOptionalField(descriptor, 'directionId'))
    .flatMap((pattern) => listTripsStartingAt(timetable, pattern, startSeconds));
}
