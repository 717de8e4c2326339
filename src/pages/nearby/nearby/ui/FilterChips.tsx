import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { NearbyKind } from '@/shared/api';
import { Chip, type IconName } from '@/shared/ui';

import { toggleKind, useLayersStore } from '../model/layersStore';

const FILTERS: { kind: NearbyKind; icon: IconName }[] = [
  { kind: 'stop', icon: 'bus' },
  { kind: 'bike_station', icon: 'bike' },
  { kind: 'car_park', icon: 'parking' },
  { kind: 'park_and_ride', icon: 'train-car' },
  { kind: 'car_station', icon: 'car-key' },
  { kind: 'poi', icon: 'star' },
];

/** Every chip is shown until `availableKinds` is known. */
export function FilterChips({ availableKinds }: { availableKinds?: NearbyKind[] }): ReactElement {
  const { t } = useTranslation('live');
  const insets = useSafeAreaInsets();
  const selectedKinds = useLayersStore((state) => state.kinds);
  const filters = FILTERS.filter(({ kind }) => availableKinds?.includes(kind) ?? true);

  return (
    <View className="absolute inset-x-0" style={{ top: insets.top }}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2 px-4 py-2">
          {filters.map(({ kind, icon }) => (
            <Chip
              key={kind}
              isFloating
              icon={icon}
              label={t(`nearby.filter.${kind}`)}
              isSelected={selectedKinds.includes(kind)}
              onPress={() => toggleKind(kind)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
