import { screen } from '@testing-library/react-native';

import { advanceTime, mockApi, renderApp, setDeviceState, testRegion } from '@test';
import { buildOffer, buildSession, dropOffLocation, toUtcString } from '@test/mobilityBuilders';
import { mockBilling } from '@test/walletBuilders';

const offer = buildOffer('taxi', { cancellationFeeCents: 500 });
const position = { ...testRegion.center, accuracyMeters: 10 };

function renderPage({ departAt, ...options } = {}) {
  const route = { name: 'TaxiOrder', params: { to: dropOffLocation, departAt } };
  return renderApp({ route, isSignedIn: true, position, ...options });
}

beforeEach(() => {
  mockBilling();
  mockApi('findOffers', { offers: [offer] });
});

it('shows a guest the pickup address, the fare and the cancellation fee', async () => {
  await renderPage({ isSignedIn: false });

  expect(await screen.findByText('€12.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'From, 61 quai de la Fosse' })).toBeOnTheScreen();
  expect(screen.getByText(/until a driver is assigned, then €5.00/)).toBeOnTheScreen();
});

it('orders the taxi and shows the search for a driver', async () => {
  const { requests } = mockApi('createSession', buildSession('taxi'));
  const { user } = await renderPage();

  await user.press(
    await screen.findByRole('button', { name: 'Order taxi, About €12.00', disabled: false }),
  );

  expect(await screen.findByRole('heading', { name: 'Finding your taxi…' })).toBeOnTheScreen();
  expect(requests).toMatchObject([{ body: { offerToken: offer.token } }]);
});

it('keeps the quote when the position moves by a few metres', async () => {
  const { requests } = mockApi('findOffers', { offers: [offer] });
  await renderPage();
  await screen.findByText('€12.00');

  setDeviceState({ position: { ...position, lat: position.lat + 0.0002 } });
  await advanceTime(1_000);

  expect(screen.getByText('€12.00')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

it('asks for a pickup when location is denied', async () => {
  await renderPage({ locationPermission: 'denied' });

  expect(await screen.findByRole('button', { name: 'Choose a pickup' })).toBeOnTheScreen();
});

it('warns that the taxi of a later leg would come now', async () => {
  await renderPage({ departAt: toUtcString('18:30') });

  expect(await screen.findByText('This taxi would come now')).toBeOnTheScreen();
});

it('cannot order when no taxi is offered', async () => {
  mockApi('findOffers', { offers: [] });
  await renderPage();

  expect(await screen.findByText('No taxi for this trip right now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Order taxi' })).toBeDisabled();
});
