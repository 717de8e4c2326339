import { addMinutes } from 'date-fns/addMinutes';
import { ApiError } from '../../../http/problem.ts';
import { assertCarDuration } from '../../offers/car-duration.ts';
import { LIMITS } from '../../region/limits.ts';
import { formatRideDuration } from './format-duration.ts';
import type { ServiceRules } from './service-rules.ts';

const { carLeadTimeMin } = LIMITS;

export const carRules: ServiceRules = {
  actions: {
    requested: ['cancel'],
    confirmed: ['pick_up', 'extend', 'cancel'],
    in_progress: ['return', 'extend'],
  },

  getPlanningQuery: ({ id, from, startAt, endAt }) => ({ from, startAt, endAt, assetId: id }),

  assertBookable({ startAt, endAt }, { hasDrivingLicence }, now) {
    if (startAt < addMinutes(now, carLeadTimeMin)) {
      const detail = `startAt=${startAt.toISOString()} is less than ${carLeadTimeMin} min ahead`;
      throw new ApiError(422, 'car_start_too_soon', detail, { carLeadTimeMin });
    }
    assertCarDuration(startAt, endAt);
    if (!hasDrivingLicence)
      throw new ApiError(422, 'driving_licence_required', 'A car requires hasDrivingLicence=true');
  },

  // A car that never opened costs nothing, even when the partner finishes and prices its booking.
  getOverrides(session, booking) {
    const hasOpened = session.state === 'in_progress' || booking.actualStartAt !== null;
    return {
      // The duration limit counts from the booked start, not from the pickup.
      startAt: booking.startAt ?? session.startAt,
      cancellationFeeCents: 0,
      ...(booking.state === 'FINISHED' && !hasOpened && { state: 'cancelled' }),
    };
  },

  isExpired: ({ state, endAt }, now) => state !== 'in_progress' && endAt !== null && endAt <= now,

  getCancellationReason: ({ endAt }, now) =>
    endAt && endAt <= now ? 'not_picked_up' : 'cancelled_by_partner',

  describeRide(session) {
    const model = session.vehicle?.model;
    const duration = formatRideDuration(session);
    return {
      en: `${model ?? 'Shared car'} · ${duration}`,
      fr: `${model ?? 'Autopartage'} · ${duration}`,
    };
  },
};
