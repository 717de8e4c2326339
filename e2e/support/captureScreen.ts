import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import tokens from '@vialo/design-tokens/tokens.json';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const NARROW_VIEWPORT = { width: 320, height: 640 };
const MAP_TIMEOUT_MS = 90_000;

// Layout and modal transitions have no completion event.
const RENDER_DELAY_MS = 400;

type Variant = 'light' | 'dark' | 'fr' | 'fr-320' | 'text-200';

export interface CaptureOptions {
  /** Also captures the screen in French, at the normal width and at 320 pt, and at 200% text. */
  isMainScreen?: boolean;
}

/** Runs in the browser. */
async function areMapsIdle(mapFrames: HTMLIFrameElement[], landColor: string): Promise<boolean> {
  // A map reports itself busy only on the animation frame after an update reaches it.
  for (let frameCount = 0; frameCount < 4; frameCount++) {
    await new Promise(requestAnimationFrame);
    const isIdle = mapFrames.every(
      ({ contentDocument }) =>
        contentDocument?.querySelector('#map[aria-busy="false"]') &&
        contentDocument.documentElement.style.getPropertyValue('--land') === landColor,
    );
    if (!isIdle) return false;
  }
  return true;
}

async function saveScreenshot(page: Page, name: string, variant: Variant): Promise<void> {
  const mapFrames = page.locator('iframe[title="Map"]:visible');
  const { land } = tokens.map[variant === 'dark' ? 'dark' : 'light'];
  await page.waitForTimeout(RENDER_DELAY_MS);
  await expect
    .poll(() => mapFrames.evaluateAll(areMapsIdle, land), {
      message: `A map in name="${name}" did not finish drawing variant="${variant}"`,
      intervals: [200],
      timeout: MAP_TIMEOUT_MS,
    })
    .toBe(true);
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

async function captureLargeText(page: Page, name: string): Promise<void> {
  await page.evaluate(() => window.previewControls.setFontScale(2));
  await saveScreenshot(page, name, 'text-200');
  await page.evaluate(() => window.previewControls.setFontScale(1));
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
  if (!isMainScreen) return;
  await captureLargeText(page, name);
  await captureFrenchVariants(page, name);
}
