import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  clearRecentLocations,
  useRecentLocationsStore,
  type RecentLocation,
} from '@/entities/location';
import { useRegion } from '@/shared/api';
import { EmptyState, IconCircle, ListCard, ListRow, SectionHeader } from '@/shared/ui';

interface RecentLocationsProps {
  onSelect: (location: RecentLocation) => void;
}

export function RecentLocations({ onSelect }: RecentLocationsProps): ReactElement {
  const { t } = useTranslation('plan');
  const region = useRegion();
  const locations = useRecentLocationsStore((state) => state.locations);

  if (locations.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={t('search.introTitle', { region: region.name })}
        message={t('search.introMessage')}
      />
    );
  }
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
