import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findOffers, usePollingOptions, type Offer, type OfferRequestInput } from '@/shared/api';
import { getLanguage } from '@/shared/i18n';

type WithoutLanguage<Request> = Request extends unknown ? Omit<Request, 'language'> : never;
type OfferSearch = WithoutLanguage<OfferRequestInput>;

export const OFFERS_QUERY_KEY = ['offers'];

export async function fetchOffers(search: OfferSearch, signal?: AbortSignal): Promise<Offer[]> {
  const { offers } = await findOffers({ ...search, language: getLanguage() }, undefined, signal);
  return offers;
}

/** Polls, because vehicles are taken and prices move. A null `search` requests nothing. */
export function useOffers(search: OfferSearch | null): UseQueryResult<Offer[]> {
  return useQuery({
    queryKey: [...OFFERS_QUERY_KEY, search],
    queryFn: search ? ({ signal }) => fetchOffers(search, signal) : skipToken,
    ...usePollingOptions(),
  });
}

/** An offer that the traveller chose is never replaced by another one. */
export function findSelectedOffer(
  offers: Offer[] | undefined,
  selectedId?: string,
): Offer | undefined {
  return offers?.find(
    ({ id, isAvailable }) => isAvailable && (selectedId === undefined || id === selectedId),
  );
}
