import type { LatLon } from '../../../src/routing/geo.ts';
import type { Feature, Tags } from '../layout/feature.ts';
import { getPointKey, subdivideLine, type Point } from '../layout/vector.ts';
import { MAX_SEGMENT_METERS, projectPoint } from '../projection.ts';

export interface OsmNode extends LatLon {
  id: number;
  tags?: Tags;
}

export interface OsmWay {
  id: number;
  nodeIds: number[];
  tags: Tags;
}

export interface OsmElements {
  nodes: OsmNode[];
  ways: OsmWay[];
}

function hasStraightEdges(tags: Tags): boolean {
  return (
    'building' in tags ||
    'aeroway' in tags ||
    ['farmland', 'meadow', 'vineyard', 'forest'].includes(tags.landuse ?? '')
  );
}

export function convertToOsmElements(features: Feature[]): OsmElements {
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  const nodeIdsByKey = new Map<number, number>();

  const addNode = (point: Point, tags?: Tags): number => {
    const { lat, lon } = projectPoint(point);
    return nodes.push({ id: nodes.length + 1, lat, lon, tags });
  };
  const getSharedNodeId = (point: Point): number => {
    const key = getPointKey(point);
    const nodeId = nodeIdsByKey.get(key) ?? addNode(point);
    nodeIdsByKey.set(key, nodeId);
    return nodeId;
  };

  for (const { points, tags } of features) {
    if (points.length === 1) {
      addNode(points[0]!, tags);
    } else {
      const vertices = hasStraightEdges(tags) ? points : subdivideLine(points, MAX_SEGMENT_METERS);
      ways.push({ id: ways.length + 1, nodeIds: vertices.map(getSharedNodeId), tags });
    }
  }
  return { nodes, ways };
}
