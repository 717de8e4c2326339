import { getDistanceMeters } from '../geo.ts';
import type { LatLon } from '../geo.ts';
import { findArrival } from './arrivals.ts';
import { orderEnds, type Direction, type Ends } from './search-direction.ts';
import { buildSteps } from './directions.ts';
import { getArcPathPoints, joinPaths } from './edge-geometry.ts';
import type { StreetLink } from './edge-geometry.ts';
import { runSearch } from './graph-search.ts';
import { createLinkFinder } from './link-finder.ts';
import type { RoadSpeeds } from './road-speeds.ts';
import { createSearchBuffers } from './search-state.ts';
import type { Search, SearchBuffers } from './search-state.ts';
import { getArcPath } from './search-tree.ts';
import type { Arrival, SearchTree } from './search-tree.ts';
import { createCrossingCounter } from './segment-set.ts';
import { createSpatialIndex } from './spatial-index.ts';
import { findStraightWalk } from './straight-walk.ts';
import type { StreetGraph, StreetProfile, Weights } from './street-graph.ts';
import type { StreetPath } from './street-path.ts';
import { linkEndpoint, linkTargets } from './street-targets.ts';
import type { LinkContext, LinkedPoint, StreetTargets } from './street-targets.ts';

interface PathQuery {
  from: LatLon;
  to: LatLon;
  profile: StreetProfile;
  maxDurationSeconds?: number;
  /** Affects the car profile only. */
  roadSpeeds?: RoadSpeeds | null;
}

interface TargetQuery {
  point: LatLon;
  direction: Direction;
  maxDurationSeconds: number;
  roadSpeeds?: RoadSpeeds | null;
}

export interface ReachedTarget {
  targetIndex: number;
  durationSeconds: number;
  distanceMeters: number;
}

/** The result of a bounded search. It stays valid while the router runs other searches. */
export interface TargetSearch {
  reachedTargets: ReachedTarget[];
  getPath: (targetIndex: number) => StreetPath;
}

export interface StreetRouter {
  linkPoint: (point: LatLon, profile: StreetProfile) => StreetLink | null;
  linkTargets: (points: readonly LatLon[], profile: StreetProfile) => StreetTargets;
  findPath: (query: PathQuery) => StreetPath | null;
  searchTargets: (query: TargetQuery & { targets: StreetTargets }) => TargetSearch;
  /** Serves one or more target sets of the same profile with a single search. */
  searchTargetSets: (query: TargetQuery, targetSets: StreetTargets[]) => TargetSearch[];
}

interface RouterContext extends LinkContext {
  buffers: SearchBuffers;
}

export function createStreetRouter(graph: StreetGraph): StreetRouter {
  const context: RouterContext = {
    graph,
    findLinks: createLinkFinder(graph.network),
    buffers: createSearchBuffers(graph.network),
    countRiverCrossings: createCrossingCounter(graph.rivers),
  };
  return {
    linkPoint: (point, profile) => linkEndpoint(context, point, profile).link,
    linkTargets: (points, profile) => linkTargets(context, points, profile),
    findPath: (query) => findPath(context, query),
    searchTargets: (query) => searchTargetSets(context, query, [query.targets])[0]!,
    searchTargetSets: (query, targetSets) => searchTargetSets(context, query, targetSets),
  };
}

function findPath(context: RouterContext, query: PathQuery): StreetPath | null {
  const { profile, maxDurationSeconds = Infinity } = query;
  const rangeMeters = maxDurationSeconds * context.graph.weights[profile].maxSpeedMetersPerSecond;
  if (getDistanceMeters(query.from, query.to) > rangeMeters) return null;

  const from = linkEndpoint(context, query.from, profile);
  const to = linkEndpoint(context, query.to, profile);
  const straightWalk = isWalkProfile(profile)
    ? findStraightWalk(from, to, context.countRiverCrossings)
    : null;
  if (straightWalk) return straightWalk.durationSeconds <= maxDurationSeconds ? straightWalk : null;
  if (!from.link || !to.link) return null;
  const { edgeComponents } = context.graph;
  if (edgeComponents[from.link.edge] !== edgeComponents[to.link.edge]) return null;

  const search = runSearch(context.buffers, {
    weights: getWeights(context.graph, profile, query.roadSpeeds),
    sources: [from.link],
    maxDurationSeconds,
    goals: [to.link],
  });
  return search.goalArrival && buildPath(context.graph, search, search.goalArrival, { from, to });
}

function searchTargetSets(
  context: RouterContext,
  query: TargetQuery,
  targetSets: StreetTargets[],
): TargetSearch[] {
  const { profile } = targetSets[0]!;
  const point = linkEndpoint(context, query.point, profile);
  const search = runSearch(context.buffers, {
    weights: getWeights(context.graph, profile, query.roadSpeeds),
    sources: point.link ? [point.link] : [],
    isReverse: query.direction === 'reverse',
    maxDurationSeconds: query.maxDurationSeconds,
  });
  const tree = copyTree(search);
  return targetSets.map((targets) => collectTargets(context, { point, search, tree }, targets));
}

function collectTargets(
  context: RouterContext,
  { point, search, tree }: { point: LinkedPoint; search: Search; tree: SearchTree },
  targets: StreetTargets,
): TargetSearch {
  const { maxDurationSeconds } = search;
  const direction = search.isReverse ? 'reverse' : 'forward';
  const reachedTargets: ReachedTarget[] = [];
  const results = new Map<number, StreetPath | Arrival>();
  const rangeMeters = maxDurationSeconds * search.weights.maxSpeedMetersPerSecond;
  for (const targetIndex of createSpatialIndex(targets.pointIndexData).findItems(
    point,
    rangeMeters,
  )) {
    const target = targets.points[targetIndex]!;
    const { from, to } = orderEnds(direction, point, target);
    const straightWalk = isWalkProfile(targets.profile)
      ? findStraightWalk(from, to, context.countRiverCrossings)
      : null;
    const result = straightWalk ?? (target.link && findArrival(search, target.link));
    if (!result || result.durationSeconds > maxDurationSeconds) continue;
    results.set(targetIndex, result);
    reachedTargets.push({
      targetIndex,
      durationSeconds: Math.round(result.durationSeconds),
      distanceMeters: Math.round(result.distanceMeters),
    });
  }

  return {
    reachedTargets,
    getPath(targetIndex) {
      const result = results.get(targetIndex);
      if (!result) throw new RangeError(`targetIndex=${targetIndex} was not reached`);
      if ('geometry' in result) return result;
      const ends = orderEnds(direction, point, targets.points[targetIndex]!);
      return buildPath(context.graph, tree, result, ends);
    },
  };
}

function isWalkProfile(profile: StreetProfile): boolean {
  return profile === 'walk' || profile === 'stepFree';
}

function getWeights(
  graph: StreetGraph,
  profile: StreetProfile,
  roadSpeeds?: RoadSpeeds | null,
): Weights {
  const weights = graph.weights[profile];
  return profile === 'car' && roadSpeeds ? { ...weights, ...roadSpeeds } : weights;
}

function copyTree({ sources, isReverse, buffers }: Search): SearchTree {
  return {
    sources,
    isReverse,
    labelArcs: buffers.labelArcs.slice(0, buffers.labelCount),
    labelParents: buffers.labelParents.slice(0, buffers.labelCount),
  };
}

function buildPath(
  graph: StreetGraph,
  tree: SearchTree,
  arrival: Arrival,
  { from, to }: Ends<LatLon>,
): StreetPath {
  const arcPath = getArcPath(tree, arrival);
  const arcPoints = getArcPathPoints(graph.network, arcPath);
  const steps = buildSteps(graph, arcPath.arcs, arcPoints);
  steps[0]!.distanceMeters += Math.round(arcPath.start.offsetMeters);
  steps.at(-1)!.distanceMeters += Math.round(arcPath.end.offsetMeters);
  return {
    durationSeconds: Math.round(arrival.durationSeconds),
    distanceMeters: Math.round(arrival.distanceMeters),
    geometry: joinPaths([
      [{ lat: from.lat, lon: from.lon }],
      ...arcPoints,
      [{ lat: to.lat, lon: to.lon }],
    ]),
    steps,
    isApproximate: false,
  };
}
