// Range RAPTOR: Delling, Pajor and Werneck, "Round-Based Public Transit Routing", ALENEX 2012.
// Round k finds the earliest arrivals with k rides. The rounds run once per departure from the
// source, latest first, and keep their labels, so each run explores only what it improves.
// Unlike the paper, a stop has separate arrival and ready labels: footpaths then need not be
// transitively closed, and two walks never follow each other.
import { CAN_BOARD, UNREACHABLE } from '../timetable/timetable.ts';
import { NO_STOP, queuePatterns, runRound } from './rounds.ts';
import { findEarliestRun, getDepartureTime } from './routes.ts';
import { traceRides, type SearchRide } from './search-rides.ts';
import type { Search } from './search-state.ts';
import { MAX_JOURNEY_SECONDS, MAX_RIDE_COUNT } from './transit-query.ts';

interface SourceDeparture {
  /** When the traveller leaves the source to board just in time. */
  time: number;
  stop: number;
  patternIndex: number;
  position: number;
}

/** Finds the Pareto-optimal ride sequences that leave in [startTime, endTime), and after it. */
export function searchRange(
  search: Search,
  startTime: number,
  endTime: number,
): { inWindow: SearchRide[][]; beyondWindow: SearchRide[][] } {
  const { sourceStops, readyStops, queuedPatterns } = search;
  search.arrivalTimes.fill(UNREACHABLE, 0, search.stopCount);
  search.readyTimes.fill(UNREACHABLE, 0, search.stopCount);
  search.targetTimes.fill(endTime + MAX_JOURNEY_SECONDS);

  // Without these labels, a slow path at the end of the window would seem optimal.
  for (const stop of sourceStops.listIndexes()) {
    search.readyTimes[stop] = endTime + sourceStops.values[stop]!;
    readyStops.offerValue(stop, search.readyTimes[stop]);
  }
  queuePatterns(search);
  const beyondWindow: SearchRide[][] = [];
  runRounds(search, beyondWindow);

  const inWindow: SearchRide[][] = [];
  const departures = listSourceDepartures(search, startTime, endTime);
  departures.forEach(({ time, stop, patternIndex, position }, index) => {
    readyStops.offerValue(stop, time + sourceStops.values[stop]!);
    queuedPatterns.offerValue(patternIndex, position);
    if (departures[index + 1]?.time !== time) runRounds(search, inWindow);
  });
  return { inWindow: inWindow.reverse(), beyondWindow: beyondWindow.reverse() };
}

function runRounds(search: Search, results: SearchRide[][]): void {
  search.boardings.count = 0;
  for (let round = 1; round <= MAX_RIDE_COUNT && search.queuedPatterns.size > 0; round++) {
    const targetStop = runRound(search, round);
    if (targetStop !== NO_STOP) results.push(traceRides(search, round, targetStop));
  }
  search.readyStops.clear();
}

/** Returns the departures in [startTime, endTime), latest first. */
function listSourceDepartures(
  search: Search,
  startTime: number,
  endTime: number,
): SourceDeparture[] {
  const { offsets, patternIndexes, positions } = search.stopPatterns;
  const departures: SourceDeparture[] = [];
  for (const stop of search.sourceStops.listIndexes()) {
    const accessSeconds = search.sourceStops.values[stop]!;
    for (let row = offsets[stop]!; row < offsets[stop + 1]!; row++) {
      const patternIndex = patternIndexes[row]!;
      const position = positions[row]!;
      if (!search.allowedPatterns[patternIndex]) continue;
      for (const route of search.routeTable.getRoutes(patternIndex)) {
        if (!(route.flags[position]! & CAN_BOARD)) continue;
        const endRun = findEarliestRun(route, position, endTime + accessSeconds);
        for (
          let run = findEarliestRun(route, position, startTime + accessSeconds);
          run < endRun;
          run++
        ) {
          const time = getDepartureTime(route, run, position) - accessSeconds;
          departures.push({ time, stop, patternIndex, position });
        }
      }
    }
  }
  return departures.sort((a, b) => b.time - a.time);
}
