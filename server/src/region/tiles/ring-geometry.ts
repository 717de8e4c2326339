import type { Position } from 'geojson';
import { getMetersPerDegreeLon, METERS_PER_DEGREE_LAT } from '../../routing/geo.ts';
import type { OsmExtract } from '../osm/osm-extract.ts';
import type { Bounds } from './tile.ts';

export function getPositions(osm: OsmExtract, nodeIndexes: number[]): Position[] {
  return nodeIndexes.map((nodeIndex) => [osm.nodeLons[nodeIndex]!, osm.nodeLats[nodeIndex]!]);
}

export function getBounds(positions: Position[]): Bounds {
  return positions.reduce<Bounds>(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon!),
      Math.min(south, lat!),
      Math.max(east, lon!),
      Math.max(north, lat!),
    ],
    [180, 90, -180, -90],
  );
}

/** Returns the area and the centroid of a closed ring, by the shoelace formula. */
export function measureRing(ring: Position[]): { squareMeters: number; centroid: Position } {
  const [originLon, originLat] = ring[0]!;
  let doubleArea = 0;
  let lonMoment = 0;
  let latMoment = 0;
  for (let index = 2; index < ring.length; index++) {
    const fromLon = ring[index - 1]![0]! - originLon!;
    const fromLat = ring[index - 1]![1]! - originLat!;
    const toLon = ring[index]![0]! - originLon!;
    const toLat = ring[index]![1]! - originLat!;
    const crossProduct = fromLon * toLat - toLon * fromLat;
    doubleArea += crossProduct;
    lonMoment += (fromLon + toLon) * crossProduct;
    latMoment += (fromLat + toLat) * crossProduct;
  }
  const squareMetersPerDegree = METERS_PER_DEGREE_LAT * getMetersPerDegreeLon(originLat!);
  return {
    squareMeters: (Math.abs(doubleArea) / 2) * squareMetersPerDegree,
    centroid: [originLon! + lonMoment / doubleArea / 3, originLat! + latMoment / doubleArea / 3],
  };
}

export function isInsideRing([lon, lat]: Position, ring: Position[]): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const [fromLon, fromLat] = ring[index - 1]!;
    const [toLon, toLat] = ring[index]!;
    if (fromLat! > lat! === toLat! > lat!) continue;
    const fraction = (lat! - fromLat!) / (toLat! - fromLat!);
    if (lon! < fromLon! + fraction * (toLon! - fromLon!)) isInside = !isInside;
  }
  return isInside;
}

/** Returns one polygon per outer ring, with the holes that lie inside it. */
export function attachHoles(outerRings: Position[][], holes: Position[][]): Position[][][] {
  const polygons = outerRings.map((ring) => [ring]);
  for (const hole of holes) {
    // A hole may touch its outer ring, so a single vertex does not decide.
    const vertices = [hole[0]!, hole[hole.length >> 1]!];
    polygons.find(([ring]) => vertices.some((vertex) => isInsideRing(vertex, ring!)))?.push(hole);
  }
  return polygons;
}
