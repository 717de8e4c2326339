import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/shared/ui';

export function StopName({ name }: { name: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon name="map-marker-outline" size={14} color="text-secondary" />
      <Text variant="caption" color="text-secondary" className="shrink">
        {name}
      </Text>
    </View>
  );
}
