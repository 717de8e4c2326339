import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Language } from '../i18n';
import { createStorageOptions } from '../storage';

export interface Settings {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
}

export const useSettingsStore = create<Settings>()(
  persist((): Settings => ({ language: 'system', theme: 'system' }), {
    ...createStorageOptions({ name: 'settings', version: 1 }),
    skipHydration: true,
  }),
);
