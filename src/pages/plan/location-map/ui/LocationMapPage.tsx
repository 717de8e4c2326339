import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { completeLocationPick, useRegionPosition } from '@/entities/location';
import { useRegion, useReverseGeocode } from '@/shared/api';
import { MapView, type MapPadding } from '@/shared/map';
import type { ScreenProps } from '@/shared/navigation';
import {
  ActionBar,
  Button,
  Icon,
  IconButton,
  IconCircle,
  ListRow,
  MAP_CONTROLS_HEIGHT,
  MapControls,
  useLiveRegion,
} from '@/shared/ui';

const STREET_ZOOM = 15.5;
const MARKER_SIZE = 48;
/** A constant, because a padding that follows the address's height would move the map's centre. */
const PANEL_HEIGHT = 140;
const MAX_PANEL_SCALE = 1.9;

function CenterMarker({ padding }: { padding: MapPadding }): ReactElement {
  return (
    <View
      className="absolute inset-x-0 items-center justify-center"
      style={{ ...padding, pointerEvents: 'none' }}
    >
      {/* The glyph's tip is 10/24 of its size below its centre. */}
      <View style={{ transform: [{ translateY: (-MARKER_SIZE * 10) / 24 }] }}>
        {/* Fills the glyph's hole, through which street names would show. */}
        <View className="absolute left-4 top-2.5 h-4 w-4 rounded-full bg-surface" />
        <Icon name="map-marker" size={MARKER_SIZE} color="brand" />
      </View>
    </View>
  );
}

export function LocationMapPage({ route, navigation }: ScreenProps<'LocationMap'>): ReactElement {
  const { t } = useTranslation(['plan', 'ui']);
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const region = useRegion();
  const { position } = useRegionPosition();
  const [camera, setCamera] = useState({
    center: position ?? region.center,
    zoom: STREET_ZOOM,
    revision: 0,
  });
  const [{ lat, lon }, setCenter] = useState(camera.center);
  const { data, isPending } = useReverseGeocode({ lat, lon });
  const label = data?.result?.name ?? t('map.droppedPin');
  const liveRegionProps = useLiveRegion(isPending ? '' : label);
  const padding = {
    top: insets.top + MAP_CONTROLS_HEIGHT,
    bottom: insets.bottom + PANEL_HEIGHT * clamp(fontScale, 1, MAX_PANEL_SCALE),
  };

  function confirmLocation(): void {
    // Closes this screen and the location search below it.
    navigation.pop(2);
    completeLocationPick(route.params.pickId, { lat, lon, label });
  }

  return (
    <View className="flex-1 justify-end bg-background">
      <MapView
        camera={camera}
        padding={padding}
        userPosition={position}
        onViewportChange={(viewport) => setCenter(viewport.center)}
      />
      <CenterMarker padding={padding} />
      <MapControls>
        <IconButton
          icon="chevron-left"
          variant="floating"
          label={t('ui:action.back')}
          onPress={navigation.goBack}
        />
        {position && (
          <IconButton
            icon="crosshairs-gps"
            variant="floating"
            label={t('map.recentre')}
            onPress={() =>
              setCamera({ ...camera, center: position, revision: camera.revision + 1 })
            }
          />
        )}
      </MapControls>
      <ActionBar>
        <View {...liveRegionProps}>
          <ListRow
            isInset={false}
            leading={<IconCircle name="map-marker" />}
            title={isPending ? t('map.findingAddress') : label}
            subtitle={t('map.hint', { title: route.params.title })}
          />
        </View>
        <Button label={t('map.confirm')} onPress={confirmLocation} />
      </ActionBar>
    </View>
  );
}
