import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinSpoken } from '@/shared/lib';
import { Text } from '@/shared/ui';

interface FigureTileProps {
  value: string;
  label: string;
  spokenValue?: string;
  spokenLabel?: string;
}

export function FigureTile({
  value,
  label,
  spokenValue = value,
  spokenLabel = label,
}: FigureTileProps): ReactElement {
  return (
    <View
      accessible
      aria-label={joinSpoken([spokenLabel, spokenValue])}
      className="flex-1 rounded-control bg-surface-muted py-2.5 pl-3 pr-0.5"
    >
      <Text variant="title" isTabular>
        {value}
      </Text>
      <Text variant="caption" color="text-secondary">
        {label}
      </Text>
    </View>
  );
}
