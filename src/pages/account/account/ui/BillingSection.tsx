import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  OverdueNotice,
  ServiceBar,
  useBillingSummary,
  useCardLabel,
  useOfflineAgeText,
  usePaymentMethods,
  useSavePostpaidConsent,
} from '@/entities/billing';
import { joinSpoken, useFormatters } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import {
  Card,
  Icon,
  ListCard,
  ListRow,
  Skeleton,
  SkeletonGroup,
  SwitchRow,
  Text,
} from '@/shared/ui';

function RunningMonthCard(): ReactElement {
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

export function BillingSection(): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const getCardLabel = useCardLabel();
  const { data: paymentMethodList } = usePaymentMethods();
  const { mutate: saveConsent, isPending } = useSavePostpaidConsent();
  const defaultCard = paymentMethodList?.paymentMethods.find((card) => card.isDefault);

  return (
    <>
      <OverdueNotice />
      <RunningMonthCard />
      <ListCard>
        <ListRow
          leading={<Icon name="credit-card-outline" size={22} />}
          title={t('card.rowTitle')}
          value={defaultCard ? getCardLabel(defaultCard) : paymentMethodList && t('card.none')}
          hasChevron
          onPress={() => navigation.navigate('PaymentMethods')}
        />
        <SwitchRow
          leading={<Icon name="calendar-month-outline" size={22} />}
          title={t('postpaid.title')}
          isOn={Boolean(paymentMethodList?.postpaidEnabled) && !isPending}
          isDisabled={!paymentMethodList || isPending}
          onChange={(isOn) => (isOn ? navigation.navigate('PostpaidConsent') : saveConsent(false))}
        />
      </ListCard>
    </>
  );
}
