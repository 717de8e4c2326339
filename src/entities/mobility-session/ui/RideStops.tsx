import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getModeColor } from '@/entities/line/@x/mobility-session';
import type { MobilitySession } from '@/shared/api';
import { useFormatters } from '@/shared/lib';
import { Text, useTheme } from '@/shared/ui';

interface StopRowProps {
  time: string | null;
  label: string;
  color: string;
  rail: 'above' | 'below' | 'none';
}

function StopRow({ time, label, color, rail }: StopRowProps): ReactElement {
  const railStyle = { backgroundColor: color };
  return (
    <View accessible className="flex-row items-center gap-3">
      <Text weight="semibold" isTabular className="min-w-11">
        {time}
      </Text>
      <View className="items-center self-stretch">
        <View className="w-[3px] flex-1" style={rail === 'above' && railStyle} />
        <View
          className="h-[13px] w-[13px] rounded-full border-[3px]"
          style={{ borderColor: color }}
        />
        <View className="w-[3px] flex-1" style={rail === 'below' && railStyle} />
      </View>
      <Text className="flex-1 py-1">{label}</Text>
    </View>
  );
}

interface RideStopsProps {
  ride: Pick<MobilitySession, 'service' | 'from' | 'to' | 'startAt' | 'endAt'>;
}

/** The start and the end of a ride, with their times. */
export function RideStops({
  ride: { service, from, to, startAt, endAt },
}: RideStopsProps): ReactElement {
  const { formatArrivalTime, formatTime } = useFormatters();
  const color = useTheme().colors[getModeColor(service)];
  return (
    <View>
      <StopRow
        rail={to ? 'below' : 'none'}
        time={formatTime(startAt)}
        label={from.label}
        color={color}
      />
      {to && (
        <StopRow
          rail="above"
          time={endAt && formatArrivalTime(endAt)}
          label={to.label}
          color={color}
        />
      )}
    </View>
  );
}
