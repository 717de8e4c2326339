import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Centres the content that is shown in place of the navigator. */
export function FallbackLayout({ children }: PropsWithChildren): ReactElement {
  useEffect(() => void hideSplashScreen(), []);
  return <View className="flex-1 justify-center bg-background">{children}</View>;
}
