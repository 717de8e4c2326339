import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  invalidateBilling,
  OverdueNotice,
  useBillingSummary,
  useCardLabel,
  usePaymentMethods,
  useSavePostpaidConsent,
} from '@/entities/billing';
import { RefreshErrorNotice } from '@/entities/live-data';
import { useIsSignedIn } from '@/shared/auth';
import { joinSpoken } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Icon, ListCard, ListRow, Notice, SwitchRow } from '@/shared/ui';

import { RunningMonthCard } from './RunningMonthCard';

export function BillingSection(): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const getCardLabel = useCardLabel();
  const getSpokenCardLabel = useCardLabel('spoken');
  const queryClient = useQueryClient();
  const summaryQuery = useBillingSummary();
  const { data: paymentMethodList, error } = usePaymentMethods();
  const isSignedIn = useIsSignedIn();
  const { mutate: saveConsent, isPending } = useSavePostpaidConsent();
  const defaultCard = paymentMethodList?.paymentMethods.find((card) => card.isDefault);

  function openPaymentMethods(): void {
    navigation.navigate('PaymentMethods');
  }

  return (
    <>
      {isSignedIn && (
        <RefreshErrorNotice
          error={summaryQuery.error ?? error}
          hasData={Boolean(summaryQuery.data && paymentMethodList)}
          onRetry={() => void invalidateBilling(queryClient)}
        />
      )}
      <OverdueNotice />
      <RunningMonthCard />
      {defaultCard?.isExpired && (
        <Notice
          tone="warning"
          icon="credit-card-clock-outline"
          title={t('card.defaultExpiredTitle')}
          message={t('card.defaultExpiredMessage')}
          onPress={openPaymentMethods}
        />
      )}
      <ListCard>
        <ListRow
          aria-label={
            defaultCard && joinSpoken([t('card.rowTitle'), getSpokenCardLabel(defaultCard)])
          }
          leading={<Icon name="credit-card-outline" size={22} />}
          title={t('card.rowTitle')}
          value={defaultCard ? getCardLabel(defaultCard) : paymentMethodList && t('card.none')}
          hasChevron
          onPress={openPaymentMethods}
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
