import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyHistory,
  PaginatedList,
  StatementLineRow,
  useOfflineAgeText,
  usePaginatedQuery,
} from '@/entities/billing';
import { getListHistoryQueryKey, listHistory, type StatementLine } from '@/shared/api';
import { useFormatters } from '@/shared/lib';
import { NavigationHeader, Screen, Text } from '@/shared/ui';

export function HistoryPage(): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatMonth } = useFormatters();
  const query = usePaginatedQuery({
    queryKey: getListHistoryQueryKey(),
    fetchPage: listHistory,
    getItems: (page) => page.lines,
  });
  const ageText = useOfflineAgeText(query.dataUpdatedAt);

  function renderLine({ item: line, index }: { item: StatementLine; index: number }): ReactElement {
    const isFirstOfMonth = query.data?.[index - 1]?.month !== line.month;
    const isLastOfMonth = query.data?.[index + 1]?.month !== line.month;
    const topClass = isFirstOfMonth ? 'rounded-t-card' : 'border-t border-border';
    return (
      <>
        {isFirstOfMonth && (
          <Text
            role="heading"
            variant="heading"
            className={`pb-3 ${index === 0 ? 'pt-2' : 'pt-6'}`}
          >
            {formatMonth(line.month)}
          </Text>
        )}
        <View className={`bg-surface ${topClass} ${isLastOfMonth ? 'rounded-b-card' : ''}`}>
          <StatementLineRow line={line} />
        </View>
      </>
    );
  }

  return (
    <Screen
      header={<NavigationHeader title={t('history.title')} overline={ageText} />}
      isScrollable={false}
    >
      <PaginatedList query={query} renderItem={renderLine} emptyState={<EmptyHistory />} />
    </Screen>
  );
}
