import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  FirstBoarding,
  isRide,
  LegBar,
  useJourneyText,
  useSpokenJourney,
} from '@/entities/journey';
import { useLineLabel } from '@/entities/line';
import type { Journey } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters, useStartOfToday } from '@/shared/lib';
import { Text, Touchable } from '@/shared/ui';

interface JourneyOptionProps {
  journey: Journey;
  onPress: () => void;
}

export function JourneyOption({ journey, onPress }: JourneyOptionProps): ReactElement {
  const { formatDay, formatDuration, getDayOffset } = useFormatters();
  const { formatTimeRange } = useJourneyText();
  const getLineLabel = useLineLabel();
  const spokenJourney = useSpokenJourney(journey);
  const today = useStartOfToday();
  const day = getDayOffset(journey.departAt, today) !== 0 && formatDay(journey.departAt, today);
  // A direct journey can start at any time, so its mode says more than the time of the search.
  const directLabel = journey.directMode && getLineLabel(journey.directMode);
  const firstRide = journey.legs.find(isRide);

  return (
    <Touchable
      aria-label={joinSpoken([directLabel ?? day, spokenJourney])}
      onPress={onPress}
      className="gap-1.5 py-2"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text isTabular>{directLabel ?? joinDetails([day, formatTimeRange(journey)])}</Text>
        <Text weight="semibold" isTabular>
          {formatDuration(journey.durationMin)}
        </Text>
      </View>
      <LegBar legs={journey.legs} />
      {firstRide && <FirstBoarding leg={firstRide} />}
    </Touchable>
  );
}
