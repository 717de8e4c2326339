import { getPartnerConfig, type Config } from './config.ts';
import { createDatabase } from './db/client.ts';
import { createJobQueue } from './db/job-queue.ts';
import { createMailGateway } from './gateways/mail-gateway.ts';
import { createPartnerGateway } from './gateways/partner-client.ts';
import { MOBILITY_SERVICES, type PartnerGateways } from './gateways/partner-gateway.ts';
import { createPaymentGateway } from './gateways/payment-client.ts';
import { createPushGateway } from './gateways/push-gateway.ts';
import type { AppContext } from './modules/context.ts';
import { createDisruptionCache } from './modules/disruptions/disruption-cache.ts';
import { createFareCache } from './modules/fares/fare-cache.ts';
import { createPlannerPool } from './modules/journeys/planner-pool.ts';
import { createLiveData } from './realtime/live-data.ts';
import { createGeocoder } from './region/geocoding/geocoder.ts';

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
    geocoder: createGeocoder(region.geocoding, region.timetable.stations),
    planner: createPlannerPool(region, config.PLANNER_THREADS),
    liveData: createLiveData({ region, database, clock, logger }),
    fares: createFareCache(database),
    disruptionCache: createDisruptionCache(database, clock),
    gateways: {
      mail: createMailGateway({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM }),
      push:
        config.PUSH_URL && config.PUSH_IOS_TOPIC
          ? createPushGateway({ baseUrl: config.PUSH_URL, iosTopic: config.PUSH_IOS_TOPIC })
          : undefined,
      partners: createPartnerGateways(config, region.currency),
      payments: createPaymentGateway({
        baseUrl: config.PAYMENT_URL,
        apiKey: config.PAYMENT_API_KEY,
        timeoutMs: config.PAYMENT_TIMEOUT_MS,
      }),
    },
  };
}

function createPartnerGateways(config: Config, currency: string): PartnerGateways {
  const gateways: PartnerGateways = {};
  for (const service of MOBILITY_SERVICES) {
    const partnerConfig = getPartnerConfig(config, service);
    if (!partnerConfig) continue;
    gateways[service] = createPartnerGateway({
      ...partnerConfig,
      maasId: config.PARTNER_MAAS_ID,
      callbackUrl: `${config.PUBLIC_URL}/partners/${service}`,
      currency,
    });
  }
  return gateways;
}

/** Waits for running jobs, then closes every connection. */
export async function closeContext(context: AppContext): Promise<void> {
  await context.jobQueue.stop();
  await context.planner.close();
  await context.database.$client.end();
}
