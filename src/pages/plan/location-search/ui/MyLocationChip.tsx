import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegionPosition } from '@/entities/location';
import { useRegion, useReverseGeocode, type JourneyLocation } from '@/shared/api';
import { Chip } from '@/shared/ui';

interface MyLocationChipProps {
  /** While true, `onLocate` is called as soon as the position and its address are known. */
  isRequested: boolean;
  onRequest: () => void;
  onLocate: (location: JourneyLocation) => void;
}

export function MyLocationChip({
  isRequested,
  onRequest,
  onLocate,
}: MyLocationChipProps): ReactElement {
  const { t } = useTranslation('plan');
  const region = useRegion();
  const { position, status, requestPermission } = useRegionPosition();
  const { lat, lon } = position ?? region.center;
  const hasPosition = isRequested && position !== null;
  const address = useReverseGeocode({ lat, lon }, { query: { enabled: hasPosition } });
  const isResolved = hasPosition && !address.isPending;

  const reportLocation = useEffectEvent(() =>
    onLocate({ lat, lon, label: address.data?.result?.name ?? t('map.droppedPin') }),
  );
  useEffect(() => {
    if (isResolved) reportLocation();
  }, [isResolved]);

  function requestLocation(): void {
    onRequest();
    if (status === 'undetermined' || status === 'denied') void requestPermission();
  }

  const isLocating = hasPosition || (isRequested && status === 'locating');
  return (
    <Chip
      icon="crosshairs-gps"
      label={t(isLocating ? 'search.locating' : 'search.myLocation')}
      onPress={requestLocation}
    />
  );
}
