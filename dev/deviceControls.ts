import { queryClient } from '@/app/entrypoint/queryClient';

import { useFakeDeviceStore, type FakeDeviceState } from './fakeDeviceStore';
import { getScheduledNotifications } from './fakeLocalNotifications';
import { fireDisruptionPush } from './fakePush';
import { scanQrCode } from './fakeScanner';

/** Changes the fake device and makes the app read it again, as a return to the foreground does. */
function setDeviceState(state: Partial<FakeDeviceState>): void {
  useFakeDeviceStore.setState(state);
  void queryClient.invalidateQueries({ queryKey: ['device'] });
}

/** Refetches visible data, and with it the server clock, without waiting for the next poll. */
function refetchQueries(): Promise<void> {
  return queryClient.invalidateQueries();
}

/** Acts as a user who opens the system settings, grants every permission and returns. */
export async function openFakeSystemSettings(): Promise<void> {
  setDeviceState({
    cameraPermission: 'granted',
    locationPermission: 'granted',
    pushPermission: 'granted',
  });
}

export const deviceControls = {
  fireDisruptionPush,
  getScheduledNotifications,
  refetchQueries,
  scanQrCode,
  setDeviceState,
};
