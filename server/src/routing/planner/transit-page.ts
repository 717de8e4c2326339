import { minBy, sortBy } from 'es-toolkit';
import {
  getEffortSeconds,
  hasNeedlessChange,
  hasNeedlessWait,
  hasOvernightWait,
  hasPointlessRide,
  isFarSlower,
  isNearDuplicate,
  isNoBetterThanWalking,
} from './filters.ts';
import type { Itinerary } from './itinerary.ts';
import {
  getEndPosition,
  getStartPosition,
  toSearchAxis,
  type PlanRequest,
} from './plan-request.ts';
import type { Planner } from './planner.ts';
import type { StopConnections } from './stop-connection.ts';
import { searchTransitWindow } from './transit-search.ts';

const PAGE_SIZE = 5;
/** The successive widths of the search window. Each step searches only the part that it adds. */
const WINDOW_MINUTES = [30, 60, 120, 240, 480, 1440];
/** Nobody waits longer for a vehicle on a way that they can walk. */
const WALKABLE_WINDOW_MINUTES = [30, 60];

interface PageSearch {
  planner: Planner;
  request: PlanRequest;
  connections: StopConnections;
  directWalk: Itinerary | null;
}

export interface TransitPage {
  /** In the order of the search axis. */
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

  const positions = candidates.map((itinerary) => getStartPosition(timeMode, itinerary));
  const bestIndex = candidates.indexOf(findBest(search.request, candidates)!);
  const [startPosition, endPosition] =
    side === 'after'
      ? [position, positions.slice(0, Math.max(PAGE_SIZE, bestIndex + 1)).at(-1)! + 1]
      : [positions.slice(-PAGE_SIZE)[0]!, position];
  const itineraries = candidates.filter(
    (_, index) => positions[index]! >= startPosition && positions[index]! < endPosition,
  );
  return { itineraries, startPosition, endPosition };
}

/** Widens the window on one side of `position` until it holds a full page. */
function collectCandidates(
  search: PageSearch,
  side: 'before' | 'after',
  position: number,
): Itinerary[] {
  const { planner, request, connections, directWalk } = search;
  const isWorthRiding = (itinerary: Itinerary): boolean =>
    !(directWalk && isNoBetterThanWalking(itinerary, directWalk)) &&
    !hasPointlessRide(planner, request, itinerary);
  const found: Itinerary[] = [];
  let beyond: Itinerary[] = [];
  let candidates: Itinerary[] = [];
  let searchedSeconds = 0;

  for (const minutes of directWalk ? WALKABLE_WINDOW_MINUTES : WINDOW_MINUTES) {
    const result = searchTransitWindow(planner, request, connections, {
      startPosition: side === 'after' ? position + searchedSeconds : position - minutes * 60,
      durationSeconds: minutes * 60 - searchedSeconds,
    });
    found.push(...result.itineraries.filter(isWorthRiding));
    if (side === 'after' || searchedSeconds === 0) beyond = result.itinerariesBeyond;
    searchedSeconds = minutes * 60;

    const rivals = [...found, ...beyond.filter(isWorthRiding)];
    const best = findBest(request, rivals);
    candidates = selectCandidates(request, found, rivals, best);
    const isExhausted = side === 'after' && beyond.length === 0;
    if (isExhausted || (candidates.length >= PAGE_SIZE && found.includes(best!))) break;
  }
  return candidates;
}

function selectCandidates(
  request: PlanRequest,
  found: Itinerary[],
  rivals: Itinerary[],
  best: Itinerary | undefined,
): Itinerary[] {
  // Whoever asks for the fastest journey is always shown the earliest arrival or latest departure.
  const isRequired = (itinerary: Itinerary): boolean =>
    itinerary === best &&
    !request.cursor &&
    request.preferences.optimize === 'fastest' &&
    !hasOvernightWait(itinerary);
  const isInferior = (itinerary: Itinerary, rival: Itinerary): boolean =>
    hasNeedlessChange(request, itinerary, rival) ||
    isFarSlower(request, itinerary, rival) ||
    hasNeedlessWait(request, itinerary, rival);

  const competitive = found.filter(
    (itinerary) => !rivals.some((rival) => isInferior(itinerary, rival)),
  );
  const distinct = competitive.filter(
    (itinerary) => !competitive.some((rival) => isNearDuplicate(request, itinerary, rival)),
  );
  const selected = found.filter(
    (itinerary) => isRequired(itinerary) || distinct.includes(itinerary),
  );
  return sortBy(selected, [(itinerary) => getStartPosition(request.timeMode, itinerary)]);
}

/** The itinerary that ends soonest and, among those, takes the least effort. */
export function findBest(request: PlanRequest, itineraries: Itinerary[]): Itinerary | undefined {
  const getEnd = (itinerary: Itinerary): number => getEndPosition(request.timeMode, itinerary);
  const soonestEnd = Math.min(...itineraries.map(getEnd));
  return minBy(
    itineraries.filter((itinerary) => getEnd(itinerary) === soonestEnd),
    (itinerary) => getEffortSeconds(request, itinerary),
  );
}
