import { addMinutes, isAfter, max } from 'date-fns';
import { useState } from 'react';

import { getNow, useClockValue } from '@/shared/clock';
import type { TravelTime } from '@/shared/navigation';

/** Leaves time to search for a time that was deliberately picked in the past. */
const MIN_LIFETIME_MINUTES = 10;

type TravelTimeState = [TravelTime | undefined, (time: TravelTime | undefined) => void];

/** Plan stays mounted for days, so a picked time reverts to leaving now once it has passed. */
export function useTravelTime(): TravelTimeState {
  const [selection, setSelection] = useState<{ time: TravelTime; expiresAt: Date }>();
  const time = useClockValue((now) =>
    selection && isAfter(selection.expiresAt, now) ? selection.time : undefined,
  );

  function setTime(nextTime: TravelTime | undefined): void {
    const minExpiresAt = addMinutes(getNow(), MIN_LIFETIME_MINUTES);
    setSelection(nextTime && { time: nextTime, expiresAt: max([nextTime.dateTime, minExpiresAt]) });
  }

  return [time, setTime];
}
