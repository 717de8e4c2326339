// Dijkstra's algorithm and, given a goal, A* with landmarks (Goldberg and Harrelson, "Computing the
// Shortest Path: A* Search Meets Graph Theory", 2005).
//
// A reverse search runs outwards from the destination like a forward search, but pays for the
// opposite of each arc that it follows.
import { extendToLink, findArrival, getTurnCost, selectCheaper } from './arrivals.ts';
import type { StreetLink } from './edge-geometry.ts';
import { getState, resetBuffers } from './search-state.ts';
import type { Search, SearchBuffers } from './search-state.ts';
import { POTENTIAL_COUNT } from './street-graph.ts';
import type { Weights } from './street-graph.ts';

interface SearchQuery {
  weights: Weights;
  sources: readonly StreetLink[];
  /** The search ends at the cheapest of these. Without any, it explores all that it can reach. */
  goals?: readonly StreetLink[];
  isReverse?: boolean;
  maxDurationSeconds?: number;
}

export function runSearch(buffers: SearchBuffers, query: SearchQuery): Search {
  const { weights, sources, goals = [], isReverse = false, maxDurationSeconds = Infinity } = query;
  const search: Search = {
    buffers,
    weights,
    sources,
    isReverse,
    maxDurationSeconds,
    labelArcs: buffers.labelArcs,
    labelParents: buffers.labelParents,
    goalPotentials: getGoalPotentials(buffers, weights, goals),
    goalArrival: null,
  };
  resetBuffers(buffers);
  sources.forEach((source, sourceIndex) => {
    addSourceLabel(search, sourceIndex, 2 * source.edge);
    addSourceLabel(search, sourceIndex, 2 * source.edge + 1);
  });
  for (const goal of goals) updateGoalArrival(search, goal);
  settleLabels(search, goals);
  return search;
}

function settleLabels(search: Search, goals: readonly StreetLink[]): void {
  const { network, queue, stateLabels, labelStates, labelArcs } = search.buffers;
  const { arcHeads } = network;
  while (queue.length > 0) {
    if (search.goalArrival && queue.peekValue()! >= search.goalArrival.cost) return;
    const label = queue.pop()!;
    if (stateLabels[labelStates[label]!] !== label) continue;
    const vertex = arcHeads[labelArcs[label]!]!;
    for (let index = 0; index < goals.length; index++) {
      const goal = goals[index]!;
      if (arcHeads[2 * goal.edge] === vertex || arcHeads[2 * goal.edge + 1] === vertex) {
        updateGoalArrival(search, goal);
      }
    }
    relaxOutgoingArcs(search, label, vertex);
  }
}

function relaxOutgoingArcs(search: Search, parent: number, vertex: number): void {
  const { network, stateCosts, labelStates, labelDurations, labelDistances } = search.buffers;
  const { arcOffsets, outgoingArcs, edgeLengthsMeters } = network;
  const { arcCosts, arcDurationsSeconds, turns } = search.weights;
  const reverseBit = search.isReverse ? 1 : 0;
  const parentCost = stateCosts[labelStates[parent]!]!;
  const endOffset = arcOffsets[vertex + 1]!;
  for (let offset = arcOffsets[vertex]!; offset < endOffset; offset++) {
    const arc = outgoingArcs[offset]!;
    const state = getState(search, arc);
    let cost = Math.fround(parentCost + arcCosts[arc ^ reverseBit]!);
    if (turns && cost < stateCosts[state]!)
      cost = Math.fround(cost + getTurnCost(search, parent, arc));
    if (cost >= stateCosts[state]!) continue;
    const durationSeconds = labelDurations[parent]! + arcDurationsSeconds[arc ^ reverseBit]!;
    if (durationSeconds > search.maxDurationSeconds) continue;
    stateCosts[state] = cost;
    const label = addLabel(search, parent, arc, state);
    labelDurations[label] = durationSeconds;
    labelDistances[label] = labelDistances[parent]! + edgeLengthsMeters[arc >> 1]!;
  }
}

function addSourceLabel(search: Search, sourceIndex: number, arc: number): void {
  const { stateCosts, labelDurations, labelDistances } = search.buffers;
  const state = getState(search, arc);
  const arcEnd = { ...search.sources[sourceIndex]!, fraction: arc & 1 ? 0 : 1, offsetMeters: 0 };
  const arrival = extendToLink(search, ~sourceIndex, arc, arcEnd);
  if (!arrival || arrival.cost >= stateCosts[state]!) return;
  stateCosts[state] = arrival.cost;
  const label = addLabel(search, ~sourceIndex, arc, state);
  labelDurations[label] = arrival.durationSeconds;
  labelDistances[label] = arrival.distanceMeters;
}

function addLabel(search: Search, parent: number, arc: number, state: number): number {
  const { buffers } = search;
  const label = buffers.labelCount++;
  buffers.stateLabels[state] = label;
  buffers.labelStates[label] = state;
  buffers.labelArcs[label] = arc;
  buffers.labelParents[label] = parent;
  buffers.queue.push(label, buffers.stateCosts[state]! + estimateRemainingCost(search, arc));
  return label;
}

function updateGoalArrival(search: Search, goal: StreetLink): void {
  search.goalArrival = selectCheaper(search.goalArrival, findArrival(search, goal));
}

/** Returns the minimum of each potential over the vertices through which a goal can be reached. */
function getGoalPotentials(
  { network }: SearchBuffers,
  { potentials }: Weights,
  goals: readonly StreetLink[],
): Float32Array | null {
  if (!potentials || goals.length === 0) return null;
  const vertices = goals.flatMap(({ edge }) => [
    network.arcHeads[2 * edge]!,
    network.arcHeads[2 * edge + 1]!,
  ]);
  return new Float32Array(POTENTIAL_COUNT).map((_, index) =>
    Math.min(...vertices.map((vertex) => potentials[vertex * POTENTIAL_COUNT + index]!)),
  );
}

function estimateRemainingCost({ goalPotentials, weights, buffers }: Search, arc: number): number {
  if (!goalPotentials) return 0;
  const potentials = weights.potentials!;
  const offset = buffers.network.arcHeads[arc]! * POTENTIAL_COUNT;
  let lowerBound = 0;
  for (let index = 0; index < goalPotentials.length; index++) {
    const difference = goalPotentials[index]! - potentials[offset + index]!;
    if (difference > lowerBound) lowerBound = difference;
  }
  return lowerBound;
}
