import { minutesToMilliseconds } from 'date-fns';

import { useDataAgeValue } from '../clock';
import { useRegion } from './region';

/** Returns true once a query's response of `dataUpdatedAt` is too old to be presented as live. */
export function useIsLiveDataExpired(dataUpdatedAt: number): boolean {
  const maxAgeMs = minutesToMilliseconds(useRegion().limits.liveDataMaxAgeMin);
  return useDataAgeValue(dataUpdatedAt, (ageMs) => ageMs > maxAgeMs);
}
