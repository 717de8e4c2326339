import { expect, type FrameLocator, type Page } from '@playwright/test';

/** Returns the visible map once it has drawn every tile and label. */
export async function waitForMap(page: Page): Promise<FrameLocator> {
  const map = page.locator('iframe[title="Map"]:visible').last().contentFrame();
  await expect(map.locator('#map')).toHaveAttribute('aria-busy', 'false');
  return map;
}
