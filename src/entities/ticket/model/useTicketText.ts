import { minutesInDay, secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { useFormatters } from '@/shared/lib';

import type { ActiveTicket } from './ticketState';
import { getSecondsLeft, getTimeLeft } from './timeLeft';

interface TicketText {
  /** "Day pass", or "3 × Day pass". */
  formatProduct: (product: Product, quantity?: number) => string;
  formatNetwork: (product: Pick<Product, 'networkName'>) => string;
  /** "1 hour" or "30 days". */
  formatValidity: (product: Product) => string;
  /** The time, with its date unless it is on the day of `now`. */
  formatInstant: (instant: string, now: Date | number) => string;
  /** "until 09:28" or "until 15 April, 09:28". */
  formatExpiry: (ticket: ActiveTicket, now: Date | number) => string;
  /** "1 hour 4 minutes left" or "29 days left". */
  formatSpokenTimeLeft: (ticket: ActiveTicket, now: Date) => string;
}

export function useTicketText(): TicketText {
  const { t } = useTranslation('wallet');
  const language = useLanguage();
  const { formatDayAndMonth, formatSpokenDuration, formatTime, getDayOffset } = useFormatters();

  function formatInstant(instant: string, now: Date | number): string {
    const time = formatTime(instant);
    return getDayOffset(instant, now) === 0 ? time : `${formatDayAndMonth(instant)}, ${time}`;
  }

  function formatDurationLeft(ticket: ActiveTicket, now: Date): string {
    const { count, unit } = getTimeLeft(ticket, now);
    if (unit === 'days') return t('ticket.days', { count });
    if (count === 0) return t('ticket.lessThanOneMinute');
    return formatSpokenDuration(Math.floor(getSecondsLeft(ticket, now) / secondsInMinute));
  }

  return {
    formatProduct: ({ name }, quantity = 1) =>
      quantity > 1 ? `${quantity} × ${name[language]}` : name[language],
    formatNetwork: ({ networkName }) => networkName[language],
    formatValidity: ({ validityMin }) =>
      validityMin > minutesInDay && validityMin % minutesInDay === 0
        ? t('ticket.days', { count: validityMin / minutesInDay })
        : formatSpokenDuration(validityMin),
    formatInstant,
    formatExpiry: ({ expiresAt }, now) =>
      t(getDayOffset(expiresAt, now) === 0 ? 'ticket.untilTime' : 'ticket.untilDate', {
        time: formatInstant(expiresAt, now),
      }),
    formatSpokenTimeLeft: (ticket, now) =>
      t('ticket.spokenTimeLeft', { duration: formatDurationLeft(ticket, now) }),
  };
}
