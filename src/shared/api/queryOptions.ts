import { useIsScreenActive } from '../clock';

const POLLING_INTERVAL_MS = 30_000;

type QueryMeta = {
  persistence?: { group: string; maxCount: number };
  /** Keeps the query in the cache when the account changes. */
  isAccountIndependent?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}

/** Query options that keep the `maxCount` most recent queries of `group` across restarts. */
export function getPersistOptions(
  group: string,
  maxCount = 5,
): { gcTime: number; meta: QueryMeta } {
  return { gcTime: Infinity, meta: { persistence: { group, maxCount } } };
}

/** Query options that poll while the screen is active and refetch stale data when it returns. */
export function usePollingOptions(intervalMs = POLLING_INTERVAL_MS): {
  refetchInterval: number;
  subscribed: boolean;
} {
  return { refetchInterval: intervalMs, subscribed: useIsScreenActive() };
}
