import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { getPersistOptions } from '@/shared/api';
import { useIsSignedIn } from '@/shared/auth';

interface PaginatedQueryOptions<Page, Item> {
  /** The generated key of the list route. */
  queryKey: readonly [path: string, ...unknown[]];
  fetchPage: (params: { cursor?: string }) => Promise<Page>;
  getItems: (page: Page) => Item[];
}

export function usePaginatedQuery<Page extends { nextCursor: string | null }, Item>({
  queryKey: [path],
  fetchPage,
  getItems,
}: PaginatedQueryOptions<Page, Item>): UseInfiniteQueryResult<Item[]> {
  const queryClient = useQueryClient();

  // Every cached page is persisted and refetched, so only the first one outlives the screen.
  useEffect(
    () => () => {
      const queryKey = [path, 'pages'];
      queryClient.setQueryData<InfiniteData<Page>>(
        queryKey,
        (data) =>
          data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
        { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
      );
    },
    [path, queryClient],
  );

  return useInfiniteQuery({
    queryKey: [path, 'pages'],
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(getItems),
    enabled: useIsSignedIn(),
    staleTime: 0,
    ...getPersistOptions(path, 1),
  });
}
