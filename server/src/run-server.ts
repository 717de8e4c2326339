import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app.ts';
import { refreshCaches, startBackgroundWork } from './background-work.ts';
import { closeContext } from './create-context.ts';
import { isDatabaseUnavailable } from './db/client.ts';
import { openQueues, startWorkers, type JobWorker } from './db/job-queue.ts';
import { migrateDatabase } from './db/migrate.ts';
import { buildMetricsApp } from './metrics/metrics-app.ts';
import type { AppContext } from './modules/context.ts';
import { waitForStopSignal } from './stop-signal.ts';

const DATABASE_RETRY_INTERVAL_MS = 2000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Returns false when PostgreSQL is unreachable. A refusal, such as a wrong password, throws. */
async function tryOpenDatabase(context: AppContext, workers: JobWorker[]): Promise<boolean> {
  const { config, jobQueue, region, logger } = context;
  try {
    await migrateDatabase(config.DATABASE_URL);
    await Promise.all([openQueues(jobQueue, workers), refreshCaches(context)]);
    await startWorkers(jobQueue, workers, region.timeZone, logger);
    return true;
  } catch (error) {
    if (!isDatabaseUnavailable(error)) throw error;
    logger.error({ err: error }, 'Cannot reach the database of DATABASE_URL; retrying');
    return false;
  }
}

/** `close` disconnects only the connections that are idle, and waits for the others to time out. */
async function drainRequests(app: FastifyInstance): Promise<void> {
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await app.close();
  clearInterval(timer);
}

/** Node's own crash report prints every property of the error, such as query parameters. */
function logCrashes({ logger }: AppContext): void {
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });
}

/** Serves requests and runs `workers` until SIGTERM or SIGINT, then drains both. */
export async function runServer(context: AppContext, workers: JobWorker[]): Promise<void> {
  const { config, logger } = context;
  logCrashes(context);
  const stopSignal = waitForStopSignal();
  const stopBackgroundWork = startBackgroundWork(context);
  let isDatabaseOpen = await tryOpenDatabase(context, workers);

  const app = await buildApp(context, () => isDatabaseOpen);
  const metricsApp = config.METRICS_PORT === undefined ? null : buildMetricsApp(app, context);
  const metricsUrl = await metricsApp?.listen({
    host: config.METRICS_HOST,
    port: config.METRICS_PORT,
  });
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  logger.info({ url, metricsUrl, region: context.region.name }, 'Server started');

  while (!isDatabaseOpen) {
    const receivedSignal = await Promise.race([
      stopSignal,
      sleep(DATABASE_RETRY_INTERVAL_MS, null),
    ]);
    if (receivedSignal) break;
    isDatabaseOpen = await tryOpenDatabase(context, workers);
  }

  logger.info({ signal: await stopSignal }, 'Draining requests and jobs');
  await drainRequests(app);
  await metricsApp?.close();
  stopBackgroundWork();
  await closeContext(context);
}
