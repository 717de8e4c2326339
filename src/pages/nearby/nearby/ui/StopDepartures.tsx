import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DepartureRow, useUpcomingDepartures } from '@/entities/departure';
import { RefreshErrorNotice } from '@/entities/live-data';
import { useListDepartures, usePollingOptions } from '@/shared/api';
import { Skeleton, SkeletonGroup, Text } from '@/shared/ui';

const ROW_COUNT = 3;

export function StopDepartures({ stopId }: { stopId: string }): ReactElement {
  const { t } = useTranslation('live');
  // The extra departures replace those that leave between two refreshes.
  const { data, dataUpdatedAt, error, refetch } = useListDepartures(
    stopId,
    { limit: 2 * ROW_COUNT },
    { query: usePollingOptions() },
  );
  const departures = useUpcomingDepartures(data?.departures, dataUpdatedAt).slice(0, ROW_COUNT);

  if (departures.length > 0) {
    return (
      <View className="-my-1">
        {departures.map((departure) => (
          <DepartureRow key={departure.id} departure={departure} isCompact />
        ))}
      </View>
    );
  }
  if (error) {
    return <RefreshErrorNotice error={error} hasData={false} onRetry={() => void refetch()} />;
  }
  if (data?.departures.length === 0)
    return <Text color="text-secondary">{t('stop.empty.message')}</Text>;
  return (
    <SkeletonGroup>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Skeleton key={index} className="h-8" />
      ))}
    </SkeletonGroup>
  );
}
