import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import { getProductByName } from '../../dev/seed/traveller-actions.ts';
import { pushBatchQueue } from '../../src/modules/notifications/push-queue.ts';
import { createCustomer, SINGLE } from '../support/customer.ts';
import { createSubscriber, publishDisruption } from '../support/disruptions.ts';
import { startProductionServer, waitUntil } from '../support/production-server.ts';
import { sendHttpRequest } from '../support/server-process.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { context, faults, simulators } = testApp;

async function startServer() {
  const server = await startProductionServer(testApp, { PAYMENT_TIMEOUT_MS: '60000' });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Resolves to the push token once a job of the server is waiting for the push relay. */
async function startPushJob(fault) {
  const { pushToken } = await createSubscriber(testApp);
  faults.set('push', { ...fault, requestCount: 1 });
  await publishDisruption(testApp);
  await waitUntil(() => !faults.get('push'));
  return pushToken;
}

it('finishes the request and the job in progress before it exits on SIGTERM', async () => {
  const server = await startServer();
  const { headers } = await createCustomer(testApp);
  await startPushJob({ mode: 'delay', delayMs: 4000 });
  faults.set('payments', { mode: 'delay', delayMs: 2000, requestCount: 1 });
  const response = sendHttpRequest(server, 'POST', '/tickets', {
    headers: { ...headers, 'idempotency-key': randomUUID() },
    body: { productId: getProductByName(context, SINGLE).id, quantity: 1 },
  });
  await waitUntil(() => !faults.get('payments'));

  expect(await server.stop('SIGTERM')).toBe(0);

  expect((await response).status).toBe(201);
  expect(await context.jobQueue.findJobs(pushBatchQueue.name)).toMatchObject([
    { state: 'completed' },
  ]);
});

it('leaves the job of a killed process to another instance', async () => {
  await context.jobQueue.updateQueue(pushBatchQueue.name, { heartbeatSeconds: 10 });
  const server = await startServer();
  const pushToken = await startPushJob({ mode: 'drop', delayMs: 120_000 });

  await server.stop('SIGKILL');

  await waitUntil(
    async () => (await context.jobQueue.findJobs(pushBatchQueue.name, { queued: true })).length > 0,
  );
  await runQueuedJobs(context);
  expect(simulators.push.listPushes(pushToken)).toHaveLength(1);
});
