import type { emissionFactors, products, tariffs } from '../../db/schema/fares.ts';

export type Product = typeof products.$inferSelect;
export type Tariff = typeof tariffs.$inferSelect;
export type EmissionFactor = typeof emissionFactors.$inferSelect;

/** Plain data, so that it can be sent to worker threads. */
export interface FareTable {
  /** The products on sale, in display order. */
  products: Product[];
  tariffs: Tariff[];
  emissionFactors: EmissionFactor[];
}

export function findTariff(table: FareTable, service: string): Tariff | undefined {
  return table.tariffs.find((tariff) => tariff.service === service);
}

export function findEmissionFactor(
  table: FareTable,
  mode: EmissionFactor['mode'],
): EmissionFactor | undefined {
  return table.emissionFactors.find((factor) => factor.mode === mode);
}

/** Returns null when the operator has configured no emission factor for `mode`. */
export function getCo2Grams(
  table: FareTable,
  mode: EmissionFactor['mode'],
  distanceMeters: number,
): number | null {
  const factor = findEmissionFactor(table, mode);
  return factor ? Math.round((factor.gramsPerKm * distanceMeters) / 1000) : null;
}

/** What a multi-trip product saves over single tickets with the same validity and coverage. */
export function getSavingCents(table: FareTable, product: Product): number {
  const singlePrices = table.products
    .filter(
      (other) =>
        other.trips === 1 &&
        other.validityMin === product.validityMin &&
        includesCoverage(other, product),
    )
    .map((single) => single.priceCents);
  if (singlePrices.length === 0) return 0;
  return Math.max(0, Math.min(...singlePrices) * product.trips - product.priceCents);
}

/** Whether `product` is valid on every ride on which `other` is. */
export function includesCoverage(product: Product, other: Product): boolean {
  return (
    other.feedIds.every((feedId) => product.feedIds.includes(feedId)) &&
    (product.maxDistanceMeters ?? Infinity) >= (other.maxDistanceMeters ?? Infinity)
  );
}
