import type { Product } from '../../src/modules/fares/fare-table.ts';

const TEXT = { en: '', fr: '' };

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: 'single',
    name: TEXT,
    description: TEXT,
    networkName: TEXT,
    priceCents: 180,
    vatPercent: 10,
    validityMin: 60,
    trips: 1,
    feedIds: ['city'],
    maxDistanceMeters: null,
    isOnSale: true,
    sortOrder: 0,
    ...overrides,
  };
}
