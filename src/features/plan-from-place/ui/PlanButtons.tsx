import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePickLocation } from '@/entities/location';
import type { MapPoint } from '@/shared/map';
import { useAppNavigation } from '@/shared/navigation';
import { Button } from '@/shared/ui';

interface PlanButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'size' | 'icon'> {
  place: MapPoint & { name: string };
}

export function PlanToButton({ place, ...buttonProps }: PlanButtonProps): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useAppNavigation();
  const to = { lat: place.lat, lon: place.lon, label: place.name };
  return (
    <Button
      {...buttonProps}
      label={t('plan.to')}
      className="grow basis-28"
      onPress={() => navigation.navigate('JourneyResults', { to })}
    />
  );
}

export function PlanFromButton({ place, ...buttonProps }: PlanButtonProps): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useAppNavigation();
  const pickLocation = usePickLocation();
  const from = { lat: place.lat, lon: place.lon, label: place.name };

  function pickDestination(): void {
    pickLocation({
      title: t('plan.destination'),
      onPick: (location, isCurrentPosition) =>
        navigation.navigate('JourneyResults', {
          from,
          to: isCurrentPosition ? 'current' : location,
        }),
    });
  }

  return (
    <Button
      {...buttonProps}
      label={t('plan.from')}
      className="grow basis-28"
      onPress={pickDestination}
    />
  );
}
