import {
  UNREACHABLE,
  type StopPatterns,
  type Timetable,
  type Transfers,
} from '../timetable/timetable.ts';
import { MinimumMap } from './minimum-map.ts';
import type { RouteTable } from './route-cache.ts';
import type { Route } from './routes.ts';
import { MAX_RIDE_COUNT } from './transit-query.ts';

/** Reused by every search of a router. The label of a round and stop is `round * stopCount + stop`. */
export interface SearchBuffers {
  stopCount: number;
  /** By label: the earliest arrival on a vehicle, with at most `round` rides. */
  arrivalTimes: Int32Array;
  /** By label: the earliest time at which the next ride can be boarded, after the change. */
  readyTimes: Int32Array;
  /** By label: the entry in `boardings` of the ride that set the arrival time. */
  arrivalBoardings: Int32Array;
  /** By label: the stop at which the change that set the ready time began. */
  transferOrigins: Int32Array;
  /** The boardings of the current departure time, as parallel arrays. */
  boardings: { count: number; routes: Route[]; runs: number[]; positions: number[] };
  /** By round: the earliest arrival at the target, with at most `round` rides. */
  targetTimes: Int32Array;
  /** By stop: seconds from the source of the search, and to its target. */
  sourceStops: MinimumMap;
  targetStops: MinimumMap;
  /** By stop: the ready times and arrival times that the latest round improved. */
  readyStops: MinimumMap;
  arrivalStops: MinimumMap;
  /** By pattern: the first position to scan. */
  queuedPatterns: MinimumMap;
}

/** One query in search direction: for arrive-by, the source is the traveller's destination. */
export interface Search extends SearchBuffers {
  routeTable: RouteTable;
  stopPatterns: StopPatterns;
  /** By pattern: 1 when its mode is allowed. */
  allowedPatterns: Uint8Array;
  transfers: Transfers;
  /** `transfers.walkSeconds` or `transfers.stepFreeSeconds`. */
  walkSeconds: Int32Array;
  maxWalkSeconds: number;
  minChangeSeconds: number;
  /** The last round whose labels are initialized. */
  lastRound: number;
}

export function createSearchBuffers({ stops, patterns }: Timetable): SearchBuffers {
  const labelCount = (MAX_RIDE_COUNT + 1) * stops.length;
  return {
    stopCount: stops.length,
    arrivalTimes: new Int32Array(labelCount),
    readyTimes: new Int32Array(labelCount),
    arrivalBoardings: new Int32Array(labelCount),
    transferOrigins: new Int32Array(labelCount),
    boardings: { count: 0, routes: [], runs: [], positions: [] },
    targetTimes: new Int32Array(MAX_RIDE_COUNT + 1),
    sourceStops: new MinimumMap(stops.length),
    targetStops: new MinimumMap(stops.length),
    readyStops: new MinimumMap(stops.length),
    arrivalStops: new MinimumMap(stops.length),
    queuedPatterns: new MinimumMap(patterns.length),
  };
}

/** Returns how long the change along `edge` takes, or UNREACHABLE when its walk is too long. */
export function getChangeSeconds(search: Search, edge: number): number {
  const walkSeconds = search.walkSeconds[edge]!;
  if (walkSeconds > search.maxWalkSeconds) return UNREACHABLE;
  return Math.max(walkSeconds, search.minChangeSeconds, search.transfers.minChangeSeconds[edge]!);
}
