import { addMinutes } from 'date-fns/addMinutes';
import type { ServiceRules } from './service-rules.ts';

const DRIVER_SEARCH_TIMEOUT_MIN = 15;

export const taxiRules: ServiceRules = {
  actions: { requested: ['cancel'], confirmed: ['cancel'] },
  isTracked: true,
  timeoutHours: 12,

  getPlanningQuery: ({ from, to }) => ({ from, to }),

  hasFixedPrice: ({ isEstimate }) => !isEstimate,

  // A partner may confirm an order before it has a driver. Until then, cancellation is free.
  getOverrides(_session, { state, vehicle }) {
    if (state !== 'CONDITIONAL_CONFIRMED' && state !== 'CONFIRMED') return {};
    return vehicle?.licensePlate
      ? { state: 'confirmed' }
      : { state: 'requested', cancellationFeeCents: 0 };
  },

  isExpired: ({ state, createdAt }, now) =>
    state === 'requested' && addMinutes(createdAt, DRIVER_SEARCH_TIMEOUT_MIN) <= now,

  getCancellationReason: ({ state }) =>
    state === 'requested' ? 'no_taxi_found' : 'cancelled_by_partner',

  describeRide: ({ to }) =>
    to?.label
      ? { en: `Taxi to ${to.label}`, fr: `Taxi vers ${to.label}` }
      : { en: 'Taxi', fr: 'Taxi' },
};
