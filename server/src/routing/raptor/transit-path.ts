import { getArrivalTime, getDepartureTime, type RouteTable } from './route-table.ts';
import type { SearchRide } from './search-rides.ts';
import type { PathRide, StopAccess, TransitPath, TransitQuery } from './transit-query.ts';

/** Converts rides from search direction and search time to travel order and epoch seconds. */
export function createTransitPath(
  { access, egress }: TransitQuery,
  table: RouteTable,
  searchRides: SearchRide[],
): TransitPath {
  const rides = searchRides.map((ride) => createPathRide(table, ride));
  const transferWalkSeconds = searchRides.slice(1).map((ride) => ride.walkSeconds);
  if (table.view.direction === -1) {
    rides.reverse();
    transferWalkSeconds.reverse();
  }
  const firstRide = rides[0]!;
  const lastRide = rides.at(-1)!;
  const accessIndex = findShortestEntry(access, firstRide.fromStopIndex);
  const egressIndex = findShortestEntry(egress, lastRide.toStopIndex);
  return {
    departureTime: firstRide.departureTime - access[accessIndex]!.durationSeconds,
    arrivalTime: lastRide.arrivalTime + egress[egressIndex]!.durationSeconds,
    accessIndex,
    egressIndex,
    rides,
    transferWalkSeconds,
  };
}

function createPathRide(table: RouteTable, { run, boardRow, alightRow }: SearchRide): PathRide {
  const { direction, baseTime } = table.view;
  const route = table.routes[table.routeIndexes[boardRow]!]!;
  const convertEvent = (row: number, searchTime: number) => ({
    position: direction === 1 ? row - route.firstRow : route.lastRow - row,
    stopIndex: table.stopIndexes[row]!,
    time: direction * (searchTime + baseTime),
  });
  const start = convertEvent(boardRow, getDepartureTime(table, run, boardRow));
  const end = convertEvent(alightRow, getArrivalTime(table, run, alightRow));
  const [board, alight] = direction === 1 ? [start, end] : [end, start];
  return {
    patternIndex: route.patternIndex,
    tripIndex: table.tripIndexes[run]!,
    serviceDay: table.serviceDays[run]!,
    boardPosition: board.position,
    alightPosition: alight.position,
    fromStopIndex: board.stopIndex,
    toStopIndex: alight.stopIndex,
    departureTime: board.time,
    arrivalTime: alight.time,
  };
}

function findShortestEntry(entries: readonly StopAccess[], stopIndex: number): number {
  let bestIndex = -1;
  let bestSeconds = Infinity;
  entries.forEach((entry, index) => {
    if (entry.stopIndex !== stopIndex || entry.durationSeconds >= bestSeconds) return;
    bestIndex = index;
    bestSeconds = entry.durationSeconds;
  });
  return bestIndex;
}
