import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FavouriteRow, useFavourites } from '@/entities/favourite';
import type { JourneyLocation } from '@/shared/api';
import { foldText } from '@/shared/lib';
import { ListCard, SectionHeader } from '@/shared/ui';

const MAX_ROW_COUNT = 5;

function normalizeText(text: string): string {
  return foldText(text).replace(/[\s'’-]/g, '');
}

interface FavouriteLocationsProps {
  query: string;
  onSelect: (location: JourneyLocation) => void;
}

/** Lists the favourite places, then stops, whose name contains `query`. */
export function FavouriteLocations({
  query,
  onSelect,
}: FavouriteLocationsProps): ReactElement | null {
  const { t } = useTranslation('account');
  const { favourites } = useFavourites();
  const matches = ['place', 'stop']
    .flatMap((kind) => favourites.filter((favourite) => favourite.kind === kind))
    .filter(({ label, to }) => to && normalizeText(label).includes(normalizeText(query)))
    .slice(0, MAX_ROW_COUNT);

  if (matches.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('favourites.title')} />
      <ListCard>
        {matches.map((favourite) => (
          <FavouriteRow
            key={favourite.id}
            favourite={favourite}
            onPress={() => favourite.to && onSelect(favourite.to)}
          />
        ))}
      </ListCard>
    </>
  );
}
