import { createHash } from 'node:crypto';

import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DateTimePickerProps, DeviceServices } from '@/shared/device';

import { openFakeSystemSettings } from '../dev/deviceControls';
import { fakeLocalNotifications } from '../dev/fakeLocalNotifications';
import { fakeLocation } from '../dev/fakeLocation';
import { fakeNetwork } from '../dev/fakeNetwork';
import { fakePush } from '../dev/fakePush';
import { fakeScanner } from '../dev/fakeScanner';
import { webCrypto } from '../dev/webCrypto';
import { createFakeMapHost } from './fakeMapHost';

function DateTimePicker({ value, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label="Date and time"
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}

// Web Crypto hashes on the thread pool in real time, which fake timers cannot wait for.
async function digestSha256(data: Uint8Array) {
  return Uint8Array.from(createHash('sha256').update(data).digest());
}

function createSecureStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

export function createTestDevice() {
  return {
    crypto: { ...webCrypto, digestSha256 },
    DateTimePicker,
    display: { holdFullBrightness: jest.fn(() => jest.fn()) },
    fileSharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      deleteSharedFiles: jest.fn(),
    },
    localNotifications: { ...fakeLocalNotifications, replaceSchedule: jest.fn(async () => {}) },
    location: fakeLocation,
    mapHost: createFakeMapHost(),
    network: fakeNetwork,
    openSystemSettings: jest.fn(openFakeSystemSettings),
    push: fakePush,
    SafeAreaProvider,
    scanner: fakeScanner,
    secureStorage: createSecureStorage(),
    systemBrowser: { returnUrl: 'vialo://browser-return', openPage: jest.fn(async () => {}) },
  } satisfies DeviceServices;
}
