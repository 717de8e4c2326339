import { expect, it } from 'vitest';
import { getCo2Grams } from './fare-table.ts';

const table = {
  products: [],
  tariffs: [],
  emissionFactors: [{ mode: 'bus', gramsPerKm: 113.2, source: '' }],
};

it('multiplies the emission factor by the distance', () => {
  expect(getCo2Grams(table, 'bus', 2500)).toBe(283);
});

it('gives no CO2 figure for a mode without a factor', () => {
  expect(getCo2Grams(table, 'ferry', 2500)).toBeNull();
});
