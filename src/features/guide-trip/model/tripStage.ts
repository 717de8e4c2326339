import type { Journey } from '@/shared/api';

import type { ActiveTrip } from './activeTripStore';
import { hasStartedLeg } from './routePoint';

/** The part of an active trip that does not change with each tracking tick. */
export interface TripStage {
  journey: Journey;
  legIndex: number;
  hasStartedLeg: boolean;
}

export function getTripStage({ journey, progress }: ActiveTrip): TripStage {
  const leg = journey.legs[progress.legIndex];
  return {
    journey,
    legIndex: progress.legIndex,
    hasStartedLeg: leg !== undefined && hasStartedLeg(leg, progress.distanceMeters),
  };
}
