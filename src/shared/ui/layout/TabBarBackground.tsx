import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { addAlpha } from '@/shared/lib';

import { useTheme } from '../theme/theme';

/** Translucent on iOS only: by default expo-blur does not blur on Android, so text shows through. */
export function TabBarBackground(): ReactElement {
  const { scheme, colors } = useTheme();
  const hasBlur = Platform.OS === 'ios';
  // A shadow is invisible in the dark theme, so a lighter fill separates the bar from cards.
  const fillColor = scheme === 'dark' ? colors['surface-muted'] : colors.surface;
  return (
    <View className="absolute inset-0 overflow-hidden rounded-full">
      {hasBlur && <BlurView intensity={60} tint={scheme} style={StyleSheet.absoluteFill} />}
      <View
        className="flex-1 rounded-full border border-border"
        style={{ backgroundColor: hasBlur ? addAlpha(fillColor, 0.8) : fillColor }}
      />
    </View>
  );
}

/** Fades the content below the tab bar, which would otherwise collide with the home indicator. */
export function TabBarScrim(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tab-bar-scrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.8" stopColor={colors.background} stopOpacity={0.9} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tab-bar-scrim)" />
      </Svg>
    </View>
  );
}
