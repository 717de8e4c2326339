import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme, vars } from 'nativewind';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';

import { useSettingsStore } from '@/shared/config';

import { ThemeContext, THEMES, useTheme } from './theme';

/** Defines the variables behind Tailwind's colour classes. Each root view needs one. */
export function ThemeVariables({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const variables = useMemo(() => {
    const entries = Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]);
    return vars(Object.fromEntries(entries));
  }, [colors]);

  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];

  // Native views, such as the keyboard and the date picker, follow this setting.
  useEffect(() => colorScheme.set(preference), [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeVariables>{children}</ThemeVariables>
    </ThemeContext>
  );
}
