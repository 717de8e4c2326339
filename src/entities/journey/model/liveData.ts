import { minutesToMilliseconds } from 'date-fns';

import type { Journey, Region } from '@/shared/api';
import { useClockStore, useNow } from '@/shared/clock';

/** `updatedAt` is a query's `dataUpdatedAt`, which comes from the uncorrected device clock. */
export function useDataAgeMs(updatedAt: number): number {
  const now = useNow();
  const offsetMs = useClockStore((state) => state.offsetMs);
  return Math.max(0, now.getTime() - offsetMs - updatedAt);
}

/** Keeps the last known times of an old response, but no longer presents anything as live. */
export function expireLiveData(
  journey: Journey,
  ageMs: number,
  { liveDataMaxAgeMin }: Region['limits'],
): Journey {
  if (ageMs <= minutesToMilliseconds(liveDataMaxAgeMin)) return journey;
  const legs = journey.legs.map((leg) => ({
    ...leg,
    transit: leg.transit && { ...leg.transit, isRealtime: false },
    bike: leg.bike && { ...leg.bike, bikes: null, docks: null },
    car: leg.car && { ...leg.car, cars: null },
  }));
  return { ...journey, legs };
}
