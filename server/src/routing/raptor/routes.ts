import {
  CAN_ALIGHT,
  CAN_BOARD,
  UNREACHABLE,
  type Pattern,
  type Timetable,
  type TransitMode,
} from '../timetable/timetable.ts';
import { getPatternStopIndexes } from '../timetable/trip-runs.ts';
import { listSearchRuns, type SearchRun, type SearchView } from './search-runs.ts';

/** RAPTOR's route: runs of one pattern, in order, of which none overtakes another. */
export interface Route {
  patternIndex: number;
  mode: TransitMode;
  stopIndexes: Int32Array;
  flags: Uint8Array;
  /** Time profiles in search direction: arrival and departure per stop. */
  profiles: Int32Array;
  /** By position: the fastest hop from the previous stop. UNREACHABLE at the first stop. */
  minHopSeconds: Int32Array;
  /** By position: the latest departure, in seconds after a run's start time. */
  maxDepartureOffsets: Int32Array;
  // By run.
  startTimes: number[];
  profileOffsets: number[];
  tripIndexes: number[];
  serviceDays: number[];
}

export function buildRoutes(timetable: Timetable, view: SearchView, patternIndex: number): Route[] {
  const pattern = timetable.patterns[patternIndex]!;
  const { runs, profiles } = listSearchRuns(timetable, view, pattern);
  const stopIndexes = getPatternStopIndexes(timetable, pattern);
  const { minHopSeconds, maxDepartureOffsets } = computeProfileBounds(profiles, pattern.stopCount);
  return partitionRuns(runs, profiles, 2 * pattern.stopCount).map((routeRuns) => ({
    patternIndex,
    mode: timetable.lines[pattern.lineIndex]!.mode,
    stopIndexes: view.direction === 1 ? stopIndexes : stopIndexes.toReversed(),
    flags: buildFlags(timetable, view, pattern, routeRuns[0]!.skippedPositions),
    profiles,
    minHopSeconds,
    maxDepartureOffsets,
    startTimes: routeRuns.map((run) => run.startTime),
    profileOffsets: routeRuns.map((run) => run.profileOffset),
    tripIndexes: routeRuns.map((run) => run.tripIndex),
    serviceDays: routeRuns.map((run) => run.serviceDay),
  }));
}

function computeProfileBounds(
  profiles: Int32Array,
  stopCount: number,
): Pick<Route, 'minHopSeconds' | 'maxDepartureOffsets'> {
  const minHopSeconds = new Int32Array(stopCount).fill(UNREACHABLE);
  const maxDepartureOffsets = new Int32Array(stopCount).fill(-UNREACHABLE);
  for (let offset = 0; offset < profiles.length; offset += 2 * stopCount) {
    for (let position = 0; position + 1 < stopCount; position++) {
      const departure = profiles[offset + 2 * position + 1]!;
      const hopSeconds = profiles[offset + 2 * position + 2]! - departure;
      maxDepartureOffsets[position] = Math.max(maxDepartureOffsets[position]!, departure);
      minHopSeconds[position + 1] = Math.min(minHopSeconds[position + 1]!, hopSeconds);
    }
  }
  return { minHopSeconds, maxDepartureOffsets };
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
