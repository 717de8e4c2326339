import { expect, type Locator, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { addCard } from './billing';
import { pressButton } from './pageActions';
import type { SimulatorConsole } from './SimulatorConsole';

/** Signs a new traveller in with a card. Partners then wait for scenarios instead of timers. */
export async function setUpRider(
  app: AppDriver,
  page: Page,
  simulators: SimulatorConsole,
  { path = '/wallet', cardName }: { path?: string; cardName?: Parameters<typeof addCard>[2] } = {},
): Promise<void> {
  await simulators.runScenario('set-ride-progress', { mode: 'manual' });
  await app.open(path);
  await app.signIn();
  await addCard(app, page, cardName);
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** A job applies a partner's callback, and the app polls a car or a carpool only every 30 s. */
export async function refetchUntilVisible(app: AppDriver, locator: Locator): Promise<void> {
  await expect
    .poll(async () => {
      await app.refetchQueries();
      return locator.isVisible();
    })
    .toBe(true);
}

export async function scanQrCode(page: Page, content: string): Promise<void> {
  await page.getByTestId('camera-preview').waitFor();
  await page.evaluate((value) => window.deviceControls.scanQrCode(value), content);
}

export async function enterBikeNumber(page: Page, bikeNumber: string): Promise<void> {
  await page.getByRole('tab', { name: 'Number' }).click();
  await page.getByRole('textbox', { name: 'Bike number' }).fill(bikeNumber);
  await pressButton(page, 'Continue');
}

/** Sets the start of a car booking relative to the earliest time that the picker accepts: now. */
export async function pickCarStart(page: Page, leadTimeMin: number): Promise<void> {
  await pressButton(page, /^Start,/);
  const picker = page.getByLabel('Date and time');
  const nowMs = Date.parse(`${await picker.getAttribute('min')}Z`);
  await picker.fill(new Date(nowMs + leadTimeMin * 60_000).toISOString().slice(0, 16));
  await pressButton(page, 'Apply');
}
