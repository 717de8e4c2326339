import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '@/shared/lib';

import { TONES, type Tone } from '../theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5 ${backgroundClass}`}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        className="shrink"
        style={{ fontSize: 12 }}
      >
        {label}
      </Text>
    </View>
  );
}

export function getDelayTone(delayMinutes: number): 'success' | 'warning' | 'brand' {
  if (delayMinutes === 0) return 'success';
  return delayMinutes > 0 ? 'warning' : 'brand';
}

/** Render it only for live data: without live data, "on time" is unknown. */
export function DelayBadge({ delayMinutes }: { delayMinutes: number }): ReactElement {
  const { formatDelay } = useFormatters();
  return <Badge label={formatDelay(delayMinutes)} tone={getDelayTone(delayMinutes)} />;
}
