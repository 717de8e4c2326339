import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setPreferences } from '@/entities/preferences';
import {
  advanceTime,
  mockApi,
  mockApiNetworkError,
  mockApiProblem,
  renderApp,
  restartApp,
  testUser,
} from '@test';
import { completeSignIn, submitCode, submitEmail } from '@test/accountActions';
import { buildStopFavourite, commerceStop } from '@test/accountBuilders';
import { pressBackButton } from '@test/pressBackButton';
import { buildPurchase, buildTicket, tenTripProduct } from '@test/walletBuilders';

const SIGN_IN_ROUTE = { name: 'SignIn', params: { reason: 'account' } } as const;
const STOP_ROUTE = { name: 'StopDetail', params: { stopId: commerceStop.id } } as const;
const GRANT = { token: 'new-token', user: testUser, isNewAccount: false };
const OTHER_ACCOUNT_GRANT = { ...GRANT, user: { ...testUser, id: 'another-user' } };

beforeEach(() => {
  mockApi('requestSignInCode', { expiresInSeconds: 600 });
  mockApi('createAccessToken', GRANT);
  mockApi('getStop', commerceStop);
});

it('keeps the token in secure storage only', async () => {
  const { device } = await renderApp({ route: SIGN_IN_ROUTE });

  await submitEmail();
  await submitCode();
  await screen.findByRole('heading', { name: 'Where to?' });
  await advanceTime(2_000);

  expect([...device.secureStorage.items.values()]).toContain('new-token');
  const plainItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plainItems)).not.toContain('new-token');
});

it("sends the digits of a pasted code, the trimmed email and the guest's preferences", async () => {
  const { requests } = mockApi('createAccessToken', GRANT);
  setPreferences({ ...testUser.preferences, stepFree: true });
  await renderApp({ route: SIGN_IN_ROUTE });

  await submitEmail(' camille@example.org ');
  await submitCode(' 481 209\n');
  await screen.findByRole('heading', { name: 'Where to?' });

  expect(requests).toMatchObject([
    { body: { email: 'camille@example.org', code: '481209', preferences: { stepFree: true } } },
  ]);
});

it.each([
  ['keeps the device ID between sessions', () => AsyncStorage.removeItem('vialo.accountId'), 1],
  ['creates a new device ID after a reinstall', () => AsyncStorage.clear(), 2],
])('%s', async (_name, changeStorage, expectedIdCount) => {
  const { requests } = mockApi('createAccessToken', GRANT);
  await renderApp({ route: SIGN_IN_ROUTE });
  await completeSignIn();

  await changeStorage();
  await restartApp({ route: SIGN_IN_ROUTE });
  await completeSignIn();

  expect(new Set(requests.map(({ body }) => body.deviceId)).size).toBe(expectedIdCount);
});

it('refuses a malformed email without a request', async () => {
  const { requests } = mockApi('requestSignInCode', { expiresInSeconds: 600 });
  await renderApp({ route: SIGN_IN_ROUTE });

  await submitEmail('camille.example.org');

  expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it('keeps the email when the mail server is down', async () => {
  mockApiProblem('requestSignInCode', 503, 'email_unavailable');
  await renderApp({ route: SIGN_IN_ROUTE });

  await submitEmail();

  expect(await screen.findByText(/We can’t send emails right now/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(testUser.email);
});

it('clears an incorrect code and shows the remaining attempts', async () => {
  mockApiProblem('createAccessToken', 422, 'code_incorrect', { attemptsLeft: 4 });
  await renderApp({ route: SIGN_IN_ROUTE });

  await submitEmail();
  await submitCode();

  expect(await screen.findByText('That code isn’t right. Attempts left: 4.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps the code after a network error', async () => {
  mockApiNetworkError('createAccessToken');
  await renderApp({ route: SIGN_IN_ROUTE });

  await submitEmail();
  await submitCode();

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('481209');
});

it('offers a new code after 30 seconds', async () => {
  const { user } = await renderApp({ route: SIGN_IN_ROUTE });
  await submitEmail();
  await screen.findByText('Send a new code in 0:30');

  await advanceTime(30_000);
  await user.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('returns from the code step to the typed email with the back button', async () => {
    await renderApp({ route: SIGN_IN_ROUTE });
    await submitEmail();
    await screen.findByLabelText('6-digit code');

    pressBackButton();

    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(testUser.email);
  });
}

it('closes when the code is accepted after the user went back to the email step', async () => {
  let acceptCode;
  const grant = new Promise((resolve) => (acceptCode = () => resolve(GRANT)));
  mockApi('createAccessToken', () => grant);
  const { user } = await renderApp({ route: SIGN_IN_ROUTE });
  await submitEmail();
  await submitCode();
  await user.press(screen.getByRole('button', { name: 'Back' }));

  acceptCode();

  expect(await screen.findByRole('heading', { name: 'Where to?' })).toBeOnTheScreen();
});

it('resumes the action that a guest started', async () => {
  const { requests } = mockApi('saveFavourite', buildStopFavourite());
  const { user } = await renderApp({ route: STOP_ROUTE });

  await user.press(await screen.findByRole('button', { name: 'Add to favourites' }));
  await completeSignIn();

  await waitFor(() => expect(requests).toMatchObject([{ body: { refId: commerceStop.id } }]));
  expect(screen.getByRole('heading', { name: 'Commerce' })).toBeOnTheScreen();
});

it('keeps the label when a guest stars a stop that their account has renamed', async () => {
  mockApi('listFavourites', { favourites: [buildStopFavourite({ label: 'Gym' })] });
  const { requests } = mockApi('saveFavourite', ({ body }) => buildStopFavourite(body));
  const { user } = await renderApp({ route: STOP_ROUTE });

  await user.press(await screen.findByRole('button', { name: 'Add to favourites' }));
  await completeSignIn();

  await waitFor(() => expect(requests).toMatchObject([{ body: { label: 'Gym' } }]));
});

it('resumes an action that was refused with 401', async () => {
  mockApiProblem('saveFavourite', 401, 'unauthenticated');
  const { user } = await renderApp({ route: STOP_ROUTE, isSignedIn: true });

  await user.press(await screen.findByRole('button', { name: 'Add to favourites' }));
  await screen.findByRole('heading', { name: 'Sign in again' });
  const { requests } = mockApi('saveFavourite', buildStopFavourite());
  await completeSignIn();

  await waitFor(() =>
    expect(requests).toMatchObject([{ headers: { authorization: 'Bearer new-token' } }]),
  );
});

it('abandons the action when the guest leaves sign-in', async () => {
  const { requests } = mockApi('saveFavourite', buildStopFavourite());
  const { user } = await renderApp({ route: STOP_ROUTE });

  await user.press(await screen.findByRole('button', { name: 'Add to favourites' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it("removes the expired account's data when another account signs in", async () => {
  mockApi('listFavourites', { favourites: [buildStopFavourite({ label: 'Gym' })] });
  mockApiProblem('listFavouriteCards', 401, 'unauthenticated');
  const { user } = await renderApp({ isSignedIn: true });
  const signInButton = await screen.findByRole('button', { name: /Sign in again/ });
  expect(screen.getByText('Gym')).toBeOnTheScreen();

  mockApi('createAccessToken', OTHER_ACCOUNT_GRANT);
  mockApiProblem('listFavourites', 500, 'internal_error');
  await user.press(signInButton);
  await completeSignIn('another@example.org');
  await screen.findByRole('heading', { name: 'Where to?' });

  expect(screen.queryByText('Gym')).not.toBeOnTheScreen();
});

describe('after a 401', () => {
  async function confirmDeletion() {
    mockApiProblem('deleteAccount', 401, 'unauthenticated');
    const { user } = await renderApp({ route: { name: 'DeleteAccount' }, isSignedIn: true });
    await user.press(screen.getByRole('button', { name: 'Delete my account' }));
    await user.press(screen.getByRole('button', { name: 'Delete for good' }));
    await screen.findByRole('heading', { name: 'Sign in again' });
    return user;
  }

  it('repeats a purchase with the same body and idempotency key', async () => {
    mockApi('listProducts', { products: [tenTripProduct] });
    const refusedMock = mockApiProblem('purchaseTickets', 401, 'unauthenticated');
    const route = { name: 'BuyTicket', params: { productId: tenTripProduct.id } } as const;
    const { user } = await renderApp({ route, isSignedIn: true });
    await user.press(await screen.findByRole('button', { name: 'Pay €17.00', disabled: false }));
    await screen.findByRole('heading', { name: 'Sign in again' });
    const { requests } = mockApi('purchaseTickets', buildPurchase({ tickets: [buildTicket()] }));

    await completeSignIn();

    expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
    const [{ body, headers }] = refusedMock.requests;
    expect(requests).toMatchObject([
      { body, headers: { ...headers, authorization: 'Bearer new-token' } },
    ]);
  });

  it('hides the dialog of the interrupted action during sign-in', async () => {
    await confirmDeletion();

    expect(screen.queryByText('Delete for good', { includeHiddenElements: true })).toBeNull();
  });

  it('shows the outcome of the repeated request', async () => {
    await confirmDeletion();
    mockApiProblem('deleteAccount', 409, 'balance_due', { balanceCents: 1250 });

    await completeSignIn();

    expect(await screen.findByText(/You still owe €12.50/)).toBeOnTheScreen();
  });

  it('does not repeat the request for another account', async () => {
    await confirmDeletion();
    const { requests } = mockApi('deleteAccount', undefined);
    mockApi('createAccessToken', OTHER_ACCOUNT_GRANT);

    await completeSignIn('another@example.org');

    expect(await screen.findByText(/You signed in to another account/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it('reports the failure when the user leaves sign-in', async () => {
    const user = await confirmDeletion();

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Please sign in again to continue.')).toBeOnTheScreen();
  });

  it('does not open sign-in for a background request', async () => {
    mockApiProblem('registerPushDevice', 401, 'unauthenticated');

    await renderApp({ isSignedIn: true, pushPermission: 'granted' });

    expect(await screen.findByRole('button', { name: /Sign in again/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Email address')).not.toBeOnTheScreen();
  });
});
