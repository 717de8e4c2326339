import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { refreshJourney, usePollingOptions } from '@/shared/api';
import { useSignOutHandler } from '@/shared/auth';

import {
  applyRefresh,
  endTrip,
  useActiveTripStore,
  type ActiveTrip,
} from '../model/activeTripStore';
import { useProgressTracking } from '../model/useProgressTracking';
import { useReminderSchedule } from '../model/useReminderSchedule';

// The response is stored with the progress, so that both are consistent after an offline restart.
function useJourneyRefresh({ journey, startedAtMs }: ActiveTrip): void {
  const { data, dataUpdatedAt } = useQuery({
    queryKey: ['journeys', 'activeTrip', startedAtMs, journey.id],
    queryFn: ({ signal }) => refreshJourney({ journey }, { signal }),
    gcTime: 0,
    ...usePollingOptions(),
  });

  useEffect(() => {
    if (data) applyRefresh(data);
  }, [data, dataUpdatedAt]);
}

function ActiveTripEffects({ trip }: { trip: ActiveTrip }): null {
  useReminderSchedule(trip);
  useJourneyRefresh(trip);
  useProgressTracking(trip.refreshedAtMs);
  return null;
}

/** Mounted once for the app, so that guidance continues while another screen is open. */
export function TripTracker(): ReactElement | null {
  const trip = useActiveTripStore((state) => state.trip);
  useSignOutHandler({ clear: endTrip });
  return trip && <ActiveTripEffects trip={trip} />;
}
