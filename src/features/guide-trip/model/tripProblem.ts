import type { JourneyProblem, Leg } from '@/shared/api';
import { getEpochMs } from '@/shared/lib';

import type { ActiveTrip } from './activeTripStore';
import type { TripProgress } from './progress';
import { hasStartedLeg } from './routePoint';

const MISSED_DEPARTURE_MARGIN_MS = 60_000;
/** Covers the age of live times, and the time that a vehicle takes to leave the stop's radius. */
const MISSED_BOARDING_MARGIN_MS = 3 * 60_000;

function isProblemAhead(
  { kind, legIndex }: JourneyProblem,
  legs: Leg[],
  progress: TripProgress,
): boolean {
  const leg = legs[legIndex];
  if (!leg || legIndex < progress.legIndex) return false;
  const isAboard = legIndex === progress.legIndex && hasStartedLeg(leg, progress.distanceMeters);
  return !isAboard || kind === 'no_docks' || kind === 'trip_cancelled';
}

/** The server does not know the traveller's position, so it cannot detect this problem. */
function findMissedDeparture(legs: Leg[], progress: TripProgress): JourneyProblem | null {
  const legIndex = legs.findIndex(
    (leg, index) =>
      index > progress.legIndex &&
      leg.transit &&
      getEpochMs(leg.startAt) + MISSED_DEPARTURE_MARGIN_MS < progress.updatedAtMs,
  );
  return legIndex === -1 ? null : { kind: 'change_missed', legIndex };
}

/** Needs live times, since a vehicle without them may only be late. */
function findMissedBoarding(
  legs: Leg[],
  { legIndex, distanceMeters, matchedAtMs }: TripProgress,
): JourneyProblem | null {
  const leg = legs[legIndex];
  const isMissed =
    leg?.transit?.isRealtime &&
    !hasStartedLeg(leg, distanceMeters) &&
    getEpochMs(leg.startAt) + MISSED_BOARDING_MARGIN_MS < matchedAtMs;
  return isMissed ? { kind: 'change_missed', legIndex } : null;
}

/** The problem that makes the rest of the trip impossible, if any. */
export function findTripProblem({
  journey: { legs },
  problem,
  progress,
}: Pick<ActiveTrip, 'journey' | 'problem' | 'progress'>): JourneyProblem | null {
  return problem && isProblemAhead(problem, legs, progress)
    ? problem
    : (findMissedBoarding(legs, progress) ?? findMissedDeparture(legs, progress));
}
