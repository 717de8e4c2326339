import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PDFiumLibrary } from '@hyzyla/pdfium';
import type { Page } from '@playwright/test';
import { encode as encodePng } from 'fast-png';

import { test as base } from './fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots/back-office');
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

// The last variant is the state in which the test continues.
const VARIANTS = [
  { name: 'phone', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'dark', colorScheme: 'dark', viewport: DESKTOP_VIEWPORT },
  { name: 'light', colorScheme: 'light', viewport: DESKTOP_VIEWPORT },
] as const;

/** Opens pages of the API in a desktop window. */
export const test = base.extend({
  // What staff publish here must not appear in the app's screenshots.
  serverName: 'back-office',
  baseURL: ({ server }, provide) => provide(server.apiUrl),
  viewport: DESKTOP_VIEWPORT,
  deviceScaleFactor: 1,
});

export async function capturePage(page: Page, pageName: string): Promise<void> {
  await page.waitForLoadState();
  for (const { name, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    // With `fullPage`, the fixed sidebar would end at the height of the viewport.
    const height = await page.evaluate(() => document.documentElement.scrollHeight);
    await page.setViewportSize({ ...viewport, height });
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${pageName}.${name}.png`) });
  }
}

export async function capturePath(
  page: Page,
  adminPath: string,
  pageName = adminPath,
): Promise<void> {
  await page.goto(`/admin/${adminPath}`);
  await capturePage(page, pageName);
}

export async function capturePdf(content: Uint8Array, documentName: string): Promise<void> {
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

/** Presses a submit button, and waits for the page that the server returns. */
export async function submitForm(page: Page, buttonName: string): Promise<void> {
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
}
