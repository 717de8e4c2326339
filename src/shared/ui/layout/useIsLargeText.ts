import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Limits captions that do not scroll, so that they leave room for the content. */
export const MAX_PINNED_FONT_SCALE = 1.5;

/** True when the system's text is so large that texts side by side must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
