import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import {
  deleteFavourite,
  getErrorMessage,
  getListFavouritesQueryKey,
  saveFavourite,
  updateFavourite,
  useRegion,
  type Favourite,
  type FavouriteList,
} from '@/shared/api';
import { useRequireSignIn, useSessionStore } from '@/shared/auth';
import { showToast } from '@/shared/ui';

import { applyFavouriteChange, findFavourite, type FavouriteChange } from './favouriteChange';
import { favouritesQuery } from './favouritesQuery';
import { truncateLabel } from './truncateLabel';

export const MUTATION_KEY = ['changeFavourite'];

/** Returns the change as the server confirmed it. */
async function sendChange(
  change: FavouriteChange,
  existing: Favourite | undefined,
): Promise<FavouriteChange> {
  if (change.type === 'save') {
    // A guest may star something that their account has already saved under another label.
    const label = existing?.label ?? change.favourite.label;
    return { type: 'save', favourite: await saveFavourite({ ...change.favourite, label }) };
  }
  if (!existing) return change;
  if (change.type === 'remove') {
    await deleteFavourite(existing.id);
    return change;
  }
  const { id, kind, refId } = existing;
  const { label, lineFilters, to } = change.update;
  // An update cannot change the address, but saving under the same key replaces it.
  if (kind === 'place') await saveFavourite({ kind, refId, label, to });
  else await updateFavourite(id, { label, lineFilters });
  return change;
}

async function commitChange(queryClient: QueryClient, change: FavouriteChange): Promise<void> {
  const queryKey = getListFavouritesQueryKey();
  const { accountId } = useSessionStore.getState();
  const { favourites } = await queryClient.query({ ...favouritesQuery, staleTime: 'static' });
  const confirmedChange = await sendChange(change, findFavourite(favourites, change.favourite));
  if (accountId !== useSessionStore.getState().accountId) return;

  queryClient.setQueryData<FavouriteList>(queryKey, (list) => ({
    favourites: applyFavouriteChange(list?.favourites ?? [], confirmedChange),
  }));
  // Also cancels a list request that started before the change.
  void queryClient.invalidateQueries({
    predicate: (query) => String(query.queryKey[0]).startsWith(queryKey[0]),
  });
}

// A new favourite is named after its stop or address, which may exceed the limit.
function limitLabel(change: FavouriteChange, maxLength: number): FavouriteChange {
  if (change.type !== 'save') return change;
  const label = truncateLabel(change.favourite.label, maxLength);
  return { type: 'save', favourite: { ...change.favourite, label } };
}

interface FavouriteMutation {
  /** Signs the user in first when necessary, and reports a failure in a toast. */
  changeFavourite: (change: FavouriteChange, onSuccess?: () => void) => void;
  isPending: boolean;
}

export function useChangeFavourite(): FavouriteMutation {
  const queryClient = useQueryClient();
  const requireSignIn = useRequireSignIn();
  const { maxFavouriteLabelLength } = useRegion().limits;
  const { mutate, isPending } = useMutation({
    mutationKey: MUTATION_KEY,
    // A scope sends the changes one at a time, so a removal finds the ID of the preceding save.
    scope: { id: 'favourites' },
    mutationFn: (change: FavouriteChange) =>
      commitChange(queryClient, limitLabel(change, maxFavouriteLabelLength)),
    onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
  });

  function changeFavourite(change: FavouriteChange, onSuccess?: () => void): void {
    requireSignIn('favourite', () => mutate(change, { onSuccess }));
  }

  return { changeFavourite, isPending };
}
