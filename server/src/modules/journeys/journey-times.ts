import { toEpochSeconds } from './epoch-seconds.ts';
import type { Journey, Leg } from './schemas.ts';

const TIGHT_CHANGE_SECONDS = 60;
/** A train or coach has a platform to find, and the next one may be an hour later. */
const TIGHT_LONG_DISTANCE_CHANGE_SECONDS = 4 * 60;

/** Returns the fields of a journey that follow from the times of its legs. */
export function getJourneyTimes(
  legs: Leg[],
): Pick<Journey, 'legs' | 'departAt' | 'arriveAt' | 'durationMin'> {
  const departAt = legs[0]?.startAt;
  const arriveAt = legs.at(-1)?.endAt;
  if (!departAt || !arriveAt) throw new RangeError('legs is empty');
  return {
    legs: legs.map((leg, index) =>
      leg.transit
        ? {
            ...leg,
            transit: { ...leg.transit, isTightChange: isTightChange(leg, legs.slice(0, index)) },
          }
        : leg,
    ),
    departAt,
    arriveAt,
    // Departures are shown rounded down and arrivals rounded up, and the duration matches them.
    durationMin:
      Math.ceil(toEpochSeconds(arriveAt) / 60) - Math.floor(toEpochSeconds(departAt) / 60),
  };
}

/** Returns the wait before `leg`, negative when it is missed, or null when it is no change. */
export function getChangeSlackSeconds(leg: Leg, previousLegs: Leg[]): number | null {
  const previousLeg = previousLegs.at(-1);
  if (!leg.transit || !previousLeg || !previousLegs.some(({ transit }) => transit)) return null;
  return toEpochSeconds(leg.startAt) - toEpochSeconds(previousLeg.endAt);
}

function isTightChange(leg: Leg, previousLegs: Leg[]): boolean {
  const isLongDistance = leg.mode === 'train' || leg.mode === 'coach';
  const slackSeconds = getChangeSlackSeconds(leg, previousLegs) ?? Infinity;
  return (
    slackSeconds < (isLongDistance ? TIGHT_LONG_DISTANCE_CHANGE_SECONDS : TIGHT_CHANGE_SECONDS)
  );
}
