import type { LinkingOptions } from '@react-navigation/native';

import { DEEP_LINK_PREFIX } from '@/shared/config';
import { TAB_NAMES, type AppRoutes } from '@/shared/navigation';

import { screens } from '../areas';
import type { ScreenDefinition } from '../areas/appArea';

function getPaths(definitions: ScreenDefinition[]): Record<string, string> {
  return Object.fromEntries(definitions.flatMap(({ name, path }) => (path ? [[name, path]] : [])));
}

const fullScreenPaths = getPaths(screens.filter((screen) => !screen.hasTabBar));
const tabScreenPaths = getPaths(screens.filter((screen) => screen.hasTabBar));

// A path can belong to one navigator only, so a linked screen with a tab bar opens in the Plan tab.
const tabPaths = Object.fromEntries(
  TAB_NAMES.map((name) => [
    `${name}Tab`,
    {
      initialRouteName: name,
      screens: { [name]: name.toLowerCase(), ...(name === 'Plan' && tabScreenPaths) },
    },
  ]),
);

export const linking: LinkingOptions<AppRoutes> = {
  prefixes: [DEEP_LINK_PREFIX],
  config: {
    // Keeps the tabs under a screen that a link opens on a cold start, so that Back works.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: tabPaths }, ...fullScreenPaths },
  },
};
