import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePlanActions } from '@/features/plan-from-place';
import { FavouriteStar } from '@/features/toggle-favourite';
import type { StopDetail } from '@/shared/api';
import { Chip, IconButton, NavigationHeader, useIsLargeText } from '@/shared/ui';

export function StopHeader({ stop }: { stop: StopDetail }): ReactElement {
  const { planTo, planFrom } = usePlanActions(stop);
  const PlanButton = useIsLargeText() ? IconButton : Chip;
  return (
    <NavigationHeader
      trailing={<FavouriteStar favourite={{ kind: 'stop', refId: stop.id, label: stop.name }} />}
    >
      <View className="flex-row flex-wrap justify-end gap-x-1.5">
        <PlanButton {...planFrom} icon="map-marker-right" />
        <PlanButton {...planTo} icon="directions" />
      </View>
    </NavigationHeader>
  );
}
