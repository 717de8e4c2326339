import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ReminderSettings {
  /** expo-notifications cannot read the exact alarm permission, so the app asks for it once. */
  hasOpenedExactAlarmSettings: boolean;
}

export const useReminderSettingsStore = create<ReminderSettings>()(
  persist((): ReminderSettings => ({ hasOpenedExactAlarmSettings: false }), {
    name: 'vialo.reminderSettings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
