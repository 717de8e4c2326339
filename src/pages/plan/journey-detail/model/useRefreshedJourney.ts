import { useQuery } from '@tanstack/react-query';

import { expireLiveData } from '@/entities/journey';
import {
  refreshJourney,
  usePollingOptions,
  useRegion,
  type Journey,
  type RefreshedJourney,
} from '@/shared/api';
import { useDataAgeMs } from '@/shared/clock';

interface JourneyRefresh extends RefreshedJourney {
  ageMs: number;
  hasRefreshFailed: boolean;
}

/** Polls the live times of `plannedJourney`, which was received at device time `updatedAt`. */
export function useRefreshedJourney(
  plannedJourney: Journey,
  updatedAt: number | undefined,
): JourneyRefresh {
  const { data, dataUpdatedAt, isError } = useQuery({
    queryKey: ['journeys', 'refresh', plannedJourney],
    queryFn: ({ signal }) => refreshJourney({ journey: plannedJourney }, { signal }),
    initialData: { journey: plannedJourney, problem: null },
    initialDataUpdatedAt: updatedAt,
    ...usePollingOptions(),
  });
  const { limits } = useRegion();
  const ageMs = useDataAgeMs(dataUpdatedAt);
  return {
    journey: expireLiveData(data.journey, ageMs, limits),
    problem: data.problem,
    ageMs,
    hasRefreshFailed: isError,
  };
}
