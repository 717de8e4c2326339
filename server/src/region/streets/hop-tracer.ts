import { getDistanceMeters } from '../../routing/geo.ts';
import type { LatLon } from '../../routing/geo.ts';
import {
  getArcPathPoints,
  getEdgePoints,
  joinPaths,
  projectOntoEdge,
} from '../../routing/streets/edge-geometry.ts';
import type { StreetLink } from '../../routing/streets/edge-geometry.ts';
import { findArrival } from '../../routing/streets/arrivals.ts';
import { runSearch } from '../../routing/streets/graph-search.ts';
import { createLinkFinder } from '../../routing/streets/link-finder.ts';
import { createSearchBuffers } from '../../routing/streets/search-state.ts';
import type { Search, SearchBuffers } from '../../routing/streets/search-state.ts';
import { getArcPath } from '../../routing/streets/search-tree.ts';
import type { Arrival } from '../../routing/streets/search-tree.ts';
import type { Network, Weights } from '../../routing/streets/street-graph.ts';
import type { OsmExtract } from '../osm/osm-extract.ts';
import { buildNetwork } from './build-network.ts';
import { buildWeights } from './build-weights.ts';
import type { ProfileRules } from './profiles/profile-rules.ts';

export interface TraceSettings {
  rules: ProfileRules;
  linkRadiusMeters: number;
  /** Track ends only where the extract cuts it, so a partial hop must follow it that far. */
  isTrack: boolean;
}

export type HopTracer = (from: LatLon, to: LatLon) => LatLon[];

interface TraceContext {
  buffers: SearchBuffers;
  weights: Weights;
  isTrack: boolean;
}

/** A stop with all nearby edges, since the nearest may be the opposite carriageway or track. */
interface HopEnd {
  point: LatLon;
  links: StreetLink[];
}

// A longer path goes round a gap in the extract, and is not the vehicle's route.
const MAX_DETOUR_FACTOR = 2.5;
const DETOUR_ALLOWANCE_METERS = 700;
// How many metres along the network are worth one metre less of straight line.
const STRAIGHT_LINE_PENALTY = 2;
const MIN_SPEED_METERS_PER_SECOND = 4;

export function createHopTracer(osm: OsmExtract, settings: TraceSettings): HopTracer {
  const source = buildNetwork(osm, [settings.rules]);
  const weights = buildWeights(source, settings.rules);
  const context = {
    buffers: createSearchBuffers(source.network),
    weights,
    isTrack: settings.isTrack,
  };
  const findLinks = createLinkFinder(source.network);
  const linkStop = (point: LatLon): HopEnd => ({
    point,
    links: findLinks(point, weights.linkableEdges, settings.linkRadiusMeters),
  });

  return (fromPoint, toPoint) => {
    const from = linkStop(fromPoint);
    const to = linkStop(toPoint);
    const wholeHop = traceWholeHop(context, from, to);
    if (wholeHop) return wholeHop;
    const departure = tracePartialHop(context, from, toPoint, false);
    return joinPaths([departure, tracePartialHop(context, to, departure.at(-1)!, true)]);
  };
}

function traceWholeHop(
  { buffers, weights }: TraceContext,
  from: HopEnd,
  to: HopEnd,
): LatLon[] | null {
  if (from.links.length === 0 || to.links.length === 0) return null;
  const search = runSearch(buffers, { weights, sources: from.links, goals: to.links });
  const straightMeters = getDistanceMeters(from.point, to.point);
  const maxMeters = straightMeters * MAX_DETOUR_FACTOR + DETOUR_ALLOWANCE_METERS;
  const arrival = search.goalArrival;
  return arrival && arrival.distanceMeters <= maxMeters ? getPoints(search, arrival) : null;
}

/**
 * Follows the network from `end` towards `otherEnd` until it leaves the extract, so that a train to
 * a distant city leaves town on its tracks. The points are in travel order.
 */
function tracePartialHop(
  { buffers, weights, isTrack }: TraceContext,
  end: HopEnd,
  otherEnd: LatLon,
  isReverse: boolean,
): LatLon[] {
  const { network, labelArcs, labelDistances } = buffers;
  let bestScore = getDistanceMeters(end.point, otherEnd) * STRAIGHT_LINE_PENALTY;
  const maxDurationSeconds = bestScore / MIN_SPEED_METERS_PER_SECOND;
  const search = runSearch(buffers, { weights, sources: end.links, isReverse, maxDurationSeconds });
  let exit: StreetLink | null = null;
  for (let label = 0; label < buffers.labelCount; label++) {
    const arc = labelArcs[label]!;
    if (isTrack && !isDeadEnd(network, arc)) continue;
    const vertex = getEdgePoints(network, arc >> 1).at(arc & 1 ? 0 : -1)!;
    const score =
      labelDistances[label]! + getDistanceMeters(vertex, otherEnd) * STRAIGHT_LINE_PENALTY;
    if (score < bestScore) {
      bestScore = score;
      exit = projectOntoEdge(network, arc >> 1, vertex);
    }
  }
  const arrival = exit && findArrival(search, exit);
  return arrival ? getPoints(search, arrival) : [end.point];
}

function isDeadEnd({ arcHeads, arcOffsets }: Network, arc: number): boolean {
  const vertex = arcHeads[arc]!;
  return arcOffsets[vertex + 1]! - arcOffsets[vertex]! === 1;
}

function getPoints(search: Search, arrival: Arrival): LatLon[] {
  return joinPaths(getArcPathPoints(search.buffers.network, getArcPath(search, arrival)));
}
