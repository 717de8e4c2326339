import { expect, it } from 'vitest';
import { buildApp } from '../../src/app.ts';
import { buildMetricsApp } from '../../src/metrics/metrics-app.ts';
import { createCustomer } from '../support/customer.ts';
import { publishDisruption } from '../support/disruptions.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { context, clock, faults, simulators } = testApp;
const app = await buildApp(context);
const metricsApp = buildMetricsApp(app, context);

async function readMetricLines() {
  return (await metricsApp.inject('/metrics')).body.split('\n');
}

it('serves no metrics on the public port', async () => {
  expect((await app.inject('/metrics')).statusCode).toBe(404);
});

it('measures latency by route pattern', async () => {
  await app.inject('/stops/belrive:republique');

  expect(await readMetricLines()).toContain(
    'vialo_http_request_duration_seconds_count{method="GET",route="/stops/:id",status="200"} 1',
  );
});

it('reports the age of a failing source', async () => {
  faults.set('gbfs', { mode: 'fail' });
  clock.advance(90_000);
  await context.liveData.refresh('bike_stations');

  expect(await readMetricLines()).toEqual(
    expect.arrayContaining([
      'vialo_source_age_seconds{kind="bike_stations",feed=""} 90',
      'vialo_source_up{kind="bike_stations",feed=""} 0',
    ]),
  );
});

it('reports the job backlog', async () => {
  await publishDisruption(testApp);

  expect(await readMetricLines()).toContain(
    'vialo_jobs{queue="fan-out-disruption",state="created"} 1',
  );
});

it('reports unresolved payments and the age of the oldest', async () => {
  const customer = await createCustomer(testApp);
  simulators.payments.store.outcomeQueue.push('processing');
  await customer.sendPurchase();
  clock.advance(600_000);

  expect(await readMetricLines()).toEqual(
    expect.arrayContaining([
      'vialo_database_up 1',
      'vialo_unresolved_payments 1',
      'vialo_unresolved_payment_age_seconds 600',
    ]),
  );
});
