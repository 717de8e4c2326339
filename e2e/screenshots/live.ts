import type { Page } from '@playwright/test';

import type { DepartureBoard } from '@/shared/api';

import { test } from '../support/fixtures';
import { waitForMap, zoomMap } from '../support/mapFrame';

const STATION_PATH = '/stops/trains:gare-de-belrive';
const STOP_PATH = '/stops/belrive:republique';
const SCREENS = [
  { name: 'stop', path: STOP_PATH, apiPath: '/stops/' },
  { name: 'line', path: '/lines/belrive:1', apiPath: '/lines/' },
  { name: 'nearby', path: '/nearby', apiPath: '/nearby' },
  { name: 'traffic', path: '/traffic', apiPath: '/traffic' },
];
const CARDS = [
  { name: 'bike-station', row: /Bike station/ },
  { name: 'stop', row: /Tram stop/ },
  { name: 'car-park', row: /Car park/ },
  { name: 'car-station', row: /Shared car station/ },
  { name: 'point-of-interest', row: /Culture|Public service|Attraction/ },
];
/** Each step starts from the previous one, and the first from Nearby's initial zoom level. */
const ZOOM_STEPS = [
  { name: 'street', levelCount: 1 },
  { name: 'district', levelCount: -2 },
  { name: 'city', levelCount: -2 },
];

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first();
}

test('stop and line', async ({ page, app, simulators, capture }) => {
  const { departures } = await app.callApi<DepartureBoard>(
    'GET',
    `${STATION_PATH}/departures?mode=train`,
  );
  const [lateTripId = '', cancelledTripId = ''] = departures.map(({ tripId }) => tripId).slice(1);
  await simulators.runScenario('delay-trip', { tripId: lateTripId, minutes: '4' });
  await simulators.runScenario('cancel-trip', { tripId: cancelledTripId });
  await simulators.runScenario('change-platform');
  await app.open(STATION_PATH);
  await page.getByText('+4 min').first().waitFor();
  await capture('station', { isMainScreen: true });
  await page.getByRole('tab', { name: 'Arrivals' }).click();
  await getButton(page, /, from /).waitFor();
  await capture('station-arrivals');
  await simulators.runScenario('reset-trips');
  await page.route(/\/arrivals/, (route) => route.fulfill({ json: { arrivals: [] } }));
  await app.refetchQueries();
  await page.getByText('No arrivals').waitFor();
  await capture('station-empty');

  await app.open('/stops/coaches:chenevert-mairie');
  await getButton(page, /Scheduled/).waitFor();
  await capture('stop-scheduled');

  await app.open(STOP_PATH);
  await getButton(page, /^Tram 1, to/).waitFor();
  await capture('stop', { isMainScreen: true });
  await app.setDeviceState({ isOffline: true });
  await capture('stop-offline');
  await app.setDeviceState({ isOffline: false });

  await getButton(page, /^Tram 1, to/).click();
  await waitForMap(page);
  await capture('line', { isMainScreen: true });
  await app.setDeviceState({ isOffline: true });
  await capture('line-offline');
});

test('nearby', async ({ page, app, capture }) => {
  await app.open('/nearby');
  await waitForMap(page);
  await capture('nearby', { isMainScreen: true });
  await getButton(page, /^Expand/).click();
  await capture('nearby-list');
  await getButton(page, /^Collapse/).click();

  await page.getByRole('switch', { name: 'Cycle paths' }).click();
  await page.getByRole('checkbox', { name: 'Points of interest' }).dispatchEvent('click');
  for (const { name, row } of CARDS) {
    // The row may be below the edge of the collapsed sheet.
    await getButton(page, row).dispatchEvent('click');
    await capture(`nearby-${name}`, { isMainScreen: name === 'stop' });
    await getButton(page, 'Close').click();
  }

  await getButton(page, /Shared car station/).dispatchEvent('click');
  await getButton(page, 'Book car').click();
  await page.getByRole('radio').first().waitFor();
  await capture('nearby-book-car');
});

test('map zoom levels', async ({ page, app, capture }) => {
  await app.open('/nearby');
  for (const { name, levelCount } of ZOOM_STEPS) {
    await zoomMap(page, levelCount);
    await capture(`map-${name}`);
  }
});

test('nearby without a usable position', async ({ page, app, capture }) => {
  await app.open('/nearby', { locationPermission: 'denied' });
  await waitForMap(page);
  await capture('nearby-location-denied');
  await app.open('/nearby', {
    locationPermission: 'granted',
    position: { lat: 40, lon: 2, accuracyMeters: 10 },
  });
  await waitForMap(page);
  await capture('nearby-outside-region');
  await app.setDeviceState({ isOffline: true });
  await capture('nearby-offline');
  await app.open('/nearby', {
    isOffline: false,
    position: { lat: 46.93, lon: 1.92, accuracyMeters: 10 },
  });
  await waitForMap(page);
  await capture('nearby-empty');
  await (
    await waitForMap(page)
  )
    .locator('#map')
    .evaluate(() =>
      parent.postMessage(JSON.stringify({ type: 'failed', reason: 'WebGL is unavailable' }), '/'),
    );
  await getButton(page, 'Reload map').waitFor();
  await capture('map-failed');
});

test('traffic', async ({ page, app, capture }) => {
  await app.open('/traffic');
  await waitForMap(page);
  await capture('traffic');
  await app.setDeviceState({ isOffline: true });
  await capture('traffic-offline');
  await app.setDeviceState({ isOffline: false });
  await getButton(page, /incidents?$/).click();
  await capture('traffic-list');
  await getButton(page, /, Since /).click();
  await capture('traffic-incident', { isMainScreen: true });
  await getButton(page, 'Close').click();
  await getButton(page, 'Show the whole region').click();
  await capture('traffic-region');

  await page.route(/\/traffic$/, (route) =>
    route.fulfill({ json: { updatedAt: null, segments: [], incidents: [] } }),
  );
  await app.refetchQueries();
  await page.getByText('Road speeds unavailable').waitFor();
  await getButton(page, /incidents?$/).click();
  await capture('traffic-disruptions-only');
  await page.route(/\/disruptions\?/, (route) => route.fulfill({ json: { disruptions: [] } }));
  await app.refetchQueries();
  await getButton(page, 'Back to the map').waitFor();
  await capture('traffic-empty');
});

test('loading, failed and missing', async ({ page, app, simulators, capture }) => {
  for (const { name, path, apiPath } of SCREENS) {
    await simulators.setFault('api', { mode: 'delay', delayMs: 14_000, match: `GET ${apiPath}` });
    await app.open(path);
    await capture(`${name}-loading`);
    await simulators.setFault('api', { mode: 'fail', match: `GET ${apiPath}` });
    await app.open(path);
    await getButton(page, 'Try again').waitFor();
    await capture(`${name}-error`);
  }
  for (const name of ['stop', 'line']) {
    await app.open(`/${name}s/removed`);
    await page.getByText('not found').waitFor();
    await capture(`${name}-removed`);
  }
});
