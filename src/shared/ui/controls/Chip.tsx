import type { ReactElement } from 'react';
import { View } from 'react-native';

import { triggerHaptic } from '@/shared/lib';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When defined, the chip has `role` instead of being a button. */
  isSelected?: boolean;
  role?: 'checkbox' | 'radio';
  /** Adds a shadow, for use over a map. */
  isFloating?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = 'checkbox',
  isFloating = false,
  'aria-label': spokenLabel = label,
}: ChipProps): ReactElement {
  const { shadows } = useTheme();
  const isSelectable = isSelected !== undefined;
  const color = isSelected ? 'on-brand' : 'text';
  const borderClass = isFloating ? 'border-border' : 'border-border-strong';

  function handlePress(): void {
    if (isSelectable) triggerHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      feedback="scale"
      role={isSelectable ? role : 'button'}
      aria-label={spokenLabel}
      aria-checked={isSelected}
      onPress={handlePress}
      className="max-w-full py-[3px]"
    >
      <View
        className={`min-h-[38px] flex-row items-center gap-1.5 rounded-full border px-3.5 py-1 ${isSelected ? 'border-brand bg-brand' : `bg-surface ${borderClass}`}`}
        style={isFloating && { boxShadow: shadows.card }}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="caption" weight="semibold" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
