import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { joinSpoken } from '@/shared/lib';
import { FadeInView, Icon, Text, Touchable } from '@/shared/ui';

interface DisclosureProps {
  summary: string;
  spokenSummary: string;
  /** Secondary text at the end of the summary line. */
  note?: string;
  rows: { label: string; value: string; spokenValue?: string }[];
}

/** A summary line that expands into a leg's intermediate stops or street directions. */
export function Disclosure({ summary, spokenSummary, note, rows }: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isExpandable = rows.length > 0;
  const spokenLabel = joinSpoken([spokenSummary, note]);
  const summaryLine = (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="shrink flex-row items-center gap-0.5">
        <Text variant="caption" color="text-secondary" className="shrink">
          {summary}
        </Text>
        {isExpandable && (
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="text-secondary"
          />
        )}
      </View>
      {note ? (
        <Text variant="caption" color="text-secondary" className="shrink">
          {note}
        </Text>
      ) : null}
    </View>
  );

  if (!isExpandable) {
    return (
      <View accessible aria-label={spokenLabel}>
        {summaryLine}
      </View>
    );
  }
  return (
    <View>
      {/* The negative margin keeps a 44 pt touch target within the height of one text line. */}
      <Touchable
        aria-label={spokenLabel}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-my-3 min-h-11 justify-center py-3"
      >
        {summaryLine}
      </Touchable>
      {isExpanded && (
        <FadeInView>
          {rows.map(({ label, value, spokenValue = value }, index) => (
            <View
              key={index}
              accessible
              aria-label={joinSpoken([label, spokenValue])}
              className="flex-row gap-3 pt-2"
            >
              <Text variant="caption" className="flex-1">
                {label}
              </Text>
              <Text variant="caption" color="text-secondary" isTabular>
                {value}
              </Text>
            </View>
          ))}
        </FadeInView>
      )}
    </View>
  );
}
