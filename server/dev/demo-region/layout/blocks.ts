import type { Town } from '../definition/geography.ts';
import { LANDMARKS, type Landmark } from '../definition/landmarks.ts';
import type { Random } from '../random.ts';
import type { Feature, Tags } from './feature.ts';
import {
  clipPolygon,
  containsPoint,
  findLongestEdge,
  flipHalfPlane,
  getArea,
  getCenter,
  getSignedDistance,
  listEdges,
  type Edge,
  type Polygon,
} from './polygon.ts';
import type { StreetNameGenerator } from './street-names.ts';
import {
  addVector,
  getDirection,
  getDistance,
  getDotProduct,
  getSegmentDistance,
  getUnitVector,
  interpolatePoint,
  isOnSegment,
  rotateLeft,
  sortByDistance,
  type Point,
} from './vector.ts';

export interface Block {
  outline: Polygon;
  use: 'dense' | 'detached' | 'square' | Landmark;
}

/** The end of a cut. A cut on the opposite side of the street snaps to it, forming a crossroads. */
interface StreetEnd extends Point {
  street?: { name: string; direction: Point };
}

interface Subdivision {
  town: Town;
  random: Random;
  generateName: StreetNameGenerator;
  endsByCrossStreet: Map<string | undefined, StreetEnd[]>;
  blocks: Block[];
  streets: Feature[];
}

const MIN_BLOCK_AREA = 1200;
const MIN_DIAGONAL_CELL_AREA = 300_000;
const MIN_COLLECTOR_CELL_AREA = 380_000;
const PEDESTRIAN_ZONE_FRACTION = 0.2;

function getMaxBlockArea(town: Town, radius: number): number {
  return 9000 + 21_000 * Math.min(1, radius / (town.denseRadius + 900)) ** 1.3;
}

function isBuiltUp(town: Town, point: Point): boolean {
  const ringRadius = town.ringRadii.at(-1)!;
  const suburbFraction =
    (getDistance(point, town.center) - ringRadius) / (town.outerRadius - ringRadius);
  const avenueDistance = Math.min(
    ...town.avenueAngles.map((angle) =>
      getSegmentDistance(
        point,
        town.center,
        addVector(town.center, getUnitVector(angle), town.outerRadius),
      ),
    ),
  );
  const noise = 0.2 * Math.sin(point.x / 610) * Math.cos(point.y / 530);
  return suburbFraction < 0.12 + noise + 0.8 * Math.exp(-avenueDistance / 280);
}

function snapToStreetEnd(
  subdivision: Subdivision,
  edge: Edge,
  point: Point,
  maxDistance: number,
): StreetEnd {
  const candidates = (subdivision.endsByCrossStreet.get(edge.streetName) ?? []).filter(
    (end) => getDistance(end, point) < maxDistance && isOnSegment(end, edge.origin, edge.end),
  );
  const corners = [edge.origin, edge.end].filter((corner) => getDistance(corner, point) < 22);
  return sortByDistance([...candidates, ...corners], point)[0] ?? point;
}

function findCrossCut(subdivision: Subdivision, cell: Polygon): [StreetEnd, StreetEnd] {
  const { random, town } = subdivision;
  const edge = findLongestEdge(cell);
  const midpoint = interpolatePoint(edge.origin, edge.end, random.getFloat(0.42, 0.58));
  const start = snapToStreetEnd(subdivision, edge, midpoint, edge.length * 0.17);
  const maxSkew = getDistance(start, town.center) < town.ringRadii[0]! ? 0.2 : 0.05;
  const cut = {
    origin: start,
    normal: addVector(edge.direction, edge.normal, random.getFloat(-maxSkew, maxSkew)),
  };
  const exitEdge = listEdges(cell).find(
    ({ origin, end }) => getSignedDistance(origin, cut) > 0 && getSignedDistance(end, cut) <= 0,
  )!;
  const originDistance = getSignedDistance(exitEdge.origin, cut);
  const exit = interpolatePoint(
    exitEdge.origin,
    exitEdge.end,
    originDistance / (originDistance - getSignedDistance(exitEdge.end, cut)),
  );
  return [start, snapToStreetEnd(subdivision, exitEdge, exit, getDistance(start, exit) * 0.16)];
}

/** Diagonals between the main junctions produce the star-shaped crossroads of French cities. */
function chooseCut(subdivision: Subdivision, cell: Polygon, depth: number): [StreetEnd, StreetEnd] {
  const { random } = subdivision;
  const allowsDiagonal =
    depth === 0 &&
    cell.length === 4 &&
    getArea(cell) > MIN_DIAGONAL_CELL_AREA &&
    cell.every((vertex) => vertex.streetName);
  if (!allowsDiagonal || !random.getBoolean(0.35)) return findCrossCut(subdivision, cell);
  const cornerIndex = random.getInteger(0, 1);
  return [cell[cornerIndex]!, cell[cornerIndex + 2]!];
}

function chooseStreetName(subdivision: Subdivision, ends: StreetEnd[], direction: Point): string {
  const continuedEnd = ends.find(
    ({ street }) => street && Math.abs(getDotProduct(street.direction, direction)) > 0.95,
  );
  if (continuedEnd?.street) return continuedEnd.street.name;
  const { town, random, generateName } = subdivision;
  const isSuburban = getDistance(ends[0]!, town.center) > town.denseRadius;
  return generateName(
    isSuburban && random.getBoolean(0.25) ? random.pickItem(['Allée', 'Chemin']) : 'Rue',
  );
}

function chooseStreetTags({ town, random }: Subdivision, cell: Polygon, blockCount: number): Tags {
  const radius = getDistance(getCenter(cell), town.center);
  if (getArea(cell) > MIN_COLLECTOR_CELL_AREA && radius < town.ringRadii.at(-1)!)
    return { highway: 'tertiary' };
  // No other street ends on a cut between two blocks, so restricting it cannot disconnect cars.
  if (blockCount > 2 || radius > town.denseRadius) return { highway: 'residential' };
  if (radius < town.denseRadius * PEDESTRIAN_ZONE_FRACTION)
    return { highway: 'pedestrian', bicycle: 'yes' };
  return random.getBoolean(0.6)
    ? { highway: 'residential', oneway: 'yes', 'oneway:bicycle': 'no' }
    : { highway: 'residential' };
}

function registerStreetEnd(
  { endsByCrossStreet }: Subdivision,
  cell: Polygon,
  streetEnd: StreetEnd,
): void {
  const crossStreet = listEdges(cell).find(({ origin, end }) =>
    isOnSegment(streetEnd, origin, end),
  )?.streetName;
  endsByCrossStreet.set(crossStreet, [...(endsByCrossStreet.get(crossStreet) ?? []), streetEnd]);
}

function splitCell(subdivision: Subdivision, cell: Polygon, depth: number): void {
  const ends = chooseCut(subdivision, cell, depth);
  const direction = getDirection(...ends);
  const name = chooseStreetName(subdivision, ends, direction);
  const leftSide = { origin: ends[0], normal: rotateLeft(direction) };
  const previousBlockCount = subdivision.blocks.length;
  for (const side of [leftSide, flipHalfPlane(leftSide)])
    subdivideCell(subdivision, clipPolygon(cell, side, name), depth + 1);

  const blockCount = subdivision.blocks.length - previousBlockCount;
  if (blockCount === 0) return;
  subdivision.streets.push({
    points: ends,
    tags: { ...chooseStreetTags(subdivision, cell, blockCount), name },
  });
  for (const { x, y } of ends)
    registerStreetEnd(subdivision, cell, { x, y, street: { name, direction } });
}

function subdivideCell(subdivision: Subdivision, cell: Polygon, depth: number): void {
  const { town, random, blocks } = subdivision;
  const area = getArea(cell);
  const center = getCenter(cell);
  const radius = getDistance(center, town.center);
  const isBlockSized = area < getMaxBlockArea(town, radius) * random.getFloat(0.8, 1.25);
  const landmark = LANDMARKS.find(
    (candidate) =>
      (isBlockSized || area < candidate.maxArea) &&
      getDistance(candidate, center) < 1000 &&
      containsPoint(cell, candidate),
  );
  if (landmark) {
    blocks.push({ outline: cell, use: landmark });
  } else if (!isBlockSized) {
    splitCell(subdivision, cell, depth);
  } else if (area > MIN_BLOCK_AREA && isBuiltUp(town, center)) {
    const housing = radius < town.denseRadius * random.getFloat(0.85, 1.25) ? 'dense' : 'detached';
    blocks.push({ outline: cell, use: random.getBoolean(0.035) ? 'square' : housing });
  }
}

/** Splits each cell recursively until it is block-sized. Each cut becomes a street. */
export function createBlocks(
  town: Town,
  cells: Polygon[],
  random: Random,
  generateName: StreetNameGenerator,
): { blocks: Block[]; streets: Feature[] } {
  const subdivision: Subdivision = {
    town,
    random,
    generateName,
    endsByCrossStreet: new Map(),
    blocks: [],
    streets: [],
  };
  for (const cell of cells) subdivideCell(subdivision, cell, 0);
  return subdivision;
}
