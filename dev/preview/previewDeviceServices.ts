import type { DeviceServices, FileSharing, SecureStorage } from '@/shared/device';

import { fakeDisplay } from '../fakeDisplay';
import { fakeLocalNotifications } from '../fakeLocalNotifications';
import { fakeMapHost } from '../fakeMapHost';
import { fakeNetwork } from '../fakeNetwork';
import { fakeScanner } from '../fakeScanner';
import { fakeSystemBrowser } from '../fakeSystemBrowser';
import { webCrypto } from '../webCrypto';
import { DateTimeInput } from './DateTimeInput';
import { PhoneSafeAreaProvider } from './PhoneSafeAreaProvider';

const SECURE_KEY_PREFIX = 'fake-secure-storage.';

export const fakeSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};

const objectUrls: string[] = [];

const fileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    objectUrls.push(link.href);
  },
  deleteSharedFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};

/** Replacements for the adapters whose native modules do not exist in a browser. */
export const previewDeviceServices: Partial<DeviceServices> = {
  crypto: webCrypto,
  DateTimePicker: DateTimeInput,
  display: fakeDisplay,
  fileSharing,
  localNotifications: fakeLocalNotifications,
  mapHost: fakeMapHost,
  network: fakeNetwork,
  SafeAreaProvider: PhoneSafeAreaProvider,
  scanner: fakeScanner,
  secureStorage: fakeSecureStorage,
  systemBrowser: fakeSystemBrowser,
};
