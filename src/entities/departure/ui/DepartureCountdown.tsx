import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Departure } from '@/shared/api';
import { LiveIcon, Text } from '@/shared/ui';

import { useClockTimes } from '../model/useClockTimes';
import { useDepartureTime } from '../model/useDepartureTime';

/** Minutes to go for a live departure, and the clock time in grey for a scheduled one. */
export function DepartureCountdown({ departure }: { departure: Departure }): ReactElement {
  const { time } = useClockTimes(departure);
  const { minutesToGo, day } = useDepartureTime(departure);
  const isLive = departure.isRealtime && !departure.isCancelled;

  return (
    <View className="items-end">
      <View className="flex-row items-center gap-1">
        {isLive && <LiveIcon />}
        {isLive && minutesToGo !== null ? (
          <Minutes minutes={minutesToGo} />
        ) : (
          <Text
            variant="heading"
            color={isLive ? 'success' : 'text-secondary'}
            isTabular
            className={departure.isCancelled ? 'line-through' : ''}
          >
            {time}
          </Text>
        )}
      </View>
      {day !== null && (
        <Text variant="caption" color="text-secondary">
          {day}
        </Text>
      )}
    </View>
  );
}

function Minutes({ minutes }: { minutes: number }): ReactElement {
  const { t } = useTranslation('live');
  if (minutes === 0) {
    return (
      <Text variant="heading" color="success">
        {t('departure.now')}
      </Text>
    );
  }
  return (
    <View className="flex-row items-baseline gap-0.5">
      <Text variant="title" color="success" isTabular>
        {minutes}
      </Text>
      <Text variant="caption" weight="semibold" color="success">
        {t('departure.minuteUnit')}
      </Text>
    </View>
  );
}
