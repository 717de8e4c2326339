import KDBush from 'kdbush';
import type { Feature } from './feature.ts';
import { getPointKey, isOnSegment, listSegments, sortByDistance, type Point } from './vector.ts';

const MAIN_ROAD_CLASSES = ['motorway', 'primary', 'secondary'];
const SEGMENTS_PER_WAY = 6;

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

/** Splits a main road into short ways, as in real OSM data. Road speeds are measured per way. */
export function splitIntoWays(road: Feature): Feature[] {
  const { points, tags } = road;
  if (!MAIN_ROAD_CLASSES.includes(tags.highway!)) return [road];
  return Array.from({ length: Math.ceil((points.length - 1) / SEGMENTS_PER_WAY) }, (_, index) => ({
    points: points.slice(index * SEGMENTS_PER_WAY, (index + 1) * SEGMENTS_PER_WAY + 1),
    tags,
  }));
}
