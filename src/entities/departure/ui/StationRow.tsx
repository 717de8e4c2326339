import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineBadge } from '@/entities/line/@x/departure';
import type { Departure } from '@/shared/api';
import { useFormatters } from '@/shared/lib';
import { Badge, DelayBadge, Text } from '@/shared/ui';

import { getLiveDelayMinutes } from '../model/departureDelay';
import { useClockTimes } from '../model/useClockTimes';
import { useDepartureTime } from '../model/useDepartureTime';
import { DeparturePressable } from './DeparturePressable';
import { StopName } from './StopName';

/** Keeps the outer columns from taking all the width at large text sizes. */
const MAX_COLUMN_SCALE = 1.3;

interface StationRowProps {
  departure: Departure;
  isArrival?: boolean;
  /** For a station that groups stops with other names. */
  showsStopName?: boolean;
}

/** A row of a railway station's board: clock time, destination or origin, and platform. */
export const StationRow = memo(function StationRow(props: StationRowProps): ReactElement {
  const { departure, isArrival, showsStopName } = props;
  const trainNumber = departure.mode === 'train' ? departure.tripShortName : null;
  return (
    <DeparturePressable {...props}>
      <ClockTimes {...props} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text weight="semibold" className="shrink">
            {isArrival ? departure.origin : departure.direction}
          </Text>
          {trainNumber !== null && (
            <Text variant="caption" color="text-secondary">
              {trainNumber}
            </Text>
          )}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <LineBadge mode={departure.mode} name={departure.line} color={departure.color} />
          <RunningStatus departure={departure} />
        </View>
        {showsStopName && <StopName name={departure.stopName} />}
      </View>
      {departure.platform !== null && !departure.isCancelled && (
        <PlatformBox departure={departure} />
      )}
    </DeparturePressable>
  );
});

function ClockTimes({ departure, isArrival }: StationRowProps): ReactElement {
  const { time, replacedTime } = useClockTimes(departure, isArrival);
  const delayMinutes = getLiveDelayMinutes(departure);
  return (
    <View className="min-w-14">
      <Text
        variant="heading"
        color={delayMinutes === null ? 'text-secondary' : 'text'}
        isTabular
        maxFontSizeMultiplier={MAX_COLUMN_SCALE}
        className={departure.isCancelled ? 'line-through' : ''}
      >
        {time}
      </Text>
      {replacedTime !== null && (
        <Text
          variant="caption"
          color="text-secondary"
          isTabular
          maxFontSizeMultiplier={MAX_COLUMN_SCALE}
          className="line-through"
        >
          {replacedTime}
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
