import fastify, { type FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import { buildApp } from '../src/app.ts';
import { refreshCaches } from '../src/background-work.ts';
import { closeContext, createContext } from '../src/create-context.ts';
import { openQueues } from '../src/db/job-queue.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import type { ApiInstance } from '../src/http/api-instance.ts';
import { createLogger } from '../src/logger.ts';
import type { AppContext } from '../src/modules/context.ts';
import { createJobWorkers } from '../src/modules/jobs.ts';
import { loadRegion } from '../src/region/region-file.ts';
import type { AdjustableClock } from './adjustable-clock.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { createDevelopmentConfig } from './development-config.ts';
import { reservePort } from './reserve-port.ts';
import { seedFares } from './seed/seed-fares.ts';
import { createSimulators, type Simulators } from './simulators/create-simulators.ts';
import {
  addFaultHooks,
  createFaultSwitches,
  type FaultSwitches,
} from './simulators/fault-switches.ts';
import { registerCardLinkRewrite } from './simulators/payments/card-page-routes.tsx';
import type { Simulator } from './simulators/simulator.ts';

export interface StackOptions {
  databaseUrl: string;
  regionDirectory: string;
  clock: AdjustableClock;
  host?: string;
  /** By default, free ports are selected. */
  ports?: { api: number; simulators: number; smtp: number };
  /** Overrides variables of the API's configuration. */
  environment?: NodeJS.ProcessEnv;
  logDestination?: DestinationStream;
  print?: (message: string) => void;
}

/** The real API, connected over HTTP and SMTP to the simulators. */
export interface DevelopmentStack {
  app: ApiInstance;
  context: AppContext;
  clock: AdjustableClock;
  simulators: Simulators;
  faults: FaultSwitches;
  apiUrl: string;
  simulatorsUrl: string;
  close: () => Promise<void>;
}

/** Starts the stack without background work: no job, poll or simulator timer runs by itself. */
export async function startStack(options: StackOptions): Promise<DevelopmentStack> {
  const { databaseUrl, regionDirectory, clock, host = '127.0.0.1', print = () => {} } = options;
  const { ports = { api: 0, simulators: 0, smtp: 0 } } = options;
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const region = await loadRegion(regionDirectory);
  const apiPort = await reservePort(host, ports.api);
  const simulatorsPort = await reservePort(host, ports.simulators);
  const urls = { apiUrl: apiPort.url, simulatorsUrl: simulatorsPort.url };

  const faults = createFaultSwitches();
  const simulators = await createSimulators({
    ...urls,
    clock,
    region,
    faults,
    print,
    smtpPort: ports.smtp,
  });
  const simulatorList: Simulator[] = Object.values(simulators);
  await simulatorsPort.serve(buildSimulatorsApp(simulatorList, faults));

  const environment = {
    DATABASE_URL: databaseUrl,
    REGION_DIR: regionDirectory,
    PUBLIC_URL: urls.apiUrl,
  };
  for (const simulator of simulatorList) {
    Object.assign(environment, simulator.environment);
    Object.assign(region.liveSources, simulator.liveSources);
  }
  const config = createDevelopmentConfig({ ...environment, ...options.environment });
  const logger = createLogger(config.LOG_LEVEL, options.logDestination);
  const context = createContext({ config, logger, clock, region });
  await openQueues(context.jobQueue, createJobWorkers(context));
  await seedFares(context);
  await refreshCaches(context);
  const app = await buildApp(context);
  addFaultHooks(app, faults, 'api');
  registerCardLinkRewrite(app);
  await apiPort.serve(app);

  async function close(): Promise<void> {
    await apiPort.close();
    await closeContext(context);
    for (const simulator of simulatorList) await simulator.stop?.();
    await simulatorsPort.close();
  }

  return { ...urls, app, context, clock, simulators, faults, close };
}

function buildSimulatorsApp(simulators: Simulator[], faults: FaultSwitches): FastifyInstance {
  const app = fastify();
  for (const simulator of simulators) {
    const registerSimulator = async (scope: FastifyInstance): Promise<void> => {
      addFaultHooks(scope, faults, simulator.name);
      await simulator.registerRoutes?.(scope);
    };
    app.register(registerSimulator, { prefix: `/${simulator.name}` });
  }
  return app;
}
