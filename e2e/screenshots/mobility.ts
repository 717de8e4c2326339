import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import {
  enterBikeNumber,
  getHeading,
  pickCarStart,
  refetchUntilVisible,
  scanQrCode,
  setUpRider,
} from '../support/mobility';
import { pressButton } from '../support/pageActions';
import { pickLocation } from '../support/planning';

const DELAY_FAULT = { mode: 'delay', delayMs: 6000, requestCount: 1 } as const;

test.use({ serverName: 'mobility' });

test('bike', async ({ app, page, simulators, capture }) => {
  await setUpRider(app, page, simulators);
  await pressButton(page, 'Unlock a bike');
  await capture('bike-camera-permission');
  await app.setDeviceState({ cameraPermission: 'blocked' });
  await enterBikeNumber(page, '9999');
  await page.getByRole('alert').waitFor();
  await capture('bike-camera-blocked');
  await page.getByRole('tab', { name: 'Station' }).click();
  await page
    .getByRole('button', { name: /^Bike \d/ })
    .first()
    .waitFor();
  await capture('bike-station');

  await app.setDeviceState({ cameraPermission: 'granted' });
  await page.getByRole('tab', { name: 'Scan' }).click();
  await capture('bike-scan', { isMainScreen: true });
  await scanQrCode(page, 'Menu of the day');
  await capture('bike-foreign-code');
  await scanQrCode(page, 'dock:1:1');
  await page.getByText('Maximum for 24 hours').waitFor();
  await capture('bike-tariff', { isMainScreen: true });
  await simulators.setFault('partners', { mode: 'fail' });
  await pressButton(page, 'Unlock bike');
  await page.getByText('Service unavailable, try again').waitFor();
  await capture('bike-partner-error');
  await simulators.setFault('partners', DELAY_FAULT);
  await pressButton(page, 'Unlock bike');
  await capture('bike-unlocking');

  await page.getByText(/ · \d+ docks?$/).waitFor();
  await capture('bike-ride', { isMainScreen: true });
  await app.setDeviceState({ isOffline: true });
  await capture('bike-offline');
  await app.setDeviceState({ isOffline: false });
  await pressButton(page, /Dock the bike/);
  await capture('bike-docks');
  await page.getByRole('radio').first().click();
  await simulators.runScenario('dock-bike');
  await page.getByText('View receipt').waitFor();
  await capture('bike-summary', { isMainScreen: true });

  await pressButton(page, 'Done');
  await pressButton(page, 'Unlock a bike');
  await enterBikeNumber(page, '103');
  await pressButton(page, 'Unlock bike');
  await pressButton(page, 'I returned this bike');
  await capture('bike-report');
  await pressButton(page, 'Stop the meter');
  await getHeading(page, 'Return reported').waitFor();
  await capture('bike-under-review');
});

test('car', async ({ app, page, simulators, capture }) => {
  await setUpRider(app, page, simulators);
  await simulators.setFault('partners', DELAY_FAULT);
  await pressButton(page, 'Book a car');
  await capture('car-loading');
  await page.getByRole('radio').first().waitFor();
  await capture('car-booking', { isMainScreen: true });
  await pressButton(page, 'Change station');
  await capture('car-stations');
  await page.getByRole('radio', { name: /^République/ }).click();
  await pressButton(page, /^End,/);
  await capture('car-time');
  await pressButton(page, 'Apply');
  await pressButton(page, 'Confirm booking');
  await capture('car-licence');
  await pressButton(page, 'I do, book the car');
  await getHeading(page, 'Your car is booked').waitFor();
  await capture('car-booked', { isMainScreen: true });

  await pressButton(page, 'Minimise');
  await pressButton(page, 'Book a car');
  await pickCarStart(page, 10);
  await page.getByText(/^Booked until/).waitFor();
  await capture('car-too-soon', { isMainScreen: true });
  await pressButton(page, 'Back');
  await capture('wallet', { isMainScreen: true });

  await simulators.runScenario('start-car-booking');
  await pressButton(page, /^Shared car · /);
  await refetchUntilVisible(app, getHeading(page, 'Your car is ready'));
  await pressButton(page, 'Pick up');
  await getHeading(page, /^Return by/).waitFor();
  await capture('car-in-use', { isMainScreen: true });
  await pressButton(page, 'Extend');
  await page.getByRole('button', { name: /^Extend until/, disabled: false }).waitFor();
  await capture('car-extend');
  await pressButton(page, /^Extend until/);
  await pressButton(page, 'Return car');
  await simulators.setFault('partners', { mode: 'fail' });
  await pressButton(page, 'Lock and return');
  await page.getByRole('alert').waitFor();
  await capture('car-return-error');
  await simulators.clearFaults();
  await pressButton(page, 'Lock and return');
  await page.getByText('View receipt').waitFor();
  await capture('car-summary');
});

test('taxi', async ({ app, page, simulators, capture }) => {
  await setUpRider(app, page, simulators);
  await pressButton(page, 'Order a taxi');
  await capture('taxi-destination');
  await simulators.setFault('partners', { mode: 'fail' });
  await pickLocation(page, 'To', 'Stade');
  await page.getByText('Service unavailable, try again').waitFor();
  await capture('taxi-error');
  await simulators.clearFaults();
  await app.refetchQueries();
  await page.getByText('Estimated fare').waitFor();
  await capture('taxi-order', { isMainScreen: true });
  await pressButton(page, /^Order taxi.+€/);
  await getHeading(page, 'Finding your taxi…').waitFor();
  await capture('taxi-searching');
  await simulators.runScenario('find-no-taxi');
  await getHeading(page, 'No taxi found').waitFor();
  await capture('taxi-not-found');

  await pressButton(page, 'Order again');
  await pressButton(page, /^Order taxi.+€/);
  await app.setDeviceState({ pushPermission: 'denied' });
  await pressButton(page, 'Cancel for free');
  await simulators.runScenario('assign-taxi-driver');
  await pressButton(page, 'Yes, cancel');
  await getHeading(page, 'A driver has just been assigned').waitFor();
  await capture('taxi-cancellation-fee');
  await pressButton(page, 'Keep my booking');
  await capture('taxi-on-the-way', { isMainScreen: true });
  await pressButton(page, 'Minimise');
  await app.openTab('Plan');
  await capture('plan-bar');
  await pressButton(page, /^Your taxi/);
  await simulators.runScenario('start-taxi-ride');
  await getHeading(page, /^Arriving at/).waitFor();
  await capture('taxi-on-board');
  await simulators.runScenario('finish-taxi-ride');
  await page.getByText('View receipt').waitFor();
  await capture('taxi-summary');
});

test('carpool', async ({ app, page, simulators, capture }) => {
  await setUpRider(app, page, simulators);
  await pressButton(page, 'Book a carpool');
  await capture('carpool-destination');
  await pickLocation(page, 'To', 'République');
  await getHeading(page, 'No rides for this journey').waitFor();
  await capture('carpool-empty');
  await pickLocation(page, 'To', 'Aéroport');
  await page.getByRole('radio').first().waitFor();
  await capture('carpool-rides', { isMainScreen: true });
  await pressButton(page, 'Book this ride');
  await getHeading(page, 'Your ride is booked').waitFor();
  await capture('carpool-booked', { isMainScreen: true });
  await simulators.runScenario('cancel-carpool-ride');
  await refetchUntilVisible(app, getHeading(page, 'Your driver cancelled'));
  await capture('carpool-cancelled', { isMainScreen: true });
});

test('overdue car', async ({ app, page, simulators, capture }) => {
  await setUpRider(app, page, simulators, { cardName: 'declines' });
  await pressButton(page, 'Book a car');
  await pressButton(page, 'Confirm booking');
  await pressButton(page, 'I do, book the car');
  await getHeading(page, 'Your car is booked').waitFor();
  await simulators.advanceClock(40);
  await app.refetchQueries();
  await pressButton(page, 'Pick up');
  await getHeading(page, /^Return by/).waitFor();
  await simulators.advanceClock(180);
  await app.refetchQueries();
  await page.getByText('Your booking has run out').waitFor();
  await expect(page.getByText('The car is open.')).not.toBeInViewport();
  await capture('car-overdue');

  await pressButton(page, 'Return car');
  await pressButton(page, 'Lock and return');
  await page.getByRole('button', { name: /Your payment was declined/ }).waitFor();
  await capture('car-charge-declined');
});

test('guest', async ({ app, page, simulators, capture }) => {
  await app.open('/wallet', { locationPermission: 'denied' });
  await pressButton(page, 'Order a taxi');
  await capture('taxi-location-denied');
  await pressButton(page, 'Back');
  await simulators.setFault('partners', { mode: 'fail' });
  await pressButton(page, 'Book a car');
  await page.getByText('Service unavailable, try again').waitFor();
  await capture('car-error');
  await simulators.clearFaults();
  await app.refetchQueries();
  await page.getByRole('radio').first().waitFor();
  await capture('car-guest');
  await app.setDeviceState({ isOffline: true });
  await capture('car-offline');

  await app.open(`/sessions/${randomUUID()}`, { isOffline: false });
  await capture('session-guest');
  await simulators.setFault('api', { ...DELAY_FAULT, match: 'GET /sessions/' });
  await app.signIn();
  await capture('session-loading');
  await page.getByText('We can’t find this ride').waitFor();
  await capture('session-not-found');
});
