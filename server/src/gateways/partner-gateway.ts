import type { LatLon } from '../routing/geo.ts';

export const MOBILITY_SERVICES = ['bike', 'car', 'taxi', 'carpool'] as const;
export const PROPULSIONS = ['muscle', 'electric', 'hybrid', 'combustion', 'hydrogen'] as const;
export const BOOKING_STATES = [
  'NEW',
  'PENDING',
  'REJECTED',
  'RELEASED',
  'EXPIRED',
  'CONDITIONAL_CONFIRMED',
  'CONFIRMED',
  'CANCELLED',
  'STARTED',
  'FINISHED',
] as const;

export type MobilityService = (typeof MOBILITY_SERVICES)[number];
export type BookingState = (typeof BOOKING_STATES)[number];
type LegEvent = 'SET_IN_USE' | 'TIME_EXTEND' | 'FINISH';

export interface RideLocation extends LatLon {
  /** Empty when the location has no name. */
  label: string;
  stationId?: string;
}

export interface Vehicle {
  id: string;
  name: string | null;
  model: string | null;
  colour: string | null;
  licensePlate: string | null;
  driverName: string | null;
  propulsion: (typeof PROPULSIONS)[number] | null;
  seats: number | null;
  rangeKm: number | null;
}

export interface PlanningQuery {
  from: RideLocation;
  to?: RideLocation | null;
  startAt?: Date;
  endAt?: Date | null;
  assetId?: string;
  seatCount?: number;
}

/** Amounts are decimals, as in TOMP. */
export interface FarePart {
  amount: number;
  currencyCode?: string | null;
  type?: 'FIXED' | 'FLEX' | 'MAX' | null;
  unitType?: 'SECOND' | 'MINUTE' | 'HOUR' | 'KM' | 'MILE' | 'PERCENTAGE' | null;
  units?: number | null;
  scaleType?: 'MINUTE' | 'HOUR' | 'KM' | 'MILE' | null;
  scaleFrom?: number | null;
  scaleTo?: number | null;
}

export interface Fare {
  estimated: boolean;
  parts: FarePart[];
}

export interface Price {
  priceCents: number;
  isEstimate: boolean;
  /** The distance rate that `priceCents` excludes, because the distance is unknown. */
  perKmCents: number | null;
}

/** A booking and its single leg. A planning option has the same form. */
export interface PartnerBooking {
  id: string;
  legId: string;
  state: BookingState;
  from: RideLocation;
  to: RideLocation | null;
  startAt: Date | null;
  endAt: Date | null;
  actualStartAt: Date | null;
  actualEndAt: Date | null;
  assetTypeId: string;
  vehicle: Vehicle | null;
  isReserved: boolean;
  reservedUntil: Date | null;
  availableCount: number | null;
  distanceMeters: number | null;
  waitMin: number | null;
  fare: Fare | null;
  price: Price | null;
  cancellationFeeCents: number;
}

export interface Planning {
  validUntil: Date;
  options: PartnerBooking[];
}

export interface JournalTotal {
  amountCents: number;
  distanceMeters: number | null;
}

/** Without a 4xx `status`, the partner may or may not have acted. */
export class PartnerError extends Error {
  readonly status: number | undefined;

  constructor(message: string, { status, cause }: { status?: number; cause?: unknown } = {}) {
    super(message, { cause });
    this.name = 'PartnerError';
    this.status = status;
  }
}

export function hasPartnerStatus(error: unknown, statuses: number[]): boolean {
  return error instanceof PartnerError && statuses.some((status) => status === error.status);
}

/** Every method rejects with `PartnerError`. */
export interface PartnerClient {
  findOptions(query: PlanningQuery): Promise<Planning>;
  createBooking(
    optionId: string,
    customer: { id: string; hasDrivingLicence: boolean },
  ): Promise<string>;
  commitBooking(bookingId: string): Promise<PartnerBooking>;
  cancelBooking(bookingId: string, origin: 'END_USER' | 'MP'): Promise<PartnerBooking>;
  /** Returns null when the partner has no such booking. */
  getBooking(bookingId: string): Promise<PartnerBooking | null>;
  sendLegEvent(legId: string, event: LegEvent, time: Date): Promise<void>;
  getPosition(legId: string): Promise<LatLon>;
  getEtaMin(bookingId: string): Promise<number | null>;
  /** Returns null until the partner has priced the booking. */
  getJournalTotal(bookingId: string): Promise<JournalTotal | null>;
}

export interface ClientOptions {
  language: string;
  /** One deadline for all the calls of the client, counted from its creation. */
  timeoutMs: number;
}

export interface PartnerGateway {
  callbackToken: string;
  createClient(options: ClientOptions): PartnerClient;
}

export type PartnerGateways = Partial<Record<MobilityService, PartnerGateway>>;
