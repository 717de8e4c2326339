import type { Timetable } from '../timetable/timetable.ts';
import { createChangeCache, type Changes } from './changes.ts';
import { computeLowerBounds } from './lower-bounds.ts';
import type { MinimumMap } from './minimum-map.ts';
import { searchRange } from './range-search.ts';
import { createRouteCache } from './route-cache.ts';
import { listStopRows, type RouteTable } from './route-table.ts';
import { createSearchBuffers, type Search, type SearchBuffers } from './search-state.ts';
import { createTransitPath } from './transit-path.ts';
import {
  MAX_WINDOW_SECONDS,
  type StopAccess,
  type TransitQuery,
  type TransitResult,
} from './transit-query.ts';

export interface TransitRouter {
  findPaths: (query: TransitQuery) => TransitResult;
}

/** A router owns its search buffers, so each thread needs its own. */
export function createTransitRouter(timetable: Timetable): TransitRouter {
  const buffers = createSearchBuffers(timetable.stops.length);
  const getRoutes = createRouteCache(timetable);
  const getChanges = createChangeCache(timetable);
  return {
    findPaths(query) {
      assertValidQuery(query);
      const { table, stationGraph } = getRoutes(query);
      const search = createSearch(table, getChanges(query), buffers, query);
      computeLowerBounds(stationGraph, buffers);
      const startTime = table.view.direction * query.time - table.view.baseTime;
      const { inWindow, beyondWindow } = searchRange(
        search,
        startTime,
        startTime + query.windowSeconds,
      );
      return {
        paths: inWindow.map((rides) => createTransitPath(query, table, rides)),
        pathsBeyondWindow: beyondWindow.map((rides) => createTransitPath(query, table, rides)),
      };
    },
  };
}

function assertValidQuery({ time, windowSeconds }: TransitQuery): void {
  if (!Number.isInteger(time)) throw new RangeError(`time=${time} is not an integer`);
  if (!Number.isInteger(windowSeconds) || windowSeconds < 0 || windowSeconds > MAX_WINDOW_SECONDS) {
    throw new RangeError(
      `windowSeconds=${windowSeconds} is not an integer from 0 to ${MAX_WINDOW_SECONDS}`,
    );
  }
}

function createSearch(
  table: RouteTable,
  changes: Changes,
  buffers: SearchBuffers,
  query: TransitQuery,
): Search {
  const isForward = query.timeMode === 'depart_at';
  loadStops(buffers.sourceStops, isForward ? query.access : query.egress);
  loadStops(buffers.targetStops, isForward ? query.egress : query.access);

  // A route of an excluded mode starts as if its first run was ridden, so it is never boarded.
  const riddenRuns = buffers.riddenRuns.reset(table.endRuns.length);
  riddenRuns.set(table.endRuns);
  for (const { mode, firstRow, lastRow } of table.routes) {
    if (!query.modes.includes(mode)) riddenRuns.fill(0, firstRow, lastRow);
  }
  return {
    buffers,
    table,
    changes,
    maxWalkSeconds: query.maxTransferWalkSeconds,
    furtherRideCounts: countFurtherRides(table, buffers),
  };
}

/** Nearest first, so that a run that serves several of the stops is boarded at the nearest. */
function loadStops(stops: MinimumMap, entries: readonly StopAccess[]): void {
  stops.clear();
  for (const entry of entries.toSorted((a, b) => a.durationSeconds - b.durationSeconds)) {
    stops.offerValue(entry.stopIndex, entry.durationSeconds);
  }
}

/** Returns the counts by row, and fills `minFurtherRideCounts`. */
function countFurtherRides(
  table: RouteTable,
  { targetStops, minFurtherRideCounts }: SearchBuffers,
): Uint8Array {
  const counts = new Uint8Array(table.stopIndexes.length).fill(1);
  minFurtherRideCounts.fill(1);
  for (const stop of targetStops.listIndexes()) {
    for (const targetRow of listStopRows(table, stop)) {
      const { firstRow } = table.routes[table.routeIndexes[targetRow]!]!;
      for (let row = targetRow - 1; row >= firstRow && counts[row] === 1; row--) {
        counts[row] = 0;
        minFurtherRideCounts[table.stopIndexes[row]!] = 0;
      }
    }
  }
  return counts;
}
