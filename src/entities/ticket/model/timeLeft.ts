import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { clamp } from 'es-toolkit';

import { getEpochMs } from '@/shared/lib';

import type { ActiveTicket } from './ticketState';

/** Never exceeds the product's validity, even when `now` is before the validation. */
export function getSecondsLeft({ expiresAt, product }: ActiveTicket, now: Date): number {
  const seconds = Math.floor((getEpochMs(expiresAt) - now.getTime()) / 1000);
  return clamp(seconds, 0, product.validityMin * secondsInMinute);
}

/** Rounded down, in the largest unit of which at least two are left. */
export function getTimeLeft(
  ticket: ActiveTicket,
  now: Date,
): { count: number; unit: 'days' | 'hours' | 'minutes' } {
  const seconds = getSecondsLeft(ticket, now);
  if (seconds >= 2 * secondsInDay)
    return { count: Math.floor(seconds / secondsInDay), unit: 'days' };
  if (seconds >= 2 * secondsInHour)
    return { count: Math.floor(seconds / secondsInHour), unit: 'hours' };
  return { count: Math.floor(seconds / secondsInMinute), unit: 'minutes' };
}
