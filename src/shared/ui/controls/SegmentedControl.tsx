import type { ReactElement } from 'react';
import { View } from 'react-native';

import { triggerHaptic } from '@/shared/lib';

import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { scheme, colors, shadows } = useTheme();
  // The selected segment is lighter than its track in both colour schemes.
  const trackColor = scheme === 'dark' ? colors['surface-muted'] : colors.border;
  const selectedStyle = {
    backgroundColor: scheme === 'dark' ? colors['border-strong'] : colors.surface,
    boxShadow: shadows.card,
  };

  function selectValue(nextValue: Value): void {
    triggerHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View
      role="tablist"
      className="flex-row rounded-control"
      style={{ backgroundColor: trackColor }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            className="min-h-11 flex-1 p-[3px]"
          >
            <View
              className="grow justify-center rounded-[9px] px-1.5 py-1"
              style={isSelected && selectedStyle}
            >
              <Text
                weight="semibold"
                color={isSelected ? 'text' : 'text-secondary'}
                numberOfLines={2}
                className="text-center"
                style={{ fontSize: 14, lineHeight: 18 }}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
