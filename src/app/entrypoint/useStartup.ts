import { captureException } from '@sentry/react-native';
import { useEffect, useState } from 'react';

import { configureApi } from '@/shared/api';
import { expireSession, requestSignIn, restoreSession } from '@/shared/auth';
import { useClockStore } from '@/shared/clock';
import { useSettingsStore } from '@/shared/config';
import type { SecureStorage } from '@/shared/device';
import { useAppFonts } from '@/shared/ui';

import { navigationRef } from '../navigation/navigationRef';

// Each step has a usable default, so a failure is reported and the app still starts.
async function loadStoredState(secureStorage: SecureStorage): Promise<void> {
  const results = await Promise.allSettled([
    restoreSession(secureStorage),
    useClockStore.persist.rehydrate(),
    useSettingsStore.persist.rehydrate(),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') captureException(result.reason);
  }
}

/** Configures the API client and loads fonts and stored state. Returns true when it has finished. */
export function useStartup(apiUrl: string, secureStorage: SecureStorage): boolean {
  const areFontsLoaded = useAppFonts();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    configureApi({
      apiUrl,
      onTokenRejected: () => void expireSession(secureStorage),
      renewSession: () => requestSignIn(navigationRef, 'account'),
    });
    void loadStoredState(secureStorage).then(() => setIsReady(true));
  }, [apiUrl, secureStorage]);
  return isReady && areFontsLoaded;
}
