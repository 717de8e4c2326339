import { limitAsync } from 'es-toolkit';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, LocalNotifications } from '@/shared/device';
import { i18n } from '@/shared/i18n';

import { getNotificationPermission, requestNotificationPermission } from './notificationPermission';

const CHANNEL_ID = 'guidance';
const ANDROID_12_API_LEVEL = 31;

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminder.channel', { ns: 'guidance' }),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function writeSchedule(notifications: LocalNotification[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createChannel();
  for (const { id, title, body, delaySeconds } of notifications) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { reminderId: id },
        sound: true,
        interruptionLevel: 'timeSensitive',
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS rejects an interval of zero.
        seconds: Math.max(1, Math.round(delaySeconds)),
        channelId: CHANNEL_ID,
      },
    });
  }
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

export const localNotifications: LocalNotifications = {
  getPermissionState: getNotificationPermission,

  async requestPermission() {
    // Android 13 shows the permission prompt only after a channel exists.
    await createChannel();
    return requestNotificationPermission();
  },

  // Writes run in sequence, so an earlier one cannot add notifications after a later one cancels.
  replaceSchedule: limitAsync(writeSchedule, 1),

  get openExactAlarmSettings() {
    const needsPermission = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
    return needsPermission ? openExactAlarmSettings : null;
  },
};
