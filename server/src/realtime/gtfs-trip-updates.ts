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
  const { updatesByPosition, platformChanges } = matchStopUpdates(
    source,
    scheduledCalls,
    stopUpdates,
  );
  const prediction = predictStopTimes({
    scheduledCalls,
    startTime: getRunStartTime(source.timetable, run),
    updatesByPosition,
    tripDelaySeconds: readOptionalField(update, 'delay'),
    ignoresTimes: status !== RUN_STATUS.running || isEntityStale(update, source.now),
  });
  if (prediction.deviationSeconds >= MAX_DEVIATION_SECONDS) return undefined;
  return { ...run, status, ...prediction, platformChanges };
}

function findEventTime(stopUpdates: StopTimeUpdate[]): number | undefined {
  for (const { arrival, departure } of stopUpdates) {
    const time = readSeconds(arrival?.time) || readSeconds(departure?.time);
    if (time > 0) return time;
  }
  return undefined;
}

function matchStopUpdates(
  source: RealtimeSource,
  calls: StopCall[],
  stopUpdates: StopTimeUpdate[],
): { updatesByPosition: StopTimeUpdate[]; platformChanges: Map<number, string> } {
  const updatesByPosition: StopTimeUpdate[] = [];
  const platformChanges = new Map<number, string>();
  const idPrefix = `${source.feedId}:`;
  let nextPosition = 0;
  for (const update of stopUpdates) {
    // Producers announce a platform with assigned_stop_id, or by replacing stop_id.
    const gtfsStopId = update.stopTimeProperties?.assignedStopId || update.stopId;
    const sequence = readOptionalField(update, 'stopSequence');
    const nextCall = calls[nextPosition];
    const isNextCall =
      nextCall !== undefined &&
      nextCall.stop.id.slice(idPrefix.length) === gtfsStopId &&
      (sequence ?? nextCall.stopSequence) === nextCall.stopSequence;
    if (isNextCall) {
      updatesByPosition[nextPosition++] = update;
      continue;
    }

    const stopId = `${idPrefix}${gtfsStopId}`;
    const call = findCall(source, calls, { stopId, sequence, nextPosition });
    if (!call) continue;
    updatesByPosition[call.position] = update;
    nextPosition = call.position + 1;
    const platform = source.timetable.platformByStopId.get(stopId);
    if (platform && platform !== call.platform) platformChanges.set(call.position, platform);
  }
  return { updatesByPosition, platformChanges };
}

/** Matches by `stop_sequence`, or else by the next visit to the station of `stopId`. */
function findCall(
  { timetable }: RealtimeSource,
  calls: StopCall[],
  { stopId, sequence, nextPosition }: { stopId: string; sequence?: number; nextPosition: number },
): StopCall | undefined {
  const stationIndex = timetable.stationIndexById.get(stopId);
  const call = calls.find(({ stopSequence }) => stopSequence === sequence);
  if (stationIndex === undefined || call?.stop.stationIndex === stationIndex) return call;
  return calls.find(
    ({ position, stop }) => position >= nextPosition && stop.stationIndex === stationIndex,
  );
}
