import '../../../global.css';

import type { InitialState } from '@react-navigation/native';
import { captureException } from '@sentry/react-native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DeviceServicesContext, type DeviceServices } from '@/shared/device';
import { ThemeProvider, ToastHost } from '@/shared/ui';

import { AppNavigation } from '../navigation/AppNavigation';
import { CrashScreen } from './CrashScreen';
import { queryClient } from './queryClient';
import { createPersistOptions } from './queryPersistence';
import { RegionProvider } from './RegionProvider';
import { useLanguageSetting } from './useLanguageSetting';
import { useConnectivityMonitor } from './useConnectivityMonitor';
import { useStartup } from './useStartup';

void preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  deviceServices: DeviceServices;
  initialNavigationState?: InitialState;
}

export function App({
  apiUrl,
  deviceServices,
  initialNavigationState,
}: AppProps): ReactElement | null {
  const { SafeAreaProvider, network, secureStorage } = deviceServices;
  const [persistOptions] = useState(createPersistOptions);
  const isReady = useStartup(apiUrl, secureStorage);
  useLanguageSetting();
  useConnectivityMonitor(network);

  if (!isReady) return null;
  return (
    <DeviceServicesContext value={deviceServices}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={(error) => captureException(error)}
                >
                  <RegionProvider>
                    <AppNavigation initialState={initialNavigationState} />
                  </RegionProvider>
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PersistQueryClientProvider>
    </DeviceServicesContext>
  );
}
