import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineBadge, useLineLabel } from '@/entities/line/@x/journey';
import type { Leg, TransitDetails } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { Badge, Text } from '@/shared/ui';

import { getLegMinutes } from '../model/legs';
import { Disclosure } from './Disclosure';

const ACCESSIBILITY_TONES = {
  accessible: 'success',
  inaccessible: 'danger',
  unknown: 'neutral',
} as const;

interface TransitLegDetailsProps {
  leg: Leg;
  transit: TransitDetails;
  showsAccessibility: boolean;
}

export function TransitLegDetails({
  leg,
  transit,
  showsAccessibility,
}: TransitLegDetailsProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatDuration, formatSpokenDuration, formatTime, formatArrivalTime } = useFormatters();
  const getLineLabel = useLineLabel();
  const minutes = getLegMinutes(leg);
  const stopCount = t('leg.stops', { count: transit.intermediateStops.length + 1 });
  const direction = t('leg.direction', { direction: transit.direction });
  // Station boards show the train's number, while its line name can be an internal code.
  const trainNumber = leg.mode === 'train' ? transit.tripShortName : null;
  const nextTimes = transit.nextDepartures.map(formatTime).join(', ');
  const hasBadges =
    trainNumber !== null ||
    transit.fromPlatform !== null ||
    transit.isTightChange ||
    showsAccessibility;

  return (
    <View className="gap-1.5 pt-1.5">
      <View
        accessible
        aria-label={`${getLineLabel(leg.mode, leg.line)} ${direction}`}
        className="flex-row items-center gap-2"
      >
        <LineBadge mode={leg.mode} name={leg.line} color={transit.color} />
        <Text className="flex-1">{direction}</Text>
      </View>
      {hasBadges && (
        <View className="flex-row flex-wrap gap-1.5">
          {transit.fromPlatform !== null && (
            <Badge tone="brand" label={t('leg.platform', { platform: transit.fromPlatform })} />
          )}
          {trainNumber !== null && <Badge label={t('leg.trainNumber', { number: trainNumber })} />}
          {transit.isTightChange && (
            <Badge tone="warning" icon="run-fast" label={t('journey.tightChange')} />
          )}
          {showsAccessibility && (
            <Badge
              tone={ACCESSIBILITY_TONES[transit.accessibility]}
              icon="wheelchair-accessibility"
              label={t(`accessibility.${transit.accessibility}`)}
            />
          )}
        </View>
      )}
      <Disclosure
        summary={joinDetails([stopCount, formatDuration(minutes)])}
        spokenSummary={joinSpoken([stopCount, formatSpokenDuration(minutes)])}
        note={nextTimes && t('leg.nextDepartures', { times: nextTimes })}
        rows={transit.intermediateStops.map((stop) => ({
          label: stop.name,
          value: formatArrivalTime(stop.arriveAt),
        }))}
      />
    </View>
  );
}
