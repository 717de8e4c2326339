import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import {
  TAB_NAMES,
  type AppRoutes,
  type ScreenRoutes,
  type TabName,
  type TabRoutes,
} from '@/shared/navigation';
import { FloatingTabBar } from '@/shared/ui';

import { screens as areaScreens } from '../areas';
import type { ScreenDefinition } from '../areas/appArea';

const Stack = createNativeStackNavigator<AppRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const SCREEN_OPTIONS = { headerShown: false };

function renderScreen<Name extends keyof ScreenRoutes>({
  name,
  component,
  options,
}: ScreenDefinition<Name>): ReactElement {
  return <Stack.Screen key={name} name={name} component={component} options={options} />;
}

/** Returns every screen, with a cross-fade as its transition when the system reduces motion. */
function useScreens(): ScreenDefinition[] {
  const isMotionReduced = useReducedMotion();
  if (!isMotionReduced) return areaScreens;
  return areaScreens.map((screen) => ({
    ...screen,
    options: { ...screen.options, animation: 'fade' },
  }));
}

function TabStack({ tabName }: { tabName: TabName }): ReactElement {
  const screens = useScreens();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {screens.filter((screen) => screen.name === tabName).map(renderScreen)}
      {screens.filter((screen) => screen.hasTabBar && screen.name !== tabName).map(renderScreen)}
    </Stack.Navigator>
  );
}

function Tabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <FloatingTabBar {...props} />}>
      {TAB_NAMES.map((tabName) => (
        <Tab.Screen key={tabName} name={`${tabName}Tab`} options={{ title: t(`tabs.${tabName}`) }}>
          {() => <TabStack tabName={tabName} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

/** Screens with a tab bar are registered here too, so that a full screen can open them. */
export function RootNavigator(): ReactElement {
  const screens = useScreens();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {screens
        .filter((screen) => TAB_NAMES.every((name) => name !== screen.name))
        .map(renderScreen)}
    </Stack.Navigator>
  );
}
