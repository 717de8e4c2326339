import { compact, zip } from 'es-toolkit';
import type { NamedLocation } from '../../region/geocoding/geocoding-data.ts';
import { getDistanceMeters } from '../../routing/geo.ts';
import type { LatLon } from '../../routing/geo.ts';
import type { Station, Timetable } from '../../routing/timetable/timetable.ts';
import { toLineSummary } from '../lines/line-summary.ts';
import type { LineSummary } from '../lines/line-summary.ts';
import type { GeocodingResult } from './schemas.ts';

export function toGeocodingResult(
  timetable: Timetable,
  location: NamedLocation,
  position: LatLon | null,
): GeocodingResult {
  const { id, kind, name, locality, lat, lon, address = null, category = null } = location;
  const stationIndex = kind === 'stop' ? timetable.stationIndexById.get(id) : undefined;
  const station = stationIndex === undefined ? undefined : timetable.stations[stationIndex];
  return {
    id,
    kind,
    name,
    locality,
    lat,
    lon,
    address,
    category,
    distanceMeters: position && Math.round(getDistanceMeters(position, location)),
    modes: station?.modes ?? [],
    lines: station ? listLineBadges(timetable, station) : [],
  };
}

/** A rail feed has many routes under one name, and a result shows that name once. */
function listLineBadges(timetable: Timetable, station: Station): LineSummary[] {
  const lines = station.lineIndexes.flatMap((lineIndex) => timetable.lines[lineIndex] ?? []);
  const linesByBadge = new Map(lines.map((line) => [`${line.mode} ${line.shortName}`, line]));
  const badges = [...linesByBadge.values()].map(toLineSummary);
  // Modes alternate, so that the few badges that fit in a row show each mode.
  const badgesByMode = station.modes.map((mode) => badges.filter((badge) => badge.mode === mode));
  return compact(zip(...badgesByMode).flat());
}
