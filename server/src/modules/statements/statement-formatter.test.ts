import { expect, it } from 'vitest';
import { createStatementFormatter } from './statement-formatter.ts';

const region = { currency: 'EUR', timeZone: 'Europe/Paris' };

it.each([
  ['2027-03-31T22:00:00Z', 'en', '1 Apr'],
  ['2027-03-31T22:00:00Z', 'fr', '1er avr.'],
  ['2027-04-11T12:00:00Z', 'fr', '11 avr.'],
])('formats the local day of %s in %s as "%s"', (time, language, expectedText) => {
  expect(createStatementFormatter(region, language).formatDay(new Date(time))).toBe(expectedText);
});
