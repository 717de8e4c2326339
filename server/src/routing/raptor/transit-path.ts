import { getArrivalTime, getDepartureTime, type SearchView } from './routes.ts';
import type { SearchRide } from './search-rides.ts';
import type { PathRide, StopAccess, TransitPath, TransitQuery } from './transit-query.ts';

/** Converts rides from search direction and search time to travel order and epoch seconds. */
export function createTransitPath(
  { access, egress }: TransitQuery,
  view: SearchView,
  searchRides: SearchRide[],
): TransitPath {
  const rides = searchRides.map((ride) => createPathRide(view, ride));
  const transferWalkSeconds = searchRides.slice(1).map((ride) => ride.walkSeconds);
  if (view.direction === -1) {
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

function createPathRide({ direction, baseTime }: SearchView, ride: SearchRide): PathRide {
  const { route, run, boardPosition, alightPosition } = ride;
  const convertEvent = (position: number, searchTime: number) => ({
    position: direction === 1 ? position : route.stopIndexes.length - 1 - position,
    stopIndex: route.stopIndexes[position]!,
    time: direction * (searchTime + baseTime),
  });
  const start = convertEvent(boardPosition, getDepartureTime(route, run, boardPosition));
  const end = convertEvent(alightPosition, getArrivalTime(route, run, alightPosition));
  const [board, alight] = direction === 1 ? [start, end] : [end, start];
  return {
    patternIndex: route.patternIndex,
    tripIndex: route.tripIndexes[run]!,
    serviceDay: route.serviceDays[run]!,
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
