import { areIntervalsOverlapping, differenceInSeconds, max } from 'date-fns';
import { secondsInHour } from 'date-fns/constants';
import { ApiError } from '../../../src/http/problem.ts';
import type { Tariff } from '../../../src/modules/fares/fare-table.ts';
import { getTariffPriceCents } from '../../../src/modules/fares/tariff-price.ts';
import type { VehicleInventory } from '../gbfs/vehicle-inventory.ts';
import type { Asset, Booking, BookingStore, Option, Place } from './booking-store.ts';
import {
  getAssetId,
  getSeededTariff,
  toStationPlace,
  type Operator,
  type OperatorSetup,
} from './operator.ts';
import { formatLicensePlate, getCyclicItem, SHARED_CAR_MODELS } from './vehicles.ts';

const METERS_PER_STARTED_HOUR = 8000;

interface Car {
  asset: Asset;
  from: Place;
  pricing: Tariff;
}

function createFleet({ stations }: VehicleInventory): Car[] {
  const tariff = getSeededTariff('car');
  return stations.flatMap((station) =>
    station.vehicleIds.map((id, index) => {
      const { surchargeCents, ...model } = getCyclicItem(SHARED_CAR_MODELS, index);
      return {
        asset: { ...model, id, licensePlate: formatLicensePlate('GA', Number(id)) },
        from: toStationPlace(station),
        pricing: { ...tariff, intervalCents: tariff.intervalCents + surchargeCents },
      };
    }),
  );
}

/** Returns the end of the other bookings of the same car that overlap `option`, if there are any. */
function findConflictEnd(store: BookingStore, option: Option & { id?: string }): Date | undefined {
  const getPeriod = ({ startAt, endAt = startAt }: Option): { start: Date; end: Date } => ({
    start: startAt,
    end: endAt,
  });
  const conflicts = store
    .listLiveBookings()
    .filter((booking) => booking.id !== option.id && booking.asset?.id === option.asset?.id)
    .map(getPeriod)
    .filter((period) => areIntervalsOverlapping(period, getPeriod(option)));
  return conflicts.length > 0 ? max(conflicts.map(({ end }) => end)) : undefined;
}

export function createCarOperator(
  { clock, store }: OperatorSetup,
  inventory: VehicleInventory,
): Operator {
  const fleet = createFleet(inventory);

  function changePeriod(
    booking: Booking,
    period: Partial<Pick<Option, 'startAt' | 'endAt'>>,
  ): void {
    if (findConflictEnd(store, { ...booking, ...period }))
      throw new ApiError(
        400,
        'conflict',
        `Car id="${getAssetId(booking)}" has an overlapping booking`,
      );
    Object.assign(booking, period);
  }

  function finishRental(booking: Booking): void {
    const car = fleet.find(({ asset }) => asset.id === getAssetId(booking));
    if (!car?.from.stationId) throw new Error(`Car id="${getAssetId(booking)}" has no stationId`);
    inventory.returnVehicle(car.asset.id, car.from.stationId);
    const durationSeconds = Math.max(
      secondsInHour,
      differenceInSeconds(clock.now(), booking.startAt),
    );
    const distanceMeters = Math.ceil(durationSeconds / secondsInHour) * METERS_PER_STARTED_HOUR;
    booking.distanceMeters = distanceMeters;
    store.finishBooking(
      booking,
      getTariffPriceCents(car.pricing, { durationSeconds, distanceMeters }),
    );
  }

  return {
    assetClass: 'CAR',
    committedState: 'CONFIRMED',
    isAvailable: (option) => !findConflictEnd(store, option),
    findOptions: ({ from, useAssets, departureTime = clock.now(), arrivalTime }) =>
      fleet
        .filter(
          (car) =>
            car.from.stationId === from.stationId && (useAssets?.includes(car.asset.id) ?? true),
        )
        .map((car) => ({ ...car, startAt: departureTime, endAt: arrivalTime }))
        .map((option) => ({ ...option, reservedUntil: findConflictEnd(store, option) })),
    legEventHandlers: {
      SET_IN_USE(booking) {
        inventory.takeVehicle(getAssetId(booking));
        store.setState(booking, 'STARTED');
      },
      TIME_EXTEND: (booking, endAt) => changePeriod(booking, { endAt }),
      FINISH: finishRental,
    },
    steps: [
      {
        id: 'start-car-booking',
        label: 'Move the start of a car booking to now',
        state: 'CONFIRMED',
        callbacks: ['ASSIGN_ASSET'],
        run: (booking) => changePeriod(booking, { startAt: clock.now() }),
      },
      {
        id: 'lock-car',
        label: 'Return a car with its key card',
        state: 'STARTED',
        automaticDelaySeconds: 150,
        callbacks: ['FINISH'],
        run: finishRental,
      },
    ],
  };
}
