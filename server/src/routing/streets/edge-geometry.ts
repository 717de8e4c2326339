import {
  getMetersPerDegreeLon,
  getPointAt,
  interpolatePoint,
  METERS_PER_DEGREE_LAT,
} from '../geo.ts';
import type { LatLon } from '../geo.ts';
import type { Network } from './street-graph.ts';

type EdgeGeometry = Pick<Network, 'pointOffsets' | 'pointCoordinates'>;

/** The position on an edge at which a point joins the network. */
export interface StreetLink extends LatLon {
  edge: number;
  /** The index of the last geometry point before this position. */
  pointIndex: number;
  /** The share of the edge's length that lies before this position. */
  fraction: number;
  /** The distance from the linked point to this position. */
  offsetMeters: number;
}

/** A path that starts part-way along its first arc and ends part-way along its last arc. */
export interface ArcPath {
  start: StreetLink;
  arcs: number[];
  end: StreetLink;
}

function getPointRange(geometry: EdgeGeometry, startIndex: number, endIndex: number): LatLon[] {
  const points: LatLon[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    points.push(getPointAt(geometry.pointCoordinates, index));
  }
  return points;
}

export function getEdgePoints(geometry: EdgeGeometry, edge: number): LatLon[] {
  return getPointRange(geometry, geometry.pointOffsets[edge]!, geometry.pointOffsets[edge + 1]!);
}

/** Returns the points travelled along each arc of `path`, in travel order. */
export function getArcPathPoints(geometry: EdgeGeometry, path: ArcPath): LatLon[][] {
  return path.arcs.map((arc, position) => {
    const entry = position === 0 ? path.start : undefined;
    const exit = position === path.arcs.length - 1 ? path.end : undefined;
    return arc & 1
      ? sliceEdge(geometry, arc >> 1, exit, entry).reverse()
      : sliceEdge(geometry, arc >> 1, entry, exit);
  });
}

function sliceEdge(
  geometry: EdgeGeometry,
  edge: number,
  start?: StreetLink,
  end?: StreetLink,
): LatLon[] {
  const points = getPointRange(
    geometry,
    start ? start.pointIndex + 1 : geometry.pointOffsets[edge]!,
    end ? end.pointIndex + 1 : geometry.pointOffsets[edge + 1]!,
  );
  if (start) points.unshift({ lat: start.lat, lon: start.lon });
  if (end) points.push({ lat: end.lat, lon: end.lon });
  return points;
}

/** Concatenates `parts` without repeating a point. The result has at least two points. */
export function joinPaths(parts: readonly (readonly LatLon[])[]): LatLon[] {
  const points: LatLon[] = [];
  let previous: LatLon | undefined;
  for (const part of parts) {
    for (const point of part) {
      if (point.lat !== previous?.lat || point.lon !== previous.lon) points.push(point);
      previous = point;
    }
  }
  return points.length === 1 ? [...points, ...points] : points;
}

/** Finds the position on `edge` nearest to `point`, on a plane centred on `point`. */
export function projectOntoEdge(geometry: EdgeGeometry, edge: number, point: LatLon): StreetLink {
  const { pointOffsets, pointCoordinates: coordinates } = geometry;
  const metersPerDegreeLon = getMetersPerDegreeLon(point.lat);
  let lengthMeters = 0;
  let minSquaredOffset = Infinity;
  let pointIndex = 0;
  let segmentFraction = 0;
  let positionMeters = 0;
  for (let index = pointOffsets[edge]!; index < pointOffsets[edge + 1]! - 1; index++) {
    const y = (coordinates[2 * index]! - point.lat) * METERS_PER_DEGREE_LAT;
    const x = (coordinates[2 * index + 1]! - point.lon) * metersPerDegreeLon;
    const deltaY = (coordinates[2 * index + 2]! - point.lat) * METERS_PER_DEGREE_LAT - y;
    const deltaX = (coordinates[2 * index + 3]! - point.lon) * metersPerDegreeLon - x;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const fraction = Math.min(1, Math.max(0, -(x * deltaX + y * deltaY) / (squaredLength || 1)));
    const squaredOffset = (x + fraction * deltaX) ** 2 + (y + fraction * deltaY) ** 2;
    if (squaredOffset < minSquaredOffset) {
      minSquaredOffset = squaredOffset;
      pointIndex = index;
      segmentFraction = fraction;
      positionMeters = lengthMeters + fraction * Math.sqrt(squaredLength);
    }
    lengthMeters += Math.sqrt(squaredLength);
  }
  const { lat, lon } = interpolatePoint(
    getPointAt(coordinates, pointIndex),
    getPointAt(coordinates, pointIndex + 1),
    segmentFraction,
  );
  const fraction = positionMeters / (lengthMeters || 1);
  return { lat, lon, edge, pointIndex, fraction, offsetMeters: Math.sqrt(minSquaredOffset) };
}
