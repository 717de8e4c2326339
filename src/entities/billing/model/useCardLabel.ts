import { useTranslation } from 'react-i18next';

import type { CardSummary } from '@/shared/api';

/** Returns a function that gives "Visa ···· 4417", or "Visa ending in 4417" for a screen reader. */
export function useCardLabel(
  form: 'written' | 'spoken' = 'written',
): (card: CardSummary) => string {
  const { t } = useTranslation('wallet');
  return ({ brand, last4 }) => t(`card.${form}`, { brand: brand || t('card.unknownBrand'), last4 });
}
