import { differenceInSeconds } from 'date-fns';

import { getLineFill, getLineStroke } from '@/entities/line/@x/journey';
import type { Leg } from '@/shared/api';
import { getDelayMinutes } from '@/shared/lib';
import type { Theme } from '@/shared/ui';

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

export function getLegStroke(leg: Leg, theme: Theme): string {
  return getLineStroke(leg.mode, leg.transit?.color, theme);
}

/** Null without live data. */
export function getDepartureDelayMinutes({ transit, startAt }: Leg): number | null {
  return transit?.isRealtime ? getDelayMinutes(transit.scheduledStartAt, startAt) : null;
}
