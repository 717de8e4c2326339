import type { ReactElement } from 'react';

import { Icon, Spinner, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/theme';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

const APPEARANCES = {
  primary: { className: 'bg-brand', color: 'on-brand' },
  secondary: { className: 'border border-border-strong bg-surface', color: 'text' },
  tonal: { className: 'bg-brand-subtle', color: 'brand' },
  danger: { className: 'bg-danger-subtle', color: 'danger' },
  disabled: { className: 'bg-border', color: 'text-secondary' },
} as const;

const SIZE_CLASSES = { regular: 'min-h-[52px]', small: 'min-h-11' };

interface ButtonProps extends Action {
  variant?: Exclude<keyof typeof APPEARANCES, 'disabled'>;
  size?: keyof typeof SIZE_CLASSES;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isPending = false,
  isDisabled = false,
  className = '',
  'aria-label': spokenLabel = label,
}: ButtonProps): ReactElement {
  const appearance = APPEARANCES[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      feedback="scale"
      aria-label={spokenLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${SIZE_CLASSES[size]} ${appearance.className} ${className}`}
    >
      {isPending && <Spinner color={appearance.color} />}
      {icon && !isPending && <Icon name={icon} color={appearance.color} />}
      <Text
        weight="semibold"
        color={appearance.color}
        className="shrink text-center"
        style={size === 'regular' && { fontSize: 16 }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface TextButtonProps extends Action {
  color?: ColorName;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'brand',
  isPending = false,
  isDisabled = false,
  className = '',
  'aria-label': spokenLabel = label,
}: TextButtonProps): ReactElement {
  const contentColor = isDisabled ? 'text-secondary' : color;
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1 ${className}`}
    >
      {isPending && <Spinner color={contentColor} />}
      {icon && !isPending && <Icon name={icon} size={18} color={contentColor} />}
      <Text weight="semibold" color={contentColor} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
