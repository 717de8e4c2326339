import type { TargetWalk } from '../end-walks.ts';
import { createItinerary, scheduleFrom, type Itinerary, type StreetSegment } from '../itinerary.ts';
import { isNearTerm, type PlanRequest } from '../plan-request.ts';
import type { Planner } from '../planner.ts';
import { findDrivingPath, scheduleAtRequestedTime } from '../street-segments.ts';
import { canRent, findStationWalk } from './sharing-stations.ts';

const MIN_DRIVE_METERS = 2000;
const STRAIGHT_LINE_METERS_PER_SECOND = 6;
const BOOKING_STEP_SECONDS = 5 * 60;
/** Time to fill in the booking, so that the lead time still holds on confirmation. */
const CONFIRMATION_SECONDS = 2 * 60;

export function findDirectCar(
  planner: Planner,
  request: PlanRequest,
  walks: TargetWalk[],
): Itinerary | null {
  const stationWalk = findStationWalk(planner, request, 'forward', {
    stations: request.carStations,
    walks,
    isUsable: (station) => canRent(request, station),
    metersPerSecond: STRAIGHT_LINE_METERS_PER_SECOND,
  });
  if (!stationWalk) return null;
  const ends = { from: request.carStations[stationWalk.targetIndex]!, to: request.to };
  const path = findDrivingPath(planner, request, ends);
  if (!path || path.distanceMeters < MIN_DRIVE_METERS) return null;

  const drive: StreetSegment = {
    mode: 'car',
    ...ends,
    durationSeconds: path.durationSeconds,
    getPath: () => path,
  };
  const segments = [stationWalk.walk, drive];
  const itinerary = scheduleAtRequestedTime(request, segments);
  const earliestDepartureTime = getEarliestPickupTime(request) - stationWalk.walk.durationSeconds;
  if (itinerary.departureTime >= earliestDepartureTime) return itinerary;
  const canLeaveLater = request.timeMode === 'depart_at' && isNearTerm(request);
  return canLeaveLater ? createItinerary(scheduleFrom(earliestDepartureTime, segments)) : null;
}

function getEarliestPickupTime({ now, carLeadTimeSeconds }: PlanRequest): number {
  const time = now + CONFIRMATION_SECONDS + carLeadTimeSeconds;
  return Math.ceil(time / BOOKING_STEP_SECONDS) * BOOKING_STEP_SECONDS;
}
