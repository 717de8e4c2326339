import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../primitives/Text';

/** A label with its value at the end of the row, or below it when both do not fit. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <Text variant="caption" color="text-secondary" className="shrink">
        {label}
      </Text>
      <Text weight="semibold" className="shrink">
        {value}
      </Text>
    </View>
  );
}
