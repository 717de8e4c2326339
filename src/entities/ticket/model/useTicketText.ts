import { minutesInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { useFormatters } from '@/shared/lib';

interface TicketText {
  /** "Day pass", or "3 × Day pass". */
  formatProduct: (product: Product, quantity?: number) => string;
  formatNetwork: (product: Pick<Product, 'networkName'>) => string;
  /** "1 hour" or "30 days". */
  formatValidity: (product: Product) => string;
  /** The time, with its date unless it is on the day of `now`. */
  formatInstant: (instant: string | number, now: Date | number) => string;
}

export function useTicketText(): TicketText {
  const { t } = useTranslation('wallet');
  const language = useLanguage();
  const { formatDate, formatSpokenDuration, formatTime, getDayOffset } = useFormatters();
  return {
    formatProduct: ({ name }, quantity = 1) =>
      quantity > 1 ? `${quantity} × ${name[language]}` : name[language],
    formatNetwork: ({ networkName }) => networkName[language],
    formatValidity: ({ validityMin }) =>
      validityMin > minutesInDay && validityMin % minutesInDay === 0
        ? t('ticket.days', { count: validityMin / minutesInDay })
        : formatSpokenDuration(validityMin),
    formatInstant: (instant, now) =>
      getDayOffset(instant, now) === 0
        ? formatTime(instant)
        : `${formatDate(instant)}, ${formatTime(instant)}`,
  };
}
