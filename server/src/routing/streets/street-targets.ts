import type { LatLon } from '../geo.ts';
import type { PointLinker } from './point-linker.ts';
import { buildSpatialIndexData } from './spatial-index.ts';
import type { LinkedPoint } from './straight-walk.ts';
import type { StreetGraph, StreetProfile } from './street-graph.ts';

/** Points linked once for one profile, so that any number of searches can reach them. */
export interface StreetTargets {
  profile: StreetProfile;
  points: LinkedPoint[];
  pointIndexData: Uint8Array;
}

export interface LinkContext {
  graph: StreetGraph;
  linker: PointLinker;
}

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
  return 'link' in point ? point : linkPoint(context, point, profile, false);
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
  { graph, linker }: LinkContext,
  { lat, lon }: LatLon,
  profile: StreetProfile,
  isTarget: boolean,
): LinkedPoint {
  const point = { lat, lon };
  const walkRadius = isTarget ? TARGET_RADIUS_METERS : ENDPOINT_RADIUS_METERS;
  const walkLink = linker.findNearestLink(point, graph.weights.walk.linkableEdges, walkRadius);
  if (!walkLink || profile === 'walk') {
    return { lat, lon, link: walkLink, isOutsideExtract: !walkLink };
  }
  const stepFreeRadius = isTarget ? walkLink.offsetMeters + STEP_FREE_TOLERANCE_METERS : walkRadius;
  const radius = profile === 'stepFree' ? stepFreeRadius : VEHICLE_RADIUS_METERS;
  const link = linker.findNearestLink(point, graph.weights[profile].linkableEdges, radius);
  return { lat, lon, link, isOutsideExtract: false };
}
