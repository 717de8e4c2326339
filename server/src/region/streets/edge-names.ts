import { getBearingDegrees, getPointAt, interpolatePoint } from '../../routing/geo.ts';
import { getEdgePoints } from '../../routing/streets/edge-geometry.ts';
import type { StreetLink } from '../../routing/streets/edge-geometry.ts';
import { createLinkFinder } from '../../routing/streets/link-finder.ts';
import type { Network, StreetGraph } from '../../routing/streets/street-graph.ts';
import type { OsmTags } from '../osm/osm-extract.ts';
import { getSpeedLimitKph, isAffirmative, isOneOf } from '../osm/way-tags.ts';
import type { SourceNetwork } from './build-network.ts';

const MAX_SIDEPATH_OFFSET_METERS = 22;
const MAX_SIDEPATH_ANGLE_DEGREES = 30;

/** Names each edge. An unnamed pavement or cycle path takes the name of the street beside it. */
export function buildEdgeNames({
  network,
  edges,
}: SourceNetwork): Pick<StreetGraph, 'names' | 'edgeNameIndexes'> {
  const findLinks = createLinkFinder(network);
  const namedStreets = Uint8Array.from(edges, ({ way }) => (isNamedStreet(way.tags) ? 1 : 0));

  function findParallelStreetName(edge: number): string | undefined {
    const points = getEdgePoints(network, edge);
    const middleIndex = points.length >> 1;
    const midpoint = interpolatePoint(points[middleIndex - 1]!, points[middleIndex]!, 0.5);
    const bearing = getBearingDegrees(points[0]!, points.at(-1)!);
    const street = findLinks(midpoint, namedStreets, MAX_SIDEPATH_OFFSET_METERS).find((link) =>
      isParallel(network, link, bearing),
    );
    return street && edges[street.edge]!.way.tags.name;
  }

  const indexesByName = new Map<string, number>();
  const edgeNameIndexes = Int32Array.from(edges, ({ way: { tags } }, edge) => {
    const isSidepath = isOneOf(tags.highway, ['footway', 'cycleway', 'path']) || isPlatform(tags);
    // A platform bears the name of its stop, which is no street to follow.
    const ownName = isPlatform(tags) ? undefined : tags.name;
    const name = ownName ?? (isSidepath ? findParallelStreetName(edge) : tags.ref);
    if (name === undefined) return -1;
    if (!indexesByName.has(name)) indexesByName.set(name, indexesByName.size);
    return indexesByName.get(name)!;
  });
  return { names: [...indexesByName.keys()], edgeNameIndexes };
}

function isPlatform(tags: OsmTags): boolean {
  return tags.highway === 'platform' || tags.railway === 'platform';
}

function isNamedStreet(tags: OsmTags): boolean {
  const isStreet = getSpeedLimitKph(tags) !== null || tags.highway === 'pedestrian';
  return tags.name !== undefined && isStreet && !isAffirmative(tags.tunnel);
}

function isParallel({ pointCoordinates }: Network, link: StreetLink, bearing: number): boolean {
  const streetBearing = getBearingDegrees(
    getPointAt(pointCoordinates, link.pointIndex),
    getPointAt(pointCoordinates, link.pointIndex + 1),
  );
  const angleDegrees = Math.abs(streetBearing - bearing) % 180;
  return Math.min(angleDegrees, 180 - angleDegrees) <= MAX_SIDEPATH_ANGLE_DEGREES;
}
