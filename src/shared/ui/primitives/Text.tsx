import tokens from '@vialo/design-tokens/tokens.json';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type ColorName, type ColorProps } from '../theme/theme';

type Variant = keyof typeof tokens.type;
type Weight = keyof typeof tokens.fonts;

// Large variants scale less than body text, as they do in iOS Dynamic Type and on Android 14.
const VARIANTS: Record<Variant, { weight: Weight; letterSpacing: number; maxScale: number }> = {
  hero: { weight: 'bold', letterSpacing: -0.7, maxScale: 1.4 },
  display: { weight: 'bold', letterSpacing: -0.5, maxScale: 1.5 },
  title: { weight: 'bold', letterSpacing: -0.3, maxScale: 1.6 },
  heading: { weight: 'bold', letterSpacing: -0.2, maxScale: 1.8 },
  body: { weight: 'regular', letterSpacing: -0.1, maxScale: 2 },
  caption: { weight: 'regular', letterSpacing: 0, maxScale: 2 },
  micro: { weight: 'semibold', letterSpacing: 0, maxScale: 2 },
};

interface TextProps extends NativeTextProps, ColorProps {
  variant?: Variant;
  weight?: Weight;
  /** Fixed-width digits, for times and prices. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  customColor,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={defaults.maxScale}
      style={[
        {
          color: customColor ?? colors[color],
          fontFamily: tokens.fonts[weight ?? defaults.weight],
          fontSize: tokens.type[variant].size,
          lineHeight: tokens.type[variant].lineHeight,
          letterSpacing: defaults.letterSpacing,
        },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}

interface SpanProps extends Pick<NativeTextProps, 'children' | 'className'> {
  weight?: Weight;
  color?: ColorName;
}

/** A run of text inside `Text` that inherits every style it does not set. */
export function Span({ weight, color, ...textProps }: SpanProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[weight && { fontFamily: tokens.fonts[weight] }, color && { color: colors[color] }]}
      {...textProps}
    />
  );
}
