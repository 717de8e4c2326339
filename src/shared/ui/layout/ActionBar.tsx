import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { joinSpoken } from '@/shared/lib';

import { Text } from '../primitives/Text';
import { useBottomClearance } from './useBottomClearance';
import { MAX_PINNED_FONT_SCALE } from './useIsLargeText';

interface ActionBarProps {
  children: ReactNode;
  summary?: { label: string; spokenLabel?: string; value: string };
}

export function ActionBar({ children, summary }: ActionBarProps): ReactElement {
  const bottomClearance = useBottomClearance();
  return (
    <View
      className="gap-2 border-t border-border bg-surface px-4 pt-3"
      style={{ paddingBottom: Math.max(bottomClearance, 8) + 4 }}
    >
      {summary && (
        <View
          accessible
          aria-label={summary.spokenLabel && joinSpoken([summary.spokenLabel, summary.value])}
          className="flex-row items-center gap-3"
        >
          <Text
            variant="caption"
            color="text-secondary"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            className="flex-1"
          >
            {summary.label}
          </Text>
          <Text variant="title" isTabular>
            {summary.value}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}
