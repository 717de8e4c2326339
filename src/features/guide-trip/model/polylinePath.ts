import { decode } from '@googlemaps/polyline-codec';

import type { LatLon } from '@/shared/api';
import { METERS_PER_DEGREE } from '@/shared/map';

export interface PathVertex extends LatLon {
  /** From the start of the path. */
  distanceMeters: number;
}

export interface PathProjection {
  /** From the start of the path to the projected point. */
  distanceMeters: number;
  /** From the original point to the projected point. */
  offsetMeters: number;
}

/** East and north components in metres. The flat approximation is sufficient for one segment. */
function getDisplacement(from: LatLon, to: LatLon): [number, number] {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return [
    (to.lon - from.lon) * METERS_PER_DEGREE * longitudeScale,
    (to.lat - from.lat) * METERS_PER_DEGREE,
  ];
}

export function decodePath(geometry: string): PathVertex[] {
  const vertices: PathVertex[] = [];
  for (const [lat, lon] of decode(geometry)) {
    const previous = vertices.at(-1);
    const distanceMeters = previous
      ? previous.distanceMeters + Math.hypot(...getDisplacement(previous, { lat, lon }))
      : 0;
    vertices.push({ lat, lon, distanceMeters });
  }
  return vertices;
}

/** The closest point of every segment, since a loop passes the same point more than once. */
export function projectOntoSegments(vertices: PathVertex[], point: LatLon): PathProjection[] {
  return vertices.map((end, index) => {
    const start = vertices[index - 1] ?? end;
    const [segmentX, segmentY] = getDisplacement(start, end);
    const [pointX, pointY] = getDisplacement(start, point);
    const lengthMeters = end.distanceMeters - start.distanceMeters;
    const rawFraction =
      lengthMeters === 0 ? 0 : (pointX * segmentX + pointY * segmentY) / lengthMeters ** 2;
    const fraction = Math.min(1, Math.max(0, rawFraction));
    return {
      distanceMeters: start.distanceMeters + fraction * lengthMeters,
      offsetMeters: Math.hypot(pointX - fraction * segmentX, pointY - fraction * segmentY),
    };
  });
}

/** Linear interpolation of `outputKey`, clamped to the ends. `samples` ascend by `inputKey`. */
export function interpolateSamples<Key extends string>(
  samples: Record<Key, number>[],
  inputKey: Key,
  outputKey: Key,
  input: number,
): number {
  const upperIndex = samples.findIndex((sample) => sample[inputKey] >= input);
  const upper = samples.at(upperIndex);
  if (!upper) throw new RangeError('samples is empty');
  const lower = samples[upperIndex - 1];
  if (!lower) return upper[outputKey];
  const fraction = (input - lower[inputKey]) / (upper[inputKey] - lower[inputKey]);
  return lower[outputKey] + fraction * (upper[outputKey] - lower[outputKey]);
}
