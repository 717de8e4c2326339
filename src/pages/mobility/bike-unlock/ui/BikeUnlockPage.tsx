import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveRideNotice, StationField, useStationChoice } from '@/features/book-ride';
import type { Offer } from '@/shared/api';
import { usePermission } from '@/shared/device';
import type { ScreenProps } from '@/shared/navigation';
import { FormScreen, NavigationHeader, Notice, SegmentedControl } from '@/shared/ui';

import { BikeNumberForm } from './BikeNumberForm';
import { DockScanner } from './DockScanner';
import { StationBikes } from './StationBikes';
import { UnlockStep } from './UnlockStep';

const METHODS = ['scan', 'station', 'number'] as const;

export function BikeUnlockPage({ route }: ScreenProps<'BikeUnlock'>): ReactElement {
  const { t } = useTranslation('mobility');
  const { permission, requestPermission } = usePermission('scanner');
  const stationChoice = useStationChoice('bike', route.params?.station);
  const [selectedMethod, setSelectedMethod] = useState<(typeof METHODS)[number]>();
  const [numberText, setNumberText] = useState('');
  const [offer, setOffer] = useState<Offer | null>(null);
  if (offer) return <UnlockStep offer={offer} onBack={() => setOffer(null)} />;

  const isCameraDenied = permission === 'denied' || permission === 'blocked';
  const method = selectedMethod ?? (isCameraDenied ? 'number' : 'scan');
  return (
    <FormScreen header={<NavigationHeader title={t('bike.title')} />}>
      <ActiveRideNotice service="bike" />
      <SegmentedControl
        options={METHODS.map((value) => ({ value, label: t(`bike.method.${value}`) }))}
        value={method}
        onChange={setSelectedMethod}
      />
      {method === 'scan' && (
        <DockScanner onFind={setOffer} onFallback={() => setSelectedMethod('number')} />
      )}
      {method === 'station' && <StationField choice={stationChoice} />}
      {method === 'station' && stationChoice.station && (
        <StationBikes
          stationId={stationChoice.station.id}
          onSelect={setOffer}
          onChangeStation={() => stationChoice.setIsSheetOpen(true)}
        />
      )}
      {method === 'number' && (
        <BikeNumberForm text={numberText} onChangeText={setNumberText} onFind={setOffer} />
      )}
      {method === 'number' && isCameraDenied && (
        <Notice
          tone="brand"
          icon="camera-off-outline"
          title={t('bike.scan.deniedTitle')}
          message={t('bike.scan.permissionMessage')}
          action={{
            label: t(permission === 'blocked' ? 'bike.scan.openSettings' : 'bike.scan.allow'),
            onPress: requestPermission,
          }}
        />
      )}
    </FormScreen>
  );
}
