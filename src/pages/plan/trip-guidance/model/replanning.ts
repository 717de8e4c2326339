import { minBy } from 'es-toolkit';

import { isRide } from '@/entities/journey';
import {
  findTripProblem,
  getEffectiveLagMs,
  getLegPath,
  hasStartedLeg,
  type ActiveTrip,
} from '@/features/guide-trip';
import type {
  Journey,
  JourneyLocation,
  JourneyProblem,
  JourneySearch,
  LatLon,
  Leg,
  Preferences,
} from '@/shared/api';
import { ceilToMinute, getEpochMs, getMinutesUntil } from '@/shared/lib';

export interface ReplanningStart {
  /**
   * `after_ride` stays aboard to the end of the current leg. `same_bike` plans the current bike
   * ride again, to another station. `on_foot` starts where the traveller stands.
   */
  kind: 'after_ride' | 'same_bike' | 'on_foot';
  currentLeg: Leg;
  problem: JourneyProblem;
  /** Undefined for leaving now. */
  dateTime?: string;
}

interface CurrentLocation {
  position: LatLon | null;
  label: string;
  /** Along the current leg. */
  distanceMeters: number;
}

/** Null while the rest of the trip is possible. */
export function findReplanningStart(trip: ActiveTrip): ReplanningStart | null {
  const { legIndex, distanceMeters, lagMs } = trip.progress;
  const currentLeg = trip.journey.legs[legIndex];
  const problem = findTripProblem(trip);
  if (!currentLeg || !problem) return null;
  const hasStarted = hasStartedLeg(currentLeg, distanceMeters);

  if (hasStarted && isRide(currentLeg) && problem.legIndex > legIndex) {
    const arrivalMs =
      getEpochMs(currentLeg.endAt) + Math.max(0, getEffectiveLagMs(currentLeg, lagMs));
    const dateTime = new Date(ceilToMinute(arrivalMs)).toISOString();
    return { kind: 'after_ride', currentLeg, problem, dateTime };
  }
  if (hasStarted && currentLeg.bike)
    return { kind: 'same_bike', currentLeg, problem, dateTime: currentLeg.startAt };
  return { kind: 'on_foot', currentLeg, problem };
}

export function getReplanningOrigin(
  { kind, currentLeg }: ReplanningStart,
  { position, label, distanceMeters }: CurrentLocation,
): JourneyLocation {
  if (kind === 'after_ride') return { ...currentLeg.to, label: currentLeg.toName };
  if (kind === 'same_bike') return { ...currentLeg.from, label: currentLeg.fromName };
  const { lat, lon } = position ?? getLegPath(currentLeg).getPoint(distanceMeters);
  const isAtLegStart = !position && !hasStartedLeg(currentLeg, distanceMeters);
  return { lat, lon, label: isAtLegStart ? currentLeg.fromName : label };
}

export function createAlternativeSearch(
  { kind, dateTime }: ReplanningStart,
  { from, to }: Pick<JourneySearch, 'from' | 'to'>,
  preferences: Preferences,
): JourneySearch {
  const needsBike = kind === 'same_bike' && !preferences.modes.includes('bike');
  return {
    from,
    to,
    dateTime,
    timeMode: 'depart_at',
    preferences: needsBike
      ? { ...preferences, modes: [...preferences.modes, 'bike'] }
      : preferences,
  };
}

function replaceLegs(journey: Journey, legs: Leg[]): Journey {
  const [firstLeg] = legs;
  if (!firstLeg) throw new RangeError('legs is empty');
  return {
    ...journey,
    legs,
    from: { ...firstLeg.from, label: firstLeg.fromName },
    departAt: firstLeg.startAt,
    durationMin: getMinutesUntil(ceilToMinute(journey.arriveAt), firstLeg.startAt),
    transfers: Math.max(0, legs.filter(isRide).length - 1),
  };
}

/** A taxi, car, carpool or bike that the traveller did not choose is offered only as a last resort. */
function needsNewBooking(candidate: Journey, plannedJourney: Journey): boolean {
  return candidate.legs.some(
    (leg) =>
      isRide(leg) && !leg.transit && plannedJourney.legs.every(({ mode }) => mode !== leg.mode),
  );
}

function startsWithOtherBikeRide(candidate: Journey, currentLeg: Leg): boolean {
  const bike = candidate.legs.find(isRide)?.bike;
  return bike !== undefined && bike.toStationId !== currentLeg.bike?.toStationId;
}

export function selectAlternative(
  candidates: Journey[],
  start: ReplanningStart,
  plannedJourney: Journey,
): Journey | undefined {
  const feasible =
    start.kind === 'same_bike'
      ? candidates.filter((candidate) => startsWithOtherBikeRide(candidate, start.currentLeg))
      : candidates;
  const preferred = feasible.filter((candidate) => !needsNewBooking(candidate, plannedJourney));
  return minBy(preferred.length > 0 ? preferred : feasible, ({ arriveAt }) => getEpochMs(arriveAt));
}

/** The journey to follow, from the start of the leg that the traveller is on. */
export function joinAlternative(
  alternative: Journey,
  { kind, currentLeg }: ReplanningStart,
): Journey {
  const { legs } = alternative;
  if (kind === 'after_ride') return replaceLegs(alternative, [currentLeg, ...legs]);
  if (kind === 'same_bike') return replaceLegs(alternative, legs.slice(legs.findIndex(isRide)));
  return alternative;
}
