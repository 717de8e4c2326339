import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useState, type ReactElement } from 'react';

import { useRefetchAfterSignOut } from '@/shared/auth';
import { useNavigationTheme } from '@/shared/ui';

import { areas } from '../areas';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import { OfflineBannerLayout } from './OfflineBannerLayout';
import { PushRouter } from './PushRouter';
import { RootNavigator } from './RootNavigator';

export function AppNavigation({ initialState }: { initialState?: InitialState }): ReactElement {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  useRefetchAfterSignOut();

  function handleReady(): void {
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      onReady={handleReady}
    >
      <OfflineBannerLayout>
        <RootNavigator />
      </OfflineBannerLayout>
      {/* These may navigate as they mount, for example to the push that launched the app. */}
      {isReady && <PushRouter />}
      {isReady && areas.map(({ Effects }, index) => Effects && <Effects key={index} />)}
    </NavigationContainer>
  );
}
