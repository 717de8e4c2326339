import type { Clock } from '../src/clock.ts';

export interface AdjustableClock extends Clock {
  set(time: Date | string): void;
  advance(durationMs: number): void;
}

/** A clock that starts at `startTime`. Unless `isFrozen`, it runs at real speed. */
export function createAdjustableClock(
  startTime: Date | string,
  { isFrozen = false } = {},
): AdjustableClock {
  const getBaseMs = isFrozen ? () => 0 : () => Date.now();
  let offsetMs = 0;
  const clock: AdjustableClock = {
    now: () => new Date(getBaseMs() + offsetMs),
    set(time) {
      offsetMs = new Date(time).getTime() - getBaseMs();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
  clock.set(startTime);
  return clock;
}
