import { minBy } from 'es-toolkit';

import type { LatLon, Leg } from '@/shared/api';
import { getEpochMs } from '@/shared/lib';

import {
  decodePath,
  interpolateSamples,
  projectOntoSegments,
  type PathVertex,
} from './polylinePath';

/** Makes a stop match the first of two passes of a loop that are about equally close to it. */
const PASS_COST_PER_METER = 0.02;

/** Relates distance along a leg's geometry to its stops, its times and its coordinates. */
export interface LegPath {
  vertices: PathVertex[];
  lengthMeters: number;
  intermediateStopDistances: number[];
  getTimeMs: (distanceMeters: number) => number;
  getDistanceMeters: (timeMs: number) => number;
  getPoint: (distanceMeters: number) => LatLon;
}

function locateStop(vertices: PathVertex[], stop: LatLon, minDistanceMeters: number): number {
  const projections = projectOntoSegments(vertices, stop).filter(
    ({ distanceMeters }) => distanceMeters >= minDistanceMeters,
  );
  const closest = minBy(
    projections,
    ({ offsetMeters, distanceMeters }) => offsetMeters + distanceMeters * PASS_COST_PER_METER,
  );
  return closest?.distanceMeters ?? minDistanceMeters;
}

function createLegPath(leg: Leg): LegPath {
  const vertices = decodePath(leg.geometry);
  const lengthMeters = vertices.at(-1)?.distanceMeters ?? 0;
  let stopDistanceMeters = 0;
  const stops = (leg.transit?.intermediateStops ?? []).map((stop) => {
    stopDistanceMeters = locateStop(vertices, stop, stopDistanceMeters);
    return { distanceMeters: stopDistanceMeters, timeMs: getEpochMs(stop.arriveAt) };
  });
  const schedule = [
    { distanceMeters: 0, timeMs: getEpochMs(leg.startAt) },
    ...stops,
    { distanceMeters: lengthMeters, timeMs: getEpochMs(leg.endAt) },
  ];

  return {
    vertices,
    lengthMeters,
    intermediateStopDistances: stops.map((stop) => stop.distanceMeters),
    getTimeMs: (distanceMeters) =>
      interpolateSamples(schedule, 'distanceMeters', 'timeMs', distanceMeters),
    getDistanceMeters: (timeMs) => interpolateSamples(schedule, 'timeMs', 'distanceMeters', timeMs),
    getPoint: (distanceMeters) => ({
      lat: interpolateSamples(vertices, 'distanceMeters', 'lat', distanceMeters),
      lon: interpolateSamples(vertices, 'distanceMeters', 'lon', distanceMeters),
    }),
  };
}

const pathCache = new WeakMap<Leg, LegPath>();

export function getLegPath(leg: Leg): LegPath {
  const path = pathCache.get(leg) ?? createLegPath(leg);
  pathCache.set(leg, path);
  return path;
}
