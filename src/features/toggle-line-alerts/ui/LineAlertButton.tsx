import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LineSummary } from '@/shared/api';
import { IconButton } from '@/shared/ui';

import { useLineAlerts } from '../model/useLineAlerts';
import { PermissionExplanation } from './PermissionExplanation';

/** A floating bell. Turning it on also saves the line as a favourite. */
export function LineAlertButton({ line }: { line: LineSummary }): ReactElement {
  const { t } = useTranslation('account');
  const alerts = useLineAlerts(line);
  return (
    <>
      <IconButton
        icon={alerts.isOn ? 'bell-ring' : 'bell-outline'}
        color={alerts.isOn ? 'brand' : 'text'}
        label={t(alerts.isOn ? 'alerts.turnOff' : 'alerts.turnOn')}
        variant="floating"
        onPress={() => alerts.setIsOn(!alerts.isOn)}
      />
      <PermissionExplanation alerts={alerts} />
    </>
  );
}
