import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getModeIcon } from '@/entities/line';
import { useActiveSessions } from '@/entities/mobility-session';
import { useAppNavigation } from '@/shared/navigation';
import { Notice } from '@/shared/ui';

/** Points to the ride that the traveller already has with `service`. */
export function ActiveRideNotice({ service }: { service: 'bike' | 'taxi' }): ReactElement | null {
  const { t } = useTranslation('mobility');
  const navigation = useAppNavigation();
  const sessionId = useActiveSessions().find((session) => session.service === service)?.id;
  if (!sessionId) return null;
  return (
    <Notice
      tone="warning"
      icon={getModeIcon(service)}
      title={t(`${service}.alreadyActive`)}
      onPress={() => navigation.navigate('MobilitySession', { sessionId })}
    />
  );
}
