import { Platform } from 'react-native';
import { create } from 'zustand';

import { uploadPushToken } from '@/app/device/uploadPushToken';
import { listDisruptions } from '@/shared/api';
import type { PushGateway, PushMessage } from '@/shared/device';
import { getLanguage } from '@/shared/i18n';

import { answerPermissionPrompt, useFakeDeviceStore } from './fakeDeviceStore';

export type FakeNotification = Omit<PushMessage, 'isOpened'>;

interface FakePushState {
  /** The notification that the fake system banner shows. */
  notification: FakeNotification | null;
  /** A notification that was opened before the app subscribed, as on a cold start. */
  launchNotification: FakeNotification | null;
  registeredToken: string | null;
}

export const useFakePushStore = create<FakePushState>(() => ({
  notification: null,
  launchNotification: null,
  registeredToken: null,
}));

const deviceToken = `fake-${Math.random().toString(36).slice(2)}`;
const handlers = new Set<(message: PushMessage) => void>();

export function deliverNotification(notification: FakeNotification): void {
  if (useFakeDeviceStore.getState().pushPermission !== 'granted') return;
  useFakePushStore.setState({ notification });
  handlers.forEach((handler) => handler({ ...notification, isOpened: false }));
}

export function openNotification(notification: FakeNotification): void {
  useFakePushStore.setState({
    notification: null,
    launchNotification: handlers.size === 0 ? notification : null,
  });
  handlers.forEach((handler) => handler({ ...notification, isOpened: true }));
}

export function dismissNotification(): void {
  useFakePushStore.setState({ notification: null });
}

/** Shows a push for the most severe current disruption, whatever the permission and favourites. */
export async function fireDisruptionPush(): Promise<void> {
  const [disruption] = (await listDisruptions({ language: getLanguage() })).disruptions;
  const notification = disruption
    ? { title: disruption.title, body: disruption.body, data: { disruptionId: disruption.id } }
    : { title: 'No disruption', body: 'Publish one in the back office first.', data: {} };
  useFakePushStore.setState({ notification });
}

export const fakePush: PushGateway = {
  permissionState: async () => useFakeDeviceStore.getState().pushPermission,
  requestPermission: async () => answerPermissionPrompt('pushPermission'),
  getToken: async () => ({
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    token: deviceToken,
  }),

  async register(pushToken) {
    await uploadPushToken(pushToken);
    useFakePushStore.setState({ registeredToken: pushToken.token });
  },

  async unregister() {
    useFakePushStore.setState({ notification: null, registeredToken: null });
  },

  onMessage(handler) {
    handlers.add(handler);
    const { launchNotification } = useFakePushStore.getState();
    if (launchNotification) openNotification(launchNotification);
    return () => void handlers.delete(handler);
  },
};
