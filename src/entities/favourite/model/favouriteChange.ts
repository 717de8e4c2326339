import type { Favourite, NewFavouriteInput } from '@/shared/api';

/** Identifies a favourite even before the server has assigned its ID. */
export type FavouriteKey = Pick<Favourite, 'kind' | 'refId'>;

export type FavouriteChange =
  | { type: 'save'; favourite: NewFavouriteInput }
  | {
      type: 'update';
      favourite: FavouriteKey;
      update: Pick<Favourite, 'label' | 'lineFilters' | 'to'>;
    }
  | { type: 'remove'; favourite: FavouriteKey };

export function findFavourite(
  favourites: Favourite[],
  { kind, refId }: FavouriteKey,
): Favourite | undefined {
  return favourites.find((favourite) => favourite.kind === kind && favourite.refId === refId);
}

function createProvisionalFavourite(favourite: NewFavouriteInput): Favourite {
  return {
    id: `${favourite.kind}:${favourite.refId}`,
    notify: false,
    lineFilters: [],
    lines: [],
    isAvailable: true,
    createdAt: '',
    from: null,
    to: null,
    ...favourite,
  };
}

export function applyFavouriteChange(
  favourites: Favourite[],
  change: FavouriteChange,
): Favourite[] {
  const existing = findFavourite(favourites, change.favourite);
  if (change.type === 'remove') return favourites.filter((favourite) => favourite !== existing);
  if (change.type === 'save' && !existing)
    return [...favourites, createProvisionalFavourite(change.favourite)];
  const fields = change.type === 'save' ? change.favourite : change.update;
  return favourites.map((favourite) =>
    favourite === existing ? { ...favourite, ...fields } : favourite,
  );
}
