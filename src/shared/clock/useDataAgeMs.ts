import { useClockStore } from './serverClock';
import { useNow } from './useNow';

/** `updatedAt` is a query's `dataUpdatedAt`, which comes from the uncorrected device clock. */
export function useDataAgeMs(updatedAt: number): number {
  const now = useNow();
  const offsetMs = useClockStore((state) => state.offsetMs);
  return Math.max(0, now.getTime() - offsetMs - updatedAt);
}
