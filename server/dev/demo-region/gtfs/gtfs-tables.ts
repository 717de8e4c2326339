import { formatServiceTime } from '../../../src/routing/timetable/calendar.ts';
import { TIME_ZONE } from '../definition/geography.ts';
import { SCHEDULES, SERVICE_DAYS, type Schedule } from '../definition/schedules.ts';
import { listSegments, subdivideLine, type Point } from '../layout/vector.ts';
import { MAX_SEGMENT_METERS, projectPoint } from '../projection.ts';
import type { Feed, Mode, Pattern, PatternStop, Route, Station } from './feed.ts';

type Row = Record<string, string | number>;

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

/** `stopPenaltySeconds` covers braking and acceleration. Times are multiples of `resolutionSeconds`. */
const MODE_PROPERTIES = {
  tram: {
    routeType: 0,
    speedKmh: 32,
    stopPenaltySeconds: 30,
    dwellSeconds: 0,
    resolutionSeconds: 10,
  },
  bus: {
    routeType: 3,
    speedKmh: 27,
    stopPenaltySeconds: 30,
    dwellSeconds: 0,
    resolutionSeconds: 10,
  },
  coach: {
    routeType: 3,
    speedKmh: 52,
    stopPenaltySeconds: 100,
    dwellSeconds: 0,
    resolutionSeconds: 60,
  },
  train: {
    routeType: 2,
    speedKmh: 120,
    stopPenaltySeconds: 110,
    dwellSeconds: 60,
    resolutionSeconds: 60,
  },
};

function getStationId({ name }: Station): string {
  return name
    .normalize('NFD')
    .replace(/\p{Diacritic}/gu, '')
    .toLowerCase()
    .replace(/\W+/g, '-');
}

function getStopId({ station, platform }: PatternStop): string {
  return `${getStationId(station)}-${platform}`;
}

function getHeadsign({ stops }: Pattern, mode: Mode): string {
  const { name } = stops.at(-1)!.station;
  return mode === 'train' ? name.replace('Gare de ', '') : name;
}

function formatCoordinates(point: Point, columnPrefix: string): Row {
  const { lat, lon } = projectPoint(point);
  return { [`${columnPrefix}_lat`]: lat.toFixed(6), [`${columnPrefix}_lon`]: lon.toFixed(6) };
}

function formatAccessibility(isStepFree: boolean | undefined): number {
  if (isStepFree === undefined) return 0;
  return isStepFree ? 1 : 2;
}

function createStopRows({ patterns, mode }: Route): Row[] {
  return patterns
    .flatMap(({ stops }) => stops)
    .flatMap((stop) => {
      const stationRow = {
        stop_id: getStationId(stop.station),
        stop_name: stop.station.name,
        ...formatCoordinates(stop.station, 'stop'),
        location_type: 1,
        parent_station: '',
        platform_code: '',
        wheelchair_boarding: formatAccessibility(stop.station.isStepFree),
      };
      const platformRow = {
        ...stationRow,
        stop_id: getStopId(stop),
        ...formatCoordinates(stop, 'stop'),
        location_type: 0,
        parent_station: stationRow.stop_id,
        platform_code: mode === 'train' ? stop.platform : '',
      };
      return [stationRow, platformRow];
    });
}

function createShapeRows({ id, patterns }: Route): Row[] {
  return patterns.flatMap(({ shape }, directionId) =>
    subdivideLine(shape, MAX_SEGMENT_METERS).map((point, index) => ({
      shape_id: `${id}-${directionId}`,
      ...formatCoordinates(point, 'shape_pt'),
      shape_pt_sequence: index,
    })),
  );
}

/** Seconds from the departure at the first stop. */
function getRelativeStopTimes(
  { stops }: Pattern,
  mode: Mode,
): { stopId: string; arrival: number; departure: number }[] {
  const { speedKmh, stopPenaltySeconds, dwellSeconds, resolutionSeconds } = MODE_PROPERTIES[mode];
  const stopTimes = [{ stopId: getStopId(stops[0]!), arrival: 0, departure: 0 }];
  for (const [from, to] of listSegments(stops)) {
    const runningSeconds =
      ((to.distanceMeters - from.distanceMeters) * 3.6) / speedKmh + stopPenaltySeconds;
    const arrival =
      stopTimes.at(-1)!.departure +
      Math.round(runningSeconds / resolutionSeconds) * resolutionSeconds;
    stopTimes.push({
      stopId: getStopId(to),
      arrival,
      departure: to === stops.at(-1) ? arrival : arrival + dwellSeconds,
    });
  }
  return stopTimes;
}

function listTripStarts(
  schedule: Schedule,
  offsetMinutes: number,
): { serviceId: string; startSeconds: number }[] {
  return Object.entries(schedule).flatMap(([serviceId, periods]) =>
    periods.flatMap(([startHour, endHour, headwayMinutes]) =>
      Array.from(
        { length: Math.ceil(((endHour - startHour) * 60) / headwayMinutes) },
        (_, index) => ({
          serviceId,
          startSeconds: startHour * 3600 + (index * headwayMinutes + offsetMinutes) * 60,
        }),
      ),
    ),
  );
}

function createTrips(route: Route, routeIndex: number): { trip: Row; stopTimes: Row[] }[] {
  return route.patterns.flatMap((pattern, directionId) => {
    const relativeStopTimes = getRelativeStopTimes(pattern, route.mode);
    // Staggers the lines, which would otherwise all leave on the hour.
    const offsetMinutes = (2 * routeIndex + 3 * directionId) % 7;
    return listTripStarts(SCHEDULES[route.schedule], offsetMinutes).map(
      ({ serviceId, startSeconds }) => {
        const tripId = `${route.id}-${directionId}-${serviceId}-${formatServiceTime(startSeconds).slice(0, 5).replace(':', '')}`;
        return {
          trip: {
            route_id: route.id,
            service_id: serviceId,
            trip_id: tripId,
            trip_headsign: getHeadsign(pattern, route.mode),
            direction_id: directionId,
            shape_id: `${route.id}-${directionId}`,
            wheelchair_accessible: formatAccessibility(route.mode === 'coach' ? undefined : true),
          },
          stopTimes: relativeStopTimes.map(({ stopId, arrival, departure }, index) => ({
            trip_id: tripId,
            arrival_time: formatServiceTime(startSeconds + arrival),
            departure_time: formatServiceTime(startSeconds + departure),
            stop_id: stopId,
            stop_sequence: index + 1,
          })),
        };
      },
    );
  });
}

/** Returns the rows of each GTFS file, by file name. */
export function createGtfsTables({ id, agencyName, routes }: Feed): Record<string, Row[]> {
  const trips = routes.flatMap(createTrips);
  const stopRowsById = new Map(routes.flatMap(createStopRows).map((row) => [row.stop_id, row]));
  return {
    'agency.txt': [
      {
        agency_id: id,
        agency_name: agencyName,
        agency_url: `https://${id}.example`,
        agency_timezone: TIME_ZONE,
        agency_lang: 'fr',
      },
    ],
    'calendar.txt': Object.entries(SERVICE_DAYS).map(([serviceId, days]) => ({
      service_id: serviceId,
      ...Object.fromEntries(WEEKDAYS.map((weekday, index) => [weekday, days[index]!])),
      start_date: '20200101',
      end_date: '20991231',
    })),
    'routes.txt': routes.map((route) => ({
      route_id: route.id,
      agency_id: id,
      route_short_name: route.shortName,
      route_long_name: route.patterns
        .map((pattern) => getHeadsign(pattern, route.mode))
        .reverse()
        .join(' – '),
      route_type: MODE_PROPERTIES[route.mode].routeType,
      route_color: route.color,
    })),
    'stops.txt': [...stopRowsById.values()],
    'shapes.txt': routes.flatMap(createShapeRows),
    'trips.txt': trips.map(({ trip }) => trip),
    'stop_times.txt': trips.flatMap(({ stopTimes }) => stopTimes),
  };
}
