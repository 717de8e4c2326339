import { findLowerBound } from './binary-search.ts';
import type { Pattern, Timetable } from './timetable.ts';
import { listPatternRuns, type ScheduledRun, type TimeRange, type TripRun } from './trip-runs.ts';

/** A deleted run is a cancelled run that the operator does not want listed. */
export const RUN_STATUS = { running: 0, cancelled: 1, deleted: 2 } as const;
export const STOP_STATUS = { noData: 0, predicted: 1, skipped: 2 } as const;

/** The live state of one run. */
export interface LiveRun extends TripRun {
  /** A RUN_STATUS value. */
  status: number;
  /** Per stop: expected arrival and departure, in seconds after the scheduled start. */
  timeProfile: number[];
  /** Per stop: a STOP_STATUS value. */
  stopStatuses: number[];
  /** The platforms that differ from the schedule, by stop position. */
  platformChanges: Map<number, string>;
  /** The largest difference from the schedule, early or late. */
  deviationSeconds: number;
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
  runStatuses: Uint8Array;
  deviationSeconds: Int32Array;
  /** Start of the run in `stopStatuses`; twice that is its start in `timeProfiles`. */
  stopOffsets: Int32Array;
  stopStatuses: Uint8Array;
  timeProfiles: Int32Array;
  /** Keyed by index in `stopStatuses`. */
  platformChanges: Map<number, string>;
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
    deviationSeconds: new Int32Array(new SharedArrayBuffer(4 * runs.length)),
    runStatuses: new Uint8Array(new SharedArrayBuffer(runs.length)),
    stopOffsets: new Int32Array(new SharedArrayBuffer(4 * (runs.length + 1))),
    stopStatuses: new Uint8Array(new SharedArrayBuffer(stopCount)),
    timeProfiles: new Int32Array(new SharedArrayBuffer(4 * 2 * stopCount)),
    platformChanges: new Map(),
  };
  runs.forEach((run, row) => {
    const stopOffset = snapshot.stopOffsets[row]!;
    snapshot.runKeys[row] = getRunKey(run);
    snapshot.runStatuses[row] = run.status;
    snapshot.deviationSeconds[row] = run.deviationSeconds;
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

/** Returns the first row of the runs of `pattern`, and the row after its last. */
function findPatternRows(snapshot: RealtimeSnapshot, pattern: Pattern): [number, number] {
  const { firstTripIndex, tripCount } = pattern;
  return [
    findFirstRow(snapshot, firstTripIndex * SERVICE_DAY_LIMIT),
    findFirstRow(snapshot, (firstTripIndex + tripCount) * SERVICE_DAY_LIMIT),
  ];
}

function listPatternColumns(
  snapshot: RealtimeSnapshot,
  pattern: Pattern,
): (Float64Array | Int32Array | Uint8Array)[] {
  const { runKeys, runStatuses, stopOffsets, stopStatuses, timeProfiles } = snapshot;
  const [firstRow, endRow] = findPatternRows(snapshot, pattern);
  return [
    runKeys.subarray(firstRow, endRow),
    runStatuses.subarray(firstRow, endRow),
    stopStatuses.subarray(stopOffsets[firstRow], stopOffsets[endRow]),
    timeProfiles.subarray(2 * stopOffsets[firstRow]!, 2 * stopOffsets[endRow]!),
  ];
}

/** True when both snapshots give the runs of `pattern` the same times and cancellations. */
export function hasSameLiveRuns(
  left: RealtimeSnapshot,
  right: RealtimeSnapshot,
  pattern: Pattern,
): boolean {
  const rightColumns = listPatternColumns(right, pattern);
  return listPatternColumns(left, pattern).every((column, columnIndex) => {
    const other = rightColumns[columnIndex]!;
    return column.length === other.length && column.every((value, index) => value === other[index]);
  });
}

/** Lists the runs of `pattern` that may be under way in `range`, allowing for live delays. */
export function listExpectedRuns(
  timetable: Timetable,
  snapshot: RealtimeSnapshot,
  pattern: Pattern,
  { fromTime, toTime }: TimeRange,
): ScheduledRun[] {
  const marginSeconds = snapshot.deviationSeconds
    .subarray(...findPatternRows(snapshot, pattern))
    .reduce((a, b) => Math.max(a, b), 0);
  return listPatternRuns(timetable, pattern, {
    fromTime: fromTime - marginSeconds,
    toTime: toTime + marginSeconds,
  });
}
