import { minutesToMilliseconds } from 'date-fns';

import type { Region } from '@/shared/api';
import { getEpochMs } from '@/shared/lib';

export function isLiveAt(
  updatedAt: string | number,
  now: Date,
  { liveDataMaxAgeMin }: Region['limits'],
): boolean {
  return now.getTime() - getEpochMs(updatedAt) <= minutesToMilliseconds(liveDataMaxAgeMin);
}
