import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { triggerHaptic } from '@/shared/lib';

import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { Touchable } from './Touchable';

const THUMB_STYLE = { position: 'absolute', top: 0, bottom: 0, padding: 3 } as const;

function Thumb({ index, segmentCount }: { index: number; segmentCount: number }): ReactElement {
  const { scheme, shadows } = useTheme();
  const widthPercent = 100 / segmentCount;
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(`${index * widthPercent}%` as const, { duration: 180 }),
  }));
  return (
    <Animated.View style={[THUMB_STYLE, { width: `${widthPercent}%` }, positionStyle]}>
      {/* The thumb is lighter than its track in both colour schemes. */}
      <View
        className={`flex-1 rounded-[9px] ${scheme === 'dark' ? 'bg-border-strong' : 'bg-surface'}`}
        style={{ boxShadow: shadows.card }}
      />
    </Animated.View>
  );
}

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
  const { scheme } = useTheme();
  const selectedIndex = options.findIndex((option) => option.value === value);

  function selectValue(nextValue: Value): void {
    triggerHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View
      role="tablist"
      className={`flex-row rounded-control ${scheme === 'dark' ? 'bg-surface-muted' : 'bg-border'}`}
    >
      {selectedIndex >= 0 && <Thumb index={selectedIndex} segmentCount={options.length} />}
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={index === selectedIndex}
          onPress={() => selectValue(option.value)}
          className="min-h-11 flex-1 justify-center px-2 py-2"
        >
          <Text
            weight="semibold"
            color={index === selectedIndex ? 'text' : 'text-secondary'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            className="text-center"
            style={{ fontSize: 14, lineHeight: 18 }}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
