import { useState } from 'react';

import { useBillingSummary, usePaymentMethods } from '@/entities/billing';
import type { PaymentMethod, PurchaseRequestInput } from '@/shared/api';

export const STATEMENT_OPTION_ID = 'statement';

export interface PaymentOptions {
  cards: PaymentMethod[];
  statementOption: 'none' | 'available' | 'limitReached';
  /** A card's ID or `STATEMENT_OPTION_ID`. Undefined when the user has no way to pay. */
  selectedId: string | undefined;
  selectOption: (optionId: string) => void;
}

export function getPaymentFields(
  optionId: string | undefined,
): Pick<PurchaseRequestInput, 'payWith' | 'paymentMethodId'> {
  return optionId === STATEMENT_OPTION_ID
    ? { payWith: 'statement' }
    : { paymentMethodId: optionId };
}

/** Preselects the statement, then the default card, then any card that has not expired. */
export function usePaymentOptions({
  allowsStatement,
}: {
  allowsStatement: boolean;
}): PaymentOptions {
  const { data: { paymentMethods: cards = [], postpaidEnabled = false } = {} } =
    usePaymentMethods();
  const { data: summary } = useBillingSummary();
  const [chosenId, setChosenId] = useState<string>();

  function getStatementOption(): PaymentOptions['statementOption'] {
    if (!allowsStatement || !postpaidEnabled) return 'none';
    return summary && summary.balanceCents >= summary.creditLimitCents
      ? 'limitReached'
      : 'available';
  }

  const statementOption = getStatementOption();
  const validCards = cards.filter((card) => !card.isExpired);
  const optionIds = [
    ...(statementOption === 'available' ? [STATEMENT_OPTION_ID] : []),
    ...[...validCards.filter((card) => card.isDefault), ...validCards].map((card) => card.id),
  ];
  const selectedId = optionIds.find((id) => id === chosenId) ?? optionIds[0];
  return { cards, statementOption, selectedId, selectOption: setChosenId };
}
