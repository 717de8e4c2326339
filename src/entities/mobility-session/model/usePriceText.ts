import { useTranslation } from 'react-i18next';

import type { MobilitySession } from '@/shared/api';
import { useFormatters } from '@/shared/lib';

type Price = Pick<MobilitySession, 'priceCents' | 'isEstimate' | 'perKmCents'>;

/** Returns a function that gives a price such as "About €13.50, plus €0.39 a km". */
export function usePriceText(): (price: Price, form?: 'written' | 'spoken') => string {
  const { t } = useTranslation('mobility');
  const { formatMoney } = useFormatters();
  return ({ priceCents, isEstimate, perKmCents }, form = 'written') => {
    const amount = formatMoney(priceCents);
    const price = isEstimate ? t('price.about', { amount }) : amount;
    return perKmCents ? t(`price.perKm.${form}`, { price, rate: formatMoney(perKmCents) }) : price;
  };
}
