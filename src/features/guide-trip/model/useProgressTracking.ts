import { useEffect, useRef } from 'react';

import { useRegion } from '@/shared/api';
import { useClockStore, useIsScreenActive, useNow } from '@/shared/clock';
import { useUserLocation } from '@/shared/device';

import { advanceTrip } from './activeTripStore';
import { MAX_FIX_AGE_MS } from './progress';

const TRACKING_INTERVAL_MS = 5000;
const FIRST_FIX_TIMEOUT_MS = 8000;

/** Advances the active trip on each tick, position and refresh while the app is in the foreground. */
export function useProgressTracking(refreshedAtMs: number): void {
  const { limits } = useRegion();
  const isActive = useIsScreenActive();
  const now = useNow(TRACKING_INTERVAL_MS);
  const offsetMs = useClockStore((state) => state.offsetMs);
  const { permission, position, positionUpdatedAt } = useUserLocation({ isWatching: true });
  const activatedAtRef = useRef(0);

  useEffect(() => {
    activatedAtRef.current = Date.now();
  }, [isActive]);

  useEffect(() => {
    if (!isActive || permission === undefined) return;
    // Progress never moves backwards, so the timetable must not run ahead of a fix that is imminent.
    const isAwaitingFix =
      permission === 'granted' &&
      Date.now() - positionUpdatedAt > MAX_FIX_AGE_MS &&
      Date.now() - activatedAtRef.current < FIRST_FIX_TIMEOUT_MS;
    if (!isAwaitingFix)
      advanceTrip(position && { ...position, timeMs: positionUpdatedAt + offsetMs }, limits);
  }, [isActive, limits, now, offsetMs, permission, position, positionUpdatedAt, refreshedAtMs]);
}
