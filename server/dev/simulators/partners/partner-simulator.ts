import { addSeconds } from 'date-fns';
import { once } from 'es-toolkit';
import { MOBILITY_SERVICES, type MobilityService } from '../../../src/gateways/partner-gateway.ts';
import { createStreetRouter } from '../../../src/routing/streets/street-router.ts';
import type { GbfsSimulator } from '../gbfs/gbfs-simulator.ts';
import type { Scenario, Simulator, SimulatorSetup } from '../simulator.ts';
import { createBikeOperator } from './bike-operator.ts';
import { createBookingStore } from './booking-store.ts';
import { createCarOperator } from './car-operator.ts';
import { createCarpoolOperator } from './carpool-operator.ts';
import type { Operator, OperatorSetup, Step } from './operator.ts';
import { runStep } from './run-step.ts';
import { createTaxiOperator } from './taxi-operator.ts';
import { registerTompRoutes, type SimulatedPartner } from './tomp-routes.ts';

const STEP_INTERVAL_MS = 1000;
const BOOKING_FIELD = { name: 'booking', label: 'Vehicle, booking or user ID (optional)' };

export interface PartnerSimulator extends Simulator {
  partners: Record<MobilityService, SimulatedPartner>;
  scenarios: Scenario[];
  /** Runs the automatic steps that are due by the injected clock. `start` does so every second. */
  runDueSteps(): Promise<void>;
}

function createPartners(
  { clock, region, apiUrl }: SimulatorSetup,
  inventories: GbfsSimulator['inventories'],
  isAutomatic: () => boolean,
): PartnerSimulator['partners'] {
  const getStreetRouter = once(() => createStreetRouter(region.streets));
  const findDrivingPath: OperatorSetup['findDrivingPath'] = (from, to) =>
    getStreetRouter().findPath({ from, to, profile: 'car' });

  function createPartner(
    service: MobilityService,
    createOperator: (setup: OperatorSetup) => Operator,
  ): SimulatedPartner {
    const state = { clock, region, store: createBookingStore(clock) };
    return {
      ...state,
      operator: createOperator({ ...state, findDrivingPath, isAutomatic }),
      apiKey: `development-${service}-key`,
      callbackUrl: `${apiUrl}/partners/${service}`,
      callbackToken: `development-only-callback-token-of-${service}`,
    };
  }

  return {
    bike: createPartner('bike', (setup) => createBikeOperator(setup, inventories.bike)),
    car: createPartner('car', (setup) => createCarOperator(setup, inventories.car)),
    taxi: createPartner('taxi', createTaxiOperator),
    carpool: createPartner('carpool', createCarpoolOperator),
  };
}

function toScenario(partner: SimulatedPartner, step: Step): Scenario {
  return {
    id: step.id,
    label: step.label,
    fields: [BOOKING_FIELD, ...(step.fields ?? [])],
    async run(values) {
      const query = values.booking?.trim();
      const booking = partner.store
        .listLiveBookings()
        .filter(
          ({ id, customerId, asset }) => !query || [id, customerId, asset?.id].includes(query),
        )
        .findLast(({ state }) => state === step.state);
      if (!booking) throw new Error(`No matching booking has state=${step.state}`);
      await runStep(partner, step, booking, values);
      return `Done. The booking’s state is ${booking.state}.`;
    },
  };
}

async function runDueSteps(partner: SimulatedPartner): Promise<void> {
  const now = partner.clock.now();
  for (const booking of partner.store.listLiveBookings()) {
    const step = partner.operator.steps.find(
      ({ state, automaticDelaySeconds }) =>
        state === booking.state &&
        automaticDelaySeconds !== undefined &&
        addSeconds(booking.changedAt, automaticDelaySeconds) <= now,
    );
    if (step) await runStep(partner, step, booking);
  }
}

function getEnvironment(
  simulatorsUrl: string,
  partners: PartnerSimulator['partners'],
): Record<string, string> {
  const environment: Record<string, string> = {};
  for (const service of MOBILITY_SERVICES) {
    const prefix = `${service.toUpperCase()}_PARTNER`;
    environment[`${prefix}_URL`] = `${simulatorsUrl}/partners/${service}`;
    environment[`${prefix}_API_KEY`] = partners[service].apiKey;
    environment[`${prefix}_CALLBACK_TOKEN`] = partners[service].callbackToken;
  }
  return environment;
}

/** Simulates four TOMP partners. The bikes and cars are those of the GBFS simulator. */
export function createPartnerSimulator(
  setup: SimulatorSetup,
  { inventories }: GbfsSimulator,
): PartnerSimulator {
  let isAutomatic = true;
  let stepTimer: NodeJS.Timeout | undefined;
  const partners = createPartners(setup, inventories, () => isAutomatic);
  const partnerList = Object.values(partners);

  const progressScenario: Scenario = {
    id: 'set-ride-progress',
    label: 'Set how rides progress',
    fields: [{ name: 'mode', label: '“manual” or “automatic”', defaultValue: 'manual' }],
    run({ mode }) {
      if (mode !== 'manual' && mode !== 'automatic')
        throw new Error(`mode="${mode}" is neither "manual" nor "automatic"`);
      isAutomatic = mode === 'automatic';
      return isAutomatic ? 'Rides now progress by themselves.' : 'Rides now wait for the console.';
    },
  };

  const simulator: PartnerSimulator = {
    name: 'partners',
    partners,
    environment: getEnvironment(setup.simulatorsUrl, partners),
    scenarios: [
      progressScenario,
      ...partnerList.flatMap((partner) =>
        partner.operator.steps.map((step) => toScenario(partner, step)),
      ),
    ],
    registerRoutes(app) {
      for (const service of MOBILITY_SERVICES) {
        app.register(async (scope) => registerTompRoutes(scope, partners[service]), {
          prefix: `/${service}`,
        });
      }
    },
    async runDueSteps() {
      if (isAutomatic) await Promise.all(partnerList.map(runDueSteps));
    },
    start() {
      stepTimer = setInterval(() => {
        simulator
          .runDueSteps()
          .catch((error: unknown) => setup.print(`Partner step failed: ${String(error)}`));
      }, STEP_INTERVAL_MS);
    },
    stop: () => clearInterval(stepTimer),
  };
  return simulator;
}
