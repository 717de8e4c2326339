import { useTranslation } from 'react-i18next';

import { useLineLabel } from '@/entities/line/@x/departure';
import type { Departure } from '@/shared/api';
import { joinSpoken, useFormatters } from '@/shared/lib';

import { getLiveDelayMinutes } from './departureDelay';
import { useClockTimes } from './useClockTimes';
import { useDepartureTime } from './useDepartureTime';

/** Returns the time and the status in full words, such as "08:48, in 7 minutes, on time". */
export function useSpokenTime(departure: Departure, isArrival = false): string {
  const { t } = useTranslation('live');
  const { formatSpokenDuration, formatSpokenDelay } = useFormatters();
  const { minutesToGo, day } = useDepartureTime(departure);
  const { time } = useClockTimes(departure, isArrival);
  if (departure.isCancelled) return joinSpoken([day, time, t('departure.cancelled')]);

  const delayMinutes = getLiveDelayMinutes(departure);
  return joinSpoken([
    day,
    time,
    minutesToGo === 0 && t('departure.now'),
    minutesToGo ? t('departure.in', { duration: formatSpokenDuration(minutesToGo) }) : null,
    delayMinutes === null ? t('departure.scheduled') : formatSpokenDelay(delayMinutes),
  ]);
}

export function useSpokenDeparture(departure: Departure, isArrival = false): string {
  const { t } = useTranslation('live');
  const getLineLabel = useLineLabel();
  const { mode, line, direction, origin, platform, isPlatformChanged } = departure;
  const platformKey = isPlatformChanged ? 'departure.changedPlatform' : 'departure.platformName';
  return joinSpoken([
    getLineLabel(mode, line),
    isArrival ? t('departure.from', { origin }) : t('departure.to', { direction }),
    useSpokenTime(departure, isArrival),
    platform && !departure.isCancelled ? t(platformKey, { platform }) : null,
  ]);
}
