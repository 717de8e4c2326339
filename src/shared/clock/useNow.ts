import { useEffect, useState } from 'react';

import { getNow, useClockStore } from './serverClock';
import { useIsScreenActive } from './useIsScreenActive';

/** Returns the corrected time, updated every `intervalMs` while the screen is active. */
export function useNow(intervalMs = 10_000): Date {
  const isActive = useIsScreenActive();
  const offsetMs = useClockStore((state) => state.offsetMs);
  const [tick, setTick] = useState(() => ({ now: getNow(), isActive, offsetMs }));

  // Adjusted during render, so no frame shows the time from before a pause or an offset change.
  if (tick.isActive !== isActive || tick.offsetMs !== offsetMs) {
    setTick({ now: getNow(), isActive, offsetMs });
  }

  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setInterval(() => setTick((last) => ({ ...last, now: getNow() })), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isActive]);

  return tick.now;
}
