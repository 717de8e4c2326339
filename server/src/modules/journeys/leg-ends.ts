import type { PlannedLeg } from '../../routing/planner/itinerary.ts';
import { toIsoString } from './epoch-seconds.ts';
import type { Leg } from './schemas.ts';

export function getLegEnds({
  from,
  to,
  startTime,
  endTime,
}: Pick<PlannedLeg, 'from' | 'to' | 'startTime' | 'endTime'>): Pick<
  Leg,
  'fromName' | 'toName' | 'from' | 'to' | 'startAt' | 'endAt'
> {
  return {
    fromName: from.name,
    toName: to.name,
    from: { lat: from.lat, lon: from.lon },
    to: { lat: to.lat, lon: to.lon },
    startAt: toIsoString(startTime),
    endAt: toIsoString(endTime),
  };
}
