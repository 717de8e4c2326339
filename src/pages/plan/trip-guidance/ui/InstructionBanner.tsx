import { useIsFocused } from '@react-navigation/native';
import tokens from '@vialo/design-tokens/tokens.json';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InstructionContent } from '@/features/guide-trip';
import { joinSpoken, triggerHaptic } from '@/shared/lib';
import { useTheme } from '@/shared/ui';

import { useBannerContent } from '../model/useBannerContent';

interface InstructionBannerProps {
  onHeightChange: (height: number) => void;
}

export function InstructionBanner({ onHeightChange }: InstructionBannerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { shadows } = useTheme();
  const { instruction, spokenInstruction, fillColor, textColor } = useBannerContent();
  const kind = instruction?.kind;
  const announcement = spokenInstruction?.title;
  // The offline banner replaces the top inset, and is then the view behind the status bar.
  const isBehindStatusBar = insets.top > 0;

  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  useEffect(() => {
    if (kind === 'alight') triggerHaptic('warning');
    if (kind === 'arrive') triggerHaptic('success');
  }, [kind]);

  return (
    <View onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
      {isBehindStatusBar && isFocused && (
        <StatusBar style={textColor === tokens.colors.light.text ? 'dark' : 'light'} />
      )}
      <View
        accessible
        role="heading"
        aria-label={joinSpoken([announcement, spokenInstruction?.detail])}
        className={`flex-row items-center gap-3.5 ${isBehindStatusBar ? 'rounded-b-sheet px-5 pb-5' : 'mx-4 mt-3 rounded-card px-4 pb-3'}`}
        style={{
          paddingTop: insets.top + 12,
          backgroundColor: fillColor,
          boxShadow: shadows.floating,
        }}
      >
        {instruction && <InstructionContent {...instruction} size="large" color={textColor} />}
      </View>
    </View>
  );
}
