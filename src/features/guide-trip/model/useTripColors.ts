import { getLegFill, isRide } from '@/entities/journey';
import { getReadableTextColor } from '@/shared/lib';
import { useTheme } from '@/shared/ui';

import type { ActiveTrip } from './activeTripStore';

/** The current ride's colour, the brand colour on foot, and the success colour on arrival. */
export function useTripColors({ journey, progress }: ActiveTrip): {
  fillColor: string;
  textColor: string;
} {
  const { colors } = useTheme();
  const leg = journey.legs[progress.legIndex];
  const fillColor = leg && isRide(leg) ? getLegFill(leg) : colors[leg ? 'brand' : 'success'];
  return { fillColor, textColor: getReadableTextColor(fillColor) };
}
