import { CAN_ALIGHT, CAN_BOARD, UNREACHABLE } from '../timetable/timetable.ts';
import { getArrivalTime, getDepartureTime, type Route } from './routes.ts';
import { getChangeSeconds, type Search } from './search-state.ts';

/** A ride in search direction. */
export interface SearchRide {
  route: Route;
  run: number;
  boardPosition: number;
  alightPosition: number;
  /** The walk from the previous ride. */
  walkSeconds: number;
}

/** Follows the labels back from `lastStop` to the source. */
export function traceRides(search: Search, rideCount: number, lastStop: number): SearchRide[] {
  const { boardings, stopCount } = search;
  const rides: SearchRide[] = [];
  let stop = lastStop;
  for (let round = rideCount; round >= 1; round--) {
    const boarding = search.arrivalBoardings[round * stopCount + stop]!;
    const route = boardings.routes[boarding]!;
    const boardPosition = boardings.positions[boarding]!;
    const alightPosition = findPosition(route, stop, CAN_ALIGHT, boardPosition, 1)!;
    rides.unshift({
      route,
      run: boardings.runs[boarding]!,
      boardPosition,
      alightPosition,
      walkSeconds: 0,
    });
    stop = search.transferOrigins[(round - 1) * stopCount + route.stopIndexes[boardPosition]!]!;
  }
  for (let index = 1; index < rides.length; index++) {
    optimizeTransfer(search, rides[index - 1]!, rides[index]!);
  }
  return rides;
}

/** Returns the nearest position of `stop` with `flag`, after or before `fromPosition`. */
function findPosition(
  { stopIndexes, flags }: Route,
  stop: number,
  flag: number,
  fromPosition: number,
  step: 1 | -1,
): number | undefined {
  for (
    let position = fromPosition + step;
    position >= 0 && position < flags.length;
    position += step
  ) {
    if (stopIndexes[position] === stop && flags[position]! & flag) return position;
  }
  return undefined;
}

/**
 * RAPTOR changes at the first stop that catches the next run, even after a long walk. This moves
 * the change to where the walk is shortest, and among equal walks to where it has the most slack.
 */
function optimizeTransfer(search: Search, from: SearchRide, to: SearchRide): void {
  const { offsets, stopIndexes } = search.transfers;
  let bestSlackSeconds = 0;
  to.walkSeconds = UNREACHABLE;
  for (let position = from.boardPosition + 1; position < from.route.flags.length; position++) {
    if (!(from.route.flags[position]! & CAN_ALIGHT)) continue;
    const stop = from.route.stopIndexes[position]!;
    const arrivalTime = getArrivalTime(from.route, from.run, position);
    for (let edge = offsets[stop]!; edge < offsets[stop + 1]!; edge++) {
      const walkSeconds = search.walkSeconds[edge]!;
      if (walkSeconds > to.walkSeconds) continue;
      const boardPosition = findPosition(
        to.route,
        stopIndexes[edge]!,
        CAN_BOARD,
        to.alightPosition,
        -1,
      );
      if (boardPosition === undefined) continue;

      const readyTime = arrivalTime + getChangeSeconds(search, edge);
      const slackSeconds = getDepartureTime(to.route, to.run, boardPosition) - readyTime;
      if (slackSeconds < (walkSeconds < to.walkSeconds ? 0 : bestSlackSeconds + 1)) continue;
      bestSlackSeconds = slackSeconds;
      from.alightPosition = position;
      to.boardPosition = boardPosition;
      to.walkSeconds = walkSeconds;
    }
  }
}
