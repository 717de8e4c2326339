import { CAN_ALIGHT, CAN_BOARD, UNREACHABLE } from '../timetable/timetable.ts';
import { findEarliestRun, getDepartureTime, type Route } from './routes.ts';
import { getChangeSeconds, type Search } from './search-state.ts';
import { MAX_RIDE_COUNT } from './transit-query.ts';

export const NO_STOP = -1;

/**
 * Takes one more ride from `readyStops` along `queuedPatterns`, and refills both for the next
 * round. Returns the stop from which the target is now reached earlier, or NO_STOP.
 */
export function runRound(search: Search, round: number): number {
  const { queuedPatterns, readyStops, arrivalStops, routeTable } = search;
  if (round > search.lastRound) initializeRound(search, round);

  for (let entry = 0; entry < queuedPatterns.size; entry++) {
    const patternIndex = queuedPatterns.indexes[entry]!;
    for (const route of routeTable.getRoutes(patternIndex)) {
      scanRoute(search, round, route, queuedPatterns.values[patternIndex]!);
    }
  }
  queuedPatterns.clear();
  readyStops.clear();

  const targetStop = relaxTarget(search, round);
  relaxTransfers(search, round);
  arrivalStops.clear();
  queuePatterns(search);
  return targetStop;
}

export function queuePatterns(search: Search): void {
  const { readyStops, allowedPatterns, queuedPatterns } = search;
  const { offsets, patternIndexes, positions } = search.stopPatterns;
  for (let entry = 0; entry < readyStops.size; entry++) {
    const stop = readyStops.indexes[entry]!;
    for (let row = offsets[stop]!, endRow = offsets[stop + 1]!; row < endRow; row++) {
      const patternIndex = patternIndexes[row]!;
      if (allowedPatterns[patternIndex]) queuedPatterns.offerValue(patternIndex, positions[row]!);
    }
  }
}

function initializeRound(search: Search, round: number): void {
  const firstLabel = round * search.stopCount;
  search.arrivalTimes.copyWithin(firstLabel, firstLabel - search.stopCount, firstLabel);
  search.readyTimes.copyWithin(firstLabel, firstLabel - search.stopCount, firstLabel);
  search.lastRound = round;
}

/** Also lowers the later rounds, where an extra ride is then kept only if it gains time. */
function lowerLabel(search: Search, times: Int32Array, firstLabel: number, time: number): void {
  const { stopCount } = search;
  const endLabel = (search.lastRound + 1) * stopCount;
  for (let label = firstLabel; label < endLabel && time < times[label]!; label += stopCount) {
    times[label] = time;
  }
}

function scanRoute(search: Search, round: number, route: Route, firstPosition: number): void {
  const { arrivalTimes, arrivalBoardings, arrivalStops } = search;
  const { stopIndexes, flags, startTimes, profileOffsets, profiles } = route;
  const readyTimes = search.readyStops.values;
  const firstLabel = round * search.stopCount;
  const timeLimit = search.targetTimes[round]!;
  let boarding = -1;
  let run = startTimes.length;
  let startTime = UNREACHABLE;
  let profileOffset = 0;

  for (let position = firstPosition; position < stopIndexes.length; position++) {
    const stop = stopIndexes[position]!;
    const label = firstLabel + stop;
    const time = startTime + profiles[profileOffset + 2 * position]!;
    if (time < timeLimit && time < arrivalTimes[label]! && flags[position]! & CAN_ALIGHT) {
      lowerLabel(search, arrivalTimes, label, time);
      arrivalBoardings[label] = boarding;
      arrivalStops.offerValue(stop, time);
    }

    const readyTime = readyTimes[stop]!;
    if (readyTime === UNREACHABLE || run === 0 || !(flags[position]! & CAN_BOARD)) continue;
    if (getDepartureTime(route, run - 1, position) < readyTime) continue;
    run = findEarliestRun(route, position, readyTime);
    startTime = startTimes[run]!;
    profileOffset = profileOffsets[run]!;
    boarding = recordBoarding(search, route, run, position);
  }
}

function recordBoarding(
  { boardings }: Search,
  route: Route,
  run: number,
  position: number,
): number {
  const boarding = boardings.count++;
  boardings.routes[boarding] = route;
  boardings.runs[boarding] = run;
  boardings.positions[boarding] = position;
  return boarding;
}

function relaxTarget({ arrivalStops, targetStops, targetTimes }: Search, round: number): number {
  let bestStop = NO_STOP;
  // Target stops are in order of duration, so of two equal arrivals the shorter walk wins.
  for (let entry = 0; entry < targetStops.size; entry++) {
    const stop = targetStops.indexes[entry]!;
    const time = arrivalStops.values[stop]! + targetStops.values[stop]!;
    for (let index = round; index <= MAX_RIDE_COUNT && time < targetTimes[index]!; index++) {
      targetTimes[index] = time;
      bestStop = stop;
    }
  }
  return bestStop;
}

function relaxTransfers(search: Search, round: number): void {
  const { arrivalStops, readyStops, readyTimes, transferOrigins } = search;
  const { offsets, stopIndexes } = search.transfers;
  const firstLabel = round * search.stopCount;
  const timeLimit = search.targetTimes[round + 1] ?? 0;
  for (let entry = 0; entry < arrivalStops.size; entry++) {
    const fromStop = arrivalStops.indexes[entry]!;
    const arrivalTime = arrivalStops.values[fromStop]!;
    if (arrivalTime >= timeLimit) continue;
    for (let edge = offsets[fromStop]!, endEdge = offsets[fromStop + 1]!; edge < endEdge; edge++) {
      const stop = stopIndexes[edge]!;
      const time = arrivalTime + getChangeSeconds(search, edge);
      if (time >= readyTimes[firstLabel + stop]! || time >= timeLimit) continue;
      lowerLabel(search, readyTimes, firstLabel + stop, time);
      transferOrigins[firstLabel + stop] = fromStop;
      readyStops.offerValue(stop, time);
    }
  }
}
