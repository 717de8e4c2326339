import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useLiveRegion } from './useLiveRegion';

it('announces each new text once on iOS, and leaves it to the live region on Android', () => {
  const { result, rerender } = renderHook(useLiveRegion, { initialProps: '' });

  ['Unlocking', 'Unlocking', 'Unlocked'].forEach((text) => rerender(text));

  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  expect(calls.map(([text]) => text)).toEqual(
    Platform.select({ ios: ['Unlocking', 'Unlocked'], android: [] }),
  );
  expect(result.current).toEqual({ accessibilityLiveRegion: 'polite', collapsable: false });
});
