import { useIsFocused } from '@react-navigation/native';
import tokens from '@vialo/design-tokens/tokens.json';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useInstructionText, useTripColors, type ActiveTrip } from '@/features/guide-trip';
import { joinSpoken, triggerHaptic } from '@/shared/lib';
import { Icon, Text, useTheme } from '@/shared/ui';

interface InstructionBannerProps {
  trip: ActiveTrip;
  onHeightChange: (height: number) => void;
}

export function InstructionBanner({ trip, onHeightChange }: InstructionBannerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { shadows } = useTheme();
  const { kind, icon, title, detail } = useInstructionText(trip);
  const spoken = useInstructionText(trip, { isSpoken: true });
  const { fillColor, textColor } = useTripColors(trip);
  // The offline banner replaces the top inset, and is then the view behind the status bar.
  const isBehindStatusBar = isFocused && insets.top > 0;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken.title);
  }, [spoken.title]);

  useEffect(() => {
    if (kind === 'alight') triggerHaptic('warning');
    if (kind === 'arrive') triggerHaptic('success');
  }, [kind]);

  return (
    <View
      accessible
      role="heading"
      aria-label={joinSpoken([spoken.title, spoken.detail])}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      className="flex-row items-center gap-3.5 rounded-b-sheet px-5 pb-5"
      style={{
        paddingTop: insets.top + 12,
        backgroundColor: fillColor,
        boxShadow: shadows.floating,
      }}
    >
      {isBehindStatusBar && (
        <StatusBar style={textColor === tokens.colors.light.text ? 'dark' : 'light'} />
      )}
      <Icon name={icon} size={40} customColor={textColor} />
      <View className="flex-1">
        <Text variant="title" customColor={textColor} numberOfLines={3}>
          {title}
        </Text>
        <Text customColor={textColor} maxFontSizeMultiplier={1.5} numberOfLines={3}>
          {detail}
        </Text>
      </View>
    </View>
  );
}
