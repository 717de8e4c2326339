import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { JourneyLocation } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { IconButton, Text, useLiveRegion } from '@/shared/ui';

interface RideHeadingProps {
  title: string;
  spokenTitle?: string;
  subtitle: string;
  /** Adds a button that plans the way there. */
  meetingPoint?: JourneyLocation;
}

export function RideHeading({
  title,
  spokenTitle = title,
  subtitle,
  meetingPoint,
}: RideHeadingProps): ReactElement {
  const { t } = useTranslation('mobility');
  const navigation = useAppNavigation();
  const liveRegionProps = useLiveRegion(spokenTitle);

  function planJourney({ lat, lon, label }: JourneyLocation): void {
    navigation.navigate('JourneyResults', {
      to: { lat, lon, label },
      excludedModes: ['car', 'carpool'],
    });
  }

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" variant="title" aria-label={spokenTitle} {...liveRegionProps}>
          {title}
        </Text>
        <Text variant="caption" color="text-secondary">
          {subtitle}
        </Text>
      </View>
      {meetingPoint && (
        <IconButton
          icon="directions"
          variant="tonal"
          label={t('session.directions', { location: meetingPoint.label })}
          onPress={() => planJourney(meetingPoint)}
        />
      )}
    </View>
  );
}
