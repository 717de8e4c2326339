import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRegionPosition } from '@/entities/location';
import { useRegion, type NearbyPlace } from '@/shared/api';
import { isInsideBounds, MapView } from '@/shared/map';
import { MAP_CONTROLS_HEIGHT, MapSheet, useBottomClearance } from '@/shared/ui';

import { useLayersStore } from '../model/layersStore';
import { createPlacePin, getPlaceKey } from '../model/places';
import { getSpokenPlace } from '../model/placeText';
import { getSearchArea } from '../model/searchArea';
import { STREET_ZOOM, useNearbyCamera } from '../model/useNearbyCamera';
import { useNearbyPlaces } from '../model/useNearbyPlaces';
import { useNetworkRoutes } from '../model/useNetworkRoutes';
import { FilterChips } from './FilterChips';
import { MapButtons } from './MapButtons';
import { PlaceCard } from './PlaceCard';
import { PlaceList } from './PlaceList';

const SHEET_PEEK_HEIGHT = 176;

export function NearbyPage(): ReactElement {
  const { t } = useTranslation('live');
  const region = useRegion();
  const insets = useSafeAreaInsets();
  const { kinds, showsCyclePaths } = useLayersStore();
  const { position } = useRegionPosition({ isWatching: true });
  const { camera, viewport, setViewport, moveCamera } = useNearbyCamera(position);
  const center = viewport?.center ?? camera.center;
  const nearby = useNearbyPlaces(getSearchArea(center, viewport?.bounds), kinds);
  const networkRoutes = useNetworkRoutes();
  const pins = useMemo(
    () => nearby.places?.map((place) => createPlacePin(place, getSpokenPlace(place, t))),
    [nearby.places, t],
  );

  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedPlace = nearby.places?.find((place) => getPlaceKey(place) === selectedKey);
  // The place was filtered out, or the map has left its area.
  if (selectedKey && !selectedPlace) setSelectedKey(null);

  const sheetHeight = useBottomClearance() + SHEET_PEEK_HEIGHT;
  const [cardHeight, setCardHeight] = useState(sheetHeight);
  const coveredHeight = selectedPlace ? cardHeight : sheetHeight;
  const isUserInView =
    position !== null && (!viewport || isInsideBounds(position, viewport.bounds));

  function showPlace(place: NearbyPlace): void {
    setSelectedKey(getPlaceKey(place));
    moveCamera(place, Math.max(STREET_ZOOM, viewport?.zoom ?? 0));
  }

  return (
    <View className="flex-1">
      <MapView
        camera={camera}
        padding={{ top: insets.top + MAP_CONTROLS_HEIGHT, bottom: coveredHeight }}
        routes={kinds.includes('stop') ? networkRoutes : []}
        pins={pins}
        isClustered
        selectedPinId={selectedKey}
        userPosition={position}
        showsCyclePaths={showsCyclePaths}
        onPinPress={setSelectedKey}
        onMapPress={() => setSelectedKey(null)}
        onViewportChange={setViewport}
      />
      <FilterChips availableKinds={nearby.availableKinds} />
      <MapButtons
        bottom={coveredHeight}
        hasPosition={position !== null}
        onRecenter={() => moveCamera(position ?? region.center)}
      />
      {selectedPlace ? (
        <PlaceCard
          key={selectedKey}
          place={selectedPlace}
          position={position}
          onClose={() => setSelectedKey(null)}
          onCoveredHeightChange={setCardHeight}
        />
      ) : (
        <MapSheet collapsedHeight={sheetHeight}>
          <PlaceList
            nearby={nearby}
            origin={isUserInView ? position : center}
            isAroundUser={isUserInView}
            onSelect={showPlace}
            onShowCityCenter={() => moveCamera(region.center)}
          />
        </MapSheet>
      )}
    </View>
  );
}
