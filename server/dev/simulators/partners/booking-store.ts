import { randomUUID } from 'node:crypto';
import type { Clock } from '../../../src/clock.ts';
import type { LocalizedText } from '../../../src/db/schema/users.ts';
import type { BookingState } from '../../../src/gateways/partner-gateway.ts';
import type { Tariff } from '../../../src/modules/fares/fare-table.ts';
import type { LatLon } from '../../../src/routing/geo.ts';

// Every journey search adds carpool options.
const MAX_OPTION_COUNT = 20_000;
const LIVE_STATES: BookingState[] = ['PENDING', 'CONDITIONAL_CONFIRMED', 'CONFIRMED', 'STARTED'];

export interface Place extends LatLon {
  name?: string;
  stationId?: string;
}

export interface Asset {
  id: string;
  name?: string;
  brand?: string;
  model?: string;
  colour?: LocalizedText;
  propulsion?: string;
  persons?: number;
  licensePlate?: string;
  rangeMeters?: number;
  driverName?: string;
}

export interface Option {
  from: Place;
  to?: Place;
  startAt: Date;
  endAt?: Date;
  asset?: Asset;
  distanceMeters?: number;
  seatCount?: number;
  freeSeats?: number;
  reservedUntil?: Date;
  waitMin?: number;
  pricing: Tariff | { amountCents: number; isEstimate: boolean };
  cancellationFeeCents?: number;
}

export interface Booking extends Option {
  id: string;
  customerId: string;
  state: BookingState;
  changedAt: Date;
  actualStartAt?: Date;
  actualEndAt?: Date;
  journal: { category: string; amountCents: number }[];
}

export interface BookingStore {
  options: Map<string, Option>;
  bookings: Map<string, Booking>;
  /** Returns the option's ID. */
  addOption(option: Option): string;
  addBooking(id: string, option: Option, customerId: string): Booking;
  /** Lists the bookings that hold a vehicle or seats, oldest first. */
  listLiveBookings(): Booking[];
  setState(booking: Booking, state: BookingState): void;
  finishBooking(booking: Booking, amountCents: number): void;
}

export function createBookingStore(clock: Clock): BookingStore {
  const options = new Map<string, Option>();
  const bookings = new Map<string, Booking>();
  const liveBookings = new Set<Booking>();

  function setState(booking: Booking, state: BookingState): void {
    Object.assign(booking, { state, changedAt: clock.now() });
    if (state === 'STARTED') booking.actualStartAt = clock.now();
    if (!LIVE_STATES.includes(state)) liveBookings.delete(booking);
  }

  return {
    options,
    bookings,
    setState,
    addOption(option) {
      const id = randomUUID();
      options.set(id, option);
      const [oldestId] = options.keys();
      if (oldestId && options.size > MAX_OPTION_COUNT) options.delete(oldestId);
      return id;
    },
    addBooking(id, option, customerId) {
      const booking: Booking = {
        ...option,
        id,
        customerId,
        state: 'PENDING',
        changedAt: clock.now(),
        cancellationFeeCents: 0,
        journal: [],
      };
      options.delete(id);
      bookings.set(id, booking);
      liveBookings.add(booking);
      return booking;
    },
    listLiveBookings: () => [...liveBookings],
    finishBooking(booking, amountCents) {
      setState(booking, 'FINISHED');
      booking.actualEndAt = clock.now();
      booking.journal.push({ category: 'FARE', amountCents });
    },
  };
}
