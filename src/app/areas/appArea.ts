import type { NavigationProp } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AppRoutes, ScreenProps, ScreenRoutes } from '@/shared/navigation';

export type ScreenDefinition<Names extends keyof ScreenRoutes = keyof ScreenRoutes> = {
  [Name in Names]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** Opens inside the current tab, under the tab bar, instead of covering it. */
    hasTabBar?: boolean;
    /** For a screen that says itself that it works offline. */
    hidesOfflineBanner?: boolean;
    /** The deep link pattern after `vialo://`, such as `stops/:stopId`. */
    path?: string;
    options?: NativeStackNavigationOptions;
  };
}[Names];

export interface AppArea {
  screens: ScreenDefinition[];
  /** Mounted once for work that belongs to no screen, such as synchronisation. */
  Effects?: ComponentType;
  /** Called for every tapped notification; navigates when `data` belongs to this area. */
  openPush?: (
    data: Record<string, unknown>,
    navigation: Pick<NavigationProp<AppRoutes>, 'navigate'>,
  ) => void;
}
