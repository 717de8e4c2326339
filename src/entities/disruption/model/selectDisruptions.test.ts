import { buildDisruption } from '@test/accountBuilders';

import { selectDisruptions } from './selectDisruptions';

const NOW = '2027-03-16T08:41:00+01:00';
const stop = { stopId: 'A', lineIds: ['L1'] };
const leg = {
  startAt: '2027-03-16T10:00:00+01:00',
  endAt: '2027-03-16T10:20:00+01:00',
  transit: { lineId: 'L1', fromStationId: 'A', toStationId: 'C', intermediateStops: [{ id: 'B' }] },
};
const journey = { legs: [leg] };

function isSelected(fields, target) {
  return (
    selectDisruptions([buildDisruption(fields)], target, { startAt: NOW, endAt: NOW }).length > 0
  );
}

it.each([
  ['a whole line at one of its stops', { lineIds: ['L1'] }, stop],
  ['a stop, whatever its lines', { lineIds: [], stopIds: ['A'] }, stop],
  ['one stop of a line on that line', { lineIds: ['L1'], stopIds: ['Z'] }, { lineId: 'L1' }],
  ['a line section that a leg rides through', { lineIds: ['L1'], stopIds: ['B'] }, journey],
  ['the stop where a leg ends', { lineIds: [], stopIds: ['C'] }, journey],
  [
    'a line from a time during the leg',
    { lineIds: ['L1'], startAt: '2027-03-16T10:10:00+01:00' },
    journey,
  ],
  ['a line without start or end', { lineIds: ['L1'], startAt: null, endAt: null }, stop],
])('selects a disruption of %s', (_name, fields, target) => {
  expect(isSelected(fields, target)).toBe(true);
});

it.each([
  ['another line', { lineIds: ['L2'] }, stop],
  ['another stop of the line', { lineIds: ['L1'], stopIds: ['Z'] }, stop],
  ['a stop alone that a leg rides through', { lineIds: [], stopIds: ['B'] }, journey],
  ['a line until exactly now', { lineIds: ['L1'], endAt: NOW }, stop],
  [
    'a line until before the leg starts',
    { lineIds: ['L1'], endAt: '2027-03-16T09:30:00+01:00' },
    journey,
  ],
])('skips a disruption of %s', (_name, fields, target) => {
  expect(isSelected(fields, target)).toBe(false);
});
