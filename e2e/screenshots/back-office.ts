import type { AppDriver } from '../support/AppDriver';
import { capturePage, capturePath, submitForm, test } from '../support/captureBackOffice';
import { expect } from '../support/fixtures';
import { requestStaffCode, signInStaff } from '../support/openBackOffice';
import { reportLatestPurchase } from '../support/reportLatestPurchase';

const TRAVELLER_EMAIL = 'camille@vialo.test';

async function buyTicketByCard(app: AppDriver): Promise<string | undefined> {
  const { products } = await app.callApi<{ products: { id: string }[] }>('GET', '/products');
  const purchase = { productId: products[0]?.id, quantity: 1, payWith: 'card' };
  const { tickets } = await app.callApi<{ tickets: { id: string }[] }>(
    'POST',
    '/tickets',
    purchase,
  );
  return tickets[0]?.id;
}

async function reportBikeReturn(app: AppDriver): Promise<void> {
  const { offers } = await app.callApi<{ offers: { token: string }[] }>('POST', '/offers', {
    service: 'bike',
    language: 'en',
    stationId: '1',
  });
  const { id } = await app.callApi<{ id: string }>('POST', '/sessions', {
    offerToken: offers[0]?.token,
  });
  await expect
    .poll(() => app.callApi('GET', `/sessions/${id}`))
    .toMatchObject({ state: 'in_progress' });
  await app.callApi('POST', `/sessions/${id}/report-return`, {
    message: 'I docked it at Université, but the light stayed red.',
  });
}

test('sign-in', async ({ page }) => {
  await capturePath(page, 'sign-in');
  await requestStaffCode(page, 'dispatcher@vialo.test');
  await capturePage(page, 'sign-in-code');
  await page.getByLabel('Code').fill('481');
  await submitForm(page, 'Sign in');
  await capturePage(page, 'sign-in-code-error');
});

test('administration', async ({ page, simulators }) => {
  await signInStaff(page, simulators);
  await capturePage(page, 'overview');
  await simulators.setFault('gbfs', { mode: 'fail', match: '/bike/' });
  await simulators.advanceClock(0);
  await capturePath(page, '', 'overview-failing-source');
  await simulators.clearFaults();
  await simulators.advanceClock(0);

  await capturePath(page, 'staff');
  await page.getByRole('link', { name: /Change role.*inspector/ }).click();
  await capturePage(page, 'staff-role');
  await capturePath(page, 'not-found');
});

test('refused access', async ({ page, simulators }) => {
  await signInStaff(page, simulators, 'support@vialo.test');
  await capturePath(page, 'fares', 'role-not-permitted');
  await page.goto('/admin/travellers');
  await page.getByRole('complementary').evaluate((menu: HTMLElement) => menu.showPopover());
  await capturePage(page, 'menu');
  await page.keyboard.press('Escape');
  await page.context().clearCookies();
  await submitForm(page, 'Find account');
  await capturePage(page, 'signed-out');
});

test('disruptions and road incidents', async ({ page, simulators }) => {
  await signInStaff(page, simulators);
  await capturePath(page, 'disruptions', 'disruptions-empty');
  await page.goto('/admin/disruptions/new');
  await submitForm(page, 'Preview');
  await capturePage(page, 'disruption-form-error');
  await page.getByLabel('Search lines').fill('Université');
  const lineChoice = page.locator('input[type="checkbox"][value="belrive:1"]');
  await lineChoice.waitFor();
  await capturePage(page, 'disruption-line-search');
  await lineChoice.click();
  await page.getByLabel('Title in English').fill('Power cut at République');
  await page.getByLabel('Details in English').fill('Replacement buses run every 10 minutes.');
  await page.getByLabel('Title in French').fill('Panne de courant à République');
  await page.getByLabel('Details in French').fill('Des bus relais passent toutes les 10 minutes.');
  await submitForm(page, 'Preview');
  await capturePage(page, 'disruption-preview');
  await submitForm(page, 'Publish');
  await capturePage(page, 'disruptions');
  await page.getByRole('link', { name: /^Edit/ }).click();
  await capturePage(page, 'disruption-form');

  await capturePath(page, 'incidents');
  await capturePath(page, 'incidents/new', 'incident-form');
  await capturePath(page, 'audit');
});

test('fares and statements', async ({ page, simulators }) => {
  await signInStaff(page, simulators, 'accountant@vialo.test');
  await capturePath(page, 'statements');
  await capturePath(page, 'statements/2027-03', 'statements-running-month');
  await capturePath(page, 'statements/2026-01', 'statements-empty');
  await capturePath(page, 'fares');
  await page.getByRole('link', { name: '10 trips' }).click();
  await capturePage(page, 'product-form');
  await capturePath(page, 'fares/tariffs/car', 'tariff-form');
  await capturePath(page, 'fares/emission-factors/bus', 'emission-factor-form');
});

test('support', async ({ app, page, simulators }) => {
  await app.createSession(TRAVELLER_EMAIL);
  await signInStaff(page, simulators, 'support@vialo.test');
  await capturePage(page, 'reports-empty');
  await capturePath(page, 'travellers');
  await page.getByLabel('Traveller’s email').fill(TRAVELLER_EMAIL);
  await submitForm(page, 'Find account');
  await capturePage(page, 'traveller');

  await reportBikeReturn(app);
  await reportLatestPurchase(app, 'I meant to buy one ticket, not two.');
  await capturePath(page, 'reports');
  await page.getByRole('table').getByRole('link').first().click();
  await capturePage(page, 'report-bike-return');
  await page.goBack();
  await page.getByRole('table').getByRole('link').last().click();
  await page.getByRole('textbox', { name: 'Answer' }).fill('We have credited the second ticket.');
  await page.getByRole('textbox', { name: 'Credit' }).fill('1.80');
  await capturePage(page, 'report');
  await submitForm(page, 'Send answer');
  await capturePath(page, 'reports?state=resolved', 'reports-answered');
  await page.getByRole('table').getByRole('link').click();
  await capturePage(page, 'report-answered');
});

test('payments', async ({ app, page, simulators }) => {
  await app.createSession(TRAVELLER_EMAIL);
  const ticketId = await buyTicketByCard(app);
  await simulators.runScenario('hold-next-payment');
  await buyTicketByCard(app);
  await simulators.runScenario('decline-next-payment');
  await app.callApi('POST', `/tickets/${ticketId}/refund`);

  await signInStaff(page, simulators, 'accountant@vialo.test');
  await expect(async () => {
    await page.goto('/admin/payments');
    expect(await page.getByRole('button', { name: 'Retry refund' }).count()).toBe(1);
  }).toPass();
  await simulators.advanceClock(11);
  await capturePath(page, 'payments');
});
