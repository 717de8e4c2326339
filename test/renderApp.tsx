import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InitialState } from '@react-navigation/native';
import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '@/app/entrypoint/App';
import { queryClient } from '@/app/entrypoint/queryClient';
import { navigationRef } from '@/app/navigation/navigationRef';
import { httpClient } from '@/shared/api';
import { saveSession } from '@/shared/auth';
import { TAB_NAMES, type ScreenRoutes } from '@/shared/navigation';

import { deviceControls } from '../dev/deviceControls';
import { useFakeDeviceStore, type FakeDeviceState } from '../dev/fakeDeviceStore';
import { createTestDevice } from './createTestDevice';
import { API_URL, apiServer, closePendingRequests, mockApi } from './mockApi';
import { rehydrateStores, resetStores } from './resettableZustand';
import { TEST_NOW, testRegion } from './testRegion';
import { TEST_TOKEN, testUser } from './testUser';
import { mockEmptyWallet } from './walletBuilders';

const PERSISTER_THROTTLE_MS = 1_000;

type Route = {
  [Name in keyof ScreenRoutes]: { name: Name; params?: ScreenRoutes[Name] };
}[keyof ScreenRoutes];

interface DeviceStorage {
  asyncStorage: Record<string, string>;
  secureStorage: Record<string, string>;
}

interface RenderOptions extends Partial<FakeDeviceState> {
  route?: Route;
  isSignedIn?: boolean;
  /** What the phone holds before the app starts. */
  storage?: DeviceStorage;
}

let device = createTestDevice();
let endTest = () => {};

/** Withholds the responses that arrive after the returned function is called. */
function isolateResponses(): () => void {
  let hasEnded = false;
  const neverSettled = new Promise<never>(() => {});
  const interceptorId = httpClient.interceptors.response.use(
    (response) => (hasEnded ? neverSettled : response),
    (error) => (hasEnded ? neverSettled : Promise.reject(error)),
  );
  return () => {
    hasEnded = true;
    httpClient.interceptors.response.eject(interceptorId);
    closePendingRequests();
  };
}

// Counted in fake time, so the outcome does not depend on the machine's load.
configure({ asyncUtilTimeout: 5_000 });

beforeAll(() => apiServer.listen());
afterAll(() => apiServer.close());
afterEach(() => endTest());

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  resetStores();
  queryClient.clear();
  await AsyncStorage.clear();
  device = createTestDevice();
  endTest = isolateResponses();
  apiServer.resetHandlers();
  mockApi('getRegion', testRegion);
  mockApi('getAccount', testUser);
  mockApi('listFavourites', { favourites: [] });
  mockApi('listDisruptions', { disruptions: [] });
  mockEmptyWallet();
});

function createNavigationState(route: Route): InitialState {
  if (TAB_NAMES.every((name) => name !== route.name))
    return { index: 1, routes: [{ name: 'Tabs' }, route] };
  const tabRoute = { name: `${route.name}Tab`, state: { routes: [route] } };
  return { routes: [{ name: 'Tabs', state: { routes: [tabRoute] } }] };
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setDeviceState(state: Partial<FakeDeviceState>): void {
  act(() => deviceControls.setDeviceState(state));
}

export function setNetworkConnected(isConnected: boolean): void {
  setDeviceState({ isOffline: !isConnected });
}

async function seedStorage({ asyncStorage, secureStorage }: DeviceStorage): Promise<void> {
  await AsyncStorage.multiSet(Object.entries(asyncStorage));
  for (const [key, value] of Object.entries(secureStorage))
    await device.secureStorage.setItem(key, value);
  await rehydrateStores();
}

/** Renders the real app at `route`, with fake device services, fake timers and the mocked API. */
export async function renderApp({
  route,
  isSignedIn,
  storage,
  ...deviceState
}: RenderOptions = {}) {
  useFakeDeviceStore.setState(deviceState);
  if (storage) await seedStorage(storage);
  if (isSignedIn)
    await saveSession(device.secureStorage, { accountId: testUser.id, token: TEST_TOKEN });

  render(
    <App
      apiUrl={API_URL}
      deviceServices={device}
      initialNavigationState={route && createNavigationState(route)}
    />,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { user: userEvent.setup(), device };
}

/** Unmounts the app and renders it again, with the query cache restored from storage. */
export async function restartApp(options: RenderOptions = {}) {
  await advanceTime(2 * PERSISTER_THROTTLE_MS);
  screen.unmount();
  queryClient.clear();
  return renderApp(options);
}
