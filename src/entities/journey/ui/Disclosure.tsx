import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/shared/ui';

interface DisclosureProps {
  summary: string;
  spokenSummary: string;
  rows: { label: string; value: string }[];
}

/** A summary line that expands into a leg's intermediate stops or street directions. */
export function Disclosure({ summary, spokenSummary, rows }: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  if (rows.length === 0) {
    return (
      <Text aria-label={spokenSummary} variant="caption" color="text-secondary">
        {summary}
      </Text>
    );
  }
  return (
    <View>
      {/* The negative margin keeps a 44 pt touch target within the height of one text line. */}
      <Pressable
        role="button"
        aria-label={spokenSummary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-my-3 min-h-11 flex-row items-center gap-0.5 py-3 active:opacity-60"
      >
        <Text variant="caption" color="text-secondary" className="shrink">
          {summary}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="text-secondary" />
      </Pressable>
      {isExpanded &&
        rows.map(({ label, value }, index) => (
          <View key={index} accessible className="flex-row gap-3 pt-2">
            <Text variant="caption" className="flex-1">
              {label}
            </Text>
            <Text variant="caption" color="text-secondary" isTabular>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}
