import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import QRCode from 'react-native-qrcode-svg';

import {
  advanceTime,
  mockApi,
  mockApiProblem,
  renderApp,
  restartApp,
  setNetworkConnected,
  TEST_NOW,
} from '@test';
import { listRerenderedTexts } from '@test/listRerenderedTexts';
import { findButton, renderWallet, validateOffline } from '@test/walletActions';
import { buildActiveTicket, buildTicket, mockWallet, singleProduct } from '@test/walletBuilders';

const ticket = buildActiveTicket();
const route = { name: 'Validation', params: { ticketId: ticket.id } } as const;
const walletRoute = { name: 'Wallet' } as const;

async function renderTicket(tickets = [ticket]) {
  mockWallet({ tickets });
  const app = await renderApp({ route, isSignedIn: true });
  await screen.findByLabelText(/^QR code/);
  return app;
}

function getShownTimeStep() {
  return Number(screen.UNSAFE_getByType(QRCode).props.value.split('.')[4]);
}

it('validates on a cold start without a connection', async () => {
  mockWallet({ tickets: [buildTicket()] });
  const { device } = await renderApp({ route: { name: 'Account' }, isSignedIn: true });
  await waitFor(() => expect([...device.secureStorage.items.keys()].join()).toContain('qrSeed'));

  const { user } = await restartApp({ route: walletRoute, isOffline: true });
  await user.press(await screen.findByRole('button', { name: 'Validate, 10 trips' }));

  expect(await screen.findByLabelText(/^QR code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Valid until, 09:41')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trips left, 9')).toBeOnTheScreen();
});

it('changes the code and counts down over 10 seconds', async () => {
  await renderTicket();
  const timeStep = getShownTimeStep();

  await advanceTime(11_000);

  await waitFor(() => expect(getShownTimeStep()).toBe(timeStep + 1));
  expect(screen.getByText(/^46:4\d$/)).toBeOnTheScreen();
});

it.each([
  [14, 'less than a minute left'],
  [18, '4 minutes left'],
  [1440, '23 hours 46 minutes left'],
  [43_200, '29 days left'],
])('labels the countdown of validityMin=%i "%s"', async (validityMin, expectedLabel) => {
  await renderTicket([
    buildActiveTicket({ id: ticket.id, product: { ...singleProduct, validityMin } }),
  ]);

  await advanceTime(1_000);

  expect(screen.getByRole('timer')).toHaveAccessibleName(expectedLabel);
});

it('re-renders only the two countdowns on a tick', async () => {
  await renderTicket();

  expect(await listRerenderedTexts(1_000)).toEqual([
    expect.stringMatching(/^New code in/),
    expect.stringMatching(/^46:5\d$/),
    'left',
  ]);
});

it('hides the offline banner until it is closed', async () => {
  const { user } = await renderWallet({ tickets: [ticket] });
  const card = await findButton(/^Show ticket/);
  setNetworkConnected(false);

  await user.press(card);
  expect(screen.queryByText('You’re offline.')).not.toBeOnTheScreen();
  await user.press(await findButton('Close'));

  expect(await screen.findByText('You’re offline.')).toBeOnTheScreen();
});

it('holds full brightness until it is closed', async () => {
  const { user, device } = await renderTicket();
  const restoreBrightness = device.display.holdFullBrightness.mock.results[0].value;
  expect(restoreBrightness).not.toHaveBeenCalled();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(restoreBrightness).toHaveBeenCalled();
});

it('replaces the code with the next step at expiry', async () => {
  await renderTicket();

  jest.setSystemTime(new Date(ticket.expiresAt));

  expect(await screen.findByText('This trip has ended')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^QR code/)).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Validate' })).toBeOnTheScreen();
});

it.each([
  ['Go to your Wallet', [buildTicket()]],
  ['Buy a ticket', []],
])('offers "%s" when the last trip of a ticket ends', async (expectedLabel, otherTickets) => {
  await renderTicket([
    buildActiveTicket({ id: ticket.id, product: singleProduct }),
    ...otherTickets,
  ]);

  jest.setSystemTime(new Date(ticket.expiresAt));

  await screen.findByText('This ticket has expired');
  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('steps to a companion’s ticket', async () => {
  const { user } = await renderTicket([ticket, buildActiveTicket({ product: singleProduct })]);

  await user.press(screen.getByRole('button', { name: 'Next ticket' }));

  expect(await screen.findByLabelText(/^QR code/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Single · 1 hour' })).toBeOnTheScreen();
});

describe('a validation from the Wallet', () => {
  const unusedTicket = buildTicket();

  it('asks first when another ticket is active', async () => {
    const { user } = await renderWallet({
      tickets: [unusedTicket, buildActiveTicket({ product: singleProduct })],
    });

    await user.press(await findButton('Validate, 10 trips'));
    expect(screen.getByText(/ticket is valid until 09:28/)).toBeOnTheScreen();
    await user.press(await findButton('Validate another'));

    expect(await screen.findByLabelText('Trips left, 9')).toBeOnTheScreen();
  });

  it('spends one trip on a double tap', async () => {
    await renderWallet({ tickets: [unusedTicket] });
    const button = await findButton('Validate, 10 trips');

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(1_000);

    expect(await screen.findByLabelText('Trips left, 9')).toBeOnTheScreen();
  });

  it('spends no trip when the seed is missing', async () => {
    const { user, device } = await renderWallet({ tickets: [unusedTicket] });
    const button = await findButton('Validate, 10 trips');
    device.secureStorage.items.clear();

    await user.press(button);

    expect(await screen.findByText(/code isn’t on this phone/)).toBeOnTheScreen();
    expect(screen.getByText(/^10 trips left/)).toBeOnTheScreen();
  });

  it('stays spent when a refresh predates its upload', async () => {
    const uploads = mockApi('uploadValidation', unusedTicket);
    await validateOffline(unusedTicket);

    setNetworkConnected(true);
    await waitFor(() => expect(uploads.requests).toHaveLength(1));
    await restartApp({ route: walletRoute });

    expect(await findButton(/^Show ticket.*9 trips left/)).toBeOnTheScreen();
  });

  it('survives an unreadable record beside it', async () => {
    const { requests } = mockApi('uploadValidation', unusedTicket);
    await validateOffline(unusedTicket);
    await AsyncStorage.setItem('vialo.validations.v1.other', '{"id');

    await restartApp({ route: walletRoute, isOffline: false });

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it('is uploaded again after a server error', async () => {
    const failedUploads = mockApiProblem('uploadValidation', 503, 'service_unavailable');
    await validateOffline(unusedTicket);

    setNetworkConnected(true);
    await waitFor(() => expect(failedUploads.requests).toHaveLength(1));
    const uploads = mockApi('uploadValidation', unusedTicket);
    await advanceTime(30_000);

    await waitFor(() => expect(uploads.requests[0]?.body).toEqual(failedUploads.requests[0].body));
  });

  it('is not revived by setting the clock back', async () => {
    await validateOffline(unusedTicket);
    jest.setSystemTime(addMinutes(TEST_NOW, 62));
    await advanceTime(10_000);
    await findButton('Validate, 10 trips');

    jest.setSystemTime(addMinutes(TEST_NOW, 5));
    await restartApp({ route: walletRoute });

    expect(await screen.findByText(/^9 trips left/)).toBeOnTheScreen();
    expect(screen.queryByText('Show ticket')).not.toBeOnTheScreen();
  });

  it('is not backdated by a clock that fell behind while offline', async () => {
    const { user } = await renderWallet({ tickets: [unusedTicket] });
    await findButton('Validate, 10 trips');
    setNetworkConnected(false);
    jest.setSystemTime(addMinutes(TEST_NOW, -180));

    await user.press(await findButton('Validate, 10 trips'));

    expect(await screen.findByLabelText('Valid until, 09:41')).toBeOnTheScreen();
  });

  it('is active again when the server overrules a clock that was ahead', async () => {
    await renderWallet({ tickets: [buildActiveTicket()] });
    await screen.findByText('Show ticket');
    setNetworkConnected(false);
    jest.setSystemTime(addMinutes(TEST_NOW, 600));
    await advanceTime(10_000);
    await findButton('Validate, 10 trips');

    jest.setSystemTime(addMinutes(TEST_NOW, 5));
    await restartApp({ route: walletRoute, isOffline: false });

    expect(await screen.findByText('Show ticket')).toBeOnTheScreen();
  });
});
