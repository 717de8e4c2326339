import { millisecondsInMinute } from 'date-fns/constants';

import type { Journey, Leg, StreetDirection } from '@/shared/api';
import { getEpochMs, getMinutesUntil } from '@/shared/lib';

import { getLegPath } from './legPath';
import { getEffectiveLagMs, type TripProgress } from './progress';
import { countRemainingStops, hasStartedLeg, type RoutePoint } from './routePoint';

interface Turn {
  direction: StreetDirection;
  remainingMeters: number;
}

export type Instruction =
  | { kind: 'leave' | 'board'; leg: Leg; minutesToStart: number }
  | {
      kind: 'follow_street';
      leg: Leg;
      minutesToEnd: number;
      remainingMeters: number;
      nextTurn?: Turn;
    }
  | { kind: 'ride' | 'alight'; leg: Leg; minutesToEnd: number; stopCount: number }
  | { kind: 'arrive'; leg?: undefined };

function findNextTurn(leg: Leg, distanceMeters: number): Turn | undefined {
  let turnDistanceMeters = 0;
  for (const direction of leg.directions ?? []) {
    if (turnDistanceMeters > distanceMeters)
      return { direction, remainingMeters: turnDistanceMeters - distanceMeters };
    turnDistanceMeters += direction.distanceMeters;
  }
  return undefined;
}

export function getInstruction(
  legs: Leg[],
  { legIndex, distanceMeters }: RoutePoint,
  nowMs: number,
): Instruction {
  const leg = legs[legIndex];
  if (!leg) return { kind: 'arrive' };

  if (!hasStartedLeg(leg, distanceMeters)) {
    const minutesToStart = getMinutesUntil(leg.startAt, nowMs);
    if (leg.mode !== 'walk') return { kind: 'board', leg, minutesToStart };
    if (legIndex === 0 && minutesToStart > 0) return { kind: 'leave', leg, minutesToStart };
  }

  const path = getLegPath(leg);
  const remainingMs = getEpochMs(leg.endAt) - path.getTimeMs(distanceMeters);
  const minutesToEnd = Math.max(1, Math.round(remainingMs / millisecondsInMinute));
  if (leg.transit) {
    const stopCount = countRemainingStops(leg, distanceMeters);
    return { kind: stopCount === 1 ? 'alight' : 'ride', leg, minutesToEnd, stopCount };
  }
  return {
    kind: 'follow_street',
    leg,
    minutesToEnd,
    remainingMeters: path.lengthMeters - distanceMeters,
    nextTurn: findNextTurn(leg, distanceMeters),
  };
}

/** The traveller's lag delays the arrival only when no scheduled leg remains to be boarded. */
export function getExpectedArrivalMs(
  { legs, arriveAt }: Journey,
  { legIndex, lagMs }: TripProgress,
): number {
  const leg = legs[legIndex];
  const hasLaterBoarding = legs.slice(legIndex + 1).some(({ transit }) => transit);
  return getEpochMs(arriveAt) + (leg && !hasLaterBoarding ? getEffectiveLagMs(leg, lagMs) : 0);
}
