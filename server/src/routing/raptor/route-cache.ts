import { SECONDS_PER_DAY } from '../timetable/calendar.ts';
import { hasLiveRuns, type RealtimeSnapshot } from '../timetable/realtime-snapshot.ts';
import type { Timetable } from '../timetable/timetable.ts';
import { buildRoutes, type Route, type SearchView } from './routes.ts';
import { MAX_JOURNEY_SECONDS, MAX_WINDOW_SECONDS, type TransitQuery } from './transit-query.ts';

const MAX_TABLE_COUNT = 8;

/** The routes of one view. Those of a pattern are built when a search first reaches it. */
export class RouteTable {
  readonly view: SearchView;
  readonly #timetable: Timetable;
  readonly #routesByPattern: (Route[] | undefined)[];

  constructor(timetable: Timetable, view: SearchView) {
    this.view = view;
    this.#timetable = timetable;
    this.#routesByPattern = timetable.patterns.map(() => undefined);
  }

  getRoutes(patternIndex: number): Route[] {
    return (this.#routesByPattern[patternIndex] ??= buildRoutes(
      this.#timetable,
      this.view,
      patternIndex,
    ));
  }

  /** Discards only the routes of the patterns that the old or the new snapshot affects. */
  applySnapshot(realtime: RealtimeSnapshot): void {
    if (realtime.id === this.view.realtime.id) return;
    this.#timetable.patterns.forEach((pattern, patternIndex) => {
      if (hasLiveRuns(realtime, pattern) || hasLiveRuns(this.view.realtime, pattern)) {
        this.#routesByPattern[patternIndex] = undefined;
      }
    });
    this.view.realtime = realtime;
  }
}

/** Keeps the most recently used tables: one per day, direction and step-free setting. */
export function createRouteCache(timetable: Timetable): (query: TransitQuery) => RouteTable {
  const tables = new Map<string, RouteTable>();
  return ({ timeMode, time, isStepFree, realtime }) => {
    const direction = timeMode === 'depart_at' ? 1 : -1;
    const baseTime = Math.floor((direction * time) / SECONDS_PER_DAY) * SECONDS_PER_DAY;
    const endTime = SECONDS_PER_DAY + MAX_WINDOW_SECONDS + MAX_JOURNEY_SECONDS;
    const key = `${timeMode} ${baseTime} ${isStepFree}`;
    const table =
      tables.get(key) ??
      new RouteTable(timetable, { direction, baseTime, endTime, isStepFree, realtime });
    tables.delete(key);
    tables.set(key, table);
    if (tables.size > MAX_TABLE_COUNT) tables.delete(tables.keys().next().value!);
    table.applySnapshot(realtime);
    return table;
  };
}
