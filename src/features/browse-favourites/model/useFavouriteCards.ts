import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/entities/account';
import { useRegionPosition } from '@/entities/location';
import {
  getListFavouriteCardsQueryKey,
  getPersistOptions,
  listFavouriteCards,
  useIsLiveDataExpired,
  useIsOffline,
  usePollingOptions,
  type FavouriteCard,
} from '@/shared/api';
import { useIsSignedIn } from '@/shared/auth';

export interface FavouriteCards {
  findCard: (favouriteId: string) => FavouriteCard | undefined;
  /** False while offline and when the last response is too old to be presented as live. */
  isLive: boolean;
  hasData: boolean;
  isFetching: boolean;
  updatedAt: number;
}

/** Polls the next departures and journeys of all favourites with one request. */
export function useFavouriteCards(hasFavourites: boolean): FavouriteCards {
  const { position } = useRegionPosition();
  const { data: account } = useAccount();
  const isOffline = useIsOffline();
  const isEnabled = useIsSignedIn() && hasFavourites;
  // Kept out of the query key, so that the persisted response is found again without a position.
  const inputHash = hashKey([position !== null, account?.preferences]);

  const { data, dataUpdatedAt, isFetching, isSuccess, refetch } = useQuery({
    queryKey: getListFavouriteCardsQueryKey(),
    async queryFn({ signal }) {
      const { cards } = await listFavouriteCards(
        { lat: position?.lat, lon: position?.lon },
        { signal },
      );
      return { cards, inputHash };
    },
    enabled: isEnabled,
    ...usePollingOptions(),
    ...getPersistOptions('favouriteCards', 1),
  });

  const needsRefetch = isEnabled && isSuccess && !isFetching && data.inputHash !== inputHash;
  useEffect(() => {
    if (needsRefetch) void refetch();
  }, [needsRefetch, refetch]);

  const isLive = !useIsLiveDataExpired(dataUpdatedAt) && !isOffline;

  function findCard(favouriteId: string): FavouriteCard | undefined {
    return data?.cards.find((card) => card.favouriteId === favouriteId);
  }

  return { findCard, isLive, hasData: data !== undefined, isFetching, updatedAt: dataUpdatedAt };
}
