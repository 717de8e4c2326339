import { expect, test } from './support/fixtures';
import {
  getJourneyCards,
  getJourneyPath,
  LOCATIONS,
  pickLocation,
  toggleModes,
} from './support/planning';

const TRAM_ICON_GLYPH = '\u{F052D}';

test(
  'a guest plans a journey between two addresses and opens it',
  { tag: '@acceptance-1' },
  async ({ app, page }) => {
    await app.open('/plan', { locationPermission: 'undetermined' });

    await pickLocation(page, 'From', '120 Avenue de la Liberté');
    await pickLocation(page, 'To', '12 Avenue Jean Moulin');
    await page.getByRole('button', { name: 'Search' }).click();

    const tramJourney = page.getByRole('button', { name: /^Leave at.* Tram 1/ }).first();
    await expect(tramJourney).toContainText(/\d+\smin/);
    await expect(tramJourney).toContainText(TRAM_ICON_GLYPH);
    await tramJourney.click();
    await expect(page.getByLabel('Tram 1 to Grand Sud')).toBeVisible();
  },
);

test(
  'no result has a bike leg when the preferences exclude bikes',
  { tag: '@acceptance-2' },
  async ({ app, page }) => {
    const bikeResults = page.getByRole('button', { name: /^(Leave at.* )?Bike\b/ });
    await app.open(getJourneyPath(LOCATIONS.north, LOCATIONS.south));
    await expect(bikeResults.first()).toBeVisible();

    await toggleModes(page, ['Bike']);

    await expect(
      page.getByRole('button', { name: 'Preferences, Fastest · no bike' }),
    ).toBeVisible();
    await expect(getJourneyCards(page).first()).toBeVisible();
    await expect(bikeResults).toHaveCount(0);
  },
);
