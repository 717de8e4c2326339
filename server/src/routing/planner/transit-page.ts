import { inRange, intersection, memoize, partition, sortBy } from 'es-toolkit';
import { getStartMinute, isNoBetterThanWalking } from './filters.ts';
import { getDurationSeconds, type Itinerary } from './itinerary.ts';
import { getStartPosition, toSearchAxis, type PlanRequest } from './plan-request.ts';
import type { Planner } from './planner.ts';
import { hasPointlessRide, replacePointlessRides } from './pointless-rides.ts';
import { findBest, selectItineraries } from './select-itineraries.ts';
import type { StopConnections } from './stop-connection.ts';
import { searchTransitWindow } from './transit-search.ts';

const PAGE_SIZE = 5;
/** The successive widths of the search window. Each step searches only the part that it adds. */
const WINDOW_MINUTES = [30, 60, 120, 240, 480, 1440];
/** Nobody waits longer for a vehicle on a way that they can walk. */
const WALKABLE_WINDOW_MINUTES = [30, 60];
/** A gap between two arrivals is a night when it exceeds both of these. */
const MIN_NIGHT_SECONDS = 4 * 3600;
const MIN_NIGHT_TO_DURATION_RATIO = 3;

interface PageSearch {
  planner: Planner;
  request: PlanRequest;
  connections: StopConnections;
  directWalk: Itinerary | null;
}

export interface TransitPage {
  itineraries: Itinerary[];
  /** The page covers the half-open range from `startPosition` to `endPosition`. */
  startPosition: number;
  endPosition: number;
}

/** Returns null when no itinerary starts within 24 h on the cursor's side. */
export function findTransitPage(search: PageSearch): TransitPage | null {
  const { timeMode, time, cursor } = search.request;
  const { side, position } = cursor ?? { side: 'after', position: toSearchAxis(timeMode, time) };
  const candidates = collectCandidates(search, side, position);
  if (candidates.length === 0) return null;

  // A page ends on a whole minute, so that the next one repeats none of the times that it shows.
  const getMinutePosition = (itinerary: Itinerary): number =>
    getStartMinute(timeMode, itinerary) * 60;
  const [startPosition, endPosition] =
    side === 'after'
      ? [position, getMinutePosition(findLastOfPage(search.request, candidates)) + 60]
      : [getMinutePosition(candidates.slice(-PAGE_SIZE)[0]!), position];
  const itineraries = candidates.filter((itinerary) =>
    inRange(getStartPosition(timeMode, itinerary), startPosition, endPosition),
  );
  return { itineraries, startPosition, endPosition };
}

/** An arrive-by page stops at a night, or a morning deadline would open with the evening before. */
function findLastOfPage(request: PlanRequest, candidates: Itinerary[]): Itinerary {
  const bestIndex = candidates.indexOf(findBest(request, candidates)!);
  const tail = candidates.slice(bestIndex, Math.max(PAGE_SIZE, bestIndex + 1));
  return tail.find((itinerary, index) => {
    const next = tail[index + 1];
    return !next || (request.timeMode === 'arrive_by' && isAfterNight(itinerary, next));
  })!;
}

function isAfterNight(itinerary: Itinerary, earlierItinerary: Itinerary): boolean {
  return (
    itinerary.arrivalTime - earlierItinerary.arrivalTime >
    Math.max(MIN_NIGHT_SECONDS, MIN_NIGHT_TO_DURATION_RATIO * getDurationSeconds(itinerary))
  );
}

/** Widens the window on one side of `position` until it holds a full page. */
function collectCandidates(
  search: PageSearch,
  side: 'before' | 'after',
  position: number,
): Itinerary[] {
  const { planner, request, connections, directWalk } = search;
  const isPointless = memoize((itinerary: Itinerary) =>
    hasPointlessRide(planner, request, itinerary),
  );
  const found: Itinerary[] = [];
  let beyond: Itinerary[] = [];
  let candidates: Itinerary[] = [];
  let searchedSeconds = 0;

  for (const minutes of directWalk ? WALKABLE_WINDOW_MINUTES : WINDOW_MINUTES) {
    const result = searchTransitWindow(planner, request, connections, {
      startPosition: side === 'after' ? position + searchedSeconds : position - minutes * 60,
      durationSeconds: minutes * 60 - searchedSeconds,
    });
    found.push(...listWorthRiding(search, result.itineraries));
    if (side === 'after' || searchedSeconds === 0)
      beyond = listWorthRiding(search, result.itinerariesBeyond);
    searchedSeconds = minutes * 60;

    const [fallbacks, itineraries] = partition([...found, ...beyond], isPointless);
    const selected = selectItineraries(request, itineraries, fallbacks);
    candidates = intersection(found, selected);
    const isFull = candidates.length >= PAGE_SIZE && found.includes(findBest(request, selected)!);
    if (isFull || (side === 'after' && result.itinerariesBeyond.length === 0)) break;
  }
  return sortBy(candidates, [(itinerary) => getStartPosition(request.timeMode, itinerary)]);
}

function listWorthRiding(
  { planner, request, directWalk }: PageSearch,
  itineraries: Itinerary[],
): Itinerary[] {
  return itineraries
    .filter((itinerary) => !(directWalk && isNoBetterThanWalking(itinerary, directWalk)))
    .map((itinerary) => replacePointlessRides(planner, request, itinerary));
}
