import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { triggerHaptic } from '@/shared/lib';
import { Icon, IconButton, Touchable, useTheme } from '@/shared/ui';

import { toggleCyclePaths, useLayersStore } from '../model/layersStore';

interface MapButtonsProps {
  bottom: number;
  hasPosition: boolean;
  onRecenter: () => void;
}

export function MapButtons({ bottom, hasPosition, onRecenter }: MapButtonsProps): ReactElement {
  const { t } = useTranslation('live');
  const { colors, shadows } = useTheme();
  const showsCyclePaths = useLayersStore((state) => state.showsCyclePaths);

  return (
    <View className="absolute right-4 mb-3 gap-2.5" style={{ bottom }}>
      <Touchable
        role="switch"
        aria-label={t('nearby.cyclePaths')}
        aria-checked={showsCyclePaths}
        onPress={() => {
          triggerHaptic('selection');
          toggleCyclePaths();
        }}
        className="h-11 w-11 items-center justify-center rounded-full border border-border"
        style={{
          backgroundColor: colors[showsCyclePaths ? 'mode-bike' : 'surface'],
          boxShadow: shadows.floating,
        }}
      >
        <Icon name="bike" size={24} color={showsCyclePaths ? 'surface' : 'text'} />
      </Touchable>
      <IconButton
        variant="floating"
        icon={hasPosition ? 'crosshairs-gps' : 'crosshairs'}
        label={t(hasPosition ? 'nearby.recenter' : 'nearby.showCityCenter')}
        onPress={onRecenter}
      />
    </View>
  );
}
