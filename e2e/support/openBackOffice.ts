import { expect, type Browser, type Page } from '@playwright/test';

import type { SimulatorConsole } from './SimulatorConsole';

const STAFF_EMAIL = 'staff@vialo.test';

/** Opens a desktop window with a signed-in staff member. The caller closes it. */
export async function openBackOffice(
  browser: Browser,
  apiUrl: string,
  simulators: SimulatorConsole,
): Promise<Page> {
  const page = await browser.newPage({ baseURL: apiUrl, viewport: { width: 1280, height: 900 } });
  await page.goto('/admin/sign-in');
  await page.getByLabel('Work email').fill(STAFF_EMAIL);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(await simulators.readSignInCode(STAFF_EMAIL));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).not.toHaveURL(/sign-in/);
  return page;
}
