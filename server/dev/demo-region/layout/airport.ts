import { AIRPORT_TERMINAL } from '../definition/geography.ts';
import { createClosedWay, type Feature } from './feature.ts';
import { createRectangle, type Polygon } from './polygon.ts';
import { addVector, type Point } from './vector.ts';

function getPoint(x: number, y: number): Point {
  return addVector(AIRPORT_TERMINAL, { x, y });
}

function createBox(x: number, y: number, length: number, width: number): Polygon {
  return createRectangle(getPoint(x, y), { x: 1, y: 0 }, length, width);
}

export const AIRPORT_GROUNDS = createBox(0, -330, 3000, 760);

export function createAirport(): Feature[] {
  return [
    createClosedWay(AIRPORT_GROUNDS, { aeroway: 'aerodrome' }),
    // The name is on a node at the entrance, because the centre of the grounds is far from any street.
    {
      points: [getPoint(0, -24)],
      tags: { aeroway: 'aerodrome', name: 'Aéroport de Belrive', 'addr:city': 'Belrive' },
    },
    createClosedWay(createBox(0, -58, 340, 76), { aeroway: 'terminal', building: 'yes' }),
    createClosedWay(createBox(0, -200, 760, 190), { aeroway: 'apron' }),
    ...[-560, -460, 470, 570].map((x) =>
      createClosedWay(createBox(x, -150, 76, 60), { building: 'hangar' }),
    ),
    {
      points: [getPoint(-1350, -540), getPoint(1350, -540)],
      tags: { aeroway: 'runway', ref: '09/27' },
    },
    {
      points: [
        getPoint(-1300, -540),
        getPoint(-1150, -320),
        getPoint(1150, -320),
        getPoint(1300, -540),
      ],
      tags: { aeroway: 'taxiway' },
    },
    {
      points: [getPoint(-600, 0), AIRPORT_TERMINAL, getPoint(600, 0)],
      tags: { highway: 'tertiary', name: "Esplanade de l'Aérogare", maxspeed: '30' },
    },
  ];
}
