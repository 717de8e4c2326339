import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/**
 * Returns true while the app is in the foreground and the enclosing screen is focused.
 * Outside a screen (a modal sheet's portal, an area's effects), only the app state counts.
 */
export function useIsScreenActive(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const appStateSubscription = AppState.addEventListener('change', onChange);
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        appStateSubscription.remove();
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background' && (navigation?.isFocused() ?? true),
  );
}
