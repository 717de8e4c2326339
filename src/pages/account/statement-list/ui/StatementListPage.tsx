import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  PaginatedList,
  ServiceBar,
  StatementRow,
  useOfflineAgeText,
  usePaginatedQuery,
} from '@/entities/billing';
import { getListStatementsQueryKey, listStatements, type Statement } from '@/shared/api';
import type { ScreenProps } from '@/shared/navigation';
import { Card, EmptyState, NavigationHeader, Screen, Skeleton, SkeletonGroup } from '@/shared/ui';

const SKELETON_CARD_COUNT = 3;

function renderStatement({ item }: { item: Statement }): ReactElement {
  return (
    <Card isPadded={false} className="my-1.5 py-1">
      <StatementRow statement={item} />
      <View className="px-4 pb-3 pt-0.5">
        <ServiceBar services={item.services} />
      </View>
    </Card>
  );
}

function StatementListSkeleton(): ReactElement {
  return (
    <View className="pt-1.5">
      <SkeletonGroup>
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <Card key={index} className="gap-4">
            <View className="flex-row items-center justify-between">
              <View className="gap-2">
                <Skeleton className="h-4 w-28" />
                <Skeleton className="h-5 w-24 rounded-full" />
              </View>
              <Skeleton className="h-5 w-16" />
            </View>
            <Skeleton className="h-2 rounded-full" />
          </Card>
        ))}
      </SkeletonGroup>
    </View>
  );
}

export function StatementListPage({ navigation }: ScreenProps<'Statements'>): ReactElement {
  const { t } = useTranslation('wallet');
  const query = usePaginatedQuery({
    queryKey: getListStatementsQueryKey(),
    fetchPage: listStatements,
    getItems: (page) => page.statements,
  });
  const ageText = useOfflineAgeText(query.dataUpdatedAt);

  const emptyState = (
    <EmptyState
      icon="receipt-text-outline"
      title={t('statement.emptyTitle')}
      message={t('statement.emptyMessage')}
      action={{ label: t('buy.title'), onPress: () => navigation.navigate('BuyTicket') }}
    />
  );
  return (
    <Screen
      header={<NavigationHeader title={t('statement.listTitle')} overline={ageText} />}
      isScrollable={false}
    >
      <PaginatedList
        query={query}
        renderItem={renderStatement}
        emptyState={emptyState}
        skeleton={<StatementListSkeleton />}
      />
    </Screen>
  );
}
