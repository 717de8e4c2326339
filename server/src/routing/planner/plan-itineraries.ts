import { compact } from 'es-toolkit';
import { findEndWalks } from './end-walks.ts';
import { isMostlyWalking, isNoBetterThanWalking } from './filters.ts';
import type { Itinerary } from './itinerary.ts';
import { findDirectBike, findDockWalks } from './modes/bike.ts';
import { findDirectCar } from './modes/car.ts';
import { findDirectCarpool } from './modes/carpool.ts';
import { findDirectTaxi } from './modes/taxi.ts';
import { findDirectWalk } from './modes/walk.ts';
import type { PageCursor, PlanRequest } from './plan-request.ts';
import type { Planner } from './planner.ts';
import { getTransitModes } from './preferences.ts';
import { findTransitOptions, type StreetOptions } from './transit-options.ts';

export interface Plan {
  /** Direct itineraries first, then those with scheduled legs. */
  itineraries: Itinerary[];
  earlierCursor: PageCursor | null;
  laterCursor: PageCursor | null;
}

export function planItineraries(planner: Planner, request: PlanRequest): Plan {
  const { preferences, cursor, timeMode } = request;
  const endWalks = {
    forward: findEndWalks(planner, request, 'forward'),
    reverse: findEndWalks(planner, request, 'reverse'),
  };
  const dockWalks = preferences.modes.includes('bike')
    ? findDockWalks(planner, request, endWalks)
    : null;
  const streetOptions: StreetOptions = {
    endWalks,
    dockWalks,
    directWalk: findDirectWalk(planner, request),
    directBike: dockWalks && !cursor ? findDirectBike(planner, request, dockWalks) : null,
  };
  const directItineraries = cursor ? [] : listDirectItineraries(planner, request, streetOptions);
  const page =
    getTransitModes(preferences).length > 0
      ? findTransitOptions(planner, request, streetOptions)
      : null;
  if (!page) return { itineraries: directItineraries, earlierCursor: null, laterCursor: null };

  const before: PageCursor = { side: 'before', position: page.startPosition };
  const after: PageCursor = { side: 'after', position: page.endPosition };
  return {
    itineraries: [...directItineraries, ...page.itineraries],
    earlierCursor: timeMode === 'depart_at' ? before : after,
    laterCursor: timeMode === 'depart_at' ? after : before,
  };
}

function listDirectItineraries(
  planner: Planner,
  request: PlanRequest,
  { endWalks, directWalk, directBike }: StreetOptions,
): Itinerary[] {
  const { modes } = request.preferences;
  const vehicleItineraries = compact([
    directBike,
    modes.includes('taxi') && findDirectTaxi(planner, request),
    modes.includes('car') && findDirectCar(planner, request, endWalks.forward.carStations),
    modes.includes('carpool') && findDirectCarpool(planner, request),
  ]).filter(
    (itinerary) =>
      !isMostlyWalking(itinerary) && !(directWalk && isNoBetterThanWalking(itinerary, directWalk)),
  );
  return compact([directWalk, ...vehicleItineraries]);
}
