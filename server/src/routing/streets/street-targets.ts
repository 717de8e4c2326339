import type { LatLon } from '../geo.ts';
import type { StreetLink } from './edge-geometry.ts';
import type { LinkFinder } from './link-finder.ts';
import type { CrossingCounter } from './segment-set.ts';
import { buildSpatialIndexData } from './spatial-index.ts';
import type { StreetGraph, StreetProfile } from './street-graph.ts';

export interface LinkedPoint extends LatLon {
  profile: StreetProfile;
  /** Null when the profile has no usable edge near the point. */
  link: StreetLink | null;
  /** True when no walkable edge is near the point, whatever the profile. */
  isOutsideExtract: boolean;
}

/** Points linked once for one profile, so that any number of searches can reach them. */
export interface StreetTargets {
  profile: StreetProfile;
  points: LinkedPoint[];
  pointIndexData: Uint8Array;
}

export interface LinkContext {
  graph: StreetGraph;
  findLinks: LinkFinder;
  countRiverCrossings: CrossingCounter;
}

const INITIAL_RADIUS_METERS = 25;
// An endpoint may be in the middle of a park. A stop or station is beside a street, so one that is
// far from every edge is outside the extract.
const ENDPOINT_RADIUS_METERS = 200;
const TARGET_RADIUS_METERS = 100;
// A vehicle may have to wait at the edge of a pedestrian zone.
const VEHICLE_RADIUS_METERS = 400;
// A step-free edge much farther from a stop than its nearest edge lies beyond the stop's stairs.
const STEP_FREE_TOLERANCE_METERS = 25;

/** Links an origin or destination. One of a `StreetTargets`' points keeps the link that it has. */
export function linkEndpoint(
  context: LinkContext,
  point: LatLon | LinkedPoint,
  profile: StreetProfile,
): LinkedPoint {
  return 'link' in point && point.profile === profile
    ? point
    : linkPoint(context, point, profile, false);
}

export function linkTargets(
  context: LinkContext,
  points: readonly LatLon[],
  profile: StreetProfile,
): StreetTargets {
  return {
    profile,
    points: points.map((point) => linkPoint(context, point, profile, true)),
    pointIndexData: buildSpatialIndexData(points.length, (index) => [points[index]!]),
  };
}

function linkPoint(
  context: LinkContext,
  { lat, lon }: LatLon,
  profile: StreetProfile,
  isTarget: boolean,
): LinkedPoint {
  const point = { lat, lon };
  const walkRadius = isTarget ? TARGET_RADIUS_METERS : ENDPOINT_RADIUS_METERS;
  const walkLink = findNearestLink(context, point, 'walk', walkRadius);
  if (!walkLink || profile === 'walk') {
    return { lat, lon, profile, link: walkLink, isOutsideExtract: !walkLink };
  }
  const stepFreeRadius = isTarget ? walkLink.offsetMeters + STEP_FREE_TOLERANCE_METERS : walkRadius;
  const radius = profile === 'stepFree' ? stepFreeRadius : VEHICLE_RADIUS_METERS;
  const link = findNearestLink(context, point, profile, radius);
  return { lat, lon, profile, link, isOutsideExtract: false };
}

function findNearestLink(
  { graph, findLinks, countRiverCrossings }: LinkContext,
  point: LatLon,
  profile: StreetProfile,
  maxRadiusMeters: number,
): StreetLink | null {
  const { linkableEdges } = graph.weights[profile];
  // Most points are beside a street, so a small radius saves projecting onto distant edges.
  for (let radiusMeters = INITIAL_RADIUS_METERS; ; radiusMeters *= 2) {
    const links = findLinks(point, linkableEdges, Math.min(radiusMeters, maxRadiusMeters));
    const sameBankLink = links.find((link) => countRiverCrossings(point, link) % 2 === 0);
    if (sameBankLink || radiusMeters >= maxRadiusMeters) return sameBankLink ?? null;
  }
}
