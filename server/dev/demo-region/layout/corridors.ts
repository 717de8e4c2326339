import { CORRIDORS, RIVER, type Corridor } from '../definition/geography.ts';
import type { Feature } from './feature.ts';
import {
  clipPolygon,
  flipHalfPlane,
  getSignedDistance,
  listEdges,
  shiftHalfPlane,
  type HalfPlane,
  type Polygon,
} from './polygon.ts';
import type { StreetNameGenerator } from './street-names.ts';
import { addVector, interpolatePoint, listSegments, sortByDistance, type Point } from './vector.ts';

const JUNCTION_CLEARANCE_METERS = 70;

function listSides(corridor: Corridor): HalfPlane[] {
  return [corridor, flipHalfPlane(corridor)].map((side) =>
    shiftHalfPlane(side, corridor.halfWidth),
  );
}

export function moveOutOfCorridors(junction: Point): Point {
  return CORRIDORS.reduce((point, corridor) => {
    const distance = getSignedDistance(point, corridor);
    const overlap = corridor.halfWidth + JUNCTION_CLEARANCE_METERS - Math.abs(distance);
    return overlap > 0 ? addVector(point, corridor.normal, Math.sign(distance) * overlap) : point;
  }, junction);
}

function findSideCrossings(from: Point, to: Point): Point[] {
  const crossings = CORRIDORS.flatMap(listSides).flatMap((side) => {
    const fromDistance = getSignedDistance(from, side);
    const toDistance = getSignedDistance(to, side);
    return fromDistance * toDistance < 0
      ? [interpolatePoint(from, to, fromDistance / (fromDistance - toDistance))]
      : [];
  });
  return sortByDistance(crossings, from);
}

/** Splits `road` at the sides of the corridors and tags the parts inside them as bridges. */
export function splitAtBridges({ points, tags }: Feature): Feature[] {
  const parts: { points: Point[]; corridor?: Corridor }[] = [];
  const segments = listSegments(points).flatMap(([from, to]) =>
    listSegments([from, ...findSideCrossings(from, to), to]),
  );
  for (const [from, to] of segments) {
    const midpoint = interpolatePoint(from, to, 0.5);
    const corridor = CORRIDORS.find(
      (candidate) => Math.abs(getSignedDistance(midpoint, candidate)) < candidate.halfWidth,
    );
    const lastPart = parts.at(-1);
    if (lastPart && lastPart.corridor === corridor) lastPart.points.push(to);
    else parts.push({ points: [from, to], corridor });
  }
  return parts.map((part) => ({
    points: part.points,
    tags: {
      ...tags,
      ...(part.corridor && { bridge: 'yes', layer: '1' }),
      ...(part.corridor === RIVER && { name: tags.name!.replace(/^\S+/, 'Pont') }),
    },
  }));
}

/** Removes `corridor` from `cells` and adds a street along each new edge. */
export function clipCellsAtCorridor(
  cells: Polygon[],
  corridor: Corridor,
  generateName: StreetNameGenerator,
): { cells: Polygon[]; roads: Feature[] } {
  const roads: Feature[] = [];
  const clippedCells = listSides(corridor).flatMap((side) =>
    cells.flatMap((cell) => {
      const insideCount = cell.filter((vertex) => getSignedDistance(vertex, side) > 0).length;
      if (insideCount === 0) return [];
      if (insideCount === cell.length) return [cell];
      const name = generateName(corridor.sideStreetType);
      const clipped = clipPolygon(cell, side, name);
      const { origin, end } = listEdges(clipped).find((edge) => edge.streetName === name)!;
      roads.push({ points: [origin, end], tags: { ...corridor.sideStreetTags, name } });
      return [clipped];
    }),
  );
  return { cells: clippedCells, roads };
}
