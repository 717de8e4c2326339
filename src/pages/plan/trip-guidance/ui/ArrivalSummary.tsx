import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegBar } from '@/entities/journey';
import { getExpectedArrivalMs, type ActiveTrip } from '@/features/guide-trip';
import type { Leg } from '@/shared/api';
import { ceilToMinute, getDelayMinutes, getMinutesUntil, useFormatters } from '@/shared/lib';
import { DelayBadge, Text } from '@/shared/ui';

/** The delay of the last scheduled leg, or null when it has no live data. */
function getArrivalDelayMinutes(legs: Leg[]): number | null {
  const leg = legs.filter(({ transit }) => transit).at(-1);
  return leg?.transit?.isRealtime ? getDelayMinutes(leg.transit.scheduledEndAt, leg.endAt) : null;
}

export function ArrivalSummary({
  trip: { journey, progress },
}: {
  trip: ActiveTrip;
}): ReactElement {
  const { t } = useTranslation('guidance');
  const { formatArrivalTime, formatDuration, formatSpokenDuration } = useFormatters();
  const remainingLegs = journey.legs.slice(progress.legIndex);
  const hasArrived = remainingLegs.length === 0;
  const arrivalMs = getExpectedArrivalMs(journey, progress);
  const delayMinutes = getArrivalDelayMinutes(remainingLegs);
  const remainingMinutes = Math.max(
    1,
    getMinutesUntil(ceilToMinute(arrivalMs), progress.updatedAtMs),
  );

  return (
    <>
      <View accessible className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="title" isTabular>
          {hasArrived ? t('complete') : t('arriveAt', { time: formatArrivalTime(arrivalMs) })}
        </Text>
        {delayMinutes !== null && <DelayBadge delayMinutes={delayMinutes} />}
        {!hasArrived && (
          <Text
            variant="caption"
            color="text-secondary"
            className="grow text-right"
            aria-label={t('timeLeft', { duration: formatSpokenDuration(remainingMinutes) })}
          >
            {t('timeLeft', { duration: formatDuration(remainingMinutes) })}
          </Text>
        )}
      </View>
      <LegBar legs={journey.legs} currentLegIndex={progress.legIndex} />
    </>
  );
}
