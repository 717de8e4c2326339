import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import { users } from '../../src/db/schema/users.ts';
import { createSubscriber } from '../support/disruptions.ts';
import { signInStaff } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { app, context, simulators } = testApp;
const staff = await signInStaff(app, context);

const FIELDS = {
  lineIds: 'belrive:1',
  severity: 'severe',
  titleEn: 'No service',
  bodyEn: 'Use line 2.',
};

let id;
let subscriber;
beforeEach(async () => {
  id = randomUUID();
  await context.database.delete(users);
  subscriber = await createSubscriber(testApp);
});

function postForm(fields = {}, action = '') {
  return staff.post(`/admin/disruptions/${id}${action}`, { ...FIELDS, ...fields });
}

async function getDisruption(language = 'en') {
  return (await app.inject({ url: `/disruptions/${id}`, query: { language } })).json();
}

async function deliverPushes() {
  await runQueuedJobs(context);
  return simulators.push
    .listPushes(subscriber.pushToken)
    .filter(({ data }) => data.disruptionId === id);
}

describe('publishing', () => {
  it('previews the push and its recipient count without publishing', async () => {
    await createSubscriber(testApp, { lineIds: ['belrive:1', 'belrive:2'] });
    await createSubscriber(testApp, { notify: false });

    const { body } = await postForm({ lineIds: ['belrive:1', 'belrive:2'] }, '/preview');

    expect(body).toContain('Lines 1, 2 · No service');
    expect(body).toContain('2 devices will get a push.');
    expect((await getDisruption()).status).toBe(404);
  });

  it('sends one push when the form is submitted twice', async () => {
    await Promise.all([postForm(), postForm()]);

    expect(await deliverPushes()).toHaveLength(1);
  });

  it('uses the other language for an empty text', async () => {
    await postForm({ titleFr: 'Interruption', bodyEn: 'First\r\nSecond' });

    expect(await getDisruption('fr')).toMatchObject({
      title: 'Interruption',
      body: 'First\nSecond',
    });
  });

  it('reads the period in the time zone of the region, across a daylight saving change', async () => {
    await postForm({ startAt: '2027-03-27T21:00', endAt: '2027-03-28T21:00' });

    expect(await getDisruption()).toMatchObject({
      startAt: '2027-03-27T20:00:00.000Z',
      endAt: '2027-03-28T19:00:00.000Z',
    });
  });

  it.each([
    [{ lineIds: [] }, 'Choose at least one line.'],
    [{ lineIds: 'belrive:unknown' }, 'A line has left the timetable.'],
    [{ stopIds: 'belrive:stade' }, 'A stop isn’t served by any of these lines.'],
    [{ titleEn: ' ' }, 'Enter a title in at least one language.'],
    [{ titleEn: 'x'.repeat(101) }, 'Use at most 100 characters.'],
    [{ startAt: '2027-02-30T08:00', endAt: '2027-04-01T08:00' }, 'Enter a date and a time.'],
    [{ endAt: '2027-03-16T08:00' }, 'The end must be in the future'],
    [{ startAt: '2027-04-02T08:00', endAt: '2027-04-01T08:00' }, 'after the start'],
  ])('refuses %j and keeps the input', async (fields, expectedError) => {
    const { statusCode, body } = await postForm(fields);

    expect(statusCode).toBe(422);
    expect(body).toContain(expectedError);
    expect(body).toContain('Use line 2.</textarea>');
    expect(body).toContain('value="severe" checked');
  });

  it('shows markup in a title as text on every page', async () => {
    const fields = { titleEn: '"><img src=x>', bodyEn: '</textarea><img src=x>' };
    const previewPage = await postForm(fields, '/preview');
    await postForm(fields);

    const paths = ['/admin/disruptions', `/admin/disruptions/${id}/edit`, '/admin/audit'];
    for (const { body } of [previewPage, ...(await Promise.all(paths.map(staff.get)))]) {
      expect(body).toContain('&lt;img src=x>');
      expect(body).not.toContain('<img src=x');
    }
  });
});

describe('editing', () => {
  beforeEach(async () => {
    await postForm();
    await deliverPushes();
  });

  it('changes the text without a second push', async () => {
    await postForm({ titleEn: 'Delays' });

    expect((await getDisruption()).title).toBe('Delays');
    expect(await deliverPushes()).toHaveLength(1);
  });

  it('sends a second push on request', async () => {
    await postForm({ titleEn: 'Delays', shouldNotifyAgain: 'on' });

    expect((await deliverPushes()).map(({ title }) => title)).toEqual([
      'Line 1 · No service',
      'Line 1 · Delays',
    ]);
  });

  it('removes an ended disruption from the list', async () => {
    await staff.post(`/admin/disruptions/${id}/end`);

    expect((await app.inject('/disruptions')).body).not.toContain(id);
  });

  it('does not revive a disruption that a colleague has ended, and keeps the input', async () => {
    await staff.post(`/admin/disruptions/${id}/end`);

    const { statusCode, body } = await postForm({ titleEn: 'Delays' });

    expect(statusCode).toBe(409);
    expect(body).toContain('value="Delays"');
    expect((await app.inject('/disruptions')).body).not.toContain(id);
  });
});

it.each([
  ['line', 'tram 1', 'belrive:1'],
  ['line', 'c1', 'belrive:C1'],
  ['stop', 'republique', 'belrive:republique'],
])('ranks first in the %s search for "%s" the ID %s', async (kind, query, expectedId) => {
  const { body } = await staff.get(`/admin/disruptions/${kind}-choices?query=${query}`);

  expect(body.match(/value="([^"]+)"/)[1]).toBe(expectedId);
});
