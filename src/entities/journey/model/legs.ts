import { differenceInSeconds } from 'date-fns';

import { getLineFill } from '@/entities/line/@x/journey';
import type { Leg } from '@/shared/api';
import { getDelayMinutes } from '@/shared/lib';

export function isRide(leg: Leg): boolean {
  return leg.mode !== 'walk';
}

/** At least 1, so that no leg reads "0 min". */
export function getLegMinutes(leg: Leg): number {
  return Math.max(1, Math.round(differenceInSeconds(leg.endAt, leg.startAt) / 60));
}

export function getLegFill(leg: Leg): string {
  return getLineFill(leg.mode, leg.transit?.color);
}

/** Null without live data. */
export function getDepartureDelayMinutes({ transit, startAt }: Leg): number | null {
  return transit?.isRealtime ? getDelayMinutes(transit.scheduledStartAt, startAt) : null;
}
