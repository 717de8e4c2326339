import type { BottomSheetBackgroundProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/theme';

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors, shadows } = useTheme();
  // The first shadow is an outline, which separates the sheet from a dark map.
  const boxShadow = `0px 0px 0px 1px ${colors.border}, ${shadows.floating}`;
  return <View className="rounded-t-sheet bg-surface" style={[style, { boxShadow }]} />;
}

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-10 rounded-full bg-border-strong" />
    </View>
  );
}

// By default the library exposes the whole sheet as one accessibility element, labelled in English.
export const SHEET_PROPS = {
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
} satisfies Partial<BottomSheetProps>;
