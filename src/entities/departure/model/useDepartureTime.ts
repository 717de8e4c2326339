import type { Departure } from '@/shared/api';
import { useClockValue } from '@/shared/clock';
import { getMinutesUntil, MAX_COUNTDOWN_MINUTES, useFormatters } from '@/shared/lib';

interface DepartureTime {
  /** Null from one hour, where a clock time is easier to read. */
  minutesToGo: number | null;
  /** Such as "Tomorrow", when a clock time alone would be ambiguous. */
  day: string | null;
}

export function useDepartureTime({ expectedAt }: Departure): DepartureTime {
  const { formatDay } = useFormatters();
  return useClockValue((now) => {
    const minutesToGo = Math.max(0, getMinutesUntil(expectedAt, now));
    if (minutesToGo <= MAX_COUNTDOWN_MINUTES) return { minutesToGo, day: null };
    const day = formatDay(expectedAt, now);
    return { minutesToGo: null, day: day === formatDay(now, now) ? null : day };
  });
}
