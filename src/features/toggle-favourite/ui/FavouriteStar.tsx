import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findFavourite, useChangeFavourite, useFavourites } from '@/entities/favourite';
import type { NewFavouriteInput } from '@/shared/api';
import { triggerHaptic } from '@/shared/lib';
import { IconButton } from '@/shared/ui';

interface FavouriteStarProps {
  favourite: NewFavouriteInput;
  variant?: 'plain' | 'floating';
}

export function FavouriteStar({ favourite, variant }: FavouriteStarProps): ReactElement {
  const { t } = useTranslation('account');
  const { favourites } = useFavourites();
  const { changeFavourite } = useChangeFavourite();
  const isSaved = findFavourite(favourites, favourite) !== undefined;

  function toggleFavourite(): void {
    triggerHaptic('selection');
    changeFavourite({ type: isSaved ? 'remove' : 'save', favourite });
  }

  return (
    <IconButton
      icon={isSaved ? 'star' : 'star-outline'}
      color={isSaved ? 'star' : 'text'}
      label={t(isSaved ? 'favourites.remove' : 'favourites.add')}
      variant={variant}
      onPress={toggleFavourite}
    />
  );
}
