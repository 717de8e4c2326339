import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePreferencesStore } from '@/entities/preferences';
import { getTripProgress, type TripStage } from '@/features/guide-trip';
import { searchJourneys, usePollingOptions, type JourneyPage } from '@/shared/api';
import { useUserLocation } from '@/shared/device';

import { createAlternativeSearch, getReplanningOrigin, type ReplanningStart } from './replanning';

export function useAlternativeSearch(
  { journey, legIndex }: TripStage,
  start: ReplanningStart,
): UseQueryResult<JourneyPage> {
  const { t } = useTranslation('plan');
  const { position } = useUserLocation();
  const preferences = usePreferencesStore((state) => state.preferences);
  const { kind, problem, dateTime } = start;

  return useQuery({
    // The key omits the origin, which changes with every fix. Each poll uses the latest one.
    queryKey: [
      'journeys',
      'alternative',
      journey.id,
      { legIndex, kind, problem, dateTime, preferences },
    ],
    queryFn({ signal }) {
      const from = getReplanningOrigin(start, {
        position,
        label: t('form.currentLocation'),
        distanceMeters: getTripProgress()?.distanceMeters ?? 0,
      });
      const search = createAlternativeSearch(start, { from, to: journey.to }, preferences);
      return searchJourneys(search, { signal });
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
    ...usePollingOptions(),
  });
}
