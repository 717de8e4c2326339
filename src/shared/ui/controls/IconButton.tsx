import type { ReactElement } from 'react';

import { Icon, type IconName } from '../primitives/Icon';
import { useTheme, type ColorProps } from '../theme/theme';
import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  plain: '',
  floating: 'border border-border bg-surface',
  surface: 'bg-surface',
  tonal: 'bg-brand-subtle',
};

interface IconButtonProps extends ColorProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'tonal' ? 'brand' : 'text',
  customColor,
  isSelected,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { shadows } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${VARIANT_CLASSES[variant]} ${isDisabled ? 'opacity-40' : ''}`}
      style={variant === 'floating' && { boxShadow: shadows.floating }}
    >
      <Icon name={icon} size={24} color={color} customColor={customColor} />
    </Touchable>
  );
}
