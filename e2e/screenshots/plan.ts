import { test } from '../support/fixtures';
import {
  getJourneyCards,
  getJourneyPath,
  LOCATIONS,
  openJourneyWithChange,
  patchSearchResponses,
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
  await simulators.setFault('api', { mode: 'delay', delayMs: 10_000, match: '/geocoding/search' });
  await page.getByRole('button', { name: 'Clear the search' }).click();
  await page.getByRole('textbox').fill('musée');
  await capture('search-loading');
});

test('results and detail', async ({ app, page, capture }) => {
  await app.open(getJourneyPath(LOCATIONS.north, LOCATIONS.stadium));
  await getJourneyCards(page).first().waitFor();
  await capture('results', MAIN_SCREEN);
  const editButton = page.getByRole('button', { name: 'Edit start and destination' });
  await editButton.click();
  await capture('results-editing');
  await editButton.click();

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
  await page.getByRole('button', { name: /^Taxi,/ }).click();
  await capture('detail-taxi');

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

test('places beyond the network', async ({ app, page, capture }) => {
  await app.open(getJourneyPath(LOCATIONS.north, LOCATIONS.forest));
  await page.getByText('No journey found').waitFor();
  await capture('results-none');

  await app.open(getJourneyPath(LOCATIONS.north, LOCATIONS.hamlet));
  await page.getByRole('button', { name: /^Walk up to/ }).waitFor();
  await capture('results-relax-walk');
  await toggleModes(page, ['Train']);
  await page.getByRole('button', { name: 'Allow both' }).waitFor();
  await capture('results-relax-both');
});

test('results without transit', async ({ app, page, capture }) => {
  await app.open(getJourneyPath(LOCATIONS.south, LOCATIONS.nearSouth));
  await page.getByText('Close enough to walk').waitFor();
  await capture('results-walkable');
  await toggleModes(page, ['Bus and tram']);
  await page.getByText('Bus and tram are turned off').waitFor();
  await capture('results-transit-off');
});

test('results without a step-free journey', async ({ app, page, capture }) => {
  // The hint of a real response is replaced, since the demo region's buses and trams are step-free.
  await patchSearchResponses(page, ({ relaxation }) => ({
    relaxation: relaxation && { ...relaxation, preference: 'stepFree' },
  }));
  await app.open(getJourneyPath(LOCATIONS.north, LOCATIONS.hamlet));
  await page.getByRole('button', { name: /^Preferences/ }).click();
  await page.getByRole('switch', { name: /^Step-free/ }).click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('button', { name: 'Turn off step-free' }).waitFor();
  await capture('results-relax-step-free');
});

test('unusable links', async ({ app, capture }) => {
  await app.open('/journey?to=47.0');
  await capture('link-invalid');
  await app.open(getJourneyPath(LOCATIONS.stadium, LOCATIONS.stadium));
  await capture('results-same-endpoints');
});

test('earliest arrival listed second', async ({ app, page, capture }) => {
  // The demo timetable is too regular to produce this order, so a real response is reordered.
  await patchSearchResponses(page, (body) => {
    const [first, second, ...others] = body.journeys.filter(({ legs }) =>
      legs.some(({ mode }) => mode === 'train'),
    );
    return { journeys: [second, { ...first, labels: ['earliest_arrival'] }, ...others] };
  });
  await app.open(getJourneyPath(LOCATIONS.south, LOCATIONS.otherCity));
  await page.getByText('Arrives first').waitFor();
  await capture('results-arrives-first');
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
