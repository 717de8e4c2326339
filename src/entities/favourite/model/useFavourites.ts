import { useMutationState, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Favourite, FavouriteList } from '@/shared/api';
import { useIsSignedIn } from '@/shared/auth';
import { useLanguage } from '@/shared/i18n';

import { applyFavouriteChange, type FavouriteChange } from './favouriteChange';
import { favouritesQuery } from './favouritesQuery';
import { translateShortcutLabel } from './shortcuts';
import { MUTATION_KEY } from './useChangeFavourite';

/**
 * Returns the favourites with all unconfirmed changes applied. The cache holds confirmed data
 * only, so a failed change rolls back by leaving the pending state, and is never persisted.
 */
export function useFavourites(): { favourites: Favourite[]; query: UseQueryResult<FavouriteList> } {
  const language = useLanguage();
  const query = useQuery({ ...favouritesQuery, enabled: useIsSignedIn() });
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as FavouriteChange,
  });
  const favourites = pendingChanges
    .reduce(applyFavouriteChange, query.data?.favourites ?? [])
    .map((favourite) => translateShortcutLabel(favourite, language));
  return { favourites, query };
}
