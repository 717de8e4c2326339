import { compact } from 'es-toolkit';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCardLabel } from '@/entities/billing';
import { joinSpoken } from '@/shared/lib';
import { ActionBar } from '@/shared/ui';

import type { CheckoutState } from '../model/useCheckout';
import { STATEMENT_OPTION_ID, type PaymentOptions } from '../model/usePaymentOptions';

interface CheckoutBarProps extends ComponentProps<typeof ActionBar> {
  checkout: CheckoutState;
}

function useMethodLabel(
  { cards, selectedId }: PaymentOptions,
  form: 'written' | 'spoken',
): string | undefined {
  const { t } = useTranslation('wallet');
  const getCardLabel = useCardLabel(form);
  if (selectedId === STATEMENT_OPTION_ID) return t('checkout.statement');
  const card = cards.find(({ id }) => id === selectedId);
  return card && getCardLabel(card);
}

/** Adds the payment method to `summary`, because `PaymentChoice` can be scrolled out of view. */
export function CheckoutBar({ checkout, summary, children }: CheckoutBarProps): ReactElement {
  const methodLabel = useMethodLabel(checkout.paymentOptions, 'written');
  const spokenMethodLabel = useMethodLabel(checkout.paymentOptions, 'spoken');
  const summaryWithMethod = summary && {
    ...summary,
    label: compact([summary.label, methodLabel]).join('\n'),
    spokenLabel: joinSpoken([summary.spokenLabel ?? summary.label, spokenMethodLabel]),
  };
  return <ActionBar summary={summaryWithMethod}>{children}</ActionBar>;
}
