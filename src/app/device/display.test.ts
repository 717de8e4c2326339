import { setImmediate as flushPromises } from 'node:timers/promises';

import { restoreSystemBrightnessAsync } from 'expo-brightness';
import { AppState, Platform } from 'react-native';

import { display } from './display';

const INITIAL_SCREEN = { brightness: 0.4, isAwake: false };
const mockScreen = { ...INITIAL_SCREEN };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.brightness,
  setBrightnessAsync: async (brightness) => (mockScreen.brightness = brightness),
  restoreSystemBrightnessAsync: jest.fn(async () => (mockScreen.brightness = 0.4)),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => (mockScreen.isAwake = true),
  deactivateKeepAwake: async () => (mockScreen.isAwake = false),
}));

async function changeAppState(state) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener(state);
  await flushPromises();
}

let release;

beforeEach(() => {
  jest.clearAllMocks();
  release = display.holdFullBrightness();
});

afterEach(async () => {
  release();
  await flushPromises();
});

it('keeps the screen awake at full brightness', async () => {
  await flushPromises();

  expect(mockScreen).toEqual({ brightness: 1, isAwake: true });
});

it('restores the screen after a hold that is released at once', async () => {
  release();
  display.holdFullBrightness()();
  await flushPromises();

  expect(mockScreen).toEqual(INITIAL_SCREEN);
});

it('returns control to adaptive brightness on Android only', async () => {
  release();
  await flushPromises();

  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('restores the brightness while the app is inactive', async () => {
  await changeAppState('inactive');
  expect(mockScreen.brightness).toBe(0.4);

  await changeAppState('active');
  expect(mockScreen.brightness).toBe(1);
});
