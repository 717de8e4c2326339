import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi, mockApiProblem, renderApp, setNetworkConnected, testRegion } from '@test';
import {
  buildCarStation,
  buildOffer,
  buildSession,
  buildVehicle,
  toUtcString,
} from '@test/mobilityBuilders';
import { mockBilling } from '@test/walletBuilders';

const offers = [
  buildOffer('car'),
  buildOffer('car', { id: '2', vehicle: buildVehicle({ model: 'Peugeot 308' }), priceCents: 1650 }),
  buildOffer('car', {
    id: '3',
    vehicle: buildVehicle({ model: 'Renault Kangoo' }),
    isAvailable: false,
    bookedUntil: toUtcString('11:30'),
  }),
];

function renderPage() {
  return renderApp({ route: { name: 'CarBooking' }, isSignedIn: true });
}

function findConfirmButton() {
  return screen.findByRole('button', { name: 'Confirm booking', disabled: false });
}

async function pickTime(user, name, time) {
  await user.press(await screen.findByRole('button', { name }));
  fireEvent.changeText(screen.getByLabelText('Date and time'), toUtcString(time));
  await user.press(screen.getByRole('button', { name: 'Apply' }));
}

beforeEach(() => {
  mockBilling();
  mockApi('findOffers', { offers });
  mockApi('getNearby', {
    places: [buildCarStation(), buildCarStation({ id: '2', name: 'Beaujoire', lat: 47.26 })],
    availableKinds: ['car_station'],
  });
});

it('lists the cars of the nearest station with the estimate', async () => {
  await renderPage();

  expect(await screen.findByRole('radio', { name: /^Renault Zoe.*€13.50/ })).toBeChecked();
  expect(screen.getByText('Gare Sud')).toBeOnTheScreen();
  expect(screen.getByText('Booked until 11:30')).toBeOnTheScreen();
  expect(
    await screen.findByText('Estimate for 3 h, plus €0.39 a km Visa ···· 4417'),
  ).toBeOnTheScreen();
});

it('books the chosen car after the licence declaration', async () => {
  const { requests } = mockApi('createSession', buildSession('car'));
  const { user } = await renderPage();

  await user.press(await screen.findByRole('radio', { name: /^Peugeot 308/ }));
  await user.press(await findConfirmButton());
  await user.press(screen.getByRole('button', { name: 'I do, book the car' }));

  expect(await screen.findByText('Your car is booked')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ body: { offerToken: 'token-2', hasDrivingLicence: true } }]);
});

it.each(['08:51', '07:00'])('rejects a start at %s', async (time) => {
  const { user } = await renderPage();

  await pickTime(user, /^Start,/, time);
  await user.press(await findConfirmButton());

  expect(screen.getByRole('alert')).toHaveTextContent(/Start at least 15 minutes from now/);
  expect(screen.queryByText('Do you hold a driving licence?')).toBeNull();
});

it('corrects a booking that is too short in one press', async () => {
  const { user } = await renderPage();

  await pickTime(user, /^End,/, '09:30');
  await user.press(screen.getByRole('button', { name: 'Use 10:00' }));

  expect(await screen.findByRole('button', { name: 'End, today 10:00' })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('states the minimum duration in full words', async () => {
  const { user } = await renderPage();

  await pickTime(user, /^End,/, '09:30');

  expect(await screen.findByText('Book for at least 1 hour.')).toBeOnTheScreen();
});

it('searches again at another station', async () => {
  mockApi('findOffers', ({ body }) => ({ offers: body.stationId === '2' ? [] : offers }));
  const { user } = await renderPage();

  await user.press(await screen.findByRole('button', { name: 'Change station' }));
  await user.press(screen.getByRole('radio', { name: /^Beaujoire/ }));

  expect(await screen.findByText('No cars at this station')).toBeOnTheScreen();
});

it('selects no other car when the chosen one is booked at the new times', async () => {
  const { user } = await renderPage();
  await user.press(await screen.findByRole('radio', { name: /^Peugeot 308/ }));
  mockApi('findOffers', { offers: [offers[0], { ...offers[1], isAvailable: false }] });

  await pickTime(user, /^End,/, '18:00');

  expect(await screen.findByText('The car you chose isn’t free at these times')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm booking' })).toBeDisabled();
});

it('lists the cars of the station whose card in Nearby opened it', async () => {
  const station = buildCarStation({ id: '2', name: 'Bouffay', lat: testRegion.center.lat + 0.003 });
  mockApi('getNearby', ({ query }) => ({
    places: query.kinds.includes('car_station') ? [buildCarStation(), station] : [],
    availableKinds: ['car_station'],
  }));
  const { requests } = mockApi('findOffers', { offers });
  const { user } = await renderApp({ route: { name: 'Nearby' } });

  await user.press(await screen.findByText('Bouffay'));
  await user.press(await screen.findByRole('button', { name: 'Book car' }));

  expect(await screen.findByRole('radio', { name: /^Renault Zoe/ })).toBeChecked();
  expect(requests).toMatchObject([{ body: { stationId: '2' } }]);
});

it('shows the age of the offers while offline', async () => {
  await renderPage();
  await findConfirmButton();

  setNetworkConnected(false);

  expect(await screen.findByText(/last updated 08:41/i)).toBeOnTheScreen();
});

it('offers a retry after a partner error', async () => {
  mockApiProblem('findOffers', 503, 'partner_unavailable');
  const { user } = await renderPage();
  await screen.findByText('Service unavailable, try again');

  mockApi('findOffers', { offers });
  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('radio', { name: /^Renault Zoe/ })).toBeChecked();
});

it('disables booking while offline', async () => {
  await renderPage();
  await findConfirmButton();

  setNetworkConnected(false);

  expect(await screen.findByRole('button', { name: 'Confirm booking' })).toBeDisabled();
});
