import type { Tags } from '../layout/feature.ts';
import type { HalfPlane } from '../layout/polygon.ts';
import { addVector, getUnitVector, rotateLeft, type Point } from '../layout/vector.ts';

export const SEED = 1789;
export const TIME_ZONE = 'Europe/Paris';
export const CITY_CENTER = { lat: 47, lon: 2 };
export const EXTENT = { minX: -14_000, maxX: 22_000, minY: -10_500, maxY: 11_500 };
export const AIRPORT_TERMINAL: Point = { x: 2300, y: -7200 };

/** A straight band without blocks, which roads cross on bridges. A street runs along each side. */
export interface Corridor extends HalfPlane {
  direction: Point;
  halfWidth: number;
  sideStreetType: string;
  sideStreetTags: Tags;
}

export const RIVER: Corridor = {
  origin: { x: 0, y: -380 },
  direction: { x: 1, y: 0 },
  normal: { x: 0, y: 1 },
  halfWidth: 100,
  sideStreetType: 'Quai',
  sideStreetTags: { highway: 'secondary', maxspeed: '50' },
};

export const RAILWAY: Corridor = {
  origin: { x: 0, y: 1200 },
  direction: getUnitVector(13),
  normal: rotateLeft(getUnitVector(13)),
  halfWidth: 36,
  sideStreetType: 'Rue',
  sideStreetTags: { highway: 'tertiary', maxspeed: '30' },
};

export const CORRIDORS = [RIVER, RAILWAY];

export function getCorridorPoint(corridor: Corridor, offset: number, lateralOffset = 0): Point {
  return addVector(
    addVector(corridor.origin, corridor.direction, offset),
    corridor.normal,
    lateralOffset,
  );
}

export interface Town {
  name: string;
  place: 'city' | 'town';
  postcode: string;
  population: number;
  center: Point;
  /** Degrees counter-clockwise from east, ascending. */
  avenueAngles: number[];
  /** The avenues that continue inside the first ring. Gaps between them must be under 180°. */
  centralAvenueIndexes: number[];
  ringRadii: number[];
  /** Suburbs extend from the last ring to this radius, mostly along the avenues. */
  outerRadius: number;
  /** Buildings are contiguous inside this radius and detached outside it. */
  denseRadius: number;
}

export const BELRIVE: Town = {
  name: 'Belrive',
  place: 'city',
  postcode: '36500',
  population: 284_000,
  center: { x: 0, y: 0 },
  avenueAngles: [5, 44, 84, 125, 170, 213, 248, 283, 325],
  centralAvenueIndexes: [0, 2, 4, 7],
  ringRadii: [790, 1700, 2750],
  outerRadius: 3800,
  denseRadius: 1750,
};

export const VALMONT: Town = {
  name: 'Valmont',
  place: 'city',
  postcode: '18600',
  population: 121_000,
  center: getCorridorPoint(RAILWAY, 18_500, -820),
  avenueAngles: [40, 100, 165, 205, 255, 300, 350],
  centralAvenueIndexes: [1, 3, 5, 6],
  ringRadii: [500, 1250],
  outerRadius: 1950,
  denseRadius: 750,
};

export const SAINT_AUBIN: Town = {
  name: 'Saint-Aubin-les-Vignes',
  place: 'town',
  postcode: '36510',
  population: 9400,
  center: getCorridorPoint(RAILWAY, -11_200, -520),
  avenueAngles: [10, 100, 170, 235, 300],
  centralAvenueIndexes: [0, 1, 3],
  ringRadii: [290],
  outerRadius: 880,
  denseRadius: 280,
};

export const MONTFAUCON: Town = {
  name: 'Montfaucon',
  place: 'town',
  postcode: '36520',
  population: 12_800,
  center: getCorridorPoint(RAILWAY, 8800, 540),
  avenueAngles: [5, 75, 150, 205, 285],
  centralAvenueIndexes: [0, 2, 4],
  ringRadii: [320],
  outerRadius: 950,
  denseRadius: 300,
};

export const CHENEVERT: Town = {
  name: 'Chênevert',
  place: 'town',
  postcode: '36530',
  population: 6100,
  center: { x: -2600, y: 8300 },
  avenueAngles: [60, 140, 220, 290, 350],
  centralAvenueIndexes: [1, 3, 4],
  ringRadii: [260],
  outerRadius: 780,
  denseRadius: 240,
};

export const PORT_LAZARE: Town = {
  name: 'Port-Lazare',
  place: 'town',
  postcode: '36540',
  population: 7700,
  center: { x: 10_200, y: -920 },
  avenueAngles: [15, 88, 160, 215, 295],
  centralAvenueIndexes: [0, 1, 3],
  ringRadii: [280],
  outerRadius: 900,
  denseRadius: 300,
};

export const TOWNS = [BELRIVE, VALMONT, SAINT_AUBIN, MONTFAUCON, CHENEVERT, PORT_LAZARE];

/** The outer end of a town's avenue. */
export type TownExit = [town: Town, avenueIndex: number];

export const COUNTRY_ROADS: { from: TownExit; to: TownExit | Point; tags: Tags }[] = [
  {
    from: [BELRIVE, 0],
    to: [VALMONT, 3],
    tags: {
      highway: 'motorway',
      ref: 'A 92',
      name: 'Autoroute du Val',
      oneway: 'no',
      maxspeed: '130',
    },
  },
  {
    from: [BELRIVE, 1],
    to: [MONTFAUCON, 3],
    tags: { highway: 'primary', ref: 'D 12', name: 'Route de Montfaucon' },
  },
  {
    from: [BELRIVE, 2],
    to: [CHENEVERT, 3],
    tags: { highway: 'primary', ref: 'D 7', name: 'Route de Chênevert' },
  },
  {
    from: [BELRIVE, 5],
    to: [SAINT_AUBIN, 0],
    tags: { highway: 'primary', ref: 'D 23', name: 'Route des Vignes' },
  },
  {
    from: [BELRIVE, 7],
    to: AIRPORT_TERMINAL,
    tags: { highway: 'primary', ref: 'D 85', name: "Route de l'Aéroport" },
  },
  {
    from: [BELRIVE, 8],
    to: [PORT_LAZARE, 3],
    tags: { highway: 'primary', ref: 'D 51', name: 'Route de Port-Lazare' },
  },
  {
    from: [MONTFAUCON, 0],
    to: [VALMONT, 2],
    tags: { highway: 'primary', ref: 'D 12', name: 'Route de Valmont' },
  },
  {
    from: [PORT_LAZARE, 1],
    to: [VALMONT, 4],
    tags: { highway: 'secondary', ref: 'D 64', name: 'Route des Coteaux' },
  },
  {
    from: [CHENEVERT, 4],
    to: [MONTFAUCON, 2],
    tags: { highway: 'secondary', ref: 'D 38', name: 'Route de la Forêt' },
  },
  {
    from: [SAINT_AUBIN, 1],
    to: [CHENEVERT, 2],
    tags: { highway: 'secondary', ref: 'D 41', name: 'Route des Étangs' },
  },
  {
    from: [BELRIVE, 3],
    to: [CHENEVERT, 2],
    tags: { highway: 'secondary', ref: 'D 16', name: 'Route des Loges' },
  },
  {
    from: [BELRIVE, 6],
    to: { x: -1500, y: EXTENT.minY },
    tags: { highway: 'secondary', ref: 'D 29', name: 'Route de Brumaire' },
  },
  {
    from: [CHENEVERT, 0],
    to: { x: -1700, y: EXTENT.maxY },
    tags: { highway: 'secondary', ref: 'D 7', name: 'Route du Nord' },
  },
  {
    from: [SAINT_AUBIN, 3],
    to: { x: EXTENT.minX, y: -3300 },
    tags: { highway: 'primary', ref: 'D 23', name: 'Route de Port-Océane' },
  },
  {
    from: [PORT_LAZARE, 4],
    to: { x: 12_600, y: EXTENT.minY },
    tags: { highway: 'secondary', ref: 'D 64', name: 'Route des Hérons' },
  },
  {
    from: [VALMONT, 6],
    to: { x: EXTENT.maxX, y: 4500 },
    tags: { highway: 'primary', ref: 'D 12', name: 'Route de Hautecombe' },
  },
];

export interface RailStation {
  name: string;
  /** Metres along the railway. The first and the last station lie outside the street extract. */
  offset: number;
  platformCount: number;
  isStepFree: boolean;
}

export const RAIL_STATIONS = {
  portOceane: { name: 'Gare de Port-Océane', offset: -72_000, platformCount: 4, isStepFree: true },
  saintAubin: { name: 'Gare de Saint-Aubin', offset: -11_100, platformCount: 2, isStepFree: true },
  belriveOuest: {
    name: 'Gare de Belrive-Ouest',
    offset: -2600,
    platformCount: 2,
    isStepFree: false,
  },
  belrive: { name: 'Gare de Belrive', offset: 210, platformCount: 6, isStepFree: true },
  montfaucon: { name: 'Gare de Montfaucon', offset: 8890, platformCount: 2, isStepFree: true },
  valmont: { name: 'Gare de Valmont', offset: 18_620, platformCount: 4, isStepFree: true },
  hautecombe: { name: 'Gare de Hautecombe', offset: 96_000, platformCount: 4, isStepFree: true },
} satisfies Record<string, RailStation>;

export const NATURAL_AREAS = [
  { name: 'Forêt de Chênevert', kind: 'wood', center: { x: 1900, y: 7600 }, radius: 2100 },
  { name: 'Bois des Loges', kind: 'wood', center: { x: -6300, y: 3300 }, radius: 1350 },
  { name: 'Forêt de Brumaire', kind: 'wood', center: { x: -4700, y: -5900 }, radius: 1800 },
  { name: 'Bois du Roi', kind: 'wood', center: { x: 6600, y: -3700 }, radius: 1300 },
  { name: 'Bois de la Garenne', kind: 'wood', center: { x: 13_200, y: 2100 }, radius: 1050 },
  {
    name: 'Forêt des Trois Fontaines',
    kind: 'wood',
    center: { x: 16_500, y: -5200 },
    radius: 2400,
  },
  { name: 'Bois Saint-Hubert', kind: 'wood', center: { x: 12_800, y: 8400 }, radius: 1500 },
  { name: 'Bois des Dames', kind: 'wood', center: { x: -10_800, y: 7900 }, radius: 1400 },
  { name: 'Lac de Grandchamp', kind: 'water', center: { x: -9200, y: -6200 }, radius: 680 },
  { name: 'Étang des Hérons', kind: 'water', center: { x: 10_300, y: -5600 }, radius: 430 },
];
