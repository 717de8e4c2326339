import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DeviceServices } from '@/shared/device';

import { crypto } from './crypto';
import { DateTimePicker } from './DateTimePicker';
import { display } from './display';
import { fileSharing } from './fileSharing';
import { localNotifications } from './localNotifications';
import { location } from './location';
import { mapHost } from './mapHost';
import { network } from './network';
import { scanner } from './scanner';
import { secureStorage } from './secureStorage';
import { systemBrowser } from './systemBrowser';

/** Every real adapter except the push gateway, which each entry point chooses. */
export const nativeDeviceServices: Omit<DeviceServices, 'push'> = {
  crypto,
  DateTimePicker,
  display,
  fileSharing,
  localNotifications,
  location,
  mapHost,
  network,
  openSystemSettings: () => Linking.openSettings(),
  SafeAreaProvider,
  scanner,
  secureStorage,
  systemBrowser,
};
