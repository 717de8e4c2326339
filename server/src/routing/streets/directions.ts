import { getBearingDegrees, getDistanceMeters, getPathLengthMeters } from '../geo.ts';
import type { LatLon } from '../geo.ts';
import { WAY_TYPES } from './street-graph.ts';
import type { StreetGraph, WayType } from './street-graph.ts';
import type { Maneuver, StreetStep } from './street-path.ts';

/** Consecutive arcs that one instruction covers. */
interface Section {
  streetName: string | null;
  wayType: WayType;
  distanceMeters: number;
  points: LatLon[];
}

// Shorter sections are crossings and offset junctions, which need no instruction of their own.
const MIN_SECTION_METERS = 25;
// Bearings are measured over this distance, so that a rounded corner does not hide a turn.
const BEARING_BASELINE_METERS = 15;
const MAX_CONTINUE_DEGREES = 25;
const MAX_SLIGHT_TURN_DEGREES = 55;
const MAX_TURN_DEGREES = 165;

/** Builds street-by-street directions. `arcPoints` holds the points travelled along each arc. */
export function buildSteps(
  graph: StreetGraph,
  arcs: readonly number[],
  arcPoints: readonly LatLon[][],
): StreetStep[] {
  const arcSections = arcs.map((arc, position): Section => {
    const points = arcPoints[position]!;
    const isPartial = position === 0 || position === arcs.length - 1;
    const nameIndex = graph.edgeNameIndexes[arc >> 1]!;
    return {
      streetName: nameIndex < 0 ? null : graph.names[nameIndex]!,
      wayType: WAY_TYPES[graph.edgeWayTypes[arc >> 1]!]!,
      distanceMeters: isPartial
        ? getPathLengthMeters(points)
        : graph.network.edgeLengthsMeters[arc >> 1]!,
      points: points.slice(),
    };
  });
  const sections = mergeContinuations(removeShortSections(mergeContinuations(arcSections)));
  return sections.map((section, position) => ({
    maneuver: position === 0 ? 'depart' : getManeuver(sections[position - 1]!, section),
    streetName: section.streetName,
    wayType: section.wayType,
    distanceMeters: Math.round(section.distanceMeters),
    lat: section.points[0]!.lat,
    lon: section.points[0]!.lon,
  }));
}

function mergeContinuations(sections: readonly Section[]): Section[] {
  const merged: Section[] = [];
  for (const section of sections) {
    const previous = merged.at(-1);
    if (previous && isContinuation(previous, section)) {
      previous.distanceMeters += section.distanceMeters;
      previous.points.push(...section.points);
    } else {
      merged.push(section);
    }
  }
  return merged;
}

function isContinuation(previous: Section, next: Section): boolean {
  if (previous.wayType === 'stairs' || next.wayType === 'stairs') {
    return previous.wayType === next.wayType;
  }
  if (previous.streetName !== null || next.streetName !== null) {
    return previous.streetName === next.streetName;
  }
  if (previous.wayType !== next.wayType) return false;
  return (
    next.wayType === 'roundabout' ||
    Math.abs(getTurnDegrees(previous, next)) <= MAX_SLIGHT_TURN_DEGREES
  );
}

/** Removes the short sections, and adds their distance to a neighbour. */
function removeShortSections(sections: readonly Section[]): Section[] {
  const longestMeters = Math.max(...sections.map((section) => section.distanceMeters));
  const minMeters = Math.min(MIN_SECTION_METERS, longestMeters);
  const kept: Section[] = [];
  let leadingMeters = 0;
  for (const section of sections) {
    const previous = kept.at(-1);
    const hasStairs = section.wayType === 'stairs' && section.distanceMeters > 0;
    if (hasStairs || section.distanceMeters >= minMeters) kept.push(section);
    else if (previous) previous.distanceMeters += section.distanceMeters;
    else leadingMeters += section.distanceMeters;
  }
  kept[0]!.distanceMeters += leadingMeters;
  return kept;
}

function getManeuver(previous: Section, next: Section): Maneuver {
  const turnDegrees = getTurnDegrees(previous, next);
  const side = turnDegrees < 0 ? 'left' : 'right';
  if (Math.abs(turnDegrees) <= MAX_CONTINUE_DEGREES) return 'continue';
  if (Math.abs(turnDegrees) <= MAX_SLIGHT_TURN_DEGREES) return `slight_${side}`;
  return Math.abs(turnDegrees) <= MAX_TURN_DEGREES ? side : 'u_turn';
}

/** Returns the change of bearing in [-180, 180), positive to the right. */
function getTurnDegrees(previous: Section, next: Section): number {
  const backwardBearing = getBearingFrom(previous.points, previous.points.length - 1, -1);
  return ((getBearingFrom(next.points, 0, 1) - backwardBearing + 360) % 360) - 180;
}

function getBearingFrom(points: readonly LatLon[], startIndex: number, increment: 1 | -1): number {
  const start = points[startIndex]!;
  let end = start;
  for (
    let index = startIndex + increment;
    index >= 0 && index < points.length;
    index += increment
  ) {
    end = points[index]!;
    if (getDistanceMeters(start, end) >= BEARING_BASELINE_METERS) break;
  }
  return getBearingDegrees(start, end);
}
