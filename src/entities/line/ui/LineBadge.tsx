import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getReadableTextColor } from '@/shared/lib';
import { Icon, Text, useTheme } from '@/shared/ui';

import { getBadgeStyle } from '../model/lineContrast';
import { getLineFill, getModeIcon, type TravelMode } from '../model/modes';
import { useLineLabel } from '../model/useLineLabel';

interface LineBadgeProps {
  mode: TravelMode;
  name: string | null;
  color?: string | null;
}

export function LineBadge({ mode, name, color }: LineBadgeProps): ReactElement {
  const getLineLabel = useLineLabel();
  const theme = useTheme();
  const fill = getLineFill(mode, color);
  const textColor = getReadableTextColor(fill);
  return (
    <View
      accessible
      role="img"
      aria-label={getLineLabel(mode, name)}
      className="min-h-6 max-w-36 flex-row items-center gap-[3px] rounded-[7px] px-1.5"
      style={getBadgeStyle(fill, theme)}
    >
      <Icon name={getModeIcon(mode)} size={14} customColor={textColor} />
      {name ? (
        <Text
          variant="caption"
          weight="bold"
          customColor={textColor}
          numberOfLines={1}
          className="shrink"
        >
          {name}
        </Text>
      ) : null}
    </View>
  );
}
