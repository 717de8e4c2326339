import { describe, expect, it } from 'vitest';
import { getFarePrice, parseJournalTotal } from './partner-amounts.ts';

const FIXED = { type: 'FIXED', amount: 2 };
const PER_HALF_HOUR = { type: 'FLEX', amount: 1.1, units: 30, unitType: 'MINUTE' };
const PER_KM = { type: 'FLEX', amount: 0.39, units: 1, unitType: 'KM' };

function getPrice(parts, distanceMeters = 10_000) {
  return getFarePrice(
    { estimated: false, parts },
    { durationSeconds: 61 * 60, distanceMeters },
    'EUR',
  );
}

function getTotal(...entries) {
  return parseJournalTotal(
    entries.map((entry, index) => ({ journalId: 'a', journalSequenceId: String(index), ...entry })),
    'EUR',
  );
}

describe('getFarePrice for 61 min and 10 km', () => {
  it.each([
    ['adds each started unit to the fixed part', [FIXED, PER_HALF_HOUR, PER_KM], 200 + 330 + 390],
    ['skips the time before a scale', [{ ...PER_HALF_HOUR, scaleFrom: 1, scaleType: 'HOUR' }], 110],
    ['stops at the end of a scale', [{ ...PER_KM, scaleTo: 4, scaleType: 'KM' }], 156],
    [
      'applies a percentage discount',
      [FIXED, { type: 'FLEX', amount: -25, unitType: 'PERCENTAGE' }],
      150,
    ],
    ['stops at the maximum', [PER_HALF_HOUR, { type: 'MAX', amount: 3 }], 300],
    ['adds the distance to the maximum', [PER_HALF_HOUR, PER_KM, { type: 'MAX', amount: 3 }], 690],
    [
      'limits the whole of a fare without a time rate',
      [FIXED, PER_KM, { type: 'MAX', amount: 3 }],
      300,
    ],
  ])('%s', (_name, parts, expectedCents) => {
    expect(getPrice(parts).priceCents).toBe(expectedCents);
  });

  it('returns the distance rate apart when the distance is unknown', () => {
    expect(getPrice([FIXED, PER_KM], null)).toEqual({
      priceCents: 200,
      perKmCents: 39,
      isEstimate: true,
    });
  });

  it('does not read a fare without parts as free', () => {
    expect(getPrice([])).toBeNull();
  });
});

describe('parseJournalTotal', () => {
  it('distinguishes a pending price from a free ride', () => {
    expect([getTotal(), getTotal({ amount: 0 }).amountCents]).toEqual([null, 0]);
  });

  it('counts a repeated entry once', () => {
    expect(getTotal({ amount: 14.6 }, { amount: 14.6, journalSequenceId: '0' }).amountCents).toBe(
      1460,
    );
  });

  it('adds entries that have no sequence ID', () => {
    const entry = { amount: 2, journalSequenceId: undefined };

    expect(getTotal(entry, { ...entry, category: 'EXTRA_USAGE' }).amountCents).toBe(400);
  });

  it.each([2, -2])('subtracts a refund of amount=%i', (amount) => {
    expect(getTotal({ amount: 5 }, { amount, category: 'REFUND' }).amountCents).toBe(300);
  });

  it('refuses another currency', () => {
    expect(() => getTotal({ amount: 5, currencyCode: 'CHF' })).toThrow('currencyCode="CHF"');
  });
});
