import { getDistanceMeters } from '../../routing/geo.ts';
import type { Station, TransitMode } from '../../routing/timetable/timetable.ts';
import { findNearestStreet } from './addresses.ts';
import type { GeocodingData, NamedLocation } from './geocoding-data.ts';

const IMPORTANCE_BY_MODE: Record<TransitMode, number> = {
  train: 0.75,
  metro: 0.65,
  tram: 0.6,
  ferry: 0.5,
  bus: 0.42,
  coach: 0.35,
};
const IMPORTANCE_PER_LINE_DOUBLING = 0.05;
const METROPOLIS_RADIUS_METERS = 20_000;
const LOCALITY_RADIUS_METERS = 150;

export function toStationLocation(station: Station, data: GeocodingData): NamedLocation {
  const { id, name, lat, lon, modes, lineIndexes } = station;
  const [city] = data.towns;
  const isRailwayStation = modes.includes('train');
  const modeImportance = Math.max(0, ...modes.map((mode) => IMPORTANCE_BY_MODE[mode]));
  const lineImportance = IMPORTANCE_PER_LINE_DOUBLING * Math.log2(lineIndexes.length || 1);
  return {
    id,
    kind: 'stop',
    name,
    locality: findNearestStreet(data, station, LOCALITY_RADIUS_METERS)?.locality ?? null,
    nearbyCity:
      city && getDistanceMeters(city, station) <= METROPOLIS_RADIUS_METERS ? city.name : undefined,
    lat,
    lon,
    importance: Math.min(1, modeImportance + lineImportance),
    aliases: station.aliases,
    // Rail feeds name a station after its town alone.
    keywords: [isRailwayStation ? 'gare railway station' : 'arret stop', ...modes].join(' '),
  };
}
