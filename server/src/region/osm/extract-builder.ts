import { findNodeIndex } from './osm-extract.ts';
import type {
  OsmExtract,
  OsmMember,
  OsmNode,
  OsmRelation,
  OsmTags,
  OsmWay,
} from './osm-extract.ts';

/** An element as osm-pbf-parser-node emits it. */
export type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number; tags?: OsmTags }
  | { type: 'way'; id: number; refs: number[]; tags?: OsmTags }
  | { type: 'relation'; id: number; members: OsmMember[]; tags?: OsmTags };

type WayElement = Extract<OsmElement, { type: 'way' }>;

interface ExtractBuilder {
  addElement: (element: OsmElement) => void;
  buildExtract: () => OsmExtract;
}

const NO_TAGS: OsmTags = {};

export function createExtractBuilder(): ExtractBuilder {
  const ids: number[] = [];
  const lats: number[] = [];
  const lons: number[] = [];
  const taggedNodes: OsmNode[] = [];
  const wayElements: WayElement[] = [];
  const relations: OsmRelation[] = [];

  function addElement(element: OsmElement): void {
    if (element.type === 'node') {
      const { id, lat, lon, tags } = element;
      ids.push(id);
      lats.push(lat);
      lons.push(lon);
      if (tags) taggedNodes.push({ id, nodeIndex: -1, lat, lon, tags });
    } else if (element.type === 'way') {
      wayElements.push(element);
    } else {
      relations.push({ id: element.id, members: element.members, tags: element.tags ?? NO_TAGS });
    }
  }

  function buildExtract(): OsmExtract {
    // The PBF format does not require sorted IDs.
    const order = ids.map((_, index) => index).sort((left, right) => ids[left]! - ids[right]!);
    const sortById = (values: number[]): Float64Array =>
      new Float64Array(order.length).map((_, index) => values[order[index]!]!);
    const nodes = { nodeIds: sortById(ids), nodeLats: sortById(lats), nodeLons: sortById(lons) };
    for (const node of taggedNodes) node.nodeIndex = findNodeIndex(nodes, node.id);
    const waysById = new Map(wayElements.map((way) => [way.id, resolveWay(way, nodes)]));
    return { ...nodes, taggedNodes, ways: [...waysById.values()], waysById, relations };
  }

  return { addElement, buildExtract };
}

function resolveWay(element: WayElement, nodes: Pick<OsmExtract, 'nodeIds'>): OsmWay {
  const { id, refs, tags = NO_TAGS } = element;
  const resolvedIndexes = refs.map((nodeId) => findNodeIndex(nodes, nodeId));
  if (!resolvedIndexes.includes(-1)) return { id, nodeIndexes: resolvedIndexes, tags };

  const nodeIndexes: number[] = [];
  const gapPositions = new Set<number>();
  for (const nodeIndex of resolvedIndexes) {
    if (nodeIndex === -1) gapPositions.add(nodeIndexes.length);
    else nodeIndexes.push(nodeIndex);
  }
  return { id, nodeIndexes, tags, gapPositions: [...gapPositions] };
}
