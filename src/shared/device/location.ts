import type { PermissionState } from './permissionState';

export interface Position {
  lat: number;
  lon: number;
  accuracyMeters: number | null;
}

export interface LocationService {
  getPermissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Rejects when no fix is available, for example with location services turned off. */
  getPosition(): Promise<Position>;
  /** Returns the function that stops the updates. */
  watchPosition(onPosition: (position: Position) => void): () => void;
}
