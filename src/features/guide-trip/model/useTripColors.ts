import { getLegFill, isRide } from '@/entities/journey';
import { getReadableTextColor } from '@/shared/lib';
import { useTheme } from '@/shared/ui';

import { useActiveTrip } from './activeTripStore';

/** The current ride's colour, the brand colour on foot, and the success colour on arrival. */
export function useTripColors(): { fillColor: string; textColor: string } {
  const { colors } = useTheme();
  const leg = useActiveTrip(({ journey, progress }) => journey.legs[progress.legIndex]);
  const fillColor = leg && isRide(leg) ? getLegFill(leg) : colors[leg ? 'brand' : 'success'];
  return { fillColor, textColor: getReadableTextColor(fillColor) };
}
