import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineBadgeList, ModeCircle, useLineLabel } from '@/entities/line';
import { POI_ICONS } from '@/entities/location';
import type { GeocodingResult } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { IconButton, IconCircle, ListRow, Span, Text, type IconName } from '@/shared/ui';

import { describeResult } from '../model/resultText';
import { splitByMatches } from '../model/textMatching';

const MAX_BADGE_COUNT = 3;

const KIND_ICONS: Record<GeocodingResult['kind'], IconName> = {
  stop: 'bus-stop',
  address: 'map-marker',
  street: 'road-variant',
  poi: 'map-marker-star',
  town: 'city-variant',
};

interface LocationRowProps {
  result: GeocodingResult;
  query: string;
  hasTimetableLink: boolean;
  onPress: () => void;
}

export function LocationRow({
  result,
  query,
  hasTimetableLink,
  onPress,
}: LocationRowProps): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const getLineLabel = useLineLabel();
  const { formatDistance, formatSpokenDistance } = useFormatters();
  const {
    name,
    kind,
    distanceMeters,
    lines,
    modes: [mainMode],
  } = result;
  const description = describeResult(result);
  const kindLabel = t(`search.kind.${mainMode === 'train' ? 'station' : kind}`);
  const hasDeparturesButton = hasTimetableLink && kind === 'stop';
  const spokenLabel = joinSpoken([
    name,
    kindLabel,
    description,
    ...lines.slice(0, MAX_BADGE_COUNT).map((line) => getLineLabel(line.mode, line.shortName)),
    distanceMeters !== null && formatSpokenDistance(distanceMeters),
  ]);

  return (
    <View className={`flex-row items-center pl-4 ${hasDeparturesButton ? 'pr-1.5' : 'pr-4'}`}>
      <View className="flex-1">
        <ListRow
          isInset={false}
          aria-label={spokenLabel}
          onPress={onPress}
          leading={
            mainMode ? (
              <ModeCircle mode={mainMode} />
            ) : (
              <IconCircle
                name={result.category ? POI_ICONS[result.category] : KIND_ICONS[kind]}
                color="text-secondary"
              />
            )
          }
          title={
            <Text weight="semibold">
              {splitByMatches(name, query).map(({ text, isMatch }, index) => (
                <Span key={index} color={isMatch ? 'brand' : undefined}>
                  {text}
                </Span>
              ))}
            </Text>
          }
          subtitle={
            <>
              <Text variant="caption" color="text-secondary">
                {joinDetails([
                  description || kindLabel,
                  distanceMeters !== null && formatDistance(distanceMeters),
                ])}
              </Text>
              {lines.length > 0 && (
                <View className="pt-1">
                  <LineBadgeList lines={lines} maxCount={MAX_BADGE_COUNT} />
                </View>
              )}
            </>
          }
        />
      </View>
      {hasDeparturesButton && (
        <IconButton
          icon="clock-outline"
          color="brand"
          label={t('search.departures', { stop: name })}
          onPress={() => navigation.navigate('StopDetail', { stopId: result.id })}
        />
      )}
    </View>
  );
}
