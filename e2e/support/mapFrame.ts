import { expect, type FrameLocator, type Page } from '@playwright/test';

// Without a GPU, Chromium renders WebGL on the CPU, which is slow on a busy machine.
const RENDER_TIMEOUT_MS = 120_000;

/** Returns the visible map once it has drawn every tile and label. */
export async function waitForMap(page: Page): Promise<FrameLocator> {
  const map = page.locator('iframe[title="Map"]:visible').last().contentFrame();
  await expect(map.locator('#map')).toHaveAttribute('aria-busy', 'false', {
    timeout: RENDER_TIMEOUT_MS,
  });
  return map;
}

/** Zooms in by `levelCount` levels, or out if it is negative. */
export async function zoomMap(page: Page, levelCount: number): Promise<void> {
  const canvas = (await waitForMap(page)).locator('canvas');
  for (let step = 0; step < Math.abs(levelCount); step++) {
    await canvas.press(levelCount > 0 ? '=' : '-');
  }
}
