import { registerDevMenuItems } from 'expo-dev-client';

import { deviceControls } from './deviceControls';

const { fireDisruptionPush, setDeviceState } = deviceControls;

/** Adds the controls of the fakes to the development build's shake menu. */
export function registerDeviceMenu(): void {
  void registerDevMenuItems([
    { name: 'Fire a disruption push', callback: () => void fireDisruptionPush() },
    { name: 'Deny location', callback: () => setDeviceState({ locationPermission: 'denied' }) },
    { name: 'Grant location', callback: () => setDeviceState({ locationPermission: 'granted' }) },
  ]);
}
