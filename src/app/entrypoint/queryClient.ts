import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 10_000;

/**
 * Requests are neither paused offline nor retried: a purchase must not be sent later without the
 * user, and a failed query shows its error and "Try again" within the request timeout.
 */
export const queryClient = new QueryClient({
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
