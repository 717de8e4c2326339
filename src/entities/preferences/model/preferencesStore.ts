import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Preferences } from '@/shared/api';

export const DEFAULT_PREFERENCES: Preferences = {
  modes: ['transit', 'train', 'bike', 'car', 'taxi', 'carpool', 'walk'],
  maxWalkMin: 15,
  optimize: 'fastest',
  stepFree: false,
};

export const usePreferencesStore = create<{ preferences: Preferences }>()(
  persist(() => ({ preferences: DEFAULT_PREFERENCES }), {
    name: 'vialo.preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setPreferences(preferences: Preferences): void {
  usePreferencesStore.setState({ preferences });
}
