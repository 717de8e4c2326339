import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { getProductByName } from '../../dev/seed/traveller-actions.ts';
import { DEFAULT_PREFERENCES } from '../../src/routing/planner/preferences.ts';
import { createCustomer, SINGLE } from '../support/customer.ts';
import { startDatabaseProxy } from '../support/database-proxy.ts';
import { createSubscriber, publishDisruption } from '../support/disruptions.ts';
import { DEMO_LOCATIONS } from '../support/journeys.ts';
import { startProductionServer, waitUntil } from '../support/production-server.ts';
import { sendHttpRequest } from '../support/server-process.ts';
import { createTestApp, TEST_START_TIME } from '../support/test-app.ts';

const testApp = await createTestApp();
const { context, simulators } = testApp;
const customer = await createCustomer(testApp);
const proxy = await startDatabaseProxy(context.config.DATABASE_URL);
proxy.startOutage();
const server = await startProductionServer(testApp, {
  DATABASE_URL: proxy.databaseUrl,
  METRICS_PORT: '0',
});

afterAll(async () => {
  await server.stop('SIGKILL');
  proxy.close();
});

function sendRequest(method, path, body?) {
  const headers = { ...customer.headers, 'idempotency-key': randomUUID() };
  return sendHttpRequest(server, method, path, { headers, body });
}

const purchase = { productId: getProductByName(context, SINGLE).id, quantity: 1 };

// The tests run in order against one process, which is never restarted.
describe.each(['at startup', 'while serving'])('with PostgreSQL down %s', () => {
  it.each([
    ['GET', '/health/ready', undefined],
    ['GET', '/tickets', undefined],
    ['POST', '/tickets', purchase],
    ['POST', '/auth/codes', { email: 'camille@example.org' }],
  ])('answers %s %s with 503', async (method, path, body) => {
    proxy.startOutage();

    const response = await sendRequest(method, path, body);

    expect(await response.json()).toMatchObject({ status: 503, code: 'service_unavailable' });
    expect(response.headers.get('retry-after')).toBe('5');
  });

  it('plans journeys', async () => {
    const response = await sendRequest('POST', '/journeys/search', {
      from: DEMO_LOCATIONS.university,
      to: DEMO_LOCATIONS.southBank,
      dateTime: TEST_START_TIME,
      preferences: DEFAULT_PREFERENCES,
    });

    expect((await response.json()).journeys.length).toBeGreaterThan(0);
  });

  it('lists departures', async () => {
    const query = new URLSearchParams({ dateTime: TEST_START_TIME });

    const response = await sendRequest('GET', `/stops/belrive:republique/departures?${query}`);

    expect((await response.json()).departures.length).toBeGreaterThan(0);
  });

  it('stays live, and reports the outage in its metrics', async () => {
    expect((await sendRequest('GET', '/health/live')).status).toBe(200);
    expect(await (await fetch(`${server.metricsUrl}/metrics`)).text()).toContain(
      'vialo_database_up 0',
    );
  });

  it('runs a job that was enqueued meanwhile, after the recovery', async () => {
    const { pushToken } = await createSubscriber(testApp);
    await publishDisruption(testApp);

    proxy.endOutage();

    await waitUntil(() => simulators.push.listPushes(pushToken).length > 0);
    expect(simulators.push.listPushes(pushToken)).toHaveLength(1);
  });

  it('sells a ticket after the recovery', async () => {
    proxy.endOutage();
    await waitUntil(async () => (await sendRequest('GET', '/health/ready')).ok);

    expect((await sendRequest('POST', '/tickets', purchase)).status).toBe(201);
  });
});

it('exits on SIGTERM while PostgreSQL is down', async () => {
  proxy.startOutage();

  expect(await server.stop('SIGTERM')).toBe(0);
});
