import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PositionNotice, useRegionPosition } from '@/entities/location';
import { useIsOffline, type Journey, type PreferenceRelaxation } from '@/shared/api';
import { useDataAgeValue } from '@/shared/clock';
import { useAppNavigation } from '@/shared/navigation';
import { Button, ErrorState } from '@/shared/ui';

import { useJourneyResults, type SearchCriteria } from '../model/useJourneyResults';
import { JourneyList } from './JourneyList';
import { ResultsSkeleton } from './ResultsSkeleton';

/** Older cached results are for another time or position, so they are only an offline fallback. */
const MAX_INITIAL_DATA_AGE_MS = 60_000;

interface SearchOutcomeProps {
  criteria: SearchCriteria;
  onRelax: (relaxation: PreferenceRelaxation) => void;
  onPickEndpoint: (field: 'from' | 'to') => void;
}

export function SearchOutcome({
  criteria,
  onRelax,
  onPickEndpoint,
}: SearchOutcomeProps): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { status } = useRegionPosition();
  const results = useJourneyResults(criteria);
  const { data, dataUpdatedAt, error, isFetching, isFetchedAfterMount, refetch } =
    results.firstPage;
  const isOutdated = useDataAgeValue(
    dataUpdatedAt,
    (ageMs) => ageMs > MAX_INITIAL_DATA_AGE_MS && !isFetchedAfterMount,
  );
  const isLoading = isFetching || (results.needsPosition && status === 'locating');

  function openJourney(journey: Journey): void {
    navigation.navigate('JourneyDetail', {
      journey,
      updatedAt: dataUpdatedAt,
      isFromCurrentPosition: criteria.from === 'current',
      isToCurrentPosition: criteria.to === 'current',
    });
  }

  if (data && (isOffline || !isOutdated || !isLoading)) {
    return (
      <JourneyList
        results={results}
        time={criteria.time}
        onSelect={openJourney}
        onRelax={onRelax}
      />
    );
  }
  if (error && !results.needsPosition) {
    return (
      <ScrollView>
        <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
      </ScrollView>
    );
  }
  if (isLoading || !results.needsPosition) return <ResultsSkeleton />;

  const field = criteria.from === 'current' ? 'from' : 'to';
  return (
    <ScrollView>
      <View className="gap-3 px-4 pt-1">
        <PositionNotice />
        <Button label={t(`form.${field}.placeholder`)} onPress={() => onPickEndpoint(field)} />
      </View>
    </ScrollView>
  );
}
