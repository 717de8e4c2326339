import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/shared/ui';

/** Centres the content that is shown in place of the navigator. */
export function FallbackLayout({ children }: PropsWithChildren): ReactElement {
  useEffect(() => void hideSplashScreen(), []);
  return (
    <Screen>
      <View className="grow justify-center">{children}</View>
    </Screen>
  );
}
