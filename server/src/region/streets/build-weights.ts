import { WALK_SPEED_METERS_PER_SECOND } from '../../routing/streets/street-graph.ts';
import type { Weights } from '../../routing/streets/street-graph.ts';
import type { SourceNetwork } from './build-network.ts';
import type { ProfileRules } from './profiles/profile-rules.ts';
import { buildTurnRules } from './turn-rules.ts';

export function buildWeights(source: SourceNetwork, rules: ProfileRules): Weights {
  const { network, edges } = source;
  const arcCosts = new Float32Array(2 * edges.length).fill(Infinity);
  const arcDurationsSeconds = arcCosts.slice();
  const linkableEdges = new Uint8Array(edges.length);
  let maxSpeedMetersPerSecond = WALK_SPEED_METERS_PER_SECOND;

  for (let arc = 0; arc < arcCosts.length; arc++) {
    const edge = arc >> 1;
    const { tags } = edges[edge]!.way;
    const traversal = rules.getTraversal(tags, arc & 1 ? 'backward' : 'forward');
    if (!traversal) continue;
    const metersPerSecond = traversal.speedKph / 3.6;
    const movingSeconds = network.edgeLengthsMeters[edge]! / metersPerSecond;
    const delaySeconds = getArcDelaySeconds(source, rules, arc);
    arcDurationsSeconds[arc] = movingSeconds + delaySeconds;
    arcCosts[arc] = movingSeconds * traversal.costFactor + delaySeconds;
    linkableEdges[edge] = rules.isLinkable(tags) ? 1 : 0;
    maxSpeedMetersPerSecond = Math.max(maxSpeedMetersPerSecond, metersPerSecond);
  }
  const turns = rules.turns ? buildTurnRules(source, rules.turns) : null;
  return {
    arcCosts,
    arcDurationsSeconds,
    linkableEdges,
    maxSpeedMetersPerSecond,
    potentials: null,
    turns,
  };
}

/** Sums the delays of the nodes that `arc` enters, so an arc into a closed barrier is forbidden. */
function getArcDelaySeconds(source: SourceNetwork, rules: ProfileRules, arc: number): number {
  const { nodeIndexes } = source.edges[arc >> 1]!;
  let delaySeconds = 0;
  for (const nodeIndex of arc & 1 ? nodeIndexes.slice(0, -1) : nodeIndexes.slice(1)) {
    const tags = source.nodeTags.get(nodeIndex);
    if (tags) delaySeconds += rules.getNodeDelaySeconds(tags);
  }
  return delaySeconds;
}
