import AsyncStorage from '@react-native-async-storage/async-storage';
import { isEqual, omit } from 'es-toolkit';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

import type { TripProgress } from './progress';

/** After a restart, tracking recomputes the progress that was made since the last write. */
const PROGRESS_WRITE_INTERVAL_MS = 30_000;

interface StoredTrip {
  progress: TripProgress;
}

function isWriteDeferrable(storedTrip: StoredTrip, trip: StoredTrip): boolean {
  const elapsedMs = Math.abs(trip.progress.updatedAtMs - storedTrip.progress.updatedAtMs);
  return (
    elapsedMs < PROGRESS_WRITE_INTERVAL_MS &&
    trip.progress.legIndex === storedTrip.progress.legIndex &&
    isEqual(omit(trip, ['progress']), omit(storedTrip, ['progress']))
  );
}

/**
 * Each write serializes the whole journey, so progress within a leg is written at an interval.
 * Any other change is written immediately.
 */
export function createTripStorage(): PersistStorage<{ trip: StoredTrip | null }> | undefined {
  const storage = createJSONStorage<{ trip: StoredTrip | null }>(() => AsyncStorage);
  if (!storage) return undefined;
  let storedTrip: StoredTrip | null = null;
  return {
    ...storage,
    setItem(name, value) {
      const { trip } = value.state;
      if (storedTrip && trip && isWriteDeferrable(storedTrip, trip)) return undefined;
      storedTrip = trip;
      return storage.setItem(name, value);
    },
  };
}
