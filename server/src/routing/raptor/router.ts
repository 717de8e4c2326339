import { UNREACHABLE, type StopPatterns, type Timetable } from '../timetable/timetable.ts';
import type { MinimumMap } from './minimum-map.ts';
import { searchRange } from './range-search.ts';
import { createRouteCache } from './route-cache.ts';
import type { SearchRide } from './search-rides.ts';
import { createSearchBuffers, type Search } from './search-state.ts';
import { createTransitPath } from './transit-path.ts';
import {
  MAX_WINDOW_SECONDS,
  type StopAccess,
  type TransitPath,
  type TransitQuery,
  type TransitResult,
} from './transit-query.ts';

export interface TransitRouter {
  findPaths: (query: TransitQuery) => TransitResult;
}

/** A router owns its search buffers, so each thread needs its own. */
export function createTransitRouter(timetable: Timetable): TransitRouter {
  const buffers = createSearchBuffers(timetable);
  const getRouteTable = createRouteCache(timetable);
  const reversedStopPatterns = reverseStopPatterns(timetable);
  const allowedPatterns = new Uint8Array(timetable.patterns.length);

  function createSearch(query: TransitQuery): Search {
    const isForward = query.timeMode === 'depart_at';
    const transfers = isForward ? timetable.outgoingTransfers : timetable.incomingTransfers;
    loadStops(buffers.sourceStops, isForward ? query.access : query.egress);
    loadStops(buffers.targetStops, isForward ? query.egress : query.access);
    for (const { mode, patternIndexes } of timetable.lines) {
      const isAllowed = Number(query.modes.includes(mode));
      for (const patternIndex of patternIndexes) allowedPatterns[patternIndex] = isAllowed;
    }
    return {
      ...buffers,
      routeTable: getRouteTable(query),
      stopPatterns: isForward ? timetable.stopPatterns : reversedStopPatterns,
      allowedPatterns,
      transfers,
      walkSeconds: query.isStepFree ? transfers.stepFreeSeconds : transfers.walkSeconds,
      maxWalkSeconds: Math.min(query.maxTransferWalkSeconds, UNREACHABLE - 1),
      minChangeSeconds: query.minChangeSeconds,
      lastRound: 0,
    };
  }

  function findPaths(query: TransitQuery): TransitResult {
    assertValidQuery(query);
    const search = createSearch(query);
    const { view } = search.routeTable;
    const startTime = view.direction * query.time - view.baseTime;
    const { inWindow, beyondWindow } = searchRange(
      search,
      startTime,
      startTime + query.windowSeconds,
    );
    const createPath = (rides: SearchRide[]): TransitPath => createTransitPath(query, view, rides);
    return { paths: inWindow.map(createPath), pathsBeyondWindow: beyondWindow.map(createPath) };
  }

  return { findPaths };
}

function assertValidQuery({ time, windowSeconds }: TransitQuery): void {
  if (!Number.isInteger(time)) throw new RangeError(`time=${time} is not an integer`);
  if (!Number.isInteger(windowSeconds) || windowSeconds < 0 || windowSeconds > MAX_WINDOW_SECONDS) {
    throw new RangeError(
      `windowSeconds=${windowSeconds} is not an integer from 0 to ${MAX_WINDOW_SECONDS}`,
    );
  }
}

function loadStops(stops: MinimumMap, entries: readonly StopAccess[]): void {
  stops.clear();
  for (const entry of entries.toSorted((a, b) => a.durationSeconds - b.durationSeconds)) {
    stops.offerValue(entry.stopIndex, entry.durationSeconds);
  }
}

function reverseStopPatterns({ stopPatterns, patterns }: Timetable): StopPatterns {
  const { offsets, patternIndexes } = stopPatterns;
  const positions = stopPatterns.positions.map(
    (position, row) => patterns[patternIndexes[row]!]!.stopCount - 1 - position,
  );
  return { offsets, patternIndexes, positions };
}
