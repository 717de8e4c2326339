import { COUNTRY_ROADS, type Town, type TownExit } from '../definition/geography.ts';
import { splitAtBridges } from './corridors.ts';
import type { Feature } from './feature.ts';
import type { TownLayout } from './town.ts';
import {
  addVector,
  getDirection,
  getDistance,
  interpolatePoint,
  listSegments,
  type Point,
} from './vector.ts';

const SEGMENT_METERS = 150;

interface RoadEnd {
  point: Point;
  direction: Point;
}

/** De Casteljau's algorithm. */
function getBezierPoint(controlPoints: Point[], fraction: number): Point {
  if (controlPoints.length === 1) return controlPoints[0]!;
  return getBezierPoint(
    listSegments(controlPoints).map(([from, to]) => interpolatePoint(from, to, fraction)),
    fraction,
  );
}

function createCurve(from: RoadEnd, to: RoadEnd): Point[] {
  const distance = getDistance(from.point, to.point);
  const controlPoints = [
    from.point,
    addVector(from.point, from.direction, distance / 3),
    addVector(to.point, to.direction, distance / 3),
    to.point,
  ];
  const segmentCount = Math.ceil(distance / SEGMENT_METERS);
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    getBezierPoint(controlPoints, index / segmentCount),
  );
}

/** Continues the avenues from town to town. */
export function createCountryRoads(layouts: Map<Town, TownLayout>): Feature[] {
  const getAvenueEnd = ([town, avenueIndex]: TownExit): RoadEnd => {
    const point = layouts.get(town)!.junctions.at(-1)![2 * avenueIndex]!;
    return { point, direction: getDirection(town.center, point) };
  };
  return COUNTRY_ROADS.flatMap(({ from, to, tags }) => {
    const start = getAvenueEnd(from);
    const end = Array.isArray(to)
      ? getAvenueEnd(to)
      : { point: to, direction: getDirection(to, start.point) };
    return splitAtBridges({ points: createCurve(start, end), tags: { maxspeed: '80', ...tags } });
  });
}
