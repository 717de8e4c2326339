import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useJourneyText } from '@/entities/journey';
import { getModeColor, getModeIcon, useLineLabel } from '@/entities/line';
import type { Journey } from '@/shared/api';
import { joinSpoken, useFormatters } from '@/shared/lib';
import { Card, Icon, Text } from '@/shared/ui';

function DirectTile({ journey, onPress }: { journey: Journey; onPress: () => void }): ReactElement {
  const { formatTime, formatDuration, formatSpokenDuration } = useFormatters();
  const { formatCost } = useJourneyText();
  const getLineLabel = useLineLabel();
  const mode = journey.directMode ?? 'walk';
  // A booked car or an offered ride cannot start at once, so the duration alone would mislead.
  const departure = mode === 'car' || mode === 'carpool' ? formatTime(journey.departAt) : null;
  return (
    <Card
      isPadded={false}
      aria-label={joinSpoken([
        getLineLabel(mode),
        departure,
        formatSpokenDuration(journey.durationMin),
        formatCost(journey, 'spoken'),
      ])}
      onPress={onPress}
      className="grow items-center px-1.5 py-2.5"
    >
      <View className="flex-row items-center gap-1">
        <Icon name={getModeIcon(mode)} size={24} color={getModeColor(mode)} />
        {departure && (
          <Text variant="micro" color="text-secondary" isTabular>
            {departure}
          </Text>
        )}
      </View>
      <Text weight="semibold" className="min-w-[52px] text-center">
        {formatDuration(journey.durationMin)}
      </Text>
      <Text variant="caption" color="text-secondary" isTabular>
        {formatCost(journey)}
      </Text>
    </Card>
  );
}

interface DirectTilesProps {
  journeys: Journey[];
  onSelect: (journey: Journey) => void;
}

/** The tiles share the width, and scroll when they do not fit. */
export function DirectTiles({ journeys, onSelect }: DirectTilesProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      className="-mx-4 -mb-2 grow-0"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow flex-row gap-2 px-4 pb-2 pt-1">
        {journeys.map((journey) => (
          <DirectTile key={journey.id} journey={journey} onPress={() => onSelect(journey)} />
        ))}
      </View>
    </ScrollView>
  );
}
