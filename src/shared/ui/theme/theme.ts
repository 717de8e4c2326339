import tokens from '@vialo/design-tokens/tokens.json';
import { createContext, useContext } from 'react';

export type ColorName = keyof typeof tokens.colors.light;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  shadows: typeof tokens.shadows.light;
}

export interface ColorProps {
  color?: ColorName;
  /** A colour that is not a token, such as a line's colour. Overrides `color`. */
  customColor?: string;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: tokens.colors.light, shadows: tokens.shadows.light },
  dark: { scheme: 'dark', colors: tokens.colors.dark, shadows: tokens.shadows.dark },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
