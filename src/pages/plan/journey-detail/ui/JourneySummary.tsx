import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useJourneyText } from '@/entities/journey';
import type { Journey } from '@/shared/api';
import { joinDetails, useFormatters, useStartOfToday } from '@/shared/lib';
import { Text } from '@/shared/ui';

export function JourneySummary({ journey }: { journey: Journey }): ReactElement {
  const { formatDay, formatDuration, getDayOffset } = useFormatters();
  const { formatTimeRange, formatChanges, formatCost } = useJourneyText();
  const today = useStartOfToday();
  return (
    <View accessible role="heading" className="grow-[100] basis-40">
      <Text variant="title" isTabular>
        {formatTimeRange(journey)}
      </Text>
      <Text variant="caption" color="text-secondary">
        {joinDetails([
          getDayOffset(journey.departAt, today) !== 0 && formatDay(journey.departAt, today),
          formatDuration(journey.durationMin),
          journey.directMode === null && formatChanges(journey),
          formatCost(journey),
        ])}
      </Text>
    </View>
  );
}
