import { createContext, useContext, type ComponentType, type PropsWithChildren } from 'react';

import type { Display } from './display';
import type { LocalNotifications } from './localNotifications';
import type { LocationService } from './location';
import type { MapHost } from './mapHost';
import type { PushGateway } from './pushGateway';
import type { Scanner } from './scanner';
import type { SystemBrowser } from './systemBrowser';

/** Keys must match /^[\w.-]+$/ and values must stay under 2 KB. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CryptoService {
  createUuid(): string;
  digestSha256(data: Uint8Array<ArrayBuffer>): Promise<Uint8Array<ArrayBuffer>>;
}

export interface NetworkMonitor {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe(onChange: (isConnected: boolean) => void): () => void;
}

interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface FileSharing {
  shareFile(file: SharedFile): Promise<void>;
  deleteSharedFiles(): void;
}

export interface DateTimePickerProps {
  value: Date;
  onChange: (value: Date) => void;
  /** The IANA time zone in which the value is shown and picked. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The native capabilities that an entry point injects into the app. */
export interface DeviceServices {
  crypto: CryptoService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  display: Display;
  fileSharing: FileSharing;
  localNotifications: LocalNotifications;
  location: LocationService;
  mapHost: MapHost;
  network: NetworkMonitor;
  openSystemSettings: () => Promise<void>;
  push: PushGateway;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  scanner: Scanner;
  secureStorage: SecureStorage;
  systemBrowser: SystemBrowser;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const deviceServices = useContext(DeviceServicesContext);
  if (!deviceServices) throw new Error('useDeviceServices requires a DeviceServicesContext value');
  return deviceServices;
}
