import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  mockApi,
  mockApiPending,
  mockApiProblem,
  renderApp,
  setDeviceState,
  testRegion,
} from '@test';
import { buildBikeJourney } from '@test/journeyBuilders';
import { buildBikeStation } from '@test/liveBuilders';
import {
  buildOffer,
  buildSession,
  mockActiveSession,
  pickupLocation,
} from '@test/mobilityBuilders';
import { mockBilling } from '@test/walletBuilders';

import { scanQrCode } from '../../../../../dev/fakeScanner';

const position = { ...testRegion.center, accuracyMeters: 10 };

function renderPage(options = {}) {
  return renderApp({
    route: { name: 'BikeUnlock' },
    isSignedIn: true,
    cameraPermission: 'granted',
    position,
    ...options,
  });
}

async function scanCode(content = 'dock:1:4') {
  await screen.findByTestId('camera-preview');
  act(() => scanQrCode(content));
}

async function unlockBike(user) {
  await scanCode();
  await user.press(await screen.findByRole('button', { name: 'Unlock bike', disabled: false }));
}

beforeEach(() => {
  mockBilling();
  mockApi('getNearby', { places: [buildBikeStation()], availableKinds: ['bike_station'] });
  mockApi('findOffers', { offers: [buildOffer('bike')] });
});

it('unlocks the scanned bike and opens its ride', async () => {
  const { requests } = mockApi('createSession', buildSession('bike'));
  const { user } = await renderPage();

  await unlockBike(user);

  expect(await screen.findByText('Riding')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ body: { offerToken: 'token-1' } }]);
});

it('shows the tariff before unlocking', async () => {
  const tariff = { service: 'bike', baseCents: 0, intervalMin: 30, intervalCents: 100 };
  mockApi('listTariffs', { tariffs: [tariff], emissionFactors: [] });
  await renderPage();

  await scanCode();

  expect(await screen.findByLabelText('Per 30 minutes, rounded up, €1.00')).toBeOnTheScreen();
});

it('shows that the bike is unlocking', async () => {
  mockApiPending('createSession');
  const { user } = await renderPage();

  await unlockBike(user);

  expect(await screen.findByRole('button', { name: 'Unlocking…' })).toBeDisabled();
});

it('rejects a foreign QR code without sending it', async () => {
  const { requests } = mockApi('findOffers', { offers: [] });
  await renderPage();

  await scanCode('WIFI:S:Home;P:secret;;');

  expect(await screen.findByText('That isn’t the code of a bike dock.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it('looks a code up once while it stays in view', async () => {
  const { requests } = mockApi('findOffers', { offers: [] });
  await renderPage();

  await scanCode();
  await screen.findByText('There’s no bike available in this dock.');
  await scanCode();

  expect(await screen.findByText('There’s no bike available in this dock.')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

it('falls back to the bike number when the camera is denied', async () => {
  const { requests } = mockApi('findOffers', { offers: [buildOffer('bike')] });
  const { user } = await renderPage({ cameraPermission: 'undetermined', promptResult: 'denied' });

  await user.press(await screen.findByRole('button', { name: 'Use the camera' }));
  await user.paste(await screen.findByLabelText('Bike number'), ' 20 41');
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByRole('heading', { name: 'Bike 2041' })).toBeOnTheScreen();
  expect(requests).toMatchObject([{ body: { bikeNumber: '2041' } }]);
});

it('opens the scanner when the camera is allowed after a first denial', async () => {
  const { user } = await renderPage({ cameraPermission: 'undetermined', promptResult: 'denied' });
  await user.press(await screen.findByRole('button', { name: 'Use the camera' }));
  await screen.findByText('The camera is off');

  setDeviceState({ promptResult: 'granted' });
  await user.press(screen.getByRole('button', { name: 'Use the camera' }));

  expect(await screen.findByText('Point at the QR code on the dock')).toBeOnTheScreen();
});

it('restarts a camera that failed', async () => {
  const { user } = await renderPage();
  fireEvent(await screen.findByTestId('camera-preview'), 'cameraError');

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
});

it('turns the camera off during the checkout', async () => {
  await renderPage();

  await scanCode();
  await screen.findByRole('heading', { name: 'Bike 2041' });

  expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
});

it('keeps a typed number that matches no bike', async () => {
  mockApi('findOffers', { offers: [] });
  const { user } = await renderPage({ cameraPermission: 'blocked' });

  await user.paste(await screen.findByLabelText('Bike number'), '999');
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText(/^This bike isn’t available/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bike number')).toHaveDisplayValue('999');
});

it('warns that a bike picked at the station is far away', async () => {
  const { user } = await renderPage({ position: { ...position, lat: position.lat + 0.018 } });

  await user.press(await screen.findByRole('tab', { name: 'Station' }));
  await user.press(await screen.findByRole('button', { name: 'Bike 2041' }));

  expect(await screen.findByText('This bike is 2 km away')).toBeOnTheScreen();
});

it('lists the bikes of the station whose card in Nearby opened it', async () => {
  const station = buildBikeStation({ id: '2', name: 'Duchesse Anne', lat: position.lat + 0.003 });
  mockApi('getNearby', ({ query }) => ({
    places: query.kinds.includes('bike_station') ? [buildBikeStation(), station] : [],
    availableKinds: ['bike_station'],
  }));
  const { requests } = mockApi('findOffers', { offers: [buildOffer('bike')] });
  const { user } = await renderPage({ route: { name: 'Nearby' } });

  await user.press(await screen.findByText('Duchesse Anne'));
  await user.press(await screen.findByRole('button', { name: 'Unlock bike' }));
  await user.press(await screen.findByRole('tab', { name: 'Station' }));

  expect(await screen.findByRole('button', { name: 'Bike 2041' })).toBeOnTheScreen();
  expect(requests).toMatchObject([{ body: { stationId: '2' } }]);
});

it('returns to the guided trip after unlocking its bike', async () => {
  const session = buildSession('bike', { from: { ...pickupLocation, stationId: 'Calvaire' } });
  mockApi('createSession', () => {
    mockActiveSession(session);
    return session;
  });
  const { user } = await renderPage({
    route: { name: 'JourneyDetail', params: { journey: buildBikeJourney() } },
    pushPermission: 'granted',
  });
  await user.press(await screen.findByRole('button', { name: 'Start' }));
  await screen.findByRole('button', { name: 'End' });

  await user.press(screen.getByRole('button', { name: 'Unlock bike' }));
  await unlockBike(user);
  await screen.findByText('Riding');
  await user.press(screen.getByRole('button', { name: 'Minimise' }));

  expect(await screen.findByRole('button', { name: 'Show ride' })).toBeOnTheScreen();
});

it('cannot be opened from a journey while offline', async () => {
  await renderPage({ route: { name: 'JourneyDetail', params: { journey: buildBikeJourney() } } });
  const [unlockButton] = await screen.findAllByRole('button', { name: 'Unlock bike' });

  setDeviceState({ isOffline: true });

  expect(unlockButton).toBeDisabled();
});

it('points to the ride in progress', async () => {
  mockActiveSession(buildSession('bike'));
  await renderPage();

  expect(await screen.findByText('You have a ride in progress')).toBeOnTheScreen();
});

it.each([
  [409, 'bike_session_in_progress', 'You already have a bike. Dock it before you unlock another.'],
  [503, 'partner_unavailable', 'Service unavailable, try again'],
])('explains a refusal with status %d and code %s', async (status, code, expectedMessage) => {
  mockApiProblem('createSession', status, code);
  const { user } = await renderPage();

  await unlockBike(user);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('returns to the scanner when someone else has taken the bike', async () => {
  mockApiProblem('createSession', 409, 'offer_unavailable');
  const { user } = await renderPage();

  await unlockBike(user);

  expect(await screen.findByText('Point at the QR code on the dock')).toBeOnTheScreen();
});
