import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  clearRecentLocations,
  useRecentLocationsStore,
  type RecentLocation,
} from '@/entities/location';
import { IconCircle, ListCard, ListRow, SectionHeader } from '@/shared/ui';

interface RecentLocationsProps {
  onSelect: (location: RecentLocation) => void;
  /** Rendered when there is no recent location. */
  fallback?: ReactElement;
}

export function RecentLocations({
  onSelect,
  fallback,
}: RecentLocationsProps): ReactElement | undefined {
  const { t } = useTranslation('plan');
  const locations = useRecentLocationsStore((state) => state.locations);

  if (locations.length === 0) return fallback;
  return (
    <>
      <SectionHeader
        title={t('search.recent')}
        action={{ label: t('form.clear'), onPress: clearRecentLocations }}
      />
      <ListCard>
        {locations.map((location) => (
          <ListRow
            key={location.id}
            leading={<IconCircle name="history" color="text-secondary" />}
            title={location.label}
            subtitle={location.description}
            onPress={() => onSelect(location)}
          />
        ))}
      </ListCard>
    </>
  );
}
