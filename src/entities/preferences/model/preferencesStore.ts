import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Preferences } from '@/shared/api';
import { createStorageOptions } from '@/shared/storage';

export const DEFAULT_PREFERENCES: Preferences = {
  modes: ['transit', 'train', 'bike', 'car', 'taxi', 'carpool', 'walk'],
  maxWalkMin: 15,
  optimize: 'fastest',
  stepFree: false,
};

export const usePreferencesStore = create<{ preferences: Preferences }>()(
  persist(
    () => ({ preferences: DEFAULT_PREFERENCES }),
    createStorageOptions({ name: 'preferences', version: 1 }),
  ),
);

export function setPreferences(preferences: Preferences): void {
  usePreferencesStore.setState({ preferences });
}
