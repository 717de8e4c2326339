import type { DepartureBoard, Nearby, NearbyPlace } from '@/shared/api';
import type { AppMessage } from '@/shared/map/mapMessages';

import { expect, test } from './support/fixtures';
import { waitForMap, zoomMap } from './support/mapFrame';

const STATION_ID = 'trains:gare-de-belrive';

test('a train that is 4 minutes late shows its platform and "+4 min" @acceptance-4', async ({
  page,
  app,
  simulators,
}) => {
  const { departures } = await app.callApi<DepartureBoard>(
    'GET',
    `/stops/${STATION_ID}/departures?mode=train`,
  );
  const { tripId = '', platform = '' } = departures[1] ?? {};
  await simulators.runScenario('delay-trip', { tripId, minutes: '4' });

  await app.open(`/stops/${STATION_ID}`);

  const row = page.getByRole('button', { name: `4 minutes late, Platform ${platform}` }).first();
  await expect(row.getByText('+4 min', { exact: true })).toBeVisible();
  await expect(row.getByText(String(platform), { exact: true })).toBeVisible();
  await simulators.runScenario('reset-trips');
});

test('with location denied, Nearby centres on the city centre and asks for permission @acceptance-12', async ({
  page,
  app,
}) => {
  const university = { lat: 47.02712, lon: 2.00589, accuracyMeters: 10 };
  await app.open('/', { locationPermission: 'denied', position: university });

  await app.openTab('Nearby');

  const map = await waitForMap(page);
  await expect(map.getByRole('button', { name: /République/ }).first()).toBeInViewport();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(map.getByRole('button', { name: /Université/ }).first()).toBeInViewport();
});

test('a cluster splits into its pins, and a pin opens its live counts', async ({ page, app }) => {
  // The map has a single cluster: the places of one square, and copies of its stop.
  await page.route(/\/nearby\?.*kinds=/, async (route) => {
    const nearby: Nearby = await (await route.fetch()).json();
    const places = nearby.places
      .filter(({ name }) => name.endsWith('République'))
      .flatMap((place): NearbyPlace[] =>
        place.kind === 'stop' ? ['1', '2', '3'].map((id) => ({ ...place, id })) : [place],
      );
    await route.fulfill({ json: { ...nearby, places } });
  });
  await app.open('/nearby', { locationPermission: 'denied' });
  await zoomMap(page, -3);
  const map = await waitForMap(page);
  const bikePin = map.getByRole('button', { name: 'République, Bike station' });
  const cluster = map.getByRole('button', { name: 'places, zoom in' }).first();
  await expect(cluster).toBeVisible();
  await expect(bikePin).toHaveCount(0);

  await cluster.click();
  await expect(cluster).toBeHidden();
  await zoomMap(page, 1);
  await bikePin.click();

  await expect(page.getByRole('heading', { name: 'République' })).toBeVisible();
  await expect(page.getByText(/^\d+ bikes? · \d+ docks?$/)).toBeVisible();
});

test('the map page stays loaded across tabs and receives only changed layers', async ({
  page,
  app,
}) => {
  await page.route(/\/nearby\?.*kinds=/, (route) =>
    route.fulfill({ json: { places: [], availableKinds: ['stop'] } }),
  );
  await app.open('/nearby', { locationPermission: 'denied' });
  await page.getByText('Nothing around here').waitFor();
  const messages = await (await waitForMap(page)).locator('#map').evaluateHandle(() => {
    const received: AppMessage[] = [];
    window.addEventListener('message', (event) => received.push(JSON.parse(event.data)));
    return received;
  });

  await app.openTab('Account');
  await app.openTab('Nearby');
  await app.refetchQueries();
  await page.getByRole('switch', { name: 'Cycle paths' }).click();

  await expect
    .poll(async () => (await messages.jsonValue()).filter(({ type }) => type !== 'rangeData'))
    .toEqual([{ type: 'update', changes: { showsCyclePaths: true } }]);
});

test('markup in feed text reaches the map as text', async ({ page, app }) => {
  const road = '"></button><img src="data:,"></script>';
  await page.route(/\/traffic$/, async (route) => {
    const traffic = await (await route.fetch()).json();
    const incident = { ...traffic.incidents[0], road, lat: 47, lon: 2 };
    await route.fulfill({ json: { ...traffic, incidents: [incident] } });
  });
  await app.open('/traffic');

  const map = await waitForMap(page);
  await map.getByRole('button', { name: road }).click();

  await expect(page.getByText(road)).toBeVisible();
  await expect(map.locator('img')).toHaveCount(0);
});

test('the map survives an update that arrives while its WebGL context is lost', async ({
  page,
  app,
}) => {
  await app.open('/traffic');
  await page.getByText('Live', { exact: true }).waitFor();
  const canvas = (await waitForMap(page)).locator('canvas');
  const contextControl = await canvas.evaluateHandle((element: HTMLCanvasElement) =>
    element.getContext('webgl2')?.getExtension('WEBGL_lose_context'),
  );
  await page.route(/\/traffic$/, (route) =>
    route.fulfill({ json: { updatedAt: null, segments: [], incidents: [] } }),
  );

  await contextControl.evaluate((control) => control?.loseContext());
  await app.refetchQueries();
  await expect((await waitForMap(page)).getByRole('button', { name: /^Accident/ })).toHaveCount(0);
  await contextControl.evaluate((control) => control?.restoreContext());

  await expect(page.getByRole('button', { name: 'Reload map' })).toBeHidden();
  await waitForMap(page);
});
