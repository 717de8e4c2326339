import { sortBy } from 'es-toolkit';
import {
  createItinerary,
  scheduleFrom,
  type CarpoolOffer,
  type Itinerary,
  type StreetSegment,
} from '../itinerary.ts';
import { getStartPosition, toSearchAxis, type PlanRequest } from '../plan-request.ts';
import type { Planner } from '../planner.ts';
import { findDrivingPath, findWalk } from '../street-segments.ts';

const MAX_SECONDS_FROM_REQUESTED_TIME = 90 * 60;

/** Returns the offered ride that fits the route and the walk limit, nearest to the requested time. */
export function findDirectCarpool(planner: Planner, request: PlanRequest): Itinerary | null {
  const offers = sortBy(request.carpoolOffers, [
    (offer) => toSearchAxis(request.timeMode, offer.departureTime),
  ]);
  for (const offer of offers) {
    const itinerary = findOfferItinerary(planner, request, offer);
    if (itinerary) return itinerary;
  }
  return null;
}

function findOfferItinerary(
  planner: Planner,
  request: PlanRequest,
  offer: CarpoolOffer,
): Itinerary | null {
  const { from, to, departureTime, arrivalTime } = offer;
  if (offer.seats < 1 || arrivalTime <= departureTime) return null;
  const firstWalk = findWalk(planner, request, { from: request.from, to: from });
  const lastWalk = firstWalk && findWalk(planner, request, { from: to, to: request.to });
  const path = lastWalk && findDrivingPath(planner, request, offer);
  if (!path) return null;

  const durationSeconds = arrivalTime - departureTime;
  const ride: StreetSegment = {
    mode: 'carpool',
    from,
    to,
    offer,
    durationSeconds,
    getPath: () => path,
  };
  const itinerary = createItinerary(
    scheduleFrom(departureTime - firstWalk.durationSeconds, [firstWalk, ride, lastWalk]),
  );
  const slackSeconds =
    getStartPosition(request.timeMode, itinerary) - toSearchAxis(request.timeMode, request.time);
  return slackSeconds >= 0 && slackSeconds <= MAX_SECONDS_FROM_REQUESTED_TIME ? itinerary : null;
}
