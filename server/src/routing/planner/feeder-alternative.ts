import { hasOvernightWait } from './filters.ts';
import { getDurationSeconds, getModeSeconds, type Itinerary } from './itinerary.ts';
import { getEndPosition, toSearchAxis, type PlanRequest } from './plan-request.ts';
import type { Planner } from './planner.ts';
import { hasPointlessRide } from './pointless-rides.ts';
import { findBest } from './select-itineraries.ts';
import type { StopConnections } from './stop-connection.ts';
import { searchTransitWindow } from './transit-search.ts';

/** How much sooner an itinerary must end for its bike or taxi to be worth the cost. */
const MIN_BIKE_SAVING_SECONDS = 4 * 60;
const MIN_TAXI_SAVING_SECONDS = 30 * 60;
/** A bike that only reaches the same train must shorten the itinerary by this much. */
const MIN_BIKE_SHORTENING_SECONDS = 15 * 60;
const MAX_SHARE_OF_DIRECT_BIKE = 1 / 3;

interface AlternativeSearch {
  planner: Planner;
  request: PlanRequest;
  directBike: Itinerary | null;
}

/** Adds the best itinerary of `combinations`, which have a bike or taxi at one end, if it is worth it. */
export function addAlternative(
  { planner, request, directBike }: AlternativeSearch,
  itineraries: Itinerary[],
  combinations: StopConnections[],
): Itinerary[] {
  const best = findBest(request, itineraries)!;
  const window = {
    startPosition: toSearchAxis(request.timeMode, request.time),
    durationSeconds: 0,
  };
  const alternatives = combinations
    .flatMap((other) => searchTransitWindow(planner, request, other, window).itinerariesBeyond)
    .filter(
      (itinerary) =>
        isWorthFeeder(request, itinerary, best) &&
        !(directBike && isNoBetterThanCycling(request, itinerary, directBike)) &&
        !hasOvernightWait(itinerary) &&
        !hasPointlessRide(planner, request, itinerary),
    );
  const alternative = findBest(request, alternatives);
  if (!alternative) return itineraries;
  return [...itineraries.filter((itinerary) => !hasOvernightWait(itinerary)), alternative];
}

function isWorthFeeder({ timeMode }: PlanRequest, itinerary: Itinerary, best: Itinerary): boolean {
  if (itinerary.changeCount > best.changeCount) return false;
  const savedSeconds = getEndPosition(timeMode, best) - getEndPosition(timeMode, itinerary);
  if (getModeSeconds(itinerary, 'taxi') > getModeSeconds(best, 'taxi'))
    return savedSeconds >= MIN_TAXI_SAVING_SECONDS;
  const shorterSeconds = getDurationSeconds(best) - getDurationSeconds(itinerary);
  return (
    savedSeconds >= MIN_BIKE_SAVING_SECONDS ||
    (savedSeconds >= 0 && shorterSeconds >= MIN_BIKE_SHORTENING_SECONDS)
  );
}

function isNoBetterThanCycling(
  { timeMode }: PlanRequest,
  itinerary: Itinerary,
  directBike: Itinerary,
): boolean {
  const savedSeconds = getEndPosition(timeMode, directBike) - getEndPosition(timeMode, itinerary);
  return (
    savedSeconds < MIN_BIKE_SAVING_SECONDS &&
    getModeSeconds(itinerary, 'bike') >
      MAX_SHARE_OF_DIRECT_BIKE * getModeSeconds(directBike, 'bike')
  );
}
