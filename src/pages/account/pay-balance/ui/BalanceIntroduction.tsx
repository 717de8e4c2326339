import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCardLabel } from '@/entities/billing';
import type { BillingSummary } from '@/shared/api';
import { useFormatters } from '@/shared/lib';
import { IconCircle, Text } from '@/shared/ui';

export function BalanceIntroduction({ summary }: { summary: BillingSummary }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatDayAndMonth } = useFormatters();
  const getCardLabel = useCardLabel('spoken');
  const { isBlocked, lastDeclinedPayment: payment, nextCloseAt, nextRetryAt } = summary;
  const declineFacts = compact([
    payment &&
      t('balance.declinedOn', {
        card: getCardLabel(payment.card),
        date: formatDayAndMonth(payment.createdAt),
      }),
    payment?.declineReason === 'card_authentication_required' &&
      t('errors.card_authentication_required'),
    isBlocked && nextRetryAt && t('balance.nextRetry', { date: formatDayAndMonth(nextRetryAt) }),
  ]);

  return (
    <View className="gap-2 pb-2">
      <IconCircle
        name={isBlocked ? 'credit-card-remove-outline' : 'receipt-text-outline'}
        color={isBlocked ? 'danger' : 'brand'}
        size={64}
      />
      <Text role="heading" variant="display" className="mt-2">
        {t(isBlocked ? 'balance.blockedTitle' : 'balance.earlyTitle')}
      </Text>
      <Text>
        {isBlocked
          ? t('balance.blockedMessage')
          : t('balance.earlyMessage', { date: formatDayAndMonth(nextCloseAt) })}
      </Text>
      {declineFacts.length > 0 && (
        <Text variant="caption" color="text-secondary">
          {declineFacts.join(' ')}
        </Text>
      )}
    </View>
  );
}
