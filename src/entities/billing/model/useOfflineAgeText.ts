import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/shared/api';
import { useClockStore } from '@/shared/clock';
import { useFormatters, useStartOfToday } from '@/shared/lib';

/** Returns when a query's cached data was fetched, or undefined while online or without data. */
export function useOfflineAgeText(dataUpdatedAt: number): string | undefined {
  const { t } = useTranslation('wallet');
  const { formatDayAndTime } = useFormatters();
  const today = useStartOfToday();
  const isOffline = useIsOffline();
  // TanStack Query timestamps its data with the device clock.
  const clockOffsetMs = useClockStore((clock) => clock.offsetMs);

  if (!isOffline || dataUpdatedAt === 0) return undefined;
  return t('offline.lastUpdated', {
    time: formatDayAndTime(dataUpdatedAt + clockOffsetMs, today),
  });
}
