import { encode } from '@googlemaps/polyline-codec';

import type {
  BikeStation,
  CarPark,
  Departure,
  Incident,
  LineDetail,
  LineStop,
  LineSummary,
  StopDetail,
} from '@/shared/api';

import { testRegion } from './testRegion';

export const TEST_GEOMETRY = encode([
  [47.21, -1.56],
  [47.22, -1.54],
]);

export const tramLine: LineSummary = {
  id: 'city:1',
  shortName: '1',
  longName: 'Mitterrand - Beaujoire',
  mode: 'tram',
  color: '#007A45',
};
export const busLine: LineSummary = { ...tramLine, id: 'city:C2', shortName: 'C2', mode: 'bus' };

/** 20 s past a local `HH:mm` on the date of `TEST_NOW`, so a countdown holds while a test runs. */
export function toTestInstant(time: string): string {
  return `2027-03-16T${time}:20+01:00`;
}

export function buildDeparture(overrides: Partial<Departure> = {}): Departure {
  const { direction = 'Beaujoire', scheduledAt = toTestInstant('08:46') } = overrides;
  return {
    id: `${direction}:${scheduledAt}`,
    stopId: 'city:commerce',
    stopName: 'Commerce',
    tripId: 'city:trip',
    serviceDate: '2027-03-16',
    tripShortName: null,
    line: tramLine.shortName,
    lineId: tramLine.id,
    mode: tramLine.mode,
    color: tramLine.color,
    direction,
    origin: 'Mitterrand',
    scheduledAt,
    expectedAt: scheduledAt,
    platform: null,
    isPlatformChanged: false,
    isRealtime: true,
    isCancelled: false,
    accessibility: 'unknown',
    ...overrides,
  };
}

export function buildStop(overrides: Partial<StopDetail> = {}): StopDetail {
  return {
    ...testRegion.center,
    id: 'city:commerce',
    name: 'Commerce',
    aliases: [],
    modes: ['tram', 'bus'],
    accessibility: 'accessible',
    lines: [
      { ...tramLine, directions: ['Beaujoire'] },
      { ...busLine, directions: ['Le Cardo'] },
    ],
    ...overrides,
  };
}

export function buildLineStop(name: string, overrides: Partial<LineStop> = {}): LineStop {
  return {
    ...testRegion.center,
    id: `city:${name.toLowerCase()}`,
    name,
    accessibility: 'unknown',
    isBranch: false,
    otherLines: [],
    otherLineCount: 0,
    nextDeparture: null,
    ...overrides,
  };
}

export function buildLine(commerceStop: Partial<LineStop> = {}): LineDetail {
  const vehicle = {
    ...testRegion.center,
    id: 'tram-7',
    bearingDegrees: null,
    tripId: null,
    updatedAt: toTestInstant('08:41'),
  };
  const stops = [
    buildLineStop('Commerce', { nextDeparture: buildDeparture(), ...commerceStop }),
    buildLineStop('Beaujoire'),
  ];
  const returnStops = [buildLineStop('Bouffay'), buildLineStop('Mitterrand')];
  const geometries = [TEST_GEOMETRY];
  return {
    ...tramLine,
    agencyName: 'Naolib',
    directions: [
      { id: 0, headsign: 'Beaujoire', geometries, stops, vehicles: [vehicle] },
      { id: 1, headsign: 'Mitterrand', geometries, stops: returnStops, vehicles: [] },
    ],
  };
}

export function buildBikeStation(overrides: Partial<BikeStation> = {}): BikeStation {
  return {
    ...testRegion.center,
    kind: 'bike_station',
    id: '1',
    name: 'Hôtel de Ville',
    distanceMeters: 0,
    bikes: 7,
    docks: 4,
    isRenting: true,
    isReturning: true,
    updatedAt: toTestInstant('08:41'),
    ...overrides,
  };
}

export function buildCarPark(overrides: Partial<CarPark> = {}): CarPark {
  return {
    ...testRegion.center,
    kind: 'car_park',
    id: '1',
    name: 'Feydeau',
    distanceMeters: 0,
    free: 112,
    capacity: 400,
    isOpen: true,
    updatedAt: toTestInstant('08:41'),
    ...overrides,
  };
}

export function buildIncident(overrides: Partial<Incident> = {}): Incident {
  return {
    id: 'incident-1',
    type: 'accident',
    road: 'Quai Malakoff',
    text: { en: 'The right lane is closed.', fr: 'La voie de droite est fermée.' },
    lat: 47.213,
    lon: -1.54,
    delayMin: 9,
    startAt: toTestInstant('08:12'),
    endAt: null,
    ...overrides,
  };
}
