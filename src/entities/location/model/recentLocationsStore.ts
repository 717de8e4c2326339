import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { JourneyLocation } from '@/shared/api';
import { createStorageOptions } from '@/shared/storage';

const MAX_LOCATION_COUNT = 8;

export interface RecentLocation extends JourneyLocation {
  id: string;
  description: string;
}

interface RecentLocationsState {
  locations: RecentLocation[];
}

export const useRecentLocationsStore = create<RecentLocationsState>()(
  persist(
    (): RecentLocationsState => ({ locations: [] }),
    createStorageOptions({ name: 'recentLocations', version: 1 }),
  ),
);

export function addRecentLocation(location: RecentLocation): void {
  useRecentLocationsStore.setState(({ locations }) => {
    const otherLocations = locations.filter(({ id }) => id !== location.id);
    return { locations: [location, ...otherLocations].slice(0, MAX_LOCATION_COUNT) };
  });
}

export function clearRecentLocations(): void {
  useRecentLocationsStore.setState({ locations: [] });
}
