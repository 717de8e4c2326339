import { subMinutes } from 'date-fns';
import { clamp } from 'es-toolkit';
import type { CarPark } from '../../../src/db/schema/road-data.ts';
import type { CarParkFacility } from '../../../src/region/osm/facilities.ts';
import { getDrift, getLocalHour, getPeakWeight } from './daily-profile.ts';

const DEFAULT_CAPACITY = 150;
const STALE_CAR_PARK_INDEX = 2;
const STALE_COUNT_AGE_MIN = 40;

/** Car parks fill during the working day. One counter reports late, so its count is stale. */
export function simulateCarParkCounts(
  facilities: CarParkFacility[],
  now: Date,
  timeZone: string,
): CarPark[] {
  return facilities.map((facility, index) => {
    const updatedAt = index === STALE_CAR_PARK_INDEX ? subMinutes(now, STALE_COUNT_AGE_MIN) : now;
    const peakOccupancy = 0.45 + 0.07 * (index % 5);
    const occupancy =
      0.2 +
      peakOccupancy * getPeakWeight(getLocalHour(updatedAt, timeZone) - 13.5, 6) +
      0.04 * getDrift(updatedAt, index);
    const capacity = facility.capacity ?? DEFAULT_CAPACITY;
    return {
      ...facility,
      capacity,
      free: Math.round(capacity * clamp(1 - occupancy, 0, 1)),
      isOpen: true,
      updatedAt,
    };
  });
}
