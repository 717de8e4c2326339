import { CAN_ALIGHT, CAN_BOARD } from '../timetable/timetable.ts';
import { findEarliestRun } from './route-table.ts';
import type { Search, SearchBuffers } from './search-state.ts';

export function prepareRound(buffers: SearchBuffers, round: number): void {
  buffers.riddenRuns.prepareRound(round);
  buffers.arrivalTimes.prepareRound(round);
  buffers.readyTimes.prepareRound(round);
}

/** Boards, at each of `readyStops`, the routes whose row has `furtherRideCount`. */
export function boardRoutes(search: Search, round: number, furtherRideCount: number): void {
  const { furtherRideCounts } = search;
  const { stopRowOffsets, stopRows } = search.table;
  const { readyStops, targetTimes, remainingSeconds, minFurtherRideCounts } = search.buffers;
  const { indexes: stops, values: readyTimes, size } = readyStops;
  const timeLimit = targetTimes[round + furtherRideCount]!;
  for (let index = 0; index < size; index++) {
    const stop = stops[index]!;
    if (minFurtherRideCounts[stop]! > furtherRideCount) continue;
    const readyTime = readyTimes[stop]!;
    if (readyTime + remainingSeconds[stop]! >= timeLimit) continue;
    for (let entry = stopRowOffsets[stop]!, end = stopRowOffsets[stop + 1]!; entry < end; entry++) {
      const row = stopRows[entry]!;
      if (furtherRideCounts[row] === furtherRideCount) boardRoute(search, round, row, readyTime);
    }
  }
}

/** Rides the first run that leaves `row` from `readyTime`, unless an earlier one was ridden. */
export function boardRoute(search: Search, round: number, row: number, readyTime: number): void {
  const { table } = search;
  const { riddenRuns } = search.buffers;
  const latestRun = riddenRuns.values[round * riddenRuns.width + row]! - 1;
  if (latestRun < table.firstRuns[row]! || !(table.flags[row]! & CAN_BOARD)) return;
  if (table.startTimes[latestRun]! + table.maxDepartureOffsets[row]! < readyTime) return;
  const run = findEarliestRun(table, row, readyTime, latestRun + 1);
  if (run <= latestRun) rideRun(search, round, run, row);
}

function rideRun(search: Search, round: number, run: number, boardRow: number): void {
  const {
    riddenRuns,
    arrivalTimes,
    arrivalRuns,
    boardRows,
    arrivalStops,
    targetTimes,
    remainingSeconds,
  } = search.buffers;
  const { stopIndexes, flags, profiles, startTimes, profileOffsets } = search.table;
  const startTime = startTimes[run]!;
  const profileOffset = profileOffsets[run]!;
  const firstRowLabel = round * riddenRuns.width;
  const firstStopLabel = round * arrivalTimes.width;
  const timeLimit = targetTimes[round + search.furtherRideCounts[boardRow]!]!;

  for (let row = boardRow + 1; run < riddenRuns.values[firstRowLabel + row - 1]!; row++) {
    riddenRuns.lowerLabel(firstRowLabel + row - 1, run);
    const time = startTime + profiles[profileOffset + 2 * row]!;
    const stop = stopIndexes[row]!;
    if (time + remainingSeconds[stop]! >= timeLimit) return;
    const label = firstStopLabel + stop;
    if (time >= arrivalTimes.values[label]! || !(flags[row]! & CAN_ALIGHT)) continue;
    arrivalTimes.lowerLabel(label, time);
    arrivalRuns[label] = run;
    boardRows[label] = boardRow;
    arrivalStops.offerValue(stop, time);
  }
}

/** Returns the stop from which the target is now reached earlier, if there is one. */
export function relaxTarget(buffers: SearchBuffers, round: number): number | undefined {
  const { arrivalStops, targetStops, targetTimes } = buffers;
  let bestStop: number | undefined;
  let bestEgressSeconds = 0;
  for (let index = 0; index < arrivalStops.size; index++) {
    const stop = arrivalStops.indexes[index]!;
    const egressSeconds = targetStops.values[stop]!;
    const time = arrivalStops.values[stop]! + egressSeconds;
    const bestTime = targetTimes[round]!;
    if (time < bestTime || (time === bestTime && egressSeconds < bestEgressSeconds)) {
      for (let count = round; count < targetTimes.length && time < targetTimes[count]!; count++)
        targetTimes[count] = time;
      bestStop = stop;
      bestEgressSeconds = egressSeconds;
    }
  }
  return bestStop;
}

/** `departureTime` is when the traveller left the source. */
export function relaxTransfers(search: Search, round: number, departureTime: number): void {
  const { arrivalStops, readyStops, readyTimes, transferOrigins, sourceStops, remainingSeconds } =
    search.buffers;
  const { offsets, stopIndexes, walkSeconds, changeSeconds } = search.changes;
  const bestTimes = readyTimes.values;
  const firstLabel = round * readyTimes.width;
  const timeLimit = search.buffers.targetTimes[round + 1]!;
  for (let index = 0; index < arrivalStops.size; index++) {
    const fromStop = arrivalStops.indexes[index]!;
    const arrivalTime = arrivalStops.values[fromStop]!;
    if (arrivalTime + remainingSeconds[fromStop]! >= timeLimit) continue;
    for (let edge = offsets[fromStop]!, endEdge = offsets[fromStop + 1]!; edge < endEdge; edge++) {
      const stop = stopIndexes[edge]!;
      const time = arrivalTime + changeSeconds[edge]!;
      if (time >= bestTimes[firstLabel + stop]! || time + remainingSeconds[stop]! >= timeLimit)
        continue;
      if (time >= departureTime + sourceStops.values[stop]!) continue;
      if (walkSeconds[edge]! > search.maxWalkSeconds) continue;
      readyTimes.lowerLabel(firstLabel + stop, time);
      transferOrigins[firstLabel + stop] = fromStop;
      readyStops.offerValue(stop, time);
    }
  }
}
