import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { createQueueWorker, openQueues, startWorkers } from '../../src/db/job-queue.ts';
import { DEMO_LOCATIONS, requestJourneys } from '../support/journeys.ts';
import { waitUntil } from '../support/production-server.ts';
import { createRider, requestOffers } from '../support/rider.ts';
import { generateEmail } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const logLines = [];
const testApp = await createTestApp({
  environment: { LOG_LEVEL: 'debug' },
  logDestination: { write: (line) => logLines.push(line) },
});
const { app, context, faults, simulators } = testApp;
const { database, jobQueue, logger } = context;
const { university: from, southBank: to } = DEMO_LOCATIONS;
const locationValues = [from.lat, from.lon, from.label, to.lat, to.lon, to.label];

/** Times, durations and generated IDs can contain any digits, so they are left out. */
function listLoggedValues(values) {
  const log = logLines.join('').replace(/"(time|responseTime|pid|reqId)":[^,}]+/g, '');
  return values.filter((value) => log.includes(String(value)));
}

it('logs each request under the ID that its response has', async () => {
  const response = await app.inject('/region');

  expect(logLines.at(-1)).toContain(`"reqId":"${response.headers['x-request-id']}"`);
});

it('logs no position or search text', async () => {
  await app.inject(`/nearby?lat=${from.lat}&lon=${from.lon}`);
  await app.inject(`/unknown?lat=${from.lat}`);
  await app.inject(`/stops/%zz?lat=${from.lat}`);
  await app.inject('/geocoding/search?query=Moulin');
  await requestJourneys(app, { from, to });

  expect(listLoggedValues(['/nearby', 'Moulin', ...locationValues])).toEqual(['/nearby']);
});

it('logs no credential or address when the gateways fail', async () => {
  const rider = await createRider(testApp);
  const { qrSeed } = await rider.buyTicket();
  await rider.sendRequest('POST', '/auth/codes', { email: rider.email });
  const [{ code }] = simulators.mail.listMessages(rider.email);
  for (const name of ['mail', 'payments', 'partners']) faults.set(name, { mode: 'fail' });

  await rider.sendRequest('POST', '/auth/codes', { email: rider.email });
  await rider.sendPurchase();
  await requestOffers(testApp, 'taxi');

  const messages = ['Sign-in email failed', 'Payment outcome is unknown', 'Partner request failed'];
  const { PAYMENT_API_KEY, TAXI_PARTNER_API_KEY } = context.config;
  const secrets = [rider.token, rider.email, qrSeed, code, PAYMENT_API_KEY, TAXI_PARTNER_API_KEY];
  expect(listLoggedValues([...messages, ...secrets, ...locationValues])).toEqual(messages);
});

it('logs no parameter or row of a query that fails in a request', async () => {
  const rider = await createRider(testApp);
  await database.execute(sql`alter table favourites add constraint always_fails check (false)`);

  await rider.sendRequest('POST', '/favourites', {
    kind: 'place',
    refId: 'home',
    label: 'Home',
    to,
  });

  expect(listLoggedValues(['always_fails', ...locationValues])).toEqual(['always_fails']);
});

it.each([
  ['query', (text) => database.execute(sql`select ${text}::uuid`)],
  ['json', async (text) => JSON.parse(text)],
  [
    'smtp',
    async (text) => Promise.reject(new Error(`450 <${text}.${generateEmail()}> is greylisted`)),
  ],
])('neither logs nor stores the input that a %s error of a job quotes', async (name, runJob) => {
  const worker = createQueueWorker(
    { name, payloadSchema: z.object({}), options: { retryLimit: 0 } },
    () => runJob('camille'),
  );
  await openQueues(jobQueue, [worker]);
  const jobId = await jobQueue.send(name, {});

  await startWorkers(jobQueue, [worker], 'UTC', logger);

  const failedJob = await waitUntil(async () =>
    (await jobQueue.findJobs(name)).find(({ state }) => state === 'failed'),
  );
  expect(JSON.stringify(failedJob)).not.toContain('camille');
  expect(listLoggedValues([jobId, 'camille'])).toEqual([jobId]);
});
