import type { PermissionState } from './permissionState';

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, unknown>;
  /** True when the user tapped the notification, false when it arrived in the foreground. */
  isOpened: boolean;
}

export interface PushGateway {
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Returns the native APNs or FCM token. */
  getToken(): Promise<PushToken>;
  /** Subscribes `token` to the notifications of the signed-in account. */
  register(token: PushToken): Promise<void>;
  /** Invalidates the native token, so pushes stop even if the API could not be told. */
  unregister(): Promise<void>;
  /** Also delivers the tap that launched the app. Returns the function that unsubscribes. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
