import type { Logger } from 'pino';
import type { Clock } from '../clock.ts';
import type { Config } from '../config.ts';
import type { Database } from '../db/client.ts';
import type { JobQueue } from '../db/job-queue.ts';
import type { PaymentGateway } from '../gateways/payment-gateway.ts';
import type { Region } from '../region/region.ts';
import type { FareCache } from './fares/fare-cache.ts';

/** The dependencies of routes, jobs and services. */
export interface AppContext {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  jobQueue: JobQueue;
  region: Region;
  fares: FareCache;
  gateways: {
    payments: PaymentGateway;
  };
}
