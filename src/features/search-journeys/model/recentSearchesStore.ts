import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { JourneyEndpoint, TravelTime } from '@/shared/navigation';
import { createStorageOptions } from '@/shared/storage';

import { isSameEndpoint } from './endpoints';

const MAX_SEARCH_COUNT = 3;

export interface RecentSearch {
  from: JourneyEndpoint;
  to: JourneyEndpoint;
  time?: TravelTime;
}

interface RecentSearchesState {
  searches: RecentSearch[];
}

export const useRecentSearchesStore = create<RecentSearchesState>()(
  persist(
    (): RecentSearchesState => ({ searches: [] }),
    createStorageOptions({ name: 'recentSearches', version: 1 }),
  ),
);

export function addRecentSearch(search: RecentSearch): void {
  useRecentSearchesStore.setState(({ searches }) => {
    const otherSearches = searches.filter(
      ({ from, to }) => !isSameEndpoint(from, search.from) || !isSameEndpoint(to, search.to),
    );
    return { searches: [search, ...otherSearches].slice(0, MAX_SEARCH_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ searches: [] });
}
