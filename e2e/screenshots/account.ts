import type { AppDriver } from '../support/AppDriver';
import { addCard, buyTickets } from '../support/billing';
import { test } from '../support/fixtures';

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
  await page.getByRole('button', { name: 'Language and theme' }).click();
  await capture('language-and-theme');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Data credits' }).click();
  await capture('data-credits');

  await app.openTab('Plan');
  await capture('favourites-guest');
  await page.getByRole('button', { name: /^Home/ }).click();
  await capture('sign-in-email', { isMainScreen: true });
  await page.getByLabel('Email address').fill('camille.martin');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await capture('sign-in-email-error');
  await page.getByLabel('Email address').fill('camille.martin@example.org');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').fill('481');
  await capture('sign-in-code', { isMainScreen: true });
  await page.getByLabel('6-digit code').fill('481000');
  await page.getByText('That code isn’t right').waitFor();
  await capture('sign-in-code-error');
});

test('signed-in account', async ({ app, capture, page }) => {
  await app.open('/account');
  await signInWithFavourites(app);
  await addCard(app, page);
  await buyTickets(app, '10 trips');
  await page.getByRole('switch', { name: 'Alerts for Tram 1' }).click();
  await capture('alerts-explanation');
  await page.getByRole('button', { name: 'Continue' }).click();
  await capture('account', { isMainScreen: true });
  await app.setDeviceState({ pushPermission: 'blocked' });
  await capture('alerts-blocked');

  await page.getByRole('button', { name: /^Personal details/ }).click();
  await page.getByLabel('Name').fill('Camille Martin');
  await capture('personal-details');
  await page.getByRole('button', { name: 'Back' }).click();
  await capture('personal-details-discard');
  await page.getByRole('button', { name: 'Discard' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await capture('delete-account');
  await app.setDeviceState({ isOffline: true });
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await capture('delete-account-error');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await capture('sign-out-offline');
});

test('favourites', async ({ app, capture, page }) => {
  await app.open('/favourites');
  await capture('favourite-list-empty');
  await signInWithFavourites(app);
  await capture('favourite-list');
  await page.getByRole('button', { name: /^République/ }).click();
  await page.getByRole('checkbox').first().click();
  await capture('edit-favourite-stop', { isMainScreen: true });
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Home/ }).click();
  await capture('edit-favourite-place');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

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
  await page.getByRole('button', { name: /^Notification:/ }).click();
  await capture('disruption', { isMainScreen: true });

  await simulators.setFault('api', { mode: 'delay', match: 'GET /disruptions/', requestCount: 1 });
  await app.open('/disruptions/withdrawn');
  await capture('disruption-loading');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await capture('disruption-timeout');
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('This notice was withdrawn').waitFor();
  await capture('disruption-withdrawn');
});

test('first launch without a connection', async ({ app, capture }) => {
  await app.open('/', { isOffline: true });
  await capture('first-launch-offline');
});
