import FlatQueue from 'flatqueue';
import type { Arrival, SearchTree } from './search-tree.ts';
import type { Network, Weights } from './street-graph.ts';

export const NO_LABEL = -1;

/** Memory that successive searches reuse. Starting a search invalidates the previous one. */
export interface SearchBuffers {
  network: Network;
  queue: FlatQueue;
  /** The cheapest label of each state. A state is an arc when turns matter, otherwise a vertex. */
  stateLabels: Int32Array;
  stateCosts: Float32Array;
  labelCount: number;
  labelStates: Int32Array;
  labelArcs: Int32Array;
  labelParents: Int32Array;
  labelDurations: Float32Array;
  labelDistances: Float32Array;
}

export interface Search extends SearchTree {
  buffers: SearchBuffers;
  weights: Weights;
  maxDurationSeconds: number;
  /** Null for a search without a heuristic. */
  goalPotentials: Float32Array | null;
  goalArrival: Arrival | null;
}

export function createSearchBuffers(network: Network): SearchBuffers {
  const { arcOffsets, arcHeads } = network;
  // Each arc can be labelled once as a source, and once for each turn into it.
  let capacity = arcHeads.length;
  for (let vertex = 1; vertex < arcOffsets.length; vertex++) {
    capacity += (arcOffsets[vertex]! - arcOffsets[vertex - 1]!) ** 2;
  }
  return {
    network,
    queue: new FlatQueue(capacity, Float32Array, Int32Array),
    stateLabels: new Int32Array(arcHeads.length).fill(NO_LABEL),
    stateCosts: new Float32Array(arcHeads.length).fill(Infinity),
    labelCount: 0,
    labelStates: new Int32Array(capacity),
    labelArcs: new Int32Array(capacity),
    labelParents: new Int32Array(capacity),
    labelDurations: new Float32Array(capacity),
    labelDistances: new Float32Array(capacity),
  };
}

/** Clears only the states that the previous search touched. */
export function resetBuffers(buffers: SearchBuffers): void {
  const { labelCount, labelStates, stateLabels, stateCosts } = buffers;
  for (let label = 0; label < labelCount; label++) {
    stateLabels[labelStates[label]!] = NO_LABEL;
    stateCosts[labelStates[label]!] = Infinity;
  }
  buffers.labelCount = 0;
  buffers.queue.clear();
}

/** Returns the state that a path reaches by ending with `arc`. */
export function getState({ weights, buffers }: Search, arc: number): number {
  return weights.turns ? arc : buffers.network.arcHeads[arc]!;
}
