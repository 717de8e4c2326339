import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LineSummary } from '@/shared/api';
import { Text } from '@/shared/ui';

import { LineBadge } from './LineBadge';

interface LineBadgeListProps {
  lines: LineSummary[];
  maxCount: number;
  /** For when `lines` holds only the first of them. */
  totalCount?: number;
}

export function LineBadgeList({
  lines,
  maxCount,
  totalCount = lines.length,
}: LineBadgeListProps): ReactElement {
  const hiddenCount = totalCount - maxCount;
  return (
    <View className="shrink flex-row flex-wrap items-center gap-1">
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
