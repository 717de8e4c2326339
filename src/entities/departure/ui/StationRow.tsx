import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineBadge } from '@/entities/line/@x/departure';
import type { Departure } from '@/shared/api';
import { useFormatters } from '@/shared/lib';
import { Badge, DelayBadge, Text } from '@/shared/ui';

import { getLiveDelayMinutes } from '../model/departureDelay';
import { useDepartureTime } from '../model/useDepartureTime';
import { DeparturePressable } from './DeparturePressable';

/** Keeps the outer columns from taking all the width at large text sizes. */
const MAX_COLUMN_SCALE = 1.3;

interface StationRowProps {
  departure: Departure;
  isArrival?: boolean;
}

/** A row of a railway station's board: clock time, destination or origin, and platform. */
export const StationRow = memo(function StationRow(props: StationRowProps): ReactElement {
  const { departure, isArrival } = props;
  return (
    <DeparturePressable {...props}>
      <ClockTimes {...props} />
      <View className="flex-1 gap-1">
        <Text weight="semibold">{isArrival ? departure.origin : departure.direction}</Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <LineBadge mode={departure.mode} name={departure.line} color={departure.color} />
          <RunningStatus departure={departure} />
        </View>
      </View>
      {departure.platform !== null && !departure.isCancelled && (
        <PlatformBox departure={departure} />
      )}
    </DeparturePressable>
  );
});

function ClockTimes({ departure, isArrival }: StationRowProps): ReactElement {
  const formatters = useFormatters();
  const formatTime = isArrival ? formatters.formatArrivalTime : formatters.formatTime;
  const delayMinutes = getLiveDelayMinutes(departure);
  const expectedTime = formatTime(departure.expectedAt);
  const scheduledTime = formatTime(departure.scheduledAt);
  return (
    <View className="min-w-14">
      <Text
        variant="heading"
        color={delayMinutes === null ? 'text-secondary' : 'text'}
        isTabular
        maxFontSizeMultiplier={MAX_COLUMN_SCALE}
        className={departure.isCancelled ? 'line-through' : ''}
      >
        {expectedTime}
      </Text>
      {Boolean(delayMinutes) && scheduledTime !== expectedTime && (
        <Text
          variant="caption"
          color="text-secondary"
          isTabular
          maxFontSizeMultiplier={MAX_COLUMN_SCALE}
          className="line-through"
        >
          {scheduledTime}
        </Text>
      )}
    </View>
  );
}

function RunningStatus({ departure }: StationRowProps): ReactElement {
  const { t } = useTranslation('live');
  const { formatDuration } = useFormatters();
  const { minutesToGo, day } = useDepartureTime(departure);
  const delayMinutes = getLiveDelayMinutes(departure);
  if (departure.isCancelled) return <Badge label={t('departure.cancelled')} tone="danger" />;

  function describeWait(): string | null {
    if (delayMinutes === null) return day ?? t('departure.scheduled');
    if (minutesToGo === null) return day;
    return minutesToGo === 0
      ? t('departure.now')
      : t('departure.in', { duration: formatDuration(minutesToGo) });
  }

  const wait = describeWait();
  return (
    <>
      {wait !== null && (
        <Text variant="caption" color="text-secondary">
          {wait}
        </Text>
      )}
      {delayMinutes !== null && <DelayBadge delayMinutes={delayMinutes} />}
    </>
  );
}

function PlatformBox({
  departure: { platform, isPlatformChanged },
}: StationRowProps): ReactElement {
  const { t } = useTranslation('live');
  return (
    <View
      className={`min-w-14 max-w-24 items-center rounded-[10px] px-2 py-1 ${isPlatformChanged ? 'bg-warning-subtle' : 'bg-surface-muted'}`}
    >
      <Text
        variant="micro"
        weight="regular"
        color={isPlatformChanged ? 'warning' : 'text-secondary'}
        maxFontSizeMultiplier={MAX_COLUMN_SCALE}
      >
        {t(isPlatformChanged ? 'departure.platformChange' : 'departure.platform')}
      </Text>
      <Text
        variant="heading"
        color={isPlatformChanged ? 'warning' : 'text'}
        maxFontSizeMultiplier={MAX_COLUMN_SCALE}
      >
        {platform}
      </Text>
    </View>
  );
}
