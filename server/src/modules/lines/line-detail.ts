import { getUnixTime } from 'date-fns/getUnixTime';
import { encodePolyline } from '../../http/polyline.ts';
import { ApiError } from '../../http/problem.ts';
import type { VehiclePosition } from '../../realtime/gtfs-vehicle-positions.ts';
import {
  listLineDirections,
  type DirectionStop,
  type LineDirection,
} from '../../routing/timetable/line-directions.ts';
import { findLine, getStopStation, listStationLines } from '../../routing/timetable/lookups.ts';
import { describeTrip } from '../../routing/timetable/stop-calls.ts';
import type { Line, Timetable } from '../../routing/timetable/timetable.ts';
import { getTripPattern } from '../../routing/timetable/trip-runs.ts';
import { listDepartures, type BoardContext } from '../stops/departures.ts';
import { toLineSummary } from './line-summary.ts';
import type { LineDetail, LineStop, LineVehicle } from './schemas.ts';

const MAX_OTHER_LINES = 4;
const INSPECTED_DEPARTURE_COUNT = 3;

export function getLineDetail(context: BoardContext, lineId: string): LineDetail {
  const { timetable } = context.region;
  const line = findLine(timetable, lineId);
  if (!line) throw new ApiError(404, 'line_not_found', `No line has id="${lineId}"`);

  const vehicles = context.liveData
    .getVehiclePositions()
    .filter((vehicle) => vehicle.lineId === lineId);
  const directions = listLineDirections(timetable, line).map((direction) => ({
    id: direction.directionId,
    headsign: direction.headsign,
    geometries: direction.paths.map(encodePolyline),
    stops: direction.stops.map((stop) => toLineStop(context, line, direction, stop)),
    vehicles: vehicles
      .filter((vehicle) => isInDirection(timetable, vehicle, direction))
      .map((vehicle) => toLineVehicle(timetable, vehicle)),
  }));
  return { ...toLineSummary(line), agencyName: line.agencyName, directions };
}

function toLineStop(
  context: BoardContext,
  line: Line,
  direction: LineDirection,
  { stop, isBranch }: DirectionStop,
): LineStop {
  const { timetable } = context.region;
  const station = getStopStation(timetable, stop);
  const otherLines = listStationLines(timetable, station).filter((other) => other !== line);
  const departures = listDepartures(context, {
    event: 'departure',
    stopIndexes: station.stopIndexes,
    fromTime: getUnixTime(context.clock.now()),
    limit: INSPECTED_DEPARTURE_COUNT,
    includePattern: (pattern) => direction.patterns.has(pattern),
  });
  return {
    id: station.id,
    name: stop.name,
    lat: stop.lat,
    lon: stop.lon,
    accessibility: stop.accessibility,
    isBranch,
    otherLines: otherLines.slice(0, MAX_OTHER_LINES).map(toLineSummary),
    otherLineCount: otherLines.length,
    nextDeparture: departures.find((departure) => !departure.isCancelled) ?? departures[0] ?? null,
  };
}

/** A vehicle whose direction is unknown appears in both. */
function isInDirection(
  timetable: Timetable,
  { run, directionId }: VehiclePosition,
  direction: LineDirection,
): boolean {
  if (run) return direction.patterns.has(getTripPattern(timetable, run.tripIndex));
  return directionId === null || directionId === direction.directionId;
}

function toLineVehicle(timetable: Timetable, vehicle: VehiclePosition): LineVehicle {
  const { id, lat, lon, bearingDegrees, updatedAt, run } = vehicle;
  return {
    id,
    lat,
    lon,
    bearingDegrees,
    updatedAt,
    tripId: run && describeTrip(timetable, run).tripId,
  };
}
