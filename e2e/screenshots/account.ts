import type { AppDriver } from '../support/AppDriver';
import { addCard, buyTickets } from '../support/billing';
import { test } from '../support/fixtures';
import { pressButton, waitForText } from '../support/pageActions';

interface GeocodingResults {
  results: { name: string; lat: number; lon: number }[];
}

async function findLocation(app: AppDriver, query: string) {
  const { results } = await app.callApi<GeocodingResults>(
    'GET',
    `/geocoding/search?query=${query}`,
  );
  return results.map(({ name, lat, lon }) => ({ label: name, lat, lon }))[0];
}

async function signInWithFavourites(app: AppDriver): Promise<void> {
  await app.signIn();
  const favourites = [
    {
      kind: 'place',
      refId: 'home',
      label: 'Home',
      to: await findLocation(app, '120 Avenue Pasteur'),
    },
    {
      kind: 'place',
      refId: 'work',
      label: 'Work',
      to: await findLocation(app, 'Université de Belrive'),
    },
    { kind: 'stop', refId: 'belrive:republique', label: 'République' },
    { kind: 'line', refId: 'belrive:1', label: 'Tram 1', notify: true },
    { kind: 'line', refId: 'belrive:C2', label: 'Bus C2' },
    {
      kind: 'journey',
      refId: 'airport',
      label: 'Aéroport',
      to: await findLocation(app, 'Aéroport de Belrive'),
    },
  ];
  for (const favourite of favourites) await app.callApi('POST', '/favourites', favourite);
  await app.refetchQueries();
}

test('guest and sign-in', async ({ app, capture, page }) => {
  await app.open('/account');
  await capture('guest', { isMainScreen: true });
  await pressButton(page, /^Language and theme/);
  await capture('language-and-theme');
  await pressButton(page, 'Back');
  await pressButton(page, 'Data credits');
  await capture('data-credits');

  await app.openTab('Plan');
  await capture('favourites-guest');
  await pressButton(page, /^Home/);
  await capture('sign-in-email', { isMainScreen: true });
  await page.getByLabel('Email address').fill('camille.martin');
  await pressButton(page, 'Send me a code');
  await capture('sign-in-email-error');
  await page.getByLabel('Email address').fill('camille.martin@example.org');
  await pressButton(page, 'Send me a code');
  await page.getByLabel('6-digit code').fill('481');
  await capture('sign-in-code', { isMainScreen: true });
  await page.getByLabel('6-digit code').fill('481000');
  await page.getByText('That code isn’t right').waitFor();
  await capture('sign-in-code-error');
});

test('signed-in account', async ({ app, capture, page, simulators }) => {
  await app.open('/account');
  await signInWithFavourites(app);
  await addCard(app, page);
  await buyTickets(app, '10 trips');
  await page.getByRole('switch', { name: 'Alerts for Tram 1' }).click();
  await capture('alerts-explanation');
  await pressButton(page, 'Continue');
  await capture('account', { isMainScreen: true });
  await app.setDeviceState({ pushPermission: 'blocked' });
  await capture('alerts-blocked');

  await pressButton(page, /^Personal details/);
  await page.getByLabel('Name').fill('Camille Martin');
  await capture('personal-details', { isMainScreen: true });
  await simulators.setFault('api', { mode: 'refuse', match: 'PATCH /me' });
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await capture('personal-details-error');
  await pressButton(page, 'Back');
  await capture('personal-details-discard');
  await pressButton(page, 'Discard');

  await pressButton(page, 'Delete account');
  await capture('delete-account', { isMainScreen: true });
  await simulators.setFault('api', { mode: 'fail', match: 'DELETE /me', requestCount: 1 });
  await pressButton(page, 'Delete my account');
  await capture('delete-account-confirmation');
  await pressButton(page, 'Delete for good');
  await waitForText(page, 'We couldn’t confirm the deletion');
  await capture('delete-account-error');
  await app.setDeviceState({ isOffline: true });
  await capture('delete-account-offline');
  await pressButton(page, 'Back');

  await pressButton(page, 'Sign out');
  await capture('sign-out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await capture('sign-out-offline');
});

test('deletion with a balance', async ({ app, capture, page }) => {
  await app.open('/account');
  await app.signIn('declined@vialo.test');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await waitForText(page, 'You still owe');
  await capture('delete-account-balance');
});

test('favourites', async ({ app, capture, page }) => {
  await app.open('/favourites');
  await capture('favourite-list-empty');
  await signInWithFavourites(app);
  await capture('favourite-list', { isMainScreen: true });
  await pressButton(page, /^République/);
  await page.getByRole('checkbox').first().click();
  await capture('edit-favourite-stop', { isMainScreen: true });
  await pressButton(page, 'Save');
  await pressButton(page, /^Home/);
  await capture('edit-favourite-place');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  const lastJourney = page.getByRole('button', { name: /^Leave at/ }).last();
  await lastJourney.waitFor();
  await capture('favourite-cards', { isMainScreen: true });
  await lastJourney.evaluate((element) => element.scrollIntoView());
  await capture('favourite-cards-scrolled');
  await app.setDeviceState({ isOffline: true });
  await page
    .getByRole('heading', { name: 'Favourites' })
    .evaluate((element) => element.scrollIntoView());
  await capture('favourite-cards-offline');

  await app.callApi('DELETE', '/auth/tokens/current');
  await app.open('/', { isOffline: false });
  await app.refetchQueries();
  await page.getByRole('button', { name: /^Sign in again/ }).waitFor();
  await capture('session-expired');
});

test('disruptions', async ({ app, capture, page, simulators }) => {
  await app.open();
  await page.evaluate(() => window.deviceControls.fireDisruptionPush());
  await capture('push');
  await pressButton(page, /^Notification:/);
  await capture('disruption', { isMainScreen: true });

  await simulators.setFault('api', { mode: 'delay', match: 'GET /disruptions/', requestCount: 1 });
  await app.open('/disruptions/withdrawn');
  await capture('disruption-loading');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await capture('disruption-timeout');
  await pressButton(page, 'Try again');
  await page.getByText('This notice was withdrawn').waitFor();
  await capture('disruption-withdrawn');
});

test('first launch without a connection', async ({ app, capture }) => {
  await app.open('/', { isOffline: true });
  await capture('first-launch-offline');
});
