export { DeviceServicesContext, useDeviceServices } from './deviceServices';
export type {
  CryptoService,
  DateTimePickerProps,
  DeviceServices,
  FileSharing,
  NetworkMonitor,
  SecureStorage,
} from './deviceServices';
export type { LocalNotification, LocalNotifications } from './localNotifications';
export type { LocationService, Position } from './location';
export type * from './mapHost';
export type { PermissionState } from './permissionState';
export type { PushGateway, PushMessage, PushToken } from './pushGateway';
export { usePermission } from './usePermission';
export { useUserLocation } from './useUserLocation';
