import path from 'node:path';

import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const NARROW_VIEWPORT = { width: 320, height: 640 };

// Layout and modal transitions have no completion event.
const RENDER_DELAY_MS = 400;

export interface CaptureOptions {
  /** Also captures the screen in French, at the normal width and at 320 pt. */
  isMainScreen?: boolean;
}

async function saveScreenshot(page: Page, name: string, variant: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  for (const mapFrame of await page.locator('iframe[title="Map"]:visible').all()) {
    await mapFrame.contentFrame().locator('#map[aria-busy="false"]').waitFor();
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`) });
}

async function captureFrenchVariants(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize();
  await page.evaluate(() => window.previewControls.setSettings({ language: 'fr' }));
  await saveScreenshot(page, name, 'fr');
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, name, 'fr-320');
  if (viewport) await page.setViewportSize(viewport);
  await page.evaluate(() => window.previewControls.setSettings({ language: 'system' }));
}

/** Writes screenshots/<name>.<variant>.png for both themes, without leaving the current state. */
export async function captureScreen(
  page: Page,
  name: string,
  { isMainScreen }: CaptureOptions = {},
): Promise<void> {
  await saveScreenshot(page, name, 'light');
  await page.evaluate(() => window.previewControls.setSettings({ theme: 'dark' }));
  await saveScreenshot(page, name, 'dark');
  await page.evaluate(() => window.previewControls.setSettings({ theme: 'system' }));
  if (isMainScreen) await captureFrenchVariants(page, name);
}
