import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineBadge } from '@/entities/line/@x/departure';
import type { Departure } from '@/shared/api';
import { useFormatters } from '@/shared/lib';
import { Badge, DelayBadge, Text, useIsLargeText } from '@/shared/ui';

import { getLiveDelayMinutes } from '../model/departureDelay';
import { useClockTimes } from '../model/useClockTimes';
import { useDepartureTime } from '../model/useDepartureTime';
import { DepartureCountdown } from './DepartureCountdown';
import { DeparturePressable } from './DeparturePressable';
import { StopName } from './StopName';

interface DepartureRowProps {
  departure: Departure;
  /** Omits "on time" and a bus platform, for a card that shows only what is unusual. */
  isCompact?: boolean;
  /** For a station that groups stops with other names. */
  showsStopName?: boolean;
}

export const DepartureRow = memo(function DepartureRow(props: DepartureRowProps): ReactElement {
  const { departure, showsStopName } = props;
  // Between the badge and the countdown, large text would break the direction's words.
  const isStacked = useIsLargeText();
  return (
    <DeparturePressable departure={departure} showsStopName={showsStopName}>
      <View className="flex-1">
        <View className="flex-row items-center gap-2.5">
          <View className="min-w-12 flex-row">
            <LineBadge mode={departure.mode} name={departure.line} color={departure.color} />
          </View>
          <View className="flex-1">{!isStacked && <Direction {...props} />}</View>
          <DepartureCountdown departure={departure} />
        </View>
        {isStacked && (
          <View className="pb-2">
            <Direction {...props} />
          </View>
        )}
      </View>
    </DeparturePressable>
  );
});

function Direction(props: DepartureRowProps): ReactElement {
  const { departure, isCompact, showsStopName } = props;
  return (
    <>
      <Text
        weight={isCompact ? 'regular' : 'semibold'}
        color={departure.isCancelled ? 'text-secondary' : 'text'}
        className={departure.isCancelled ? 'line-through' : ''}
      >
        {departure.direction}
      </Text>
      {showsStopName && <StopName name={departure.stopName} />}
      <DepartureDetails {...props} />
    </>
  );
}

function DepartureDetails({ departure, isCompact }: DepartureRowProps): ReactElement {
  const { t } = useTranslation('live');
  const { platform, isCancelled, isRealtime, isPlatformChanged } = departure;
  const delayMinutes = getLiveDelayMinutes(departure);
  const isOffSchedule = delayMinutes !== null && delayMinutes !== 0;
  const showsPlatform = !isCancelled && (!isCompact || departure.mode === 'train');

  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      {isCancelled && <Badge label={t('departure.cancelled')} tone="danger" />}
      {delayMinutes !== null && (isOffSchedule || !isCompact) && (
        <DelayBadge delayMinutes={delayMinutes} />
      )}
      {isOffSchedule && <ReplacedTime departure={departure} />}
      {!isRealtime && !isCancelled && !isCompact && (
        <Text variant="caption" color="text-secondary">
          {t('departure.scheduled')}
        </Text>
      )}
      {platform !== null && showsPlatform && (
        <Badge
          label={t('departure.platformName', { platform })}
          tone={isPlatformChanged ? 'warning' : 'neutral'}
          icon={isPlatformChanged ? 'swap-horizontal' : undefined}
        />
      )}
    </View>
  );
}

function ReplacedTime({ departure }: DepartureRowProps): ReactElement | null {
  const { formatTime } = useFormatters();
  const { replacedTime } = useClockTimes(departure);
  const hasCountdown = useDepartureTime(departure).minutesToGo !== null;
  const time = hasCountdown ? formatTime(departure.scheduledAt) : replacedTime;
  if (time === null) return null;
  return (
    <Text variant="caption" color="text-secondary" isTabular className="line-through">
      {time}
    </Text>
  );
}
