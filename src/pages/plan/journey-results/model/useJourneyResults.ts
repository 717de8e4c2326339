import { skipToken, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { intersectionBy, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegionPosition } from '@/entities/location';
import type { RecentSearch } from '@/features/search-journeys';
import {
  getPersistOptions,
  searchJourneys,
  usePollingOptions,
  type Journey,
  type JourneyPage,
  type Preferences,
} from '@/shared/api';

export interface SearchCriteria extends RecentSearch {
  preferences: Preferences;
}

type FetchPage = (signal: AbortSignal, cursor?: string) => Promise<JourneyPage>;

export interface AdjacentPages {
  pages: JourneyPage[];
  hasMore: boolean;
  isLoading: boolean;
  error: Error | null;
  loadMore: () => void;
}

export interface JourneyResults {
  firstPage: UseQueryResult<JourneyPage>;
  /** True while an endpoint is the current location and the position is unknown. */
  needsPosition: boolean;
  journeys: Journey[];
  earlier: AdjacentPages;
  later: AdjacentPages;
}

function useFetchPage({ from, to, time, preferences }: SearchCriteria): FetchPage | null {
  const { t } = useTranslation('plan');
  const { position } = useRegionPosition();
  const currentLocation = position && {
    lat: position.lat,
    lon: position.lon,
    label: t('form.currentLocation'),
  };
  const origin = from === 'current' ? currentLocation : from;
  const destination = to === 'current' ? currentLocation : to;
  if (!origin || !destination) return null;
  return (signal, cursor) =>
    searchJourneys({ from: origin, to: destination, ...time, preferences, cursor }, { signal });
}

/** A journey's `id` depends on its origin, so it changes with each fix of the current position. */
function getTimetableKey({ legs }: Journey): string {
  return legs
    .flatMap(({ tripId, transit }) => (transit ? [tripId, transit.scheduledStartAt] : []))
    .join();
}

function hasCommonJourney(first: JourneyPage, second: JourneyPage): boolean {
  const commonJourneys = intersectionBy(first.journeys, second.journeys, getTimetableKey);
  return commonJourneys.some(({ directMode }) => directMode === null);
}

// Separate from the first page's query: an infinite query refetches from its earliest cursor,
// which would lose the direct journeys and labels that only the page without a cursor has.
function useAdjacentPages(
  criteria: SearchCriteria,
  firstPage: JourneyPage | undefined,
  cursorName: 'earlierCursor' | 'laterCursor',
): AdjacentPages {
  const fetchPage = useFetchPage(criteria);
  // The first page as it was when the user asked for more.
  const [anchorPage, setAnchorPage] = useState<JourneyPage>();
  // A search for "now" moves on with each poll. Past its anchor, the adjacent pages are outdated.
  const startCursor =
    anchorPage && firstPage && hasCommonJourney(anchorPage, firstPage)
      ? (anchorPage[cursorName] ?? undefined)
      : undefined;
  const query = useInfiniteQuery({
    queryKey: ['journeys', 'adjacent', criteria, startCursor],
    queryFn:
      fetchPage && startCursor
        ? ({ signal, pageParam }) => fetchPage(signal, pageParam)
        : skipToken,
    initialPageParam: startCursor,
    getNextPageParam: (page: JourneyPage) => page[cursorName],
    ...usePollingOptions(),
  });

  function loadMore(): void {
    if (startCursor) void query.fetchNextPage();
    else setAnchorPage(firstPage);
  }

  return {
    pages: query.data?.pages ?? [],
    hasMore: query.data ? query.hasNextPage : Boolean(firstPage?.[cursorName]),
    isLoading: query.isLoading || query.isFetchingNextPage,
    error: query.isRefetchError ? null : query.error,
    loadMore,
  };
}

export function useJourneyResults(criteria: SearchCriteria): JourneyResults {
  const fetchPage = useFetchPage(criteria);
  const firstPage = useQuery({
    // The key omits the current position, so cached results are found offline after it changes.
    queryKey: ['journeys', 'search', criteria],
    queryFn: fetchPage ? ({ signal }) => fetchPage(signal) : skipToken,
    ...usePollingOptions(),
    ...getPersistOptions('journeys'),
  });
  const earlier = useAdjacentPages(criteria, firstPage.data, 'earlierCursor');
  const later = useAdjacentPages(criteria, firstPage.data, 'laterCursor');
  const pages = firstPage.data
    ? [...[...earlier.pages].reverse(), firstPage.data, ...later.pages]
    : [];

  const journeys = uniqBy(
    pages.flatMap((page) => page.journeys),
    (journey) => journey.id,
  );

  return { firstPage, needsPosition: fetchPage === null, journeys, earlier, later };
}
