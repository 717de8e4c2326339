import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { triggerHaptic } from '@/shared/lib';

import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { TabBarBackground, TabBarScrim } from './TabBarBackground';

const TAB_ICONS: Record<string, { focused: IconName; unfocused: IconName }> = {
  PlanTab: { focused: 'directions', unfocused: 'directions' },
  NearbyTab: { focused: 'map-marker-radius', unfocused: 'map-marker-radius-outline' },
  TrafficTab: { focused: 'traffic-light', unfocused: 'traffic-light-outline' },
  WalletTab: { focused: 'wallet', unfocused: 'wallet-outline' },
  AccountTab: { focused: 'account-circle', unfocused: 'account-circle-outline' },
};

interface TabButtonProps {
  routeName: string;
  title: string | undefined;
  isFocused: boolean;
  onPress: () => void;
}

function TabButton({ routeName, title, isFocused, onPress }: TabButtonProps): ReactElement {
  const icons = TAB_ICONS[routeName];
  const color = isFocused ? 'brand' : 'text-secondary';
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isFocused}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      className={`h-[54px] flex-1 items-center justify-center rounded-full ${isFocused ? 'bg-brand-subtle' : 'bg-transparent'}`}
    >
      {icons && <Icon name={isFocused ? icons.focused : icons.unfocused} size={24} color={color} />}
      <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
    </Touchable>
  );
}

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { shadows } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route: (typeof state.routes)[number], isFocused: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (isFocused || event.defaultPrevented) return;
    triggerHaptic('selection');
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      className="absolute inset-x-0 bottom-0 px-4"
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, 12) }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <TabBarScrim />
      <View
        role="tablist"
        className="flex-row rounded-full p-1"
        style={{ boxShadow: shadows.floating }}
      >
        <TabBarBackground />
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeName={route.name}
            title={descriptors[route.key]?.options.title}
            isFocused={index === state.index}
            onPress={() => selectTab(route, index === state.index)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
});
