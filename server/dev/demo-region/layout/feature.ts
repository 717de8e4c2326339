import type { Point } from './vector.ts';

export type Tags = Record<string, string>;

/** One point becomes an OSM node; several become a way. */
export interface Feature {
  points: Point[];
  tags: Tags;
}

export function createClosedWay(outline: Point[], tags: Tags): Feature {
  return { points: [...outline, ...outline.slice(0, 1)], tags };
}
