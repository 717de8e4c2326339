import { sortBy } from 'es-toolkit';
import type { SharingService } from '../../../src/realtime/gbfs-stations.ts';
import type { Region } from '../../../src/region/region.ts';
import { getDistanceMeters, type LatLon } from '../../../src/routing/geo.ts';
import { createRandom } from '../../demo-region/random.ts';

export interface InventoryStation extends LatLon {
  /** The station's rank by distance from the region's centre, from 1. */
  id: string;
  name: string;
  capacity: number;
  vehicleIds: string[];
  /** Simulated riders leave this many vehicles alone, so known vehicle numbers stay available. */
  reservedCount: number;
  isOpen: boolean;
  isStale: boolean;
}

/** The vehicles of one operator. The GBFS feed publishes every change to it. */
export interface VehicleInventory {
  stations: InventoryStation[];
  /** Returns the station that the vehicle leaves. */
  takeVehicle(vehicleId: string): InventoryStation;
  returnVehicle(vehicleId: string, stationId: string): void;
  /** Moves a few vehicles between stations, as other riders would. */
  simulateRides(): void;
}

const DEFAULT_CAPACITIES = { bike: 20, car: 3 };
// A vehicle's number is its first station's ID followed by two digits.
const MAX_CAPACITY = 99;

/** Puts every state that the app can show within sight of the region's centre. */
const BIKE_STATION_STATES: Record<string, { count?: number; isOpen?: boolean; isStale?: boolean }> =
  {
    1: { count: 9 },
    3: { count: 2 },
    4: { count: 0 },
    7: { isStale: true },
    9: { isOpen: false },
  };

export function createVehicleInventory(
  service: SharingService,
  region: Pick<Region, 'center' | 'facilities'>,
): VehicleInventory {
  const random = createRandom(1);
  const facilities = sortBy(region.facilities[`${service}Stations`], [
    (facility) => getDistanceMeters(facility, region.center),
  ]);
  const stations = facilities.map((facility, index): InventoryStation => {
    const id = String(index + 1);
    const capacity = Math.min(facility.capacity ?? DEFAULT_CAPACITIES[service], MAX_CAPACITY);
    const state = service === 'bike' ? BIKE_STATION_STATES[id] : { count: capacity };
    const count = Math.min(
      capacity,
      state?.count ?? Math.round(capacity * random.getFloat(0.25, 0.75)),
    );
    return {
      ...facility,
      id,
      capacity,
      vehicleIds: Array.from(
        { length: count },
        (_, vehicleIndex) => id + String(vehicleIndex + 1).padStart(2, '0'),
      ),
      reservedCount: Math.ceil(count / 2),
      isOpen: state?.isOpen ?? true,
      isStale: state?.isStale ?? false,
    };
  });

  function takeVehicle(vehicleId: string): InventoryStation {
    const station = stations.find(({ vehicleIds }) => vehicleIds.includes(vehicleId));
    if (!station?.isOpen) throw new Error(`vehicleId="${vehicleId}" is not at an open station`);
    station.vehicleIds = station.vehicleIds.filter((id) => id !== vehicleId);
    return station;
  }

  function returnVehicle(vehicleId: string, stationId: string): void {
    const station = stations.find(({ id }) => id === stationId);
    if (!station?.isOpen || station.vehicleIds.length >= station.capacity) {
      throw new Error(`stationId="${stationId}" is unknown, closed or full`);
    }
    if (stations.some(({ vehicleIds }) => vehicleIds.includes(vehicleId))) {
      throw new Error(`vehicleId="${vehicleId}" is already at a station`);
    }
    station.vehicleIds.push(vehicleId);
  }

  function simulateRides(): void {
    const activeStations = stations.filter(({ isOpen, isStale }) => isOpen && !isStale);
    for (const origin of activeStations.filter(() => random.getBoolean(0.15))) {
      const destination = random.pickItem(activeStations);
      const vehicleId = origin.vehicleIds.slice(origin.reservedCount).at(-1);
      // The last free dock is left for the traveller's own ride.
      if (!vehicleId || destination.vehicleIds.length >= destination.capacity - 1) continue;
      takeVehicle(vehicleId);
      returnVehicle(vehicleId, destination.id);
    }
  }

  return { stations, takeVehicle, returnVehicle, simulateRides };
}
