import {
  addVector,
  getDirection,
  getDistance,
  interpolatePoint,
  rotateLeft,
  type Point,
} from './vector.ts';

/** `streetName` belongs to the edge from this vertex to the next one. */
interface Vertex extends Point {
  streetName?: string;
}

/** Convex and counter-clockwise. The first vertex is not repeated at the end. */
export type Polygon = Vertex[];

/** The side of the line through `origin` that the unit vector `normal` points to. */
export interface HalfPlane {
  origin: Point;
  normal: Point;
}

/** As a half-plane, an edge contains its polygon. */
export interface Edge extends HalfPlane {
  end: Point;
  direction: Point;
  length: number;
  streetName?: string;
}

const TOLERANCE_METERS = 0.001;

export function getSignedDistance(point: Point, { origin, normal }: HalfPlane): number {
  return (point.x - origin.x) * normal.x + (point.y - origin.y) * normal.y;
}

export function shiftHalfPlane({ origin, normal }: HalfPlane, distance: number): HalfPlane {
  return { origin: addVector(origin, normal, distance), normal };
}

export function flipHalfPlane({ origin, normal }: HalfPlane): HalfPlane {
  return { origin, normal: { x: -normal.x, y: -normal.y } };
}

export function listEdges(polygon: Polygon): Edge[] {
  return polygon.map((origin, index) => {
    const end = polygon[(index + 1) % polygon.length]!;
    const direction = getDirection(origin, end);
    return {
      origin,
      end,
      direction,
      normal: rotateLeft(direction),
      length: getDistance(origin, end),
      streetName: origin.streetName,
    };
  });
}

export function findLongestEdge(polygon: Polygon): Edge {
  return listEdges(polygon).reduce((longest, edge) =>
    edge.length > longest.length ? edge : longest,
  );
}

export function getArea(polygon: Polygon): number {
  return polygon.reduce((area, { x, y }, index) => {
    const next = polygon[(index + 1) % polygon.length]!;
    return area + (x * next.y - next.x * y) / 2;
  }, 0);
}

export function getCenter(polygon: Polygon): Point {
  return polygon.reduce((center, vertex) => addVector(center, vertex, 1 / polygon.length), {
    x: 0,
    y: 0,
  });
}

export function containsPoint(polygon: Polygon, point: Point): boolean {
  return listEdges(polygon).every((edge) => getSignedDistance(point, edge) >= 0);
}

/** Sutherland-Hodgman clipping. The new edge gets `streetName`; an empty result is `[]`. */
export function clipPolygon(polygon: Polygon, halfPlane: HalfPlane, streetName?: string): Polygon {
  const clipped: Polygon = [];
  polygon.forEach((vertex, index) => {
    const next = polygon[(index + 1) % polygon.length]!;
    const distance = getSignedDistance(vertex, halfPlane);
    const nextDistance = getSignedDistance(next, halfPlane);
    const isInside = distance > TOLERANCE_METERS;
    if (isInside) clipped.push(vertex);
    if (isInside === nextDistance > TOLERANCE_METERS) return;
    const { x, y } = interpolatePoint(vertex, next, distance / (distance - nextDistance));
    clipped.push({ x, y, streetName: isInside ? streetName : vertex.streetName });
  });
  return clipped;
}

export function intersectHalfPlanes(polygon: Polygon, halfPlanes: HalfPlane[]): Polygon {
  return halfPlanes.reduce((clipped, halfPlane) => clipPolygon(clipped, halfPlane), polygon);
}

export function insetPolygon(polygon: Polygon, distance: number): Polygon {
  return intersectHalfPlanes(
    polygon,
    listEdges(polygon).map((edge) => shiftHalfPlane(edge, distance)),
  );
}

export function scalePolygon(polygon: Polygon, factor: number): Polygon {
  const center = getCenter(polygon);
  return polygon.map((vertex) => interpolatePoint(center, vertex, factor));
}

/** One iteration of Chaikin's corner cutting. */
export function roundCorners(polygon: Polygon): Polygon {
  return listEdges(polygon).flatMap(({ origin, end }) => [
    interpolatePoint(origin, end, 0.25),
    interpolatePoint(origin, end, 0.75),
  ]);
}

export function createRectangle(
  center: Point,
  direction: Point,
  length: number,
  width: number,
): Polygon {
  const getCorner = (lengthSign: number, widthSign: number): Point =>
    addVector(
      addVector(center, direction, (lengthSign * length) / 2),
      rotateLeft(direction),
      (widthSign * width) / 2,
    );
  return [getCorner(-1, -1), getCorner(1, -1), getCorner(1, 1), getCorner(-1, 1)];
}
