import type { Route } from './routes.ts';
import type { SearchView } from './search-runs.ts';

interface RouteRows extends Pick<Route, 'patternIndex' | 'mode'> {
  firstRow: number;
  lastRow: number;
}

/** All routes of a view in flat arrays. A row is one stop of one route. */
export interface RouteTable {
  view: SearchView;
  routes: RouteRows[];

  // By row. The runs of the row's route are `firstRuns[row]` to `endRuns[row] - 1`.
  routeIndexes: Int32Array;
  stopIndexes: Int32Array;
  flags: Uint8Array;
  minHopSeconds: Int32Array;
  maxDepartureOffsets: Int32Array;
  firstRuns: Int32Array;
  /** 0 at the last row of a route, where no run departs. */
  endRuns: Int32Array;

  // By run.
  startTimes: Int32Array;
  /** The arrival at a row is `profiles[profileOffset + 2 * row]` after the run's start time. */
  profileOffsets: Int32Array;
  tripIndexes: Int32Array;
  serviceDays: Int32Array;

  profiles: Int32Array;
  /** The rows at stop `s` are `stopRows[stopRowOffsets[s]]` to `stopRows[stopRowOffsets[s + 1] - 1]`. */
  stopRowOffsets: Int32Array;
  stopRows: Int32Array;
}

export function getArrivalTime(table: RouteTable, run: number, row: number): number {
  return table.startTimes[run]! + table.profiles[table.profileOffsets[run]! + 2 * row]!;
}

export function getDepartureTime(table: RouteTable, run: number, row: number): number {
  return table.startTimes[run]! + table.profiles[table.profileOffsets[run]! + 2 * row + 1]!;
}

/** Returns the first run before `endRun` that leaves `row` at or after `time`, or `endRun`. */
export function findEarliestRun(
  table: RouteTable,
  row: number,
  time: number,
  endRun: number,
): number {
  // The start times are contiguous in memory and the profiles are not, so a binary search on the
  // start times finds the first candidate. A sign mask replaces its unpredictable branch.
  const { startTimes } = table;
  const minStartTime = time - table.maxDepartureOffsets[row]!;
  let run = table.firstRuns[row]!;
  for (let count = endRun - run; count > 1; count -= count >> 1) {
    run += (count >> 1) & ((startTimes[run + (count >> 1) - 1]! - minStartTime) >> 31);
  }
  while (run < endRun && getDepartureTime(table, run, row) < time) run++;
  return run;
}

export function listStopRows({ stopRows, stopRowOffsets }: RouteTable, stop: number): Int32Array {
  return stopRows.subarray(stopRowOffsets[stop], stopRowOffsets[stop + 1]);
}

export function packRouteTable(view: SearchView, routes: Route[], stopCount: number): RouteTable {
  // The routes of one pattern share their profiles.
  const profileStarts = new Map<Int32Array, number>();
  let profileLength = 0;
  for (const profiles of new Set(routes.map((route) => route.profiles))) {
    profileStarts.set(profiles, profileLength);
    profileLength += profiles.length;
  }
  const table = allocateTable(view, routes, stopCount, profileLength);
  for (const [profiles, start] of profileStarts) table.profiles.set(profiles, start);

  let firstRun = 0;
  for (const route of routes) {
    appendRoute(table, route, firstRun, profileStarts.get(route.profiles)!);
    firstRun += route.startTimes.length;
  }
  indexRowsByStop(table);
  return table;
}

function allocateTable(
  view: SearchView,
  routes: Route[],
  stopCount: number,
  profileLength: number,
): RouteTable {
  const rowCount = routes.reduce((count, route) => count + route.stopIndexes.length, 0);
  const runCount = routes.reduce((count, route) => count + route.startTimes.length, 0);
  return {
    view,
    routes: [],
    routeIndexes: new Int32Array(rowCount),
    stopIndexes: new Int32Array(rowCount),
    flags: new Uint8Array(rowCount),
    minHopSeconds: new Int32Array(rowCount),
    maxDepartureOffsets: new Int32Array(rowCount),
    firstRuns: new Int32Array(rowCount),
    endRuns: new Int32Array(rowCount),
    startTimes: new Int32Array(runCount),
    profileOffsets: new Int32Array(runCount),
    tripIndexes: new Int32Array(runCount),
    serviceDays: new Int32Array(runCount),
    profiles: new Int32Array(profileLength),
    stopRowOffsets: new Int32Array(stopCount + 1),
    stopRows: new Int32Array(rowCount),
  };
}

function appendRoute(
  table: RouteTable,
  route: Route,
  firstRun: number,
  profileStart: number,
): void {
  const firstRow = (table.routes.at(-1)?.lastRow ?? -1) + 1;
  const lastRow = firstRow + route.stopIndexes.length - 1;
  table.routeIndexes.fill(table.routes.length, firstRow, lastRow + 1);
  table.routes.push({ patternIndex: route.patternIndex, mode: route.mode, firstRow, lastRow });
  table.stopIndexes.set(route.stopIndexes, firstRow);
  table.flags.set(route.flags, firstRow);
  table.minHopSeconds.set(route.minHopSeconds, firstRow);
  table.maxDepartureOffsets.set(route.maxDepartureOffsets, firstRow);
  table.firstRuns.fill(firstRun, firstRow, lastRow);
  table.endRuns.fill(firstRun + route.startTimes.length, firstRow, lastRow);
  table.startTimes.set(route.startTimes, firstRun);
  table.tripIndexes.set(route.tripIndexes, firstRun);
  table.serviceDays.set(route.serviceDays, firstRun);
  table.profileOffsets.set(
    route.profileOffsets.map((offset) => profileStart + offset - 2 * firstRow),
    firstRun,
  );
}

/** A counting sort of the rows by stop. */
function indexRowsByStop({ stopIndexes, stopRowOffsets, stopRows }: RouteTable): void {
  for (const stop of stopIndexes) stopRowOffsets[stop + 1]!++;
  for (let stop = 1; stop < stopRowOffsets.length; stop++)
    stopRowOffsets[stop]! += stopRowOffsets[stop - 1]!;
  const nextEntries = stopRowOffsets.slice();
  stopIndexes.forEach((stop, row) => {
    stopRows[nextEntries[stop]!++] = row;
  });
}
