import { z } from 'zod';
import type { SharingService } from '../../../src/realtime/gbfs-stations.ts';
import { findByName } from '../find-by-name.ts';
import type { Scenario, Simulator, SimulatorSetup } from '../simulator.ts';
import { createGbfsFiles } from './gbfs-files.ts';
import { createVehicleInventory, type VehicleInventory } from './vehicle-inventory.ts';

export interface GbfsSimulator extends Simulator {
  inventories: Record<SharingService, VehicleInventory>;
}

const RIDE_INTERVAL_MS = 20_000;
// Each service uses another version, so that development exercises both.
const VERSIONS = { bike: '3.0', car: '2.3' } as const;

function createStationScenarios({ stations }: VehicleInventory): Scenario[] {
  const stationField = { name: 'station', label: 'Bike station', defaultValue: stations[0]?.name };
  let nextVehicleNumber = 900_001;
  return [
    {
      id: 'set-bike-count',
      label: 'Set the number of bikes',
      fields: [stationField, { name: 'count', label: 'Bikes', defaultValue: '0' }],
      run(values) {
        const station = findByName(stations, values.station ?? '');
        const { data: count } = z.coerce
          .number()
          .int()
          .min(0)
          .max(station.capacity)
          .safeParse(values.count);
        if (count === undefined)
          throw new Error(
            `count="${values.count}" is not an integer from 0 to ${station.capacity}`,
          );
        station.vehicleIds = Array.from(
          { length: count },
          (_, index) => station.vehicleIds[index] ?? String(nextVehicleNumber++),
        );
        return `${station.name} now has ${count} of ${station.capacity} docks occupied.`;
      },
    },
    {
      id: 'toggle-bike-station',
      label: 'Close or reopen a station',
      fields: [stationField],
      run(values) {
        const station = findByName(stations, values.station ?? '');
        station.isOpen = !station.isOpen;
        return `${station.name} is now ${station.isOpen ? 'open' : 'closed'}.`;
      },
    },
  ];
}

export function createGbfsSimulator({
  region,
  clock,
  simulatorsUrl,
}: SimulatorSetup): GbfsSimulator {
  const inventories = {
    bike: createVehicleInventory('bike', region),
    car: createVehicleInventory('car', region),
  };
  const getBaseUrl = (service: SharingService): string => `${simulatorsUrl}/gbfs/${service}`;
  let rideTimer: NodeJS.Timeout | undefined;

  return {
    name: 'gbfs',
    inventories,
    liveSources: {
      bikeGbfsUrl: `${getBaseUrl('bike')}/gbfs.json`,
      carGbfsUrl: `${getBaseUrl('car')}/gbfs.json`,
    },
    scenarios: createStationScenarios(inventories.bike),
    registerRoutes(app) {
      for (const service of ['bike', 'car'] as const) {
        const system = {
          id: service,
          version: VERSIONS[service],
          baseUrl: getBaseUrl(service),
          timeZone: region.timeZone,
          stations: inventories[service].stations,
        };
        app.get<{ Params: { fileName: string } }>(
          `/${service}/:fileName`,
          ({ params }, reply) =>
            createGbfsFiles(system, clock.now()).get(params.fileName) ?? reply.callNotFound(),
        );
      }
    },
    start() {
      rideTimer = setInterval(() => inventories.bike.simulateRides(), RIDE_INTERVAL_MS);
    },
    stop: () => clearInterval(rideTimer),
  };
}
