import type { WayDirection } from '../../../routing/streets/road-speeds.ts';
import type { OsmTags } from '../../osm/osm-extract.ts';
import { getRoadClass, isAffirmative, isOneOf } from '../../osm/way-tags.ts';

export interface Traversal {
  speedKph: number;
  /** Multiplies the duration to give the cost. At least 1. */
  costFactor: number;
}

/** How one kind of traveller interprets OSM tags. */
export interface ProfileRules {
  /** Returns null when the way cannot be used in `direction`. */
  getTraversal: (wayTags: OsmTags, direction: WayDirection) => Traversal | null;
  /** Returns Infinity for an impassable node. */
  getNodeDelaySeconds: (nodeTags: OsmTags) => number;
  isLinkable: (wayTags: OsmTags) => boolean;
  /** Absent when turns are free. */
  turns?: {
    /** `angleDegrees` is 0 for straight on and 180 for a U-turn. */
    getCost: (angleDegrees: number) => number;
    /** The transport modes that turn restrictions may name, most specific first. */
    modeKeys: readonly string[];
  };
}

type Access = 'allowed' | 'destination' | 'forbidden';

const FORBIDDEN_VALUES = [
  'no',
  'private',
  'permit',
  'residents',
  'delivery',
  'agricultural',
  'forestry',
  'emergency',
  'military',
  'psv',
  'bus',
];

/** Reads the first of `keys` that is set, so list them most specific first. */
export function getAccess(tags: OsmTags, keys: readonly string[]): Access | undefined {
  const key = keys.find((candidate) => tags[candidate] !== undefined);
  if (key === undefined) return undefined;
  if (isOneOf(tags[key], FORBIDDEN_VALUES)) return 'forbidden';
  return isOneOf(tags[key], ['destination', 'customers', 'restricted']) ? 'destination' : 'allowed';
}

/** Tests for a road that is closed to pedestrians and cyclists unless a tag admits them. */
export function isMotorRoad(tags: OsmTags): boolean {
  const roadClass = getRoadClass(tags);
  const isExpressway =
    roadClass === 'trunk' &&
    tags.oneway === 'yes' &&
    !(Number.parseFloat(tags.maxspeed ?? '') <= 50);
  return roadClass === 'motorway' || tags.motorroad === 'yes' || isExpressway;
}

/** Tests whether a pedestrian who stands beside the way can step onto it. */
export function isAtStreetLevel(tags: OsmTags): boolean {
  return (
    !isMotorRoad(tags) &&
    !isAffirmative(tags.tunnel) &&
    !(Number.parseFloat(tags.level ?? '') < 0) &&
    !isOneOf(tags.highway, ['steps', 'elevator'])
  );
}
