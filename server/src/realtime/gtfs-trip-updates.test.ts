import { describe, expect, it } from 'vitest';
import {
  applyTripUpdates,
  createSource,
  encodeEntities,
} from '../../test/support/gtfs-realtime.ts';
import {
  formatTime,
  listBoardRows,
  parseTime,
  parseTimetable,
  TEST_DATE,
} from '../../test/support/timetable.ts';
import { listStopCalls } from '../routing/timetable/stop-calls.ts';
import { findTripRun } from '../routing/timetable/trip-runs.ts';
import { decodeTripUpdates } from './gtfs-trip-updates.ts';

const timetable = await parseTimetable(
  `R1  A.1 08:00  B 08:10  C 08:20  D 08:30  E 08:40
   N1  X 24:20  Y 24:30`,
  { unservedStops: ['A.2'] },
);

function listUpdatedCalls(stopTimeUpdate, fields) {
  const { realtime } = applyTripUpdates(timetable, [
    { trip: { tripId: 't1' }, stopTimeUpdate, ...fields },
  ]);
  return listStopCalls(timetable, realtime, findTripRun(timetable, 'test:t1', TEST_DATE));
}

/** Returns the live departure at each stop, `-` without live data and `x` when skipped. */
function predictDepartures(stopTimeUpdate, fields) {
  return listUpdatedCalls(stopTimeUpdate, fields)
    .map((call) =>
      call.isCancelled ? 'x' : call.isRealtime ? formatTime(call.expectedDeparture) : '-',
    )
    .join(' ');
}

describe('predictions', () => {
  it('propagates a delay downstream to the next prediction', () => {
    const departures = predictDepartures([
      { stopSequence: 2, arrival: { delay: 300 } },
      { stopSequence: 4, arrival: { delay: 60 } },
    ]);

    expect(departures).toBe('- 08:15 08:25 08:31 08:41');
  });

  it('propagates a delay across a skipped stop that has no times', () => {
    const departures = predictDepartures([
      { stopId: 'B', departure: { delay: 180 } },
      { stopId: 'C', scheduleRelationship: 'SKIPPED' },
    ]);

    expect(departures).toBe('- 08:13 x 08:33 08:43');
  });

  it('stops propagating at NO_DATA', () => {
    const departures = predictDepartures([
      { stopSequence: 2, arrival: { delay: 120 } },
      { stopSequence: 4, scheduleRelationship: 'NO_DATA' },
    ]);

    expect(departures).toBe('- 08:12 08:22 - -');
  });

  it('distinguishes a delay of 0 from an absent delay', () => {
    const departures = predictDepartures([
      { stopSequence: 2, arrival: {} },
      { stopSequence: 4, arrival: { delay: 0 } },
    ]);

    expect(departures).toBe('- - - 08:30 08:40');
  });

  it('prefers an absolute time to a delay', () => {
    const departures = predictDepartures([
      { stopSequence: 4, arrival: { time: parseTime('08:34'), delay: 60 } },
    ]);

    expect(departures).toBe('- - - 08:34 08:44');
  });

  it('limits a propagated time to the next explicit time', () => {
    const departures = predictDepartures([
      { stopSequence: 1, departure: { delay: 900 } },
      { stopSequence: 3, arrival: { delay: 60 } },
    ]);

    expect(departures).toBe('08:15 08:21 08:21 08:31 08:41');
  });

  it('ignores the times, but not the skipped stops, of an update older than 5 minutes', () => {
    const departures = predictDepartures([{ stopId: 'C', scheduleRelationship: 'SKIPPED' }], {
      delay: 60,
      timestamp: parseTime('07:54:59'),
    });

    expect(departures).toBe('- - x - -');
  });

  it.each([{ stopTimeProperties: { assignedStopId: 'A.2' } }, { stopId: 'A.2' }])(
    'reads a platform change from %j',
    (fields) => {
      const [call] = listUpdatedCalls([{ stopSequence: 1, ...fields }]);

      expect(call).toMatchObject({ platform: '2', isPlatformChanged: true });
    },
  );

  it('matches successive updates for one stop to the successive visits of a loop', async () => {
    const loop = await parseTimetable('L1  A 08:00  B 08:10  A 08:20  C 08:30');
    const stopTimeUpdate = [60, 180].map((delay) => ({ stopId: 'A', departure: { delay } }));

    const { realtime } = applyTripUpdates(loop, [{ trip: { tripId: 't1' }, stopTimeUpdate }]);

    expect(listBoardRows(loop, 'A', '08:00', { realtime, limit: 2 })).toEqual([
      '08:01 L1 +1',
      '08:23 L1 +3',
    ]);
  });
});

describe('trip matching', () => {
  it('applies an update only on its service date', () => {
    const { realtime } = applyTripUpdates(timetable, [
      { trip: { tripId: 't1', startDate: '20261202' }, delay: 240 },
    ]);

    expect(listBoardRows(timetable, 'A', '07:00', { realtime, limit: 3 })).toEqual([
      '08:00 R1',
      '08:04 R1 +4',
      '08:00 R1',
    ]);
  });

  it.each([
    ['the service date', '20261130'],
    ['the calendar date', '20261201'],
    ['absent', undefined],
  ])(
    'never shifts a trip past midnight by 1,440 minutes when start_date is %s',
    (_name, startDate) => {
      const stopTimeUpdate = [{ stopId: 'X', departure: { time: parseTime('00:22') } }];

      const { realtime } = applyTripUpdates(
        timetable,
        [{ trip: { tripId: 't2', startDate }, stopTimeUpdate }],
        '00:10',
      );

      expect(listBoardRows(timetable, 'X', '00:10', { realtime, limit: 2 })).toEqual([
        '00:22 N1 +2',
        '00:20 N1',
      ]);
    },
  );

  it('matches by route, direction and start time when trip_id is absent', () => {
    const trip = { routeId: 'R1', directionId: 0, startTime: '08:00:00', startDate: '20261201' };

    const { realtime } = applyTripUpdates(timetable, [{ trip, delay: -60 }]);

    expect(listBoardRows(timetable, 'B', '08:00', { realtime })).toEqual(['08:09 R1 -1']);
  });

  it('matches one departure of a frequency-based trip by its start time', async () => {
    const files = {
      'frequencies.txt': ['trip_id,start_time,end_time,headway_secs', 't1,8:00:00,9:00:00,600'],
    };
    const frequent = await parseTimetable('L1  A 00:00  B 00:05', { files });

    const { realtime } = applyTripUpdates(frequent, [
      { trip: { tripId: 't1', startTime: '8:10:00' }, delay: 60 },
    ]);

    expect(listBoardRows(frequent, 'A', '08:00', { realtime, limit: 2 })).toEqual([
      '08:00 L1',
      '08:11 L1 +1',
    ]);
  });

  it.each([
    ['an unknown trip', { trip: { tripId: 'unknown' } }],
    ['a date without service', { trip: { tripId: 't1', startDate: '20190101' } }],
    ['an added trip', { trip: { tripId: 't1', scheduleRelationship: 'ADDED' } }],
    ['a delay of one day', { trip: { tripId: 't1' }, delay: 86_400 }],
  ])('counts %s as unmatched', (_name, update) => {
    const { realtime, unmatchedCount } = applyTripUpdates(timetable, [update]);

    expect(unmatchedCount).toBe(1);
    expect(listBoardRows(timetable, 'A', '07:00', { realtime })).toEqual(['08:00 R1']);
  });
});

describe('messages', () => {
  const source = createSource(timetable);
  const bytes = encodeEntities([{ tripUpdate: { trip: { tripId: 't1' }, delay: 60 } }], {
    timestamp: parseTime('07:58'),
  });

  it('dates the data with the header timestamp', () => {
    expect(decodeTripUpdates(bytes, source).updatedAt).toEqual(new Date('2026-12-01T07:58+01:00'));
  });

  it.each([
    ['a truncated message', bytes.subarray(0, -3)],
    ['an empty body', new Uint8Array()],
    ['an HTML page', Buffer.from('<html>Service unavailable</html>')],
  ])('rejects %s', (_name, content) => {
    expect(() => decodeTripUpdates(content, source)).toThrow(
      'is truncated or is not a FeedMessage',
    );
  });

  it('rejects a differential feed', () => {
    const differential = encodeEntities([], { incrementality: 'DIFFERENTIAL' });

    expect(() => decodeTripUpdates(differential, source)).toThrow('incrementality=DIFFERENTIAL');
  });
});
