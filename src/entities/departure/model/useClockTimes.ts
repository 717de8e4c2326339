import { addMinutes } from 'date-fns/addMinutes';

import type { Departure } from '@/shared/api';
import { useFormatters } from '@/shared/lib';

import { getLiveDelayMinutes } from './departureDelay';

interface ClockTimes {
  /** The expected time with live data, and the scheduled time without. */
  time: string;
  /** The scheduled time to strike out beside `time`. */
  replacedTime: string | null;
}

export function useClockTimes(departure: Departure, isArrival = false): ClockTimes {
  const formatters = useFormatters();
  const formatTime = isArrival ? formatters.formatArrivalTime : formatters.formatTime;
  const { scheduledAt, expectedAt, isRealtime } = departure;
  const time = formatTime(isRealtime ? expectedAt : scheduledAt);
  const delayMinutes = getLiveDelayMinutes(departure);
  if (!delayMinutes) return { time, replacedTime: null };

  // A delay rounds to the nearest minute and a clock time does not, so a delay of 100 s would
  // read "+2 min" between two times that are one minute apart.
  const matchesDelay = formatTime(addMinutes(scheduledAt, delayMinutes)) === time;
  return { time, replacedTime: matchesDelay ? formatTime(scheduledAt) : null };
}
