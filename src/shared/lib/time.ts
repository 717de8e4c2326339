import { differenceInMilliseconds } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';

/** A later time is shown as a clock time instead of a countdown. */
export const MAX_COUNTDOWN_MINUTES = 59;

/** A `Date`, an ISO 8601 string with an offset, or epoch milliseconds. */
export type Instant = Date | string | number;

export function getEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

export function ceilToMinute(instant: Instant): number {
  return Math.ceil(getEpochMs(instant) / millisecondsInMinute) * millisecondsInMinute;
}

/** Positive when late, negative when early. */
export function getDelayMinutes(scheduledAt: Instant, expectedAt: Instant): number {
  const delayMs = differenceInMilliseconds(expectedAt, scheduledAt);
  // `|| 0` normalizes the -0 that Math.round returns for a small negative delay.
  return Math.round(delayMs / millisecondsInMinute) || 0;
}

/** Rounded down, so that a countdown never overstates the remaining time. */
export function getMinutesUntil(instant: Instant, now: Instant): number {
  return Math.floor((getEpochMs(instant) - getEpochMs(now)) / millisecondsInMinute);
}

/** Formats a duration as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatTimer(durationSeconds: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationSeconds));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}
