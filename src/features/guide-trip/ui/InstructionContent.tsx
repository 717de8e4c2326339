import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/shared/ui';

const SIZES = {
  large: { iconSize: 40, titleVariant: 'title', detailVariant: 'body' },
  small: { iconSize: 28, titleVariant: 'heading', detailVariant: 'caption' },
} as const;

// A countdown changes one line at a time.
const MemoizedIcon = memo(Icon);
const MemoizedText = memo(Text);

interface InstructionContentProps {
  icon: IconName;
  title: string;
  detail: string;
  color: string;
  size: keyof typeof SIZES;
}

/** The children of a row. */
export function InstructionContent({
  icon,
  title,
  detail,
  color,
  size,
}: InstructionContentProps): ReactElement {
  const { iconSize, titleVariant, detailVariant } = SIZES[size];
  return (
    <>
      <MemoizedIcon name={icon} size={iconSize} customColor={color} />
      <View className="flex-1">
        <MemoizedText variant={titleVariant} customColor={color} numberOfLines={3}>
          {title}
        </MemoizedText>
        <MemoizedText
          variant={detailVariant}
          customColor={color}
          maxFontSizeMultiplier={1.5}
          numberOfLines={3}
        >
          {detail}
        </MemoizedText>
      </View>
    </>
  );
}
