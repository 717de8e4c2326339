import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { STOP_STATUS, type LiveRun } from '../routing/timetable/realtime-snapshot.ts';
import type { StopCall } from '../routing/timetable/stop-calls.ts';
import { readOptionalField, readSeconds } from './gtfs-feed-message.ts';

export type StopTimeUpdate = transit_realtime.TripUpdate.IStopTimeUpdate;

const { NO_DATA, SKIPPED } =
  bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

interface PredictionInput {
  scheduledCalls: StopCall[];
  /** Scheduled first departure in epoch seconds. */
  startTime: number;
  /** Sparse. */
  updatesByPosition: StopTimeUpdate[];
  tripDelaySeconds: number | undefined;
  /** Set for a stale update, whose skipped stops still apply, and for a cancelled run. */
  ignoresTimes: boolean;
}

interface StopEvent {
  scheduledTime: number;
  expectedTime: number;
  /** The feed gave this time, as opposed to a propagated or scheduled one. */
  isExplicit: boolean;
}

/** A delay applies to the following stops, skipped or not, until the next prediction or NO_DATA. */
export function predictStopTimes(
  input: PredictionInput,
): Pick<LiveRun, 'timeProfile' | 'stopStatuses' | 'deviationSeconds'> {
  const events: StopEvent[] = [];
  const stopStatuses: number[] = [];
  let delaySeconds = input.ignoresTimes ? undefined : input.tripDelaySeconds;
  for (const { position, scheduledArrival, scheduledDeparture } of input.scheduledCalls) {
    const update = input.updatesByPosition[position];
    const isSkipped = update?.scheduleRelationship === SKIPPED;
    const hasNoData = update?.scheduleRelationship === NO_DATA;
    const prediction = input.ignoresTimes || isSkipped || hasNoData ? undefined : update;
    const arrivalDelay = readDelaySeconds(prediction?.arrival, scheduledArrival);
    const departureDelay = readDelaySeconds(prediction?.departure, scheduledDeparture);

    delaySeconds = hasNoData ? undefined : (arrivalDelay ?? delaySeconds ?? departureDelay);
    events.push(createEvent(scheduledArrival, delaySeconds, arrivalDelay !== undefined));
    delaySeconds = departureDelay ?? delaySeconds;
    events.push(createEvent(scheduledDeparture, delaySeconds, departureDelay !== undefined));

    const servedStatus = delaySeconds === undefined ? STOP_STATUS.noData : STOP_STATUS.predicted;
    stopStatuses.push(isSkipped ? STOP_STATUS.skipped : servedStatus);
  }
  orderEvents(events);
  return {
    timeProfile: events.map((event) => event.expectedTime - input.startTime),
    stopStatuses,
    deviationSeconds: Math.max(
      ...events.map((event) => Math.abs(event.expectedTime - event.scheduledTime)),
    ),
  };
}

function createEvent(
  scheduledTime: number,
  delaySeconds: number | undefined,
  isExplicit: boolean,
): StopEvent {
  return { scheduledTime, expectedTime: scheduledTime + (delaySeconds ?? 0), isExplicit };
}

/** An absolute time takes precedence over a delay. */
function readDelaySeconds(
  event: StopTimeUpdate['arrival'],
  scheduledTime: number,
): number | undefined {
  if (!event) return undefined;
  const time = readSeconds(event.time);
  return time > 0 ? time - scheduledTime : readOptionalField(event, 'delay');
}

/** Makes the times non-decreasing. Where they conflict, an explicit time wins over a derived one. */
function orderEvents(events: StopEvent[]): void {
  let nextExplicitTime = Infinity;
  for (const event of events.toReversed()) {
    if (event.isExplicit) nextExplicitTime = event.expectedTime;
    event.expectedTime = Math.min(event.expectedTime, nextExplicitTime);
  }
  let previousTime = -Infinity;
  for (const event of events) {
    previousTime = event.expectedTime = Math.max(event.expectedTime, previousTime);
  }
}
