import { minBy } from 'es-toolkit/array';

import { isRide } from '@/entities/journey';
import {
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
  from: JourneyLocation;
  /** Undefined for leaving now. */
  dateTime?: string;
}

type TripState = Pick<ActiveTrip, 'journey' | 'progress'>;

interface CurrentLocation {
  position: LatLon | null;
  label: string;
}

export function getReplanningStart(
  { journey, progress }: TripState,
  problem: JourneyProblem,
  { position, label }: CurrentLocation,
): ReplanningStart {
  const currentLeg = journey.legs[progress.legIndex];
  if (!currentLeg) throw new RangeError(`legIndex=${progress.legIndex} is past the last leg`);
  const hasStarted = hasStartedLeg(currentLeg, progress.distanceMeters);

  if (hasStarted && isRide(currentLeg) && problem.legIndex > progress.legIndex) {
    const arrivalMs =
      getEpochMs(currentLeg.endAt) + Math.max(0, getEffectiveLagMs(currentLeg, progress.lagMs));
    return {
      kind: 'after_ride',
      currentLeg,
      from: { ...currentLeg.to, label: currentLeg.toName },
      dateTime: new Date(ceilToMinute(arrivalMs)).toISOString(),
    };
  }
  if (hasStarted && currentLeg.bike) {
    return {
      kind: 'same_bike',
      currentLeg,
      from: { ...currentLeg.from, label: currentLeg.fromName },
      dateTime: currentLeg.startAt,
    };
  }
  const { lat, lon } = position ?? getLegPath(currentLeg).getPoint(progress.distanceMeters);
  return {
    kind: 'on_foot',
    currentLeg,
    from: { lat, lon, label: hasStarted || position ? label : currentLeg.fromName },
  };
}

export function createAlternativeSearch(
  { kind, from, dateTime }: ReplanningStart,
  destination: JourneyLocation,
  preferences: Preferences,
): JourneySearch {
  const needsBike = kind === 'same_bike' && !preferences.modes.includes('bike');
  return {
    from,
    to: destination,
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
