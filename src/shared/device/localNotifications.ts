import type { PermissionState } from './permissionState';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Relative, because the device clock can differ from the server clock. */
  delaySeconds: number;
}

/** Notifications that the system delivers on schedule, even while the screen is locked. */
export interface LocalNotifications {
  getPermissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Cancels every pending local notification and schedules `notifications`. */
  replaceSchedule(notifications: LocalNotification[]): Promise<void>;
  /** Null on systems that need no permission to deliver on time. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
