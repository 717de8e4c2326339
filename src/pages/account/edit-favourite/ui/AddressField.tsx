import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePickLocation } from '@/entities/location';
import type { JourneyLocation } from '@/shared/api';
import { IconCircle, ListCard, ListRow, SectionHeader, Text } from '@/shared/ui';

interface AddressFieldProps {
  location: JourneyLocation;
  onChange: (location: JourneyLocation) => void;
}

export function AddressField({ location, onChange }: AddressFieldProps): ReactElement {
  const { t } = useTranslation('account');
  const pickLocation = usePickLocation();
  const title = t('editFavourite.address');
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        <ListRow
          leading={<IconCircle name="map-marker" />}
          title={location.label}
          trailing={
            <Text weight="semibold" color="brand">
              {t('editFavourite.changeAddress')}
            </Text>
          }
          onPress={() => pickLocation({ title, onPick: (picked) => onChange(picked) })}
        />
      </ListCard>
    </>
  );
}
