import { useMemo, useState } from 'react';

import {
  getPersistOptions,
  useGetNearby,
  usePollingOptions,
  type NearbyKind,
  type NearbyPlace,
} from '@/shared/api';

import type { SearchArea } from './searchArea';

export interface NearbyPlaces {
  /** Undefined until the first response. */
  places: NearbyPlace[] | undefined;
  availableKinds: NearbyKind[] | undefined;
  /** True while the places of another area or kind are on their way. */
  isLoading: boolean;
  error: unknown;
  refetch: () => void;
}

const COUNTED_KINDS = 'bike_station,car_station,car_park,park_and_ride';
const MAX_PLACES_PER_KIND = 1000;
const STATIC_PLACES_STALE_TIME_MS = 60 * 60_000;
const MAX_PERSISTED_RADIUS_METERS = 4096;

/** Only the places that have live counts are polled; stops and points of interest are not. */
export function useNearbyPlaces(area: SearchArea, kinds: NearbyKind[]): NearbyPlaces {
  const parameters = { ...area, limit: MAX_PLACES_PER_KIND };
  const persistOptions =
    area.radiusMeters <= MAX_PERSISTED_RADIUS_METERS ? getPersistOptions('nearby', 4) : {};
  const staticQuery = useGetNearby(
    { ...parameters, kinds: kinds.includes('poi') ? 'stop,poi' : 'stop' },
    { query: { ...persistOptions, staleTime: STATIC_PLACES_STALE_TIME_MS } },
  );
  const countedQuery = useGetNearby(
    { ...parameters, kinds: COUNTED_KINDS },
    { query: { ...persistOptions, ...usePollingOptions() } },
  );
  const staticData = useLastDefined(staticQuery.data);
  const countedData = useLastDefined(countedQuery.data);

  const places = useMemo(() => {
    if (!staticData && !countedData) return undefined;
    const allPlaces = [...(staticData?.places ?? []), ...(countedData?.places ?? [])];
    return allPlaces.filter((place) => kinds.includes(place.kind));
  }, [staticData, countedData, kinds]);

  return {
    places,
    availableKinds: (countedData ?? staticData)?.availableKinds,
    isLoading: staticQuery.isLoading || countedQuery.isLoading,
    error: countedQuery.error ?? staticQuery.error,
    refetch: () => void Promise.all([staticQuery.refetch(), countedQuery.refetch()]),
  };
}

/** Unlike `keepPreviousData`, this keeps the pins when the request for a new area fails. */
function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
