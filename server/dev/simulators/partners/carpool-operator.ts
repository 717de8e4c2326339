import { hash } from 'node:crypto';
import { addMinutes, addSeconds, max } from 'date-fns';
import { minBy, range, sumBy } from 'es-toolkit';
import type { Region } from '../../../src/region/region.ts';
import { getDistanceMeters } from '../../../src/routing/geo.ts';
import type { Option, Place } from './booking-store.ts';
import { getAssetId, type Operator, type OperatorSetup, type PlanningRequest } from './operator.ts';
import { CARPOOL_CARS, formatLicensePlate, getCyclicItem } from './vehicles.ts';

const MIN_RIDE_METERS = 3000;
const MAX_MEETING_POINT_METERS = 350;
/** Each interval has one ride, at a minute that depends on its meeting points. */
const INTERVAL_MIN = 20;
const INTERVAL_COUNT = 6;
const MAX_SEAT_COUNT = 3;
const BASE_CENTS = 150;
const PRICE_STEP_CENTS = 50;
const PRICE_STEP_METERS = 5000;

/** The meeting point of a meeting point is itself, so a search from it finds the same rides. */
function findMeetingPoint({ timetable }: Region, place: Place): Place {
  const station = minBy(timetable.stations, (other) => getDistanceMeters(place, other));
  const { name, lat, lon } =
    station && getDistanceMeters(place, station) <= MAX_MEETING_POINT_METERS ? station : place;
  return { name, lat, lon };
}

/** These properties derive from the ID, so no ride is stored until it is booked. */
function getRideProperties(rideId: string): {
  offsetMin: number;
  seatCapacity: number;
  carNumber: number;
} {
  const bytes = Buffer.from(rideId, 'hex');
  return {
    offsetMin: (bytes.readUInt8(0) % 3) * 5,
    seatCapacity: 1 + (bytes.readUInt8(1) % MAX_SEAT_COUNT),
    carNumber: bytes.readUInt16BE(2),
  };
}

function getPriceCents({
  distanceMeters = 0,
  seatCount = 1,
}: Pick<Option, 'distanceMeters' | 'seatCount'>): number {
  return (
    seatCount * (BASE_CENTS + Math.ceil(distanceMeters / PRICE_STEP_METERS) * PRICE_STEP_CENTS)
  );
}

export function createCarpoolOperator({
  clock,
  region,
  store,
  findDrivingPath,
}: OperatorSetup): Operator {
  function countFreeSeats(rideId: string): number {
    const bookings = store.listLiveBookings().filter(({ asset }) => asset?.id === rideId);
    return (
      getRideProperties(rideId).seatCapacity - sumBy(bookings, ({ seatCount = 1 }) => seatCount)
    );
  }

  function findOptions(request: PlanningRequest): Option[] {
    const from = findMeetingPoint(region, request.from);
    const to = findMeetingPoint(region, request.to ?? request.from);
    const path = findDrivingPath(from, to);
    if (!path || path.distanceMeters < MIN_RIDE_METERS) return [];
    const ride = {
      from,
      to,
      distanceMeters: path.distanceMeters,
      seatCount: request.nrOfTravelers,
    };
    const earliestTime = max([request.departureTime ?? clock.now(), clock.now()]);
    const firstInterval = Math.floor(earliestTime.getTime() / (INTERVAL_MIN * 60_000));

    const options = range(firstInterval, firstInterval + INTERVAL_COUNT).map((interval): Option => {
      const id = hash('sha256', [from.lat, from.lon, to.lat, to.lon, interval].join()).slice(0, 16);
      const { offsetMin, carNumber } = getRideProperties(id);
      const startAt = addMinutes(0, interval * INTERVAL_MIN + offsetMin);
      return {
        ...ride,
        startAt,
        endAt: addSeconds(startAt, path.durationSeconds),
        asset: {
          ...getCyclicItem(CARPOOL_CARS, interval),
          id,
          licensePlate: formatLicensePlate('CV', carNumber),
        },
        freeSeats: countFreeSeats(id),
        pricing: { amountCents: getPriceCents(ride), isEstimate: false },
      };
    });
    return options.filter(({ startAt }) => startAt >= earliestTime);
  }

  return {
    assetClass: 'CAR',
    committedState: 'CONFIRMED',
    findOptions,
    isAvailable: (option) => countFreeSeats(getAssetId(option)) >= (option.seatCount ?? 1),
    steps: [
      {
        id: 'start-carpool-ride',
        label: 'Start a carpool ride',
        state: 'CONFIRMED',
        automaticDelaySeconds: 90,
        callbacks: ['SET_IN_USE'],
        run: (booking) => store.setState(booking, 'STARTED'),
      },
      {
        id: 'finish-carpool-ride',
        label: 'Finish a carpool ride',
        state: 'STARTED',
        automaticDelaySeconds: 45,
        callbacks: ['FINISH'],
        run: (booking) => store.finishBooking(booking, getPriceCents(booking)),
      },
      {
        id: 'cancel-carpool-ride',
        label: 'Carpool driver cancels',
        state: 'CONFIRMED',
        callbacks: ['CANCEL'],
        run: (booking) => store.setState(booking, 'CANCELLED'),
      },
    ],
  };
}
