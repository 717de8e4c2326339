import type { Theme as NavigationTheme } from '@react-navigation/native';
import tokens from '@vialo/design-tokens/tokens.json';
import { useMemo } from 'react';

import { useTheme } from './theme';

const FONTS: NavigationTheme['fonts'] = {
  regular: { fontFamily: tokens.fonts.regular, fontWeight: 'normal' },
  medium: { fontFamily: tokens.fonts.semibold, fontWeight: 'normal' },
  bold: { fontFamily: tokens.fonts.bold, fontWeight: 'normal' },
  heavy: { fontFamily: tokens.fonts.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: FONTS,
      colors: {
        primary: colors.brand,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [scheme, colors],
  );
}
