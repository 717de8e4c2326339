import { differenceInSeconds } from 'date-fns';
import { minBy } from 'es-toolkit';
import { getTariffPriceCents } from '../../../src/modules/fares/tariff-price.ts';
import { getDistanceMeters } from '../../../src/routing/geo.ts';
import { findByName } from '../find-by-name.ts';
import type { InventoryStation, VehicleInventory } from '../gbfs/vehicle-inventory.ts';
import type { Booking, Option } from './booking-store.ts';
import {
  getAssetId,
  getSeededTariff,
  toStationPlace,
  type Operator,
  type OperatorSetup,
  type PlanningRequest,
} from './operator.ts';

const TYPICAL_RIDE_METERS = 1200;

function listRequestedBikes(
  station: InventoryStation,
  { from, useAssets }: PlanningRequest,
): string[] {
  if (!station.isOpen) return [];
  if (!useAssets) return station.id === from.stationId ? station.vehicleIds : [];
  return station.vehicleIds.filter(
    (id, index) => useAssets.includes(id) || useAssets.includes(`dock:${station.id}:${index + 1}`),
  );
}

export function createBikeOperator(
  { clock, store }: OperatorSetup,
  inventory: VehicleInventory,
): Operator {
  const tariff = getSeededTariff('bike');

  function isAvailable(option: Option): boolean {
    return !store.listLiveBookings().some(({ asset }) => asset?.id === getAssetId(option));
  }

  function dockBike(booking: Booking, values: Record<string, string>): void {
    const stations = inventory.stations.filter(
      (station) => station.isOpen && station.vehicleIds.length < station.capacity,
    );
    const station = values.station
      ? findByName(stations, values.station)
      : minBy(stations, (other) =>
          Math.abs(getDistanceMeters(booking.from, other) - TYPICAL_RIDE_METERS),
        );
    if (!station) throw new Error('No station has a free dock');
    inventory.returnVehicle(getAssetId(booking), station.id);
    booking.to = toStationPlace(station);
    const durationSeconds = Math.max(0, differenceInSeconds(clock.now(), booking.changedAt));
    store.finishBooking(
      booking,
      getTariffPriceCents(tariff, { durationSeconds, distanceMeters: 0 }),
    );
  }

  return {
    assetClass: 'BICYCLE',
    committedState: 'CONFIRMED',
    isAvailable,
    findOptions: (request) =>
      inventory.stations
        .flatMap((station) =>
          listRequestedBikes(station, request).map((id) => ({
            from: toStationPlace(station),
            startAt: clock.now(),
            asset: { id, propulsion: 'MUSCLE' },
            pricing: tariff,
          })),
        )
        .filter(isAvailable),
    legEventHandlers: {
      SET_IN_USE(booking) {
        inventory.takeVehicle(getAssetId(booking));
        store.setState(booking, 'STARTED');
      },
    },
    steps: [
      {
        id: 'dock-bike',
        label: 'Dock a bike',
        fields: [{ name: 'station', label: 'Station (optional)' }],
        state: 'STARTED',
        automaticDelaySeconds: 120,
        callbacks: ['FINISH'],
        run: dockBike,
      },
    ],
  };
}
