import type { OsmTags } from '../../osm/osm-extract.ts';
import { getRoadClass, getSpeedLimitKph, isDirectionAllowed, isOneOf } from '../../osm/way-tags.ts';
import { getAccess, isAtStreetLevel } from './profile-rules.ts';
import type { ProfileRules, Traversal } from './profile-rules.ts';

const CAR_MODE_KEYS = ['motorcar', 'motor_vehicle', 'vehicle'];
const CAR_ACCESS_KEYS = [...CAR_MODE_KEYS, 'access'];
const BUS_MODE_KEYS = ['bus', 'psv'];
const BUS_ACCESS_KEYS = [...BUS_MODE_KEYS, 'motor_vehicle', 'vehicle', 'access'];
const BUS_CONTRAFLOW_KEYS = ['lanes:bus:backward', 'lanes:psv:backward'];
const BUSWAY_KEYS = ['busway', 'busway:left', 'busway:right'];
const OPENABLE_BARRIERS = [
  'gate',
  'lift_gate',
  'swing_gate',
  'toll_booth',
  'border_control',
  'cattle_grid',
  'height_restrictor',
  'entrance',
  'kerb',
];

// Junctions, crossings and parking keep traffic below the limit, and more so in town.
const MAX_URBAN_LIMIT_KPH = 50;
const URBAN_SPEED_RATIO = 0.75;
const OPEN_ROAD_SPEED_RATIO = 0.9;
const TRAFFIC_SIGNAL_DELAY_SECONDS = 8;
const RESTRICTED_ACCESS_COST_FACTOR = 3;
const ROAD_COST_FACTORS = new Map([
  // A long way round by a ring road must save more than a minute or two.
  ['trunk', 1.2],
  ['secondary', 1.1],
  ['tertiary', 1.25],
  ['unclassified', 1.4],
  ['residential', 1.5],
  ['living_street', 1.5],
  ['service', 1.5],
]);
const RIGHT_ANGLE_TURN_COST = 8;
const U_TURN_COST = 90;
const MIN_U_TURN_DEGREES = 160;

function getRoadTraversal(tags: OsmTags, isRestricted: boolean): Traversal | null {
  const limitKph = getSpeedLimitKph(tags);
  if (limitKph === null || tags.area === 'yes') return null;
  const speedRatio = limitKph > MAX_URBAN_LIMIT_KPH ? OPEN_ROAD_SPEED_RATIO : URBAN_SPEED_RATIO;
  const roadFactor = ROAD_COST_FACTORS.get(getRoadClass(tags)) ?? 1;
  return {
    speedKph: limitKph * speedRatio,
    costFactor: roadFactor * (isRestricted ? RESTRICTED_ACCESS_COST_FACTOR : 1),
  };
}

function getTurnCost(angleDegrees: number): number {
  if (angleDegrees >= MIN_U_TURN_DEGREES) return U_TURN_COST;
  return RIGHT_ANGLE_TURN_COST * (angleDegrees / 90) ** 2;
}

function hasBusContraflow(tags: OsmTags): boolean {
  return (
    BUS_CONTRAFLOW_KEYS.some((key) => Number(tags[key]) > 0) ||
    BUSWAY_KEYS.some((key) => tags[key] === 'opposite_lane')
  );
}

export const carRules: ProfileRules = {
  getTraversal(tags, direction) {
    const access = getAccess(tags, CAR_ACCESS_KEYS);
    const isReserved = tags.highway === 'busway' || tags.service === 'emergency_access';
    if (access === 'forbidden' || isReserved || !isDirectionAllowed(tags, direction)) return null;
    return getRoadTraversal(tags, access === 'destination');
  },
  getNodeDelaySeconds(tags) {
    if (tags.highway === 'traffic_signals') return TRAFFIC_SIGNAL_DELAY_SECONDS;
    if (tags.barrier === undefined) return 0;
    const access = getAccess(tags, CAR_ACCESS_KEYS);
    const isPassable = access ? access !== 'forbidden' : isOneOf(tags.barrier, OPENABLE_BARRIERS);
    return isPassable ? 0 : Infinity;
  },
  isLinkable: isAtStreetLevel,
  turns: { getCost: getTurnCost, modeKeys: CAR_MODE_KEYS },
};

/** The timetable proves that the bus runs, so a restricted road is costly and never forbidden. */
export const busRules: ProfileRules = {
  getTraversal(tags, direction) {
    const oneway =
      tags['oneway:bus'] ?? tags['oneway:psv'] ?? (hasBusContraflow(tags) ? 'no' : tags.oneway);
    if (!isDirectionAllowed(tags, direction, oneway)) return null;
    const isBusRoad =
      getAccess(tags, BUS_MODE_KEYS) === 'allowed' || isOneOf(tags.access, BUS_MODE_KEYS);
    if (
      tags.highway === 'busway' ||
      (isBusRoad && isOneOf(tags.highway, ['service', 'pedestrian']))
    ) {
      return getRoadTraversal({ highway: 'busway' }, false);
    }
    return getRoadTraversal(tags, !isBusRoad && getAccess(tags, BUS_ACCESS_KEYS) === 'forbidden');
  },
  getNodeDelaySeconds: () => 0,
  isLinkable: () => true,
  turns: { getCost: getTurnCost, modeKeys: BUS_MODE_KEYS },
};
