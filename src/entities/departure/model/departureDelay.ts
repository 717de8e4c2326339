import type { Departure } from '@/shared/api';
import { getDelayMinutes } from '@/shared/lib';

/** Returns null when the delay is unknown or the departure is cancelled. */
export function getLiveDelayMinutes(departure: Departure): number | null {
  if (!departure.isRealtime || departure.isCancelled) return null;
  return getDelayMinutes(departure.scheduledAt, departure.expectedAt);
}
