import { screen } from '@testing-library/react-native';

import { mockApi, mockApiProblem, renderApp } from '@test';
import {
  buildOffer,
  buildSession,
  dropOffLocation,
  pickupLocation,
  toUtcString,
} from '@test/mobilityBuilders';
import { mockBilling } from '@test/walletBuilders';

const firstRide = buildOffer('carpool');
const secondRide = buildOffer('carpool', { id: '2', startAt: toUtcString('09:25') });

function renderPage(offerId?: string) {
  const params = { from: pickupLocation, to: dropOffLocation, offerId };
  return renderApp({ route: { name: 'CarpoolBooking', params }, isSignedIn: true });
}

function findBookButton() {
  return screen.findByRole('button', { name: 'Book this ride', disabled: false });
}

beforeEach(() => {
  mockBilling();
  mockApi('findOffers', { offers: [firstRide, secondRide] });
});

it('lists each ride with its departure, meeting point, seats and price', async () => {
  await renderPage();

  const name =
    'Leaves today 09:10, Meet at 61 quai de la Fosse, 10 metres away, Arriving at 09:30, Léa, 2 seats left, €3.00';
  expect(await screen.findByRole('radio', { name })).toBeChecked();
});

it('books the ride of the journey', async () => {
  const { requests } = mockApi('createSession', buildSession('carpool'));
  const { user } = await renderPage(secondRide.id);

  await user.press(await findBookButton());

  expect(await screen.findByText('Your ride is booked')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ body: { offerToken: secondRide.token } }]);
});

it('quotes the number of seats', async () => {
  mockApi('findOffers', ({ body: { seatCount } }) => ({
    offers: [{ ...firstRide, seatCount, priceCents: 300 * seatCount }],
  }));
  const { user } = await renderPage();

  await user.press(await screen.findByRole('button', { name: 'Increase Seats' }));

  expect(await screen.findByRole('radio', { name: /€6.00$/ })).toBeChecked();
});

it('selects no other ride when the last seat has been taken', async () => {
  mockApiProblem('createSession', 409, 'offer_unavailable');
  const { user } = await renderPage(firstRide.id);
  const bookButton = await findBookButton();
  mockApi('findOffers', {
    offers: [{ ...firstRide, isAvailable: false, freeSeats: 0 }, secondRide],
  });

  await user.press(bookButton);

  expect(await screen.findByText('Full')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book this ride' })).toBeDisabled();
});

it('says when the chosen ride has too few seats', async () => {
  mockApi('findOffers', ({ body: { seatCount } }) => ({
    offers: [{ ...firstRide, seatCount, freeSeats: 1, isAvailable: seatCount === 1 }],
  }));
  const { user } = await renderPage(firstRide.id);

  await user.press(await screen.findByRole('button', { name: 'Increase Seats' }));

  expect(await screen.findByText('That ride doesn’t have enough seats')).toBeOnTheScreen();
});

it('says when no ride is offered', async () => {
  mockApi('findOffers', { offers: [] });
  await renderPage();

  expect(await screen.findByText('No rides for this journey')).toBeOnTheScreen();
});
