import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useBillingSummary, useCardLabel } from '@/entities/billing';
import { joinSpoken, useFormatters } from '@/shared/lib';
import { IconCircle, type ListRow } from '@/shared/ui';

import type { CheckoutState } from '../model/useCheckout';
import { STATEMENT_OPTION_ID } from '../model/usePaymentOptions';

interface PaymentOptionRow {
  id: string;
  content: Pick<ComponentProps<typeof ListRow>, 'aria-label' | 'leading' | 'subtitle' | 'title'>;
  isAvailable: boolean;
}

export function usePaymentOptionRows({
  operationName,
  paymentOptions,
}: CheckoutState): PaymentOptionRow[] {
  const { t } = useTranslation('wallet');
  const { formatDayAndMonth, formatMoney } = useFormatters();
  const { data: summary } = useBillingSummary();
  const getCardLabel = useCardLabel();
  const getSpokenCardLabel = useCardLabel('spoken');
  const { cards, statementOption } = paymentOptions;

  const cardRows = cards.map((card) => {
    const chargeTime = t(
      operationName === 'createSession' ? 'checkout.chargedAfterTrip' : 'checkout.chargedNow',
    );
    const subtitle = card.isExpired ? t('card.expired') : chargeTime;
    const content = {
      leading: <IconCircle name="credit-card-outline" color="text-secondary" />,
      title: getCardLabel(card),
      subtitle,
      'aria-label': joinSpoken([getSpokenCardLabel(card), subtitle]),
    };
    return { id: card.id, content, isAvailable: !card.isExpired };
  });
  if (statementOption === 'none') return cardRows;

  const isAvailable = statementOption === 'available';
  const content = {
    leading: <IconCircle name="receipt-text-outline" />,
    title: t('checkout.statement'),
    subtitle:
      summary &&
      (isAvailable
        ? t('checkout.chargedOn', { date: formatDayAndMonth(summary.nextCloseAt) })
        : t('checkout.limitReached', { limit: formatMoney(summary.creditLimitCents) })),
  };
  return [{ id: STATEMENT_OPTION_ID, content, isAvailable }, ...cardRows];
}
