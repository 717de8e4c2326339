/** A position or direction in the flat layout: metres east and north of the city centre. */
export interface Point {
  x: number;
  y: number;
}

export function addVector(point: Point, vector: Point, factor = 1): Point {
  return { x: point.x + vector.x * factor, y: point.y + vector.y * factor };
}

export function rotateLeft({ x, y }: Point): Point {
  return { x: -y, y: x };
}

export function getDotProduct(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y;
}

export function getDistance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function getDirection(from: Point, to: Point): Point {
  const length = getDistance(from, to);
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export function getUnitVector(angleDegrees: number): Point {
  const angle = (angleDegrees * Math.PI) / 180;
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function getSegmentDistance(point: Point, from: Point, to: Point): number {
  const direction = getDirection(from, to);
  const offset = getDotProduct(addVector(point, from, -1), direction);
  const clampedOffset = Math.max(0, Math.min(getDistance(from, to), offset));
  return getDistance(point, addVector(from, direction, clampedOffset));
}

export function isOnSegment(point: Point, from: Point, to: Point): boolean {
  return getSegmentDistance(point, from, to) < 0.01;
}

/** Equal for points that differ only by floating-point error. */
export function getPointKey({ x, y }: Point): number {
  return Math.round(x * 10) * 1e7 + Math.round(y * 10);
}

export function sortByDistance<Item extends Point>(items: readonly Item[], origin: Point): Item[] {
  return items.toSorted((a, b) => getDistance(a, origin) - getDistance(b, origin));
}

export function listSegments<Item>(points: readonly Item[]): [Item, Item][] {
  return points.slice(1).map((point, index) => [points[index]!, point]);
}

export function subdivideLine(points: Point[], maxSegmentMeters: number): Point[] {
  const followingPoints = listSegments(points).flatMap(([from, to]) => {
    const stepCount = Math.ceil(getDistance(from, to) / maxSegmentMeters);
    return Array.from({ length: stepCount }, (_, index) =>
      index + 1 === stepCount ? to : interpolatePoint(from, to, (index + 1) / stepCount),
    );
  });
  return [points[0]!, ...followingPoints];
}

export function getCumulativeDistances(points: Point[]): number[] {
  let distance = 0;
  return [0, ...listSegments(points).map(([from, to]) => (distance += getDistance(from, to)))];
}
