import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Returns the props of a view whose `text` a screen reader speaks when it appears or changes.
 * iOS ignores `aria-live`, so it gets an announcement instead.
 */
export function useLiveRegion(text: string): { 'aria-live': 'polite' } {
  useEffect(() => {
    if (Platform.OS === 'ios' && text) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
  return { 'aria-live': 'polite' };
}
