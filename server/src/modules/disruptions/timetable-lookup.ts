import { findLine, findStation } from '../../routing/timetable/lookups.ts';
import type { Line, Station, Timetable } from '../../routing/timetable/timetable.ts';

/** Omits the IDs that have left the timetable. */
export function findLines(timetable: Timetable, lineIds: string[]): Line[] {
  return lineIds.flatMap((id) => findLine(timetable, id) ?? []);
}

/** Omits the IDs that have left the timetable. Several stops can belong to one station. */
export function findStations(timetable: Timetable, stopIds: string[]): Station[] {
  return [...new Set(stopIds.flatMap((id) => findStation(timetable, id) ?? []))];
}
