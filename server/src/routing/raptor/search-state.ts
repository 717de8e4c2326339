import type { Changes } from './changes.ts';
import { MinimumMap } from './minimum-map.ts';
import { RoundLabels } from './round-labels.ts';
import type { RouteTable } from './route-table.ts';
import { MAX_RIDE_COUNT } from './transit-query.ts';

/** Reused by every search of a router. */
export interface SearchBuffers {
  /** By round and row: the earliest run that was ridden onward from the row. */
  riddenRuns: RoundLabels;
  /** By round and stop: the earliest arrival on a vehicle, and the ride that gave it. */
  arrivalTimes: RoundLabels;
  arrivalRuns: Int32Array;
  boardRows: Int32Array;
  /** By round and stop: the earliest end of a change, and the stop at which the change began. */
  readyTimes: RoundLabels;
  transferOrigins: Int32Array;
  /** By ride count: the earliest arrival at the target. */
  targetTimes: Int32Array;
  /** By stop: seconds from the source of the search, and to its target. */
  sourceStops: MinimumMap;
  targetStops: MinimumMap;
  /** By stop: a lower bound on the time to the target. */
  remainingSeconds: Int32Array;
  /** By stop: the least of its rows' `Search.furtherRideCounts`. */
  minFurtherRideCounts: Uint8Array;
  /** By stop: the arrival times and ready times that the current round improved. */
  arrivalStops: MinimumMap;
  readyStops: MinimumMap;
}

/** One query in search direction: for arrive-by, the source is the traveller's destination. */
export interface Search {
  buffers: SearchBuffers;
  table: RouteTable;
  changes: Changes;
  maxWalkSeconds: number;
  /** By row: 0 when a ride from it can end the journey, and 1 when another ride must follow. */
  furtherRideCounts: Uint8Array;
}

export function createSearchBuffers(stopCount: number): SearchBuffers {
  const labelCount = (MAX_RIDE_COUNT + 1) * stopCount;
  return {
    riddenRuns: new RoundLabels(),
    arrivalTimes: new RoundLabels(),
    arrivalRuns: new Int32Array(labelCount),
    boardRows: new Int32Array(labelCount),
    readyTimes: new RoundLabels(),
    transferOrigins: new Int32Array(labelCount),
    // The last round reads the bound for one more ride.
    targetTimes: new Int32Array(MAX_RIDE_COUNT + 2),
    sourceStops: new MinimumMap(stopCount),
    targetStops: new MinimumMap(stopCount),
    arrivalStops: new MinimumMap(stopCount),
    remainingSeconds: new Int32Array(stopCount),
    minFurtherRideCounts: new Uint8Array(stopCount),
    readyStops: new MinimumMap(stopCount),
  };
}
