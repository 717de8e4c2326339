import { useTranslation } from 'react-i18next';

import { usePickLocation } from '@/entities/location';
import type { MapPoint } from '@/shared/map';
import { useAppNavigation } from '@/shared/navigation';
import type { Action } from '@/shared/ui';

interface PlanActions {
  planTo: Action;
  planFrom: Action;
}

export function usePlanActions({ lat, lon, name }: MapPoint & { name: string }): PlanActions {
  const { t } = useTranslation('live');
  const navigation = useAppNavigation();
  const pickLocation = usePickLocation();
  const place = { lat, lon, label: name };

  function pickDestination(): void {
    pickLocation({
      title: t('plan.destination'),
      onPick: (location, isCurrentPosition) =>
        navigation.navigate('JourneyResults', {
          from: place,
          to: isCurrentPosition ? 'current' : location,
        }),
    });
  }

  return {
    planTo: {
      label: t('plan.to'),
      onPress: () => navigation.navigate('JourneyResults', { to: place }),
    },
    planFrom: { label: t('plan.from'), onPress: pickDestination },
  };
}
