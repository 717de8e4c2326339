import { CAN_ALIGHT, CAN_BOARD, UNREACHABLE } from '../timetable/timetable.ts';
import { getArrivalTime, getDepartureTime, type RouteTable } from './route-table.ts';
import type { Search } from './search-state.ts';

/** A ride in search direction. */
export interface SearchRide {
  run: number;
  boardRow: number;
  alightRow: number;
  /** The walk from the previous ride. */
  walkSeconds: number;
}

/** Follows the labels back from `lastStop` to the source. */
export function traceRides(search: Search, rideCount: number, lastStop: number): SearchRide[] {
  const { arrivalTimes, arrivalRuns, boardRows, transferOrigins } = search.buffers;
  const { stopIndexes, flags } = search.table;
  const rides: SearchRide[] = [];
  let stop = lastStop;
  for (let round = rideCount; round >= 1; round--) {
    const label = round * arrivalTimes.width + stop;
    const boardRow = boardRows[label]!;
    let alightRow = boardRow + 1;
    while (stopIndexes[alightRow] !== stop || !(flags[alightRow]! & CAN_ALIGHT)) alightRow++;
    rides.unshift({ run: arrivalRuns[label]!, boardRow, alightRow, walkSeconds: 0 });
    stop = transferOrigins[(round - 1) * arrivalTimes.width + stopIndexes[boardRow]!]!;
  }
  for (let index = 1; index < rides.length; index++) {
    optimizeTransfer(search, rides[index - 1]!, rides[index]!);
  }
  return rides;
}

/**
 * RAPTOR changes at the first stop that catches the next run, even after a long walk. This moves
 * the change to where the walk is shortest, and among equal walks to where it has the most slack.
 * The shortest walk is never longer than the one found, so it is within `maxWalkSeconds`.
 */
function optimizeTransfer(search: Search, from: SearchRide, to: SearchRide): void {
  const { table, changes } = search;
  const { lastRow } = table.routes[table.routeIndexes[from.boardRow]!]!;
  let bestSlackSeconds = 0;
  to.walkSeconds = UNREACHABLE;
  for (let row = from.boardRow + 1; row <= lastRow; row++) {
    if (!(table.flags[row]! & CAN_ALIGHT)) continue;
    const stop = table.stopIndexes[row]!;
    for (let edge = changes.offsets[stop]!; edge < changes.offsets[stop + 1]!; edge++) {
      const walkSeconds = changes.walkSeconds[edge]!;
      if (walkSeconds > to.walkSeconds) continue;
      const boardRow = findBoardRow(table, changes.stopIndexes[edge]!, to.alightRow);
      if (boardRow === undefined) continue;

      const readyTime = getArrivalTime(table, from.run, row) + changes.changeSeconds[edge]!;
      const slackSeconds = getDepartureTime(table, to.run, boardRow) - readyTime;
      if (slackSeconds < (walkSeconds < to.walkSeconds ? 0 : bestSlackSeconds + 1)) continue;
      bestSlackSeconds = slackSeconds;
      from.alightRow = row;
      to.boardRow = boardRow;
      to.walkSeconds = walkSeconds;
    }
  }
}

/** Returns the last row before `alightRow`, on its route, that can be boarded at `stop`. */
function findBoardRow(table: RouteTable, stop: number, alightRow: number): number | undefined {
  const { stopRowOffsets, stopRows, routeIndexes, flags } = table;
  for (let entry = stopRowOffsets[stop + 1]! - 1; entry >= stopRowOffsets[stop]!; entry--) {
    const row = stopRows[entry]!;
    const isUpstream = row < alightRow && routeIndexes[row] === routeIndexes[alightRow];
    if (isUpstream && flags[row]! & CAN_BOARD) return row;
  }
  return undefined;
}
