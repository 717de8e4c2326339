import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { findTariff } from '../../fares/fare-table.ts';
import { getTariffPriceCents } from '../../fares/tariff-price.ts';
import { formatRideDuration } from './format-duration.ts';
import type { ServiceRules } from './service-rules.ts';

export const bikeRules: ServiceRules = {
  actions: { in_progress: ['report_return'] },
  startsAtCreation: true,

  getPlanningQuery: ({ id, from }) => ({ from, assetId: id }),

  getOverrides: () => ({ endAt: null, cancellationFeeCents: 0 }),

  getRunningCost({ startAt, endAt }, fareTable, now) {
    const tariff = findTariff(fareTable, 'bike');
    if (!tariff) return null;
    const durationSeconds = Math.max(1, differenceInSeconds(endAt ?? now, startAt));
    const intervalCount = Math.ceil(durationSeconds / (tariff.intervalMin * 60));
    return {
      amountCents: getTariffPriceCents(tariff, { durationSeconds, distanceMeters: 0 }),
      untilMin: intervalCount * tariff.intervalMin,
    };
  },

  describeRide(session) {
    const duration = formatRideDuration(session);
    return { en: `Bike · ${duration}`, fr: `Vélo · ${duration}` };
  },
};
