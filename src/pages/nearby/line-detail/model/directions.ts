import type { LineDirection } from '@/shared/api';

/** A trip that ends early has its own headsign, so the next departures are searched as well. */
export function findDirectionByHeadsign(
  directions: LineDirection[],
  headsign: string | undefined,
): LineDirection | undefined {
  if (headsign === undefined) return undefined;
  return (
    directions.find((direction) => direction.headsign === headsign) ??
    directions.find(({ stops }) => stops.some((stop) => stop.nextDeparture?.direction === headsign))
  );
}
