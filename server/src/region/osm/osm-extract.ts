import type { LatLon } from '../../routing/geo.ts';

export type OsmTags = Readonly<Record<string, string | undefined>>;

export interface OsmNode extends LatLon {
  id: number;
  nodeIndex: number;
  tags: OsmTags;
}

export interface OsmWay {
  id: number;
  /** Indexes into `nodeLats` and `nodeLons`. Nodes that the extract lacks are omitted. */
  nodeIndexes: number[];
  /** Positions in `nodeIndexes` that follow omitted nodes. Absent for a complete way. */
  gapPositions?: number[];
  tags: OsmTags;
}

export interface OsmMember {
  type: 'node' | 'way' | 'relation';
  /** The member's OSM ID. The extract may lack the member. */
  ref: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  members: OsmMember[];
  tags: OsmTags;
}

export interface OsmExtract {
  /** Ascending. The position of an ID is that node's index. */
  nodeIds: Float64Array;
  nodeLats: Float64Array;
  nodeLons: Float64Array;
  taggedNodes: OsmNode[];
  ways: OsmWay[];
  waysById: Map<number, OsmWay>;
  relations: OsmRelation[];
}

/** Returns the index of `nodeId`, or -1 when the extract lacks that node. */
export function findNodeIndex({ nodeIds }: Pick<OsmExtract, 'nodeIds'>, nodeId: number): number {
  let low = 0;
  let high = nodeIds.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (nodeIds[middle]! < nodeId) low = middle + 1;
    else high = middle;
  }
  return nodeIds[low] === nodeId ? low : -1;
}

export function getNodePoint(osm: OsmExtract, nodeIndex: number): LatLon {
  return { lat: osm.nodeLats[nodeIndex]!, lon: osm.nodeLons[nodeIndex]! };
}

/** Splits a way where the extract lacks nodes, so that no segment is invented across the gap. */
export function splitWayAtGaps({ nodeIndexes, gapPositions = [] }: OsmWay): number[][] {
  return [0, ...gapPositions]
    .map((start, index) => nodeIndexes.slice(start, gapPositions[index]))
    .filter((part) => part.length >= 2);
}

/** Returns the geometry of each part of `way` that the extract contains. */
export function getWayPaths(osm: OsmExtract, way: OsmWay): LatLon[][] {
  return splitWayAtGaps(way).map((part) => part.map((nodeIndex) => getNodePoint(osm, nodeIndex)));
}
