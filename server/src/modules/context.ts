import type { Logger } from 'pino';
import type { Clock } from '../clock.ts';
import type { Config } from '../config.ts';
import type { Database } from '../db/client.ts';
import type { JobQueue } from '../db/job-queue.ts';
import type { MailGateway } from '../gateways/mail-gateway.ts';
import type { PartnerGateways } from '../gateways/partner-gateway.ts';
import type { PaymentGateway } from '../gateways/payment-gateway.ts';
import type { PushGateway } from '../gateways/push-gateway.ts';
import type { LiveData } from '../realtime/live-data.ts';
import type { Geocoder } from '../region/geocoding/geocoder.ts';
import type { Region } from '../region/region.ts';
import type { DisruptionCache } from './disruptions/disruption-cache.ts';
import type { FareCache } from './fares/fare-cache.ts';
import type { PlannerPool } from './journeys/planner-pool.ts';

/** The dependencies of routes, jobs and services. */
export interface AppContext {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  jobQueue: JobQueue;
  region: Region;
  geocoder: Geocoder;
  planner: PlannerPool;
  liveData: LiveData;
  fares: FareCache;
  disruptionCache: DisruptionCache;
  gateways: {
    mail: MailGateway;
    push: PushGateway | undefined;
    payments: PaymentGateway;
    partners: PartnerGateways;
  };
}
