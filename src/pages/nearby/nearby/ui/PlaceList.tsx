import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RefreshErrorNotice } from '@/entities/live-data';
import { PositionNotice } from '@/entities/location';
import type { NearbyPlace } from '@/shared/api';
import type { MapPoint } from '@/shared/map';
import { ListSkeleton, Notice, Text } from '@/shared/ui';

import { resetKinds, useLayersStore } from '../model/layersStore';
import { findNearestPlaces, getPlaceKey } from '../model/places';
import type { NearbyPlaces } from '../model/useNearbyPlaces';
import { PlaceRow } from './PlaceRow';

const MAX_ROW_COUNT = 25;

interface PlaceListProps {
  nearby: NearbyPlaces;
  /** The point from which distances are measured. */
  origin: MapPoint;
  isAroundUser: boolean;
  onSelect: (place: NearbyPlace) => void;
  onShowCityCenter: () => void;
}

export function PlaceList({
  nearby,
  origin,
  isAroundUser,
  onSelect,
  onShowCityCenter,
}: PlaceListProps): ReactElement {
  const { t } = useTranslation('live');
  const { places = [], isLoading, error, refetch } = nearby;
  const isEmpty = places.length === 0;
  const hasFailed = isEmpty && Boolean(error);

  return (
    <>
      <RefreshErrorNotice error={error} hasData={nearby.places !== undefined} onRetry={refetch} />
      <PositionNotice message={t('nearby.withoutPosition')} />
      <View>
        {!hasFailed && (
          <Text role="heading" variant="heading">
            {t(isAroundUser ? 'nearby.aroundUser' : 'nearby.aroundCenter')}
          </Text>
        )}
        {findNearestPlaces(places, origin, MAX_ROW_COUNT).map(({ place, distanceMeters }) => (
          <PlaceRow
            key={getPlaceKey(place)}
            place={place}
            distanceMeters={distanceMeters}
            onPress={() => onSelect(place)}
          />
        ))}
      </View>
      {isEmpty && isLoading && <ListSkeleton rowCount={4} />}
      {isEmpty && !isLoading && !hasFailed && <EmptyNotice onShowCityCenter={onShowCityCenter} />}
    </>
  );
}

/** A notice instead of a full empty state, so that its action shows in the collapsed sheet. */
function EmptyNotice({ onShowCityCenter }: Pick<PlaceListProps, 'onShowCityCenter'>): ReactElement {
  const { t } = useTranslation('live');
  const hasKinds = useLayersStore((state) => state.kinds.length > 0);
  const reason = hasKinds ? 'emptyArea' : 'noFilters';
  const action = hasKinds
    ? { label: t('nearby.showCityCenter'), onPress: onShowCityCenter }
    : { label: t('nearby.resetFilters'), onPress: resetKinds };
  return (
    <Notice
      tone="neutral"
      icon="map-search-outline"
      title={t(`nearby.${reason}.title`)}
      message={t(`nearby.${reason}.message`)}
      action={action}
    />
  );
}
