import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { triggerHaptic } from '@/shared/lib';

import { ListRow, type RowContentProps } from '../layout/ListRow';
import { Icon } from '../primitives/Icon';
import { THEMES } from '../theme/theme';

const THUMB_STYLE = {
  width: 24,
  height: 24,
  borderRadius: 12,
  backgroundColor: THEMES.light.colors.surface,
};
const THUMB_TRAVEL = 20;

function SwitchIndicator({
  isOn,
  isDisabled,
}: Pick<SwitchRowProps, 'isOn' | 'isDisabled'>): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View
      className={`w-12 rounded-full p-0.5 ${isOn ? 'bg-brand' : 'bg-border-strong'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Animated.View style={[THUMB_STYLE, positionStyle]} />
    </View>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one touch target with one accessibility label. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  function toggleSwitch(): void {
    triggerHaptic('selection');
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={toggleSwitch}
      trailing={<SwitchIndicator isOn={isOn} isDisabled={rowProps.isDisabled} />}
    />
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...rowProps }: RadioRowProps): ReactElement {
  const enabledColor = isSelected ? 'brand' : 'text-secondary';

  function selectRow(): void {
    triggerHaptic('selection');
    onPress();
  }

  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={selectRow}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={rowProps.isDisabled ? 'border-strong' : enabledColor}
        />
      }
    />
  );
}
