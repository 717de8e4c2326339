import type { LocalNotification, LocalNotifications } from '@/shared/device';

import { answerPermissionPrompt, useFakeDeviceStore } from './fakeDeviceStore';

let scheduledNotifications: LocalNotification[] = [];

export function getScheduledNotifications(): LocalNotification[] {
  return scheduledNotifications;
}

/** Records the schedule. As on a phone, local and push notifications share one permission. */
export const fakeLocalNotifications: LocalNotifications = {
  getPermissionState: async () => useFakeDeviceStore.getState().pushPermission,
  requestPermission: async () => answerPermissionPrompt('pushPermission'),
  replaceSchedule: async (notifications) => {
    scheduledNotifications = notifications;
  },
  openExactAlarmSettings: null,
};
