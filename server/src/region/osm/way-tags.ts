import type { WayDirection } from '../../routing/streets/road-speeds.ts';
import type { OsmTags } from './osm-extract.ts';

const DEFAULT_SPEED_LIMITS_KPH = new Map([
  ['motorway', 120],
  ['motorway_link', 60],
  ['trunk', 90],
  ['trunk_link', 50],
  ['primary', 50],
  ['primary_link', 50],
  ['secondary', 50],
  ['secondary_link', 50],
  ['tertiary', 50],
  ['tertiary_link', 40],
  ['unclassified', 40],
  ['busway', 40],
  ['residential', 30],
  ['road', 30],
  ['living_street', 15],
  ['service', 15],
]);
const KILOMETERS_PER_MILE = 1.609344;

export function isOneOf(value: string | undefined, options: readonly string[]): boolean {
  return value !== undefined && options.includes(value);
}

/** Tests for a tag such as `bridge` or `tunnel`, whose every value but "no" is affirmative. */
export function isAffirmative(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

/** Returns the `highway` value, with a link road in the class of the road that it serves. */
export function getRoadClass(tags: OsmTags): string {
  return tags.highway?.replace(/_link$/, '') ?? '';
}

/** Returns the posted or customary speed limit, or null when the way is not a road. */
export function getSpeedLimitKph(tags: OsmTags): number | null {
  const defaultKph = DEFAULT_SPEED_LIMITS_KPH.get(tags.highway ?? '');
  if (defaultKph === undefined) return null;
  const postedLimit = Number.parseFloat(tags.maxspeed ?? '');
  if (!(postedLimit > 0)) return defaultKph;
  return tags.maxspeed?.endsWith('mph')
    ? Math.round(postedLimit * KILOMETERS_PER_MILE)
    : postedLimit;
}

export function isRoundabout(tags: OsmTags): boolean {
  return isOneOf(tags.junction, ['roundabout', 'circular']);
}

/** Tests the one-way rule. `oneway` overrides the general tag, as `oneway:bicycle` does. */
export function isDirectionAllowed(
  tags: OsmTags,
  direction: WayDirection,
  oneway = tags.oneway,
): boolean {
  if (isOneOf(oneway, ['-1', 'reverse'])) return direction === 'backward';
  const isOneWay =
    oneway === undefined
      ? isRoundabout(tags) || tags.highway === 'motorway'
      : isOneOf(oneway, ['yes', 'true', '1']);
  return !isOneWay || direction === 'forward';
}
