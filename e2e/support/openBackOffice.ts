import { expect, type Browser, type Page } from '@playwright/test';

import type { SimulatorConsole } from './SimulatorConsole';

const STAFF_EMAIL = 'staff@vialo.test';

/** Returns the address of the staff member. The `baseURL` of `page` must be the API. */
export async function signInStaff(page: Page, simulators: SimulatorConsole): Promise<string> {
  await page.goto('/admin/sign-in');
  await page.getByLabel('Work email').fill(STAFF_EMAIL);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(await simulators.readSignInCode(STAFF_EMAIL));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).not.toHaveURL(/sign-in/);
  return STAFF_EMAIL;
}

/** Opens a desktop window with a signed-in staff member. The caller closes it. */
export async function openBackOffice(
  browser: Browser,
  apiUrl: string,
  simulators: SimulatorConsole,
): Promise<Page> {
  const page = await browser.newPage({ baseURL: apiUrl, viewport: { width: 1280, height: 900 } });
  await signInStaff(page, simulators);
  return page;
}
