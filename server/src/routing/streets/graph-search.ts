// Dijkstra's algorithm and A* (Hart, Nilsson and Raphael, 1968) in one loop.
//
// A reverse search runs outwards from the destination like a forward search, but pays for the
// opposite of each arc that it follows.
import FlatQueue from 'flatqueue';
import { getMetersPerDegreeLon, METERS_PER_DEGREE_LAT } from '../geo.ts';
import type { LatLon } from '../geo.ts';
import type { StreetLink } from './edge-geometry.ts';
import { endsWithArcs } from './search-tree.ts';
import type { Arrival, SearchTree } from './search-tree.ts';
import { WALK_SPEED_METERS_PER_SECOND } from './street-graph.ts';
import type { Network, Weights } from './street-graph.ts';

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

interface SearchQuery {
  weights: Weights;
  sources: readonly StreetLink[];
  isReverse?: boolean;
  maxDurationSeconds?: number;
  /** Directs the search at `point`, and ends it at the cheapest of that point's `links`. */
  goal?: { point: LatLon; links: readonly StreetLink[] };
}

export interface Search extends SearchTree {
  buffers: SearchBuffers;
  weights: Weights;
  maxDurationSeconds: number;
  goal: (LatLon & { links: readonly StreetLink[]; metersPerDegreeLon: number }) | null;
  goalArrival: Arrival | null;
}

const NO_LABEL = -1;
// Keeps the planar distance of the heuristic below the great-circle distance.
const HEURISTIC_FACTOR = 0.995;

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

export function runSearch(buffers: SearchBuffers, query: SearchQuery): Search {
  const { weights, sources, isReverse = false, maxDurationSeconds = Infinity, goal } = query;
  const search: Search = {
    buffers,
    weights,
    sources,
    isReverse,
    maxDurationSeconds,
    labelArcs: buffers.labelArcs,
    labelParents: buffers.labelParents,
    goal: goal ? createGoal(goal.point, goal.links) : null,
    goalArrival: null,
  };
  resetBuffers(buffers);
  sources.forEach((source, sourceIndex) => {
    addSourceLabel(search, sourceIndex, 2 * source.edge);
    addSourceLabel(search, sourceIndex, 2 * source.edge + 1);
  });
  for (const link of goal?.links ?? []) updateGoalArrival(search, link);
  settleLabels(search);
  return search;
}

function createGoal({ lat, lon }: LatLon, links: readonly StreetLink[]): Search['goal'] {
  return { lat, lon, links, metersPerDegreeLon: getMetersPerDegreeLon(lat) };
}

function resetBuffers(buffers: SearchBuffers): void {
  const { labelCount, labelStates, stateLabels, stateCosts } = buffers;
  for (let label = 0; label < labelCount; label++) {
    stateLabels[labelStates[label]!] = NO_LABEL;
    stateCosts[labelStates[label]!] = Infinity;
  }
  buffers.labelCount = 0;
  buffers.queue.clear();
}

function settleLabels(search: Search): void {
  const { network, queue, stateLabels, labelStates, labelArcs } = search.buffers;
  const { arcHeads } = network;
  const goalLinks = search.goal?.links ?? [];
  while (queue.length > 0) {
    if (search.goalArrival && queue.peekValue()! >= search.goalArrival.cost) return;
    const label = queue.pop()!;
    if (stateLabels[labelStates[label]!] !== label) continue;
    const vertex = arcHeads[labelArcs[label]!]!;
    for (const link of goalLinks) {
      if (arcHeads[2 * link.edge] === vertex || arcHeads[2 * link.edge + 1] === vertex) {
        updateGoalArrival(search, link);
      }
    }
    relaxOutgoingArcs(search, label, vertex);
  }
}

function relaxOutgoingArcs(search: Search, parent: number, vertex: number): void {
  const { network, stateCosts, labelStates, labelDurations, labelDistances } = search.buffers;
  const { arcOffsets, outgoingArcs, edgeLengthsMeters } = network;
  const { arcCosts, arcDurationsSeconds } = search.weights;
  const reverseBit = search.isReverse ? 1 : 0;
  const parentCost = stateCosts[labelStates[parent]!]!;
  for (let offset = arcOffsets[vertex]!; offset < arcOffsets[vertex + 1]!; offset++) {
    const arc = outgoingArcs[offset]!;
    const arcCost = arcCosts[arc ^ reverseBit]!;
    if (arcCost === Infinity) continue;
    const cost = Math.fround(parentCost + arcCost + getTurnCost(search, parent, arc));
    if (cost >= stateCosts[getState(search, arc)]!) continue;
    const durationSeconds = labelDurations[parent]! + arcDurationsSeconds[arc ^ reverseBit]!;
    if (durationSeconds > search.maxDurationSeconds) continue;
    const label = addLabel(search, parent, arc, cost);
    labelDurations[label] = durationSeconds;
    labelDistances[label] = labelDistances[parent]! + edgeLengthsMeters[arc >> 1]!;
  }
}

function addSourceLabel(search: Search, sourceIndex: number, arc: number): void {
  const { stateCosts, labelDurations, labelDistances } = search.buffers;
  const arcEnd = { ...search.sources[sourceIndex]!, fraction: arc & 1 ? 0 : 1, offsetMeters: 0 };
  const arrival = extendToLink(search, ~sourceIndex, arc, arcEnd);
  if (!arrival || arrival.cost >= stateCosts[getState(search, arc)]!) return;
  const label = addLabel(search, ~sourceIndex, arc, arrival.cost);
  labelDurations[label] = arrival.durationSeconds;
  labelDistances[label] = arrival.distanceMeters;
}

function addLabel(search: Search, parent: number, arc: number, cost: number): number {
  const { buffers } = search;
  const label = buffers.labelCount++;
  const state = getState(search, arc);
  buffers.stateLabels[state] = label;
  buffers.stateCosts[state] = cost;
  buffers.labelStates[label] = state;
  buffers.labelArcs[label] = arc;
  buffers.labelParents[label] = parent;
  buffers.queue.push(label, cost + estimateRemainingCost(search, buffers.network.arcHeads[arc]!));
  return label;
}

function getState({ weights, buffers }: Search, arc: number): number {
  return weights.turns ? arc : buffers.network.arcHeads[arc]!;
}

function estimateRemainingCost({ goal, buffers, weights }: Search, vertex: number): number {
  if (!goal) return 0;
  const { vertexCoordinates } = buffers.network;
  const north = (vertexCoordinates[2 * vertex]! - goal.lat) * METERS_PER_DEGREE_LAT;
  const east = (vertexCoordinates[2 * vertex + 1]! - goal.lon) * goal.metersPerDegreeLon;
  return Math.sqrt(north * north + east * east) * weights.minCostPerMeter * HEURISTIC_FACTOR;
}

function getTurnCost(search: Search, parent: number, arc: number): number {
  const { turns } = search.weights;
  if (!turns) return 0;
  if (turns.restrictedEdges[arc >> 1] === 1) {
    const restrictions = search.isReverse ? turns.reverseRestrictions : turns.forwardRestrictions;
    for (const precedingArcs of restrictions.get(arc) ?? []) {
      if (endsWithArcs(search, parent, precedingArcs)) return Infinity;
    }
  }
  const { arcBearings } = search.buffers.network;
  const incomingBearing = arcBearings[search.labelArcs[parent]! ^ 1]! + 128;
  return turns.costsByAngle[(arcBearings[arc]! - incomingBearing) & 255]!;
}

function updateGoalArrival(search: Search, link: StreetLink): void {
  search.goalArrival = selectCheaper(search.goalArrival, findArrival(search, link));
}

/** Returns the cheapest path that `search` has found to `link`. */
export function findArrival(search: Search, link: StreetLink): Arrival | null {
  const { network, stateLabels } = search.buffers;
  const { arcOffsets, outgoingArcs, arcHeads } = network;
  const sourceIndex = search.sources.findIndex((source) => source.edge === link.edge);
  let best: Arrival | null = null;
  for (let arc = 2 * link.edge; arc <= 2 * link.edge + 1; arc++) {
    if (sourceIndex >= 0) best = selectCheaper(best, extendToLink(search, ~sourceIndex, arc, link));
    const tail = arcHeads[arc ^ 1]!;
    for (let offset = arcOffsets[tail]!; offset < arcOffsets[tail + 1]!; offset++) {
      const parent = stateLabels[getState(search, outgoingArcs[offset]! ^ 1)]!;
      if (parent !== NO_LABEL) best = selectCheaper(best, extendToLink(search, parent, arc, link));
    }
  }
  return best;
}

/** Extends a label or a source along `arc` to `link`. The offsets of links are walked. */
function extendToLink(
  search: Search,
  parent: number,
  arc: number,
  link: StreetLink,
): Arrival | null {
  const { buffers, weights } = search;
  const source = parent < 0 ? search.sources[~parent] : undefined;
  const arcShare = getArcFraction(link, arc) - (source ? getArcFraction(source, arc) : 0);
  const paidArc = search.isReverse ? arc ^ 1 : arc;
  if (arcShare < 0 || weights.arcCosts[paidArc] === Infinity) return null;

  const offsetMeters = link.offsetMeters + (source?.offsetMeters ?? 0);
  const offsetSeconds = offsetMeters / WALK_SPEED_METERS_PER_SECOND;
  let cost = offsetSeconds + arcShare * weights.arcCosts[paidArc]!;
  let durationSeconds = offsetSeconds + arcShare * weights.arcDurationsSeconds[paidArc]!;
  let distanceMeters = offsetMeters + arcShare * buffers.network.edgeLengthsMeters[link.edge]!;
  if (!source) {
    cost += buffers.stateCosts[buffers.labelStates[parent]!]! + getTurnCost(search, parent, arc);
    durationSeconds += buffers.labelDurations[parent]!;
    distanceMeters += buffers.labelDistances[parent]!;
  }
  if (cost === Infinity || durationSeconds > search.maxDurationSeconds) return null;
  return { link, parent, arc, cost, durationSeconds, distanceMeters };
}

function getArcFraction(link: StreetLink, arc: number): number {
  return arc & 1 ? 1 - link.fraction : link.fraction;
}

function selectCheaper(left: Arrival | null, right: Arrival | null): Arrival | null {
  return !left || (right && right.cost < left.cost) ? right : left;
}
