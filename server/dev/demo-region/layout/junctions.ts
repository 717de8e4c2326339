import KDBush from 'kdbush';
import type { Feature } from './feature.ts';
import { getPointKey, isOnSegment, listSegments, sortByDistance, type Point } from './vector.ts';

/** Adds a vertex to each road wherever a vertex of another road lies on it. */
export function insertJunctions(roads: Feature[]): Feature[] {
  const vertices = roads.flatMap(({ points }) => points);
  const vertexIndex = new KDBush(vertices.length);
  for (const { x, y } of vertices) vertexIndex.add(x, y);
  vertexIndex.finish();

  const findSegmentVertices = ([from, to]: [Point, Point]): Point[] => {
    const candidates = vertexIndex
      .range(
        Math.min(from.x, to.x) - 1,
        Math.min(from.y, to.y) - 1,
        Math.max(from.x, to.x) + 1,
        Math.max(from.y, to.y) + 1,
      )
      .map((index) => vertices[index]!);
    return sortByDistance(
      candidates.filter((vertex) => isOnSegment(vertex, from, to)),
      from,
    );
  };
  return roads.map(({ points, tags }) => ({
    tags,
    points: listSegments(points)
      .flatMap(findSegmentVertices)
      .filter(
        (point, index, all) => index === 0 || getPointKey(point) !== getPointKey(all[index - 1]!),
      ),
  }));
}
