import type { Network, Weights } from '../../routing/streets/street-graph.ts';

const MIN_COMPONENT_EDGE_COUNT = 100;

/**
 * Unlinks the edges outside the large strongly connected components. A point linked to a courtyard,
 * or to a one-way street that leaves the extract, could reach nothing.
 */
export function unlinkSmallComponents(network: Network, weights: Weights): Weights {
  const { arcHeads } = network;
  const { arcCosts } = weights;
  const components = findComponents(network, arcCosts);
  const getEdgeComponent = (edge: number): number => {
    const component = components[arcHeads[2 * edge]!]!;
    const isUsable = Math.min(arcCosts[2 * edge]!, arcCosts[2 * edge + 1]!) < Infinity;
    return isUsable && component === components[arcHeads[2 * edge + 1]!] ? component : -1;
  };
  const edgeComponents = Int32Array.from(weights.linkableEdges, (_, edge) =>
    getEdgeComponent(edge),
  );

  const edgeCounts = new Int32Array(components.length);
  for (const component of edgeComponents) if (component >= 0) edgeCounts[component]!++;
  const largestCount = edgeCounts.reduce((largest, count) => Math.max(largest, count), 0);
  // In a small extract, "tiny" is relative to the largest component.
  const minEdgeCount = Math.min(MIN_COMPONENT_EDGE_COUNT, largestCount / 2);
  const linkableEdges = weights.linkableEdges.map((isLinkable, edge) => {
    const component = edgeComponents[edge]!;
    return component >= 0 && edgeCounts[component]! >= minEdgeCount ? isLinkable : 0;
  });
  return { ...weights, linkableEdges };
}

/** Labels each vertex with a root vertex of its strongly connected component (Kosaraju). */
function findComponents(network: Network, arcCosts: Float32Array): Int32Array {
  const { arcOffsets, outgoingArcs, arcHeads } = network;
  const components = new Int32Array(arcOffsets.length - 1).fill(-1);
  for (const root of getPostorder(network, arcCosts).reverse()) {
    if (components[root] !== -1) continue;
    components[root] = root;
    const stack = [root];
    while (stack.length > 0) {
      const vertex = stack.pop()!;
      for (let offset = arcOffsets[vertex]!; offset < arcOffsets[vertex + 1]!; offset++) {
        const arc = outgoingArcs[offset]!;
        const neighbor = arcHeads[arc]!;
        if (arcCosts[arc ^ 1] === Infinity || components[neighbor] !== -1) continue;
        components[neighbor] = root;
        stack.push(neighbor);
      }
    }
  }
  return components;
}

function getPostorder(network: Network, arcCosts: Float32Array): number[] {
  const { arcOffsets, outgoingArcs, arcHeads } = network;
  const visited = new Uint8Array(arcOffsets.length - 1);
  const nextOffsets = arcOffsets.slice();
  const postorder: number[] = [];
  for (let root = 0; root < visited.length; root++) {
    if (visited[root] === 1) continue;
    visited[root] = 1;
    const stack = [root];
    while (stack.length > 0) {
      const vertex = stack.at(-1)!;
      if (nextOffsets[vertex] === arcOffsets[vertex + 1]) {
        postorder.push(stack.pop()!);
        continue;
      }
      const arc = outgoingArcs[nextOffsets[vertex]!++]!;
      if (arcCosts[arc] === Infinity || visited[arcHeads[arc]!] === 1) continue;
      visited[arcHeads[arc]!] = 1;
      stack.push(arcHeads[arc]!);
    }
  }
  return postorder;
}
