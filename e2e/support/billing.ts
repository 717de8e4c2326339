import { expect, type Page } from '@playwright/test';

import type { TestCardName } from '../../server/dev/simulators/payments/test-cards';
import type { AppDriver } from './AppDriver';

/** Saves a test card for the signed-in user, for tests that are not about adding one. */
export async function addCard(
  app: AppDriver,
  page: Page,
  cardName: TestCardName = 'succeeds',
): Promise<void> {
  const setup = await app.callApi<{ id: string; url: string }>('POST', '/payment-methods/setups', {
    returnUrl: 'vialo://browser-return',
  });
  const response = await page.request.post(setup.url, {
    form: { cardName, action: 'save' },
    maxRedirects: 0,
  });
  expect(response.status()).toBe(303);
  await app.callApi('POST', `/payment-methods/setups/${setup.id}/confirmation`);
  await app.refetchQueries();
}

/** Buys through the API, with the user's default way to pay. */
export async function buyTickets(app: AppDriver, productName: string, quantity = 1): Promise<void> {
  const { products } = await app.callApi<{ products: { id: string; name: { en: string } }[] }>(
    'GET',
    '/products',
  );
  const productId = products.find(({ name }) => name.en === productName)?.id;
  await app.callApi('POST', '/tickets', { productId, quantity });
  await app.refetchQueries();
}

/** Completes the hosted card page that the app has opened, with the card that always succeeds. */
export async function completeCardPage(page: Page): Promise<void> {
  await page
    .getByTitle('System browser')
    .contentFrame()
    .getByRole('button', { name: 'Save card' })
    .click();
}
