import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import {
  deleteFavourite,
  getErrorMessage,
  getListFavouritesQueryKey,
  hasErrorCode,
  saveFavourite,
  updateFavourite,
  useRegion,
  type Favourite,
  type FavouriteList,
} from '@/shared/api';
import { useRequireSignIn, useSessionStore } from '@/shared/auth';
import { showToast } from '@/shared/ui';

import { applyFavouriteChange, findFavourite, type FavouriteChange } from './favouriteChange';
import { truncateLabel } from './truncateLabel';

export const MUTATION_KEY = ['changeFavourite'];

/** Returns the change as the server confirmed it. */
async function sendChange(
  favourites: Favourite[],
  change: FavouriteChange,
): Promise<FavouriteChange> {
  if (change.type === 'save')
    return { type: 'save', favourite: await saveFavourite(change.favourite) };
  const id = findFavourite(favourites, change.favourite)?.id;
  if (id)
    await (change.type === 'update' ? updateFavourite(id, change.update) : deleteFavourite(id));
  return change;
}

async function commitChange(queryClient: QueryClient, change: FavouriteChange): Promise<void> {
  const queryKey = getListFavouritesQueryKey();
  const getCachedFavourites = (): Favourite[] =>
    queryClient.getQueryData<FavouriteList>(queryKey)?.favourites ?? [];

  const { accountId } = useSessionStore.getState();
  const confirmedChange = await sendChange(getCachedFavourites(), change);
  if (accountId !== useSessionStore.getState().accountId) return;

  queryClient.setQueryData(queryKey, {
    favourites: applyFavouriteChange(getCachedFavourites(), confirmedChange),
  });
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
    onError(error) {
      if (!hasErrorCode(error, 'unauthenticated'))
        showToast({ tone: 'danger', message: getErrorMessage(error) });
    },
  });

  function changeFavourite(change: FavouriteChange, onSuccess?: () => void): void {
    function resumeAfterExpiry(error: Error): void {
      if (hasErrorCode(error, 'unauthenticated')) changeFavourite(change, onSuccess);
    }
    requireSignIn('favourite', () => mutate(change, { onSuccess, onError: resumeAfterExpiry }));
  }

  return { changeFavourite, isPending };
}
