import { takeWhile } from 'es-toolkit';

import type { Leg } from '@/shared/api';
import { getEpochMs } from '@/shared/lib';

import { getLegPath } from './legPath';
import { getEffectiveLagMs, type TripProgress } from './progress';
import { getStopExitDistances } from './routePoint';

const LEAVE_LEAD_MS = 2 * 60_000;
/** On a train, the previous stop can be an hour before the alighting stop. */
const MAX_ALIGHT_LEAD_MS = 3 * 60_000;
/** Smaller changes come from GPS noise and are not worth rescheduling. */
const RESCHEDULE_THRESHOLD_MS = 10_000;
/** A delivered reminder is repeated only when a new delay moves it at least this far. */
const REPEAT_THRESHOLD_MS = 3 * 60_000;

export interface Reminder {
  kind: 'leave' | 'alight';
  legIndex: number;
  timeMs: number;
}

function getAlightReminderTimeMs(leg: Leg): number {
  const lastStopExitMs = getLegPath(leg).getTimeMs(getStopExitDistances(leg).at(-1) ?? 0);
  return Math.max(lastStopExitMs, getEpochMs(leg.endAt) - MAX_ALIGHT_LEAD_MS);
}

/** The traveller cannot follow the journey from a cancelled ride onwards. */
function listFeasibleLegs(legs: Leg[], { legIndex }: TripProgress): Leg[] {
  return takeWhile(legs, (leg, index) => index < legIndex || !leg.transit?.isCancelled);
}

function listReminders(legs: Leg[], progress: TripProgress): Reminder[] {
  return listFeasibleLegs(legs, progress).flatMap((leg, legIndex) => {
    const reminders: Reminder[] = [];
    if (legIndex < progress.legIndex) return reminders;
    if (legIndex === 0 && progress.distanceMeters === 0) {
      reminders.push({ kind: 'leave', legIndex, timeMs: getEpochMs(leg.startAt) - LEAVE_LEAD_MS });
    }
    if (leg.transit) {
      const lagMs = legIndex === progress.legIndex ? getEffectiveLagMs(leg, progress.lagMs) : 0;
      reminders.push({ kind: 'alight', legIndex, timeMs: getAlightReminderTimeMs(leg) + lagMs });
    }
    return reminders;
  });
}

function reconcileReminder(
  previous: Reminder | undefined,
  next: Reminder,
  nowMs: number,
): Reminder {
  if (!previous) return next;
  const shiftMs = next.timeMs - previous.timeMs;
  if (previous.timeMs <= nowMs) return shiftMs >= REPEAT_THRESHOLD_MS ? next : previous;
  if (Math.abs(shiftMs) < RESCHEDULE_THRESHOLD_MS) return previous;
  // A pending reminder that moves into the past is delivered at once instead of being dropped.
  return { ...next, timeMs: Math.max(next.timeMs, Math.min(previous.timeMs, nowMs + 1000)) };
}

/** Returns the reminders of the remaining legs. Those with `timeMs` in the past are not scheduled. */
export function updateReminders(
  previousReminders: Reminder[],
  legs: Leg[],
  progress: TripProgress,
): Reminder[] {
  return listReminders(legs, progress).map((next) => {
    const previous = previousReminders.find(
      ({ kind, legIndex }) => kind === next.kind && legIndex === next.legIndex,
    );
    return reconcileReminder(previous, next, progress.updatedAtMs);
  });
}
