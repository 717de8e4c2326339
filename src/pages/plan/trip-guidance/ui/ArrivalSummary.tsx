import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegBar } from '@/entities/journey';
import { getExpectedArrivalMs, useActiveTrip, type TripStage } from '@/features/guide-trip';
import type { Leg } from '@/shared/api';
import {
  ceilToMinute,
  getDelayMinutes,
  getMinutesUntil,
  joinSpoken,
  useFormatters,
} from '@/shared/lib';
import { DelayBadge, Text } from '@/shared/ui';

/** The delay of the last scheduled leg, or null when it has no live data. */
function getArrivalDelayMinutes(legs: Leg[]): number | null {
  const leg = legs.filter(({ transit }) => transit).at(-1);
  return leg?.transit?.isRealtime ? getDelayMinutes(leg.transit.scheduledEndAt, leg.endAt) : null;
}

function ArrivalTime({
  arrivalMs,
  delayMinutes,
}: {
  arrivalMs: number;
  delayMinutes: number | null;
}): ReactElement {
  const { t } = useTranslation('guidance');
  const { formatArrivalTime, formatSpokenDelay } = useFormatters();
  const title = t('arriveAt', { time: formatArrivalTime(arrivalMs) });
  return (
    <View
      accessible
      aria-label={joinSpoken([title, delayMinutes !== null && formatSpokenDelay(delayMinutes)])}
      className="shrink flex-row flex-wrap items-center gap-x-2"
    >
      <Text variant="title" isTabular>
        {title}
      </Text>
      {delayMinutes !== null && <DelayBadge delayMinutes={delayMinutes} />}
    </View>
  );
}

function TimeLeft({ arrivalMs }: { arrivalMs: number }): ReactElement | null {
  const { t } = useTranslation('guidance');
  const { formatDuration, formatSpokenDuration } = useFormatters();
  const minutes = useActiveTrip(({ progress }) =>
    Math.max(1, getMinutesUntil(arrivalMs, progress.updatedAtMs)),
  );
  if (minutes === null) return null;
  return (
    <Text
      variant="caption"
      color="text-secondary"
      aria-label={t('timeLeft', { duration: formatSpokenDuration(minutes) })}
    >
      {t('timeLeft', { duration: formatDuration(minutes) })}
    </Text>
  );
}

export function ArrivalSummary({ stage }: { stage: TripStage }): ReactElement {
  const { legs } = stage.journey;
  const arrivalMs = useActiveTrip(({ journey, progress }) =>
    ceilToMinute(getExpectedArrivalMs(journey, progress)),
  );
  return (
    <>
      {arrivalMs !== null && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <ArrivalTime
            arrivalMs={arrivalMs}
            delayMinutes={getArrivalDelayMinutes(legs.slice(stage.legIndex))}
          />
          <TimeLeft arrivalMs={arrivalMs} />
        </View>
      )}
      <LegBar legs={legs} currentLegIndex={stage.legIndex} />
    </>
  );
}
