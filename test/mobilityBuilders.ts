import type {
  CarStation,
  MobilityService,
  MobilitySession,
  Offer,
  RideVehicle,
} from '@/shared/api';

import { mockApi } from './mockApi';
import { TEST_NOW, testRegion } from './testRegion';

type RideTerms = Pick<Offer, keyof Offer & keyof MobilitySession>;

export const SESSION_ID = '3f0c7a52-6a0e-4d0b-9d57-0f1c2b7e8a11';
export const pickupLocation = { ...testRegion.center, label: '61 quai de la Fosse' };
export const dropOffLocation = { lat: 47.1948, lon: -1.5812, label: 'Trentemoult' };

/** `time` is `HH:mm` on the day of `TEST_NOW`, in the region's time zone. */
export function toUtcString(time: string): string {
  return new Date(`2027-03-16T${time}:00+01:00`).toISOString();
}

export function buildVehicle(overrides: Partial<RideVehicle>): RideVehicle {
  return {
    id: '1',
    name: null,
    model: null,
    colour: null,
    licensePlate: null,
    driverName: null,
    propulsion: null,
    seats: null,
    rangeKm: null,
    ...overrides,
  };
}

const TERMS_BY_SERVICE: Record<MobilityService, Partial<RideTerms>> = {
  bike: {
    from: { ...testRegion.center, label: 'Hôtel de Ville', stationId: '1' },
    to: null,
    startAt: toUtcString('08:28'),
    endAt: null,
    vehicle: buildVehicle({ id: '2041' }),
    priceCents: 100,
  },
  car: {
    from: { ...testRegion.center, label: 'Gare Sud', stationId: '1' },
    to: null,
    startAt: toUtcString('09:00'),
    endAt: toUtcString('12:00'),
    vehicle: buildVehicle({ model: 'Renault Zoe', propulsion: 'electric', seats: 5 }),
    priceCents: 1350,
    perKmCents: 39,
  },
  taxi: { startAt: toUtcString('08:45'), endAt: toUtcString('09:02'), priceCents: 1200 },
  carpool: {
    startAt: toUtcString('09:10'),
    endAt: toUtcString('09:30'),
    vehicle: buildVehicle({ model: 'Citroën C3', driverName: 'Léa' }),
    priceCents: 300,
    isEstimate: false,
  },
};

function buildTerms(service: MobilityService): RideTerms {
  return {
    id: '1',
    service,
    from: pickupLocation,
    to: dropOffLocation,
    startAt: TEST_NOW.toISOString(),
    endAt: null,
    vehicle: null,
    seatCount: 1,
    distanceMeters: null,
    geometry: null,
    priceCents: 0,
    isEstimate: true,
    perKmCents: null,
    cancellationFeeCents: 0,
    ...TERMS_BY_SERVICE[service],
  };
}

export function buildOffer(service: MobilityService, overrides: Partial<Offer> = {}): Offer {
  return {
    ...buildTerms(service),
    token: `token-${overrides.id ?? '1'}`,
    isAvailable: true,
    bookedUntil: null,
    freeSeats: service === 'carpool' ? 2 : null,
    waitMin: service === 'taxi' ? 4 : null,
    ...overrides,
  };
}

const INITIAL_STATES: Record<MobilityService, Pick<MobilitySession, 'state' | 'actions'>> = {
  bike: { state: 'in_progress', actions: ['report_return'] },
  car: { state: 'confirmed', actions: ['pick_up', 'extend', 'cancel'] },
  taxi: { state: 'requested', actions: ['cancel'] },
  carpool: { state: 'confirmed', actions: ['cancel'] },
};

/** Returns a session in the state that follows its creation. */
export function buildSession(
  service: MobilityService,
  overrides: Partial<MobilitySession> = {},
): MobilitySession {
  return {
    ...buildTerms(service),
    ...INITIAL_STATES[service],
    id: SESSION_ID,
    endReason: null,
    isPending: false,
    partnerRef: 'booking-1',
    tracking: null,
    runningCost: service === 'bike' ? { amountCents: 100, untilMin: 30 } : null,
    paymentMethodId: null,
    amountCents: null,
    isUnderReview: false,
    lineId: null,
    reportId: null,
    createdAt: TEST_NOW.toISOString(),
    updatedAt: TEST_NOW.toISOString(),
    ...overrides,
  };
}

export function buildCarStation(overrides: Partial<CarStation> = {}): CarStation {
  return {
    ...testRegion.center,
    kind: 'car_station',
    id: '1',
    name: 'Gare Sud',
    distanceMeters: 0,
    cars: 2,
    isRenting: true,
    updatedAt: TEST_NOW.toISOString(),
    ...overrides,
  };
}

export function mockActiveSession(session: MobilitySession): void {
  mockApi('getSession', session);
  mockApi('listActiveSessions', { sessions: [session], unbilledSessions: [] });
}
