import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { MobilitySession } from '../../../db/schema/sessions.ts';

/**
 * Returns "14 min", "3 h" or "3 h 05", which read the same in English and French. The app parses
 * this format to spell it out for screen readers.
 */
export function formatRideDuration({ startAt, endAt }: MobilitySession): string {
  const totalMinutes = Math.max(
    1,
    differenceInMinutes(endAt ?? startAt, startAt, { roundingMethod: 'ceil' }),
  );
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}
