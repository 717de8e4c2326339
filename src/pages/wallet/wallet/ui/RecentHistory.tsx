import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyHistory, StatementLineRow } from '@/entities/billing';
import { RefreshErrorNotice } from '@/entities/live-data';
import {
  getPersistOptions,
  useListHistory,
  usePollingOptions,
  type HistoryPage,
} from '@/shared/api';
import { useIsSignedIn } from '@/shared/auth';
import { useAppNavigation } from '@/shared/navigation';
import { ListCard, ListSkeleton, SectionHeader } from '@/shared/ui';

const LINE_COUNT = 4;

export function RecentHistory(): ReactElement | null {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const { data, error, isLoading, refetch } = useListHistory<HistoryPage>(
    { limit: LINE_COUNT },
    {
      query: {
        enabled: isSignedIn,
        ...usePollingOptions(),
        ...getPersistOptions('recentHistory', 1),
      },
    },
  );
  const lines = data?.lines ?? [];
  const seeAllAction = {
    label: t('history.seeAll'),
    onPress: () => navigation.navigate('History'),
  };

  if (!data && !isSignedIn) return null;
  return (
    <>
      <SectionHeader
        title={t('history.title')}
        action={lines.length > 0 ? seeAllAction : undefined}
      />
      {isLoading && <ListSkeleton rowCount={2} />}
      {!data && <RefreshErrorNotice error={error} hasData={false} onRetry={() => void refetch()} />}
      {data?.lines.length === 0 && <EmptyHistory />}
      {lines.length > 0 && (
        <ListCard>
          {lines.map((line) => (
            <StatementLineRow key={line.id} line={line} />
          ))}
        </ListCard>
      )}
    </>
  );
}
