import { ApiError } from '../../../http/problem.ts';
import type { ServiceRules } from './service-rules.ts';

export const carpoolRules: ServiceRules = {
  actions: { requested: ['cancel'], confirmed: ['cancel'] },
  timeoutHours: 24,

  getPlanningQuery: ({ from, to, startAt, seatCount }) => ({ from, to, startAt, seatCount }),

  assertBookable({ startAt }, _body, now) {
    if (startAt < now)
      throw new ApiError(409, 'offer_unavailable', `startAt=${startAt.toISOString()} has passed`);
  },

  // The booking screen shows an exact price, also for a fare that the partner computes by distance.
  hasFixedPrice: () => true,

  isExpired: ({ state, startAt }, now) => state === 'requested' && startAt <= now,

  describeRide: ({ to }) =>
    to?.label
      ? { en: `Carpool to ${to.label}`, fr: `Covoiturage vers ${to.label}` }
      : { en: 'Carpool', fr: 'Covoiturage' },
};
