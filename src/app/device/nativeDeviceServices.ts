import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DeviceServices } from '@/shared/device';

import { crypto } from './crypto';
import { DateTimePicker } from './DateTimePicker';
import { fileSharing } from './fileSharing';
import { localNotifications } from './localNotifications';
import { location } from './location';
import { mapHost } from './mapHost';
import { network } from './network';
import { secureStorage } from './secureStorage';

/** Every real adapter except the push gateway, which each entry point chooses. */
export const nativeDeviceServices: Omit<DeviceServices, 'push'> = {
  crypto,
  DateTimePicker,
  fileSharing,
  localNotifications,
  location,
  mapHost,
  network,
  openSystemSettings: () => Linking.openSettings(),
  SafeAreaProvider,
  secureStorage,
};
