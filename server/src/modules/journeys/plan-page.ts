import { hash } from 'node:crypto';
import type { Itinerary } from '../../routing/planner/itinerary.ts';
import { planItineraries } from '../../routing/planner/plan-itineraries.ts';
import { isNearTerm, type PlanRequest } from '../../routing/planner/plan-request.ts';
import type { Planner } from '../../routing/planner/planner.ts';
import type { PreferenceMode } from '../../routing/planner/preferences.ts';
import { findRelaxation } from '../../routing/planner/relaxation.ts';
import type { FareTable } from '../fares/fare-table.ts';
import { LIMITS } from '../region/limits.ts';
import { formatCursor } from './cursor.ts';
import { addTicketCosts, getJourneyCost } from './journey-cost.ts';
import { addLabels } from './journey-labels.ts';
import { getJourneyTimes } from './journey-times.ts';
import type { Journey, JourneyPage, Leg } from './schemas.ts';
import { createStreetLeg } from './street-leg.ts';
import { createTransitLeg } from './transit-leg.ts';

export interface PlannerTask extends PlanRequest {
  fareTable: FareTable;
  /** The modes that this deployment can plan. */
  availableModes: PreferenceMode[];
}

export function planPage(planner: Planner, task: PlannerTask): JourneyPage {
  const { itineraries, earlierCursor, laterCursor } = planItineraries(planner, task);
  const journeys = itineraries.map((itinerary) => createJourney(planner, task, itinerary));
  const isFirstPage = !task.cursor;
  const loosestPreferences = {
    modes: task.availableModes,
    maxWalkMin: LIMITS.maxWalkMin,
    stepFree: false,
  };
  return {
    journeys: isFirstPage ? addLabels(journeys) : journeys,
    earlierCursor: formatCursor(earlierCursor),
    laterCursor: formatCursor(laterCursor),
    relaxation: isFirstPage ? findRelaxation(planner, task, loosestPreferences, itineraries) : null,
  };
}

function createJourney({ timetable }: Planner, task: PlannerTask, itinerary: Itinerary): Journey {
  const { from, to, fareTable, realtime } = task;
  const unpricedLegs = itinerary.legs.map((leg) =>
    leg.mode === 'transit'
      ? createTransitLeg(timetable, realtime, leg.ride)
      : createStreetLeg(leg, { fareTable, showsCounts: isNearTerm(task) }),
  );
  const legs = addTicketCosts(unpricedLegs, fareTable);
  return {
    id: getJourneyId(legs),
    from: { lat: from.lat, lon: from.lon, label: from.name },
    to: { lat: to.lat, lon: to.lon, label: to.name },
    ...getJourneyTimes(legs),
    ...getJourneyCost(legs, fareTable),
    transfers: itinerary.changeCount,
    directMode: getDirectMode(itinerary),
    labels: [],
  };
}

/** Leaves times out, so that a journey keeps its ID when a later search has other live times. */
function getJourneyId(legs: Leg[]): string {
  const parts = legs.map((leg) => [
    leg.mode,
    leg.from.lat,
    leg.to.lat,
    leg.tripId,
    leg.transit?.scheduledStartAt,
  ]);
  return hash('sha256', parts.join(), 'base64url').slice(0, 16);
}

function getDirectMode({ legs }: Itinerary): Journey['directMode'] {
  const streetLegs = legs.filter((leg) => leg.mode !== 'transit');
  if (streetLegs.length < legs.length) return null;
  return streetLegs.find((leg) => leg.mode !== 'walk')?.mode ?? 'walk';
}
