import { tz } from '@date-fns/tz';
import { format, fromUnixTime, getUnixTime, parseISO } from 'date-fns';
import { createTransitRouter } from '../../src/routing/raptor/router.ts';
import { getExpectedTime, listBoardCalls } from '../../src/routing/timetable/boards.ts';
import { findStation } from '../../src/routing/timetable/lookups.ts';
import { EMPTY_REALTIME_SNAPSHOT } from '../../src/routing/timetable/realtime-snapshot.ts';
import { describeTrip } from '../../src/routing/timetable/stop-calls.ts';
import { TRANSIT_MODES } from '../../src/routing/timetable/timetable.ts';
import { CALENDAR_HEADER, importTestFeed, STOP_TIMES_HEADER } from './gtfs-feed.ts';

/** A Tuesday. */
export const TEST_DATE = '2026-12-01';
const IN_PARIS = { in: tz('Europe/Paris') };

/** Returns the epoch seconds of `HH:MM` on TEST_DATE, or of `YYYY-MM-DD HH:MM`, in Paris. */
export function parseTime(text) {
  return getUnixTime(parseISO(text.includes('-') ? text : `${TEST_DATE} ${text}`, IN_PARIS));
}

export function formatTime(time) {
  return format(fromUnixTime(time), time % 60 === 0 ? 'HH:mm' : 'HH:mm:ss', IN_PARIS);
}

function parseTrip(text, index) {
  const [line, ...tokens] = text.trim().split(/\s+/);
  const attributes = Object.fromEntries(
    tokens.filter((token) => token.includes('=')).map((token) => token.split('=')),
  );
  const calls = [...tokens.join(' ').matchAll(/([\w.]+)([+-]?) ([\d:]+)(?:-([\d:]+))?/g)].map(
    ([, stopId, restriction, arrival, departure = arrival]) => ({
      stopId,
      restriction,
      arrival,
      departure,
    }),
  );
  return { id: `t${index + 1}`, line, calls, service: 'daily', wheelchair: '', ...attributes };
}

function formatStopTimes({ id, calls }) {
  const padSeconds = (time) => `${time}:00`.slice(0, 8);
  return calls.map(({ stopId, restriction, arrival, departure }, index) =>
    [
      id,
      padSeconds(arrival),
      padSeconds(departure),
      stopId,
      index + 1,
      Number(restriction === '-'),
      Number(restriction === '+'),
    ].join(),
  );
}

function formatStops(stopIds, inaccessibleStops) {
  const getStationId = (stopId) => stopId.split('.')[0];
  const stationIds = [...new Set(stopIds.map(getStationId))];
  return [...new Set([...stationIds, ...stopIds])].map((stopId) => {
    const [stationId, platform = ''] = stopId.split('.');
    const lat = 47 + stationIds.indexOf(stationId) / 100;
    const wheelchair = inaccessibleStops.includes(stopId) ? 2 : 0;
    return [stopId, stationId, lat, 2, platform && stationId, platform, wheelchair].join();
  });
}

/**
 * Imports a timetable with one trip per row: `L1  A 08:00  B 08:10-08:12  C 08:20`.
 *
 * - The trips are `test:t1`, `test:t2` and so on. A line whose name starts with R is a train.
 * - `B.2` is platform 2 of station B. `B+` allows only boarding and `B-` only alighting.
 * - `service=monday` or `service=tuesday` limits a trip's days; `wheelchair=2` is inaccessible.
 * - A footpath is `[from, to, walkSeconds, stepFreeSeconds]`, in one direction.
 */
export async function parseTimetable(text, options = {}) {
  const { footpaths = [], inaccessibleStops = [], unservedStops = [], files } = options;
  const trips = text.trim().split('\n').map(parseTrip);
  const lines = [...new Set(trips.map((trip) => trip.line))];
  const stopIds = trips.flatMap((trip) => trip.calls.map((call) => call.stopId));
  const computeFootpaths = (stops) => {
    const findStopIndex = (stopId) => stops.findIndex(({ id }) => id === `test:${stopId}`);
    return footpaths.map(([from, to, walkSeconds, stepFreeSeconds = walkSeconds]) => ({
      fromStopIndex: findStopIndex(from),
      toStopIndex: findStopIndex(to),
      walkSeconds,
      stepFreeSeconds,
    }));
  };
  const feed = {
    'calendar.txt': [
      CALENDAR_HEADER,
      'daily,1,1,1,1,1,1,1,20200101,20991231',
      'monday,1,0,0,0,0,0,0,20200101,20991231',
      'tuesday,0,1,0,0,0,0,0,20200101,20991231',
    ],
    'routes.txt': [
      'route_id,route_short_name,route_type',
      ...lines.map((line) => `${line},${line},${line.startsWith('R') ? 2 : 3}`),
    ],
    'stops.txt': [
      'stop_id,stop_name,stop_lat,stop_lon,parent_station,platform_code,wheelchair_boarding',
      ...formatStops([...stopIds, ...unservedStops], inaccessibleStops),
    ],
    'trips.txt': [
      'route_id,service_id,trip_id,wheelchair_accessible',
      ...trips.map(({ line, service, id, wheelchair }) => [line, service, id, wheelchair].join()),
    ],
    'stop_times.txt': [
      `${STOP_TIMES_HEADER},pickup_type,drop_off_type`,
      ...trips.flatMap(formatStopTimes),
    ],
    ...files,
  };
  return (await importTestFeed(feed, { computeFootpaths })).timetable;
}

/** `from` and `to` are a stop, or walk seconds by stop. The window defaults to one hour. */
export function createQuery(timetable, { from, to, departAt, arriveBy, ...overrides }) {
  const listEntries = (stops) =>
    Object.entries(typeof stops === 'string' ? { [stops]: 0 } : stops).map(
      ([stopId, durationSeconds]) => ({
        stopIndex: timetable.stopIndexById.get(`test:${stopId}`),
        durationSeconds,
      }),
    );
  return {
    timeMode: departAt ? 'depart_at' : 'arrive_by',
    time: parseTime(departAt ?? arriveBy),
    windowSeconds: 3600,
    access: listEntries(from),
    egress: listEntries(to),
    modes: TRANSIT_MODES,
    isStepFree: false,
    maxTransferWalkSeconds: 600,
    minChangeSeconds: 0,
    realtime: EMPTY_REALTIME_SNAPSHOT,
    ...overrides,
  };
}

export function findPaths(timetable, options) {
  return createTransitRouter(timetable).findPaths(createQuery(timetable, options));
}

/** Returns a path as `A 08:00 L1 B 08:10, walk 120 s, C 08:15 L2 D 08:30`. */
export function formatPath(timetable, { rides, transferWalkSeconds }) {
  const formatEvent = (stopIndex, time) => `${timetable.stops[stopIndex].name} ${formatTime(time)}`;
  return rides
    .flatMap((ride, index) => [
      [
        formatEvent(ride.fromStopIndex, ride.departureTime),
        describeTrip(timetable, ride).line.shortName,
        formatEvent(ride.toStopIndex, ride.arrivalTime),
      ].join(' '),
      ...(transferWalkSeconds[index] ? [`walk ${transferWalkSeconds[index]} s`] : []),
    ])
    .join(', ');
}

export function findItineraries(timetable, options) {
  return findPaths(timetable, options).paths.map((path) => formatPath(timetable, path));
}

/** Returns the rows of a board as `08:04 L1 +4`, `08:10 L1 cancelled` or, if scheduled, `08:20 L1`. */
export function listBoardRows(timetable, stopId, time, options = {}) {
  const { event = 'departure', limit = 1, realtime = EMPTY_REALTIME_SNAPSHOT } = options;
  const { stopIndexes } = findStation(timetable, `test:${stopId}`);
  const query = { event, stopIndexes, fromTime: parseTime(time), limit };
  return listBoardCalls(timetable, realtime, query).map((call) => {
    const delayMinutes = (call.expectedDeparture - call.scheduledDeparture) / 60;
    const status = call.isCancelled ? 'cancelled' : `${delayMinutes < 0 ? '' : '+'}${delayMinutes}`;
    const row = `${formatTime(getExpectedTime(call, event))} ${describeTrip(timetable, call).line.shortName}`;
    return call.isRealtime ? `${row} ${status}` : row;
  });
}
