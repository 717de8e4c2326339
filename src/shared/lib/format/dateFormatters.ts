import { tz } from '@date-fns/tz';
import { differenceInCalendarDays, format } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { upperFirst } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { ceilToMinute, getEpochMs, type Instant } from '../time';

export interface DateFormatters {
  /** Rounds down to the minute, as for a departure. */
  formatTime: (instant: Instant) => string;
  /** Rounds up to the minute. */
  formatArrivalTime: (instant: Instant) => string;
  formatDate: (instant: Instant) => string;
  formatLongDate: (instant: Instant) => string;
  formatDayAndMonth: (instant: Instant) => string;
  formatDay: (instant: Instant, now: Instant) => string;
  formatDayAndTime: (instant: Instant, now: Instant) => string;
  /** `month` is `YYYY-MM`. */
  formatMonth: (month: string) => string;
  formatMonthName: (month: string) => string;
  /** Calendar days from `reference` to `instant` in the region's time zone. */
  getDayOffset: (instant: Instant, reference: Instant) => number;
}

export function createDateFormatters(
  t: TFunction<'ui'>,
  language: string,
  timeZone: string,
): DateFormatters {
  const isFrench = language.startsWith('fr');
  const options = { in: tz(timeZone), locale: isFrench ? fr : enGB };

  function formatPattern(instant: Instant, pattern: string): string {
    return format(getEpochMs(instant), pattern, options);
  }

  // French writes the first day of a month as an ordinal: "1er avril".
  function formatDayAndMonth(instant: Instant): string {
    const isOrdinal = isFrench && formatPattern(instant, 'd') === '1';
    return formatPattern(instant, isOrdinal ? 'do MMMM' : 'd MMMM');
  }

  function formatTime(instant: Instant): string {
    return formatPattern(instant, 'HH:mm');
  }

  function getDayOffset(instant: Instant, reference: Instant): number {
    return differenceInCalendarDays(getEpochMs(instant), getEpochMs(reference), options);
  }

  function formatDate(instant: Instant): string {
    return formatPattern(instant, 'EEE d MMM');
  }

  function formatDay(instant: Instant, now: Instant): string {
    const dayOffset = getDayOffset(instant, now);
    if (dayOffset === 0) return t('day.today');
    if (dayOffset === 1) return t('day.tomorrow');
    if (dayOffset === -1) return t('day.yesterday');
    return formatDate(instant);
  }

  function formatMonthPattern(month: string, pattern: string): string {
    // The 15th is in the same month in every time zone.
    return upperFirst(formatPattern(`${month}-15T12:00:00Z`, pattern));
  }

  return {
    formatTime,
    formatArrivalTime: (instant) => formatTime(ceilToMinute(instant)),
    formatDate,
    formatLongDate: (instant) => `${formatDayAndMonth(instant)} ${formatPattern(instant, 'yyyy')}`,
    formatDayAndMonth,
    formatDay,
    formatDayAndTime: (instant, now) => `${formatDay(instant, now)}, ${formatTime(instant)}`,
    formatMonth: (month) => formatMonthPattern(month, 'LLLL yyyy'),
    formatMonthName: (month) => formatMonthPattern(month, 'LLLL'),
    getDayOffset,
  };
}
