import { useQueries, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOffline } from '@/shared/api';
import { useIsSignedIn, useSignOutHandler } from '@/shared/auth';

import { getRequestStatus, pendingRequestStore, useRequestStatuses } from './pendingRequestStore';
import { lookUpOutcome } from './requestLifecycle';
import { useOperationContext } from './useOperationContext';

const MIN_INTERVAL_MS = 2_000;
const MAX_INTERVAL_MS = 30_000;
const BACKOFF_FACTOR = 1.2;

function getLookupIntervalMs({ state }: Pick<Query, 'state'>): number {
  const lookupCount = state.dataUpdateCount + state.errorUpdateCount;
  return Math.min(MIN_INTERVAL_MS * BACKOFF_FACTOR ** lookupCount, MAX_INTERVAL_MS);
}

/** Polls the outcome of every pending request, including those from before a restart. Mount it once. */
export function useOutcomeLookups(): void {
  const context = useOperationContext();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const { records: requests } = pendingRequestStore.useRecords();
  const statuses = useRequestStatuses();

  useEffect(() => void pendingRequestStore.loadRecords(), []);
  useSignOutHandler({ clear: () => pendingRequestStore.removeRecords(() => true) });

  useQueries({
    // A request that was not received is polled too, because a slow network can still deliver it.
    queries: requests
      .filter(({ id }) => getRequestStatus(statuses, id) !== 'sending')
      .map((request) => ({
        queryKey: ['request-outcome', request.id],
        queryFn: () => lookUpOutcome(context, request).then(() => null),
        enabled: isSignedIn && !isOffline,
        refetchInterval: getLookupIntervalMs,
        staleTime: 0,
        gcTime: 0,
      })),
  });
}
