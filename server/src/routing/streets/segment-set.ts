import { getDistanceMeters, getPointAt, interpolatePoint } from '../geo.ts';
import type { LatLon } from '../geo.ts';
import { buildSpatialIndexData, createSpatialIndex } from './spatial-index.ts';

/** The segments of some lines, such as rivers or a boundary. */
export interface SegmentSet {
  /** Segment `s` joins points `2s` and `2s + 1`. Latitudes and longitudes are interleaved. */
  coordinates: Float64Array;
  spatialIndexData: Uint8Array;
}

/** Counts the segments that the straight line between two points crosses. */
export type CrossingCounter = (from: LatLon, to: LatLon) => number;

export function buildSegmentSet(lines: readonly LatLon[][]): SegmentSet {
  const segments = lines.flatMap((line) => line.slice(1).map((to, index) => [line[index]!, to]));
  return {
    coordinates: new Float64Array(segments.flat().flatMap(({ lat, lon }) => [lat, lon])),
    spatialIndexData: buildSpatialIndexData(segments.length, (index) => segments[index]!),
  };
}

export function createCrossingCounter({
  coordinates,
  spatialIndexData,
}: SegmentSet): CrossingCounter {
  const spatialIndex = createSpatialIndex(spatialIndexData);
  return (from, to) =>
    spatialIndex
      .findItems(interpolatePoint(from, to, 0.5), getDistanceMeters(from, to) / 2)
      .filter((segment) => {
        const start = getPointAt(coordinates, 2 * segment);
        const end = getPointAt(coordinates, 2 * segment + 1);
        return (
          isLeftOfLine(start, from, to) !== isLeftOfLine(end, from, to) &&
          isLeftOfLine(from, start, end) !== isLeftOfLine(to, start, end)
        );
      }).length;
}

function isLeftOfLine(point: LatLon, from: LatLon, to: LatLon): boolean {
  return (
    (to.lon - from.lon) * (point.lat - from.lat) > (to.lat - from.lat) * (point.lon - from.lon)
  );
}
