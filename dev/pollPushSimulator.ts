import axios from 'axios';

import { useFakeDeviceStore } from './fakeDeviceStore';
import { deliverNotification, useFakePushStore, type FakeNotification } from './fakePush';

const POLLING_INTERVAL_MS = 2_000;

interface PushList {
  pushes: (FakeNotification & { id: number })[];
}

/** Delivers to the fake gateway what the server sent to the push simulator for this device. */
export function pollPushSimulator(apiUrl: string): void {
  const { hostname, port } = new URL(apiUrl);
  const url = `http://${hostname}:${Number(port) + 1}/push/pushes`;
  let lastPushId = 0;

  async function fetchPushes(): Promise<void> {
    const token = useFakePushStore.getState().registeredToken;
    if (!token || useFakeDeviceStore.getState().isOffline) return;
    const { data } = await axios.get<PushList>(url, {
      params: { token, after: lastPushId },
      timeout: POLLING_INTERVAL_MS,
    });
    for (const push of data.pushes.filter(({ id }) => id > lastPushId)) {
      lastPushId = push.id;
      deliverNotification(push);
    }
  }

  // A stopped simulator already shows as the offline banner, and the next poll retries.
  setInterval(() => fetchPushes().catch(() => undefined), POLLING_INTERVAL_MS);
}
