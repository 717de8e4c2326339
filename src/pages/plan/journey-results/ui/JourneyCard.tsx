import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeverityBadge, useTargetDisruptions } from '@/entities/disruption';
import {
  FirstBoarding,
  isRide,
  LegBar,
  useJourneyText,
  useSpokenJourney,
} from '@/entities/journey';
import type { Journey } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { Badge, Card, Text } from '@/shared/ui';

function useJourneyBadges(journey: Journey): ComponentProps<typeof Badge>[] {
  const { t } = useTranslation('plan');
  const badges = journey.labels.map((label) => ({
    label: t(`label.${label}`),
    tone: label === 'cheapest' ? ('success' as const) : ('brand' as const),
  }));
  if (!journey.legs.some((leg) => leg.transit?.isTightChange)) return badges;
  return [...badges, { label: t('journey.tightChange'), tone: 'warning', icon: 'run-fast' }];
}

/** Digits are bold and units are secondary: "1 h 05", "18 min". */
function Duration({ minutes }: { minutes: number }): ReactElement {
  const { formatDuration } = useFormatters();
  const [amount, unit, remainder] = formatDuration(minutes).split(/(\D+)/);
  return (
    <Text variant="heading">
      {amount}
      <Text variant="caption" color="text-secondary">
        {unit}
      </Text>
      {remainder}
    </Text>
  );
}

interface JourneyCardProps {
  journey: Journey;
  onPress: () => void;
}

export function JourneyCard({ journey, onPress }: JourneyCardProps): ReactElement {
  const { formatTimeRange, formatChanges, formatCost, formatEmissions } = useJourneyText();
  const badges = useJourneyBadges(journey);
  const spokenJourney = useSpokenJourney(journey);
  const [disruption] = useTargetDisruptions({ legs: journey.legs });
  const headerBadge = journey.labels.length > 0 ? badges[0] : undefined;
  const firstRide = journey.legs.find(isRide);

  return (
    <Card
      isPadded={false}
      aria-label={joinSpoken([
        spokenJourney,
        ...badges.map((badge) => badge.label),
        disruption?.title,
      ])}
      onPress={onPress}
      className="gap-2 px-4 py-3"
    >
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <Text variant="heading" isTabular className="pr-0.5">
            {formatTimeRange(journey)}
          </Text>
          {headerBadge && <Badge {...headerBadge} />}
        </View>
        <Duration minutes={journey.durationMin} />
      </View>
      <LegBar legs={journey.legs} />
      <View className="gap-0.5">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">{firstRide && <FirstBoarding leg={firstRide} />}</View>
          <Text weight="semibold" isTabular className="max-w-[45%] text-right">
            {formatCost(journey)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <Text variant="caption" color="text-secondary" className="shrink grow">
            {joinDetails([formatChanges(journey), formatEmissions(journey)])}
          </Text>
          {badges.map((badge) => badge !== headerBadge && <Badge key={badge.label} {...badge} />)}
          {disruption && <SeverityBadge severity={disruption.severity} />}
        </View>
      </View>
    </Card>
  );
}
