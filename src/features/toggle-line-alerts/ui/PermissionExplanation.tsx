import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/shared/device';
import { ConfirmDialog } from '@/shared/ui';

import type { LineAlerts } from '../model/useLineAlerts';

export function PermissionExplanation({ alerts }: { alerts: LineAlerts }): ReactElement {
  const { t } = useTranslation('account');
  const state = usePermission('push').permission === 'blocked' ? 'blocked' : 'prompt';
  return (
    <ConfirmDialog
      isOpen={alerts.isExplanationOpen}
      title={t(`alerts.${state}.title`)}
      message={t(`alerts.${state}.message`)}
      confirmLabel={t(`alerts.${state}.confirm`)}
      cancelLabel={t('alerts.notNow')}
      onConfirm={alerts.acceptExplanation}
      onCancel={alerts.closeExplanation}
    />
  );
}
