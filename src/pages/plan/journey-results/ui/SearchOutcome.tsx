import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionNotice, useRegionPosition } from '@/entities/location';
import { useIsOffline, type Journey } from '@/shared/api';
import { useDataAgeValue } from '@/shared/clock';
import { useAppNavigation } from '@/shared/navigation';
import { Button, ErrorState } from '@/shared/ui';

import { useJourneyResults, type SearchCriteria } from '../model/useJourneyResults';
import { JourneyList } from './JourneyList';
import { MessageScrollView } from './MessageScrollView';
import type { SearchActions } from './NoJourneys';
import { ResultsSkeleton } from './ResultsSkeleton';

/** Older cached results are for another time or position, so they are only an offline fallback. */
const MAX_INITIAL_DATA_AGE_MS = 60_000;

interface SearchOutcomeProps {
  criteria: SearchCriteria;
  actions: SearchActions;
}

export function SearchOutcome({ criteria, actions }: SearchOutcomeProps): ReactElement {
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
      <JourneyList results={results} criteria={criteria} actions={actions} onSelect={openJourney} />
    );
  }
  if (error && !results.needsPosition) {
    return (
      <MessageScrollView>
        <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
      </MessageScrollView>
    );
  }
  if (isLoading || !results.needsPosition) return <ResultsSkeleton />;

  const field = criteria.from === 'current' ? 'from' : 'to';
  return (
    <MessageScrollView>
      <PositionNotice />
      <Button label={t(`form.${field}.placeholder`)} onPress={() => actions.pickEndpoint(field)} />
    </MessageScrollView>
  );
}
