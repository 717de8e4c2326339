import { describe, expect, it } from 'vitest';
import { createVehicleInventory } from './vehicle-inventory.ts';

function createInventory() {
  const bikeStations = Array.from({ length: 10 }, (_, index) => ({
    name: `Station ${index}`,
    lat: index,
    lon: 0,
    capacity: 9,
  }));
  return createVehicleInventory('bike', {
    center: { lat: 0, lon: 0 },
    facilities: { bikeStations },
  });
}

function listVehicleIds({ stations }) {
  return stations.flatMap(({ vehicleIds }) => vehicleIds);
}

describe('the vehicle inventory', () => {
  it('refuses to release a vehicle twice', () => {
    const inventory = createInventory();
    inventory.takeVehicle('101');

    expect(() => inventory.takeVehicle('101')).toThrow('vehicleId="101" is not at an open station');
  });

  it('refuses a return to a full station', () => {
    const inventory = createInventory();
    inventory.takeVehicle('201');

    expect(() => inventory.returnVehicle('201', '1')).toThrow(
      'stationId="1" is unknown, closed or full',
    );
  });

  it('moves vehicles in simulated rides, without losing one or moving the reserved ones', () => {
    const inventory = createInventory();
    const initialIds = listVehicleIds(inventory);

    for (let step = 0; step < 500; step++) inventory.simulateRides();

    expect(listVehicleIds(inventory)).not.toEqual(initialIds);
    expect(listVehicleIds(inventory).sort()).toEqual(initialIds.sort());
    expect(inventory.stations[0].vehicleIds.slice(0, 3)).toEqual(['101', '102', '103']);
  });
});
