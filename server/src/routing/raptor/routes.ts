import {
  findLiveRow,
  getLiveProfile,
  listExpectedRuns,
  RUN_STATUS,
  STOP_STATUS,
  type RealtimeSnapshot,
} from '../timetable/realtime-snapshot.ts';
import {
  ACCESSIBILITY_VALUES,
  CAN_ALIGHT,
  CAN_BOARD,
  type Pattern,
  type Timetable,
} from '../timetable/timetable.ts';
import {
  getPatternStopIndexes,
  getScheduledProfile,
  type TimeRange,
  type TripRun,
} from '../timetable/trip-runs.ts';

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

/** RAPTOR's route: runs of one pattern, in order, of which none overtakes another. */
export interface Route {
  patternIndex: number;
  stopIndexes: Int32Array;
  flags: Uint8Array;
  /** Time profiles in search direction: arrival and departure per stop. */
  profiles: Int32Array;
  /** The remaining arrays have one entry per run. */
  startTimes: Int32Array;
  profileOffsets: Int32Array;
  tripIndexes: Int32Array;
  serviceDays: Int32Array;
}

interface SearchRun extends TripRun {
  startTime: number;
  profileOffset: number;
  skippedPositions: readonly number[];
}

const NO_POSITIONS: readonly number[] = [];

export function getArrivalTime(route: Route, run: number, position: number): number {
  return route.startTimes[run]! + route.profiles[route.profileOffsets[run]! + 2 * position]!;
}

export function getDepartureTime(route: Route, run: number, position: number): number {
  return route.startTimes[run]! + route.profiles[route.profileOffsets[run]! + 2 * position + 1]!;
}

/** Returns the first run that leaves `position` at or after `time`, or the run count. */
export function findEarliestRun(route: Route, position: number, time: number): number {
  // Not findLowerBound, whose closure would be allocated in the router's inner loop.
  let low = 0;
  let high = route.startTimes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getDepartureTime(route, middle, position) >= time) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function buildRoutes(timetable: Timetable, view: SearchView, patternIndex: number): Route[] {
  const pattern = timetable.patterns[patternIndex]!;
  const { runs, profiles } = listSearchRuns(timetable, view, pattern);
  const stopIndexes = getPatternStopIndexes(timetable, pattern);
  return partitionRuns(runs, profiles, 2 * pattern.stopCount).map((routeRuns) => ({
    patternIndex,
    stopIndexes: view.direction === 1 ? stopIndexes : stopIndexes.toReversed(),
    flags: buildFlags(timetable, view, pattern, routeRuns[0]!.skippedPositions),
    profiles,
    startTimes: new Int32Array(routeRuns.map((run) => run.startTime)),
    profileOffsets: new Int32Array(routeRuns.map((run) => run.profileOffset)),
    tripIndexes: new Int32Array(routeRuns.map((run) => run.tripIndex)),
    serviceDays: new Int32Array(routeRuns.map((run) => run.serviceDay)),
  }));
}

function getEpochRange({ direction, baseTime, endTime }: SearchView): TimeRange {
  return direction === 1
    ? { fromTime: baseTime, toTime: baseTime + endTime }
    : { fromTime: -baseTime - endTime, toTime: -baseTime };
}

function listSearchRuns(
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

/** Splits `runs` into sequences that skip the same stops and keep their order at every stop. */
function partitionRuns(
  runs: SearchRun[],
  profiles: Int32Array,
  profileLength: number,
): SearchRun[][] {
  const canFollow = (run: SearchRun, previous: SearchRun): boolean => {
    if (run.profileOffset === previous.profileOffset) return true;
    for (let event = 0; event < profileLength; event++) {
      const previousTime = previous.startTime + profiles[previous.profileOffset + event]!;
      if (run.startTime + profiles[run.profileOffset + event]! < previousTime) return false;
    }
    return run.skippedPositions.join() === previous.skippedPositions.join();
  };

  const sequences: SearchRun[][] = [];
  for (const run of runs.sort((a, b) => a.startTime - b.startTime)) {
    const sequence = sequences.find((candidate) => canFollow(run, candidate.at(-1)!));
    if (sequence) sequence.push(run);
    else sequences.push([run]);
  }
  return sequences;
}

function buildFlags(
  { patternStops, stops }: Timetable,
  view: SearchView,
  { stopOffset, stopCount }: Pattern,
  skippedPositions: readonly number[],
): Uint8Array {
  const flags = patternStops.flags
    .subarray(stopOffset, stopOffset + stopCount)
    .map((value, position) => {
      const { accessibility } = stops[patternStops.stopIndexes[stopOffset + position]!]!;
      const isExcluded = view.isStepFree && accessibility === 'inaccessible';
      return isExcluded || skippedPositions.includes(position) ? 0 : value;
    });
  return view.direction === 1 ? flags : flags.reverse().map(swapBoardAndAlight);
}

function swapBoardAndAlight(flags: number): number {
  return (flags & CAN_BOARD ? CAN_ALIGHT : 0) | (flags & CAN_ALIGHT ? CAN_BOARD : 0);
}
