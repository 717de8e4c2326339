import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineBadge } from '@/entities/line';
import type { LineSummary } from '@/shared/api';
import { useDeviceServices } from '@/shared/device';
import { joinSpoken } from '@/shared/lib';
import { ListRow, SwitchRow, Text } from '@/shared/ui';

import { useLineAlerts } from '../model/useLineAlerts';
import { PermissionExplanation } from './PermissionExplanation';

export function LineAlertRow({ line, label }: { line: LineSummary; label: string }): ReactElement {
  const { t } = useTranslation('account');
  const { openSystemSettings } = useDeviceServices();
  const alerts = useLineAlerts(line);
  const badge = <LineBadge mode={line.mode} name={line.shortName} color={line.color} />;
  const spokenLabel = t('alerts.lineLabel', { line: label });

  if (alerts.isPermissionDenied) {
    const settingsLink = (
      <Text variant="caption" weight="semibold" color="brand" className="max-w-[45%] text-right">
        {t('alerts.enableInSettings')}
      </Text>
    );
    return (
      <ListRow
        leading={badge}
        title={label}
        trailing={settingsLink}
        aria-label={joinSpoken([spokenLabel, t('alerts.enableInSettings')])}
        onPress={openSystemSettings}
      />
    );
  }
  return (
    <>
      <SwitchRow
        leading={badge}
        title={label}
        aria-label={spokenLabel}
        isOn={alerts.isOn}
        onChange={alerts.setIsOn}
      />
      <PermissionExplanation alerts={alerts} />
    </>
  );
}
