import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextButton, type Action } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TONES, type Tone } from '../theme/tones';
import { LIVE_REGION_PROPS } from './useLiveRegion';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  brand: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-octagon-outline',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Makes the whole notice a button. Exclusive with `action`. */
  onPress?: () => void;
  action?: Action;
}

export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  onPress,
  action,
}: NoticeProps): ReactElement {
  const { color, backgroundClass } = TONES[tone];
  const className = `min-h-11 flex-row gap-2.5 rounded-control px-3 py-2.5 ${action ? 'items-start' : 'items-center'} ${backgroundClass}`;
  const content = (
    <>
      <Icon name={icon} color={color} />
      <View className="flex-1">
        <Text weight="semibold" color={color}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        ) : null}
        {action && (
          <TextButton
            {...action}
            color={tone === 'neutral' ? 'brand' : color}
            className="-mb-2 self-start"
          />
        )}
      </View>
    </>
  );

  if (!onPress)
    return (
      <View {...LIVE_REGION_PROPS} className={className}>
        {content}
      </View>
    );
  return (
    <Touchable feedback="scale" onPress={onPress} className={className}>
      {content}
      <Icon name="chevron-right" color={color} />
    </Touchable>
  );
}
