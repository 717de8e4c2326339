import type { Random } from '../random.ts';
import { clipPolygon, findLongestEdge, flipHalfPlane, getArea, type Polygon } from './polygon.ts';
import { addVector, interpolatePoint } from './vector.ts';

/** Splits `polygon` recursively across its longest edge, without creating streets. */
export function splitIntoParcels(
  polygon: Polygon,
  getMaxArea: (parcel: Polygon) => number,
  random: Random,
): Polygon[] {
  if (getArea(polygon) < getMaxArea(polygon)) return [polygon];
  const { origin, end, direction, normal } = findLongestEdge(polygon);
  const cut = {
    origin: interpolatePoint(origin, end, random.getFloat(0.35, 0.65)),
    normal: addVector(direction, normal, random.getFloat(-0.2, 0.2)),
  };
  return [cut, flipHalfPlane(cut)].flatMap((side) =>
    splitIntoParcels(clipPolygon(polygon, side), getMaxArea, random),
  );
}
