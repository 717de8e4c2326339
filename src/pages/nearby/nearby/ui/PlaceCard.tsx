import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NearbyPlace } from '@/shared/api';
import { joinDetails, useFormatters } from '@/shared/lib';
import { getDistanceMeters, MapCard, type MapCardHandlers, type MapPoint } from '@/shared/map';
import { IconCircle } from '@/shared/ui';

import { getPlaceIcon } from '../model/places';
import { describeKind } from '../model/placeText';
import { PlaceActions } from './PlaceActions';
import { PlaceCounts } from './PlaceCounts';
import { StopDepartures } from './StopDepartures';

/** Walking speed over the straight-line distance, which allows for detours. */
const WALK_METERS_PER_MINUTE = 62;
const MAX_WALK_MINUTES = 30;

interface PlaceCardProps extends MapCardHandlers {
  place: NearbyPlace;
  position: MapPoint | null;
}

export function PlaceCard({ place, position, ...handlers }: PlaceCardProps): ReactElement {
  const { t } = useTranslation('live');
  const { formatDistance } = useFormatters();

  function describeDistance(distanceMeters: number): string {
    const minutes = Math.max(1, Math.ceil(distanceMeters / WALK_METERS_PER_MINUTE));
    return minutes <= MAX_WALK_MINUTES
      ? t('nearby.walk', { minutes })
      : formatDistance(distanceMeters);
  }

  const distance = position && describeDistance(getDistanceMeters(position, place));
  return (
    <MapCard
      {...handlers}
      leading={<IconCircle {...getPlaceIcon(place)} size={44} />}
      title={place.name}
      subtitle={joinDetails([describeKind(place, t), distance])}
    >
      {place.kind === 'stop' && <StopDepartures stopId={place.id} />}
      {'updatedAt' in place && <PlaceCounts place={place} />}
      <View className="flex-row flex-wrap gap-2.5">
        <PlaceActions place={place} />
      </View>
    </MapCard>
  );
}
