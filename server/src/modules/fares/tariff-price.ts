import { secondsInDay } from 'date-fns/constants';
import type { Tariff } from './fare-table.ts';

interface Usage {
  durationSeconds: number;
  distanceMeters: number;
}

function getDayChargeCents(tariff: Tariff, durationSeconds: number): number {
  const intervalCount = Math.ceil(durationSeconds / (tariff.intervalMin * 60));
  return Math.min(intervalCount * tariff.intervalCents, tariff.dailyMaxCents ?? Infinity);
}

/** The price of a bike ride, car booking or taxi ride, VAT included. */
export function getTariffPriceCents(tariff: Tariff, usage: Usage): number {
  const fullDayCount = Math.floor(usage.durationSeconds / secondsInDay);
  const timeCents =
    fullDayCount * getDayChargeCents(tariff, secondsInDay) +
    getDayChargeCents(tariff, usage.durationSeconds % secondsInDay);
  const distanceCents = Math.round((usage.distanceMeters * tariff.perKmCents) / 1000);
  return Math.max(tariff.minimumCents, tariff.baseCents + timeCents + distanceCents);
}
