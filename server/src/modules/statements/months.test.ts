import { expect, it } from 'vitest';
import { getCloseTime, getMonth, shiftMonth } from './months.ts';

it.each([
  ['2027-03-31T22:00:00Z', 'Europe/Paris', '2027-04'],
  ['2027-04-01T03:59:59Z', 'America/Montreal', '2027-03'],
])('puts %s in %s in the month %s', (time, timeZone, expectedMonth) => {
  expect(getMonth(new Date(time), timeZone)).toBe(expectedMonth);
});

it('shifts across a year boundary', () => {
  expect([shiftMonth('2026-12', 1), shiftMonth('2027-01', -1)]).toEqual(['2027-01', '2026-12']);
});

it.each([
  ['2026-12', 'Europe/Paris', '2027-01-01T02:00:00+01:00'],
  ['2027-03', 'Europe/Paris', '2027-04-01T02:00:00+02:00'],
  // The DST transition skips 02:00 on this date.
  ['2028-09', 'Australia/Sydney', '2028-10-01T03:00:00+11:00'],
])('closes %s in %s at %s', (month, timeZone, expectedTime) => {
  expect(getCloseTime(month, timeZone)).toEqual(new Date(expectedTime));
});
