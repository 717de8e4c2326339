import type { Page } from '@playwright/test';

/** Presses the last match, since a sheet or dialog renders after the screen that it covers. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
