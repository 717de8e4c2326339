import { expect, it } from 'vitest';
import {
  findItineraries,
  findPaths,
  parseTime,
  parseTimetable,
  TEST_DATE,
} from '../../../test/support/timetable.ts';
import { EMPTY_REALTIME_SNAPSHOT } from './realtime-snapshot.ts';
import { describeRide, findRide, getRideGeometry } from './rides.ts';

// The line runs north past B to C, returns on a parallel street 8 m to the east, and ends at D.
const LOOP_POINTS = ['47,2', '47.02,2', '47.02,2.0001', '47.005,2.0001', '47.005,2.01'];
const loopTimetable = await parseTimetable('L1  A 08:00  B 08:05  C 08:10  B 08:15  D 08:20', {
  files: {
    'stops.txt': [
      'stop_id,stop_name,stop_lat,stop_lon',
      'A,A,47,2',
      'B,B,47.01,2',
      'C,C,47.02,2',
      'D,D,47.005,2.01',
    ],
    'trips.txt': ['route_id,service_id,trip_id,shape_id', 'L1,daily,t1,loop'],
    'shapes.txt': [
      'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence',
      ...LOOP_POINTS.map((point, index) => `loop,${point},${index}`),
    ],
  },
});

function findFirstRide(timetable, from, to) {
  return findPaths(timetable, { from, to, departAt: '08:00' }).paths[0].rides[0];
}

it.each([
  ['A', 'B', 'A 08:00 L1 B 08:05'],
  ['C', 'B', 'C 08:10 L1 B 08:15'],
  ['B', 'D', 'B 08:15 L1 D 08:20'],
])('uses the right visit of a loop line from %s to %s', (from, to, expected) => {
  expect(findItineraries(loopTimetable, { from, to, departAt: '08:00' })).toEqual([expected]);
});

it.each([
  ['B', 'C', ['47.01,2', '47.02,2']],
  ['B', 'D', ['47.01,2.0001', '47.005,2.0001', '47.005,2.01']],
])('slices the geometry of a loop line from %s to %s', (from, to, expected) => {
  const geometry = getRideGeometry(loopTimetable, findFirstRide(loopTimetable, from, to));

  expect(geometry.map(({ lat, lon }) => `${lat},${lon}`)).toEqual(expected);
});

it.each([
  ['08:05', 1],
  ['08:15', 3],
])('finds the ride that boards the loop line at B at %s', (time, boardPosition) => {
  const reference = {
    tripId: 'test:t1',
    serviceDate: TEST_DATE,
    fromStopId: 'test:B',
    toStopId: 'test:D',
  };

  const ride = findRide(loopTimetable, { ...reference, scheduledDeparture: parseTime(time) });

  expect(ride).toMatchObject({ boardPosition, alightPosition: 4 });
});

it('describes a ride with its trip, platforms and intermediate stops', async () => {
  const timetable = await parseTimetable('R1  A.3 08:00  B 08:10-08:12  C.1 08:20  D 08:30');

  const description = describeRide(
    timetable,
    EMPTY_REALTIME_SNAPSHOT,
    findFirstRide(timetable, 'A.3', 'C.1'),
  );

  expect(description).toMatchObject({
    tripId: 'test:t1',
    serviceDate: TEST_DATE,
    line: { id: 'test:R1', mode: 'train' },
    headsign: 'D',
    accessibility: 'unknown',
    board: { platform: '3', expectedDeparture: parseTime('08:00'), isRealtime: false },
    intermediateCalls: [
      { scheduledArrival: parseTime('08:10'), scheduledDeparture: parseTime('08:12') },
    ],
    alight: { platform: '1', expectedArrival: parseTime('08:20') },
  });
});
