import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { localNotifications } from './localNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: false }),
}));

const reminder = { id: 'alight-1', title: 'Title', body: 'Body', delaySeconds: 90.4 };
let pendingRequests: Notifications.NotificationRequestInput[] = [];

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Notifications.cancelAllScheduledNotificationsAsync).mockImplementation(async () => {
    pendingRequests = [];
  });
  jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mockImplementation(async (request) => String(pendingRequests.push(request)));
});

it('schedules each notification after a whole, positive number of seconds', async () => {
  await localNotifications.replaceSchedule([
    reminder,
    { ...reminder, id: 'leave-0', delaySeconds: 0.2 },
  ]);

  expect(pendingRequests).toMatchObject([
    {
      identifier: 'alight-1',
      content: { title: 'Title', body: 'Body' },
      trigger: { seconds: 90, channelId: 'guidance' },
    },
    { identifier: 'leave-0', trigger: { seconds: 1 } },
  ]);
});

it('leaves nothing pending when a cancellation overlaps an earlier write', async () => {
  await Promise.all([
    localNotifications.replaceSchedule([reminder]),
    localNotifications.replaceSchedule([]),
  ]);

  expect(pendingRequests).toEqual([]);
});

it('accepts a write after a failed one', async () => {
  jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mockRejectedValueOnce(new Error('Scheduling failed'));
  await expect(localNotifications.replaceSchedule([reminder])).rejects.toThrow('Scheduling failed');

  await localNotifications.replaceSchedule([reminder]);

  expect(pendingRequests).toHaveLength(1);
});

it('creates the Android channel for the permission request', async () => {
  const permission = await localNotifications.requestPermission();

  expect(permission).toBe('blocked');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});
