import type { Page, Route } from '@playwright/test';

import { addCard, buyTickets } from '../support/billing';
import { test as base } from '../support/fixtures';
import { pressButton, waitForText } from '../support/pageActions';

/** Captures a screen while the requests to `apiPath` are pending, then after they have failed. */
type CaptureFallbacks = (
  name: string,
  apiPath: RegExp,
  openScreen: () => Promise<unknown>,
) => Promise<void>;

const test = base.extend<{ captureFallbacks: CaptureFallbacks }>({
  async captureFallbacks({ app, capture, page, server }, provide) {
    await provide(async (name, apiPath, openScreen) => {
      const pendingRoutes: Route[] = [];
      const matchesUrl = (url: URL) => url.origin === server.apiUrl && apiPath.test(url.pathname);
      await page.route(matchesUrl, (route) => void pendingRoutes.push(route));
      await openScreen();
      await capture(`${name}-loading`);
      await Promise.all(
        pendingRoutes.map((route) =>
          route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
        ),
      );
      await page.getByRole('button', { name: 'Try again' }).first().waitFor();
      await capture(`${name}-error`);
      await page.unroute(matchesUrl);
      await app.refetchQueries();
    });
  },
});

/** For states that no action of a user or a simulator reaches. */
async function replaceResponse(page: Page, urlPattern: string, json: object): Promise<void> {
  await page.route(urlPattern, (route) => route.fulfill({ json }));
}

test.use({ serverName: 'wallet' });

test('loading and errors', async ({ app, captureFallbacks, page }) => {
  await app.open('/wallet');
  await captureFallbacks('wallet', /^\/(tickets|statement-lines)$/, () => app.signIn());
  await addCard(app, page);
  await buyTickets(app, 'Day pass');
  await captureFallbacks('history', /^\/statement-lines$/, () => pressButton(page, /^See all/));
  await captureFallbacks('receipt', /^\/statement-lines\//, () => pressButton(page, /^Day pass/));
  await captureFallbacks('statement', /^\/statements\//, () => pressButton(page, /^Statement/));
  await captureFallbacks('account', /^\/(billing|payment-methods)$/, () => app.openTab('Account'));
  await captureFallbacks('statements', /^\/statements$/, () => pressButton(page, /^Statements/));
});

test('loading and errors of cards', async ({ app, captureFallbacks, page }) => {
  await app.open('/account');
  await captureFallbacks('cards', /^\/payment-methods$/, async () => {
    await app.signIn();
    await pressButton(page, /^Payment method/);
  });
});

test('loading and errors of the balance', async ({ app, captureFallbacks }) => {
  await app.open('/pay');
  await captureFallbacks('pay-now', /^\/billing$/, () => app.signIn());
});

test('loading and errors of favourites', async ({ app, captureFallbacks }) => {
  await app.open('/favourites');
  await captureFallbacks('favourite-list', /^\/favourites$/, () => app.signIn());
});

test('timeout', async ({ app, capture, page, simulators }) => {
  await app.open('/statements');
  await capture('statements-guest');
  await app.openTab('Wallet');
  await simulators.setFault('api', { mode: 'delay', delayMs: 20_000, match: 'GET /tickets' });
  await app.signIn();
  await waitForText(page, 'This is taking too long');
  await capture('wallet-timeout');
});

test('no products and an expired card', async ({ app, capture, captureFallbacks, page }) => {
  await replaceResponse(page, '**/products', { products: [] });
  await captureFallbacks('buy', /^\/products$/, () => app.open('/buy'));
  await capture('buy-empty');
  await pressButton(page, 'Close');
  await app.openTab('Wallet');
  await capture('wallet-guest-no-day-pass');

  const card = { id: 'card', brand: 'Visa', last4: '4417', expiryMonth: 2, expiryYear: 2027 };
  await replaceResponse(page, '**/payment-methods', {
    paymentMethods: [{ ...card, isDefault: true, isExpired: true }],
    postpaidEnabled: true,
  });
  await app.signIn();
  await app.openTab('Account');
  await waitForText(page, 'Your default card has expired');
  await capture('account-card-expired');
  await pressButton(page, /^Your default card has expired/);
  await capture('cards-expired');
});
