import formbody from '@fastify/formbody';
import type { Scenario, Simulator, SimulatorSetup } from '../simulator.ts';
import { registerApiRoutes, SIMULATOR_API_KEY } from './api-routes.ts';
import { registerCardPageRoutes } from './card-page-routes.tsx';
import { PaymentStore } from './payment-store.ts';

export interface PaymentSimulator extends Simulator {
  store: PaymentStore;
}

function createScenarios(store: PaymentStore): Scenario[] {
  return [
    {
      id: 'decline-next-payment',
      label: 'Decline the next charge or refund',
      run() {
        store.outcomeQueue.push('failed');
        return 'The next charge or refund will be declined.';
      },
    },
    {
      id: 'hold-next-payment',
      label: 'Leave the next charge or refund processing',
      run() {
        store.outcomeQueue.push('processing');
        return 'The next charge or refund will stay in processing.';
      },
    },
    {
      id: 'complete-processing-payments',
      label: 'Complete processing charges and refunds',
      run: () => `Completed: ${store.completeProcessing()}.`,
    },
  ];
}

/** An in-memory Hyperswitch server with its hosted card page. */
export function createPaymentSimulator(
  setup: Pick<SimulatorSetup, 'simulatorsUrl'>,
): PaymentSimulator {
  const store = new PaymentStore();
  return {
    name: 'payments',
    store,
    environment: {
      PAYMENT_URL: `${setup.simulatorsUrl}/payments`,
      PAYMENT_API_KEY: SIMULATOR_API_KEY,
    },
    scenarios: createScenarios(store),
    async registerRoutes(app) {
      await app.register(formbody);
      registerApiRoutes(app, store);
      registerCardPageRoutes(app, store);
    },
  };
}
