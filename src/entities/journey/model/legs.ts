import { differenceInSeconds } from 'date-fns';

import { getLineFill, getModeColor } from '@/entities/line/@x/journey';
import type { Leg } from '@/shared/api';
import { getContrastRatio, getDelayMinutes } from '@/shared/lib';
import type { Theme } from '@/shared/ui';

const MIN_STROKE_CONTRAST = 2.2;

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

/** The colour of a leg drawn as a line. A navy or black one would vanish in the dark theme. */
export function getLegStroke(leg: Leg, { scheme, colors }: Theme): string {
  const fill = getLegFill(leg);
  const isTooDark =
    scheme === 'dark' && getContrastRatio(fill, colors.surface) < MIN_STROKE_CONTRAST;
  return isTooDark ? colors[getModeColor(leg.mode)] : fill;
}

/** Null without live data. */
export function getDepartureDelayMinutes({ transit, startAt }: Leg): number | null {
  return transit?.isRealtime ? getDelayMinutes(transit.scheduledStartAt, startAt) : null;
}
