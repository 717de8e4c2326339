import { i18n } from '../../i18n';
import { createDateFormatters } from './dateFormatters';
import { createDurationFormatters } from './durationFormatters';
import { createNumberFormatters } from './numberFormatters';

function createFormatters(language: string, timeZone = 'Europe/Paris') {
  const t = i18n.getFixedT(language, 'ui');
  return {
    ...createDateFormatters(t, language, timeZone),
    ...createDurationFormatters(t),
    ...createNumberFormatters(t, language, 'EUR'),
  };
}

const english = createFormatters('en');
const french = createFormatters('fr');

it('rounds departures down and arrivals up, in the time zone of the region', () => {
  const instant = '2027-03-16T07:41:30Z';

  expect([english.formatTime(instant), english.formatArrivalTime(instant)]).toEqual([
    '08:41',
    '08:42',
  ]);
});

it('applies the daylight saving transition', () => {
  expect(['2027-03-28T00:59:00Z', '2027-03-28T01:00:00Z'].map(english.formatTime)).toEqual([
    '01:59',
    '03:00',
  ]);
});

it.each([
  ['2027-03-16T22:59:00Z', 'Today'],
  ['2027-03-16T23:00:00Z', 'Tomorrow'],
  ['2027-03-15T12:00:00Z', 'Yesterday'],
  ['2027-03-20T12:00:00Z', 'Sat 20 Mar'],
])('names the local day of %s "%s"', (instant, expected) => {
  expect(english.formatDay(instant, '2027-03-16T07:41:00Z')).toBe(expected);
});

it('writes the first day of a month as an ordinal in French', () => {
  expect(['2027-04-01T10:00:00Z', '2027-04-02T10:00:00Z'].map(french.formatLongDate)).toEqual([
    '1er avril 2027',
    '2 avril 2027',
  ]);
});

it('names a month in a time zone west of UTC', () => {
  expect(createFormatters('fr', 'America/Martinique').formatMonth('2027-02')).toBe('Février 2027');
});

it.each([
  [1, '1\u00a0min', '1 minute'],
  [60, '1\u00a0h', '1 hour'],
  [125, '2\u00a0h\u00a005', '2 hours 5 minutes'],
])('formats %d min as "%s", spoken "%s"', (minutes, written, spoken) => {
  expect([english.formatDuration(minutes), english.formatSpokenDuration(minutes)]).toEqual([
    written,
    spoken,
  ]);
});

it.each([
  [3, '+3\u00a0min', '3 minutes late'],
  [-1, '−1\u00a0min', '1 minute early'],
  [0, 'on time', 'on time'],
])('formats a delay of %d min as "%s", spoken "%s"', (minutes, written, spoken) => {
  expect([english.formatDelay(minutes), english.formatSpokenDelay(minutes)]).toEqual([
    written,
    spoken,
  ]);
});

it.each([
  [283, '280\u00a0m'],
  [996, '1\u00a0km'],
  [2140, '2.1\u00a0km'],
  [38_400, '38\u00a0km'],
])('formats %d m as "%s"', (meters, expected) => {
  expect(english.formatDistance(meters)).toBe(expected);
});

it('follows the French number format', () => {
  expect([french.formatMoney(180), french.formatSpokenDistance(2140)]).toEqual([
    '1,80\u00a0€',
    '2,1 kilomètres',
  ]);
});

it('writes a credit with a minus sign', () => {
  expect(english.formatMoney(-80)).toBe('−€0.80');
});
