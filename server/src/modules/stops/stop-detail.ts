import { ApiError } from '../../http/problem.ts';
import {
  findStation,
  getPatternLine,
  listHeadsigns,
  listPatternPositions,
  listStationLines,
  listStationStops,
} from '../../routing/timetable/lookups.ts';
import {
  CAN_BOARD,
  type Accessibility,
  type Station,
  type Timetable,
} from '../../routing/timetable/timetable.ts';
import { toLineSummary } from '../lines/line-summary.ts';
import type { StopDetail } from './schemas.ts';

export function getStation(timetable: Timetable, stopId: string): Station {
  const station = findStation(timetable, stopId);
  if (!station) throw new ApiError(404, 'stop_not_found', `No stop has id="${stopId}"`);
  return station;
}

export function getStopDetail(timetable: Timetable, stopId: string): StopDetail {
  const station = getStation(timetable, stopId);
  const { id, name, aliases, lat, lon, modes } = station;
  const boardingPositions = listPatternPositions(timetable, station.stopIndexes, CAN_BOARD);
  const lines = listStationLines(timetable, station).map((line) => {
    const positions = boardingPositions.filter(
      ({ pattern }) => getPatternLine(timetable, pattern) === line,
    );
    return { ...toLineSummary(line), directions: listHeadsigns(timetable, positions) };
  });
  const accessibility = getStationAccessibility(timetable, station);
  return { id, name, aliases, lat, lon, modes, accessibility, lines };
}

function getStationAccessibility(timetable: Timetable, station: Station): Accessibility {
  return listStationStops(timetable, station)
    .map((stop) => stop.accessibility)
    .reduce((common, value) => (common === value ? common : 'unknown'));
}
