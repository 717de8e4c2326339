import { buildApp } from './app.ts';
import { refreshCaches, startBackgroundWork } from './background-work.ts';
import { systemClock } from './clock.ts';
import { runCommand } from './commands/run-command.ts';
import { parseConfig } from './config.ts';
import { closeContext, createContext } from './create-context.ts';
import { openQueues } from './db/job-queue.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createLogger } from './logger.ts';
import { createJobWorkers } from './modules/jobs.ts';
import { loadRegion } from './region/region-file.ts';
import { waitForStopSignal } from './stop-signal.ts';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const region = await loadRegion(config.REGION_DIR);
  await migrateDatabase(config.DATABASE_URL);

  const context = createContext({ config, logger, region, clock: systemClock });
  await openQueues(context.jobQueue, createJobWorkers(context));
  await refreshCaches(context);
  const stopBackgroundWork = await startBackgroundWork(context);
  const app = await buildApp(context);
  await app.listen({ host: config.HOST, port: config.PORT });

  await waitForStopSignal();
  logger.info('Draining requests and jobs');
  await app.close();
  stopBackgroundWork();
  await closeContext(context);
});
