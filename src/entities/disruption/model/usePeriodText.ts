import { isAfter } from 'date-fns';
import { useTranslation } from 'react-i18next';

import type { Disruption } from '@/shared/api';
import { useClockValue } from '@/shared/clock';
import { useFormatters } from '@/shared/lib';

/** Returns the next boundary of the disruption's period, such as "Until 18:00". */
export function usePeriodText({ startAt, endAt }: Disruption): string {
  const { t } = useTranslation('live');
  const { formatDate, formatTime } = useFormatters();

  function formatBoundary(boundary: 'from' | 'until', instant: string, now: Date): string {
    const date = formatDate(instant);
    const time = formatTime(instant);
    return date === formatDate(now)
      ? t(`disruption.${boundary}Time`, { time })
      : t(`disruption.${boundary}Date`, { date, time });
  }

  return useClockValue((now) => {
    if (startAt && isAfter(startAt, now)) return formatBoundary('from', startAt, now);
    return endAt ? formatBoundary('until', endAt, now) : t('disruption.openEnded');
  });
}
