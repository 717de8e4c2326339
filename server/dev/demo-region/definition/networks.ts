import type { Point } from '../layout/vector.ts';
import {
  AIRPORT_TERMINAL,
  BELRIVE,
  CHENEVERT,
  getCorridorPoint,
  MONTFAUCON,
  PORT_LAZARE,
  RAIL_STATIONS,
  RAILWAY,
  SAINT_AUBIN,
  VALMONT,
  type RailStation,
  type Town,
} from './geography.ts';
import type { ScheduleName } from './schedules.ts';

/** A position, or a junction of a town's `JunctionGrid`. */
export type StationLocation = Point | [town: Town, ringIndex: number, radialIndex: number];

function getForecourt({ offset }: RailStation, side: number): Point {
  return getCorridorPoint(RAILWAY, offset - 75, side * RAILWAY.halfWidth);
}

/** The stations that define the lines' paths. The stops between them are generated. */
export const KEY_STATIONS = {
  République: BELRIVE.center,
  'Gare de Belrive': getForecourt(RAIL_STATIONS.belrive, -1),
  'Porte Saint-Clair': [BELRIVE, 0, 0],
  'Jardin des Plantes': [BELRIVE, 0, 2],
  Liberté: [BELRIVE, 0, 4],
  Préfecture: [BELRIVE, 0, 6],
  'Porte des Carmes': [BELRIVE, 0, 8],
  Tanneries: [BELRIVE, 0, 10],
  'Rive Sud': [BELRIVE, 0, 14],
  Manufacture: [BELRIVE, 0, 16],
  'Saint-Clair': [BELRIVE, 1, 0],
  Octroi: [BELRIVE, 1, 2],
  Montplaisir: [BELRIVE, 1, 4],
  Observatoire: [BELRIVE, 1, 6],
  Dervallons: [BELRIVE, 1, 8],
  'Croix Verte': [BELRIVE, 1, 10],
  'Trois Moulins': [BELRIVE, 1, 12],
  'Sainte-Anne': [BELRIVE, 1, 14],
  Arsenal: [BELRIVE, 1, 16],
  Roseraie: [BELRIVE, 2, 0],
  'Haute Borne': [BELRIVE, 2, 1],
  Technopole: [BELRIVE, 2, 2],
  Chesnaie: [BELRIVE, 2, 3],
  Université: [BELRIVE, 2, 4],
  'Bois Joli': [BELRIVE, 2, 5],
  Beaulieu: [BELRIVE, 2, 6],
  'Grand Clos': [BELRIVE, 2, 7],
  'Porte Océane': [BELRIVE, 2, 8],
  Forges: [BELRIVE, 2, 10],
  Oblates: [BELRIVE, 2, 11],
  Hippodrome: [BELRIVE, 2, 12],
  Bellevue: [BELRIVE, 2, 13],
  'Grand Sud': [BELRIVE, 2, 14],
  Champfleury: [BELRIVE, 2, 15],
  Stade: [BELRIVE, 2, 16],
  Aéroport: AIRPORT_TERMINAL,
  'Saint-Aubin Mairie': SAINT_AUBIN.center,
  'Gare de Saint-Aubin': getForecourt(RAIL_STATIONS.saintAubin, -1),
  'Montfaucon Centre': MONTFAUCON.center,
  'Chênevert Mairie': CHENEVERT.center,
  'Port-Lazare Centre': PORT_LAZARE.center,
  'Valmont Centre': VALMONT.center,
  'Gare de Valmont': getForecourt(RAIL_STATIONS.valmont, -1),
  Faïencerie: [VALMONT, 1, 0],
  Thermes: [VALMONT, 1, 4],
  'Porte de Belrive': [VALMONT, 1, 6],
  'Les Coteaux': [VALMONT, 1, 8],
  'Val Fleuri': [VALMONT, 1, 10],
  'Hôpital de Valmont': [VALMONT, 1, 12],
} satisfies Record<string, StationLocation>;

export type KeyStationName = keyof typeof KEY_STATIONS;

export type RoadLine = [
  shortName: string,
  color: string,
  schedule: ScheduleName,
  via: KeyStationName[],
];

export const TRAM_LINES: RoadLine[] = [
  ['1', '007A45', 'tram', ['Université', 'Gare de Belrive', 'République', 'Grand Sud']],
  ['2', 'D52B32', 'tram', ['Porte Océane', 'République', 'Roseraie']],
  [
    '3',
    '0074BC',
    'tram',
    ['Beaulieu', 'Préfecture', 'Liberté', 'République', 'Rive Sud', 'Manufacture', 'Stade'],
  ],
];

export const BUS_LINES: RoadLine[] = [
  [
    'C1',
    'FFCD1C',
    'frequentBus',
    [
      'Forges',
      'Tanneries',
      'Porte des Carmes',
      'République',
      'Porte Saint-Clair',
      'Jardin des Plantes',
      'Technopole',
    ],
  ],
  [
    'C2',
    'EE7402',
    'frequentBus',
    ['Hippodrome', 'Trois Moulins', 'Tanneries', 'Préfecture', 'Gare de Belrive', 'Chesnaie'],
  ],
  [
    'C3',
    '8E3C97',
    'frequentBus',
    ['Dervallons', 'Observatoire', 'Montplaisir', 'Octroi', 'Saint-Clair', 'Arsenal'],
  ],
  [
    'C4',
    '00A3B4',
    'frequentBus',
    ['Dervallons', 'Croix Verte', 'Trois Moulins', 'Sainte-Anne', 'Arsenal'],
  ],
  [
    '10',
    'E5579B',
    'bus',
    ['Grand Clos', 'Porte des Carmes', 'République', 'Rive Sud', 'Champfleury'],
  ],
  [
    '11',
    '95C11F',
    'bus',
    [
      'Bois Joli',
      'Gare de Belrive',
      'Jardin des Plantes',
      'Porte Saint-Clair',
      'Manufacture',
      'Arsenal',
    ],
  ],
  [
    '12',
    '9B5B2B',
    'bus',
    ['Haute Borne', 'Porte Saint-Clair', 'République', 'Rive Sud', 'Bellevue'],
  ],
  ['14', '5FB4E5', 'bus', ['Oblates', 'Rive Sud', 'Manufacture', 'Saint-Clair']],
  [
    '20',
    '4B4FA6',
    'bus',
    ['Porte Océane', 'Grand Clos', 'Beaulieu', 'Université', 'Technopole', 'Roseraie'],
  ],
  [
    '21',
    'B0185B',
    'bus',
    ['Porte Océane', 'Forges', 'Hippodrome', 'Grand Sud', 'Stade', 'Roseraie'],
  ],
  [
    '22',
    'F4A6B8',
    'bus',
    ['Croix Verte', 'Dervallons', 'Gare de Belrive', 'Octroi', 'Haute Borne'],
  ],
  ['A', '0B6E8A', 'bus', ['Gare de Belrive', 'République', 'Grand Sud', 'Aéroport']],
  [
    'N1',
    '1B2559',
    'night',
    ['Université', 'Gare de Belrive', 'République', 'Grand Sud', 'Aéroport'],
  ],
  ['N2', '3B2A6B', 'night', ['Porte Océane', 'République', 'Roseraie', 'Technopole']],
  [
    'N3',
    '17415F',
    'night',
    ['Beaulieu', 'Préfecture', 'Liberté', 'République', 'Rive Sud', 'Manufacture', 'Stade'],
  ],
];

export const COACH_LINES: RoadLine[] = [
  ['301', '2E7D6B', 'coach', ['Gare de Belrive', 'Université', 'Chênevert Mairie']],
  [
    '302',
    'C2571A',
    'coach',
    [
      'Gare de Belrive',
      'Porte Saint-Clair',
      'Arsenal',
      'Stade',
      'Port-Lazare Centre',
      'Les Coteaux',
      'Gare de Valmont',
    ],
  ],
  [
    '303',
    '7B4B94',
    'coach',
    ['Gare de Belrive', 'Porte des Carmes', 'Forges', 'Saint-Aubin Mairie', 'Gare de Saint-Aubin'],
  ],
  [
    '304',
    '3F6FB5',
    'coach',
    ['Gare de Belrive', 'Technopole', 'Montfaucon Centre', 'Thermes', 'Valmont Centre'],
  ],
];

export const VALMONT_LINES: RoadLine[] = [
  ['V1', 'C8102E', 'frequentBus', ['Gare de Valmont', 'Valmont Centre', 'Val Fleuri']],
  ['V2', '00843D', 'bus', ['Porte de Belrive', 'Valmont Centre', 'Hôpital de Valmont']],
  ['V3', 'F2A900', 'bus', ['Thermes', 'Valmont Centre', 'Faïencerie']],
  ['V4', '5C6BC0', 'bus', ['Les Coteaux', 'Valmont Centre', 'Gare de Valmont']],
];

export interface RailLine {
  id: string;
  shortName: string;
  color: string;
  schedule: ScheduleName;
  stations: RailStation[];
}

const { portOceane, saintAubin, belriveOuest, belrive, montfaucon, valmont, hautecombe } =
  RAIL_STATIONS;

export const RAIL_LINES: RailLine[] = [
  {
    id: 'TER1',
    shortName: 'TER',
    color: '34426B',
    schedule: 'localTrain',
    stations: [saintAubin, belriveOuest, belrive, montfaucon, valmont],
  },
  {
    id: 'TER2',
    shortName: 'TER',
    color: '34426B',
    schedule: 'regionalTrain',
    stations: [portOceane, saintAubin, belrive],
  },
  {
    id: 'IC',
    shortName: 'IC',
    color: '8A1E4B',
    schedule: 'intercityTrain',
    stations: [portOceane, belrive, valmont, hautecombe],
  },
];
