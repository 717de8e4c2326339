import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createStorageOptions } from '../storage';

const OFFSET_TOLERANCE_MS = 500;

export const useClockStore = create<{ offsetMs: number }>()(
  persist(() => ({ offsetMs: 0 }), {
    ...createStorageOptions({ name: 'clock', version: 1 }),
    skipHydration: true,
  }),
);

/** Returns the device time corrected by the last measured server offset. */
export function getNow(): Date {
  return new Date(Date.now() + useClockStore.getState().offsetMs);
}

interface ServerTimeSample {
  serverTimeMs: number;
  sentAtMs: number;
  receivedAtMs: number;
}

/**
 * The server read its clock between `sentAtMs` and `receivedAtMs`, which bounds the offset.
 * An offset inside the bounds is kept, so a slow response cannot degrade a precise measurement.
 */
export function recordServerTime({ serverTimeMs, sentAtMs, receivedAtMs }: ServerTimeSample): void {
  const minOffsetMs = serverTimeMs - receivedAtMs;
  const maxOffsetMs = serverTimeMs - sentAtMs;
  const { offsetMs } = useClockStore.getState();
  if (
    offsetMs < minOffsetMs - OFFSET_TOLERANCE_MS ||
    offsetMs > maxOffsetMs + OFFSET_TOLERANCE_MS
  ) {
    // The lower bound never puts the app ahead of the server, which rejects future validations.
    useClockStore.setState({ offsetMs: minOffsetMs });
  }
}
