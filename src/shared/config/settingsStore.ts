import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '../i18n';

export interface Settings {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
}

export const useSettingsStore = create<Settings>()(
  persist((): Settings => ({ language: 'system', theme: 'system' }), {
    name: 'vialo.settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
