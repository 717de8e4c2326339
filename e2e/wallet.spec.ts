import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { addCard, buyTickets, completeCardPage } from './support/billing';
import { expect, test } from './support/fixtures';
import { openBackOffice } from './support/openBackOffice';

// The tests advance one server's clock, so the month close comes last.
test.use({ serverName: 'wallet', deviceScaleFactor: 2 });

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

async function decodeQrCode(page: Page): Promise<string> {
  const { decode: decodePng } = await import('fast-png');
  const { default: decodeQr } = await import('qr/decode.js');
  const { width, height, data } = decodePng(
    await page.getByRole('img', { name: /^QR code/ }).screenshot(),
  );
  return decodeQr({ width, height, data: Uint8Array.from(data) });
}

async function inspectCode(backOffice: Page, payload: string): Promise<void> {
  await backOffice.getByLabel('Ticket code').fill(payload);
  await getButton(backOffice, 'Check ticket').click();
}

test(
  'a guest signs in, adds a card and buys a 10-trip ticket',
  { tag: '@acceptance-5' },
  async ({ app, page }) => {
    await app.open('/wallet');
    await getButton(page, 'Buy a ticket').click();
    await page.getByRole('radio', { name: /^10 trips/ }).click();

    await getButton(page, 'Sign in to continue').click();
    await app.completeSignInForm();
    await getButton(page, 'Add a card to continue').click();
    await completeCardPage(page);
    await getButton(page, 'Pay €17.00').click();
    await getButton(page, 'Done').click();

    await expect(getButton(page, /^10 trips, 10 trips left/)).toBeVisible();
    await expect(getButton(page, /^10 trips, €17.00/)).toBeVisible();
  },
);

test(
  'a ticket validated offline passes inspection and stays spent',
  { tag: '@acceptance-6' },
  async ({ app, browser, page, server, simulators }) => {
    await app.open('/wallet');
    await app.signIn();
    await addCard(app, page);
    await buyTickets(app, '10 trips');
    await page.waitForFunction(() => localStorage.getItem('vialo.queries')?.includes('tripsLeft'));
    const backOffice = await openBackOffice(browser, server.apiUrl, simulators);
    await backOffice.goto('/admin/inspection');

    await test.step('validates on a cold start in airplane mode', async () => {
      await app.open('/wallet', { isOffline: true });
      await getButton(page, 'Validate').click();
      await expect(page.getByLabel('Trips left, 9')).toBeVisible();
      const countdown = page.getByRole('timer');
      await expect(countdown).toContainText(/^5\d:\d\d/);
      await expect(countdown).not.toHaveText((await countdown.textContent()) ?? '');
    });

    await test.step('passes inspection, but not a minute later', async () => {
      const payload = await decodeQrCode(page);
      await inspectCode(backOffice, payload);
      await expect(backOffice.getByRole('heading', { name: 'Valid', exact: true })).toBeVisible();
      await simulators.advanceClock(1);
      await inspectCode(backOffice, payload);
      await expect(backOffice.getByRole('heading', { name: 'Old screenshot' })).toBeVisible();
      await backOffice.close();
    });

    await test.step('has 9 trips after a restart and after reconnecting', async () => {
      await app.open('/wallet', { isOffline: true });
      await expect(getButton(page, /^Show ticket.*9 trips left/)).toBeVisible();
      const uploadResponse = page.waitForResponse('**/validations');
      await app.setDeviceState({ isOffline: false });
      expect(await (await uploadResponse).json()).toMatchObject({ tripsLeft: 9 });
      await app.refetchQueries();
      await expect(getButton(page, /^Show ticket.*9 trips left/)).toBeVisible();
    });
  },
);

test('a pending purchase becomes its ticket after a restart', async ({ app, page, simulators }) => {
  await app.open('/buy');
  await app.signIn();
  await addCard(app, page);
  await simulators.runScenario('hold-next-payment');
  await getButton(page, 'Pay €1.80').click();
  await expect(page.getByText('You can leave this screen')).toBeVisible();

  await app.open('/wallet');
  await expect(page.getByText('Waiting for confirmation')).toBeVisible();
  await simulators.runScenario('complete-processing-payments');
  await simulators.advanceClock(1);

  await expect(getButton(page, 'Validate, Single')).toBeVisible();
  await expect(page.getByText('Waiting for confirmation')).toBeHidden();
  await expect(getButton(page, /^Single, 1 hour, €1.80/)).toHaveCount(1);
});

test('a reported line is answered and credited', async ({
  app,
  browser,
  page,
  server,
  simulators,
}) => {
  await app.open('/wallet', { pushPermission: 'granted' });
  await app.signIn();
  await addCard(app, page);
  await buyTickets(app, 'Coach single');
  await getButton(page, /^Coach single, €2.90/).click();
  await getButton(page, 'Report a problem').click();
  await page.getByRole('radio', { name: 'The amount is wrong' }).click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Under review')).toBeVisible();
  await app.openTab('Plan');

  const backOffice = await openBackOffice(browser, server.apiUrl, simulators);
  await backOffice.goto('/admin/reports');
  await backOffice.getByRole('link', { name: 'Coach single' }).click();
  await backOffice.getByLabel('Answer').fill('Sorry about that.');
  await backOffice.getByLabel('Credit').fill('1.00');
  await getButton(backOffice, 'Send answer').click();
  await getButton(page, /^Notification:/).click();
  await backOffice.close();

  await expect(page.getByText('Sorry about that.', { exact: true }).last()).toBeVisible();
  await expect(getButton(page, /−€1.00/)).toBeVisible();
});

test(
  'a capped day is credited on the statement',
  { tag: '@fare-cap' },
  async ({ app, page, simulators }) => {
    await app.open('/wallet');
    await app.signIn();
    await addCard(app, page);
    await buyTickets(app, 'Single · 1 hour', 4);

    for (const expectedProgress of ['€1.80', '€3.60', '€5.40', '€6.40']) {
      await simulators.advanceClock(61);
      await app.refetchQueries();
      await expect(getButton(page, /^Show ticket/)).toBeHidden();
      await getButton(page, 'Validate').click();
      await getButton(page, 'Close').click();
      await expect(page.getByLabel(`${expectedProgress} of €6.40`)).toBeVisible();
    }
    await expect(page.getByText('€0.80 credited back')).toBeVisible();

    await app.openTab('Account');
    await getButton(page, 'Statements, March so far, €6.40').click();
    await getButton(page, /^March 2027/).click();
    await expect(
      getButton(page, /^Best price, −€0.80, .*Capped at the day pass on 16 Mar/),
    ).toBeVisible();
  },
);

test(
  'the month close pays a statement that equals its lines',
  { tag: '@acceptance-10' },
  async ({ app, page, simulators }) => {
    await app.open('/account');
    await app.signIn();
    await addCard(app, page);
    await page.getByRole('switch', { name: 'Pay once a month' }).click();
    await getButton(page, 'Agree and turn on').click();
    await expect(page.getByRole('switch', { name: 'Pay once a month' })).toBeChecked();
    for (const productName of ['Single · 1 hour', '10 trips', 'Day pass'])
      await buyTickets(app, productName);
    await getButton(page, /^Statements/).click();
    await getButton(page, 'March 2027, €25.20, Month in progress').click();

    async function waitForStatementText(text: string): Promise<void> {
      await expect(async () => {
        await app.refetchQueries();
        expect(await page.getByText(text).filter({ visible: true }).count()).toBeGreaterThan(0);
      }).toPass();
    }

    await simulators.setFault('payments', { mode: 'fail' });
    await simulators.setClock('2027-04-01T02:00:00+02:00');
    await waitForStatementText('Payment in progress');
    await simulators.clearFaults();
    await simulators.advanceClock(5);
    await waitForStatementText('Paid on 1 April');

    await expect(getButton(page, /, €(1.80|17.00|6.40), 16 March/)).toHaveCount(3);
    await expect(page.getByLabel('Total, VAT included, €25.20')).toBeVisible();
    const download = page.waitForEvent('download');
    await getButton(page, 'Share as PDF').click();
    const pdf = await readFile(await (await download).path(), 'latin1');
    expect(pdf.slice(0, 5)).toBe('%PDF-');
  },
);
