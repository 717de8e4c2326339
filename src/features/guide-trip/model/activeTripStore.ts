import { minutesToMilliseconds } from 'date-fns';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { expireLiveData } from '@/entities/journey';
import type { Journey, RefreshedJourney, Region } from '@/shared/api';
import { getNow } from '@/shared/clock';
import { createStorageOptions } from '@/shared/storage';

import { getExpectedArrivalMs } from './instruction';
import type { PositionFix } from './positionMatching';
import { advanceProgress, createProgress, type TripProgress } from './progress';
import { updateReminders, type Reminder } from './reminders';

const EXPIRY_AFTER_ARRIVAL_MS = 30 * 60_000;

export interface ActiveTrip extends RefreshedJourney {
  progress: TripProgress;
  reminders: Reminder[];
  startedAtMs: number;
  refreshedAtMs: number;
}

interface ActiveTripState {
  trip: ActiveTrip | null;
}

export const useActiveTripStore = create<ActiveTripState>()(
  persist(
    (): ActiveTripState => ({ trip: null }),
    createStorageOptions({ name: 'activeTrip', version: 1 }),
  ),
);

export function useActiveTrip(): ActiveTrip | null {
  return useActiveTripStore((state) => state.trip);
}

interface StartOptions {
  /** The age of the journey's live times. */
  ageMs?: number;
  /** Progress that continues from a replaced journey. */
  progress?: TripProgress;
}

export function startTrip(journey: Journey, { ageMs = 0, progress }: StartOptions = {}): void {
  const nowMs = getNow().getTime();
  useActiveTripStore.setState({
    trip: {
      journey,
      problem: null,
      progress: progress ?? createProgress(nowMs),
      reminders: [],
      startedAtMs: nowMs,
      refreshedAtMs: nowMs - ageMs,
    },
  });
}

export function endTrip(): void {
  useActiveTripStore.setState({ trip: null });
}

function updateTrip(update: (trip: ActiveTrip, nowMs: number) => ActiveTrip | null): void {
  useActiveTripStore.setState(({ trip }) => ({ trip: trip && update(trip, getNow().getTime()) }));
}

export function applyRefresh(refreshedJourney: RefreshedJourney): void {
  updateTrip((trip, nowMs) => ({ ...trip, ...refreshedJourney, refreshedAtMs: nowMs }));
}

export function advanceTrip(fix: PositionFix | null, limits: Region['limits']): void {
  updateTrip((trip, nowMs) => {
    if (nowMs > getExpectedArrivalMs(trip.journey, trip.progress) + EXPIRY_AFTER_ARRIVAL_MS)
      return null;
    const isExpired = nowMs - trip.refreshedAtMs > minutesToMilliseconds(limits.liveDataMaxAgeMin);
    const journey = isExpired ? expireLiveData(trip.journey) : trip.journey;
    const progress = advanceProgress(journey.legs, trip.progress, nowMs, fix);
    return {
      ...trip,
      journey,
      progress,
      reminders: updateReminders(trip.reminders, journey.legs, progress),
    };
  });
}
