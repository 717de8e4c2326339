import { describe, expect, it } from 'vitest';
import { applyTripUpdates } from '../../../test/support/gtfs-realtime.ts';
import { importTestFeeds } from '../../../test/support/gtfs-feed.ts';
import { findPaths, listBoardRows, parseTimetable } from '../../../test/support/timetable.ts';
import { listNextRides } from './boards.ts';
import { describeTrip } from './stop-calls.ts';

const TWO_LINES = `
  L1  A 08:00  B 08:10
  L2  A 08:05  B 08:15
`;

describe('listBoardCalls', () => {
  it('keeps a late bus until its expected time', async () => {
    const timetable = await parseTimetable(TWO_LINES);
    const { realtime } = applyTripUpdates(timetable, [{ trip: { tripId: 't1' }, delay: 2400 }]);

    expect(listBoardRows(timetable, 'A', '08:40', { realtime })).toEqual(['08:40 L1 +40']);
    expect(listBoardRows(timetable, 'A', '08:40:01', { realtime })).toEqual(['08:00 L1']);
  });

  it('sorts rows by expected time', async () => {
    const timetable = await parseTimetable(TWO_LINES);
    const { realtime } = applyTripUpdates(timetable, [{ trip: { tripId: 't1' }, delay: 480 }]);

    expect(listBoardRows(timetable, 'A', '07:55', { realtime, limit: 2 })).toEqual([
      '08:05 L2',
      '08:08 L1 +8',
    ]);
  });

  it.each([
    ['CANCELED', '08:00 L1 cancelled'],
    ['DELETED', '08:05 L2'],
  ])('starts, when the first trip is %s, with "%s"', async (scheduleRelationship, expected) => {
    const timetable = await parseTimetable(TWO_LINES);
    const { realtime } = applyTripUpdates(timetable, [
      { trip: { tripId: 't1', scheduleRelationship } },
    ]);

    expect(listBoardRows(timetable, 'A', '07:55', { realtime })).toEqual([expected]);
  });

  it("lists a trip's last stop as an arrival only, although it allows pickup", async () => {
    const timetable = await parseTimetable('L1  A 08:00  B 08:10');

    expect(listBoardRows(timetable, 'B', '08:00')).toEqual([]);
    expect(listBoardRows(timetable, 'B', '08:00', { event: 'arrival' })).toEqual(['08:10 L1']);
  });

  it("does not list a trip's first stop as an arrival", async () => {
    const timetable = await parseTimetable('L1  A 08:00  B 08:10');

    expect(listBoardRows(timetable, 'A', '07:00', { event: 'arrival' })).toEqual([]);
  });

  it('lists each departure of a frequency-based trip', async () => {
    const files = {
      'frequencies.txt': ['trip_id,start_time,end_time,headway_secs', 't1,09:00:00,09:40:00,1200'],
    };
    const timetable = await parseTimetable('L1  A 00:00  B 00:05  C 00:10', { files });

    expect(listBoardRows(timetable, 'B', '08:00', { limit: 3 })).toEqual([
      '09:05 L1',
      '09:25 L1',
      '09:05 L1',
    ]);
  });

  it("lists yesterday's trips past 24:00 at 00:10", async () => {
    const timetable = await parseTimetable(`
      L1  A 24:22  B 24:40  service=monday
      L1  A 05:00  B 05:20  service=tuesday
    `);

    expect(listBoardRows(timetable, 'A', '00:10', { limit: 2 })).toEqual(['00:22 L1', '05:00 L1']);
  });

  it("merges a station's platforms", async () => {
    const timetable = await parseTimetable(`
      R1  A.1 08:10  B 08:30
      R2  A.2 08:05  C 08:30
    `);

    expect(listBoardRows(timetable, 'A.1', '08:00', { limit: 2 })).toEqual([
      '08:05 R2',
      '08:10 R1',
    ]);
  });

  it("merges a station's feeds", async () => {
    const coaches = { 'routes.txt': ['route_id,route_short_name,route_type', 'L1,X9,200'] };
    const { timetable } = await importTestFeeds({ test: {}, coaches });

    expect(listBoardRows(timetable, 'A', '08:00', { limit: 2 })).toEqual(['08:00 L1', '08:00 X9']);
  });

  it('finds a weekly service six days ahead', async () => {
    const timetable = await parseTimetable('L1  A 08:00  B 08:10  service=monday');

    expect(listBoardRows(timetable, 'A', '07:00', { limit: 5 })).toEqual(['08:00 L1']);
  });
});

describe('listNextRides', () => {
  it('lists only the running trips of the line that reach the same station', async () => {
    const timetable = await parseTimetable(`
      L1  A 08:00  B 08:05  C 08:10
      L1  A 08:10  B 08:15
      L2  A 08:15  C 08:25
      L1  A 08:20  B 08:25  C 08:30
      L1  A 08:30  C 08:38
    `);
    const { realtime } = applyTripUpdates(timetable, [
      { trip: { tripId: 't4', scheduleRelationship: 'CANCELED' } },
    ]);
    const [ride] = findPaths(timetable, { from: 'A', to: 'C', departAt: '08:00' }).paths[0].rides;

    const [nextRide] = listNextRides(timetable, realtime, ride, 1);

    expect(describeTrip(timetable, nextRide).tripId).toBe('test:t5');
    expect(nextRide).toMatchObject({ boardPosition: 0, alightPosition: 1 });
  });

  it('leaves out a trip that departs over 3 hours later', async () => {
    const timetable = await parseTimetable(`
      L1  A 08:00  B 08:05
      L1  A 11:01  B 11:06
    `);
    const { realtime } = applyTripUpdates(timetable, []);
    const [ride] = findPaths(timetable, { from: 'A', to: 'B', departAt: '08:00' }).paths[0].rides;

    expect(listNextRides(timetable, realtime, ride, 1)).toEqual([]);
  });
});
