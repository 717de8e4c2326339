import { tz } from '@date-fns/tz';
import { startOfDay } from 'date-fns';

import { useClockValue } from '../../clock';
import { useFormatters } from './FormattersProvider';

/** Returns the last midnight of the region's time zone, in epoch milliseconds. */
export function useStartOfToday(): number {
  const { timeZone } = useFormatters();
  return useClockValue((now) => startOfDay(now, { in: tz(timeZone) }).getTime());
}
