import type { AppContext } from './modules/context.ts';
import { warmUpPlanner } from './modules/journeys/warm-up-planner.ts';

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
  const logFailure = (message: string) => (error: unknown) =>
    context.logger.warn({ err: error }, message);
  const warmUp = (): Promise<void> =>
    warmUpPlanner(context).catch(logFailure('Planner warm-up failed'));
  void warmUp();
  const refreshTimer = setInterval(() => {
    void refreshCaches(context).catch(logFailure('Cache refresh failed')).then(warmUp);
  }, CACHE_REFRESH_INTERVAL_MS);
  return () => {
    clearInterval(refreshTimer);
  };
}
