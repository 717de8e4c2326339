import { WAY_TYPES } from '../../routing/streets/street-graph.ts';
import type { StreetGraph, WayType, Weights } from '../../routing/streets/street-graph.ts';
import { createExtractBuilder } from '../osm/extract-builder.ts';
import type { OsmExtract, OsmTags } from '../osm/osm-extract.ts';
import { getSpeedLimitKph, isRoundabout } from '../osm/way-tags.ts';
import { buildNetwork } from './build-network.ts';
import { buildWeights } from './build-weights.ts';
import { unlinkSmallComponents } from './components.ts';
import { buildEdgeNames } from './edge-names.ts';
import { bikeRules } from './profiles/bike-rules.ts';
import { carRules } from './profiles/motor-rules.ts';
import type { ProfileRules } from './profiles/profile-rules.ts';
import { stepFreeRules, walkRules } from './profiles/walk-rules.ts';

/** Builds the graph of all street profiles. A region without an extract gets an empty graph. */
export function buildStreetGraph(osm: OsmExtract | null): StreetGraph {
  const extract = osm ?? createExtractBuilder().buildExtract();
  const source = buildNetwork(extract, [walkRules, bikeRules, carRules]);
  const { network, edges } = source;
  const buildProfile = (rules: ProfileRules): Weights =>
    unlinkSmallComponents(network, buildWeights(source, rules));
  return {
    network,
    weights: {
      walk: buildProfile(walkRules),
      stepFree: buildProfile(stepFreeRules),
      bike: buildProfile(bikeRules),
      car: buildProfile(carRules),
    },
    edgeWayIds: Float64Array.from(edges, ({ way }) => way.id),
    edgeWayTypes: Uint8Array.from(edges, ({ way }) => WAY_TYPES.indexOf(getWayType(way.tags))),
    ...buildEdgeNames(source),
  };
}

function getWayType(tags: OsmTags): WayType {
  if (tags.highway === 'steps') return 'stairs';
  if (isRoundabout(tags)) return 'roundabout';
  if (getSpeedLimitKph(tags) !== null) return 'street';
  return tags.highway === 'cycleway' || tags.bicycle === 'designated' ? 'cycle_path' : 'footpath';
}
