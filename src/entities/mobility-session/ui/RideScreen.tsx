import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUserLocation } from '@/shared/device';
import { MapView, useFollowingCamera } from '@/shared/map';
import { useAppNavigation } from '@/shared/navigation';
import {
  ActionBar,
  IconButton,
  MAP_CONTROLS_HEIGHT,
  MapControls,
  MapSheet,
  SHEET_CONTENT_OFFSET,
  Text,
  useTheme,
} from '@/shared/ui';

import { getSheetHeight } from '../model/sheetHeight';

const SHEET_BOTTOM_MARGIN = 12;

interface RideScreenProps {
  map: Omit<ComponentProps<typeof MapView>, 'padding' | 'userPosition' | 'onViewportChange'>;
  /** `minimize` tells the traveller that the ride goes on without the screen. */
  exit?: 'back' | 'minimize';
  /** Shown over the map, beside the exit button. */
  title?: string;
  /** Buttons, which stay visible below the sheet. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A map under a sheet that is as tall as `children`, unless that would hide the map. */
export function RideScreen({
  map,
  exit = 'minimize',
  title,
  footer,
  children,
}: RideScreenProps): ReactElement {
  const { t } = useTranslation(['mobility', 'ui']);
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { shadows } = useTheme();
  const { position } = useUserLocation();
  const { camera, isPaused, resumeFollowing, onViewportChange } = useFollowingCamera(map.camera);
  const [mapHeight, setMapHeight] = useState(useWindowDimensions().height);
  const [contentHeight, setContentHeight] = useState(mapHeight / 4);
  const controlsHeight = insets.top + MAP_CONTROLS_HEIGHT;
  const sheetHeight = getSheetHeight(
    SHEET_CONTENT_OFFSET + contentHeight + SHEET_BOTTOM_MARGIN + (footer ? 0 : insets.bottom),
    mapHeight - controlsHeight,
  );

  return (
    <View className="flex-1 bg-background">
      <View
        className="flex-1 overflow-hidden"
        onLayout={(event) => setMapHeight(event.nativeEvent.layout.height)}
      >
        <MapView
          {...map}
          camera={camera}
          padding={{ top: controlsHeight, bottom: sheetHeight }}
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
          {title ? (
            <View
              className="mr-auto min-h-11 shrink justify-center rounded-full border border-border bg-surface px-4"
              style={{ boxShadow: shadows.floating }}
            >
              <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
            </View>
          ) : null}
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
      {footer ? (
        <ActionBar>
          <View className="gap-2 px-1">{footer}</View>
        </ActionBar>
      ) : null}
    </View>
  );
}
