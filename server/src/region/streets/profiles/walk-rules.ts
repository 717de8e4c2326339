import { WALK_SPEED_METERS_PER_SECOND } from '../../../routing/streets/street-graph.ts';
import type { OsmTags } from '../../osm/osm-extract.ts';
import { getSpeedLimitKph, isOneOf } from '../../osm/way-tags.ts';
import { getAccess, isAtStreetLevel, isMotorRoad } from './profile-rules.ts';
import type { ProfileRules } from './profile-rules.ts';

export const WALK_SPEED_KPH = WALK_SPEED_METERS_PER_SECOND * 3.6;
const STAIRS_SPEED_KPH = WALK_SPEED_KPH / 2;
const ELEVATOR_DELAY_SECONDS = 45;

const ACCESS_KEYS = ['foot', 'access'];
const PATH_HIGHWAYS = [
  'footway',
  'pedestrian',
  'path',
  'steps',
  'track',
  'cycleway',
  'bridleway',
  'corridor',
  'platform',
  'elevator',
];
const SOLID_BARRIERS = ['fence', 'wall', 'hedge'];
const STEPPED_BARRIERS = ['stile', 'turnstile', 'full-height_turnstile', 'kissing_gate'];

function isWalkable(tags: OsmTags): boolean {
  if (getAccess(tags, ACCESS_KEYS) === 'forbidden') return false;
  if (isMotorRoad(tags) || tags.highway === 'busway') {
    return tags.foot !== undefined || isOneOf(tags.sidewalk, ['both', 'left', 'right', 'yes']);
  }
  return (
    getSpeedLimitKph(tags) !== null ||
    isOneOf(tags.highway, PATH_HIGHWAYS) ||
    tags.railway === 'platform'
  );
}

function isStepFree(tags: OsmTags): boolean {
  if (tags.highway === 'steps') return false;
  return tags.wheelchair === 'yes' || !isOneOf(tags.barrier, STEPPED_BARRIERS);
}

export const walkRules: ProfileRules = {
  getTraversal(tags) {
    if (!isWalkable(tags)) return null;
    return {
      speedKph: tags.highway === 'steps' ? STAIRS_SPEED_KPH : WALK_SPEED_KPH,
      costFactor: 1,
    };
  },
  getNodeDelaySeconds(tags) {
    if (tags.highway === 'elevator') return ELEVATOR_DELAY_SECONDS;
    if (tags.barrier === undefined) return 0;
    // A bollard or lift gate with `access=private` stops vehicles only.
    const keys = isOneOf(tags.barrier, ['bollard', 'lift_gate', 'block']) ? ['foot'] : ACCESS_KEYS;
    const access = getAccess(tags, keys);
    const isBlocked = access ? access === 'forbidden' : isOneOf(tags.barrier, SOLID_BARRIERS);
    return isBlocked ? Infinity : 0;
  },
  isLinkable: isAtStreetLevel,
};

export const stepFreeRules: ProfileRules = {
  getTraversal: (tags, direction) =>
    isStepFree(tags) && tags.wheelchair !== 'no' ? walkRules.getTraversal(tags, direction) : null,
  getNodeDelaySeconds: (tags) =>
    isStepFree(tags) ? walkRules.getNodeDelaySeconds(tags) : Infinity,
  isLinkable: isAtStreetLevel,
};
