import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useCardLabel } from '@/entities/billing';
import type { CardSummary } from '@/shared/api';
import { joinSpoken } from '@/shared/lib';

import type { CheckoutState } from './useCheckout';
import { STATEMENT_OPTION_ID } from './usePaymentOptions';

interface PaymentSummary {
  label: string;
  spokenLabel: string;
}

/** Labels a footer's total with the payment method, whose list can be scrolled out of view. */
export function usePaymentSummary({ paymentOptions }: CheckoutState): PaymentSummary {
  const { t } = useTranslation('wallet');
  const getCardLabel = useCardLabel();
  const getSpokenCardLabel = useCardLabel('spoken');
  const { cards, selectedId } = paymentOptions;

  function getMethodLabel(formatCard: (card: CardSummary) => string): string | undefined {
    if (selectedId === STATEMENT_OPTION_ID) return t('checkout.statement');
    const card = cards.find(({ id }) => id === selectedId);
    return card && formatCard(card);
  }

  return {
    label: compact([t('statement.total'), getMethodLabel(getCardLabel)]).join('\n'),
    spokenLabel: joinSpoken([t('statement.total'), getMethodLabel(getSpokenCardLabel)]),
  };
}
