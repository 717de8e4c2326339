import { useMemo } from 'react';

import { useIsLiveDataExpired, type Departure } from '@/shared/api';
import { useClockValue } from '@/shared/clock';
import { getEpochMs } from '@/shared/lib';

/** One polling interval: the next response tells whether the vehicle has left or is later still. */
const DEPARTED_GRACE_MS = 30_000;

/**
 * Drops departures as they leave, and falls back to the schedule once the response is too old to
 * be live. `dataUpdatedAt` is that of the query that returned `departures`.
 */
export function useUpcomingDepartures(
  departures: Departure[] | undefined,
  dataUpdatedAt: number,
): Departure[] {
  const isExpired = useIsLiveDataExpired(dataUpdatedAt);
  const currentDepartures = useMemo(
    () => (departures && isExpired ? removeLiveData(departures) : (departures ?? [])),
    [departures, isExpired],
  );
  return useClockValue((now) =>
    currentDepartures.filter(
      ({ expectedAt }) => getEpochMs(expectedAt) + DEPARTED_GRACE_MS >= now.getTime(),
    ),
  );
}

function removeLiveData(departures: Departure[]): Departure[] {
  return departures
    .map((departure) => ({ ...departure, isRealtime: false, expectedAt: departure.scheduledAt }))
    .sort((left, right) => getEpochMs(left.expectedAt) - getEpochMs(right.expectedAt));
}
