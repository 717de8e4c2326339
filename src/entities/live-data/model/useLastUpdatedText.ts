import { useTranslation } from 'react-i18next';

import { useRegion } from '@/shared/api';
import { useClockValue } from '@/shared/clock';
import { useFormatters } from '@/shared/lib';

import { isLiveAt } from './isLiveAt';

/** Returns "last updated 08:12" for stale data, and null for live data or without `updatedAt`. */
export function useLastUpdatedText(
  updatedAt: string | number | undefined,
  { isOffline = false } = {},
): string | null {
  const { t } = useTranslation('live');
  const { formatTime, formatDate } = useFormatters();
  const { limits } = useRegion();

  return useClockValue((now) => {
    if (updatedAt === undefined) return null;
    if (!isOffline && isLiveAt(updatedAt, now, limits)) return null;
    const date = formatDate(updatedAt);
    const time = formatTime(updatedAt);
    return date === formatDate(now)
      ? t('status.lastUpdated', { time })
      : t('status.lastUpdatedOn', { date, time });
  });
}
