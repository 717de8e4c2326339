import type { ViewStyle } from 'react-native';

import { getContrastRatio } from '@/shared/lib';
import type { Theme } from '@/shared/ui';

import { getLineFill, getModeColor, type TravelMode } from './modes';

// A yellow line stays visible on white through its hue; a navy line on black does not.
const MIN_STROKE_CONTRAST = { light: 1.15, dark: 2.2 };
const MIN_FILL_CONTRAST = 1.15;

/** The colour of a line on a map or timeline: its own, unless the surface would hide it. */
export function getLineStroke(
  mode: TravelMode,
  lineColor: string | null | undefined,
  { scheme, colors }: Theme,
): string {
  const fill = getLineFill(mode, lineColor);
  const isVisible = getContrastRatio(fill, colors.surface) >= MIN_STROKE_CONTRAST[scheme];
  return isVisible ? fill : colors[getModeColor(mode)];
}

/** Outlines a badge whose `fill` is close to the surface's colour. */
export function getBadgeStyle(fill: string, { colors }: Theme): ViewStyle {
  const needsOutline = getContrastRatio(fill, colors.surface) < MIN_FILL_CONTRAST;
  return {
    backgroundColor: fill,
    borderColor: colors['border-strong'],
    borderWidth: needsOutline ? 1 : 0,
  };
}
