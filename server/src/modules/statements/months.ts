import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

const CLOSE_HOUR = 2;

// A month is the string YYYY-MM, whose lexicographic order is chronological.

export function getMonth(time: Date, timeZone: string): string {
  return format(new TZDate(time, timeZone), 'yyyy-MM');
}

export function shiftMonth(month: string, monthCount: number): string {
  const firstDay = new Date(month);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay, 'UTC');
}

/** 02:00 local time on the 1st of the following month. */
export function getCloseTime(month: string, timeZone: string): Date {
  const firstDay = new Date(month);
  const closeTime = new TZDate(
    firstDay.getUTCFullYear(),
    firstDay.getUTCMonth() + 1,
    1,
    CLOSE_HOUR,
    timeZone,
  );
  return new Date(closeTime.getTime());
}

/** The latest month whose close time has been reached. */
export function getLatestDueMonth(now: Date, timeZone: string): string {
  const previousMonth = shiftMonth(getMonth(now, timeZone), -1);
  return now >= getCloseTime(previousMonth, timeZone)
    ? previousMonth
    : shiftMonth(previousMonth, -1);
}
