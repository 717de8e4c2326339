import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionExpiredNotice } from '@/entities/account';
import { RefreshErrorNotice } from '@/entities/live-data';
import { hasDriver, useRideTimeText, type SessionQuery } from '@/entities/mobility-session';
import { useIsOffline } from '@/shared/api';
import { useIsSignedIn } from '@/shared/auth';
import { useClockStore } from '@/shared/clock';
import { usePermission } from '@/shared/device';
import { Notice } from '@/shared/ui';

/** Shows at most one notice, the most important. */
export function SessionNotices({ query }: { query: SessionQuery }): ReactElement | null {
  const { t } = useTranslation('mobility');
  const { formatShortDateTime } = useRideTimeText();
  const { permission, requestPermission } = usePermission('push');
  const clockOffsetMs = useClockStore((state) => state.offsetMs);
  const isOffline = useIsOffline();
  const isSignedIn = useIsSignedIn();
  const { session, updatedAt, error, refetch } = query;

  if (isOffline) {
    const title = t('session.lastUpdated', {
      time: formatShortDateTime(updatedAt + clockOffsetMs),
    });
    return (
      <Notice tone="neutral" icon="history" title={title} message={t('session.offlineHint')} />
    );
  }
  if (!isSignedIn) return <SessionExpiredNotice />;
  if (error) return <RefreshErrorNotice error={error} hasData onRetry={refetch} />;

  const awaitsDriver = session && hasDriver(session.service) && session.state !== 'in_progress';
  if (!awaitsDriver || permission !== 'undetermined') return null;
  return (
    <Notice
      tone="brand"
      icon="bell-ring-outline"
      title={t('session.alertsTitle')}
      onPress={requestPermission}
    />
  );
}
