import { minBy } from 'es-toolkit';
import { getDistanceMeters } from '../../geo.ts';
import type { TargetWalk } from '../end-walks.ts';
import type { SharingStation } from '../itinerary.ts';
import { isNearTerm, type PlanRequest } from '../plan-request.ts';
import type { Planner } from '../planner.ts';
import { getWalkProfile } from '../preferences.ts';
import { orderEnds, type Direction } from '../../streets/search-direction.ts';

interface StationChoice {
  stations: SharingStation[];
  walks: TargetWalk[];
  isUsable: (station: SharingStation) => boolean;
  /** The vehicle's speed along a straight line. */
  metersPerSecond: number;
}

/** Finds the walk to the station that makes the whole journey shortest, which may not be the nearest. */
export function findStationWalk(
  planner: Planner,
  request: PlanRequest,
  direction: Direction,
  { stations, walks, isUsable, metersPerSecond }: StationChoice,
): TargetWalk | undefined {
  const profile = getWalkProfile(request.preferences);
  const { from: nearEnd, to: farEnd } = orderEnds(direction, request.from, request.to);
  if (walks.length === 0 || !planner.streetRouter.linkPoint(nearEnd, profile)) return undefined;
  return minBy(
    walks.filter(({ targetIndex }) => isUsable(stations[targetIndex]!)),
    ({ targetIndex, walk }) =>
      walk.durationSeconds + getDistanceMeters(stations[targetIndex]!, farEnd) / metersPerSecond,
  );
}

export function canRent(request: PlanRequest, station: SharingStation): boolean {
  return station.isRenting && (station.vehicleCount > 0 || !isNearTerm(request));
}

export function canReturn(request: PlanRequest, station: SharingStation): boolean {
  return station.isReturning && (station.dockCount !== 0 || !isNearTerm(request));
}
