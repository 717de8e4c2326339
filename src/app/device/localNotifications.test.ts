import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { localNotifications } from './localNotifications';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'org.example.app' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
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
      content: { title: 'Title', body: 'Body', data: { reminderId: 'alight-1' } },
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

describe('the exact alarm settings', () => {
  function setPlatform(system: 'android' | 'ios', version: number) {
    jest.replaceProperty(Platform, 'OS', system);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  }

  afterEach(() => jest.restoreAllMocks());

  it('open at the page of this app from Android 12', async () => {
    setPlatform('android', 31);

    await localNotifications.openExactAlarmSettings?.();

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:org.example.app' },
    );
  });

  it.each([
    ['android', 30],
    ['ios', 31],
  ] as const)('do not exist on %s version %i', (system, version) => {
    setPlatform(system, version);

    expect(localNotifications.openExactAlarmSettings).toBeNull();
  });
});
