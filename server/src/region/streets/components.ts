import type { Network, Weights } from '../../routing/streets/street-graph.ts';

type Passability = Pick<Weights, 'arcCosts' | 'turns'>;

const MIN_COMPONENT_EDGE_COUNT = 100;

/**
 * Returns the edges of each large strongly connected component. A point linked elsewhere, such as a
 * courtyard or a one-way street that leaves the extract, could reach nothing.
 */
export function findLargeComponents(network: Network, weights: Passability): number[][] {
  const visitedArcs = new Uint8Array(network.arcHeads.length);
  const components: number[][] = [];
  // Kosaraju's algorithm. It runs on arcs, not vertices, because a turn restriction can make a trap.
  for (const root of getPostorder(network, weights).reverse()) {
    if (visitedArcs[root] === 1) continue;
    const arcs = visitPredecessors(network, weights, root, visitedArcs);
    components.push([...new Set(arcs.map((arc) => arc >> 1))]);
  }
  const largestCount = components.reduce((largest, edges) => Math.max(largest, edges.length), 0);
  // In a small extract, "large" is relative to the largest component.
  const minEdgeCount = Math.min(MIN_COMPONENT_EDGE_COUNT, largestCount / 2);
  return components.filter((edges) => edges.length >= minEdgeCount);
}

/** Numbers the large components that result when every edge is usable in both directions. */
export function labelWeakComponents(network: Network): Int32Array {
  const weights = { arcCosts: new Float32Array(network.arcHeads.length), turns: null };
  const labels = new Int32Array(network.edgeLengthsMeters.length).fill(-1);
  findLargeComponents(network, weights).forEach((edges, componentIndex) => {
    for (const edge of edges) labels[edge] = componentIndex;
  });
  return labels;
}

function canTurn({ arcCosts, turns }: Passability, fromArc: number, toArc: number): boolean {
  if (arcCosts[fromArc] === Infinity || arcCosts[toArc] === Infinity) return false;
  const restrictions = turns?.forwardRestrictions.get(toArc);
  return !restrictions?.some((arcs) => arcs.length === 1 && arcs[0] === fromArc);
}

function getPostorder(network: Network, weights: Passability): number[] {
  const { arcOffsets, outgoingArcs, arcHeads } = network;
  const visitedArcs = new Uint8Array(arcHeads.length);
  const nextOffsets = arcHeads.map((vertex) => arcOffsets[vertex]!);
  const postorder: number[] = [];
  for (let root = 0; root < arcHeads.length; root++) {
    if (visitedArcs[root] === 1 || weights.arcCosts[root] === Infinity) continue;
    visitedArcs[root] = 1;
    const stack = [root];
    while (stack.length > 0) {
      const arc = stack.at(-1)!;
      if (nextOffsets[arc] === arcOffsets[arcHeads[arc]! + 1]) {
        postorder.push(stack.pop()!);
        continue;
      }
      const successor = outgoingArcs[nextOffsets[arc]!++]!;
      if (visitedArcs[successor] === 1 || !canTurn(weights, arc, successor)) continue;
      visitedArcs[successor] = 1;
      stack.push(successor);
    }
  }
  return postorder;
}

/** Marks and returns the unvisited arcs from which `root` can be reached. */
function visitPredecessors(
  network: Network,
  weights: Passability,
  root: number,
  visitedArcs: Uint8Array,
): number[] {
  const { arcOffsets, outgoingArcs, arcHeads } = network;
  const arcs = [root];
  visitedArcs[root] = 1;
  for (const arc of arcs) {
    const tail = arcHeads[arc ^ 1]!;
    for (let offset = arcOffsets[tail]!; offset < arcOffsets[tail + 1]!; offset++) {
      const predecessor = outgoingArcs[offset]! ^ 1;
      if (visitedArcs[predecessor] === 1 || !canTurn(weights, predecessor, arc)) continue;
      visitedArcs[predecessor] = 1;
      arcs.push(predecessor);
    }
  }
  return arcs;
}
