import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUserLocation } from '@/shared/device';
import { MapView, useFollowingCamera } from '@/shared/map';
import { useAppNavigation } from '@/shared/navigation';
import {
  IconButton,
  MAP_CONTROLS_HEIGHT,
  MapControls,
  MapSheet,
  SHEET_CONTENT_OFFSET,
} from '@/shared/ui';

const MAX_SHEET_HEIGHT_RATIO = 0.74;
const SHEET_BOTTOM_MARGIN = 12;

interface RideScreenProps {
  map: Omit<ComponentProps<typeof MapView>, 'padding' | 'userPosition' | 'onViewportChange'>;
  /** `minimize` tells the traveller that the ride goes on without the screen. */
  exit?: 'back' | 'minimize';
  children: ReactNode;
}

/** A map under a sheet that is as tall as `children`. */
export function RideScreen({ map, exit = 'minimize', children }: RideScreenProps): ReactElement {
  const { t } = useTranslation(['mobility', 'ui']);
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const maxSheetHeight = useWindowDimensions().height * MAX_SHEET_HEIGHT_RATIO;
  const { position } = useUserLocation();
  const { camera, isPaused, resumeFollowing, onViewportChange } = useFollowingCamera(map.camera);
  const [contentHeight, setContentHeight] = useState(maxSheetHeight / 2);
  const sheetHeight = Math.round(
    Math.min(
      SHEET_CONTENT_OFFSET + contentHeight + SHEET_BOTTOM_MARGIN + insets.bottom,
      maxSheetHeight,
    ),
  );

  return (
    <View className="flex-1 bg-background">
      <MapView
        {...map}
        camera={camera}
        padding={{ top: insets.top + MAP_CONTROLS_HEIGHT, bottom: sheetHeight }}
        userPosition={position}
        onViewportChange={onViewportChange}
      />
      <MapControls>
        <IconButton
          icon={exit === 'back' ? 'chevron-left' : 'chevron-down'}
          variant="floating"
          label={t(exit === 'back' ? 'ui:action.back' : 'session.minimize')}
          onPress={navigation.goBack}
        />
        {isPaused && (
          <IconButton
            icon="crosshairs-gps"
            variant="floating"
            label={t('session.recentre')}
            onPress={resumeFollowing}
          />
        )}
      </MapControls>
      <MapSheet collapsedHeight={sheetHeight}>
        <View
          className="gap-3"
          onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
      </MapSheet>
    </View>
  );
}
