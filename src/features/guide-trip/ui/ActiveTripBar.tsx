import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useJourneyText } from '@/entities/journey';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Icon, Notice, Text } from '@/shared/ui';

import type { ActiveTrip } from '../model/activeTripStore';
import { getExpectedArrivalMs } from '../model/instruction';
import { findTripProblem } from '../model/tripProblem';
import { useInstructionText } from '../model/useInstructionText';
import { useTripColors } from '../model/useTripColors';

export function ActiveTripBar({ trip }: { trip: ActiveTrip }): ReactElement {
  const { t } = useTranslation('guidance');
  const navigation = useAppNavigation();
  const { formatArrivalTime } = useFormatters();
  const { formatProblem } = useJourneyText();
  const { icon, title, kind } = useInstructionText(trip);
  const spoken = useInstructionText(trip, { isSpoken: true });
  const { fillColor, textColor } = useTripColors(trip);
  const { journey, progress } = trip;
  const problem = findTripProblem(trip);

  function openGuidance(): void {
    navigation.navigate('TripGuidance');
  }

  if (problem)
    return (
      <Notice
        tone="danger"
        title={formatProblem(problem, journey)}
        message={t('alternative.open')}
        onPress={openGuidance}
      />
    );

  const arrival = t('arriveAt', {
    time: formatArrivalTime(getExpectedArrivalMs(journey, progress)),
  });
  const summary = [journey.to.label, kind !== 'arrive' && arrival];
  return (
    <Pressable
      role="button"
      aria-label={joinSpoken([t('activeTrip'), spoken.title, ...summary])}
      onPress={openGuidance}
      className="flex-row items-center gap-3 rounded-card px-4 py-3 active:opacity-70"
      style={{ backgroundColor: fillColor }}
    >
      <Icon name={icon} size={28} customColor={textColor} />
      <View className="flex-1">
        <Text variant="heading" customColor={textColor} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" customColor={textColor}>
          {joinDetails(summary)}
        </Text>
      </View>
      <Icon name="chevron-right" customColor={textColor} />
    </Pressable>
  );
}
