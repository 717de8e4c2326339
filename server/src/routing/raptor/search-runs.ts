import {
  findLiveRow,
  getLiveProfile,
  listExpectedRuns,
  RUN_STATUS,
  STOP_STATUS,
  type RealtimeSnapshot,
} from '../timetable/realtime-snapshot.ts';
import { ACCESSIBILITY_VALUES, type Pattern, type Timetable } from '../timetable/timetable.ts';
import { getScheduledProfile, type TimeRange, type TripRun } from '../timetable/trip-runs.ts';

/**
 * How a search sees the timetable. Search time is `direction * epochSeconds - baseTime`. With
 * direction -1 the stops of every route are also reversed, so an arrive-by search is a depart-at
 * search from the destination.
 */
export interface SearchView {
  direction: 1 | -1;
  baseTime: number;
  /** The view has the runs from search time 0 to this one. */
  endTime: number;
  isStepFree: boolean;
  realtime: RealtimeSnapshot;
}

export interface SearchRun extends TripRun {
  startTime: number;
  profileOffset: number;
  skippedPositions: readonly number[];
}

const NO_POSITIONS: readonly number[] = [];

function getEpochRange({ direction, baseTime, endTime }: SearchView): TimeRange {
  return direction === 1
    ? { fromTime: baseTime, toTime: baseTime + endTime }
    : { fromTime: -baseTime - endTime, toTime: -baseTime };
}

/** Lists the usable runs of `pattern`, with their expected times in search direction. */
export function listSearchRuns(
  timetable: Timetable,
  view: SearchView,
  pattern: Pattern,
): { runs: SearchRun[]; profiles: Int32Array } {
  const { realtime, direction } = view;
  const { accessibility, profileOffsets } = timetable.trips;
  const profiles: Int32Array[] = [];
  // A scheduled profile is keyed by its offset and a live profile by its negated row.
  const profileIndexes = new Map<number, number>();
  const runs: SearchRun[] = [];
  for (const run of listExpectedRuns(timetable, realtime, pattern, getEpochRange(view))) {
    const { tripIndex, serviceDay } = run;
    const row = findLiveRow(realtime, run);
    const isLive = row !== undefined;
    if (isLive && realtime.runStatuses[row] !== RUN_STATUS.running) continue;
    if (view.isStepFree && ACCESSIBILITY_VALUES[accessibility[tripIndex]!] === 'inaccessible')
      continue;

    const profileKey = isLive ? -1 - row : profileOffsets[tripIndex]!;
    if (!profileIndexes.has(profileKey)) {
      profileIndexes.set(profileKey, profiles.length);
      profiles.push(
        isLive ? getLiveProfile(realtime, row) : getScheduledProfile(timetable, tripIndex),
      );
    }
    runs.push({
      tripIndex,
      serviceDay,
      startTime: direction * run.startTime - view.baseTime,
      profileOffset: profileIndexes.get(profileKey)! * 2 * pattern.stopCount,
      skippedPositions: isLive ? listSkippedPositions(realtime, row) : NO_POSITIONS,
    });
  }
  return { runs, profiles: packProfiles(profiles, 2 * pattern.stopCount, direction) };
}

function listSkippedPositions(
  { stopStatuses, stopOffsets }: RealtimeSnapshot,
  row: number,
): readonly number[] {
  const statuses = stopStatuses.subarray(stopOffsets[row], stopOffsets[row + 1]);
  return statuses.includes(STOP_STATUS.skipped)
    ? [...statuses.keys()].filter((position) => statuses[position] === STOP_STATUS.skipped)
    : NO_POSITIONS;
}

function packProfiles(
  profiles: Int32Array[],
  profileLength: number,
  direction: 1 | -1,
): Int32Array {
  const packed = new Int32Array(profiles.length * profileLength);
  profiles.forEach((profile, index) => {
    for (let event = 0; event < profileLength; event++) {
      packed[index * profileLength + event] =
        direction === 1 ? profile[event]! : -profile[profileLength - 1 - event]!;
    }
  });
  return packed;
}
