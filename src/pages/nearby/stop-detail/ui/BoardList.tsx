import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DepartureRow, StationRow, useUpcomingDepartures } from '@/entities/departure';
import { RefreshErrorNotice } from '@/entities/live-data';
import type { Departure } from '@/shared/api';
import {
  EmptyState,
  ErrorState,
  ListSkeleton,
  TextButton,
  useBottomClearance,
  useRefreshControl,
} from '@/shared/ui';

import type { Board } from '../model/useBoard';

interface BoardListProps {
  board: Board;
  header: ReactElement;
  stationName: string;
  isStationBoard: boolean;
}

export function BoardList({
  board,
  header,
  stationName,
  isStationBoard,
}: BoardListProps): ReactElement {
  const { query, response, filter } = board;
  const departures = useUpcomingDepartures(response.data, response.dataUpdatedAt);
  const refreshControl = useRefreshControl(query.refetch);
  const bottomClearance = useBottomClearance();
  const hasRows = departures.length > 0;

  function renderRow({ item, index }: { item: Departure; index: number }): ReactElement {
    const topClass = index === 0 ? 'rounded-t-card' : 'border-t border-border';
    const bottomClass = index === departures.length - 1 ? 'rounded-b-card' : '';
    const showsStopName = item.stopName.toLowerCase() !== stationName.toLowerCase();
    return (
      <View className={`bg-surface px-3.5 py-2 ${topClass} ${bottomClass}`}>
        {isStationBoard ? (
          <StationRow departure={item} isArrival={filter.isArrival} showsStopName={showsStopName} />
        ) : (
          <DepartureRow departure={item} showsStopName={showsStopName} />
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={departures}
      keyExtractor={(departure) => departure.id}
      renderItem={renderRow}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomClearance + 16 }}
      ListHeaderComponent={
        <View className="gap-2">
          {hasRows && query.data && (
            <RefreshErrorNotice error={query.error} hasData onRetry={() => void query.refetch()} />
          )}
          {header}
        </View>
      }
      ListEmptyComponent={<EmptyBoard board={board} />}
      ListFooterComponent={hasRows ? <LaterRowsButton board={board} /> : null}
    />
  );
}

function LaterRowsButton({ board }: { board: Board }): ReactElement | null {
  const { t } = useTranslation('live');
  const { query, filter, loadLaterRows } = board;
  if (!loadLaterRows) return null;
  if (query.isLoadingError) {
    return (
      <View className="mt-3">
        <RefreshErrorNotice error={query.error} hasData={false} onRetry={loadLaterRows} />
      </View>
    );
  }
  return (
    <TextButton
      icon="chevron-down"
      label={t(filter.isArrival ? 'stop.laterArrivals' : 'stop.laterDepartures')}
      isPending={query.isLoading}
      onPress={loadLaterRows}
      className="mt-1 self-center"
    />
  );
}

function EmptyBoard({ board: { query, filter, setFilter } }: { board: Board }): ReactElement {
  const { t } = useTranslation('live');
  const refetch = (): void => void query.refetch();
  if (query.error)
    return <ErrorState error={query.error} onRetry={refetch} isRetrying={query.isFetching} />;
  if (query.data?.length !== 0) return <ListSkeleton rowCount={6} />;

  const action = filter.lineId
    ? { label: t('stop.empty.showAll'), onPress: () => setFilter({ ...filter, lineId: undefined }) }
    : { label: t('stop.empty.refresh'), onPress: refetch };
  return (
    <EmptyState
      icon="clock-outline"
      title={t(filter.isArrival ? 'stop.empty.arrivalsTitle' : 'stop.empty.departuresTitle')}
      message={t('stop.empty.message')}
      action={action}
    />
  );
}
