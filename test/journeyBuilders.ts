import { encode } from '@googlemaps/polyline-codec';

import type {
  GeocodingResult,
  Journey,
  JourneyPage,
  LatLon,
  Leg,
  TransitDetails,
} from '@/shared/api';
import { METERS_PER_DEGREE } from '@/shared/map';

import { testRegion } from './testRegion';

/** Metres east and north of the region's centre. */
export type Offset = [east: number, north: number];

export const ORIGIN: Offset = [0, -300];
export const DESTINATION: Offset = [1800, 300];

/** A named point that a leg passes at a local time of the test date. */
type Call = [name: string, time: string, offset: Offset];

export function toLatLon([east, north]: Offset): LatLon {
  const { lat, lon } = testRegion.center;
  return {
    lat: lat + north / METERS_PER_DEGREE,
    lon: lon + east / (METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}

/** `time` is `HH:mm` or `HH:mm:ss`. */
export function toDateTime(time: string): string {
  return new Date(`2027-03-16T${time}+01:00`).toISOString();
}

export function toEpochMs(time: string): number {
  return Date.parse(toDateTime(time));
}

export function buildStreetLeg(from: Call, to: Call, overrides: Partial<Leg> = {}): Leg {
  return {
    mode: 'walk',
    fromName: from[0],
    toName: to[0],
    from: toLatLon(from[2]),
    to: toLatLon(to[2]),
    startAt: toDateTime(from[1]),
    endAt: toDateTime(to[1]),
    distanceMeters: Math.round(Math.hypot(to[2][0] - from[2][0], to[2][1] - from[2][1])),
    line: null,
    geometry: encodeCalls([from, to]),
    isApproximate: false,
    bookable: 'none',
    costCents: 0,
    ...overrides,
  };
}

function encodeCalls(calls: Call[]): string {
  return encode(calls.map(([, , offset]) => toLatLon(offset)).map(({ lat, lon }) => [lat, lon]));
}

export function buildTransitLeg(
  calls: [Call, Call, ...Call[]],
  overrides: Partial<Leg> = {},
  transitOverrides: Partial<TransitDetails> = {},
): Leg {
  const leg = buildStreetLeg(calls[0], calls.at(-1) ?? calls[1]);
  const transit: TransitDetails = {
    feedId: 'city',
    lineId: `naolib:${overrides.line ?? '1'}`,
    color: '#007A45',
    direction: 'Beaujoire',
    tripShortName: null,
    serviceDate: '2027-03-16',
    fromStationId: `naolib:${leg.fromName}`,
    toStationId: `naolib:${leg.toName}`,
    fromPlatform: null,
    toPlatform: null,
    scheduledStartAt: leg.startAt,
    scheduledEndAt: leg.endAt,
    isRealtime: false,
    isCancelled: false,
    isTightChange: false,
    accessibility: 'unknown',
    intermediateStops: calls.slice(1, -1).map(([name, time, offset]) => ({
      id: `naolib:${name}`,
      name,
      ...toLatLon(offset),
      arriveAt: toDateTime(time),
    })),
    nextDepartures: [],
    productId: 'single',
    ...transitOverrides,
  };
  return {
    ...leg,
    mode: 'tram',
    line: '1',
    geometry: encodeCalls(calls),
    tripId: `city:${leg.startAt}`,
    bookable: 'ticket',
    costCents: 180,
    transit,
    ...overrides,
  };
}

function buildJourney(legs: [Leg, ...Leg[]], overrides: Partial<Journey> = {}): Journey {
  const [firstLeg] = legs;
  const lastLeg = legs.at(-1) ?? firstLeg;
  return {
    id: legs.map((leg) => `${leg.mode}@${leg.startAt}`).join(),
    from: { ...firstLeg.from, label: firstLeg.fromName },
    to: { ...lastLeg.to, label: lastLeg.toName },
    departAt: firstLeg.startAt,
    arriveAt: lastLeg.endAt,
    durationMin: Math.round((Date.parse(lastLeg.endAt) - Date.parse(firstLeg.startAt)) / 60_000),
    transfers: Math.max(0, legs.filter((leg) => leg.transit).length - 1),
    legs,
    estCostCents: legs.reduce((sum, leg) => sum + (leg.costCents ?? 0), 0),
    isCostPartial: false,
    co2Grams: 12,
    directMode: null,
    labels: [],
    ...overrides,
  };
}

/** Leaves at 08:45, rides tram 1 for three stops from 08:50 to 08:56, and arrives at 09:00. */
export function buildTramJourney(
  legOverrides: Partial<Leg> = {},
  transitOverrides: Partial<TransitDetails> = {},
): Journey {
  return buildJourney([
    buildStreetLeg(['12 rue Crébillon', '08:45', ORIGIN], ['Chantiers Navals', '08:49', [0, 0]], {
      directions: [
        {
          maneuver: 'depart',
          wayType: 'street',
          streetName: 'Rue Crébillon',
          distanceMeters: 200,
        },
        {
          maneuver: 'left',
          wayType: 'street',
          streetName: 'Quai de la Fosse',
          distanceMeters: 100,
        },
      ],
    }),
    buildTransitLeg(
      [
        ['Chantiers Navals', '08:50', [0, 0]],
        ['Médiathèque', '08:52', [600, 0]],
        ['Commerce', '08:54', [1200, 0]],
        ['Gare Nord', '08:56', [1800, 0]],
      ],
      legOverrides,
      transitOverrides,
    ),
    buildStreetLeg(['Gare Nord', '08:56', [1800, 0]], ['Musée d’arts', '09:00', DESTINATION]),
  ]);
}

/** Rides bus C1 between the ends of the tram journey. */
export function buildBusJourney(departure: string, arrival: string): Journey {
  return buildJourney([
    buildTransitLeg(
      [
        ['Graslin', departure, ORIGIN],
        ['Foch', arrival, DESTINATION],
      ],
      { mode: 'bus', line: 'C1' },
    ),
  ]);
}

/** Rides a taxi from 08:46 to 08:55. */
export function buildTaxiJourney(): Journey {
  const overrides = { mode: 'taxi', bookable: 'taxi', costCents: 1200 } as const;
  return buildJourney(
    [buildStreetLeg(['Graslin', '08:46', ORIGIN], ['Foch', '08:55', DESTINATION], overrides)],
    { directMode: 'taxi' },
  );
}

/** Rides a shared bike from 08:41 to 08:50, between two stations. */
export function buildBikeJourney(toStationName = 'Jardin des Plantes'): Journey {
  const bike = { fromStationId: 'Calvaire', toStationId: toStationName, bikes: 7, docks: 11 };
  return buildJourney(
    [
      buildStreetLeg(['Calvaire', '08:41', ORIGIN], [toStationName, '08:50', [1800, 100]], {
        mode: 'bike',
        bookable: 'bike',
        costCents: 100,
        bike,
      }),
      buildStreetLeg([toStationName, '08:50', [1800, 100]], ['Musée d’arts', '08:53', DESTINATION]),
    ],
    { directMode: 'bike' },
  );
}

export function buildJourneyPage(
  journeys: Journey[],
  overrides: Partial<JourneyPage> = {},
): JourneyPage {
  return { journeys, earlierCursor: null, laterCursor: null, relaxation: null, ...overrides };
}

export function buildGeocodingResult(overrides: Partial<GeocodingResult> = {}): GeocodingResult {
  return {
    id: 'poi:1',
    kind: 'poi',
    name: 'Musée d’arts',
    locality: 'Nantes',
    ...toLatLon([1800, 300]),
    address: '10 rue Georges Clemenceau',
    category: 'culture',
    distanceMeters: 2100,
    modes: [],
    lines: [],
    ...overrides,
  };
}
