import { isAfter } from 'date-fns';

import type { TravelTime } from '@/shared/navigation';

/** Returns undefined, which means leaving now, when a stored or shared `time` has passed. */
export function dropPastTime(time: TravelTime | undefined, now: Date): TravelTime | undefined {
  return time && isAfter(time.dateTime, now) ? time : undefined;
}
