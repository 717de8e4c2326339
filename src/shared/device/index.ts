export { DeviceServicesContext, useDeviceServices } from './deviceServices';
export type {
  CryptoService,
  DateTimePickerProps,
  DeviceServices,
  FileSharing,
  NetworkMonitor,
  SecureStorage,
} from './deviceServices';
export type { Display } from './display';
export type { LocalNotification, LocalNotifications } from './localNotifications';
export type { LocationService, Position } from './location';
export type * from './mapHost';
export type { PermissionState } from './permissionState';
export type { PushGateway, PushMessage, PushToken } from './pushGateway';
export type { Scanner, ScannerViewProps } from './scanner';
export type { SystemBrowser } from './systemBrowser';
export { usePermission } from './usePermission';
export { useUserLocation } from './useUserLocation';
