import type { Language } from '../../db/schema/users.ts';
import type { Region } from '../../region/region.ts';
import type { CardSummary } from '../payment-methods/schemas.ts';
import { STATEMENT_TEXTS, type StatementTexts } from './statement-texts.ts';

export interface StatementFormatter {
  region: Pick<Region, 'currency' | 'timeZone'>;
  language: Language;
  texts: StatementTexts;
  formatMoney: (cents: number) => string;
  formatPercent: (percent: number) => string;
  formatMonth: (month: string) => string;
  formatDay: (time: Date) => string;
  formatCard: (card: CardSummary) => string;
}

export function createStatementFormatter(
  region: StatementFormatter['region'],
  language: Language,
): StatementFormatter {
  const texts = STATEMENT_TEXTS[language];
  const { locale } = texts;
  const moneyFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: region.currency,
  });
  const dayFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    timeZone: region.timeZone,
  });
  return {
    region: { currency: region.currency, timeZone: region.timeZone },
    language,
    texts,
    formatMoney: (cents) => `${cents < 0 ? '−' : ''}${moneyFormat.format(Math.abs(cents) / 100)}`,
    formatPercent: (percent) =>
      (percent / 100).toLocaleString(locale, { style: 'percent', maximumFractionDigits: 2 }),
    formatMonth: (month) =>
      new Date(month).toLocaleDateString(locale, {
        month: 'long',
        year: 'numeric',
        timeZone: 'UTC',
      }),
    formatDay: (time) => dayFormat.format(time).replace(/^1\b/, texts.firstDayOfMonth),
    formatCard: ({ brand, last4 }) => `${brand || texts.card}\u00a0····\u00a0${last4}`,
  };
}
