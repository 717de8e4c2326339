import { isDirectionAllowed, isOneOf } from '../../osm/way-tags.ts';
import type { ProfileRules } from './profile-rules.ts';

const SPEED_KPH = 40;
const SECONDARY_TRACK_COST_FACTOR = 1.5;
// A sharper turn is a reversal at a switch, or a change of track at a flat crossing.
const MAX_TURN_DEGREES = 60;

/** Creates the rules for tracing a line along the ways whose `railway` tag is in `railwayTypes`. */
export function createTrackRules(railwayTypes: readonly string[]): ProfileRules {
  return {
    getTraversal(tags, direction) {
      if (!isOneOf(tags.railway, railwayTypes)) return null;
      const isUsualTrack = tags.service === undefined && isDirectionAllowed(tags, direction);
      return { speedKph: SPEED_KPH, costFactor: isUsualTrack ? 1 : SECONDARY_TRACK_COST_FACTOR };
    },
    getNodeDelaySeconds: () => 0,
    isLinkable: (tags) => tags.service !== 'yard',
    turns: {
      getCost: (angleDegrees) => (angleDegrees > MAX_TURN_DEGREES ? Infinity : 0),
      modeKeys: [],
    },
  };
}
