import { test } from '../support/fixtures';
import {
  getJourneyCards,
  getJourneyPath,
  LOCATIONS,
  openJourneyWithChange,
  pickLocation,
  toggleModes,
} from '../support/planning';

const MAIN_SCREEN = { isMainScreen: true };

test('plan form', async ({ app, page, capture }) => {
  await app.open('/plan');
  await pickLocation(page, 'To', 'Université de Belrive');
  await capture('plan', MAIN_SCREEN);

  await page.getByRole('button', { name: /^Preferences/ }).click();
  await capture('preferences', MAIN_SCREEN);
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('button', { name: /^When/ }).click();
  await capture('time', MAIN_SCREEN);
  await page.getByRole('button', { name: 'Apply' }).click();

  await app.setDeviceState({ position: { lat: 10, lon: 10, accuracyMeters: 10 } });
  await capture('plan-outside-region');
  await app.setDeviceState({ locationPermission: 'undetermined' });
  await capture('plan-location-not-asked');
  await app.setDeviceState({ locationPermission: 'blocked' });
  await capture('plan-location-blocked');
});

test('location search', async ({ app, page, simulators, capture }) => {
  await app.open('/plan');
  await page.getByRole('button', { name: /^To,/ }).click();
  await capture('search-first-use');
  await page.getByRole('button', { name: 'Back' }).click();
  await pickLocation(page, 'To', '12 Avenue Jean Moulin');
  await pickLocation(page, 'To', 'Grand Théâtre');
  await page.getByRole('button', { name: /^To,/ }).click();
  await capture('search-recent');
  await page.getByRole('button', { name: 'Choose on map' }).click();
  await capture('choose-on-map', MAIN_SCREEN);
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('textbox').fill('gare');
  await page
    .getByRole('button', { name: /^Gare de Belrive,/ })
    .first()
    .waitFor();
  await capture('search', MAIN_SCREEN);
  await page.getByRole('textbox').fill('zzyzx');
  await page.getByText('Nothing found').waitFor();
  await capture('search-empty');
  await simulators.setFault('api', { mode: 'fail', match: '/geocoding/search' });
  await page.getByRole('textbox').fill('stade');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await capture('search-error');
});

test('results and detail', async ({ app, page, capture }) => {
  await app.open(getJourneyPath(LOCATIONS.north, LOCATIONS.stadium));
  await getJourneyCards(page).first().waitFor();
  await capture('results', MAIN_SCREEN);

  await openJourneyWithChange(page);
  await capture('detail', MAIN_SCREEN);
  await page
    .getByRole('button', { name: /^\d+ stops/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Expand the panel' }).click();
  await page.getByRole('button', { name: 'Collapse the panel' }).waitFor();
  await capture('detail-expanded');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Bike,/ }).click();
  await capture('detail-bike');

  await page.getByRole('button', { name: 'Back' }).click();
  await app.setDeviceState({ isOffline: true });
  await app.refetchQueries();
  await capture('results-offline');
  await openJourneyWithChange(page);
  await capture('detail-offline');
});

test('date after the timetable', async ({ app, page, capture }) => {
  const path = getJourneyPath(LOCATIONS.north, LOCATIONS.stadium);
  await app.open(`${path}&dateTime=2100-02-01T08:00:00Z`);
  await page.getByText('No timetable for this date yet').waitFor();
  await capture('results-after-timetable');
});

test('results states', async ({ app, page, simulators, capture }) => {
  await app.open(getJourneyPath(LOCATIONS.south, LOCATIONS.otherCity));
  await getJourneyCards(page).first().waitFor();
  await capture('results-train');
  await page
    .getByRole('button', { name: /^Leave at.* Train/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Expand the panel' }).click();
  await capture('detail-train');
  await page.getByRole('button', { name: 'Back' }).click();

  await toggleModes(page, ['Bus and tram', 'Train', 'Bike', 'Shared car', 'Taxi', 'Carpool']);
  await page.getByRole('button', { name: 'Allow more modes' }).waitFor();
  await capture('results-empty');

  const swapButton = page.getByRole('button', { name: /^Swap/ });
  await simulators.setFault('api', { mode: 'refuse', match: '/journeys/search' });
  await swapButton.click();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await capture('results-error');

  await simulators.setFault('api', { mode: 'delay', delayMs: 10_000, match: '/journeys/search' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await capture('results-loading');
});
