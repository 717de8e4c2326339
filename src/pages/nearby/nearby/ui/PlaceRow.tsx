import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineBadgeList, useLineLabel } from '@/entities/line';
import { useLastUpdatedText } from '@/entities/live-data';
import type { NearbyPlace } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { IconCircle, ListRow } from '@/shared/ui';

import { getPlaceIcon } from '../model/places';
import { describeCounts, describeKind, getSpokenPlace } from '../model/placeText';

const MAX_BADGE_COUNT = 3;

interface PlaceRowProps {
  place: NearbyPlace;
  distanceMeters: number;
  onPress: () => void;
}

export function PlaceRow({ place, distanceMeters, onPress }: PlaceRowProps): ReactElement {
  const { t } = useTranslation('live');
  const { formatDistance, formatSpokenDistance } = useFormatters();
  const lastUpdatedText = useLastUpdatedText('updatedAt' in place ? place.updatedAt : undefined);
  const getLineLabel = useLineLabel();
  const lines = place.kind === 'stop' ? place.lines : [];
  const subtitle =
    lines.length > 0 ? (
      <View className="pt-0.5">
        <LineBadgeList lines={lines} maxCount={MAX_BADGE_COUNT} />
      </View>
    ) : (
      joinDetails([describeCounts(place, t) ?? describeKind(place, t), lastUpdatedText])
    );

  return (
    <ListRow
      isInset={false}
      leading={<IconCircle {...getPlaceIcon(place)} />}
      title={place.name}
      subtitle={subtitle}
      value={formatDistance(distanceMeters)}
      aria-label={joinSpoken([
        getSpokenPlace(place, t),
        ...lines.slice(0, MAX_BADGE_COUNT).map((line) => getLineLabel(line.mode, line.shortName)),
        lastUpdatedText,
        formatSpokenDistance(distanceMeters),
      ])}
      onPress={onPress}
    />
  );
}
