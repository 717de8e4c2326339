import { hasPointlessRide } from './filters.ts';
import { getDurationSeconds, getModeSeconds, type Itinerary } from './itinerary.ts';
import { findBikeConnections, type DockWalks } from './modes/bike.ts';
import { findTaxiConnections } from './modes/taxi.ts';
import { findWalkConnections } from './modes/walk.ts';
import { getEndPosition, toSearchAxis, type PlanRequest } from './plan-request.ts';
import type { Planner } from './planner.ts';
import type { Direction } from './station-network.ts';
import type { StopConnection, StopConnections } from './stop-connection.ts';
import { findBest, findTransitPage, type TransitPage } from './transit-page.ts';
import { searchTransitWindow } from './transit-search.ts';

/** A rented vehicle beside transit must save this much to be worth its cost. */
const MIN_FEEDER_SAVING_SECONDS = 4 * 60;

export interface StreetOptions {
  dockWalks: DockWalks | null;
  directWalk: Itinerary | null;
  directBike: Itinerary | null;
}

/**
 * Finds a page of itineraries that reach their stops on foot or, at an end where walking cannot,
 * by bike or taxi. The first page also has the best itinerary with another feeder, if it is faster.
 */
export function findTransitOptions(
  planner: Planner,
  request: PlanRequest,
  streetOptions: StreetOptions,
): TransitPage | null {
  const { dockWalks, directWalk } = streetOptions;
  const [access, ...otherAccess] = listFeeders(planner, request, 'forward', dockWalks);
  const [egress, ...otherEgress] = listFeeders(planner, request, 'reverse', dockWalks);
  if (!access || !egress) return null;
  const combinations: StopConnections[] = [
    { access, egress },
    ...otherAccess.map((other) => ({ access: other, egress })),
    ...otherEgress.map((other) => ({ access, egress: other })),
  ];

  for (const [index, connections] of combinations.entries()) {
    const page = findTransitPage({ planner, request, connections, directWalk });
    if (!page) continue;
    if (request.cursor) return page;
    const alternatives = combinations
      .slice(index + 1)
      .flatMap((other) => findSoonestItineraries(planner, request, other))
      .filter((itinerary) => isWorthFeeder(request, itinerary, page, streetOptions))
      .filter((itinerary) => !hasPointlessRide(planner, request, itinerary));
    const alternative = findBest(request, alternatives);
    return alternative ? { ...page, itineraries: [...page.itineraries, alternative] } : page;
  }
  return null;
}

/** Lists the connections of each mode that reaches a stop from one end, cheapest mode first. */
function listFeeders(
  planner: Planner,
  request: PlanRequest,
  direction: Direction,
  dockWalks: DockWalks | null,
): StopConnection[][] {
  const walks = findWalkConnections(planner, request, direction);
  const dockWalk = dockWalks?.[direction];
  const needsTaxi = walks.length === 0 && request.preferences.modes.includes('taxi');
  return [
    walks,
    dockWalk ? findBikeConnections(planner, request, direction, dockWalk) : [],
    needsTaxi ? findTaxiConnections(planner, request, direction) : [],
  ].filter((connections) => connections.length > 0);
}

function findSoonestItineraries(
  planner: Planner,
  request: PlanRequest,
  connections: StopConnections,
): Itinerary[] {
  const window = {
    startPosition: toSearchAxis(request.timeMode, request.time),
    durationSeconds: 0,
  };
  return searchTransitWindow(planner, request, connections, window).itinerariesBeyond;
}

function isWorthFeeder(
  request: PlanRequest,
  itinerary: Itinerary,
  page: TransitPage,
  { directBike }: StreetOptions,
): boolean {
  const { timeMode } = request;
  const best = findBest(request, page.itineraries)!;
  const endsSoonerSeconds = getEndPosition(timeMode, best) - getEndPosition(timeMode, itinerary);
  const shorterSeconds = getDurationSeconds(best) - getDurationSeconds(itinerary);
  const savesTime =
    endsSoonerSeconds >= 0 &&
    Math.max(endsSoonerSeconds, shorterSeconds) >= MIN_FEEDER_SAVING_SECONDS;
  const isCyclingAllTheWayBetter =
    directBike !== null &&
    getEndPosition(timeMode, directBike) <= getEndPosition(timeMode, itinerary) &&
    getModeSeconds(itinerary, 'bike') > getModeSeconds(directBike, 'bike') / 2;
  return savesTime && itinerary.changeCount <= best.changeCount && !isCyclingAllTheWayBetter;
}
