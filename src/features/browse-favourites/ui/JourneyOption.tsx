import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { isRide, LegBar, useJourneyText } from '@/entities/journey';
import { useLineLabel } from '@/entities/line';
import type { Journey } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters, useStartOfToday } from '@/shared/lib';
import { Text } from '@/shared/ui';

export function JourneyOption({
  journey,
  onPress,
}: {
  journey: Journey;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('account');
  const {
    formatArrivalTime,
    formatDate,
    formatDay,
    formatDuration,
    formatSpokenDuration,
    formatTime,
  } = useFormatters();
  const { formatTimeRange } = useJourneyText();
  const getLineLabel = useLineLabel();
  const today = useStartOfToday();
  const day =
    formatDate(journey.departAt) !== formatDate(today) && formatDay(journey.departAt, today);
  // A direct journey can start at any time, so its mode says more than the time of the search.
  const directLabel = journey.directMode && getLineLabel(journey.directMode);
  const spokenLabel = joinSpoken([
    !directLabel && day,
    directLabel ??
      t('favourites.openJourney', {
        departure: formatTime(journey.departAt),
        arrival: formatArrivalTime(journey.arriveAt),
      }),
    formatSpokenDuration(journey.durationMin),
    ...(directLabel
      ? []
      : journey.legs.filter(isRide).map((leg) => getLineLabel(leg.mode, leg.line))),
  ]);

  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={onPress}
      className="gap-1.5 py-2 active:opacity-60"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text isTabular>{directLabel ?? joinDetails([day, formatTimeRange(journey)])}</Text>
        <Text weight="semibold" isTabular>
          {formatDuration(journey.durationMin)}
        </Text>
      </View>
      <LegBar legs={journey.legs} />
    </Pressable>
  );
}
