import { startWorkers } from './db/job-queue.ts';
import type { AppContext } from './modules/context.ts';
import { createJobWorkers } from './modules/jobs.ts';

const CACHE_REFRESH_INTERVAL_MS = 15_000;

/** Reloads the in-memory copies that keep planning available while PostgreSQL is down. */
export async function refreshCaches(context: AppContext): Promise<void> {
  await Promise.all([
    context.fares.refresh(),
    context.disruptionCache.refresh(),
    context.liveData.refresh(),
  ]);
}

/** Starts the job workers and the periodic refreshes. Returns a function that stops the latter. */
export async function startBackgroundWork(context: AppContext): Promise<() => void> {
  const { jobQueue, region, logger } = context;
  context.planner.start();
  await startWorkers(jobQueue, createJobWorkers(context), region.timeZone, logger);
  const refreshTimer = setInterval(() => {
    refreshCaches(context).catch((error: unknown) =>
      logger.warn({ err: error }, 'Cache refresh failed'),
    );
  }, CACHE_REFRESH_INTERVAL_MS);
  return () => {
    clearInterval(refreshTimer);
  };
}
