import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import {
  deleteOldFeedDisruptions,
  recordFeedDisruptions,
} from '../../src/modules/disruptions/feed-disruptions.ts';
import { createSubscriber } from '../support/disruptions.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { app, context, clock, simulators } = testApp;

async function runScenario(scenarioId, values = {}) {
  await simulators.gtfsRealtime.scenarios.find(({ id }) => id === scenarioId).run(values);
  await context.liveData.refresh('alerts');
}

async function pollAndDeliver() {
  await context.liveData.refresh('alerts');
  await recordFeedDisruptions(context);
  await runQueuedJobs(context);
}

async function findListed() {
  return (await app.inject('/disruptions'))
    .json()
    .disruptions.find((disruption) => disruption.title === title);
}

let title;
beforeEach(async () => {
  title = randomUUID();
  await runScenario('reset-trips');
  await runScenario('publish-feed-alert', { line: 'belrive:1', title });
});

it('lists the alert of a feed as a disruption', async () => {
  expect(await findListed()).toMatchObject({ lineIds: ['belrive:1'], severity: 'severe' });
});

it('pushes an alert once, however often it is polled', async () => {
  const { pushToken } = await createSubscriber(testApp);

  await recordFeedDisruptions(context);
  await pollAndDeliver();
  await pollAndDeliver();

  const { id } = await findListed();
  expect(simulators.push.listPushes(pushToken)).toMatchObject([{ data: { disruptionId: id } }]);
});

it.each([
  [1, 1],
  [120, 2],
])(
  'when the same text returns under a new entity ID after %i minutes, the push count is %i',
  async (minuteCount, expectedCount) => {
    const { pushToken } = await createSubscriber(testApp);
    await pollAndDeliver();
    await runScenario('reset-trips');

    clock.advance(minuteCount * 60_000);
    await runScenario('publish-feed-alert', { line: 'belrive:1', title });
    await pollAndDeliver();

    expect(simulators.push.listPushes(pushToken)).toHaveLength(expectedCount);
  },
);

it('shows an alert that has left its feed as ended when it was last seen', async () => {
  await pollAndDeliver();
  const { id } = await findListed();
  const lastSeenAt = clock.now().toISOString();

  clock.advance(5 * 60_000);
  await runScenario('reset-trips');

  expect(await findListed()).toBeUndefined();
  expect((await app.inject(`/disruptions/${id}`)).json()).toMatchObject({
    title,
    endAt: lastSeenAt,
  });
});

it.each([
  [29, 200],
  [31, 404],
])(
  'answers for an alert that was last seen %i days ago with status %i',
  async (dayCount, expectedStatus) => {
    await pollAndDeliver();
    const { id } = await findListed();
    await runScenario('reset-trips');

    clock.advance(dayCount * 86_400_000);
    await deleteOldFeedDisruptions(context);

    expect((await app.inject(`/disruptions/${id}`)).statusCode).toBe(expectedStatus);
  },
);
