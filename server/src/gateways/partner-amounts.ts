import { secondsInDay } from 'date-fns/constants';
import { clamp, partition, sumBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { Fare, FarePart, JournalTotal, Price } from './partner-gateway.ts';

const MAX_AMOUNT = 100_000;
/** In seconds or metres. */
const UNIT_SIZES = { SECOND: 1, MINUTE: 60, HOUR: 3600, KM: 1000, MILE: 1609.344 };
const CHARGE_CATEGORIES = ['ALL', 'FARE', 'EXTRA_USAGE'];
const CREDIT_CATEGORIES = ['REFUND', 'CREDIT', 'VOUCHER'];

export const amountSchema = z.number().min(-MAX_AMOUNT).max(MAX_AMOUNT);
const moneySchema = z.object({ amount: amountSchema, currencyCode: z.string().nullish() });

const farePartSchema = moneySchema.extend({
  type: z.enum(['FIXED', 'FLEX', 'MAX']).nullish(),
  unitType: z.enum(['SECOND', 'MINUTE', 'HOUR', 'KM', 'MILE', 'PERCENTAGE']).nullish(),
  units: z.number().nonnegative().nullish(),
  scaleType: z.enum(['MINUTE', 'HOUR', 'KM', 'MILE']).nullish(),
  scaleFrom: z.number().nullish(),
  scaleTo: z.number().nullish(),
});

export const fareSchema = z.object({ estimated: z.boolean(), parts: z.array(farePartSchema) });

const journalSchema = z.array(
  moneySchema.extend({
    journalId: z.string().nullish(),
    journalSequenceId: z.string().nullish(),
    category: z
      .string()
      .nullish()
      .transform((category) => category ?? 'FARE'),
    distance: z.number().min(0).max(100_000).nullish(),
    distanceType: z.enum(['KM', 'MILE']).nullish(),
  }),
);

interface Usage {
  durationSeconds: number;
  distanceMeters: number | null;
}

export function toCents(amount: number): number {
  return Math.round(amount * 100);
}

function assertCurrency(amounts: z.infer<typeof moneySchema>[], currency: string): void {
  for (const { currencyCode } of amounts) {
    if (currencyCode && currencyCode.toUpperCase() !== currency)
      throw new Error(`currencyCode="${currencyCode}" differs from the region's "${currency}"`);
  }
}

function getQuantity(unit: keyof typeof UNIT_SIZES, usage: Usage): number {
  return unit === 'KM' || unit === 'MILE' ? (usage.distanceMeters ?? 0) : usage.durationSeconds;
}

function getPartAmount(part: FarePart, usage: Usage): number {
  const { amount, type, unitType, units, scaleType } = part;
  const scaleSize = scaleType ? UNIT_SIZES[scaleType] : 1;
  const scaleStart = (part.scaleFrom ?? 0) * scaleSize;
  const scaleEnd = (part.scaleTo ?? Infinity) * scaleSize;
  if (unitType === 'PERCENTAGE') return 0;
  if (scaleType && getQuantity(scaleType, usage) < scaleStart) return 0;
  if (type !== 'FLEX' || !unitType) return amount;
  const quantity = clamp(getQuantity(unitType, usage), scaleStart, scaleEnd) - scaleStart;
  return Math.ceil(quantity / (UNIT_SIZES[unitType] * (units || 1))) * amount;
}

export function isTimeRate({ type, unitType }: FarePart): boolean {
  return type === 'FLEX' && (unitType === 'SECOND' || unitType === 'MINUTE' || unitType === 'HOUR');
}

/** `maxAmount` limits the time rates of each 24 h, or the whole of a fare that has none. */
function getSubtotal(parts: FarePart[], usage: Usage, maxAmount: number): number {
  const [timeRates, otherParts] = partition(parts, isTimeRate);
  const otherAmount = sumBy(otherParts, (part) => getPartAmount(part, usage));
  if (timeRates.length === 0) return Math.min(otherAmount, maxAmount);

  function getTimeAmount(durationSeconds: number): number {
    const amount = sumBy(timeRates, (part) => getPartAmount(part, { ...usage, durationSeconds }));
    return Math.min(amount, maxAmount);
  }

  if (maxAmount === Infinity) return otherAmount + getTimeAmount(usage.durationSeconds);
  const fullDayCount = Math.floor(usage.durationSeconds / secondsInDay);
  const lastDayAmount = getTimeAmount(usage.durationSeconds % secondsInDay);
  return otherAmount + fullDayCount * getTimeAmount(secondsInDay) + lastDayAmount;
}

function getPerKmCents(parts: FarePart[]): number | null {
  for (const { amount, unitType, units } of parts) {
    if (amount > 0 && (unitType === 'KM' || unitType === 'MILE'))
      return toCents((amount * UNIT_SIZES.KM) / (UNIT_SIZES[unitType] * (units || 1)));
  }
  return null;
}

/** Returns null for a fare without parts, whose price is unknown and not zero. */
export function getFarePrice(fare: Fare, usage: Usage, currency: string): Price | null {
  assertCurrency(fare.parts, currency);
  const [maximums, parts] = partition(fare.parts, ({ type }) => type === 'MAX');
  if (parts.length === 0) return null;
  const subtotal = getSubtotal(parts, usage, Math.min(...maximums.map(({ amount }) => amount)));
  const percent = sumBy(parts, (part) => (part.unitType === 'PERCENTAGE' ? part.amount : 0));
  const total = subtotal * (1 + percent / 100);
  return {
    priceCents: Math.max(0, toCents(total)),
    isEstimate: fare.estimated || parts.some(({ type }) => type === 'FLEX'),
    perKmCents: usage.distanceMeters === null ? getPerKmCents(parts) : null,
  };
}

/** Leaves out damage, fines and deposits, which are never charged to a traveller automatically. */
export function parseJournalTotal(body: unknown, currency: string): JournalTotal | null {
  // Both IDs are optional, and the entries of one leg can share a journalId.
  const entries = uniqBy(journalSchema.parse(body), (entry) =>
    entry.journalSequenceId ? JSON.stringify([entry.journalId, entry.journalSequenceId]) : entry,
  );
  assertCurrency(entries, currency);
  const charges = entries.filter(({ category }) => CHARGE_CATEGORIES.includes(category));
  const credits = entries.filter(({ category }) => CREDIT_CATEGORIES.includes(category));
  if (charges.length === 0) return null;
  const chargedCents = sumBy(charges, ({ amount }) => toCents(amount));
  // TOMP describes credits as negative, but its schema allows only positive amounts.
  const creditedCents = sumBy(credits, ({ amount }) => toCents(Math.abs(amount)));
  const distances = charges.map(
    (entry) => (entry.distance ?? 0) * UNIT_SIZES[entry.distanceType ?? 'KM'],
  );
  return {
    amountCents: Math.max(0, chargedCents - creditedCents),
    distanceMeters: Math.round(Math.max(...distances)) || null,
  };
}
