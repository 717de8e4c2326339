import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import { insertSubscribers } from '../../dev/seed/insert-subscribers.ts';
import { pushDevices } from '../../src/db/schema/push-devices.ts';
import { users } from '../../src/db/schema/users.ts';
import { fanOutDisruption } from '../../src/modules/disruptions/fan-out.ts';
import { endDisruption } from '../../src/modules/disruptions/staff-disruptions.ts';
import { enqueueUserPush } from '../../src/modules/notifications/push-queue.ts';
import { createSubscriber, publishDisruption } from '../support/disruptions.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { app, context, clock, faults } = testApp;
const { listPushes, failNextPush, getDeliveredCount } = testApp.simulators.push;

beforeEach(async () => {
  await context.database.delete(users);
});

async function publishAndDeliver(overrides = {}) {
  const draft = await publishDisruption(testApp, overrides);
  await runQueuedJobs(context);
  return draft;
}

describe('recipients', () => {
  it('sends one push to a device with several affected favourite lines', async () => {
    const lineIds = ['belrive:1', 'belrive:2'];
    const { pushToken } = await createSubscriber(testApp, { lineIds });

    const { id } = await publishAndDeliver({ lineIds });

    expect(listPushes(pushToken)).toMatchObject([
      { title: 'Lines 1, 2 · Diversion', body: 'Use line 2.', data: { disruptionId: id } },
    ]);
  });

  it('sends to each device of a user in its own language', async () => {
    const english = await createSubscriber(testApp);
    const french = await createSubscriber(testApp, {
      email: english.email,
      language: 'fr',
      platform: 'android',
    });

    await publishAndDeliver();

    expect(listPushes(english.pushToken)).toMatchObject([
      { platform: 'ios', title: 'Line 1 · Diversion' },
    ]);
    expect(listPushes(french.pushToken)).toMatchObject([
      { platform: 'android', title: 'Ligne 1 · Déviation' },
    ]);
  });

  it('follows a change of language', async () => {
    const { pushToken, headers } = await createSubscriber(testApp);
    await app.inject({ method: 'PATCH', url: '/me', headers, body: { language: 'fr' } });

    await publishAndDeliver();

    expect(listPushes(pushToken)).toMatchObject([{ body: 'Prenez la ligne 2.' }]);
  });

  it.each([
    ['whose alerts are off', { notify: false }],
    ['that follows another line', { lineIds: ['belrive:3'] }],
  ])('skips a device %s', async (_name, options) => {
    const { pushToken } = await createSubscriber(testApp, options);

    await publishAndDeliver();

    expect(listPushes(pushToken)).toEqual([]);
  });

  it('skips a device that signs out before the delivery', async () => {
    const { pushToken, headers } = await createSubscriber(testApp);
    await fanOutDisruption(context, (await publishDisruption(testApp)).id);

    await app.inject({ method: 'DELETE', url: '/auth/tokens/current', headers });
    await runQueuedJobs(context);

    expect(listPushes(pushToken)).toEqual([]);
  });

  it('stops the alerts of the previous account when another registers the same token', async () => {
    const { pushToken } = await createSubscriber(testApp);
    await createSubscriber(testApp, { pushToken, lineIds: [] });

    await publishAndDeliver();

    expect(listPushes(pushToken)).toEqual([]);
  });

  it('sends only to the latest push token of a device', async () => {
    const { pushToken, headers } = await createSubscriber(testApp);
    const body = { platform: 'ios', token: randomUUID(), language: 'en' };
    await app.inject({ method: 'PUT', url: '/me/push-device', headers, body });

    await publishAndDeliver();

    expect(listPushes(pushToken)).toHaveLength(0);
    expect(listPushes(body.token)).toHaveLength(1);
  });

  it('reaches every device when they span several batches', async () => {
    await insertSubscribers(context, 'belrive:1', 1201);
    const previousCount = getDeliveredCount();

    await publishAndDeliver();

    expect(getDeliveredCount() - previousCount).toBe(1201);
  });
});

describe('content', () => {
  it.each([
    ['21:59', false],
    ['22:00', true],
    ['05:59', true],
    ['06:00', false],
  ])('at %s local time has isSilent=%s on both platforms', async (time, isSilent) => {
    clock.set(`2027-03-17T${time}:00+01:00`);
    const ios = await createSubscriber(testApp);
    const android = await createSubscriber(testApp, { platform: 'android' });

    await publishAndDeliver();

    expect([...listPushes(ios.pushToken), ...listPushes(android.pushToken)]).toMatchObject([
      { isSilent },
      { isSilent },
    ]);
  });

  it('says when an upcoming disruption starts', async () => {
    const { pushToken } = await createSubscriber(testApp);

    await publishAndDeliver({ startAt: new Date('2027-03-20T20:00:00Z') });

    expect(listPushes(pushToken)).toMatchObject([{ body: 'From Sat 20 Mar, 21:00. Use line 2.' }]);
  });

  it('carries markup as text', async () => {
    const { pushToken } = await createSubscriber(testApp);

    await publishAndDeliver({ title: { en: '<b>A & "B"</b>', fr: '' } });

    expect(listPushes(pushToken)).toMatchObject([{ title: 'Line 1 · <b>A & "B"</b>' }]);
  });

  it('truncates a long body between code points', async () => {
    const { pushToken } = await createSubscriber(testApp);

    await publishAndDeliver({ body: { en: '🚋'.repeat(1000), fr: '' } });

    expect(listPushes(pushToken)).toMatchObject([{ body: `${'🚋'.repeat(239)}…` }]);
  });
});

describe('faults', () => {
  it('sends no second push when the fan-out job runs again', async () => {
    const { pushToken } = await createSubscriber(testApp);
    const { id } = await publishAndDeliver();

    await fanOutDisruption(context, id);
    await runQueuedJobs(context);

    expect(listPushes(pushToken)).toHaveLength(1);
  });

  it('delivers after an outage of the relay', async () => {
    const { pushToken } = await createSubscriber(testApp);
    faults.set('push', { mode: 'fail', requestCount: 1 });
    await publishAndDeliver();
    expect(listPushes(pushToken)).toHaveLength(0);

    await runQueuedJobs(context);

    expect(listPushes(pushToken)).toHaveLength(1);
  });

  it('drops a push whose disruption expired during the outage', async () => {
    const { pushToken } = await createSubscriber(testApp);
    faults.set('push', { mode: 'fail', requestCount: 1 });
    await publishAndDeliver({ endAt: addHours(clock.now(), 1) });

    clock.advance(3_600_000);
    await runQueuedJobs(context);

    expect(listPushes(pushToken)).toEqual([]);
  });

  it('drops a push whose disruption was ended by staff during the outage', async () => {
    const { pushToken } = await createSubscriber(testApp);
    faults.set('push', { mode: 'fail', requestCount: 1 });
    const { id } = await publishAndDeliver();

    await endDisruption(context, 'staff@example.org', id);
    await runQueuedJobs(context);

    expect(listPushes(pushToken)).toEqual([]);
  });

  it('retries only the device whose delivery failed', async () => {
    const failing = await createSubscriber(testApp);
    const working = await createSubscriber(testApp);
    failNextPush(failing.pushToken, 'ServiceUnavailable');

    await publishAndDeliver();

    expect(listPushes(failing.pushToken)).toHaveLength(1);
    expect(listPushes(working.pushToken)).toHaveLength(1);
  });

  it.each(['BadDeviceToken', 'Unregistered', 'Requested entity was not found.'])(
    'removes a token after the error "%s"',
    async (providerError) => {
      const invalid = await createSubscriber(testApp);
      const valid = await createSubscriber(testApp);
      failNextPush(invalid.pushToken, providerError);

      await publishAndDeliver();

      expect(await context.database.select().from(pushDevices)).toMatchObject([
        { token: valid.pushToken },
      ]);
    },
  );
});

describe('a push to one user', () => {
  const text = { en: 'Your taxi is here', fr: 'Votre taxi est là' };
  const message = { title: text, body: text, data: { sessionId: '1' }, isUrgent: true };

  it('has a sound at night when it is urgent', async () => {
    clock.set('2027-03-16T23:00:00+01:00');
    const { userId, pushToken } = await createSubscriber(testApp);

    await enqueueUserPush(context, context.database, userId, message);
    await runQueuedJobs(context);

    expect(listPushes(pushToken)).toMatchObject([
      { title: text.en, data: message.data, isSilent: false },
    ]);
  });

  it('is not sent when its transaction rolls back', async () => {
    const { userId, pushToken } = await createSubscriber(testApp);

    const result = context.database.transaction(async (transaction) => {
      await enqueueUserPush(context, transaction, userId, message);
      transaction.rollback();
    });
    await expect(result).rejects.toThrow('Rollback');
    await runQueuedJobs(context);

    expect(listPushes(pushToken)).toEqual([]);
  });
});
