import { expect, type Browser, type Page } from '@playwright/test';

import type { SimulatorConsole } from './SimulatorConsole';

/** The `baseURL` of `page` must be the API. The default address is the seeded administrator's. */
export async function signInStaff(
  page: Page,
  simulators: SimulatorConsole,
  email = 'staff@vialo.test',
): Promise<void> {
  await requestStaffCode(page, email);
  await page.getByLabel('Code').fill(await simulators.readSignInCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).not.toHaveURL(/sign-in/);
}

export async function requestStaffCode(page: Page, email: string): Promise<void> {
  await page.goto('/admin/sign-in');
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').waitFor();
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
