import type { WayDirection } from '../../../routing/streets/road-speeds.ts';
import type { OsmTags } from '../../osm/osm-extract.ts';
import { getRoadClass, getSpeedLimitKph, isDirectionAllowed, isOneOf } from '../../osm/way-tags.ts';
import { getAccess, isAtStreetLevel, isMotorRoad } from './profile-rules.ts';
import type { ProfileRules, Traversal } from './profile-rules.ts';
import { stepFreeRules, WALK_SPEED_KPH } from './walk-rules.ts';

// A shared bike is heavy.
const RIDING_SPEED_KPH = 16;
const TRAFFIC_SIGNAL_DELAY_SECONDS = 8;

const CYCLE_PATH: Traversal = { speedKph: RIDING_SPEED_KPH, costFactor: 1 };
const CYCLE_LANE: Traversal = { speedKph: RIDING_SPEED_KPH, costFactor: 1.1 };
const SHARED_PATH: Traversal = { speedKph: 12, costFactor: 1.15 };
const DISMOUNTED: Traversal = { speedKph: WALK_SPEED_KPH, costFactor: 1.5 };
const QUIET_STREET_COST_FACTOR = 1.25;
const ROAD_COST_FACTORS = new Map([
  ['trunk', 2.5],
  ['primary', 1.6],
  ['secondary', 1.45],
  ['tertiary', 1.3],
  ['service', 1.45],
]);

const MODE_KEYS = ['bicycle', 'vehicle'];
const CYCLEWAY_KEYS = ['cycleway', 'cycleway:both', 'cycleway:left', 'cycleway:right'];
const LANE_VALUES = ['lane', 'track', 'share_busway', 'opposite_lane', 'opposite_track'];

function hasContraflowLane(tags: OsmTags): boolean {
  return CYCLEWAY_KEYS.some(
    (key) => isOneOf(tags[`${key}:oneway`], ['-1', 'no']) || tags[key]?.startsWith('opposite'),
  );
}

function isRidingDirection(tags: OsmTags, direction: WayDirection): boolean {
  const oneway = tags['oneway:bicycle'] ?? (hasContraflowLane(tags) ? 'no' : tags.oneway);
  return isDirectionAllowed(tags, direction, oneway);
}

function getRidingTraversal(tags: OsmTags): Traversal | null {
  if (tags.bicycle === 'dismount' || getAccess(tags, [...MODE_KEYS, 'access']) === 'forbidden') {
    return null;
  }
  const isSigned = tags.bicycle !== undefined;
  if (tags.highway === 'cycleway') return CYCLE_PATH;
  if (
    isOneOf(tags.highway, ['path', 'track', 'pedestrian']) ||
    (tags.highway === 'footway' && isSigned)
  ) {
    return tags.bicycle === 'designated' ? CYCLE_PATH : SHARED_PATH;
  }
  if (getSpeedLimitKph(tags) === null || tags.bicycle === 'use_sidepath') return null;
  if ((isMotorRoad(tags) || tags.highway === 'busway') && !isSigned) return null;
  if (CYCLEWAY_KEYS.some((key) => isOneOf(tags[key], LANE_VALUES))) return CYCLE_LANE;
  const costFactor = ROAD_COST_FACTORS.get(getRoadClass(tags)) ?? QUIET_STREET_COST_FACTOR;
  return { speedKph: RIDING_SPEED_KPH, costFactor };
}

export const bikeRules: ProfileRules = {
  getTraversal(tags, direction) {
    const riding = getRidingTraversal(tags);
    if (riding) return isRidingDirection(tags, direction) ? riding : null;
    // Many docks stand on a pavement, which the rider crosses on foot.
    const isFootpath = getSpeedLimitKph(tags) === null;
    return isFootpath && stepFreeRules.getTraversal(tags, direction) ? DISMOUNTED : null;
  },
  getNodeDelaySeconds(tags) {
    if (tags.highway === 'traffic_signals') return TRAFFIC_SIGNAL_DELAY_SECONDS;
    return getAccess(tags, ['bicycle']) === 'allowed' ? 0 : stepFreeRules.getNodeDelaySeconds(tags);
  },
  isLinkable: isAtStreetLevel,
};
