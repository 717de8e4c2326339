import FlatQueue from 'flatqueue';
import type { Feature } from '../layout/feature.ts';
import { getDistance, getPointKey, listSegments, type Point } from '../layout/vector.ts';

export interface RoadNode extends Point {
  links: { target: RoadNode; cost: number; streetName: string; highway: string }[];
}

/** Lines prefer main roads, and use only the classes listed here. */
const COST_FACTORS: Record<string, number> = {
  primary: 1,
  secondary: 1,
  tertiary: 1.15,
  residential: 3,
};

export function buildRoadGraph(roads: Feature[]): RoadNode[] {
  const nodesByKey = new Map<number, RoadNode>();
  const getNode = (point: Point): RoadNode => {
    const key = getPointKey(point);
    if (!nodesByKey.has(key)) nodesByKey.set(key, { x: point.x, y: point.y, links: [] });
    return nodesByKey.get(key)!;
  };
  for (const { points, tags } of roads) {
    const highway = tags.highway!;
    const costFactor = COST_FACTORS[highway];
    if (!costFactor || tags.oneway === 'yes') continue;
    for (const [from, to] of listSegments(points.map(getNode))) {
      const link = { cost: getDistance(from, to) * costFactor, streetName: tags.name!, highway };
      from.links.push({ ...link, target: to });
      to.links.push({ ...link, target: from });
    }
  }
  return [...nodesByKey.values()];
}

/** A* search. The result includes both ends. */
export function findRoadPath(origin: RoadNode, destination: RoadNode): RoadNode[] {
  const labels = new Map<RoadNode, { cost: number; previous?: RoadNode }>([[origin, { cost: 0 }]]);
  const queue = new FlatQueue<RoadNode>();
  for (let node: RoadNode | undefined = origin; node !== destination; node = queue.pop()) {
    if (!node)
      throw new Error(
        `No road path from (${origin.x}, ${origin.y}) to (${destination.x}, ${destination.y})`,
      );
    for (const link of node.links) {
      const cost = labels.get(node)!.cost + link.cost;
      if (cost >= (labels.get(link.target)?.cost ?? Infinity)) continue;
      labels.set(link.target, { cost, previous: node });
      queue.push(link.target, cost + getDistance(link.target, destination));
    }
  }
  const path: RoadNode[] = [];
  for (let node: RoadNode | undefined = destination; node; node = labels.get(node)!.previous)
    path.push(node);
  return path.reverse();
}
