import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Offer } from '@/shared/api';
import { usePermission } from '@/shared/device';
import { triggerHaptic } from '@/shared/lib';
import { Button, EmptyState, Notice } from '@/shared/ui';

import { useBikeLookup } from '../model/useBikeLookup';
import { Viewfinder } from './Viewfinder';

const DOCK_CODE_PREFIX = 'dock:';

interface DockScannerProps {
  onFind: (offer: Offer) => void;
  onFallback: () => void;
}

export function DockScanner({ onFind, onFallback }: DockScannerProps): ReactElement | null {
  const { t } = useTranslation('mobility');
  const { permission, requestPermission } = usePermission('scanner');
  const lookup = useBikeLookup(t('bike.scan.emptyDock'), onFind);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const lastContentRef = useRef<string>(null);

  function handleScan(content: string): void {
    if (lookup.isPending || content === lastContentRef.current) return;
    lastContentRef.current = content;
    // A foreign code can hold anything, such as a password, so it never leaves the phone.
    if (!content.trimStart().startsWith(DOCK_CODE_PREFIX)) {
      lookup.showError(t('errors.unknown_dock_code'));
      return;
    }
    triggerHaptic('selection');
    lookup.findBike({ dockCode: content });
  }

  function resetScan(): void {
    lastContentRef.current = null;
    lookup.clearError();
  }

  async function requestCamera(): Promise<void> {
    const nextPermission = await requestPermission();
    if (nextPermission !== 'granted' && permission !== 'blocked') onFallback();
  }

  if (!permission) return null;
  if (permission === 'granted' && !hasCameraFailed) {
    return (
      <Viewfinder
        hint={t(lookup.isPending ? 'bike.scan.checking' : 'bike.scan.hint')}
        notice={
          lookup.errorMessage && (
            <Notice
              tone="danger"
              title={lookup.errorMessage}
              action={{ label: t('bike.scan.again'), onPress: resetScan }}
            />
          )
        }
        onScan={handleScan}
        onCameraError={() => setHasCameraFailed(true)}
      />
    );
  }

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
      {!hasCameraFailed && (
        <Button
          label={t(permission === 'blocked' ? 'bike.scan.openSettings' : 'bike.scan.allow')}
          onPress={requestCamera}
        />
      )}
      <Button variant="secondary" label={t('bike.scan.typeNumber')} onPress={onFallback} />
    </>
  );
}
