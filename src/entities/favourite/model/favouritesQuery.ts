import { queryOptions } from '@tanstack/react-query';

import { getListFavouritesQueryKey, getPersistOptions, listFavourites } from '@/shared/api';

export const favouritesQuery = queryOptions({
  queryKey: getListFavouritesQueryKey(),
  queryFn: () => listFavourites(),
  ...getPersistOptions('favourites', 1),
});
