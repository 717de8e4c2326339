import type { LinkingOptions } from '@react-navigation/native';

import { DEEP_LINK_PREFIX } from '@/shared/config';
import { TAB_NAMES, type AppRoutes } from '@/shared/navigation';

import { screens } from '../areas';

const tabPaths = Object.fromEntries(
  TAB_NAMES.map((name) => [`${name}Tab`, { screens: { [name]: name.toLowerCase() } }]),
);

const screenPaths = Object.fromEntries(
  screens
    .filter((screen) => screen.path && TAB_NAMES.every((name) => name !== screen.name))
    .map((screen) => [screen.name, screen.path]),
);

export const linking: LinkingOptions<AppRoutes> = {
  prefixes: [DEEP_LINK_PREFIX],
  config: {
    // Keeps the tabs under a screen that a link opens on a cold start, so that Back works.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: tabPaths }, ...screenPaths },
  },
};
