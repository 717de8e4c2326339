// Range RAPTOR: Delling, Pajor and Werneck, "Round-Based Public Transit Routing", ALENEX 2012.
// Round k finds the earliest arrivals with k rides. The rounds run once per departure from the
// source, latest first, and keep their labels, so each pass explores only what it improves.
//
// Two things differ from the paper. A stop has separate arrival and ready labels, so footpaths
// need not be transitively closed and two walks never follow each other. And a route is scanned
// only from a boarding to where the same or an earlier run was already ridden.
import { CAN_BOARD, UNREACHABLE } from '../timetable/timetable.ts';
import { boardRoute, boardRoutes, prepareRound, relaxTarget, relaxTransfers } from './rounds.ts';
import { findEarliestRun, getDepartureTime, listStopRows } from './route-table.ts';
import { traceRides, type SearchRide } from './search-rides.ts';
import type { Search } from './search-state.ts';
import { MAX_JOURNEY_SECONDS, MAX_RIDE_COUNT } from './transit-query.ts';

/** Finds the Pareto-optimal ride sequences that leave in [startTime, endTime), and after it. */
export function searchRange(
  search: Search,
  startTime: number,
  endTime: number,
): { inWindow: SearchRide[][]; beyondWindow: SearchRide[][] } {
  const { sourceStops, readyStops, arrivalTimes, readyTimes, targetTimes } = search.buffers;
  const { stopIndexes } = search.table;
  arrivalTimes.reset(sourceStops.values.length).fill(UNREACHABLE);
  readyTimes.reset(sourceStops.values.length).fill(UNREACHABLE);
  targetTimes.fill(endTime + MAX_JOURNEY_SECONDS);

  // Without this pass, a slow path at the end of the window would seem optimal.
  for (const stop of sourceStops.listIndexes()) {
    readyStops.offerValue(stop, endTime + sourceStops.values[stop]!);
  }
  const beyondWindow: SearchRide[][] = [];
  runRounds(search, endTime, beyondWindow);

  const inWindow: SearchRide[][] = [];
  let departureTime = endTime;
  for (const departure of listSourceDepartures(search, startTime, endTime)) {
    const time = Math.floor(departure / stopIndexes.length);
    const row = departure - time * stopIndexes.length;
    if (time < departureTime) runRounds(search, departureTime, inWindow);
    departureTime = time;
    boardRoute(search, 1, row, time + sourceStops.values[stopIndexes[row]!]!);
  }
  runRounds(search, departureTime, inWindow);
  return { inWindow: inWindow.reverse(), beyondWindow: beyondWindow.reverse() };
}

/** Continues from the stops to board at, or from the arrivals of the first rides. */
function runRounds(search: Search, departureTime: number, results: SearchRide[][]): void {
  const { buffers } = search;
  const { readyStops, arrivalStops } = buffers;
  for (let round = 1; readyStops.size + arrivalStops.size > 0; round++) {
    prepareRound(buffers, round);
    // The rides that can end the journey go first, because their arrival bounds the others.
    boardRoutes(search, round, 0);
    const targetStop = relaxTarget(buffers, round);
    if (targetStop !== undefined) results.push(traceRides(search, round, targetStop));
    boardRoutes(search, round, 1);
    readyStops.clear();
    if (round < MAX_RIDE_COUNT) relaxTransfers(search, round, departureTime);
    arrivalStops.clear();
  }
}

/**
 * Lists the times in [startTime, endTime) at which to leave the source for a run, latest first.
 * Each is encoded as `time * rowCount + row`, since numbers sort several times faster than objects.
 */
function listSourceDepartures(
  { table, buffers }: Search,
  startTime: number,
  endTime: number,
): Float64Array {
  const departures: number[] = [];
  for (const stop of buffers.sourceStops.listIndexes()) {
    const accessSeconds = buffers.sourceStops.values[stop]!;
    for (const row of listStopRows(table, stop)) {
      if (!(table.flags[row]! & CAN_BOARD)) continue;
      const endRun = table.endRuns[row]!;
      for (
        let run = findEarliestRun(table, row, startTime + accessSeconds, endRun);
        run < endRun;
        run++
      ) {
        const time = getDepartureTime(table, run, row) - accessSeconds;
        if (time >= endTime) break;
        departures.push(time * table.stopIndexes.length + row);
      }
    }
  }
  return new Float64Array(departures).sort().reverse();
}
