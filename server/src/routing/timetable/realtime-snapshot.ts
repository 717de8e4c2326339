import { findLowerBound } from './binary-search.ts';
import type { Pattern } from './timetable.ts';
import type { TimeRange, TripRun } from './trip-runs.ts';

export const STOP_STATUS = { noData: 0, predicted: 1, skipped: 2 } as const;

/** The live state of one run. */
export interface LiveRun extends TripRun {
  isCancelled: boolean;
  /** Per stop: expected arrival and departure, in seconds after the scheduled start. */
  timeProfile: number[];
  /** Per stop: a STOP_STATUS value. */
  stopStatuses: number[];
  /** The platforms that differ from the schedule, by stop position. */
  platformChanges: Map<number, string>;
  /** The largest difference from the schedule, early or late. */
  maxDeviationSeconds: number;
}

/**
 * The live state of all runs, immutable. The arrays are on shared memory, so posting a snapshot to
 * a worker thread copies only the platform changes.
 */
export interface RealtimeSnapshot {
  /** Identifies the snapshot across threads, where object identity is lost. */
  id: string;
  /** One row per run, sorted by trip and service day. */
  runKeys: Float64Array;
  cancellations: Uint8Array;
  /** Start of the run in `stopStatuses`; twice that is its start in `timeProfiles`. */
  stopOffsets: Int32Array;
  stopStatuses: Uint8Array;
  timeProfiles: Int32Array;
  /** Keyed by index in `stopStatuses`. */
  platformChanges: Map<number, string>;
  maxDeviationSeconds: number;
}

const SERVICE_DAY_LIMIT = 2 ** 22;

export function getRunKey({ tripIndex, serviceDay }: TripRun): number {
  return tripIndex * SERVICE_DAY_LIMIT + serviceDay;
}

/** When `liveRuns` has a run twice, the last entry applies. */
export function createRealtimeSnapshot(liveRuns: LiveRun[]): RealtimeSnapshot {
  const runs = [...new Map(liveRuns.map((run) => [getRunKey(run), run])).values()];
  runs.sort((a, b) => getRunKey(a) - getRunKey(b));
  const stopCount = runs.reduce((count, run) => count + run.stopStatuses.length, 0);
  const snapshot: RealtimeSnapshot = {
    id: crypto.randomUUID(),
    runKeys: new Float64Array(new SharedArrayBuffer(8 * runs.length)),
    cancellations: new Uint8Array(new SharedArrayBuffer(runs.length)),
    stopOffsets: new Int32Array(new SharedArrayBuffer(4 * (runs.length + 1))),
    stopStatuses: new Uint8Array(new SharedArrayBuffer(stopCount)),
    timeProfiles: new Int32Array(new SharedArrayBuffer(4 * 2 * stopCount)),
    platformChanges: new Map(),
    maxDeviationSeconds: runs.reduce((max, run) => Math.max(max, run.maxDeviationSeconds), 0),
  };
  runs.forEach((run, row) => {
    const stopOffset = snapshot.stopOffsets[row]!;
    snapshot.runKeys[row] = getRunKey(run);
    snapshot.cancellations[row] = Number(run.isCancelled);
    snapshot.stopOffsets[row + 1] = stopOffset + run.stopStatuses.length;
    snapshot.stopStatuses.set(run.stopStatuses, stopOffset);
    snapshot.timeProfiles.set(run.timeProfile, 2 * stopOffset);
    for (const [position, platform] of run.platformChanges) {
      snapshot.platformChanges.set(stopOffset + position, platform);
    }
  });
  return snapshot;
}

export const EMPTY_REALTIME_SNAPSHOT = createRealtimeSnapshot([]);

function findFirstRow({ runKeys }: RealtimeSnapshot, minKey: number): number {
  return findLowerBound(0, runKeys.length, (row) => runKeys[row]! >= minKey);
}

/** Returns the row of `run` in the snapshot, or undefined when it has no live data. */
export function findLiveRow(snapshot: RealtimeSnapshot, run: TripRun): number | undefined {
  const key = getRunKey(run);
  const row = findFirstRow(snapshot, key);
  return snapshot.runKeys[row] === key ? row : undefined;
}

export function getLiveProfile(snapshot: RealtimeSnapshot, row: number): Int32Array {
  const { timeProfiles, stopOffsets } = snapshot;
  return timeProfiles.subarray(2 * stopOffsets[row]!, 2 * stopOffsets[row + 1]!);
}

export function hasLiveRuns(snapshot: RealtimeSnapshot, pattern: Pattern): boolean {
  const { firstTripIndex, tripCount } = pattern;
  const key = snapshot.runKeys[findFirstRow(snapshot, firstTripIndex * SERVICE_DAY_LIMIT)];
  return key !== undefined && key < (firstTripIndex + tripCount) * SERVICE_DAY_LIMIT;
}

/** Returns the range of scheduled times whose expected times can lie in `range`. */
export function widenByDeviation(snapshot: RealtimeSnapshot, range: TimeRange): TimeRange {
  return {
    fromTime: range.fromTime - snapshot.maxDeviationSeconds,
    toTime: range.toTime + snapshot.maxDeviationSeconds,
  };
}
