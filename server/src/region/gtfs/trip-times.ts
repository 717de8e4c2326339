import { getDistanceMeters } from '../../routing/geo.ts';
import { formatServiceTime } from '../../routing/timetable/calendar.ts';
import type { FeedTrip } from './read-trips.ts';
import { BLANK_TIME } from './stop-time-records.ts';
import type { StopTime } from './stop-time-store.ts';

/** Returns why the sorted `stopTimes` do not form a trip, or undefined when they do. */
export function findTripIssue(trip: FeedTrip, stopTimes: StopTime[]): string | undefined {
  if (stopTimes.length < 2) {
    return `trips.txt line ${trip.lineNumber}: trip_id="${trip.id}" has fewer than 2 valid stop times`;
  }
  let latestTime = 0;
  for (let position = 0; position < stopTimes.length; position++) {
    const { lineNumber, departure } = stopTimes[position]!;
    const issue = findStopTimeIssue(stopTimes, position, latestTime);
    if (issue)
      return `stop_times.txt line ${lineNumber}: ${issue}; trip_id="${trip.id}" is skipped`;
    latestTime = Math.max(latestTime, departure);
  }
  return undefined;
}

function findStopTimeIssue(
  stopTimes: StopTime[],
  position: number,
  latestTime: number,
): string | undefined {
  const { sequence, arrival, departure } = stopTimes[position]!;
  if (position > 0 && sequence === stopTimes[position - 1]!.sequence) {
    return `stop_sequence="${sequence}" is a duplicate`;
  }
  if (arrival === BLANK_TIME) {
    const isEndpoint = position === 0 || position === stopTimes.length - 1;
    return isEndpoint ? 'arrival_time="" is required at the first and last stop' : undefined;
  }
  if (arrival < latestTime) {
    return `arrival_time="${formatServiceTime(arrival)}" is before the previous departure_time`;
  }
  if (departure < arrival) {
    return `departure_time="${formatServiceTime(departure)}" is before arrival_time`;
  }
  return undefined;
}

/** Fills blank times in proportion to the straight-line distance between the stops. */
export function interpolateBlankTimes(stopTimes: StopTime[]): void {
  let timedPosition = 0;
  for (let position = 1; position < stopTimes.length; position++) {
    if (stopTimes[position]!.arrival === BLANK_TIME) continue;
    if (position > timedPosition + 1) interpolateSpan(stopTimes.slice(timedPosition, position + 1));
    timedPosition = position;
  }
}

function interpolateSpan(span: StopTime[]): void {
  const startSeconds = span[0]!.departure;
  const durationSeconds = span.at(-1)!.arrival - startSeconds;
  let totalMeters = 0;
  const cumulativeMeters = span.slice(1).map(({ stop }, index) => {
    // At least 1 m, so that stops at one coordinate do not divide by zero.
    totalMeters += Math.max(1, getDistanceMeters(span[index]!.stop, stop));
    return totalMeters;
  });
  span.slice(1, -1).forEach((stopTime, index) => {
    const elapsedSeconds = Math.round((durationSeconds * cumulativeMeters[index]!) / totalMeters);
    stopTime.arrival = stopTime.departure = startSeconds + elapsedSeconds;
  });
}
