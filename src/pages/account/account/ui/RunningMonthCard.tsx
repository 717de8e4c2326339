import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ServiceBar, useBillingSummary, useOfflineAgeText } from '@/entities/billing';
import { joinSpoken, useFormatters } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Card, Icon, ListCard, ListRow, Skeleton, SkeletonGroup, Text } from '@/shared/ui';

export function RunningMonthCard(): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatMoney, formatMonthName } = useFormatters();
  const navigation = useAppNavigation();
  const { data: summary, dataUpdatedAt, isLoading } = useBillingSummary();
  const ageText = useOfflineAgeText(dataUpdatedAt);

  function openStatements(): void {
    navigation.navigate('Statements');
  }

  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-[100px] rounded-card" />
      </SkeletonGroup>
    );
  }
  if (!summary) {
    return (
      <ListCard>
        <ListRow
          leading={<Icon name="receipt-text-outline" size={22} />}
          title={t('statement.listTitle')}
          hasChevron
          onPress={openStatements}
        />
      </ListCard>
    );
  }
  const period = t('statement.soFar', { month: formatMonthName(summary.currentMonth) });
  const total = formatMoney(summary.currentStatement?.totalCents ?? 0);
  return (
    <Card
      aria-label={joinSpoken([t('statement.listTitle'), period, total, ageText])}
      className="gap-2"
      onPress={openStatements}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View>
          <Text variant="caption" color="text-secondary">
            {period}
          </Text>
          <Text variant="display">{total}</Text>
        </View>
        <Text weight="semibold" color="brand">
          {t('statement.listTitle')}
        </Text>
      </View>
      <ServiceBar services={summary.currentStatement?.services ?? []} />
      {ageText ? (
        <Text variant="caption" color="text-secondary">
          {ageText}
        </Text>
      ) : null}
    </Card>
  );
}
