import pretty from 'pino-pretty';
import { z } from 'zod';
import { startBackgroundWork } from '../src/background-work.ts';
import { runCommand } from '../src/commands/run-command.ts';
import { parseVariables } from '../src/config.ts';
import { startWorkers } from '../src/db/job-queue.ts';
import { createJobWorkers } from '../src/modules/jobs.ts';
import { waitForStopSignal } from '../src/stop-signal.ts';
import { createAdjustableClock } from './adjustable-clock.ts';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases.ts';
import { prepareRegion } from './prepare-region.ts';
import { seedAccounts } from './seed/seed-accounts.ts';
import { seedStaff } from './seed/seed-staff.ts';
import { buildConsoleApp } from './simulators/control-api.ts';
import type { Simulator } from './simulators/simulator.ts';
import { startStack } from './start-stack.ts';

const settingsSchema = z.object({
  // A phone on the local network must reach the API and the simulated card page.
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(1).max(65_532).default(3000),
  LOG_LEVEL: z.string().default('warn'),
  REGION_CONFIG_PATH: z.string().optional(),
  DEV_CLOCK_START_TIME: z.iso.datetime({ offset: true }).optional(),
});

await runCommand(async () => {
  const { HOST, PORT, LOG_LEVEL, REGION_CONFIG_PATH, DEV_CLOCK_START_TIME } = parseVariables(
    settingsSchema,
    process.env,
  );
  const databaseUrl = getDatabaseUrl();
  // Fails before the region build when PostgreSQL is unreachable.
  await createDatabaseIfMissing(databaseUrl);

  const stack = await startStack({
    databaseUrl,
    regionDirectory: await prepareRegion(REGION_CONFIG_PATH, console.log),
    clock: createAdjustableClock(DEV_CLOCK_START_TIME ?? new Date()),
    host: HOST,
    ports: { api: PORT, simulators: PORT + 1, smtp: PORT + 3 },
    environment: { LOG_LEVEL, CARPOOL_SEARCH_TIMEOUT_MS: process.env.CARPOOL_SEARCH_TIMEOUT_MS },
    logDestination: pretty.build({ ignore: 'pid,hostname' }),
    print: console.log,
  });
  await seedStaff(stack.context);
  await seedAccounts(stack);
  for (const simulator of Object.values<Simulator>(stack.simulators)) await simulator.start?.();
  const { jobQueue, region, logger } = stack.context;
  await startWorkers(jobQueue, createJobWorkers(stack.context), region.timeZone, logger);
  const stopBackgroundWork = startBackgroundWork(stack.context);
  const consoleApp = buildConsoleApp(stack);
  const consoleUrl = await consoleApp.listen({ host: '127.0.0.1', port: PORT + 2 });

  console.log(`
Vialo is serving ${region.name}.
  API                ${stack.apiUrl}
  Back office        ${stack.apiUrl}/admin
  Simulator console  ${consoleUrl}
`);

  await waitForStopSignal();
  stopBackgroundWork();
  await consoleApp.close();
  await stack.close();
});
