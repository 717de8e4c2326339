import { minutesToMilliseconds } from 'date-fns';

import type { Journey, Region } from '@/shared/api';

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
