import { sortBy } from 'es-toolkit';
import { getDistanceMeters } from '../geo.ts';
import type { EndWalks } from './end-walks.ts';
import { addAlternative } from './feeder-alternative.ts';
import { getLongestWaitSeconds, isNeedlesslyLong } from './filters.ts';
import type { Itinerary } from './itinerary.ts';
import { findBikeConnections, type DockWalks } from './modes/bike.ts';
import { findRailTaxiConnections, findTaxiConnections } from './modes/taxi.ts';
import { findWalkConnections } from './modes/walk.ts';
import { getStartPosition, toSearchAxis, type PlanRequest } from './plan-request.ts';
import type { Planner } from './planner.ts';
import { findBest } from './select-itineraries.ts';
import type { Direction } from '../streets/search-direction.ts';
import type { StopConnection, StopConnections } from './stop-connection.ts';
import { findTransitPage, type TransitPage } from './transit-page.ts';

const MIN_SERVICE_GAP_SECONDS = 3600;
/** Below this, a taxi would drive all the way. */
const MIN_RAIL_JOURNEY_METERS = 15_000;

export interface StreetOptions {
  endWalks: Record<Direction, EndWalks>;
  dockWalks: DockWalks | null;
  directWalk: Itinerary | null;
  directBike: Itinerary | null;
}

/**
 * Finds a page of itineraries that reach their stops on foot or, at an end where walking cannot,
 * by bike or taxi. The first page also has the best itinerary with another feeder, if it is faster.
 * The itineraries are in display order.
 */
export function findTransitOptions(
  planner: Planner,
  request: PlanRequest,
  streetOptions: StreetOptions,
): TransitPage | null {
  const { directWalk, directBike } = streetOptions;
  const [access, ...otherAccess] = listFeeders(planner, request, 'forward', streetOptions);
  const [egress, ...otherEgress] = listFeeders(planner, request, 'reverse', streetOptions);
  if (!access || !egress) return null;
  const combinations: StopConnections[] = [
    { access, egress },
    ...otherAccess.map((other) => ({ access: other, egress })),
    ...otherEgress.map((other) => ({ access, egress: other })),
  ];

  for (const [index, connections] of combinations.entries()) {
    const page = findTransitPage({ planner, request, connections, directWalk });
    if (!page) continue;
    if (request.cursor) return { ...page, itineraries: sortByDeparture(page.itineraries) };

    const search = { planner, request, directBike };
    let itineraries = addAlternative(search, page.itineraries, combinations.slice(index + 1));
    if (needsRailTaxi(request, itineraries)) {
      const taxiCombinations = listRailTaxiCombinations(planner, request, connections);
      itineraries = addAlternative(search, itineraries, taxiCombinations);
    }
    return { ...page, itineraries: demoteLongFirst(request, sortByDeparture(itineraries)) };
  }
  return null;
}

/** Lists the connections of each mode that reaches a stop from one end, cheapest mode first. */
function listFeeders(
  planner: Planner,
  request: PlanRequest,
  direction: Direction,
  { endWalks, dockWalks }: StreetOptions,
): StopConnection[][] {
  const walks = findWalkConnections(planner, request, endWalks[direction].stops);
  const dockWalk = dockWalks?.[direction];
  const needsTaxi = walks.length === 0 && request.preferences.modes.includes('taxi');
  return [
    walks,
    dockWalk ? findBikeConnections(planner, request, direction, dockWalk) : [],
    needsTaxi ? findTaxiConnections(planner, request, direction) : [],
  ].filter((connections) => connections.length > 0);
}

/** A long wait can mean that nothing runs between a railway station and one end, as at night. */
function needsRailTaxi(request: PlanRequest, itineraries: Itinerary[]): boolean {
  const { from, to, timeMode, time, preferences } = request;
  if (!preferences.modes.includes('taxi')) return false;
  if (getDistanceMeters(from, to) < MIN_RAIL_JOURNEY_METERS) return false;
  const best = findBest(request, itineraries)!;
  const initialWaitSeconds = getStartPosition(timeMode, best) - toSearchAxis(timeMode, time);
  return Math.max(initialWaitSeconds, getLongestWaitSeconds(best)) >= MIN_SERVICE_GAP_SECONDS;
}

function listRailTaxiCombinations(
  planner: Planner,
  request: PlanRequest,
  { access, egress }: StopConnections,
): StopConnections[] {
  return [
    { access: findRailTaxiConnections(planner, request, 'forward', access), egress },
    { access, egress: findRailTaxiConnections(planner, request, 'reverse', egress) },
  ].filter((connections) => connections.access.length > 0 && connections.egress.length > 0);
}

function sortByDeparture(itineraries: Itinerary[]): Itinerary[] {
  return sortBy(itineraries, ['departureTime', 'arrivalTime']);
}

/** A long way round that is listed only because it arrives first does not lead the page. */
function demoteLongFirst(request: PlanRequest, itineraries: Itinerary[]): Itinerary[] {
  const [first, second, ...others] = itineraries;
  if (!first || !second || first !== findBest(request, itineraries)) return itineraries;
  return itineraries.some((rival) => isNeedlesslyLong(request, first, rival))
    ? [second, first, ...others]
    : itineraries;
}
