import { SECONDS_PER_DAY } from '../timetable/calendar.ts';
import { hasSameLiveRuns } from '../timetable/realtime-snapshot.ts';
import type { Timetable } from '../timetable/timetable.ts';
import { buildStationGraph, type StationGraph } from './lower-bounds.ts';
import { packRouteTable, type RouteTable } from './route-table.ts';
import { buildRoutes, type Route } from './routes.ts';
import type { SearchView } from './search-runs.ts';
import { MAX_JOURNEY_SECONDS, MAX_WINDOW_SECONDS, type TransitQuery } from './transit-query.ts';

const MAX_ENTRY_COUNT = 6;
const END_TIME = SECONDS_PER_DAY + MAX_WINDOW_SECONDS + MAX_JOURNEY_SECONDS;

interface CacheEntry {
  routesByPattern: Route[][];
  table: RouteTable;
  stationGraph: StationGraph;
}

/** Keeps the most recently used tables: one per day, direction and step-free setting. */
export function createRouteCache(timetable: Timetable): (query: TransitQuery) => CacheEntry {
  const entries = new Map<string, CacheEntry>();
  return ({ timeMode, time, isStepFree, realtime }) => {
    const direction = timeMode === 'depart_at' ? 1 : -1;
    const baseTime = Math.floor((direction * time) / SECONDS_PER_DAY) * SECONDS_PER_DAY;
    const key = `${timeMode} ${baseTime} ${isStepFree}`;
    let entry = entries.get(key);
    if (entry?.table.view.realtime.id !== realtime.id) {
      entry = buildEntry(
        timetable,
        { direction, baseTime, endTime: END_TIME, isStepFree, realtime },
        entry,
      );
    }
    entries.delete(key);
    entries.set(key, entry);
    if (entries.size > MAX_ENTRY_COUNT) entries.delete(entries.keys().next().value!);
    return entry;
  };
}

/** Reuses the routes of the patterns whose live runs have not changed. */
function buildEntry(
  timetable: Timetable,
  view: SearchView,
  previous: CacheEntry | undefined,
): CacheEntry {
  const routesByPattern = timetable.patterns.map((pattern, patternIndex) => {
    const isUnchanged =
      previous && hasSameLiveRuns(previous.table.view.realtime, view.realtime, pattern);
    return isUnchanged
      ? previous.routesByPattern[patternIndex]!
      : buildRoutes(timetable, view, patternIndex);
  });
  const table = packRouteTable(view, routesByPattern.flat(), timetable.stops.length);
  return { routesByPattern, table, stationGraph: buildStationGraph(timetable, table) };
}
