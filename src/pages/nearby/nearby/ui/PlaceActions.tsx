import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStationBookingAction } from '@/entities/mobility-session';
import { usePlanActions } from '@/features/plan-from-place';
import type { NearbyPlace } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { Button, type Action } from '@/shared/ui';

/** Returns the action that is particular to the kind of place, if it has one. */
function useMainAction(place: NearbyPlace): Action | null {
  const { t } = useTranslation('live');
  const navigation = useAppNavigation();
  const getStationAction = useStationBookingAction();
  switch (place.kind) {
    case 'stop':
      return {
        label: t('nearby.allDepartures'),
        onPress: () => navigation.navigate('StopDetail', { stopId: place.id }),
      };
    case 'bike_station':
    case 'car_station':
      return getStationAction(place);
    default:
      return null;
  }
}

export function PlaceActions({ place }: { place: NearbyPlace }): ReactElement {
  const mainAction = useMainAction(place);
  const { planTo, planFrom } = usePlanActions(place);
  return (
    <>
      <Button
        {...(mainAction ? planTo : planFrom)}
        variant="secondary"
        className="min-w-[47%] grow"
      />
      <Button {...(mainAction ?? planTo)} className="min-w-[47%] grow" />
    </>
  );
}
