import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import {
  EMPTY_REALTIME_SNAPSHOT,
  RUN_STATUS,
  type LiveRun,
} from '../routing/timetable/realtime-snapshot.ts';
import { listStopCalls, type StopCall } from '../routing/timetable/stop-calls.ts';
import { getRunStartTime } from '../routing/timetable/trip-runs.ts';
import {
  decodeFeedMessage,
  isEntityStale,
  readOptionalField,
  readSeconds,
  type FeedSummary,
  type RealtimeSource,
} from './gtfs-feed-message.ts';
import { predictStopTimes, type StopTimeUpdate } from './gtfs-stop-predictions.ts';
import { matchTripRun, MAX_DEVIATION_SECONDS } from './gtfs-trip-matching.ts';

const { ScheduleRelationship } = bindings.transit_realtime.TripDescriptor;

/** The other relationships describe trips that are not in the timetable. */
const RUN_STATUS_BY_RELATIONSHIP = new Map([
  [ScheduleRelationship.SCHEDULED, RUN_STATUS.running],
  [ScheduleRelationship.UNSCHEDULED, RUN_STATUS.running],
  [ScheduleRelationship.CANCELED, RUN_STATUS.cancelled],
  [ScheduleRelationship.DELETED, RUN_STATUS.deleted],
]);

export function decodeTripUpdates(
  bytes: Uint8Array,
  source: RealtimeSource,
): FeedSummary & { liveRuns: LiveRun[] } {
  const { entities, updatedAt } = decodeFeedMessage(bytes, source);
  const updates = entities.flatMap((entity) => entity.tripUpdate ?? []);
  const liveRuns = updates.flatMap((update) => createLiveRun(source, update) ?? []);
  return { updatedAt, liveRuns, unmatchedCount: updates.length - liveRuns.length };
}

function createLiveRun(
  source: RealtimeSource,
  update: transit_realtime.ITripUpdate,
): LiveRun | undefined {
  const status = RUN_STATUS_BY_RELATIONSHIP.get(
    update.trip.scheduleRelationship ?? ScheduleRelationship.SCHEDULED,
  );
  const stopUpdates = update.stopTimeUpdate ?? [];
  const run = matchTripRun(source, update.trip, findEventTime(stopUpdates));
  if (status === undefined || !run) return undefined;

  const scheduledCalls = listStopCalls(source.timetable, EMPTY_REALTIME_SNAPSHOT, run);
  const updatesByPosition = matchStopUpdates(source, scheduledCalls, stopUpdates);
  const prediction = predictStopTimes({
    scheduledCalls,
    startTime: getRunStartTime(source.timetable, run),
    updatesByPosition,
    tripDelaySeconds: readOptionalField(update, 'delay'),
    ignoresTimes: status !== RUN_STATUS.running || isEntityStale(update, source.now),
  });
  if (prediction.deviationSeconds >= MAX_DEVIATION_SECONDS) return undefined;
  const platformChanges = findPlatformChanges(source, scheduledCalls, updatesByPosition);
  return { ...run, status, ...prediction, platformChanges };
}

function findEventTime(stopUpdates: StopTimeUpdate[]): number | undefined {
  for (const { arrival, departure } of stopUpdates) {
    const time = readSeconds(arrival?.time) || readSeconds(departure?.time);
    if (time > 0) return time;
  }
  return undefined;
}

/** Matches by `stop_sequence`, or else by the next visit to the station of `stop_id`. */
function matchStopUpdates(
  { timetable, feedId }: RealtimeSource,
  calls: StopCall[],
  stopUpdates: StopTimeUpdate[],
): Map<number, StopTimeUpdate> {
  const updatesByPosition = new Map<number, StopTimeUpdate>();
  let nextPosition = 0;
  for (const update of stopUpdates) {
    const sequence = readOptionalField(update, 'stopSequence');
    const stationIndex = timetable.stationIndexById.get(`${feedId}:${update.stopId}`);
    const isAtStation = (call: StopCall): boolean => call.stop.stationIndex === stationIndex;
    const match =
      calls.find(
        (call) =>
          call.stopSequence === sequence && (stationIndex === undefined || isAtStation(call)),
      ) ?? calls.find((call) => call.position >= nextPosition && isAtStation(call));
    if (!match) continue;
    updatesByPosition.set(match.position, update);
    nextPosition = match.position + 1;
  }
  return updatesByPosition;
}

/** Producers announce a platform with `assigned_stop_id`, or by replacing `stop_id`. */
function findPlatformChanges(
  { timetable, feedId }: RealtimeSource,
  calls: StopCall[],
  updatesByPosition: Map<number, StopTimeUpdate>,
): Map<number, string> {
  const platformChanges = new Map<number, string>();
  for (const [position, { stopId, stopTimeProperties }] of updatesByPosition) {
    const platform = timetable.platformByStopId.get(
      `${feedId}:${stopTimeProperties?.assignedStopId || stopId}`,
    );
    if (platform && platform !== calls[position]?.platform) platformChanges.set(position, platform);
  }
  return platformChanges;
}
