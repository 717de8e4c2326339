import { setTimeout as sleep } from 'node:timers/promises';
import { addMinutes } from 'date-fns';
import { ne, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import type { Random } from '../../dev/demo-region/random.ts';
import { enqueueScheduledJobs } from '../../dev/run-jobs.ts';
import type { DevelopmentStack } from '../../dev/start-stack.ts';
import { statements } from '../../src/db/schema/statements.ts';
import { getCloseTime, getMonth } from '../../src/modules/statements/months.ts';
import { publishDisruption } from '../support/disruptions.ts';
import type { Cluster } from './cluster.ts';
import { FAULT_DELAY_MS, type FaultInjector } from './fault-injector.ts';
import { runRandomOperation, type Traveller } from './traveller.ts';

const OPERATIONS_PER_ROUND = 5;
/** Shorter than the validity of a partner's offer, so a delayed booking arrives within it. */
const ROUND_MINUTES = 4;
const DRAIN_STEP_COUNT = 5;
const DRAIN_STEP_MINUTES = 30;
const WAIT_TIMEOUT_MS = 180_000;

export interface Workload {
  stack: DevelopmentStack;
  cluster: Cluster;
  injector: FaultInjector;
  travellers: Traveller[];
  random: Random;
}

async function waitUntil(description: string, condition: () => Promise<boolean>) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting until ${description}`);
    await sleep(50);
  }
}

async function listUnfinishedJobs({ context }: DevelopmentStack) {
  const { rows } = await context.database.execute<{ id: string; name: string; state: string }>(
    sql`select id, name, state from pgboss.job where state in ('created', 'retry', 'active')`,
  );
  return rows;
}

/** pg-boss follows the real clock, so this applies its heartbeat timeouts and schedules. */
async function advanceClock({ stack, cluster }: Workload, time: Date) {
  const { context, simulators } = stack;
  cluster.setTime(time);
  for (const { id, name, state } of await listUnfinishedJobs(stack)) {
    if (state === 'active') await context.jobQueue.fail(name, id);
  }
  simulators.payments.store.completeProcessing();
  await simulators.partners.runDueSteps();
  await enqueueScheduledJobs(context);
}

/** Every traveller runs a few operations. One operation triggers a kill, and one a database outage. */
async function runRound(workload: Workload) {
  const { stack, injector, travellers, random } = workload;
  const operationCount = travellers.length * OPERATIONS_PER_ROUND;
  const [killIndex, outageIndex] = range(2).map(() => random.getInteger(1, operationCount));
  const interruptions: Promise<void>[] = [];
  let startedCount = 0;

  async function runOperations(traveller: Traveller) {
    for (let count = 0; count < OPERATIONS_PER_ROUND; count++) {
      startedCount += 1;
      if (startedCount === killIndex)
        interruptions.push(injector.killServer(random.getInteger(0, 1)));
      if (startedCount === outageIndex) interruptions.push(injector.interruptDatabase(200));
      injector.injectRandomFaults(traveller.random);
      await runRandomOperation(traveller);
    }
  }

  await advanceClock(workload, addMinutes(stack.clock.now(), ROUND_MINUTES));
  await publishDisruption(stack);
  await Promise.all(travellers.map(runOperations));
  await Promise.all(interruptions);
}

/** Kills both processes while the close waits for its charges. SMTP stays down for the next rounds. */
async function interruptMonthClose(workload: Workload) {
  const { context, clock, faults } = workload.stack;
  const { timeZone } = context.region;
  // A delayed request must not arrive two weeks late.
  faults.clear();
  await sleep(FAULT_DELAY_MS);
  faults.set('payments', { mode: 'delay_response', delayMs: FAULT_DELAY_MS, requestCount: 10 });
  faults.set('mail', { mode: 'fail' });

  await advanceClock(workload, getCloseTime(getMonth(clock.now(), timeZone), timeZone));
  await waitUntil(
    'the close starts',
    async () => (await context.database.$count(statements, ne(statements.state, 'open'))) > 0,
  );
  await Promise.all([0, 1].map(workload.injector.killServer));
}

/** Ends the faults, and lets enough time pass for every ride to end. */
async function drainJobs(workload: Workload) {
  const { stack } = workload;
  const { faultQueue, outcomeQueue } = stack.simulators.payments.store;
  stack.faults.clear();
  faultQueue.length = outcomeQueue.length = 0;
  for (let step = 0; step < DRAIN_STEP_COUNT; step++) {
    await advanceClock(workload, addMinutes(stack.clock.now(), DRAIN_STEP_MINUTES));
    await waitUntil('the jobs drain', async () => (await listUnfinishedJobs(stack)).length === 0);
  }
}

export async function runWorkload(workload: Workload, roundCount: number) {
  for (let round = 1; round <= roundCount; round++) {
    console.log(`Round ${round} of ${roundCount}`);
    await runRound(workload);
    if (round === Math.floor(roundCount * 0.7)) {
      console.log('Month close');
      await interruptMonthClose(workload);
    }
  }
  console.log('Draining the jobs');
  await drainJobs(workload);
}
