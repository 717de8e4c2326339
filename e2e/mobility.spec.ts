import type { Page } from '@playwright/test';

import type { MobilitySession, SessionList, StatementLine } from '@/shared/api';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  enterBikeNumber,
  getHeading,
  pickCarStart,
  refetchUntilVisible,
  scanQrCode,
  setUpRider,
} from './support/mobility';
import { pressButton } from './support/pageActions';
import { getJourneyPath, LOCATIONS, pickLocation } from './support/planning';

const JOURNEY_PATH = getJourneyPath(LOCATIONS.north, LOCATIONS.otherCity);

async function listLines(app: AppDriver): Promise<StatementLine[]> {
  return (await app.callApi<{ lines: StatementLine[] }>('GET', '/statement-lines')).lines;
}

async function listSessions(app: AppDriver): Promise<MobilitySession[]> {
  return (await app.callApi<SessionList>('GET', '/sessions')).sessions;
}

/** The open summary has the amount of the account's only statement line, and leads to its receipt. */
async function expectFareLine(app: AppDriver, page: Page, service: string): Promise<void> {
  await pressButton(page, /View receipt/);
  const lines = await listLines(app);
  expect(lines).toMatchObject([{ service, kind: 'fare' }]);
  for (const { description, amountCents } of lines) {
    await expect(page.getByText(description.en).filter({ visible: true })).toBeVisible();
    await pressButton(page, 'Back');
    const amount = `€${(amountCents / 100).toFixed(2)}`;
    await expect(page.getByText(amount).filter({ visible: true })).toHaveCount(1);
  }
}

test('a second bike is refused until the first is docked and billed @acceptance-7', async ({
  app,
  page,
  simulators,
}) => {
  await setUpRider(app, page, simulators);
  await pressButton(page, 'Unlock a bike');
  await pressButton(page, 'Use the camera');
  await scanQrCode(page, 'dock:1:1');
  await pressButton(page, 'Unlock bike');
  await expect(page.getByText('Ride time')).toBeVisible();
  await pressButton(page, 'Minimise');

  await pressButton(page, 'Unlock a bike');
  await enterBikeNumber(page, '103');
  await pressButton(page, 'Unlock bike');
  await expect(page.getByText('You already have a bike.')).toBeVisible();
  expect(await listSessions(app)).toHaveLength(1);

  await pressButton(page, 'Back');
  await pressButton(page, /You have a ride in progress/);
  await simulators.runScenario('dock-bike');
  await expect(getHeading(page, 'Bike returned')).toBeVisible();
  await expectFareLine(app, page, 'bike');
});

test('a car cannot be booked 10 minutes ahead @acceptance-8', async ({ app, page, simulators }) => {
  await setUpRider(app, page, simulators);
  await pressButton(page, 'Book a car');

  await pickCarStart(page, 10);
  await pressButton(page, 'Confirm booking');

  await expect(page.getByRole('alert')).toContainText('Start at least 15 minutes from now.');
  expect(await listSessions(app)).toEqual([]);
});

test('a car is booked, picked up, extended, returned and billed', async ({
  app,
  page,
  simulators,
}) => {
  await setUpRider(app, page, simulators);
  await pressButton(page, 'Book a car');
  await pressButton(page, 'Confirm booking');
  await pressButton(page, 'I do, book the car');
  await expect(page.getByRole('button', { name: /^Pick up from/ })).toBeDisabled();

  await simulators.runScenario('start-car-booking');
  await refetchUntilVisible(app, getHeading(page, 'Your car is ready'));
  await pressButton(page, 'Pick up');
  await expect(getHeading(page, /^Return by/)).toBeVisible();
  await pressButton(page, 'Extend');
  await pressButton(page, /^Extend until/);
  await expect(getHeading(page, 'Extend your booking')).toBeHidden();
  await pressButton(page, 'Return car');
  await pressButton(page, 'Lock and return');

  await expect(getHeading(page, 'Car returned')).toBeVisible();
  await expectFareLine(app, page, 'car');
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: /^Renault Zoe.*€/ })).toBeVisible();
});

test('a taxi without a driver is cancelled with no line @acceptance-9', async ({
  app,
  page,
  simulators,
}) => {
  await setUpRider(app, page, simulators);
  await pressButton(page, 'Order a taxi');
  await pickLocation(page, 'To', 'Stade');
  await pressButton(page, /^Order taxi.+€/);
  await expect(getHeading(page, 'Finding your taxi…')).toBeVisible();
  const [session] = await listSessions(app);

  await pressButton(page, 'Cancel for free');
  await pressButton(page, 'Yes, cancel');

  await expect(getHeading(page, 'Booking cancelled')).toBeVisible();
  expect(await app.callApi('GET', `/sessions/${session?.id}`)).toMatchObject({
    state: 'cancelled',
  });
  expect(await listLines(app)).toEqual([]);
});

test('the taxi of a journey is ordered, followed across a restart and billed', async ({
  app,
  page,
  simulators,
}) => {
  await setUpRider(app, page, simulators, { path: JOURNEY_PATH });
  await pressButton(page, /^Taxi, /);
  await pressButton(page, /^Order taxi/);
  await expect(page.getByText('Estimated fare')).toBeVisible();
  await pressButton(page, /^Order taxi.+€/);
  await expect(getHeading(page, 'Finding your taxi…')).toBeVisible();

  await simulators.runScenario('assign-taxi-driver');
  await app.open('/plan');
  await pressButton(page, /^Your taxi/);
  await simulators.runScenario('start-taxi-ride');
  await expect(getHeading(page, /^Arriving at/)).toBeVisible();
  await simulators.runScenario('finish-taxi-ride');

  await expect(getHeading(page, 'You’ve arrived')).toBeVisible();
  await expectFareLine(app, page, 'taxi');
});

test('the carpool of a journey is booked, listed in the Wallet and billed', async ({
  app,
  page,
  simulators,
}) => {
  await setUpRider(app, page, simulators, { path: JOURNEY_PATH });
  await pressButton(page, /^Carpool, /);
  await pressButton(page, /^Book carpool/);
  await pressButton(page, 'Book this ride');
  await expect(getHeading(page, 'Your ride is booked')).toBeVisible();

  await app.open('/wallet');
  await pressButton(page, /^Carpool · /);
  await simulators.runScenario('start-carpool-ride');
  await simulators.runScenario('finish-carpool-ride');

  await refetchUntilVisible(app, getHeading(page, 'You’ve arrived'));
  await expectFareLine(app, page, 'carpool');
});
