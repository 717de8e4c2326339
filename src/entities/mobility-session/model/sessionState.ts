import { differenceInMinutes } from 'date-fns';

import type { Leg, MobilityService, MobilitySession } from '@/shared/api';
import { getEpochMs } from '@/shared/lib';
import { getDistanceMeters } from '@/shared/map';

const SAME_DESTINATION_METERS = 200;

export function hasDriver(service: MobilityService): service is 'taxi' | 'carpool' {
  return service === 'taxi' || service === 'carpool';
}

export function isSessionActive({ state }: MobilitySession): boolean {
  return state === 'requested' || state === 'confirmed' || state === 'in_progress';
}

export function isSessionUnbilled({ state, amountCents }: MobilitySession): boolean {
  return state === 'completed' && amountCents === null;
}

/** Counts down between updates. Returns null when the ETA is unknown or older than `maxAgeMin`. */
export function getPickupEtaMin(
  { tracking, updatedAt }: MobilitySession,
  now: Date,
  maxAgeMin: number,
): number | null {
  const ageMin = Math.max(0, differenceInMinutes(now, updatedAt));
  if (tracking?.etaMin == null || ageMin >= maxAgeMin) return null;
  return Math.max(0, tracking.etaMin - ageMin);
}

/** Whether the active `session` is the booking of `leg`. */
export function isSessionForLeg(
  { service, from, to, startAt, endAt }: MobilitySession,
  leg: Leg,
): boolean {
  if (service !== leg.bookable) return false;
  switch (service) {
    case 'bike':
      return from.stationId === leg.bike?.fromStationId;
    case 'car':
      return (
        from.stationId === leg.car?.stationId &&
        getEpochMs(startAt) <= getEpochMs(leg.car?.returnAt ?? leg.endAt) &&
        getEpochMs(endAt ?? startAt) > getEpochMs(leg.startAt)
      );
    case 'taxi':
      return to !== null && getDistanceMeters(to, leg.to) < SAME_DESTINATION_METERS;
    case 'carpool':
      return (
        getEpochMs(startAt) <= getEpochMs(leg.endAt) &&
        getEpochMs(endAt ?? startAt) >= getEpochMs(leg.startAt)
      );
  }
}
