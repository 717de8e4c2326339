import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { JourneyLocation } from '@/shared/api';

const MAX_LOCATION_COUNT = 8;

export interface RecentLocation extends JourneyLocation {
  id: string;
  description: string;
}

interface RecentLocationsState {
  locations: RecentLocation[];
}

export const useRecentLocationsStore = create<RecentLocationsState>()(
  persist((): RecentLocationsState => ({ locations: [] }), {
    name: 'vialo.recentLocations',
    storage: createJSONStorage(() => AsyncStorage),
  }),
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
