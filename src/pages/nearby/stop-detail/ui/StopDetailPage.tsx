import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPersistOptions, hasErrorCode, useGetStop } from '@/shared/api';
import { useOpenTab, type ScreenProps } from '@/shared/navigation';
import {
  EmptyState,
  ErrorState,
  ListSkeleton,
  NavigationHeader,
  Screen,
  Skeleton,
} from '@/shared/ui';

import { StopBoard } from './StopBoard';
import { StopHeader } from './StopHeader';

export function StopDetailPage({ route }: ScreenProps<'StopDetail'>): ReactElement {
  const { stopId, mode } = route.params;
  const { data: stop, error, refetch } = useGetStop(stopId, { query: getPersistOptions('stops') });

  if (hasErrorCode(error, 'stop_not_found')) return <RemovedStop />;
  if (stop) {
    return (
      <Screen header={<StopHeader stop={stop} />} isScrollable={false}>
        <StopBoard key={stop.id} stop={stop} initialMode={mode} />
      </Screen>
    );
  }
  return (
    <Screen header={<NavigationHeader />}>
      {error ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <>
          <Skeleton className="h-9 w-3/5" />
          <Skeleton className="h-4 w-2/5" />
          <Skeleton className="h-11" />
          <ListSkeleton rowCount={6} />
        </>
      )}
    </Screen>
  );
}

function RemovedStop(): ReactElement {
  const { t } = useTranslation('live');
  const openTab = useOpenTab();
  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('stop.removed.title')}
        message={t('errors.stop_not_found')}
        action={{ label: t('stop.removed.action'), onPress: () => openTab('Nearby') }}
      />
    </Screen>
  );
}
