import { expect, it } from 'vitest';
import { applyTripUpdates } from '../../../test/support/gtfs-realtime.ts';
import { parseTimetable } from '../../../test/support/timetable.ts';
import { hasSameLiveRuns } from './realtime-snapshot.ts';

const timetable = await parseTimetable(`
  L1  A 08:00  B 08:10  C 08:20
  L1  A 08:30  B 08:40  C 08:50
  L2  A 08:05  C 08:15
`);
const DELAY = { trip: { tripId: 't1' }, delay: 60 };

function isFirstPatternUnchanged(tripUpdates) {
  const previous = applyTripUpdates(timetable, [DELAY]).realtime;
  const current = applyTripUpdates(timetable, tripUpdates).realtime;
  return hasSameLiveRuns(previous, current, timetable.patterns[0]);
}

it('ignores a change to the runs of another pattern', () => {
  expect(isFirstPatternUnchanged([DELAY, { trip: { tripId: 't3' }, delay: 60 }])).toBe(true);
});

it.each([
  ['a longer delay', { ...DELAY, delay: 120 }],
  ['the same delay on another run', { ...DELAY, trip: { tripId: 't2' } }],
  ['a cancellation', { trip: { tripId: 't1', scheduleRelationship: 'CANCELED' } }],
  [
    'a skipped stop',
    { ...DELAY, stopTimeUpdate: [{ stopId: 'B', scheduleRelationship: 'SKIPPED' }] },
  ],
])('detects %s', (_, tripUpdate) => {
  expect(isFirstPatternUnchanged([tripUpdate])).toBe(false);
});
