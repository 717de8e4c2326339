import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NearbyKind, type NearbyPlace } from '@/shared/api';
import {
  advanceTime,
  mockApi,
  mockApiNetworkError,
  mockApiProblem,
  renderApp,
  testRegion,
} from '@test';
import { buildDisruption } from '@test/accountBuilders';
import {
  buildBikeStation,
  buildCarPark,
  buildDeparture,
  buildStop,
  TEST_GEOMETRY,
  toTestInstant,
  tramLine,
} from '@test/liveBuilders';
import { pressBackButton } from '@test/pressBackButton';

const userPoint = { lat: 47.2163, lon: -1.5559 };
const position = { ...userPoint, accuracyMeters: 10 };
const stop: NearbyPlace = { ...buildStop(), kind: 'stop', distanceMeters: 0 };
const museum: NearbyPlace = {
  ...userPoint,
  kind: 'poi',
  id: '1',
  name: 'Musée d’arts',
  category: 'culture',
  distanceMeters: 0,
};
const distantViewport = {
  center: { lat: 47.3, lon: -1.4 },
  zoom: 16,
  bounds: { south: 47.299, west: -1.401, north: 47.301, east: -1.399 },
  isUserGesture: true,
};
const BIKE_PIN_LABEL = 'Hôtel de Ville, Bike station, 7 bikes, 4 docks';

function mockPlaces(places: NearbyPlace[], availableKinds = Object.values(NearbyKind)) {
  return mockApi('getNearby', ({ query }) => ({
    places: places.filter((place) => query.kinds.split(',').includes(place.kind)),
    availableKinds,
  }));
}

async function renderNearby(options = {}) {
  const { user, device } = await renderApp({ route: { name: 'Nearby' }, position, ...options });
  await advanceTime(1_000);
  return { user, map: device.mapHost };
}

async function openCard(place: NearbyPlace) {
  mockPlaces([place]);
  const app = await renderNearby();
  await app.user.press(await screen.findByText(place.name));
  await screen.findByRole('heading', { name: place.name });
  return app;
}

describe('NearbyPage', () => {
  it('centres on the user and lists places by their distance from the user', async () => {
    mockPlaces([buildCarPark(), buildBikeStation({ lat: 47.216 })]);
    const { map } = await renderNearby();

    const rows = await screen.findAllByRole('button', { name: /metres$/ });
    expect(rows[0]).toHaveTextContent(/Hôtel de Ville/);
    expect(rows[1]).toHaveTextContent(/Feydeau/);
    expect(map.getState()?.camera).toMatchObject({ center: userPoint });
  });

  it('centres on the city centre and asks for permission when location is denied', async () => {
    mockPlaces([]);
    const { user, map } = await renderNearby({ locationPermission: 'denied' });
    expect(map.getState()?.camera).toMatchObject({ center: testRegion.center });

    await user.press(screen.getByRole('button', { name: 'Use my location' }));

    await waitFor(() => expect(map.getState()?.camera).toMatchObject({ center: userPoint }));
  });

  it('centres on the city centre when the user is outside the region', async () => {
    mockPlaces([]);
    const { map } = await renderNearby({ position: { ...position, lat: 10 } });

    expect(map.getState()).toMatchObject({
      camera: { center: testRegion.center },
      userPosition: null,
    });
  });

  it('opens the card of a pin', async () => {
    mockPlaces([buildBikeStation()]);
    const { user } = await renderNearby();

    await user.press(await screen.findByRole('button', { name: BIKE_PIN_LABEL }));

    expect(screen.getByText('Bike station · 4 min walk')).toBeOnTheScreen();
  });

  it('closes the card on a press on the map', async () => {
    const { map } = await openCard(buildBikeStation());

    act(() => map.emitMessage({ type: 'mapPress', point: userPoint }));

    expect(screen.queryByRole('heading', { name: 'Hôtel de Ville' })).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('closes the card with the back button, and stays on the map', async () => {
      await openCard(buildBikeStation());

      pressBackButton();

      expect(screen.getByRole('heading', { name: 'Near you' })).toBeOnTheScreen();
    });
  }

  it.each([
    ['7 bikes · 4 docks', buildBikeStation()],
    ['1 bike', buildBikeStation({ bikes: 1, docks: null })],
    ['You can return a bike here, but not take one.', buildBikeStation({ isRenting: false })],
    ['112 free / 400', buildCarPark()],
    ['Full', buildCarPark({ kind: 'park_and_ride', free: 0 })],
    ['Closed', buildCarPark({ free: 0, isOpen: false })],
  ])('shows "%s" on the card', async (expectedText, place) => {
    await openCard(place);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('replaces "Live" with the time of the count once it is over 5 minutes old', async () => {
    await openCard(buildBikeStation({ updatedAt: toTestInstant('08:36') }));
    expect(screen.getByText('Live')).toBeOnTheScreen();

    await advanceTime(30_000);

    expect(await screen.findByText('last updated 08:36')).toBeOnTheScreen();
  });

  it('refreshes the counts of the open card, and does not poll the stops', async () => {
    await openCard(buildBikeStation());
    const { requests } = mockPlaces([buildBikeStation({ bikes: 6, docks: 5 })]);

    await advanceTime(30_000);

    expect(await screen.findByText('6 bikes · 5 docks')).toBeOnTheScreen();
    expect(requests).toHaveLength(1);
  });

  it("shows a stop's next departures", async () => {
    mockApi('listDepartures', { departures: [buildDeparture()] });
    await openCard(stop);

    expect(await screen.findByRole('button', { name: /^Tram 1, to Beaujoire/ })).toBeOnTheScreen();
  });

  it("shows a stop's disruption on its card", async () => {
    const disruption = buildDisruption({ lineIds: [tramLine.id] });
    mockApi('listDisruptions', { disruptions: [disruption] });
    mockApi('listDepartures', { departures: [] });
    await openCard(stop);

    expect(await screen.findByText(disruption.title)).toBeOnTheScreen();
  });

  it('draws the tram lines only while the stops are shown', async () => {
    mockApi('listLineShapes', { lines: [{ ...tramLine, geometries: [TEST_GEOMETRY] }] });
    mockPlaces([stop]);
    const { user, map } = await renderNearby();
    await waitFor(() =>
      expect(map.getState()?.routes).toMatchObject([{ geometry: TEST_GEOMETRY, color: '#007A45' }]),
    );

    await user.press(screen.getByRole('checkbox', { name: 'Stops' }));

    expect(map.getState()?.routes).toEqual([]);
  });

  it('adds and removes pins with the filter chips', async () => {
    mockPlaces([buildBikeStation(), museum]);
    const { user, map } = await renderNearby();

    await user.press(screen.getByRole('checkbox', { name: 'Bikes' }));
    await user.press(screen.getByRole('checkbox', { name: 'Points of interest' }));

    await screen.findByText(museum.name);
    expect(map.getState()?.pins.map((pin) => pin.kind)).toEqual(['poi']);
  });

  it('hides the chip of a source that the region lacks', async () => {
    mockPlaces([stop], ['stop']);
    await renderNearby();

    await screen.findByText('Commerce');
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });

  it('toggles the cycle paths', async () => {
    mockPlaces([]);
    const { user, map } = await renderNearby();

    await user.press(screen.getByRole('switch', { name: 'Cycle paths' }));

    expect(map.getState()?.showsCyclePaths).toBe(true);
  });

  it('loads the area to which the map is moved', async () => {
    mockPlaces([]);
    const { map } = await renderNearby();
    await screen.findByText('Nothing around here');
    mockPlaces([buildCarPark(distantViewport.center)]);

    act(() => map.emitMessage({ type: 'viewportChange', viewport: distantViewport }));

    expect(await screen.findByText('Feydeau')).toBeOnTheScreen();
    expect(screen.getByText('Near the centre of the map')).toBeOnTheScreen();
  });

  it('keeps the pins when another area cannot be loaded', async () => {
    mockPlaces([buildBikeStation()]);
    const { map } = await renderNearby();
    await screen.findByText('Hôtel de Ville');
    mockApiNetworkError('getNearby');

    act(() => map.emitMessage({ type: 'viewportChange', viewport: distantViewport }));

    await screen.findByText(/Can’t reach Vialo/);
    expect(screen.getByRole('button', { name: BIKE_PIN_LABEL })).toBeOnTheScreen();
  });

  it('retries after an error', async () => {
    mockApiProblem('getNearby', 503, 'service_unavailable');
    const { user } = await renderNearby();
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    mockPlaces([stop]);

    await user.press(retryButton);

    expect(await screen.findByText('Commerce')).toBeOnTheScreen();
  });

  it("restores the camera and pins when the map's process is terminated", async () => {
    mockPlaces([buildBikeStation()]);
    const { map } = await renderNearby();
    act(() => map.emitMessage({ type: 'viewportChange', viewport: distantViewport }));
    await advanceTime(1_000);

    act(() => map.terminateProcess());

    expect(await screen.findByRole('button', { name: BIKE_PIN_LABEL })).toBeOnTheScreen();
    expect(map.getState()?.camera).toEqual({ center: distantViewport.center, zoom: 16 });
  });

  it('keeps the list when the map fails, and offers to reload it', async () => {
    mockPlaces([buildBikeStation()]);
    const { user, map } = await renderNearby();
    act(() => map.emitMessage({ type: 'failed', reason: 'WebGL is unavailable' }));
    expect(await screen.findByText('Hôtel de Ville')).toBeOnTheScreen();

    await user.press(screen.getByRole('button', { name: 'Reload map' }));

    expect(screen.getByRole('button', { name: BIKE_PIN_LABEL })).toBeOnTheScreen();
  });
});
