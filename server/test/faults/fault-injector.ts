import { setTimeout as sleep } from 'node:timers/promises';
import type { Random } from '../../dev/demo-region/random.ts';
import type { DevelopmentStack } from '../../dev/start-stack.ts';
import { GATEWAY_TIMEOUT_MS, type Cluster } from './cluster.ts';

export const FAULT_DELAY_MS = GATEWAY_TIMEOUT_MS + 300;

const MODE_DESCRIPTIONS = {
  drop: 'timeouts without acting',
  delay: 'timeouts before acting',
  delay_response: 'timeouts after acting',
  fail: 'errors',
};
const FAULT_MODES = Object.keys(MODE_DESCRIPTIONS);
const PARTNER_PATHS = ['/bookings', '/events', '/legs/', ''];

export type FaultInjector = ReturnType<typeof createFaultInjector>;

export function createFaultInjector({ faults, simulators }: DevelopmentStack, cluster: Cluster) {
  const { store } = simulators.payments;
  const counts: Record<string, number> = {};
  const addCount = (name: string, count = 1) => (counts[name] = (counts[name] ?? 0) + count);

  // A switch can be replaced before any request meets it, so faults are counted as they apply.
  const takeFault = faults.take;
  faults.take = (name, requestLine) => {
    const fault = takeFault(name, requestLine);
    if (fault) addCount(`${name}: ${MODE_DESCRIPTIONS[fault.mode]}`);
    return fault;
  };

  function setGatewayFault(name: string, random: Random, match = '') {
    const requestCount = random.getInteger(1, 2);
    faults.set(name, {
      mode: random.pickItem(FAULT_MODES),
      delayMs: FAULT_DELAY_MS,
      match,
      requestCount,
    });
  }

  return {
    counts,
    /** Runs before each operation of a traveller. */
    injectRandomFaults(random: Random) {
      if (random.getBoolean(0.07)) setGatewayFault('payments', random);
      if (random.getBoolean(0.07))
        setGatewayFault('partners', random, random.pickItem(PARTNER_PATHS));
      if (random.getBoolean(0.01)) setGatewayFault('push', random);
      if (random.getBoolean(0.02))
        store.faultQueue.push(random.pickItem(['error_after', 'lock_contention']));
      if (random.getBoolean(0.02))
        store.outcomeQueue.push(random.pickItem(['failed', 'processing']));
      if (random.getBoolean(0.02))
        addCount('dropped database connections', cluster.proxy.dropConnections());
    },
    async killServer(serverIndex: number) {
      addCount('killed processes');
      await cluster.killAndRestart(serverIndex);
    },
    async interruptDatabase(durationMs: number) {
      addCount('database outages');
      addCount('dropped database connections', cluster.proxy.startOutage());
      await sleep(durationMs);
      cluster.proxy.endOutage();
    },
  };
}
