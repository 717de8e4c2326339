import type { LatLon } from '../../routing/geo.ts';
import {
  COORDINATE_SCALE,
  type Shapes,
  type TransitMode,
} from '../../routing/timetable/timetable.ts';
import { SequencePool } from './pools.ts';
import type { FeedData } from './read-feed.ts';
import { splitShape } from './split-shape.ts';

/** Returns one path per hop between `stops`. */
export type TraceShape = (mode: TransitMode, stops: LatLon[]) => LatLon[][];

export function buildShapes(feeds: FeedData[], traceShape: TraceShape): Shapes {
  const pool = new SequencePool();
  const hopStarts: number[] = [];
  const hopEnds: number[] = [];
  for (const { patterns, shapes } of feeds) {
    for (const { shapeId, stops, route } of patterns) {
      const hops = splitShape(shapes.get(shapeId) ?? [], stops) ?? traceShape(route.mode, stops);
      for (const position of stops.keys()) {
        const coordinates = encodeCoordinates(hops[position] ?? []);
        const offset = pool.internSequence(coordinates);
        hopStarts.push(offset);
        hopEnds.push(offset + coordinates.length);
      }
    }
  }
  return {
    hopStarts: Int32Array.from(hopStarts),
    hopEnds: Int32Array.from(hopEnds),
    coordinates: pool.toArray(),
  };
}

function encodeCoordinates(path: LatLon[]): number[] {
  const coordinates: number[] = [];
  for (const { lat, lon } of path) {
    coordinates.push(Math.round(lat * COORDINATE_SCALE), Math.round(lon * COORDINATE_SCALE));
  }
  return coordinates;
}
