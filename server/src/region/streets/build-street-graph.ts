import { buildSegmentSet } from '../../routing/streets/segment-set.ts';
import { WAY_TYPES } from '../../routing/streets/street-graph.ts';
import type { StreetGraph, WayType, Weights } from '../../routing/streets/street-graph.ts';
import { createExtractBuilder } from '../osm/extract-builder.ts';
import { getWayPaths } from '../osm/osm-extract.ts';
import type { OsmExtract, OsmTags, OsmWay } from '../osm/osm-extract.ts';
import { getSpeedLimitKph, isAffirmative, isRoundabout } from '../osm/way-tags.ts';
import { buildNetwork } from './build-network.ts';
import type { SourceNetwork } from './build-network.ts';
import { buildWeights } from './build-weights.ts';
import { findLargeComponents, labelWeakComponents } from './components.ts';
import { buildEdgeNames } from './edge-names.ts';
import { computePotentials } from './landmarks.ts';
import { bikeRules } from './profiles/bike-rules.ts';
import { carRules } from './profiles/motor-rules.ts';
import type { ProfileRules } from './profiles/profile-rules.ts';
import { stepFreeRules, walkRules } from './profiles/walk-rules.ts';

/** Builds the graph of all street profiles. A region without an extract gets an empty graph. */
export function buildStreetGraph(osm: OsmExtract | null): StreetGraph {
  const extract = osm ?? createExtractBuilder().buildExtract();
  const source = buildNetwork(extract, [walkRules, bikeRules, carRules]);
  const { network, edges } = source;
  return {
    network,
    weights: {
      walk: buildProfile(source, walkRules),
      stepFree: buildProfile(source, stepFreeRules),
      bike: buildProfile(source, bikeRules),
      car: buildProfile(source, carRules),
    },
    edgeComponents: labelWeakComponents(network),
    edgeWayIds: Float64Array.from(edges, ({ way }) => way.id),
    edgeWayTypes: Uint8Array.from(edges, ({ way }) => WAY_TYPES.indexOf(getWayType(way.tags))),
    ...buildEdgeNames(source),
    rivers: buildSegmentSet(
      extract.ways.filter(isOpenRiver).flatMap((way) => getWayPaths(extract, way)),
    ),
  };
}

function buildProfile(source: SourceNetwork, rules: ProfileRules): Weights {
  const weights = buildWeights(source, rules);
  const components = findLargeComponents(source.network, weights);
  const linkableEdges = new Uint8Array(source.edges.length);
  for (const edge of components.flat()) linkableEdges[edge] = weights.linkableEdges[edge]!;
  const potentials = computePotentials(source.network, weights, components);
  return { ...weights, linkableEdges, potentials };
}

function isOpenRiver({ tags }: OsmWay): boolean {
  return tags.waterway === 'river' && !isAffirmative(tags.tunnel);
}

function getWayType(tags: OsmTags): WayType {
  if (tags.highway === 'steps') return 'stairs';
  if (isRoundabout(tags)) return 'roundabout';
  if (getSpeedLimitKph(tags) !== null) return 'street';
  return tags.highway === 'cycleway' || tags.bicycle === 'designated' ? 'cycle_path' : 'footpath';
}
