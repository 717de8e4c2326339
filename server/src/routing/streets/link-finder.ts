import type { LatLon } from '../geo.ts';
import { projectOntoEdge } from './edge-geometry.ts';
import type { StreetLink } from './edge-geometry.ts';
import { createSpatialIndex } from './spatial-index.ts';
import type { Network } from './street-graph.ts';

/** Returns a link to each edge of `linkableEdges` within `radiusMeters`, nearest first. */
export type LinkFinder = (
  point: LatLon,
  linkableEdges: Uint8Array,
  radiusMeters: number,
) => StreetLink[];

export function createLinkFinder(network: Network): LinkFinder {
  const spatialIndex = createSpatialIndex(network.edgeIndexData);
  return (point, linkableEdges, radiusMeters) =>
    spatialIndex
      .findItems(point, radiusMeters)
      .filter((edge) => linkableEdges[edge] === 1)
      .map((edge) => projectOntoEdge(network, edge, point))
      .filter((link) => link.offsetMeters <= radiusMeters)
      .sort((left, right) => left.offsetMeters - right.offsetMeters);
}
