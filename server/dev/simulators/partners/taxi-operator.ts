import { addMinutes, addSeconds, differenceInSeconds } from 'date-fns';
import { clamp } from 'es-toolkit';
import { getTariffPriceCents } from '../../../src/modules/fares/tariff-price.ts';
import {
  getDistanceMeters,
  getPathLengthMeters,
  interpolatePoint,
  type LatLon,
} from '../../../src/routing/geo.ts';
import type { StreetPath } from '../../../src/routing/streets/street-path.ts';
import type { Booking, Option } from './booking-store.ts';
import {
  getSeededTariff,
  type Operator,
  type OperatorSetup,
  type PlanningRequest,
  type Step,
} from './operator.ts';
import { formatLicensePlate, getCyclicItem, TAXIS } from './vehicles.ts';

const CANCELLATION_FEE_CENTS = 500;
const WAIT_MIN = 5;
const FIRST_TAXI_NUMBER = 218;
// The simulated taxi covers each path in this time, whatever its length.
const APPROACH_SECONDS = 45;
const RIDE_SECONDS = 60;
const MANUAL_PROGRESS_FRACTION = 0.2;
const DRIVER_OFFSETS_DEGREES = [
  { lat: 0.008, lon: -0.01 },
  { lat: -0.008, lon: 0.01 },
  { lat: 0.002, lon: 0.002 },
];

type TaxiPaths = WeakMap<Booking, { approach: StreetPath; ride: StreetPath }>;

function getPointAlongPath({ geometry }: StreetPath, fraction: number): LatLon | undefined {
  let remainingMeters = getPathLengthMeters(geometry) * fraction;
  for (const [index, to] of geometry.entries()) {
    const from = geometry[index - 1] ?? to;
    const lengthMeters = getDistanceMeters(from, to);
    if (remainingMeters < lengthMeters)
      return interpolatePoint(from, to, remainingMeters / lengthMeters);
    remainingMeters -= lengthMeters;
  }
  return geometry.at(-1);
}

function findApproach({ findDrivingPath }: OperatorSetup, pickup: LatLon): StreetPath | null {
  for (const { lat, lon } of DRIVER_OFFSETS_DEGREES) {
    const path = findDrivingPath({ lat: pickup.lat + lat, lon: pickup.lon + lon }, pickup);
    // The first point is the requested origin, which is not on a street.
    if (path) return { ...path, geometry: path.geometry.slice(1) };
  }
  return findDrivingPath(pickup, pickup);
}

function findOptions(
  { clock, findDrivingPath }: OperatorSetup,
  { from, to }: PlanningRequest,
): Option[] {
  const path = to && findDrivingPath(from, to);
  if (!path) return [];
  const startAt = addMinutes(clock.now(), WAIT_MIN);
  return [
    {
      from,
      to,
      startAt,
      endAt: addSeconds(startAt, path.durationSeconds),
      distanceMeters: path.distanceMeters,
      waitMin: WAIT_MIN,
      pricing: {
        amountCents: getTariffPriceCents(getSeededTariff('taxi'), path),
        isEstimate: true,
      },
      cancellationFeeCents: CANCELLATION_FEE_CENTS,
    },
  ];
}

function createSteps(setup: OperatorSetup, pathsByBooking: TaxiPaths): Step[] {
  const { clock, store, findDrivingPath } = setup;
  let assignedCount = 0;

  function getRidePath(booking: Booking): StreetPath {
    const path =
      pathsByBooking.get(booking)?.ride ??
      findDrivingPath(booking.from, booking.to ?? booking.from);
    if (!path) throw new Error(`Booking id="${booking.id}" has no driving path`);
    return path;
  }

  function assignDriver(booking: Booking): void {
    const ride = getRidePath(booking);
    pathsByBooking.set(booking, { ride, approach: findApproach(setup, booking.from) ?? ride });
    const taxiNumber = FIRST_TAXI_NUMBER + assignedCount;
    booking.asset = {
      ...getCyclicItem(TAXIS, assignedCount++),
      id: String(taxiNumber),
      name: `Taxi ${taxiNumber}`,
      licensePlate: formatLicensePlate('TX', taxiNumber),
    };
    booking.cancellationFeeCents = CANCELLATION_FEE_CENTS;
    store.setState(booking, 'CONFIRMED');
  }

  function startRide(booking: Booking): void {
    booking.endAt = addSeconds(clock.now(), getRidePath(booking).durationSeconds);
    store.setState(booking, 'STARTED');
  }

  function finishRide(booking: Booking): void {
    store.finishBooking(
      booking,
      getTariffPriceCents(getSeededTariff('taxi'), getRidePath(booking)),
    );
  }

  function cancelRide(booking: Booking): void {
    booking.cancellationFeeCents = 0;
    store.setState(booking, 'CANCELLED');
  }

  return [
    {
      id: 'assign-taxi-driver',
      label: 'Assign a taxi driver',
      state: 'CONDITIONAL_CONFIRMED',
      automaticDelaySeconds: 15,
      callbacks: ['COMMIT', 'ASSIGN_ASSET', 'ETA'],
      run: assignDriver,
    },
    {
      id: 'find-no-taxi',
      label: 'Find no taxi',
      state: 'CONDITIONAL_CONFIRMED',
      callbacks: ['DENY'],
      run: (booking) => store.setState(booking, 'REJECTED'),
    },
    {
      id: 'start-taxi-ride',
      label: 'Pick up the taxi passenger',
      state: 'CONFIRMED',
      automaticDelaySeconds: APPROACH_SECONDS,
      callbacks: ['SET_IN_USE'],
      run: startRide,
    },
    {
      id: 'finish-taxi-ride',
      label: 'Finish a taxi ride',
      state: 'STARTED',
      automaticDelaySeconds: RIDE_SECONDS,
      callbacks: ['FINISH'],
      run: finishRide,
    },
    {
      id: 'cancel-taxi',
      label: 'Taxi driver cancels',
      state: 'CONFIRMED',
      callbacks: ['CANCEL'],
      run: cancelRide,
    },
  ];
}

export function createTaxiOperator(setup: OperatorSetup): Operator {
  const pathsByBooking: TaxiPaths = new WeakMap();
  return {
    assetClass: 'TAXI',
    committedState: 'CONDITIONAL_CONFIRMED',
    isAvailable: () => true,
    findOptions: (request) => findOptions(setup, request),
    getProgress(booking) {
      const isOnBoard = booking.state === 'STARTED';
      const path = pathsByBooking.get(booking)?.[isOnBoard ? 'ride' : 'approach'];
      if (!path) return undefined;
      const elapsedSeconds = differenceInSeconds(setup.clock.now(), booking.changedAt);
      const fraction = setup.isAutomatic()
        ? clamp(elapsedSeconds / (isOnBoard ? RIDE_SECONDS : APPROACH_SECONDS), 0, 1)
        : MANUAL_PROGRESS_FRACTION;
      return {
        position: getPointAlongPath(path, fraction) ?? booking.from,
        remainingMin: Math.ceil((path.durationSeconds * (1 - fraction)) / 60),
      };
    },
    steps: createSteps(setup, pathsByBooking),
  };
}
