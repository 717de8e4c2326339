import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaginatedList, StatementRow } from '@/entities/billing';
import {
  getListStatementsQueryKey,
  getPersistOptions,
  listStatements,
  type Statement,
} from '@/shared/api';
import { useIsSignedIn } from '@/shared/auth';
import type { ScreenProps } from '@/shared/navigation';
import { Card, EmptyState, NavigationHeader, Screen } from '@/shared/ui';

function renderStatement({ item }: { item: Statement }): ReactElement {
  return (
    <Card isPadded={false} className="my-1 py-1">
      <StatementRow statement={item} />
    </Card>
  );
}

export function StatementListPage({ navigation }: ScreenProps<'Statements'>): ReactElement {
  const { t } = useTranslation('wallet');
  const query = useInfiniteQuery({
    queryKey: [...getListStatementsQueryKey(), 'pages'],
    queryFn: ({ pageParam, signal }) =>
      listStatements({ cursor: pageParam || undefined }, undefined, signal),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.statements),
    enabled: useIsSignedIn(),
    ...getPersistOptions('statements', 1),
  });

  const emptyState = (
    <EmptyState
      icon="receipt-text-outline"
      title={t('statement.emptyTitle')}
      message={t('statement.emptyMessage')}
      action={{ label: t('buy.title'), onPress: () => navigation.navigate('BuyTicket') }}
    />
  );
  return (
    <Screen header={<NavigationHeader title={t('statement.listTitle')} />} isScrollable={false}>
      <PaginatedList query={query} renderItem={renderStatement} emptyState={emptyState} />
    </Screen>
  );
}
