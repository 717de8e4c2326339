import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRegion } from '@/shared/api';
import { triggerHaptic, useFormatters } from '@/shared/lib';
import { Text, useTheme } from '@/shared/ui';

interface WalkSliderProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function WalkSlider({ minutes, onChange }: WalkSliderProps): ReactElement {
  const { t } = useTranslation('plan');
  const { minWalkMin, maxWalkMin } = useRegion().limits;
  const { colors } = useTheme();
  const { formatDuration, formatSpokenDuration } = useFormatters();

  function changeMinutes(nextMinutes: number): void {
    if (nextMinutes === minutes) return;
    triggerHaptic('selection');
    onChange(nextMinutes);
  }

  return (
    <View>
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="heading" className="flex-1">
          {t('preferences.maxWalk')}
        </Text>
        <Text weight="semibold" color="brand">
          {formatDuration(minutes)}
        </Text>
      </View>
      <Slider
        // Slider passes its props straight to the native view, which ignores `aria-*`.
        accessibilityLabel={t('preferences.maxWalk')}
        accessibilityValue={{ text: formatSpokenDuration(minutes) }}
        value={minutes}
        minimumValue={minWalkMin}
        maximumValue={maxWalkMin}
        step={1}
        tapToSeek
        onValueChange={changeMinutes}
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors['border-strong']}
        thumbTintColor={colors.brand}
        style={{ height: 44 }}
      />
      <View aria-hidden className="-mt-1 flex-row justify-between">
        <Text variant="caption" color="text-secondary">
          {formatDuration(minWalkMin)}
        </Text>
        <Text variant="caption" color="text-secondary">
          {formatDuration(maxWalkMin)}
        </Text>
      </View>
    </View>
  );
}
