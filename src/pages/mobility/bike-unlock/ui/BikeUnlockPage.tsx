import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveRideNotice, StationField, useStationChoice } from '@/features/book-ride';
import { usePermission } from '@/shared/device';
import type { ScreenProps } from '@/shared/navigation';
import { FormScreen, NavigationHeader, Notice, SegmentedControl } from '@/shared/ui';

import { BikeNumberForm } from './BikeNumberForm';
import { ScanTab } from './ScanTab';
import { StationBikes } from './StationBikes';

const METHODS = ['scan', 'station', 'number'] as const;

export function BikeUnlockPage({ route }: ScreenProps<'BikeUnlock'>): ReactElement {
  const { t } = useTranslation('mobility');
  const { permission, requestPermission } = usePermission('scanner');
  const stationChoice = useStationChoice('bike', route.params?.station);
  // Without a selection, the method follows the camera permission.
  const [selectedMethod, setSelectedMethod] = useState<(typeof METHODS)[number] | null>(null);
  const [numberText, setNumberText] = useState('');
  const isCameraDenied = permission === 'denied' || permission === 'blocked';
  const method = selectedMethod ?? (isCameraDenied ? 'number' : 'scan');

  const permissionAction = {
    label: t(permission === 'blocked' ? 'bike.scan.openSettings' : 'bike.scan.allow'),
    async onPress() {
      await requestPermission();
      setSelectedMethod(null);
    },
  };

  return (
    <FormScreen header={<NavigationHeader title={t('bike.title')} />}>
      <ActiveRideNotice service="bike" />
      <SegmentedControl
        options={METHODS.map((value) => ({ value, label: t(`bike.method.${value}`) }))}
        value={method}
        onChange={setSelectedMethod}
      />
      {method === 'scan' && permission && (
        <ScanTab
          hasPermission={permission === 'granted'}
          permissionAction={permissionAction}
          onFallback={() => setSelectedMethod('number')}
        />
      )}
      {method === 'station' && <StationField choice={stationChoice} />}
      {method === 'station' && stationChoice.station && (
        <StationBikes
          stationId={stationChoice.station.id}
          onChangeStation={() => stationChoice.setIsSheetOpen(true)}
        />
      )}
      {method === 'number' && <BikeNumberForm text={numberText} onChangeText={setNumberText} />}
      {method === 'number' && isCameraDenied && (
        <Notice
          tone="brand"
          icon="camera-off-outline"
          title={t('bike.scan.deniedTitle')}
          message={t('bike.scan.permissionMessage')}
          action={permissionAction}
        />
      )}
    </FormScreen>
  );
}
