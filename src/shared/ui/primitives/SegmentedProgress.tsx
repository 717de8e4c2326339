import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '../theme/theme';

const MAX_SEGMENT_COUNT = 20;

interface SegmentedProgressProps {
  total: number;
  filled: number;
  color?: ColorName;
}

/** Decorative: adjacent text states the count. A large `total` is scaled to 20 segments. */
export function SegmentedProgress({
  total,
  filled,
  color = 'brand',
}: SegmentedProgressProps): ReactElement {
  const { colors } = useTheme();
  const segmentCount = Math.min(total, MAX_SEGMENT_COUNT);
  const filledCount = Math.ceil((filled * segmentCount) / total);
  return (
    <View aria-hidden className="flex-row gap-[3px]">
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          className="h-1.5 flex-1 rounded-full"
          style={{ backgroundColor: index < filledCount ? colors[color] : colors.border }}
        />
      ))}
    </View>
  );
}
