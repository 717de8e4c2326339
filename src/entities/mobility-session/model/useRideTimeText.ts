import { useFormatters, useStartOfToday, type Instant } from '@/shared/lib';

interface RideTimeText {
  /** "today", or "Sat 20 Mar". */
  formatInlineDay: (instant: Instant) => string;
  /** "today 14:00". */
  formatInlineDateTime: (instant: Instant) => string;
  /** Omits the day when it is that of `reference`, which defaults to today. */
  formatShortDateTime: (instant: Instant, reference?: Instant) => string;
}

/** Formats times for the middle of a sentence. */
export function useRideTimeText(): RideTimeText {
  const { formatDate, formatDay, formatTime, getDayOffset } = useFormatters();
  const today = useStartOfToday();

  function formatInlineDay(instant: Instant): string {
    const day = formatDay(instant, today);
    return day === formatDate(instant) ? day : day.toLowerCase();
  }

  function formatInlineDateTime(instant: Instant): string {
    return `${formatInlineDay(instant)} ${formatTime(instant)}`;
  }

  return {
    formatInlineDay,
    formatInlineDateTime,
    formatShortDateTime: (instant, reference = today) =>
      getDayOffset(instant, reference) === 0 ? formatTime(instant) : formatInlineDateTime(instant),
  };
}
