import type { Journey } from '@/shared/api';

/** Keeps the last known times of an old response, but no longer presents anything as live. */
export function expireLiveData(journey: Journey): Journey {
  const legs = journey.legs.map((leg) => ({
    ...leg,
    transit: leg.transit && { ...leg.transit, isRealtime: false },
    bike: leg.bike && { ...leg.bike, bikes: null, docks: null },
    car: leg.car && { ...leg.car, cars: null },
  }));
  return { ...journey, legs };
}
