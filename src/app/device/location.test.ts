import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const nativeLocation = jest.mocked(Location);
const fix = { coords: { latitude: 47.21, longitude: -1.55, accuracy: 12 } };

beforeEach(() => {
  jest.useFakeTimers();
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  nativeLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});

it.each([
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission %j to %s', async (response, expected) => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermissionState()).toBe(expected);
});

it.each(['getLastKnownPositionAsync', 'getCurrentPositionAsync'])(
  'returns the fix of %s',
  async (method) => {
    nativeLocation[method].mockResolvedValue(fix);

    expect(await location.getPosition()).toEqual({ lat: 47.21, lon: -1.55, accuracyMeters: 12 });
  },
);

it('rejects when no fix arrives within the timeout', async () => {
  const result = location.getPosition().catch((error) => error.message);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBe('No location fix within 15000 ms');
});

it('removes a watch that was stopped before it had started', async () => {
  const remove = jest.fn();
  nativeLocation.watchPositionAsync.mockResolvedValue({ remove });

  const stopWatching = location.watchPosition(jest.fn());
  stopWatching();
  await jest.runAllTimersAsync();

  expect(remove).toHaveBeenCalledTimes(1);
});
