import { EXTENT, getCorridorPoint, RIVER } from '../definition/geography.ts';
import { createClosedWay, type Feature, type Tags } from './feature.ts';
import { getSignedDistance } from './polygon.ts';
import { subdivideLine, type Point } from './vector.ts';

const PATH_OFFSET_METERS = RIVER.halfWidth - 17;
const SIDES = [-1, 1];

const FOOTBRIDGES = [
  { name: 'Passerelle des Arts', x: -260, highway: 'footway', accessHighway: 'steps' },
  { name: 'Passerelle des Mariniers', x: 1180, highway: 'cycleway', accessHighway: 'cycleway' },
  { name: 'Passerelle des Lavandières', x: -1200, highway: 'cycleway', accessHighway: 'cycleway' },
];

function createParallelLine(
  lateralOffset: number,
  fromX = EXTENT.minX,
  toX = EXTENT.maxX,
): Point[] {
  return [
    getCorridorPoint(RIVER, fromX, lateralOffset),
    getCorridorPoint(RIVER, toX, lateralOffset),
  ];
}

function createShoreline(side: number): Point[] {
  return subdivideLine(createParallelLine(0), 50).map(({ x }) =>
    getCorridorPoint(
      RIVER,
      x,
      side * (66 + 7 * Math.sin(x / 420 + side) + 3 * Math.sin(x / 130 - side)),
    ),
  );
}

function createFootbridge({
  name,
  x,
  highway,
  accessHighway,
}: (typeof FOOTBRIDGES)[number]): Feature[] {
  const getDeckEnd = (side: number): Point =>
    getCorridorPoint(RIVER, x, side * (PATH_OFFSET_METERS + 5));
  const deckTags: Tags = { highway, name, foot: 'designated', bridge: 'yes', layer: '1' };
  return [
    { points: SIDES.map(getDeckEnd), tags: deckTags },
    ...SIDES.map((side) => ({
      points: [getCorridorPoint(RIVER, x, side * RIVER.halfWidth), getDeckEnd(side)],
      tags: { highway: accessHighway, foot: 'designated' },
    })),
  ];
}

/** A cycle path along one bank, with a ramp and a flight of steps at each road bridge. */
function createRiversidePath(side: number, bridgeEnds: Point[]): Feature[] {
  const getPathPoint = (x: number): Point => getCorridorPoint(RIVER, x, side * PATH_OFFSET_METERS);
  const tags = { highway: 'cycleway', foot: 'designated' };
  const links = bridgeEnds
    .filter((end) => Math.sign(getSignedDistance(end, RIVER)) === side)
    .flatMap((end): Feature[] => [
      { points: [end, getPathPoint(end.x + 70)], tags },
      { points: [end, getPathPoint(end.x - 20)], tags: { highway: 'steps' } },
    ]);
  const linkOffsets = links.map(({ points }) => points[1]!.x);
  const points = createParallelLine(
    side * PATH_OFFSET_METERS,
    Math.min(...linkOffsets),
    Math.max(...linkOffsets),
  );
  return [
    { points, tags: { ...tags, name: side > 0 ? 'Voie Verte de la Sérène' : 'Chemin de Halage' } },
    ...links,
  ];
}

export function createRiver(roads: Feature[]): Feature[] {
  const bridgeEnds = roads
    .filter(({ tags }) => tags.bridge && tags.name?.startsWith('Pont '))
    .flatMap(({ points }) => [points[0]!, points.at(-1)!]);
  const getBankLine = (side: number): Point[] =>
    subdivideLine(createParallelLine(side * (RIVER.halfWidth - 8)), 50);
  return [
    createClosedWay([...getBankLine(-1), ...getBankLine(1).reverse()], { landuse: 'grass' }),
    createClosedWay([...createShoreline(-1), ...createShoreline(1).reverse()], {
      natural: 'water',
      water: 'river',
    }),
    { points: createParallelLine(0).reverse(), tags: { waterway: 'river', name: 'La Sérène' } },
    ...SIDES.flatMap((side) => createRiversidePath(side, bridgeEnds)),
    ...FOOTBRIDGES.flatMap(createFootbridge),
  ];
}
