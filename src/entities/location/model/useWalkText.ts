import { useTranslation } from 'react-i18next';

import type { LatLon } from '@/shared/api';
import { useFormatters } from '@/shared/lib';
import { getDistanceMeters } from '@/shared/map';

/** Walking speed over the straight-line distance, which allows for detours. */
const WALK_METERS_PER_MINUTE = 62;
const MAX_WALK_MINUTES = 30;

/** Returns the estimated walking time, or the distance when it is too far to walk. */
export function useWalkText(
  from: LatLon | null,
  to: LatLon | null,
): { text: string; spokenText: string } | null {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatSpokenDistance, formatSpokenDuration } =
    useFormatters();
  if (!from || !to) return null;

  const distanceMeters = getDistanceMeters(from, to);
  const minutes = Math.max(1, Math.ceil(distanceMeters / WALK_METERS_PER_MINUTE));
  if (minutes > MAX_WALK_MINUTES) {
    return {
      text: formatDistance(distanceMeters),
      spokenText: formatSpokenDistance(distanceMeters),
    };
  }
  return {
    text: t('walk', { duration: formatDuration(minutes) }),
    spokenText: t('walk', { duration: formatSpokenDuration(minutes) }),
  };
}
