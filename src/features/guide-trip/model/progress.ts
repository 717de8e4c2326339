import type { Leg } from '@/shared/api';
import { getEpochMs } from '@/shared/lib';

import { getLegPath } from './legPath';
import { matchPosition, type PositionFix } from './positionMatching';
import {
  compareRoutePoints,
  countRemainingStops,
  hasStartedLeg,
  type RoutePoint,
} from './routePoint';

/** Longer than the 30 s interval at which a stationary device is polled. */
export const MAX_FIX_AGE_MS = 45_000;
const MAX_FIX_ERROR_METERS = 100;
const MIN_LEAD_ALLOWANCE_MS = 90_000;
const MAX_EARLY_START_MS = 30 * 60_000;
const LEG_END_RADIUS_METERS = 30;
const MAX_BACKWARD_NOISE_METERS = 80;
/** After a longer pause the app was in the background, and the scheduled reminder was the alert. */
const MAX_TRACKING_PAUSE_MS = 60_000;

export interface TripProgress extends RoutePoint {
  /** How far the traveller is behind the journey's times. Negative when ahead. */
  lagMs: number;
  /** When a position last matched the route, or when guidance started. */
  matchedAtMs: number;
  updatedAtMs: number;
}

export function createProgress(nowMs: number): TripProgress {
  return { legIndex: 0, distanceMeters: 0, lagMs: 0, matchedAtMs: nowMs, updatedAtMs: nowMs };
}

/** Live times already include the vehicle's delay, so the measured lag is not added to them. */
export function getEffectiveLagMs(leg: Leg, lagMs: number): number {
  return leg.transit?.isRealtime ? Math.min(0, lagMs) : lagMs;
}

function keepFurthest(previous: TripProgress, next: TripProgress): TripProgress {
  const { legIndex, distanceMeters } = compareRoutePoints(next, previous) > 0 ? next : previous;
  return { ...next, legIndex, distanceMeters };
}

/** Dead reckoning: follows the journey's times, shifted by the last measured lag. */
function estimateFromTimetable(legs: Leg[], previous: TripProgress, nowMs: number): TripProgress {
  const leg = legs[previous.legIndex];
  if (!leg) return previous;
  const lagMs = getEffectiveLagMs(leg, previous.lagMs);
  if (nowMs - lagMs < getEpochMs(leg.endAt)) {
    return keepFurthest(previous, {
      ...previous,
      distanceMeters: getLegPath(leg).getDistanceMeters(nowMs - lagMs),
    });
  }
  return estimateFromTimetable(legs, enterNextLeg(legs, { ...previous, lagMs }), nowMs);
}

/** A scheduled vehicle does not wait, so the lag of the previous leg does not carry over to it. */
function enterNextLeg(legs: Leg[], progress: TripProgress): TripProgress {
  const legIndex = progress.legIndex + 1;
  return {
    ...progress,
    legIndex,
    distanceMeters: 0,
    lagMs: legs[legIndex]?.transit ? 0 : progress.lagMs,
  };
}

function getRouteTimeMs(legs: Leg[], { legIndex, distanceMeters }: RoutePoint): number {
  const leg = legs[legIndex];
  return leg
    ? getLegPath(leg).getTimeMs(distanceMeters)
    : getRouteTimeMs(legs, { legIndex: legIndex - 1, distanceMeters: Infinity });
}

function estimateFromPosition(
  legs: Leg[],
  previous: TripProgress,
  fix: PositionFix,
): TripProgress | undefined {
  const match = matchPosition(legs, fix, {
    firstLegIndex: previous.legIndex,
    expectedTimeMs: getRouteTimeMs(legs, estimateFromTimetable(legs, previous, fix.timeMs)),
    maxLeadMs: MIN_LEAD_ALLOWANCE_MS + Math.max(0, fix.timeMs - previous.matchedAtMs),
  });
  const leg = match && legs[match.legIndex];
  if (!leg) return undefined;

  // Dead reckoning overshot, or the walk retraces the ride: hold, and keep the expected time running.
  const isBehind =
    match.legIndex === previous.legIndex &&
    match.distanceMeters < previous.distanceMeters - MAX_BACKWARD_NOISE_METERS;
  if (isBehind) return previous;

  const hasStarted = hasStartedLeg(leg, match.distanceMeters);
  const distanceMeters = hasStarted ? match.distanceMeters : 0;
  const lagMs = fix.timeMs - getLegPath(leg).getTimeMs(distanceMeters);
  // Waiting at the start of a leg before its time is not being ahead of it.
  const matched = {
    ...previous,
    legIndex: match.legIndex,
    distanceMeters,
    lagMs: hasStarted ? lagMs : Math.max(0, lagMs),
    matchedAtMs: fix.timeMs,
  };
  const isAtLegEnd = getLegPath(leg).lengthMeters - match.distanceMeters <= LEG_END_RADIUS_METERS;
  return keepFurthest(previous, isAtLegEnd ? enterNextLeg(legs, matched) : matched);
}

/** Stops at the end of a ride that `next` would leave without ever showing "get off". */
function holdForAlighting(legs: Leg[], previous: TripProgress, next: TripProgress): TripProgress {
  const leg = legs[previous.legIndex];
  if (!leg?.transit || next.legIndex === previous.legIndex) return next;
  const { lengthMeters } = getLegPath(leg);
  const wasAlerted =
    previous.distanceMeters === lengthMeters ||
    (hasStartedLeg(leg, previous.distanceMeters) &&
      countRemainingStops(leg, previous.distanceMeters) === 1);
  return wasAlerted ? next : { ...previous, distanceMeters: lengthMeters };
}

/** Long before departure, a traveller who crosses the route is not yet following it. */
function isBeforeTracking(legs: Leg[], progress: TripProgress, nowMs: number): boolean {
  const isAtOrigin = progress.legIndex === 0 && progress.distanceMeters === 0;
  return isAtOrigin && getRouteTimeMs(legs, progress) - nowMs > MAX_EARLY_START_MS;
}

/**
 * Advances `previous` to `nowMs`, by position when `fix` is usable and by timetable otherwise.
 * The result is never behind `previous`.
 */
export function advanceProgress(
  legs: Leg[],
  previous: TripProgress,
  nowMs: number,
  fix: PositionFix | null,
): TripProgress {
  const isFixUsable =
    fix !== null &&
    !isBeforeTracking(legs, previous, nowMs) &&
    nowMs - fix.timeMs <= MAX_FIX_AGE_MS &&
    (fix.accuracyMeters ?? 0) <= MAX_FIX_ERROR_METERS;
  const next =
    (isFixUsable ? estimateFromPosition(legs, previous, fix) : undefined) ??
    estimateFromTimetable(legs, previous, nowMs);
  const wasTracking = nowMs - previous.updatedAtMs <= MAX_TRACKING_PAUSE_MS;
  return { ...(wasTracking ? holdForAlighting(legs, previous, next) : next), updatedAtMs: nowMs };
}
