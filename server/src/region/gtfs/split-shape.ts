import {
  getDistanceMeters,
  getMetersPerDegreeLon,
  interpolatePoint,
  METERS_PER_DEGREE_LAT,
  type LatLon,
} from '../../routing/geo.ts';

const MAX_STOP_DISTANCE_METERS = 500;

/**
 * Splits `shape` into one path per hop between `stops`. Returns undefined when the shape does not
 * pass the stops in order. `shape_dist_traveled` is not used, since its unit varies within feeds.
 */
export function splitShape(shape: LatLon[], stops: LatLon[]): LatLon[][] | undefined {
  if (shape.length < 2) return undefined;
  const segments = matchSegments(shape, stops);
  const cutPoints = stops.map((stop, position) => {
    const from = shape[segments[position]!]!;
    const to = shape[segments[position]! + 1]!;
    const { fraction } = projectPoint(stop, from, to, getMetersPerDegreeLon(stop.lat));
    return interpolatePoint(from, to, fraction);
  });
  const isMatched = stops.every(
    (stop, position) => getDistanceMeters(stop, cutPoints[position]!) <= MAX_STOP_DISTANCE_METERS,
  );
  if (!isMatched) return undefined;
  return cutPoints
    .slice(1)
    .map((endPoint, hop) => [
      cutPoints[hop]!,
      ...shape.slice(segments[hop]! + 1, segments[hop + 1]! + 1),
      endPoint,
    ]);
}

/**
 * Assigns each stop a segment, in non-decreasing order and with the least total distance, by
 * dynamic programming. The nearest segment alone is wrong where a line passes a street twice.
 */
function matchSegments(shape: LatLon[], stops: LatLon[]): number[] {
  const segmentCount = shape.length - 1;
  // By segment, with the latest stop on it: the least cost so far, and that stop's offset.
  const costs = new Float64Array(segmentCount);
  const offsetsMeters = new Float64Array(segmentCount);
  const predecessorsByStop = stops.map((stop) => {
    const lonScale = getMetersPerDegreeLon(stop.lat);
    const predecessors = new Int32Array(segmentCount);
    let earlierCost = Infinity;
    let earlierSegment = 0;
    for (let segment = 0; segment < segmentCount; segment++) {
      const projection = projectPoint(stop, shape[segment]!, shape[segment + 1]!, lonScale);
      const previousCost = costs[segment]!;
      const reversalMeters = Math.max(0, offsetsMeters[segment]! - projection.offsetMeters);
      const sameSegmentCost = previousCost + reversalMeters;
      predecessors[segment] = sameSegmentCost < earlierCost ? segment : earlierSegment;
      costs[segment] = Math.min(sameSegmentCost, earlierCost) + projection.distanceMeters;
      offsetsMeters[segment] = projection.offsetMeters;
      if (previousCost < earlierCost) {
        earlierCost = previousCost;
        earlierSegment = segment;
      }
    }
    return predecessors;
  });

  const segments = [costs.indexOf(costs.reduce((a, b) => Math.min(a, b)))];
  for (const predecessors of predecessorsByStop.slice(1).reverse()) {
    segments.unshift(predecessors[segments[0]!]!);
  }
  return segments;
}

function projectPoint(
  point: LatLon,
  from: LatLon,
  to: LatLon,
  metersPerDegreeLon: number,
): { fraction: number; offsetMeters: number; distanceMeters: number } {
  const pointX = (point.lon - from.lon) * metersPerDegreeLon;
  const pointY = (point.lat - from.lat) * METERS_PER_DEGREE_LAT;
  const segmentX = (to.lon - from.lon) * metersPerDegreeLon;
  const segmentY = (to.lat - from.lat) * METERS_PER_DEGREE_LAT;
  const squaredLength = segmentX * segmentX + segmentY * segmentY || 1;
  const fraction = Math.max(
    0,
    Math.min(1, (pointX * segmentX + pointY * segmentY) / squaredLength),
  );
  const gapX = pointX - fraction * segmentX;
  const gapY = pointY - fraction * segmentY;
  return {
    fraction,
    offsetMeters: fraction * Math.sqrt(squaredLength),
    distanceMeters: Math.sqrt(gapX * gapX + gapY * gapY),
  };
}
