import { addMilliseconds, differenceInMilliseconds } from 'date-fns';

import type { Journey } from '@/shared/api';

/** A walk, a bike or a taxi all the way depends on no timetable and no booked time. */
export function isOnDemand({ directMode }: Journey): boolean {
  return directMode === 'walk' || directMode === 'bike' || directMode === 'taxi';
}

/** Shifts an on-demand journey whose departure has passed, so that it departs at `now`. */
export function postponeJourney(journey: Journey, now: Date): Journey {
  const delayMs = differenceInMilliseconds(now, journey.departAt);
  if (delayMs <= 0 || !isOnDemand(journey)) return journey;
  const addDelay = (time: string): string => addMilliseconds(time, delayMs).toISOString();
  return {
    ...journey,
    departAt: addDelay(journey.departAt),
    arriveAt: addDelay(journey.arriveAt),
    legs: journey.legs.map((leg) => ({
      ...leg,
      startAt: addDelay(leg.startAt),
      endAt: addDelay(leg.endAt),
    })),
  };
}
