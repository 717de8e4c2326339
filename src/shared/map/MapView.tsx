import { useNavigation } from '@react-navigation/native';
import tokens from '@vialo/design-tokens/tokens.json';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRegion } from '../api';
import { useDeviceServices } from '../device';
import { addAlpha } from '../lib';
import { Button, Text, useTheme } from '../ui';
import type { MapState } from './mapMessages';
import { useMapPage, type MapEventHandlers } from './useMapPage';

type MapViewProps = Pick<MapState, 'camera'> &
  Partial<Omit<MapState, 'colorScheme' | 'clusterLabel'>> &
  MapEventHandlers;

/** Fills its parent. Props are compared by value, and only changed ones reach the page. */
export function MapView({
  camera,
  padding = { top: 0, bottom: 0 },
  routes = [],
  pins = [],
  isClustered = false,
  selectedPinId = null,
  userPosition = null,
  traffic = [],
  showsCyclePaths = false,
  ...handlers
}: MapViewProps): ReactElement {
  const { t } = useTranslation('map');
  const { mapCredit } = useRegion();
  const { scheme } = useTheme();
  const { WebView } = useDeviceServices().mapHost;
  const layers = {
    routes,
    pins,
    isClustered,
    selectedPinId,
    userPosition,
    traffic,
    showsCyclePaths,
  };
  const { status, webViewKey, webViewProps, reloadPage } = useMapPage(
    { ...layers, camera, padding, colorScheme: scheme, clusterLabel: t('cluster') },
    handlers,
  );
  const landColor = tokens.map[scheme].land;

  // From iOS 26 a swipe anywhere goes back by default, which competes with panning the map.
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <View className="absolute inset-0" style={{ backgroundColor: landColor }}>
      {status === 'running' && <WebView key={webViewKey} {...webViewProps} />}
      {status === 'failed' && (
        <View className="absolute inset-x-8 items-center justify-center gap-3" style={padding}>
          <Text color="text-secondary" className="text-center">
            {t('failure')}
          </Text>
          <Button label={t('reload')} variant="secondary" size="small" onPress={reloadPage} />
        </View>
      )}
      {mapCredit !== null && (
        <View
          className="absolute left-3 rounded px-1"
          style={{
            bottom: padding.bottom + 6,
            backgroundColor: addAlpha(landColor, 0.8),
            pointerEvents: 'none',
          }}
        >
          <Text variant="micro" weight="regular" color="text-secondary" maxFontSizeMultiplier={1.2}>
            {mapCredit}
          </Text>
        </View>
      )}
    </View>
  );
}
