import { createHmac } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { mockApi, mockApiProblem, renderApp, testUser } from '@test';
import { completeSignIn } from '@test/accountActions';
// Everything that version 1.0.0 stores for the Wallet and the session. Never edit it: migrate it.
import storage from '@test/fixtures/walletStorage-1.0.0.json';
import { findButton } from '@test/walletActions';
import { buildTicket, mockWallet } from '@test/walletBuilders';

/** 09:43 on 16 March 2027, once the stored clock offset is added. */
const DEVICE_TIME_MS = 1_799_465_812_000;
const SINGLE_TICKET_ID = 'd14ed058-c995-4085-96cb-e992c0dd557a';
const PENDING_VALIDATION = {
  id: 'c6d75510-9784-4895-a3fc-85f6f8bc6e32',
  validatedAt: '2027-03-16T08:43:03.312Z',
};

function openStoredApp({ isOffline = true, timeMs = DEVICE_TIME_MS } = {}) {
  jest.setSystemTime(timeMs);
  return renderApp({ route: { name: 'Wallet' }, storage, isOffline });
}

describe('with the storage of version 1.0.0', () => {
  it('lists the tickets with their validations, offline', async () => {
    await openStoredApp();

    expect(await findButton(/^Show ticket, Single · 1 hour, Valid until 10:43/)).toBeOnTheScreen();
    expect(await findButton(/^10 trips, 9 trips left/)).toBeOnTheScreen();
  });

  it('signs the QR code with the stored seed', async () => {
    const { user } = await openStoredApp();

    await user.press(await findButton(/^Show ticket/));
    await screen.findByLabelText(/^QR code/);

    const [, message, signature] = screen.UNSAFE_getByType(QRCode).props.value.match(/(.*)\.(.*)/);
    const seed = Buffer.from(storage.secureStorage[`vialo.qrSeed.${SINGLE_TICKET_ID}`], 'hex');
    expect(message).toContain(`${SINGLE_TICKET_ID}.${PENDING_VALIDATION.id}`.toUpperCase());
    expect(signature).toBe(createHmac('sha256', seed).update(message).digest('hex').toUpperCase());
  });

  it('keeps a trip expired when the clock is set back', async () => {
    await openStoredApp({ timeMs: DEVICE_TIME_MS - 30 * 60_000 });

    expect(await findButton('Validate, 10 trips')).toBeOnTheScreen();
  });

  it('opens the history, a receipt and its statement, offline', async () => {
    const { user } = await openStoredApp();

    await user.press(await findButton('See all'));
    await user.press(await findButton(/^10 trips, €17.00/));
    await user.press(await findButton(/^Statement/));

    expect(await screen.findByLabelText('Already paid, €17.00')).toBeOnTheScreen();
  });

  it('shows the account, the running month and the card, offline', async () => {
    const { user } = await openStoredApp();

    await user.press(screen.getByRole('tab', { name: 'Account' }));

    expect(await findButton('Personal details, camille@example.org')).toBeOnTheScreen();
    expect(await findButton(/^Statements, March so far, €18.80/)).toBeOnTheScreen();
    expect(await findButton('Payment method, Visa ending in 4417')).toBeOnTheScreen();
  });

  it('uploads only the pending validation, with the stored token', async () => {
    const { requests } = mockApi('uploadValidation', buildTicket());

    await openStoredApp({ isOffline: false });

    await waitFor(() =>
      expect(requests).toMatchObject([
        {
          params: { id: SINGLE_TICKET_ID },
          body: PENDING_VALIDATION,
          headers: { authorization: `Bearer ${storage.secureStorage['vialo.sessionToken']}` },
        },
      ]),
    );
  });

  it.each([
    ['purchaseTickets', 'getPurchaseByKey', '9208e824-c396-4cf2-b8fb-4b4f1898f460'],
    ['payBalance', 'getPaymentByKey', 'a41c7e52-6b0d-4f39-8c27-5e9d3b1f7a60'],
    ['createSession', 'getSessionByKey', 'b7f2d9c4-1e85-4a63-9d40-3c6a8e5b2f17'],
  ])('resends %s with its stored idempotency key and body', async (operationId, lookupId, key) => {
    const { body } = JSON.parse(storage.asyncStorage[`vialo.pendingRequests.v1.${key}`]);
    mockApiProblem(lookupId, 404, 'idempotency_key_not_found');
    const { requests } = mockApiProblem(operationId, 503, 'service_unavailable');
    const { user } = await openStoredApp({ isOffline: false });

    await user.press(await findButton(/^Send again/));

    await waitFor(() =>
      expect(requests).toMatchObject([{ body, headers: { 'idempotency-key': key } }]),
    );
  });

  it('signs in again as the device that holds the tickets', async () => {
    mockApiProblem('getWallet', 401, 'unauthenticated');
    mockApi('requestSignInCode', { expiresInSeconds: 600 });
    const { requests } = mockApi('createAccessToken', {
      token: 'new-token',
      user: { ...testUser, id: storage.asyncStorage['vialo.accountId'] },
      isNewAccount: false,
    });
    const { user } = await openStoredApp({ isOffline: false });
    await user.press(await findButton(/^Sign in again/));
    mockWallet();

    await completeSignIn();

    expect(requests).toMatchObject([
      { body: { deviceId: storage.secureStorage['vialo.deviceId'] } },
    ]);
  });
});
