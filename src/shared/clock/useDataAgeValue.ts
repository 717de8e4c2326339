import { useClockStore } from './serverClock';
import { useClockValue } from './useClockValue';

/** `dataUpdatedAt` is a query's timestamp, which comes from the uncorrected device clock. */
export function useDataAgeValue<Value>(
  dataUpdatedAt: number,
  selectValue: (ageMs: number) => Value,
): Value {
  const offsetMs = useClockStore((state) => state.offsetMs);
  return useClockValue((now) => selectValue(Math.max(0, now.getTime() - offsetMs - dataUpdatedAt)));
}
