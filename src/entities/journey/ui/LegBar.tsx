import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getBadgeStyle, getModeIcon } from '@/entities/line/@x/journey';
import type { Leg } from '@/shared/api';
import { getReadableTextColor } from '@/shared/lib';
import { Icon, Text, useTheme } from '@/shared/ui';

import { getLegFill, getLegMinutes, isRide } from '../model/legs';

const MIN_VISIBLE_WALK_MINUTES = 2;

function LegSegment({ leg, isCompleted }: { leg: Leg; isCompleted: boolean }): ReactElement {
  const theme = useTheme();
  const { colors } = theme;
  const minutes = getLegMinutes(leg);
  const isFilled = isRide(leg) && !isCompleted;
  const fill = isFilled ? getLegFill(leg) : colors['surface-muted'];
  const textColor = isFilled ? getReadableTextColor(fill) : colors['text-secondary'];
  return (
    <View
      className="min-h-7 max-w-full flex-row items-center gap-0.5 rounded-lg pl-1 pr-1.5"
      style={[
        { flexGrow: minutes },
        isFilled ? getBadgeStyle(fill, theme) : { backgroundColor: fill },
      ]}
    >
      <Icon
        name={isCompleted ? 'check' : getModeIcon(leg.mode)}
        size={15}
        customColor={textColor}
      />
      <Text
        variant="caption"
        weight="bold"
        customColor={textColor}
        numberOfLines={1}
        className="max-w-28"
      >
        {leg.line ?? minutes}
      </Text>
    </View>
  );
}

interface LegBarProps {
  legs: Leg[];
  /** The legs before this index are drawn as completed. */
  currentLegIndex?: number;
}

/** Decorative. Each leg gets the width of its label plus a share proportional to its duration. */
export function LegBar({ legs, currentLegIndex = 0 }: LegBarProps): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-[3px]">
      {legs.map((leg, index) => {
        const isVisible =
          isRide(leg) || legs.length === 1 || getLegMinutes(leg) >= MIN_VISIBLE_WALK_MINUTES;
        return (
          isVisible && <LegSegment key={index} leg={leg} isCompleted={index < currentLegIndex} />
        );
      })}
    </View>
  );
}
