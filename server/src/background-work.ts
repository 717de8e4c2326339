import type { AppContext } from './modules/context.ts';

const CACHE_REFRESH_INTERVAL_MS = 15_000;

/** Reloads the in-memory copies that keep planning available while PostgreSQL is down. */
export async function refreshCaches(context: AppContext): Promise<void> {
  await Promise.all([
    context.fares.refresh(),
    context.disruptionCache.refresh(),
    context.liveData.refresh(),
  ]);
}

/** Starts the planner threads and the periodic refreshes. Returns a function that stops the latter. */
export function startBackgroundWork(context: AppContext): () => void {
  context.planner.start();
  const refreshTimer = setInterval(() => {
    refreshCaches(context).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'Cache refresh failed'),
    );
  }, CACHE_REFRESH_INTERVAL_MS);
  return () => {
    clearInterval(refreshTimer);
  };
}
