import { describe, expect, it } from 'vitest';
import { importTestFeed, STOP_TIMES_HEADER } from '../../../test/support/gtfs-feed.ts';
import { findItineraries, listBoardRows, TEST_DATE } from '../../../test/support/timetable.ts';
import { EMPTY_REALTIME_SNAPSHOT } from '../../routing/timetable/realtime-snapshot.ts';
import { getPatternGeometry } from '../../routing/timetable/rides.ts';
import { describeTrip, listStopCalls } from '../../routing/timetable/stop-calls.ts';
import { findTripRun } from '../../routing/timetable/trip-runs.ts';

const A_TO_C = { from: 'A', to: 'C', departAt: '08:00' };

function listCalls(timetable) {
  return listStopCalls(
    timetable,
    EMPTY_REALTIME_SNAPSHOT,
    findTripRun(timetable, 'test:t1', TEST_DATE),
  );
}

describe('calendars', () => {
  const DATES = ['2026-11-30', '2026-12-01', '2026-12-02'];
  const listServiceDates = (timetable) =>
    DATES.filter((date) => findTripRun(timetable, 'test:t1', date));

  it('reports the date range of calendar.txt', async () => {
    expect(await importTestFeed({})).toMatchObject({
      firstServiceDate: '2020-01-01',
      lastServiceDate: '2099-12-31',
      stopCount: 3,
      lineCount: 1,
      tripCount: 1,
      issues: [],
    });
  });

  it('reads calendar_dates.txt alone', async () => {
    const { timetable } = await importTestFeed({
      'calendar.txt': null,
      'calendar_dates.txt': ['service_id,date,exception_type', 'daily,20261201,1'],
    });

    expect(listServiceDates(timetable)).toEqual(['2026-12-01']);
  });

  it('removes a date from a calendar', async () => {
    const { timetable } = await importTestFeed({
      'calendar_dates.txt': ['service_id,date,exception_type', 'daily,20261201,2'],
    });

    expect(listServiceDates(timetable)).toEqual(['2026-11-30', '2026-12-02']);
  });
});

describe('stop times', () => {
  it("counts times in the feed's own time zone", async () => {
    const { timetable } = await importTestFeed({
      'agency.txt': ['agency_name,agency_timezone', 'Coaches,UTC'],
    });

    expect(listBoardRows(timetable, 'A', '07:00')).toEqual(['09:00 L1']);
  });

  it('interpolates a blank time by distance and reads one-digit hours', async () => {
    const { timetable } = await importTestFeed({
      'stop_times.txt': [STOP_TIMES_HEADER, 't1,,8:00:00,A,1', 't1,,,B,2', 't1,8:20:00,,C,3'],
    });

    expect(listBoardRows(timetable, 'B', '08:00')).toEqual(['08:05 L1']);
  });

  it('orders interleaved rows by trip and stop_sequence', async () => {
    const { timetable } = await importTestFeed({
      'trips.txt': ['route_id,service_id,trip_id', 'L1,daily,t1', 'L1,daily,t2'],
      'stop_times.txt': [
        STOP_TIMES_HEADER,
        't1,08:20:00,,C,10',
        't2,08:30:00,,A,0',
        't1,08:00:00,,A,9',
        't2,08:50:00,,C,1',
      ],
    });

    expect(findItineraries(timetable, A_TO_C)).toEqual([
      'A 08:00 L1 C 08:20',
      'A 08:30 L1 C 08:50',
    ]);
  });

  it.each([
    ['', 1],
    ['1', 0],
    ['2', 1],
    ['3', 1],
  ])('with pickup and drop-off type "%s" offers %i rides', async (type, rideCount) => {
    const { timetable } = await importTestFeed({
      'stop_times.txt': [
        `${STOP_TIMES_HEADER},pickup_type,drop_off_type`,
        `t1,08:00:00,,A,1,${type},1`,
        `t1,08:20:00,,C,2,1,${type}`,
      ],
    });

    expect(findItineraries(timetable, A_TO_C)).toHaveLength(rideCount);
  });
});

describe('lines', () => {
  it.each([
    [0, false, 'tram'],
    [4, false, 'ferry'],
    [109, false, 'train'],
    [200, false, 'coach'],
    [401, false, 'metro'],
    [704, false, 'bus'],
    [3, true, 'coach'],
    [2, true, 'train'],
  ])('maps route_type=%i with isCoach=%s to %s', async (routeType, isCoach, mode) => {
    const routes = ['route_id,route_short_name,route_type', `L1,L1,${routeType}`];

    const { timetable } = await importTestFeed({ 'routes.txt': routes }, { isCoach });

    expect(timetable.lines).toMatchObject([{ mode }]);
  });

  it.each([
    ['007a45', '#007A45', 0],
    ['', null, 0],
    ['green', null, 1],
  ])('reads route_color="%s" as %s', async (text, color, issueCount) => {
    const routes = ['route_id,route_long_name,route_type,route_color', `L1,Shuttle,3,${text}`];

    expect(await importTestFeed({ 'routes.txt': routes })).toMatchObject({
      timetable: { lines: [{ id: 'test:L1', shortName: 'Shuttle', color }] },
      issueCount,
    });
  });

  it.each([
    ['Airport', 'Airport', null],
    ['', 'C', null],
    ['12190', 'C', '12190'],
    ['Blain > Nantes', 'Nantes', null],
  ])('shows trip_headsign="%s" as %s', async (text, headsign, tripShortName) => {
    const { timetable } = await importTestFeed({
      'trips.txt': ['route_id,service_id,trip_id,trip_headsign', `L1,daily,t1,${text}`],
    });

    const [call] = listCalls(timetable);

    expect({ ...call, ...describeTrip(timetable, call) }).toMatchObject({
      headsign,
      tripShortName,
    });
  });

  it('prefers stop_headsign at its stop', async () => {
    const { timetable } = await importTestFeed({
      'stop_times.txt': [
        `${STOP_TIMES_HEADER},stop_headsign`,
        't1,08:00:00,,A,1,C via B',
        't1,08:10:00,,B,2,',
        't1,08:20:00,,C,3,',
      ],
    });

    expect(listCalls(timetable).map((call) => call.headsign)).toEqual(['C via B', 'C', 'C']);
  });
});

describe('shapes', () => {
  const traceShape = (_mode, stops) => stops.slice(1).map((stop) => [{ lat: 0, lon: 0 }, stop]);

  it.each([
    ['uses a shape that passes the stops', ['s,47.05,2,2', 's,46.99,2,1'], [47, 47.01, 47.04]],
    ['traces a pattern whose shape_id is dangling', [], [0, 47.01, 0, 47.04]],
    ['traces a pattern whose shape is elsewhere', ['s,48,2,1', 's,48.1,2,2'], [0, 47.01, 0, 47.04]],
  ])('%s', async (_name, rows, expectedLatitudes) => {
    const feed = {
      'trips.txt': ['route_id,service_id,trip_id,shape_id', 'L1,daily,t1,s'],
      'shapes.txt': ['shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence', ...rows],
    };

    const { timetable } = await importTestFeed(feed, { traceShape });

    expect(getPatternGeometry(timetable, timetable.patterns[0]).map(({ lat }) => lat)).toEqual(
      expectedLatitudes,
    );
  });
});
