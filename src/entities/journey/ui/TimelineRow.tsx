import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { joinSpoken } from '@/shared/lib';
import { Text, useTheme, type ColorName } from '@/shared/ui';

const TIME_COLUMN_WIDTH = 46;
const MAX_TIME_SCALE = 1.5;

interface RailProps {
  ringColor: string;
  /** The rail down to the next row. A solid rail has `ringColor`. */
  rail: 'solid' | 'dotted' | 'none';
}

function Rail({ ringColor, rail }: RailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="w-[18px] items-center">
      {rail === 'solid' && (
        <View className="absolute -bottom-1 top-4 w-1.5" style={{ backgroundColor: ringColor }} />
      )}
      {rail === 'dotted' && (
        <View className="absolute bottom-0 top-[22px] w-1 overflow-hidden">
          <Svg width="100%" height="100%">
            <Line
              x1={2}
              y1={2}
              x2={2}
              y2="100%"
              stroke={colors['text-secondary']}
              strokeOpacity={0.6}
              strokeWidth={4}
              strokeLinecap="round"
              strokeDasharray="0.1 8"
            />
          </Svg>
        </View>
      )}
      <View
        className="mt-0.5 h-[18px] w-[18px] rounded-full border-4 bg-surface"
        style={{ borderColor: ringColor }}
      />
    </View>
  );
}

interface TimelineRowProps extends RailProps {
  time: string;
  timeColor?: ColorName;
  /** Struck out below `time` when it differs from it. */
  scheduledTime?: string;
  title: string;
  badge?: ReactNode;
  spokenBadge?: string;
  children?: ReactNode;
}

export function TimelineRow({
  time,
  timeColor,
  scheduledTime = time,
  title,
  badge,
  spokenBadge,
  children,
  ...railProps
}: TimelineRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row gap-2.5">
      <View aria-hidden style={{ width: TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_TIME_SCALE) }}>
        <Text weight="semibold" color={timeColor} isTabular maxFontSizeMultiplier={MAX_TIME_SCALE}>
          {time}
        </Text>
        {scheduledTime !== time && (
          <Text
            variant="caption"
            color="text-secondary"
            isTabular
            maxFontSizeMultiplier={MAX_TIME_SCALE}
            className="line-through"
          >
            {scheduledTime}
          </Text>
        )}
      </View>
      <Rail {...railProps} />
      <View className="flex-1 pb-4">
        <View
          accessible
          aria-label={joinSpoken([time, title, spokenBadge])}
          className="flex-row flex-wrap items-start justify-between gap-x-2"
        >
          <Text weight="semibold" className="shrink">
            {title}
          </Text>
          {badge}
        </View>
        {children}
      </View>
    </View>
  );
}
