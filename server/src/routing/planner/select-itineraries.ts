import { minBy } from 'es-toolkit';
import {
  getEffortSeconds,
  getEndMinute,
  hasNeedlessChange,
  hasNeedlessWait,
  hasOvernightWait,
  isDominated,
  isFarSlower,
  isNearDuplicate,
  isNeedlesslyLong,
} from './filters.ts';
import type { Itinerary } from './itinerary.ts';
import type { PlanRequest } from './plan-request.ts';

/** Each stage compares the survivors of the previous one, so two stages cannot both remove a pair. */
const FILTER_STAGES = [
  [hasNeedlessChange, isFarSlower, hasNeedlessWait, isNeedlesslyLong],
  [isNearDuplicate],
  [isDominated],
];

/**
 * Applies the filters that compare itineraries. Whoever asks for the fastest journey is still shown
 * the earliest arrival or latest departure, even if a filter removes it or it is in `fallbacks`.
 */
export function selectItineraries(
  request: PlanRequest,
  itineraries: Itinerary[],
  fallbacks: Itinerary[],
): Itinerary[] {
  const selected = FILTER_STAGES.reduce(
    (rivals, filters) =>
      rivals.filter(
        (itinerary) =>
          !filters.some((isWorse) => rivals.some((rival) => isWorse(request, itinerary, rival))),
      ),
    itineraries,
  );
  const { timeMode, cursor, preferences } = request;
  if (cursor || preferences.optimize !== 'fastest') return selected;

  const best = findBest(
    request,
    [...itineraries, ...fallbacks].filter((itinerary) => !hasOvernightWait(itinerary)),
  );
  const isBestMissing =
    best && selected.every((other) => getEndMinute(timeMode, other) > getEndMinute(timeMode, best));
  return isBestMissing ? [...selected, best] : selected;
}

/** The itinerary that ends in the soonest minute and, among those, takes the least effort. */
export function findBest(request: PlanRequest, itineraries: Itinerary[]): Itinerary | undefined {
  const getEnd = (itinerary: Itinerary): number => getEndMinute(request.timeMode, itinerary);
  const soonestEnd = Math.min(...itineraries.map(getEnd));
  return minBy(
    itineraries.filter((itinerary) => getEnd(itinerary) === soonestEnd),
    (itinerary) => getEffortSeconds(request, itinerary),
  );
}
