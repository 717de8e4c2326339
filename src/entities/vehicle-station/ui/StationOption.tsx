import type { ReactElement } from 'react';

import { useLastUpdatedText } from '@/entities/live-data/@x/vehicle-station';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { RadioRow } from '@/shared/ui';

import { useCountText, type CountKind } from '../model/useCountText';
import type { LiveStation } from '../model/useVehicleStations';

interface StationOptionProps {
  station: LiveStation;
  countKind: CountKind;
  distanceMeters: number | null;
  isSelected: boolean;
  onPress: () => void;
}

export function StationOption({
  station,
  countKind,
  distanceMeters,
  isSelected,
  onPress,
}: StationOptionProps): ReactElement {
  const { formatDistance, formatSpokenDistance } = useFormatters();
  const getCountText = useCountText(countKind);
  const lastUpdatedText = useLastUpdatedText(station.updatedAt);
  const details = [getCountText(station), lastUpdatedText];
  return (
    <RadioRow
      isInset={false}
      title={station.name}
      subtitle={joinDetails([
        distanceMeters !== null && formatDistance(distanceMeters),
        ...details,
      ])}
      aria-label={joinSpoken([
        station.name,
        distanceMeters !== null && formatSpokenDistance(distanceMeters),
        ...details,
      ])}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
