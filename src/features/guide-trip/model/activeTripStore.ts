import { replaceEqualDeep } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns';
import { isEqual } from 'es-toolkit';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useStoreWithEqualityFn } from 'zustand/traditional';

import { expireLiveData } from '@/entities/journey';
import type { Journey, RefreshedJourney, Region } from '@/shared/api';
import { getNow } from '@/shared/clock';
import { createStorageOptions } from '@/shared/storage';

import { getExpectedArrivalMs } from './instruction';
import type { PositionFix } from './positionMatching';
import { advanceProgress, createProgress, type TripProgress } from './progress';
import { updateReminders, type Reminder } from './reminders';
import { createTripStorage } from './tripStorage';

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

const INITIAL_STATE: ActiveTripState = { trip: null };

export const useActiveTripStore = create<ActiveTripState>()(
  persist(() => INITIAL_STATE, {
    ...createStorageOptions({ name: 'activeTrip', version: 1 }),
    storage: createTripStorage(),
    migrate: () => INITIAL_STATE,
  }),
);

/**
 * Returns `selectValue` of the active trip, or null without one. The trip changes with each tracking
 * tick, so the caller re-renders only when the result is not deeply equal to the last one.
 */
export function useActiveTrip<Value>(selectValue: (trip: ActiveTrip) => Value): Value | null {
  return useStoreWithEqualityFn(
    useActiveTripStore,
    ({ trip }) => trip && selectValue(trip),
    isEqual,
  );
}

export function getTripProgress(): TripProgress | undefined {
  return useActiveTripStore.getState().trip?.progress;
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
    // Unchanged legs keep their identity, which is the key of their cached paths.
    const journey = isExpired
      ? replaceEqualDeep(trip.journey, expireLiveData(trip.journey))
      : trip.journey;
    const progress = advanceProgress(journey.legs, trip.progress, nowMs, fix);
    return {
      ...trip,
      journey,
      progress,
      reminders: updateReminders(trip.reminders, journey.legs, progress),
    };
  });
}
