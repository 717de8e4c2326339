import { MutationCache, QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/shared/api';
import { useSessionStore } from '@/shared/auth';

import { navigationRef } from '../navigation/navigationRef';

const STALE_TIME_MS = 10_000;

// Only user actions open sign-in: background work must never cover a ticket under inspection.
function openSignInAfterUnauthorized(error: Error): void {
  const isUnauthorized = error instanceof ApiError && error.status === 401;
  if (!isUnauthorized || navigationRef.getCurrentRoute()?.name === 'SignIn') return;
  const reason = useSessionStore.getState().accountId ? 'expired' : 'account';
  navigationRef.navigate('SignIn', { reason });
}

/**
 * Requests are neither paused offline nor retried: a purchase must not be sent later without the
 * user, and a failed query shows its error and "Try again" within the request timeout.
 */
export const queryClient = new QueryClient({
  mutationCache: new MutationCache({
    onError(error, _variables, _result, mutation) {
      if (!mutation.meta?.isBackground) openSignInAfterUnauthorized(error);
    },
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE_TIME_MS,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
    // A restored query must stay in the cache, and so in storage, until a screen observes it.
    hydrate: { queries: { gcTime: Infinity } },
  },
});
