import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getModeColor } from '@/entities/line/@x/mobility-session';
import type { MobilitySession } from '@/shared/api';
import { ceilToMinute, useFormatters, useStartOfToday, type Instant } from '@/shared/lib';
import { Text, useTheme } from '@/shared/ui';

type Ride = Pick<MobilitySession, 'service' | 'from' | 'to' | 'startAt' | 'endAt'>;

interface StopRowProps {
  ride: Ride;
  time: Instant | null;
  label: string;
  rail: 'above' | 'below' | 'none';
}

function StopRow({ ride, time, label, rail }: StopRowProps): ReactElement {
  const { formatDay, formatTime, getDayOffset } = useFormatters();
  const today = useStartOfToday();
  const color = useTheme().colors[getModeColor(ride.service)];
  const railStyle = { backgroundColor: color };
  return (
    <View accessible className="flex-row items-center gap-3">
      <Text weight="semibold" isTabular className="min-w-11">
        {time !== null && formatTime(time)}
      </Text>
      <View className="items-center self-stretch">
        <View className="w-[3px] flex-1" style={rail === 'above' && railStyle} />
        <View
          className="h-[13px] w-[13px] rounded-full border-[3px]"
          style={{ borderColor: color }}
        />
        <View className="w-[3px] flex-1" style={rail === 'below' && railStyle} />
      </View>
      <View className="flex-1 py-1">
        <Text>{label}</Text>
        {time !== null && getDayOffset(time, ride.startAt) !== 0 && (
          <Text variant="caption" color="text-secondary">
            {formatDay(time, today)}
          </Text>
        )}
      </View>
    </View>
  );
}

interface RideStopsProps {
  ride: Ride;
  /** The end of a completed ride is not rounded up, which could put it in the future. */
  isCompleted?: boolean;
}

/** The start and the end of a ride, with their times. */
export function RideStops({ ride, isCompleted = false }: RideStopsProps): ReactElement {
  const { from, to, startAt, endAt } = ride;
  const arrivalTime = endAt && !isCompleted ? ceilToMinute(endAt) : endAt;
  return (
    <View>
      <StopRow ride={ride} rail={to ? 'below' : 'none'} time={startAt} label={from.label} />
      {to && <StopRow ride={ride} rail="above" time={arrivalTime} label={to.label} />}
    </View>
  );
}
