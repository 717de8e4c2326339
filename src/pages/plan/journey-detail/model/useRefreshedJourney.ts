import { useQuery } from '@tanstack/react-query';

import { expireLiveData } from '@/entities/journey';
import {
  refreshJourney,
  useIsLiveDataExpired,
  usePollingOptions,
  type Journey,
  type RefreshedJourney,
} from '@/shared/api';

interface JourneyRefresh extends RefreshedJourney {
  dataUpdatedAt: number;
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
  const isExpired = useIsLiveDataExpired(dataUpdatedAt);
  return {
    journey: isExpired ? expireLiveData(data.journey) : data.journey,
    problem: data.problem,
    dataUpdatedAt,
    hasRefreshFailed: isError,
  };
}
