import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useTranslation } from 'react-i18next';

import { useRegion } from '@/shared/api';
import { useNow } from '@/shared/clock';
import { getEpochMs, useFormatters } from '@/shared/lib';

/** Returns a function that gives "last updated 08:12" for stale data, and null for live data. */
export function useLastUpdatedText({ isOffline = false } = {}): (
  updatedAt: string | number,
) => string | null {
  const { t } = useTranslation('live');
  const { formatTime, formatDate } = useFormatters();
  const maxAgeMs = minutesToMilliseconds(useRegion().limits.liveDataMaxAgeMin);
  const now = useNow();

  return (updatedAt) => {
    if (!isOffline && now.getTime() - getEpochMs(updatedAt) <= maxAgeMs) return null;
    const date = formatDate(updatedAt);
    const time = formatTime(updatedAt);
    return date === formatDate(now)
      ? t('status.lastUpdated', { time })
      : t('status.lastUpdatedOn', { date, time });
  };
}
