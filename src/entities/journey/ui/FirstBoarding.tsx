import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Leg } from '@/shared/api';
import { useClockValue } from '@/shared/clock';
import { getMinutesUntil, MAX_COUNTDOWN_MINUTES, useFormatters } from '@/shared/lib';
import { getDelayTone, LiveIcon, Span, Text, useIsLargeText } from '@/shared/ui';

import { getDepartureDelayMinutes } from '../model/legs';
import { useJourneyText } from '../model/useJourneyText';

export function FirstBoarding({ leg }: { leg: Leg }): ReactElement {
  const { t } = useTranslation('plan');
  const { formatTime, formatDelay, formatDuration } = useFormatters();
  const { formatAvailability } = useJourneyText();
  const lineCount = useIsLargeText() ? 2 : 1;
  const delayMinutes = getDepartureDelayMinutes(leg);
  const time = formatTime(leg.startAt);

  const liveTime = useClockValue((now) => {
    if (delayMinutes === null) return null;
    if (delayMinutes) return `${time} (${formatDelay(delayMinutes)})`;
    const minutes = getMinutesUntil(leg.startAt, now);
    const hasCountdown = minutes >= 1 && minutes <= MAX_COUNTDOWN_MINUTES;
    return hasCountdown ? t('time.in', { duration: formatDuration(minutes) }) : time;
  });

  if (delayMinutes === null) {
    return (
      <Text variant="caption" color="text-secondary" numberOfLines={lineCount}>
        {formatAvailability(leg) || `${time} ${leg.fromName}`}
      </Text>
    );
  }

  const tone = getDelayTone(delayMinutes);
  return (
    <View className="flex-row items-center gap-1">
      <LiveIcon color={tone} />
      <Text variant="caption" color="text-secondary" numberOfLines={lineCount} className="flex-1">
        <Span weight="semibold" color={tone}>
          {liveTime}
        </Span>{' '}
        {leg.fromName}
      </Text>
    </View>
  );
}
