import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { addAlpha } from '@/shared/lib';

import { useTheme, type ColorName, type ColorProps } from '../theme/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps extends ColorProps {
  name: IconName;
  size?: number;
}

/** Decorative: the enclosing control or row carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text', customColor }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={customColor ?? colors[color]}
    />
  );
}

export function IconCircle({
  name,
  size = 40,
  color = 'brand',
  customColor,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const iconColor = customColor ?? colors[color];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: addAlpha(iconColor, 0.13) }}
    >
      <Icon name={name} size={size / 2} customColor={iconColor} />
    </View>
  );
}

export function LiveIcon({ color = 'success' }: { color?: ColorName }): ReactElement {
  return <Icon name="rss" size={13} color={color} />;
}

export function Spinner({ color = 'brand' }: { color?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} />;
}
