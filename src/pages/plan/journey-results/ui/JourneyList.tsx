import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { expireLiveData, StaleResponseNotice } from '@/entities/journey';
import { getErrorMessage, useIsLiveDataExpired, useIsOffline, type Journey } from '@/shared/api';
import { useFormatters, useStartOfToday } from '@/shared/lib';
import { FieldError, Text, TextButton, useBottomClearance, useRefreshControl } from '@/shared/ui';

import type { AdjacentPages, JourneyResults, SearchCriteria } from '../model/useJourneyResults';
import { DirectTiles } from './DirectTiles';
import { JourneyCard } from './JourneyCard';
import { NoJourneys, type SearchActions } from './NoJourneys';

function PageButton({
  direction,
  pages,
}: {
  direction: 'earlier' | 'later';
  pages: AdjacentPages;
}): ReactElement {
  const { t } = useTranslation('plan');
  if (!pages.hasMore) return <View className="h-3" />;
  return (
    <View>
      <TextButton
        icon={direction === 'earlier' ? 'chevron-up' : 'chevron-down'}
        label={t(`results.${direction}`)}
        isPending={pages.isLoading}
        onPress={pages.loadMore}
      />
      {pages.error && (
        <View className="items-center pb-3">
          <FieldError message={getErrorMessage(pages.error)} />
        </View>
      )}
    </View>
  );
}

interface JourneyListProps {
  results: JourneyResults;
  criteria: SearchCriteria;
  actions: SearchActions;
  onSelect: (journey: Journey) => void;
}

export function JourneyList({
  results,
  criteria,
  actions,
  onSelect,
}: JourneyListProps): ReactElement {
  const { firstPage, earlier, later } = results;
  const { formatDay, getDayOffset } = useFormatters();
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(results.needsPosition ? undefined : firstPage.refetch);
  const isOffline = useIsOffline();
  const today = useStartOfToday();
  const isExpired = useIsLiveDataExpired(firstPage.dataUpdatedAt);
  const journeys = isExpired ? results.journeys.map(expireLiveData) : results.journeys;
  const directJourneys = journeys.filter((journey) => journey.directMode !== null);
  const scheduledJourneys = journeys.filter((journey) => journey.directMode === null);
  const hasScheduledJourneys = scheduledJourneys.length > 0;

  function renderJourney({ item: journey, index }: { item: Journey; index: number }): ReactElement {
    const previousDeparture = scheduledJourneys[index - 1]?.departAt ?? today;
    return (
      <View className="gap-2 pb-2.5">
        {getDayOffset(journey.departAt, previousDeparture) !== 0 && (
          <Text role="heading" variant="heading">
            {formatDay(journey.departAt, today)}
          </Text>
        )}
        <JourneyCard journey={journey} onPress={() => onSelect(journey)} />
      </View>
    );
  }

  const header = (
    <>
      {(isOffline || firstPage.isError || results.needsPosition) && (
        <View className="pb-2 pt-1">
          <StaleResponseNotice dataUpdatedAt={firstPage.dataUpdatedAt} />
        </View>
      )}
      {directJourneys.length > 0 && <DirectTiles journeys={directJourneys} onSelect={onSelect} />}
      {hasScheduledJourneys && <PageButton direction="earlier" pages={earlier} />}
    </>
  );

  return (
    <FlashList
      data={scheduledJourneys}
      keyExtractor={(journey) => journey.id}
      renderItem={renderJourney}
      ListHeaderComponent={header}
      ListFooterComponent={
        hasScheduledJourneys ? <PageButton direction="later" pages={later} /> : null
      }
      ListEmptyComponent={
        <NoJourneys
          relaxation={firstPage.data?.relaxation ?? null}
          criteria={criteria}
          directJourneys={directJourneys}
          actions={actions}
        />
      }
      // Earlier journeys must appear below the button that loaded them, not above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomClearance + 8 }}
      refreshControl={refreshControl}
    />
  );
}
