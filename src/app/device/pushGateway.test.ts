import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeNotifications = jest.mocked(Notifications);
const content = { title: 'Tram 1', body: 'Track works', data: { disruptionId: 'track-works' } };
const notification = { request: { content } };

beforeEach(() => jest.clearAllMocks());
beforeEach(() => AsyncStorage.clear());

it('returns the native token with its platform', async () => {
  expect(await pushGateway.getToken()).toEqual({ platform: Platform.OS, token: 'native-token' });
});

it('creates the loud and the silent channel on Android only', async () => {
  await pushGateway.getToken();

  const androidCalls = [
    ['default', { importance: 6 }],
    ['quiet', { importance: 4 }],
  ];
  expect(nativeNotifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ android: androidCalls, ios: [] }),
  );
});

it('reports a refusal that only the system settings can change', async () => {
  nativeNotifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    canAskAgain: false,
  });

  expect(await pushGateway.permissionState()).toBe('blocked');
});

it('distinguishes "not asked" from "denied", which Android 13 reports alike', async () => {
  const response = { status: 'denied', canAskAgain: true };
  nativeNotifications.getPermissionsAsync.mockResolvedValue(response);
  nativeNotifications.requestPermissionsAsync.mockResolvedValue(response);
  expect(await pushGateway.permissionState()).toBe('undetermined');

  await pushGateway.requestPermission();

  expect(await pushGateway.permissionState()).toBe('denied');
});

it('reads the permission request that version 1.0.0 recorded', async () => {
  nativeNotifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    canAskAgain: true,
  });
  await AsyncStorage.setItem('vialo.wasNotificationPermissionRequested', 'true');

  expect(await pushGateway.permissionState()).toBe('denied');
});

it('distinguishes a foreground arrival from a tap', () => {
  const handler = jest.fn();
  pushGateway.onMessage(handler);

  nativeNotifications.addNotificationReceivedListener.mock.lastCall[0](notification);
  nativeNotifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });

  expect(handler.mock.calls).toEqual([
    [{ ...content, isOpened: false }],
    [{ ...content, isOpened: true }],
  ]);
});

describe('the tap that launched the app', () => {
  async function launchApp(date: number) {
    nativeNotifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: { date, request: { identifier: 'message-1', content } },
    });
    const handler = jest.fn();
    pushGateway.onMessage(handler);
    await new Promise(setImmediate);
    return handler;
  }

  it('is delivered and cleared', async () => {
    const handler = await launchApp(1000);

    expect(handler.mock.calls).toEqual([[{ ...content, isOpened: true }]]);
    expect(nativeNotifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('is ignored when Android reports it again for a launch from Recents', async () => {
    await launchApp(1000);

    expect(await launchApp(1000)).not.toHaveBeenCalled();
  });

  it('is delivered when it reuses the identifier of an earlier notification', async () => {
    await launchApp(1000);

    expect(await launchApp(2000)).toHaveBeenCalledTimes(1);
  });

  it('is delivered when it cannot be recorded', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));

    expect(await launchApp(1000)).toHaveBeenCalledTimes(1);
  });
});
