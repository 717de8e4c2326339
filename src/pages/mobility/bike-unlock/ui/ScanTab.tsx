import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, type Action } from '@/shared/ui';

import { DockScanner } from './DockScanner';

interface ScanTabProps {
  hasPermission: boolean;
  permissionAction: Action;
  onFallback: () => void;
}

/** The scanner, or the reason why the camera is not running. */
export function ScanTab({
  hasPermission,
  permissionAction,
  onFallback,
}: ScanTabProps): ReactElement {
  const { t } = useTranslation(['mobility', 'ui']);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  if (hasPermission && !hasCameraFailed)
    return <DockScanner onCameraError={() => setHasCameraFailed(true)} />;

  const retryAction = { label: t('ui:action.retry'), onPress: () => setHasCameraFailed(false) };
  return (
    <>
      <View className="grow justify-center">
        <EmptyState
          icon={hasCameraFailed ? 'camera-off-outline' : 'qrcode-scan'}
          color="mode-bike"
          title={t(hasCameraFailed ? 'bike.scan.failedTitle' : 'bike.scan.permissionTitle')}
          message={t(hasCameraFailed ? 'bike.scan.fallbackMessage' : 'bike.scan.permissionMessage')}
        />
      </View>
      <Button {...(hasCameraFailed ? retryAction : permissionAction)} />
      <Button variant="secondary" label={t('bike.scan.typeNumber')} onPress={onFallback} />
    </>
  );
}
