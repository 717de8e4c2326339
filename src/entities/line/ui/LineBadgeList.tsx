import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LineSummary } from '@/shared/api';
import { Text } from '@/shared/ui';

import { LineBadge } from './LineBadge';

interface LineBadgeListProps {
  lines: LineSummary[];
  maxCount: number;
}

export function LineBadgeList({ lines, maxCount }: LineBadgeListProps): ReactElement {
  const hiddenCount = lines.length - maxCount;
  return (
    <View className="flex-row flex-wrap items-center gap-1">
      {lines.slice(0, maxCount).map((line) => (
        <LineBadge key={line.id} mode={line.mode} name={line.shortName} color={line.color} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" weight="semibold" color="text-secondary">
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}
