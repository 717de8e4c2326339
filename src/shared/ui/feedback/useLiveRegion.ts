import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// `Text` does not map `aria-live`, and a flattened view has no children to announce.
export const LIVE_REGION_PROPS = { accessibilityLiveRegion: 'polite', collapsable: false } as const;

/**
 * Returns the props of a view whose `text` a screen reader speaks when it appears or changes.
 * iOS has no live regions, so it gets an announcement instead.
 */
export function useLiveRegion(text: string): typeof LIVE_REGION_PROPS {
  useEffect(() => {
    if (Platform.OS === 'ios' && text) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
  return LIVE_REGION_PROPS;
}
