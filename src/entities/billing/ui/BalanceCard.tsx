import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Button, Card, ListRow, useIsLargeText } from '@/shared/ui';

import { useBillingSummary } from '../model/billingQueries';
import { OverdueNotice } from './OverdueNotice';

/** Renders nothing unless money is owed. */
export function BalanceCard(): ReactElement | null {
  const { t } = useTranslation('wallet');
  const { formatDayAndMonth, formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { data: summary } = useBillingSummary();

  if (!summary || summary.balanceCents <= 0) return null;
  if (summary.isBlocked) return <OverdueNotice />;
  const { balanceCents, isPaymentInProgress, nextCloseAt } = summary;
  const payButton = !isPaymentInProgress && (
    <Button
      label={t('balance.shortAction')}
      variant="tonal"
      size="small"
      className={isLargeText ? 'mx-4 mb-3' : 'max-w-[50%]'}
      onPress={() => navigation.navigate('PayBalance')}
    />
  );
  return (
    <Card isPadded={false} className="py-1">
      <ListRow
        title={t('balance.toPay', { amount: formatMoney(balanceCents) })}
        subtitle={
          isPaymentInProgress
            ? t('statement.state.closed')
            : t('checkout.chargedOn', { date: formatDayAndMonth(nextCloseAt) })
        }
        trailing={!isLargeText && payButton}
      />
      {isLargeText && payButton}
    </Card>
  );
}
