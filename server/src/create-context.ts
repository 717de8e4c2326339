import { createDatabase } from './db/client.ts';
import { createJobQueue } from './db/job-queue.ts';
import { createPaymentGateway } from './gateways/payment-client.ts';
import type { AppContext } from './modules/context.ts';
import { createFareCache } from './modules/fares/fare-cache.ts';

type ContextInput = Pick<AppContext, 'config' | 'clock' | 'logger' | 'region'>;

/** Creates the clients and in-memory stores. Nothing connects until it is first used. */
export function createContext({ config, clock, logger, region }: ContextInput): AppContext {
  const database = createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  return {
    config,
    clock,
    logger,
    region,
    database,
    jobQueue: createJobQueue(config.DATABASE_URL, logger),
    fares: createFareCache(database),
    gateways: {
      payments: createPaymentGateway({
        baseUrl: config.PAYMENT_URL,
        apiKey: config.PAYMENT_API_KEY,
      }),
    },
  };
}

/** Waits for running jobs, then closes every connection. */
export async function closeContext(context: AppContext): Promise<void> {
  await context.jobQueue.stop();
  await context.database.$client.end();
}
