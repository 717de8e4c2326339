import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LiveStatus } from '@/entities/live-data';
import type { BikeStation, CarPark, CarStation } from '@/shared/api';
import { SegmentedProgress, Text } from '@/shared/ui';

import { describeCounts } from '../model/placeText';

export function PlaceCounts({
  place,
}: {
  place: BikeStation | CarStation | CarPark;
}): ReactElement {
  const { t } = useTranslation('live');
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="title" className="shrink">
          {describeCounts(place, t)}
        </Text>
        <LiveStatus updatedAt={place.updatedAt} />
      </View>
      {place.kind === 'bike_station' && <BikeAvailability station={place} />}
      {'capacity' in place && <SegmentedProgress total={place.capacity} filled={place.free} />}
    </View>
  );
}

function BikeAvailability({ station }: { station: BikeStation }): ReactElement | null {
  const { t } = useTranslation('live');
  const { bikes, docks, isRenting, isReturning } = station;
  if (isRenting && isReturning) {
    if (docks === null) return null;
    return <SegmentedProgress total={bikes + docks} filled={bikes} color="mode-bike" />;
  }
  const partialRestriction = isRenting ? 'notReturning' : 'notRenting';
  const restriction = isRenting || isReturning ? partialRestriction : 'outOfService';
  return <Text color="text-secondary">{t(`nearby.restriction.${restriction}`)}</Text>;
}
