import { expect, it } from 'vitest';
import { createSource, encodeEntities } from '../../test/support/gtfs-realtime.ts';
import { parseTime, parseTimetable, TEST_DATE } from '../../test/support/timetable.ts';
import { findTripRun } from '../routing/timetable/trip-runs.ts';
import { decodeVehiclePositions } from './gtfs-vehicle-positions.ts';

const timetable = await parseTimetable('L1  A 07:55  B 08:10');

function decodeVehicle(fields) {
  const vehicle = { trip: { tripId: 't1' }, position: { latitude: 47, longitude: 2 }, ...fields };
  return decodeVehiclePositions(encodeEntities([{ vehicle }]), createSource(timetable));
}

it('assigns a vehicle to its run and line', () => {
  const { vehicles } = decodeVehicle({ vehicle: { id: '42' } });

  const run = findTripRun(timetable, 'test:t1', TEST_DATE);
  expect(vehicles).toMatchObject([
    { id: 'test:42', lineId: 'test:L1', run, lat: 47, lon: 2, bearingDegrees: null },
  ]);
});

it('keeps a vehicle of an unknown trip on a known route', () => {
  const { vehicles } = decodeVehicle({ trip: { tripId: 'extra', routeId: 'L1' } });

  expect(vehicles).toMatchObject([{ lineId: 'test:L1', run: null, directionId: null }]);
});

it('counts a vehicle without a known trip or route', () => {
  expect(decodeVehicle({ trip: undefined })).toMatchObject({ vehicles: [], unmatchedCount: 1 });
});

it.each([
  ['older than 5 minutes', { timestamp: parseTime('07:54') }],
  ['at 0,0', { position: { latitude: 0, longitude: 0 } }],
  ['out of range', { position: { latitude: 470, longitude: 2 } }],
])('drops a position %s', (_name, fields) => {
  expect(decodeVehicle(fields).vehicles).toEqual([]);
});
