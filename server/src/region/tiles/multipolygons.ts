import type { Position } from 'geojson';
import { getDistanceMeters } from '../../routing/geo.ts';
import { getNodePoint, splitWayAtGaps } from '../osm/osm-extract.ts';
import type { OsmExtract, OsmRelation } from '../osm/osm-extract.ts';
import { isClosedPath, joinPaths } from './join-paths.ts';
import { attachHoles, getPositions } from './ring-geometry.ts';

/** Returns the polygons of a multipolygon relation, each as its outer ring and then its holes. */
export function assemblePolygons(osm: OsmExtract, relation: OsmRelation): Position[][][] {
  return attachHoles(assembleRings(osm, relation, 'outer'), assembleRings(osm, relation, 'inner'));
}

function assembleRings(osm: OsmExtract, relation: OsmRelation, role: string): Position[][] {
  const paths = joinPaths(
    relation.members
      .filter((member) => member.type === 'way' && (member.role || 'outer') === role)
      .flatMap((member) => osm.waysById.get(member.ref) ?? [])
      .flatMap(splitWayAtGaps),
  );
  const openPaths = paths.filter((path) => !isClosedPath(path));
  return [...paths, ...closePaths(osm, openPaths)]
    .filter(isClosedPath)
    .map((ring) => getPositions(osm, ring));
}

/**
 * An extract omits the members outside its bounds, which leaves a river as two separate banks.
 * Connecting each loose end to the nearest one restores the part inside the extract.
 */
function closePaths(osm: OsmExtract, openPaths: number[][]): number[][] {
  const unusedPaths = new Set(openPaths);
  const rings: number[][] = [];
  for (const firstPath of unusedPaths) {
    unusedPaths.delete(firstPath);
    let ring = firstPath;
    let next = findContinuation(osm, ring, unusedPaths);
    while (next) {
      unusedPaths.delete(next.path);
      ring = ring.concat(next.isReversed ? next.path.toReversed() : next.path);
      next = findContinuation(osm, ring, unusedPaths);
    }
    rings.push([...ring, ring[0]!]);
  }
  return rings;
}

/** Returns the path with an end nearest to the end of `ring`, unless the ring's start is nearer. */
function findContinuation(
  osm: OsmExtract,
  ring: number[],
  paths: Set<number[]>,
): { path: number[]; isReversed: boolean } | undefined {
  const endPoint = getNodePoint(osm, ring.at(-1)!);
  const getGapMeters = (nodeIndex: number): number =>
    getDistanceMeters(endPoint, getNodePoint(osm, nodeIndex));
  return [...paths]
    .flatMap((path) => [
      { path, isReversed: false, gapMeters: getGapMeters(path[0]!) },
      { path, isReversed: true, gapMeters: getGapMeters(path.at(-1)!) },
    ])
    .filter(({ gapMeters }) => gapMeters < getGapMeters(ring[0]!))
    .sort((left, right) => left.gapMeters - right.gapMeters)[0];
}
