import { maxBy } from 'es-toolkit';
import { getDistanceMeters } from '../geo.ts';
import {
  getDurationSeconds,
  getModeSeconds,
  type Itinerary,
  type TransitLeg,
} from './itinerary.ts';
import {
  getEndPosition,
  getStartPosition,
  type PlanRequest,
  type TimeMode,
} from './plan-request.ts';

// The router returns every Pareto-optimal path, however small its advantage. Each filter here
// names one reason for which a traveller would not consider an itinerary.

/** A change must save `minSeconds`; avoiding one may cost up to `maxSeconds`. */
const CHANGE_VALUES = {
  fastest: { minSeconds: 5 * 60, maxSeconds: 15 * 60 },
  fewest_changes: { minSeconds: 20 * 60, maxSeconds: 90 * 60 },
};
const MIN_SAVING_OVER_WALK_SECONDS = 2 * 60;
const ACCEPTABLE_WAIT_SECONDS = 20 * 60;
const OVERNIGHT_WAIT_SECONDS = 3 * 3600;
const ACCEPTABLE_DURATION_RATIO = 1.5;
const ACCEPTABLE_EXTRA_SECONDS = 15 * 60;
/** The share of the straight-line distance above which one ride defines an itinerary. */
const MAIN_RIDE_SHARE = 0.7;

export function isNoBetterThanWalking(itinerary: Itinerary, directWalk: Itinerary): boolean {
  return (
    getDurationSeconds(directWalk) - getDurationSeconds(itinerary) < MIN_SAVING_OVER_WALK_SECONDS
  );
}

/** True when `rival` is at least as good in the changes and in the minutes that a card shows. */
export function isDominated(request: PlanRequest, itinerary: Itinerary, rival: Itinerary): boolean {
  const { timeMode } = request;
  const advantages = [
    getStartMinute(timeMode, rival) - getStartMinute(timeMode, itinerary),
    getEndMinute(timeMode, itinerary) - getEndMinute(timeMode, rival),
    itinerary.changeCount - rival.changeCount,
  ];
  if (advantages.some((advantage) => advantage < 0)) return false;
  if (advantages.some((advantage) => advantage > 0)) return true;
  const tieBreak =
    getEffortSeconds(request, itinerary) - getEffortSeconds(request, rival) ||
    getStartPosition(timeMode, rival) - getStartPosition(timeMode, itinerary);
  return tieBreak > 0;
}

/** True when `rival` has fewer changes and costs little time in return. */
export function hasNeedlessChange(
  { timeMode, preferences }: PlanRequest,
  itinerary: Itinerary,
  rival: Itinerary,
): boolean {
  const extraChangeCount = itinerary.changeCount - rival.changeCount;
  const savedSeconds =
    Math.max(0, getStartPosition(timeMode, itinerary) - getStartPosition(timeMode, rival)) +
    Math.max(0, getEndPosition(timeMode, rival) - getEndPosition(timeMode, itinerary));
  return savedSeconds < extraChangeCount * CHANGE_VALUES[preferences.optimize].minSeconds;
}

/** True when `rival` starts no sooner and ends so much sooner that its extra changes are worth it. */
export function isFarSlower(
  { timeMode, preferences }: PlanRequest,
  itinerary: Itinerary,
  rival: Itinerary,
): boolean {
  if (getStartPosition(timeMode, rival) < getStartPosition(timeMode, itinerary)) return false;
  const savedChangeCount = Math.max(0, rival.changeCount - itinerary.changeCount);
  const lostSeconds = getEndPosition(timeMode, itinerary) - getEndPosition(timeMode, rival);
  return lostSeconds > savedChangeCount * CHANGE_VALUES[preferences.optimize].maxSeconds;
}

/** True when a long wait at a change, such as overnight, gains little on a rival that starts later. */
export function hasNeedlessWait(
  { timeMode }: PlanRequest,
  itinerary: Itinerary,
  rival: Itinerary,
): boolean {
  if (getStartPosition(timeMode, rival) <= getStartPosition(timeMode, itinerary)) return false;
  const excessWaitSeconds = getLongestWaitSeconds(itinerary) - ACCEPTABLE_WAIT_SECONDS;
  const savedSeconds = getEndPosition(timeMode, rival) - getEndPosition(timeMode, itinerary);
  return excessWaitSeconds > 0 && savedSeconds < excessWaitSeconds;
}

/** True when a far longer time on the way gains less than it costs, on a rival that starts later. */
export function isNeedlesslyLong(
  { timeMode }: PlanRequest,
  itinerary: Itinerary,
  rival: Itinerary,
): boolean {
  if (getStartPosition(timeMode, rival) <= getStartPosition(timeMode, itinerary)) return false;
  const extraSeconds = getDurationSeconds(itinerary) - getDurationSeconds(rival);
  const savedSeconds = getEndPosition(timeMode, rival) - getEndPosition(timeMode, itinerary);
  return (
    rival.changeCount <= itinerary.changeCount &&
    getDurationSeconds(itinerary) > ACCEPTABLE_DURATION_RATIO * getDurationSeconds(rival) &&
    extraSeconds > Math.max(savedSeconds, ACCEPTABLE_EXTRA_SECONDS)
  );
}

export function hasOvernightWait(itinerary: Itinerary): boolean {
  return getLongestWaitSeconds(itinerary) >= OVERNIGHT_WAIT_SECONDS;
}

/** True when `rival` takes the same main vehicle with less effort. */
export function isNearDuplicate(
  request: PlanRequest,
  itinerary: Itinerary,
  rival: Itinerary,
): boolean {
  if (getEffortSeconds(request, rival) >= getEffortSeconds(request, itinerary)) return false;
  const mainRide = findMainLeg(request, itinerary)?.ride;
  const rivalRide = mainRide && findMainLeg(request, rival)?.ride;
  return (
    !!rivalRide &&
    rivalRide.tripIndex === mainRide.tripIndex &&
    rivalRide.serviceDay === mainRide.serviceDay
  );
}

/** True when a shared vehicle covers less of the way than the walks to and from it. */
export function isMostlyWalking({ legs }: Itinerary): boolean {
  const meters = { walk: 0, vehicle: 0 };
  for (const leg of legs)
    meters[leg.mode === 'walk' ? 'walk' : 'vehicle'] += getDistanceMeters(leg.from, leg.to);
  return meters.walk > meters.vehicle;
}

/** Departures are shown rounded down and arrivals up, which is the same on the search axis. */
export function getStartMinute(timeMode: TimeMode, itinerary: Itinerary): number {
  return Math.floor(getStartPosition(timeMode, itinerary) / 60);
}

export function getEndMinute(timeMode: TimeMode, itinerary: Itinerary): number {
  return Math.ceil(getEndPosition(timeMode, itinerary) / 60);
}

export function getLongestWaitSeconds({ legs }: Itinerary): number {
  return legs.reduce(
    (longest, leg, index) =>
      Math.max(longest, leg.startTime - (legs[index - 1]?.endTime ?? leg.startTime)),
    0,
  );
}

/** The duration, with changes and walking counted for more than their time. */
export function getEffortSeconds({ preferences }: PlanRequest, itinerary: Itinerary): number {
  const changeSeconds = itinerary.changeCount * CHANGE_VALUES[preferences.optimize].minSeconds;
  return getDurationSeconds(itinerary) + changeSeconds + getModeSeconds(itinerary, 'walk') / 2;
}

function findMainLeg({ from, to }: PlanRequest, { legs }: Itinerary): TransitLeg | undefined {
  const getLegMeters = (leg: TransitLeg): number => getDistanceMeters(leg.from, leg.to);
  const longestLeg = maxBy(
    legs.filter((leg) => leg.mode === 'transit'),
    getLegMeters,
  );
  return longestLeg && getLegMeters(longestLeg) > MAIN_RIDE_SHARE * getDistanceMeters(from, to)
    ? longestLeg
    : undefined;
}
