import { addHours } from 'date-fns';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { disruptions } from '../../src/db/schema/disruptions.ts';
import { endDisruption } from '../../src/modules/disruptions/staff-disruptions.ts';
import { publishDisruption } from '../support/disruptions.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { app, context, clock } = testApp;

beforeEach(async () => {
  await context.database.delete(disruptions);
});

/** Leaves out the alerts of the simulated feeds. */
async function listPublished(drafts, language = 'en') {
  const response = await app.inject({ url: '/disruptions', query: { language } });
  return response.json().disruptions.filter(({ id }) => drafts.some((draft) => draft.id === id));
}

it('lists a disruption in the requested language, with its lines', async () => {
  const draft = await publishDisruption(testApp);

  expect(await listPublished([draft], 'fr')).toMatchObject([
    {
      title: 'Déviation',
      body: 'Prenez la ligne 2.',
      lineIds: ['belrive:1'],
      lines: [{ shortName: '1' }],
      endAt: null,
    },
  ]);
});

it('lists the most severe disruption first', async () => {
  const drafts = [];
  for (const severity of ['info', 'severe', 'warning'])
    drafts.push(await publishDisruption(testApp, { severity }));

  expect((await listPublished(drafts)).map(({ severity }) => severity)).toEqual([
    'severe',
    'warning',
    'info',
  ]);
});

it('includes the platforms of a stop, so that journey legs can be matched', async () => {
  const { stops } = context.region.timetable;
  const platformIds = stops
    .filter(({ id, name }) => id.startsWith('belrive:') && name === 'République')
    .map(({ id }) => id);

  const [disruption] = await listPublished([
    await publishDisruption(testApp, { stopIds: ['belrive:republique'] }),
  ]);

  expect(disruption.stops).toMatchObject([{ name: 'République' }]);
  expect(platformIds.length).toBeGreaterThan(1);
  expect(disruption.stopIds).toEqual(expect.arrayContaining(platformIds));
});

it('stops listing a disruption at its end', async () => {
  const draft = await publishDisruption(testApp, { endAt: addHours(clock.now(), 1) });

  clock.advance(3_600_000);

  expect(await listPublished([draft])).toEqual([]);
});

it('returns an ended disruption by its ID, for a push that is opened late', async () => {
  const { id } = await publishDisruption(testApp);
  await endDisruption(context, 'staff@example.org', id);

  const response = await app.inject(`/disruptions/${id}`);

  expect(response.json()).toMatchObject({ title: 'Diversion', endAt: clock.now().toISOString() });
});

it('answers 404 for an unknown ID', async () => {
  expect((await app.inject('/disruptions/unknown')).json().code).toBe('disruption_not_found');
});

it('keeps serving disruptions while their table cannot be read', async () => {
  const draft = await publishDisruption(testApp);
  await context.database.execute(sql`ALTER TABLE disruptions RENAME TO unreadable`);
  onTestFinished(async () => {
    await context.database.execute(sql`ALTER TABLE unreadable RENAME TO disruptions`);
  });

  await expect(context.disruptionCache.refresh()).rejects.toThrow();

  expect(await listPublished([draft])).toHaveLength(1);
  expect((await app.inject(`/disruptions/${draft.id}`)).statusCode).toBe(200);
});
