import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushGateway, PushMessage } from '@/shared/device';
import { i18n } from '@/shared/i18n';

import { getNotificationPermission, requestNotificationPermission } from './notificationPermission';
import { recordLaunchNotification } from './recordLaunchNotification';
import { uploadPushToken } from './uploadPushToken';

// Without a handler, a notification that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/**
 * On Android the sound belongs to the channel, so the server selects `quiet` at night.
 * Android 13 also shows the permission prompt only after a channel exists.
 */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: i18n.t('pushChannels.default'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('quiet', {
    name: i18n.t('pushChannels.quiet'),
    importance: Notifications.AndroidImportance.LOW,
  });
}

function toPushMessage({ request }: Notifications.Notification, isOpened: boolean): PushMessage {
  const { title, body, data } = request.content;
  return { title: title ?? '', body: body ?? '', data: data ?? {}, isOpened };
}

export const pushGateway: PushGateway = {
  permissionState: getNotificationPermission,

  async requestPermission() {
    await createAndroidChannels();
    return requestNotificationPermission();
  },

  async getToken() {
    await createAndroidChannels();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { platform: Platform.OS === 'android' ? 'android' : 'ios', token: String(data) };
  },

  register: uploadPushToken,

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onMessage(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // Otherwise the next subscription would receive the same tap again.
      Notifications.clearLastNotificationResponse();
      handler(toPushMessage(notification, true));
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      void recordLaunchNotification(launchResponse.notification).then((isFirstLaunch) => {
        if (isFirstLaunch) handleResponse(launchResponse);
      });
    }

    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleResponse),
      Notifications.addNotificationReceivedListener((notification) =>
        handler(toPushMessage(notification, false)),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
