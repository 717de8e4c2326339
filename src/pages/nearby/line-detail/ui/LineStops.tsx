import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useUpcomingDepartures } from '@/entities/departure';
import type { LineStop, TransitMode } from '@/shared/api';

import { LineStopRow } from './LineStopRow';

interface LineStopsProps {
  stops: LineStop[];
  mode: TransitMode;
  color: string;
  dataUpdatedAt: number;
}

export function LineStops({ stops, dataUpdatedAt, ...lineProps }: LineStopsProps): ReactElement {
  const nextDepartures = useMemo(() => stops.flatMap((stop) => stop.nextDeparture ?? []), [stops]);
  const departures = useUpcomingDepartures(nextDepartures, dataUpdatedAt);
  const mainTerminusIndex = stops.findLastIndex((stop) => !stop.isBranch);
  return (
    <View>
      {stops.map((stop, index) => (
        <LineStopRow
          key={`${index}:${stop.id}`}
          {...lineProps}
          stop={stop}
          departure={departures.find(({ id }) => id === stop.nextDeparture?.id)}
          isMainTerminus={index === mainTerminusIndex}
          isFirst={index === 0}
          isLast={index === stops.length - 1}
        />
      ))}
    </View>
  );
}
