import { getBearingDegrees, getPathLengthMeters } from '../../routing/geo.ts';
import type { LatLon } from '../../routing/geo.ts';
import { getEdgePoints } from '../../routing/streets/edge-geometry.ts';
import { buildSpatialIndexData } from '../../routing/streets/spatial-index.ts';
import type { Network } from '../../routing/streets/street-graph.ts';
import { splitWayAtGaps } from '../osm/osm-extract.ts';
import type { OsmExtract, OsmTags, OsmWay } from '../osm/osm-extract.ts';
import type { ProfileRules } from './profiles/profile-rules.ts';

interface SourceEdge {
  way: OsmWay;
  nodeIndexes: number[];
}

/** A network together with the OSM elements that it was built from. */
export interface SourceNetwork {
  osm: OsmExtract;
  network: Network;
  /** The edges of one way are consecutive, in the order of its nodes. */
  edges: SourceEdge[];
  /** The tags of barriers, signals and other nodes that can affect travel, by node index. */
  nodeTags: Map<number, OsmTags>;
}

const GRID_CELL_DEGREES = 0.004;

/** Builds the network of the ways that at least one of `profiles` can use. */
export function buildNetwork(osm: OsmExtract, profiles: readonly ProfileRules[]): SourceNetwork {
  const ways = osm.ways.filter(
    ({ tags }) =>
      (tags.highway ?? tags.railway) !== undefined &&
      profiles.some(
        (rules) => rules.getTraversal(tags, 'forward') ?? rules.getTraversal(tags, 'backward'),
      ),
  );
  const nodeTags = new Map<number, OsmTags>();
  for (const { nodeIndex, tags } of osm.taggedNodes) {
    if ((tags.barrier ?? tags.highway) !== undefined) nodeTags.set(nodeIndex, tags);
  }
  const edges = splitIntoEdges(osm, sortByGridCell(osm, ways), nodeTags);
  const network = { ...buildTopology(osm, edges), ...buildGeometry(osm, edges) };
  return { osm, network, edges, nodeTags };
}

/** Gives nearby ways nearby indexes, so that a local search stays in the processor's cache. */
function sortByGridCell(osm: OsmExtract, ways: readonly OsmWay[]): OsmWay[] {
  const getCell = (degrees: Float64Array, way: OsmWay): number =>
    Math.floor(degrees[way.nodeIndexes[0] ?? 0]! / GRID_CELL_DEGREES);
  return ways.toSorted(
    (left, right) =>
      getCell(osm.nodeLats, left) - getCell(osm.nodeLats, right) ||
      getCell(osm.nodeLons, left) - getCell(osm.nodeLons, right),
  );
}

function splitIntoEdges(
  osm: OsmExtract,
  ways: readonly OsmWay[],
  nodeTags: SourceNetwork['nodeTags'],
): SourceEdge[] {
  const useCounts = new Uint8ClampedArray(osm.nodeIds.length);
  for (const way of ways) for (const nodeIndex of way.nodeIndexes) useCounts[nodeIndex]!++;
  const isBarrier = (nodeIndex = -1): boolean => nodeTags.get(nodeIndex)?.barrier !== undefined;

  const edges: SourceEdge[] = [];
  for (const way of ways) {
    for (const nodes of splitWayAtGaps(way)) {
      let start = 0;
      for (let end = 1; end < nodes.length; end++) {
        if (end === nodes.length - 1 || useCounts[nodes[end]!]! > 1 || isBarrier(nodes[end])) {
          edges.push({ way, nodeIndexes: nodes.slice(start, end + 1) });
          start = end;
        }
      }
    }
  }
  return edges;
}

function buildTopology(
  osm: OsmExtract,
  edges: readonly SourceEdge[],
): Pick<Network, 'arcHeads' | 'arcOffsets' | 'outgoingArcs'> {
  const verticesByNode = new Map<number, number>();
  const arcHeads = new Int32Array(2 * edges.length).map((_, arc) => {
    const nodeIndex = edges[arc >> 1]!.nodeIndexes.at(arc & 1 ? 0 : -1)!;
    if (!verticesByNode.has(nodeIndex)) verticesByNode.set(nodeIndex, verticesByNode.size);
    return verticesByNode.get(nodeIndex)!;
  });

  const arcOffsets = new Int32Array(verticesByNode.size + 1);
  for (const vertex of arcHeads) arcOffsets[vertex + 1]!++;
  for (let vertex = 1; vertex < arcOffsets.length; vertex++) {
    arcOffsets[vertex]! += arcOffsets[vertex - 1]!;
  }
  const outgoingArcs = new Int32Array(arcHeads.length);
  const nextOffsets = arcOffsets.slice();
  for (let arc = 0; arc < arcHeads.length; arc++) {
    outgoingArcs[nextOffsets[arcHeads[arc ^ 1]!]!++] = arc;
  }
  return { arcHeads, arcOffsets, outgoingArcs };
}

function buildGeometry(
  osm: OsmExtract,
  edges: readonly SourceEdge[],
): Omit<Network, keyof ReturnType<typeof buildTopology>> {
  const pointOffsets = new Int32Array(edges.length + 1);
  edges.forEach(({ nodeIndexes }, edge) => {
    pointOffsets[edge + 1] = pointOffsets[edge]! + nodeIndexes.length;
  });
  const pointCoordinates = getCoordinates(
    osm,
    edges.flatMap((edge) => edge.nodeIndexes),
  );
  const geometry = { pointOffsets, pointCoordinates };

  const edgeLengthsMeters = new Float32Array(edges.length);
  const arcBearings = new Uint8Array(2 * edges.length);
  for (let edge = 0; edge < edges.length; edge++) {
    const points = getEdgePoints(geometry, edge);
    edgeLengthsMeters[edge] = getPathLengthMeters(points);
    arcBearings[2 * edge] = encodeBearing(points[0]!, points[1]!);
    arcBearings[2 * edge + 1] = encodeBearing(points.at(-1)!, points.at(-2)!);
  }
  const edgeIndexData = buildSpatialIndexData(edges.length, (edge) =>
    getEdgePoints(geometry, edge),
  );
  return { ...geometry, edgeLengthsMeters, arcBearings, edgeIndexData };
}

function encodeBearing(from: LatLon, to: LatLon): number {
  return Math.round((getBearingDegrees(from, to) / 360) * 256) % 256;
}

function getCoordinates(osm: OsmExtract, nodeIndexes: readonly number[]): Float64Array {
  const coordinates = new Float64Array(2 * nodeIndexes.length);
  nodeIndexes.forEach((nodeIndex, index) => {
    coordinates[2 * index] = osm.nodeLats[nodeIndex]!;
    coordinates[2 * index + 1] = osm.nodeLons[nodeIndex]!;
  });
  return coordinates;
}
