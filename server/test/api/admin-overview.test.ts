import { expect, it } from 'vitest';
import { formatServiceDate } from '../../src/routing/timetable/calendar.ts';
import { signInStaff } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const { app, context, clock, faults, simulators } = await createTestApp();

async function getOverview() {
  await context.liveData.refresh('bike_stations');
  const staff = await signInStaff(app, context);
  return (await staff.get('/admin')).body;
}

function getSourceStatus(html, sourceName) {
  return html.match(new RegExp(`${sourceName}.*?class="badge[^>]*>([^<]+)`))[1];
}

it('shows a source that answers as live', async () => {
  expect(getSourceStatus(await getOverview(), 'Bike stations')).toBe('Live');
});

it('shows a source that is down as failing', async () => {
  faults.set(simulators.gbfs.name, { mode: 'fail' });

  expect(getSourceStatus(await getOverview(), 'Bike stations')).toBe('Failing');
});

it.each([
  [15, '15 days left', false],
  [14, '14 days left', true],
  [0, 'Ends today', true],
  [-1, 'Expired', true],
])(
  'shows a timetable with %i remaining days as "%s", with hasWarning=%s',
  async (remainingDays, expectedLabel, hasWarning) => {
    const lastServiceDay = Math.min(
      ...context.region.timetable.feeds.map((feed) => feed.lastServiceDay),
    );
    clock.set(`${formatServiceDate(lastServiceDay - remainingDays)}T12:00:00Z`);

    const html = await getOverview();

    expect(html).toContain(`>${expectedLabel}<`);
    expect(html.includes('A new timetable is needed')).toBe(hasWarning);
  },
);
