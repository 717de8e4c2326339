import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Notice } from '@/shared/ui';

import { useBillingSummary } from '../model/billingQueries';

/** Renders nothing unless a declined charge blocks purchases. */
export function OverdueNotice(): ReactElement | null {
  const { t } = useTranslation('wallet');
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const { data: summary } = useBillingSummary();

  if (!summary?.isBlocked) return null;
  return (
    <Notice
      tone="danger"
      icon="credit-card-remove-outline"
      title={t('balance.blockedTitle')}
      message={t('balance.overdue', { amount: formatMoney(summary.balanceCents) })}
      onPress={() => navigation.navigate('PayBalance')}
    />
  );
}
