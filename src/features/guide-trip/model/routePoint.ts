import type { Leg } from '@/shared/api';

import { getLegPath } from './legPath';

/** Larger than GPS noise and than a platform, so that waiting does not count as travelling. */
const START_RADIUS_METERS = { walk: 40, ride: 100 };

/** A stop counts as passed only after leaving it, so "next stop" never means the current one. */
const STOP_CLEARANCE_METERS = 60;

/** A point of a journey. `legIndex` equals the leg count on arrival. */
export interface RoutePoint {
  legIndex: number;
  /** From the start of the leg, along its geometry. */
  distanceMeters: number;
}

export function compareRoutePoints(first: RoutePoint, second: RoutePoint): number {
  return first.legIndex - second.legIndex || first.distanceMeters - second.distanceMeters;
}

export function hasStartedLeg(leg: Leg, distanceMeters: number): boolean {
  const radiusMeters = START_RADIUS_METERS[leg.mode === 'walk' ? 'walk' : 'ride'];
  return distanceMeters > Math.min(radiusMeters, getLegPath(leg).lengthMeters / 2);
}

/** The distances at which each intermediate stop counts as passed. */
export function getStopExitDistances(leg: Leg): number[] {
  const { intermediateStopDistances, lengthMeters } = getLegPath(leg);
  return intermediateStopDistances.map(
    (distanceMeters) =>
      distanceMeters + Math.min(STOP_CLEARANCE_METERS, (lengthMeters - distanceMeters) / 2),
  );
}

/** Includes the alighting stop, so the result is at least 1. */
export function countRemainingStops(leg: Leg, distanceMeters: number): number {
  return (
    1 + getStopExitDistances(leg).filter((exitDistance) => exitDistance > distanceMeters).length
  );
}
