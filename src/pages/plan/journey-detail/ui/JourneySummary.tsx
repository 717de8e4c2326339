import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useJourneyText } from '@/entities/journey';
import type { Journey } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters, useStartOfToday } from '@/shared/lib';
import { Text } from '@/shared/ui';

const TIME_RANGE_WIDTH = 156;

export function JourneySummary({ journey }: { journey: Journey }): ReactElement {
  const { formatDay, getDayOffset, formatDuration, formatSpokenDuration } = useFormatters();
  const { formatTimeRange, formatSpokenTimes, formatChanges, formatCost } = useJourneyText();
  const { fontScale } = useWindowDimensions();
  const today = useStartOfToday();

  function listDetails(form: 'written' | 'spoken'): (string | false)[] {
    const formatMinutes = form === 'spoken' ? formatSpokenDuration : formatDuration;
    return [
      getDayOffset(journey.departAt, today) !== 0 && formatDay(journey.departAt, today),
      formatMinutes(journey.durationMin),
      journey.directMode === null && formatChanges(journey),
      formatCost(journey, form),
    ];
  }

  return (
    <View
      accessible
      role="heading"
      aria-label={joinSpoken([formatSpokenTimes(journey), ...listDetails('spoken')])}
      className="shrink grow-[100]"
      style={{ flexBasis: TIME_RANGE_WIDTH * fontScale }}
    >
      <Text variant="title" isTabular>
        {formatTimeRange(journey)}
      </Text>
      <Text variant="caption" color="text-secondary">
        {joinDetails(listDetails('written'))}
      </Text>
    </View>
  );
}
