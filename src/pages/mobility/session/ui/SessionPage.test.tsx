import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  mockApi,
  mockApiNetworkError,
  mockApiProblem,
  openNotification,
  renderApp,
  restartApp,
} from '@test';
import { buildBikeStation } from '@test/liveBuilders';
import {
  buildSession,
  buildVehicle,
  mockActiveSession,
  SESSION_ID,
  toUtcString,
} from '@test/mobilityBuilders';
import { mockBilling } from '@test/walletBuilders';

const route = { name: 'MobilitySession', params: { sessionId: SESSION_ID } };
const completed = { state: 'completed', actions: [], endAt: toUtcString('08:42') };
const cancelled = {
  state: 'cancelled',
  actions: [],
  endReason: 'cancelled_by_user',
  amountCents: 0,
};
const quote = { priceCents: 1800, isEstimate: true, perKmCents: 39 };
const blockedSummary = { isBlocked: true, balanceCents: 200 };
const carInUse = buildSession('car', { state: 'in_progress', actions: ['return', 'extend'] });

async function renderSession(session) {
  mockActiveSession(session);
  const { user, device } = await renderApp({ route, isSignedIn: true });
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  return { device, pressButton };
}

describe('bike', () => {
  it('shows the ride time, the cost and the nearest open station with a free dock', async () => {
    const places = [
      buildBikeStation({ docks: 0 }),
      buildBikeStation({ id: '3', isReturning: false }),
      buildBikeStation({ id: '2', name: 'Duchesse Anne', lat: 47.23, docks: 11 }),
    ];
    mockApi('getNearby', { places, availableKinds: ['bike_station'] });
    await renderSession(buildSession('bike'));

    expect(await screen.findByText('Duchesse Anne · 11 docks')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ride time, 13 minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Until 30 minutes, €1.00')).toBeOnTheScreen();
  });

  it('keeps the chosen station in view', async () => {
    const places = [1, 2, 3, 4].map((index) =>
      buildBikeStation({ id: String(index), name: `Station ${index}`, lat: 47.22 + index / 100 }),
    );
    mockApi('getNearby', { places, availableKinds: ['bike_station'] });
    const { device, pressButton } = await renderSession(buildSession('bike'));

    await pressButton(/^Station 4/);

    expect(device.mapHost.getState().camera.bounds.north).toBe(places[3].lat);
  });

  it('shows an outdated cost as a lower bound', async () => {
    await renderSession(buildSession('bike', { startAt: toUtcString('08:00') }));

    expect(await screen.findByText('€1.00+')).toBeOnTheScreen();
  });

  it('shows the summary when the server reports the bike docked', async () => {
    await renderSession(buildSession('bike'));
    await screen.findByText('Riding');

    mockApi('getSession', buildSession('bike', { ...completed, amountCents: 200 }));
    await advanceTime(4_000);

    expect(await screen.findByText('Bike returned')).toBeOnTheScreen();
    expect(screen.getByText('€2.00')).toBeOnTheScreen();
  });

  it('stops the meter when the traveller reports the return', async () => {
    const report = { ...completed, endReason: 'return_reported', isUnderReview: true };
    mockApi('reportBikeReturn', buildSession('bike', report));
    const { pressButton } = await renderSession(buildSession('bike'));

    await pressButton('I returned this bike');
    await pressButton('Stop the meter');

    expect(await screen.findByText(/^The meter has stopped/)).toBeOnTheScreen();
  });
});

describe('car', () => {
  it('can be picked up only from the start time', async () => {
    mockApi('pickUpCar', carInUse);
    const { pressButton } = await renderSession(buildSession('car'));
    expect(await screen.findByRole('button', { name: 'Pick up from 09:00' })).toBeDisabled();

    jest.setSystemTime(new Date(toUtcString('09:00')));
    await pressButton('Pick up');

    expect(await screen.findByRole('heading', { name: 'Return by 12:00' })).toBeOnTheScreen();
  });

  it.each([
    ['09:42', 'Time left, 1 hour'],
    ['08:32', 'Overdue, 10 minutes'],
  ])('with an end at %s shows "%s"', async (endTime, expectedLabel) => {
    await renderSession({ ...carInUse, endAt: toUtcString(endTime) });

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('extends the booking at the quoted price', async () => {
    mockApi('getExtensionQuote', quote);
    const { requests } = mockApi('extendCarBooking', ({ body }) => ({ ...carInUse, ...body }));
    const { pressButton } = await renderSession(carInUse);

    await pressButton('Extend');
    await screen.findByText('About €18.00, plus €0.39 a km');
    await pressButton('Extend until 13:00');

    expect(await screen.findByRole('heading', { name: 'Return by 13:00' })).toBeOnTheScreen();
    expect(requests).toMatchObject([{ body: { acceptedPriceCents: 1800 } }]);
  });

  it('cannot be extended without a quote', async () => {
    mockApiProblem('getExtensionQuote', 503, 'partner_unavailable');
    const { pressButton } = await renderSession(carInUse);

    await pressButton('Extend');

    expect(await screen.findByText('Service unavailable, try again')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Extend until 13:00' })).toBeDisabled();
  });

  it('shows the new price when it has risen since the quote', async () => {
    mockApi('getExtensionQuote', quote);
    mockApiProblem('extendCarBooking', 409, 'price_changed');
    const { pressButton } = await renderSession(carInUse);
    await pressButton('Extend');
    await screen.findByText(/€18.00/);

    mockApi('getExtensionQuote', { ...quote, priceCents: 2000 });
    await pressButton('Extend until 13:00');

    expect(await screen.findByText(/€20.00/)).toBeOnTheScreen();
    expect(screen.getByText(/^The price has just changed/)).toBeOnTheScreen();
  });

  it('leads to the unpaid balance that blocks an extension', async () => {
    mockBilling({ summary: blockedSummary });
    mockApi('getExtensionQuote', quote);
    mockApiProblem('extendCarBooking', 402, 'payment_required');
    const { pressButton } = await renderSession(carInUse);
    await pressButton('Extend');
    await screen.findByText(/€18.00/);

    await pressButton('Extend until 13:00');

    expect(await screen.findByRole('button', { name: 'Pay now' })).toBeOnTheScreen();
  });

  it('can be returned again after a partner error', async () => {
    mockApiProblem('returnCar', 503, 'partner_unavailable');
    const { pressButton } = await renderSession(carInUse);
    await pressButton('Return car');
    await pressButton('Lock and return');
    await screen.findByText('Service unavailable, try again');

    mockApi('returnCar', buildSession('car', { ...completed, amountCents: 1740 }));
    await pressButton('Lock and return');

    expect(await screen.findByText('€17.40')).toBeOnTheScreen();
  });
});

describe('taxi', () => {
  it('shows the ETA, the vehicle and its position', async () => {
    const position = { lat: 47.22, lon: -1.56 };
    const vehicle = buildVehicle({ model: 'Toyota Corolla', colour: 'grey', licensePlate: 'AB-1' });
    const tracking = { etaMin: 4, position };
    const { device } = await renderSession(
      buildSession('taxi', { state: 'confirmed', vehicle, tracking }),
    );

    expect(await screen.findByText('Your taxi arrives in 4 min')).toHaveAccessibleName(
      'Your taxi arrives in 4 minutes',
    );
    expect(screen.getByLabelText('Grey Toyota Corolla, Number plate AB-1')).toBeOnTheScreen();
    expect(device.mapHost.getState().pins).toMatchObject([{ kind: 'taxi', ...position }]);
  });

  it('asks again, with the fee, when a driver is assigned during the cancellation', async () => {
    const refusal = mockApiProblem('cancelSession', 409, 'cancellation_fee_changed', {
      feeCents: 500,
    });
    const { pressButton } = await renderSession(buildSession('taxi'));
    await pressButton('Cancel for free');
    await pressButton('Yes, cancel');
    await screen.findByText('A driver has just been assigned');

    const retry = mockApi(
      'cancelSession',
      buildSession('taxi', { ...cancelled, amountCents: 500 }),
    );
    await pressButton('Cancel and pay €5.00');

    expect(await screen.findByText(/^Cancellation fee/)).toBeOnTheScreen();
    expect(refusal.requests).toMatchObject([{ body: { acceptedFeeCents: 0 } }]);
    expect(retry.requests).toMatchObject([{ body: { acceptedFeeCents: 500 } }]);
  });
});

describe('summary', () => {
  const billed = { ...completed, amountCents: 200, paymentMethodId: 'card-1' };

  it('does not round the end of a ride up', async () => {
    await renderSession(buildSession('taxi', { ...billed, endAt: '2027-03-16T09:02:10+01:00' }));

    expect(await screen.findByText('09:02')).toBeOnTheScreen();
  });

  it('names the day on which a rental of several days ended', async () => {
    await renderSession(buildSession('car', { ...billed, startAt: '2027-03-14T09:00:00+01:00' }));

    expect(await screen.findByText('Today')).toBeOnTheScreen();
  });

  it('shows that the charge was declined', async () => {
    mockBilling({ summary: blockedSummary });
    await renderSession(buildSession('bike', billed));

    expect(await screen.findByText('Your payment was declined')).toBeOnTheScreen();
  });

  it('stops polling once the session is billed', async () => {
    await renderSession(buildSession('bike', billed));
    await screen.findByText('Bike returned');
    const { requests } = mockApi('getSession', buildSession('bike', billed));

    await advanceTime(31_000);

    expect(requests).toEqual([]);
  });

  it('orders the same trip again after no taxi was found', async () => {
    mockApi('findOffers', { offers: [] });
    const session = buildSession('taxi', { ...cancelled, endReason: 'no_taxi_found' });
    const { pressButton } = await renderSession(session);

    await pressButton('Order again');

    expect(await screen.findByRole('button', { name: 'To, Trentemoult' })).toBeOnTheScreen();
  });
});

it.each([
  ['taxi', 'no_taxi_found', 'No taxi found'],
  ['carpool', 'cancelled_by_partner', 'Your driver cancelled'],
])('opens a %s session from the push about %s', async (service, endReason, expectedTitle) => {
  mockApi('getSession', buildSession(service, { ...cancelled, endReason }));
  await renderApp({ isSignedIn: true });

  act(() => openNotification({ title: '', body: '', data: { sessionId: SESSION_ID } }));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText('You won’t be charged.')).toBeOnTheScreen();
});

it('stays readable from the bar on Plan after an offline restart', async () => {
  await renderSession(buildSession('carpool'));
  await screen.findByText('Your ride is booked');
  mockApiNetworkError('getSession');
  mockApiNetworkError('listActiveSessions');

  const { user } = await restartApp({ isOffline: true });
  await user.press(await screen.findByRole('button', { name: /^Carpool · today 09:10/ }));

  expect(await screen.findByText('Last updated 08:41')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel for free' })).toBeDisabled();
});

it('leads to the Wallet from a link to an unknown session', async () => {
  mockApiProblem('getSession', 404, 'session_not_found');
  await renderApp({ route, isSignedIn: true });

  expect(await screen.findByRole('button', { name: 'Open Wallet' })).toBeOnTheScreen();
});

it('asks a guest to sign in', async () => {
  await renderApp({ route });

  expect(await screen.findByText('Sign in to see this ride')).toBeOnTheScreen();
});
