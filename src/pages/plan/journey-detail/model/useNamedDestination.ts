import { useTranslation } from 'react-i18next';

import { useReverseGeocode, type JourneyLocation } from '@/shared/api';

/** A favourite or a shared link outlives the label "Current location", so it gets the address. */
export function useNamedDestination(
  destination: JourneyLocation,
  isCurrentPosition: boolean,
): JourneyLocation {
  const { t } = useTranslation('plan');
  const { lat, lon } = destination;
  const { data } = useReverseGeocode({ lat, lon }, { query: { enabled: isCurrentPosition } });
  if (!isCurrentPosition) return destination;
  return { lat, lon, label: data?.result?.name ?? t('map.droppedPin') };
}
