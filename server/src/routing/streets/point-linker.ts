import type { LatLon } from '../geo.ts';
import { projectOntoEdge } from './edge-geometry.ts';
import type { StreetLink } from './edge-geometry.ts';
import { createSpatialIndex } from './spatial-index.ts';
import type { Network } from './street-graph.ts';

export interface PointLinker {
  /** Returns a link to each edge of `linkableEdges` within `radiusMeters`, nearest first. */
  findLinks: (point: LatLon, linkableEdges: Uint8Array, radiusMeters: number) => StreetLink[];
  findNearestLink: (
    point: LatLon,
    linkableEdges: Uint8Array,
    radiusMeters: number,
  ) => StreetLink | null;
}

const INITIAL_RADIUS_METERS = 25;

export function createPointLinker(network: Network): PointLinker {
  const edgeIndex = createSpatialIndex(network.edgeIndexData);

  const findLinks: PointLinker['findLinks'] = (point, linkableEdges, radiusMeters) =>
    edgeIndex
      .findItems(point, radiusMeters)
      .filter((edge) => linkableEdges[edge] === 1)
      .map((edge) => projectOntoEdge(network, edge, point))
      .filter((link) => link.offsetMeters <= radiusMeters)
      .sort((left, right) => left.offsetMeters - right.offsetMeters);

  const findNearestLink: PointLinker['findNearestLink'] = (point, linkableEdges, radiusMeters) => {
    // Most points are beside a street, so a small radius saves projecting onto distant edges.
    for (let radius = INITIAL_RADIUS_METERS; ; radius *= 2) {
      const [link] = findLinks(point, linkableEdges, Math.min(radius, radiusMeters));
      if (link || radius >= radiusMeters) return link ?? null;
    }
  };

  return { findLinks, findNearestLink };
}
