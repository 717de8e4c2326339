import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPersistOptions, hasErrorCode, useGetLine, usePollingOptions } from '@/shared/api';
import { useOpenTab, type ScreenProps } from '@/shared/navigation';
import { EmptyState, ErrorState, NavigationHeader, Screen } from '@/shared/ui';

import { LineOverview } from './LineOverview';
import { LineSkeleton } from './LineSkeleton';

export function LineDetailPage({ route }: ScreenProps<'LineDetail'>): ReactElement {
  const { lineId, headsign } = route.params;
  const query = useGetLine(lineId, {
    query: { ...usePollingOptions(), ...getPersistOptions('lines', 2) },
  });
  const { data: line, error } = query;

  if (hasErrorCode(error, 'line_not_found') || line?.directions.length === 0)
    return <RemovedLine />;
  if (line) return <LineOverview key={line.id} line={line} headsign={headsign} query={query} />;
  if (!error) return <LineSkeleton />;
  return (
    <Screen header={<NavigationHeader />}>
      <ErrorState error={error} onRetry={() => void query.refetch()} />
    </Screen>
  );
}

function RemovedLine(): ReactElement {
  const { t } = useTranslation('live');
  const openTab = useOpenTab();
  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState
        icon="map-marker-path"
        title={t('line.removed.title')}
        message={t('errors.line_not_found')}
        action={{ label: t('line.removed.action'), onPress: () => openTab('Plan') }}
      />
    </Screen>
  );
}
