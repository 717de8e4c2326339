import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createStorageOptions } from '@/shared/storage';

interface ReminderSettings {
  /** expo-notifications cannot read the exact alarm permission, so the app asks for it once. */
  hasOpenedExactAlarmSettings: boolean;
}

export const useReminderSettingsStore = create<ReminderSettings>()(
  persist(
    (): ReminderSettings => ({ hasOpenedExactAlarmSettings: false }),
    createStorageOptions({ name: 'reminderSettings', version: 1 }),
  ),
);
