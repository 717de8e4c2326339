import { useTranslation } from 'react-i18next';

import { useReverseGeocode, type Journey } from '@/shared/api';

/** A favourite or a shared link outlives the label "Current location", so it gets the address. */
export function useNamedDestination(journey: Journey, isCurrentPosition: boolean): Journey {
  const { t } = useTranslation('plan');
  const { lat, lon } = journey.to;
  const { data } = useReverseGeocode({ lat, lon }, { query: { enabled: isCurrentPosition } });
  if (!isCurrentPosition) return journey;

  const label = data?.result?.name ?? t('map.droppedPin');
  const lastLeg = journey.legs.at(-1);
  return {
    ...journey,
    to: { lat, lon, label },
    legs: journey.legs.map((leg) => (leg === lastLeg ? { ...leg, toName: label } : leg)),
  };
}
