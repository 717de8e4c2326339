import * as Location from 'expo-location';

import type { LocationService, Position } from '@/shared/device';

import { toPermissionState } from './permissionState';

const RECENT_FIX_OPTIONS = { maxAge: 30_000, requiredAccuracy: 100 };
const FIX_TIMEOUT_MS = 15_000;

// Android would otherwise show its location settings dialog on every periodic refresh.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

function toPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy };
}

// getCurrentPositionAsync has no timeout option and can stay pending underground.
function getCurrentFix(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS,
    );
    void Location.getCurrentPositionAsync(FIX_OPTIONS)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationService = {
  async getPermissionState() {
    return toPermissionState(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    return toPermissionState(await Location.requestForegroundPermissionsAsync());
  },

  async getPosition() {
    const recentFix = await Location.getLastKnownPositionAsync(RECENT_FIX_OPTIONS);
    return toPosition(recentFix ?? (await getCurrentFix()));
  },

  watchPosition(onPosition) {
    const options = { ...FIX_OPTIONS, distanceInterval: 5 };
    // A watch that cannot start delivers no positions, which callers treat as no signal.
    const subscription = Location.watchPositionAsync(options, (fix) =>
      onPosition(toPosition(fix)),
    ).catch(() => undefined);
    return () => void subscription.then((watch) => watch?.remove());
  },
};
