import { createGbfsSimulator, type GbfsSimulator } from './gbfs/gbfs-simulator.ts';
import { createGtfsRealtimeSimulator } from './gtfs-realtime/gtfs-realtime-simulator.ts';
import { createIngestSimulator, type IngestSimulator } from './ingest/ingest-simulator.ts';
import { createMailSimulator, type MailSimulator } from './mail/mail-simulator.ts';
import { createPartnerSimulator, type PartnerSimulator } from './partners/partner-simulator.ts';
import { createPaymentSimulator, type PaymentSimulator } from './payments/payment-simulator.ts';
import { createPushSimulator, type PushSimulator } from './push/push-simulator.ts';
import type { Simulator, SimulatorSetup } from './simulator.ts';

export type Simulators = {
  mail: MailSimulator;
  push: PushSimulator;
  payments: PaymentSimulator;
  gtfsRealtime: Simulator;
  gbfs: GbfsSimulator;
  partners: PartnerSimulator;
  ingest: IngestSimulator;
};

export async function createSimulators(setup: SimulatorSetup): Promise<Simulators> {
  const gbfs = createGbfsSimulator(setup);
  return {
    mail: await createMailSimulator(setup),
    push: createPushSimulator(setup),
    payments: createPaymentSimulator(setup),
    gtfsRealtime: createGtfsRealtimeSimulator(setup),
    gbfs,
    partners: createPartnerSimulator(setup, gbfs),
    ingest: createIngestSimulator(setup),
  };
}
