import type { StreetLink } from './edge-geometry.ts';
import { getState, NO_LABEL } from './search-state.ts';
import type { Search } from './search-state.ts';
import { endsWithArcs } from './search-tree.ts';
import type { Arrival } from './search-tree.ts';
import { WALK_SPEED_METERS_PER_SECOND } from './street-graph.ts';
import type { TurnRules } from './street-graph.ts';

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
      // Without turn rules, all arcs into a vertex share one label.
      if (!search.weights.turns) break;
    }
  }
  return best;
}

/** Extends a label or a source along `arc` to `link`. The offsets of links are walked. */
export function extendToLink(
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

/** Returns the cost of entering `arc` from the path of label `parent`. */
export function getTurnCost(search: Search, parent: number, arc: number): number {
  const { turns } = search.weights;
  if (!turns) return 0;
  if (turns.restrictedEdges[arc >> 1] === 1 && isRestricted(search, turns, parent, arc))
    return Infinity;
  const { arcBearings } = search.buffers.network;
  const incomingBearing = arcBearings[search.labelArcs[parent]! ^ 1]! + 128;
  return turns.costsByAngle[(arcBearings[arc]! - incomingBearing) & 255]!;
}

export function selectCheaper(left: Arrival | null, right: Arrival | null): Arrival | null {
  return !left || (right && right.cost < left.cost) ? right : left;
}

function isRestricted(search: Search, turns: TurnRules, parent: number, arc: number): boolean {
  const restrictions = search.isReverse ? turns.reverseRestrictions : turns.forwardRestrictions;
  return restrictions.get(arc)?.some((arcs) => endsWithArcs(search, parent, arcs)) ?? false;
}

function getArcFraction(link: StreetLink, arc: number): number {
  return arc & 1 ? 1 - link.fraction : link.fraction;
}
