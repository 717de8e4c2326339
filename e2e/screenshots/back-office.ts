import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PDFiumLibrary } from '@hyzyla/pdfium';
import type { Page } from '@playwright/test';
import { encode as encodePng } from 'fast-png';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { signInStaff } from '../support/openBackOffice';
import type { SimulatorConsole } from '../support/SimulatorConsole';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots/back-office');
const TRAVELLER_EMAIL = 'camille@vialo.test';
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

// The last variant is the state in which the test continues.
const VARIANTS = [
  { name: 'phone', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'dark', colorScheme: 'dark', viewport: DESKTOP_VIEWPORT },
  { name: 'light', colorScheme: 'light', viewport: DESKTOP_VIEWPORT },
] as const;

test.use({
  // What staff publish here must not appear in the app's screenshots.
  serverName: 'back-office',
  baseURL: ({ server }, provide) => provide(server.apiUrl),
  viewport: DESKTOP_VIEWPORT,
  deviceScaleFactor: 1,
});

async function capturePage(page: Page, pageName: string): Promise<void> {
  await page.waitForLoadState();
  for (const { name, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${pageName}.${name}.png`),
      fullPage: true,
      animations: 'disabled',
    });
  }
}

async function capturePath(page: Page, adminPath: string, pageName = adminPath): Promise<void> {
  await page.goto(`/admin/${adminPath}`);
  await capturePage(page, pageName);
}

async function captureLatestEmail(
  page: Page,
  simulators: SimulatorConsole,
  to: string,
  emailName: string,
): Promise<void> {
  const [email] = await simulators.listEmails(to);
  if (!email) throw new Error(`The inbox has no email for to="${to}"`);
  // Leaves the back office, whose content security policy would apply to the email.
  await page.goto('about:blank');
  await page.setContent(email.html);
  await capturePage(page, `email-${emailName}`);
}

async function capturePdf(content: Uint8Array, documentName: string): Promise<void> {
  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(content);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const page of pdf.pages()) {
    const fileName = `${documentName}.page-${page.number + 1}.png`;
    const image = await page.render({ scale: 2, render: 'bitmap' });
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), encodePng(image));
  }
  pdf.destroy();
  library.destroy();
}

async function reportLatestPurchase(app: AppDriver): Promise<void> {
  await app.createSession(TRAVELLER_EMAIL);
  const { lines } = await app.callApi<{ lines: { id: string }[] }>('GET', '/statement-lines');
  await app.callApi('POST', '/reports', {
    lineId: lines[0]?.id,
    reason: 'other',
    message: 'I meant to buy one ticket, not two.',
  });
}

test('sign-in and administration', async ({ page, simulators }) => {
  await capturePath(page, 'sign-in');
  const staffEmail = await signInStaff(page, simulators);
  await capturePage(page, 'overview');
  await capturePath(page, 'staff');
  await capturePath(page, 'not-found');
  await captureLatestEmail(page, simulators, staffEmail, 'staff-code');
});

test('disruptions and road incidents', async ({ page, simulators }) => {
  await signInStaff(page, simulators);
  await page.goto('/admin/disruptions/new');
  await page.getByRole('button', { name: 'Preview' }).click();
  await capturePage(page, 'disruption-form-error');
  await page.getByLabel('Search lines').fill('Université');
  await page.locator('input[type="checkbox"][value="belrive:1"]').click();
  await page.getByLabel('Title in English').fill('Power cut at République');
  await page.getByLabel('Details in English').fill('Replacement buses run every 10 minutes.');
  await page.getByLabel('Title in French').fill('Panne de courant à République');
  await page.getByLabel('Details in French').fill('Des bus relais passent toutes les 10 minutes.');
  await page.getByRole('button', { name: 'Preview' }).click();
  await capturePage(page, 'disruption-preview');
  await page.getByRole('button', { name: 'Publish' }).click();
  await capturePage(page, 'disruptions');
  await page.getByRole('link', { name: 'Edit' }).click();
  await capturePage(page, 'disruption-form');

  await capturePath(page, 'incidents');
  await capturePath(page, 'incidents/new', 'incident-form');
  await capturePath(page, 'audit');
});

test('sales', async ({ page, simulators }) => {
  await signInStaff(page, simulators);
  await capturePath(page, 'inspection');
  await page.getByLabel('Ticket code').fill('1234567890');
  await page.getByRole('button', { name: 'Check ticket' }).click();
  await page.getByText('Not a ticket').waitFor();
  await capturePage(page, 'inspection-result');

  await capturePath(page, 'fares');
  await page.getByRole('link', { name: '10 trips' }).click();
  await capturePage(page, 'product-form');
  await capturePath(page, 'fares/tariffs/car', 'tariff-form');
  await capturePath(page, 'fares/emission-factors/bus', 'emission-factor-form');
  await capturePath(page, 'statements');
  await capturePath(page, 'payments');
});

test('support', async ({ app, page, simulators }) => {
  await reportLatestPurchase(app);
  await captureLatestEmail(page, simulators, TRAVELLER_EMAIL, 'sign-in-code');
  await signInStaff(page, simulators);
  await capturePath(page, 'travellers');
  await page.getByLabel('Traveller’s email').fill(TRAVELLER_EMAIL);
  await page.getByRole('button', { name: 'Find account' }).click();
  await capturePage(page, 'traveller');

  await capturePath(page, 'reports');
  await page.getByRole('table').getByRole('link').click();
  await page.getByRole('textbox', { name: 'Answer' }).fill('We have credited the second ticket.');
  await page.getByRole('textbox', { name: 'Credit' }).fill('1.80');
  await capturePage(page, 'report');
  await page.getByRole('button', { name: 'Send answer' }).click();
  await capturePage(page, 'reports-empty');
  await expect.poll(async () => (await simulators.listEmails(TRAVELLER_EMAIL))[0]?.code).toBeNull();
  await captureLatestEmail(page, simulators, TRAVELLER_EMAIL, 'report-answer');
});

test('monthly statement', async ({ page, server, simulators }) => {
  await captureLatestEmail(page, simulators, 'declined@vialo.test', 'statement-declined');
  const emails = await simulators.listEmails(TRAVELLER_EMAIL);
  const email = emails.find(({ attachmentNames }) => attachmentNames.length > 0);
  if (!email) throw new Error(`The inbox has no statement for to="${TRAVELLER_EMAIL}"`);
  await page.setContent(email.html);
  await capturePage(page, 'email-statement');

  const response = await page.request.get(
    `${server.consoleUrl}/mail/messages/${email.id}/attachments/0`,
  );
  await capturePdf(await response.body(), 'statement-pdf');
});
