import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { triggerHaptic } from '@/shared/lib';

import { Text } from '../primitives/Text';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A row with `label` at its start and the buttons at its end. */
export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation('ui');

  function changeValue(nextValue: number): void {
    triggerHaptic('selection');
    AccessibilityInfo.announceForAccessibility(`${label}, ${nextValue}`);
    onChange(nextValue);
  }

  return (
    <View className="flex-row items-center gap-1">
      <Text weight="semibold" className="flex-1">
        {label}
      </Text>
      <IconButton
        icon="minus"
        variant="tonal"
        label={t('action.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text
        variant="heading"
        isTabular
        aria-label={`${label}, ${value}`}
        className="min-w-8 text-center"
      >
        {value}
      </Text>
      <IconButton
        icon="plus"
        variant="tonal"
        label={t('action.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}
