import { captureException } from '@sentry/react-native';
import { limitAsync } from 'es-toolkit';
import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import type { Display } from '@/shared/device';

const KEEP_AWAKE_TAG = 'full-brightness';

let originalBrightness: number | undefined;

async function maximizeBrightness(): Promise<void> {
  originalBrightness ??= await getBrightnessAsync();
  await setBrightnessAsync(1);
}

async function restoreBrightness(): Promise<void> {
  if (originalBrightness === undefined) return;
  // On Android, setting the original value would keep overriding adaptive brightness.
  if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
  else await setBrightnessAsync(originalBrightness);
  originalBrightness = undefined;
}

// Sequential, so that a restore cannot overtake the change that it reverts.
const enqueueChange = limitAsync(
  (change: () => Promise<void>) => change().catch((error) => void captureException(error)),
  1,
);

export const display: Display = {
  holdFullBrightness() {
    void enqueueChange(() => activateKeepAwakeAsync(KEEP_AWAKE_TAG));
    void enqueueChange(maximizeBrightness);
    // iOS brightness is system-wide, so it is restored as soon as the app becomes inactive.
    const subscription = AppState.addEventListener('change', (state) => {
      void enqueueChange(state === 'active' ? maximizeBrightness : restoreBrightness);
    });
    return () => {
      subscription.remove();
      void enqueueChange(restoreBrightness);
      void enqueueChange(() => deactivateKeepAwake(KEEP_AWAKE_TAG));
    };
  },
};
