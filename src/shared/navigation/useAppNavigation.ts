import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { AppRoutes, TabName } from './appRoutes';

type OpenTab = <Name extends TabName>(name: Name, params?: AppRoutes[Name]) => void;

export function useAppNavigation(): NativeStackNavigationProp<AppRoutes> {
  return useNavigation<NativeStackNavigationProp<AppRoutes>>();
}

/** Returns a function that closes every full screen and shows the first screen of a tab. */
export function useOpenTab(): OpenTab {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      const tabParams = { screen: `${name}Tab`, params: { screen: name, params, pop: true } };
      navigation.dispatch(CommonActions.navigate('Tabs', tabParams, { pop: true }));
    },
    [navigation],
  );
}
