import type { Page } from '@playwright/test';

import type { Journey, Leg } from '@/shared/api';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  approachEnd,
  getJourneyPath,
  LOCATIONS,
  moveTraveller,
  openJourneyWithChange,
  startGuidance,
} from './support/planning';
import type { SimulatorConsole } from './support/SimulatorConsole';

interface Fixtures {
  page: Page;
  app: AppDriver;
  simulators: SimulatorConsole;
}

test.use({ serverName: 'guidance' });

async function expectInstruction(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function startJourneyWithChange({
  page,
  app,
}: Fixtures): Promise<{ journey: Journey; firstRide: Leg; secondRide: Leg }> {
  await app.open(getJourneyPath(LOCATIONS.north, LOCATIONS.stadium), { pushPermission: 'granted' });
  await openJourneyWithChange(page);
  const journey = await startGuidance(page);
  const [firstRide, secondRide] = journey.legs.filter((leg) => leg.transit);
  if (!firstRide || !secondRide) throw new Error(`Journey id=${journey.id} has no change`);
  return { journey, firstRide, secondRide };
}

async function boardRide(fixtures: Fixtures, ride: Leg): Promise<void> {
  await moveTraveller(fixtures, ride.from, ride.startAt);
  await expectInstruction(fixtures.page, `Board ${ride.mode} ${ride.line}`);
}

async function passStops(fixtures: Fixtures, ride: Leg, maxStopCount = Infinity): Promise<void> {
  const stops = ride.transit?.intermediateStops ?? [];
  for (const [index, stop] of stops.slice(0, maxStopCount).entries()) {
    await moveTraveller(fixtures, stop, stop.arriveAt);
    await expectInstruction(fixtures.page, `${stops.length + 1 - index} stops left`);
  }
}

test(
  'guides an on-time journey with a change to its destination',
  { tag: '@guidance' },
  async ({ page, app, simulators }) => {
    const fixtures = { page, app, simulators };
    const { journey, firstRide, secondRide } = await startJourneyWithChange(fixtures);
    const reminders = await page.evaluate(() => window.deviceControls.getScheduledNotifications());
    expect(reminders.filter(({ title }) => title === 'Your stop should be next')).toHaveLength(2);

    for (const ride of [firstRide, secondRide]) {
      await boardRide(fixtures, ride);
      await passStops(fixtures, ride);
      await approachEnd(fixtures, ride);
      await expectInstruction(page, `Get off at the next stop, ${ride.toName}`);
      await expect(page.getByRole('button', { name: /^Buy/ })).toBeInViewport();
    }
    await moveTraveller(fixtures, journey.to, journey.arriveAt);

    await expectInstruction(page, 'You’ve arrived');
  },
);

test(
  'replans when a delay breaks the change, and resumes after a restart',
  { tag: '@guidance' },
  async ({ page, app, simulators }) => {
    const fixtures = { page, app, simulators };
    const { firstRide, secondRide } = await startJourneyWithChange(fixtures);
    const missedChange = page
      .getByText(`You’ll miss ${secondRide.mode} ${secondRide.line}`)
      .filter({ visible: true });
    await boardRide(fixtures, firstRide);
    await passStops(fixtures, firstRide, 1);

    await simulators.runScenario('delay-trip', { tripId: firstRide.tripId ?? '', minutes: '15' });
    await app.refetchQueries();
    await expect(missedChange).toBeVisible();
    const { legs } = await startGuidance(page, 'Take this route');

    expect(legs[0]?.tripId).toBe(firstRide.tripId);
    expect(legs.map((leg) => leg.tripId)).not.toContain(secondRide.tripId);
    await expect(missedChange).toBeHidden();

    await app.open('/plan', { isOffline: true });
    await page.getByRole('button', { name: /^Trip in progress/ }).click();
    await expectInstruction(page, `Get off at ${firstRide.toName}`);
  },
);
