import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingValidations, useTicketText } from '@/entities/ticket';
import { useIsOffline } from '@/shared/api';
import { useClockStore } from '@/shared/clock';
import { Text } from '@/shared/ui';

export function OfflineStatus({
  updatedAtMs,
  now,
}: {
  updatedAtMs: number;
  now: Date;
}): ReactElement | null {
  const { t } = useTranslation('wallet');
  const { formatInstant } = useTicketText();
  const pendingCount = usePendingValidations().length;
  // TanStack Query timestamps its data with the device clock.
  const clockOffsetMs = useClockStore((clock) => clock.offsetMs);
  const isOffline = useIsOffline();

  if (!isOffline) return null;
  return (
    <Text variant="caption" color="text-secondary" className="px-4 text-center">
      {t('offline.status', { time: formatInstant(updatedAtMs + clockOffsetMs, now) })}
      {pendingCount > 0 && `\n${t('offline.pendingValidations', { count: pendingCount })}`}
    </Text>
  );
}
