import { expect, test } from './support/fixtures';
import { openBackOffice } from './support/openBackOffice';

test(
  'a starred stop shows on Plan with live departures',
  { tag: '@acceptance-3' },
  async ({ app, page }) => {
    await app.open('/account');
    await page.getByRole('button', { name: 'Sign in' }).click();
    await app.completeSignInForm();
    await app.open('/stops/belrive:republique');

    await page.getByRole('button', { name: 'Add to favourites' }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('heading', { name: 'Where to?' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^République/ })).toBeVisible();
    await expect(
      page.getByRole('button', { name: /^(Tram|Bus) .*(on time|late|early)/ }),
    ).toHaveCount(2);
  },
);

test(
  'a disruption published on a favourite line arrives as a push',
  { tag: '@acceptance-11' },
  async ({ app, browser, page, server, simulators }) => {
    const title = 'Power cut <b>near</b> Stade';
    await app.open('/lines/belrive:3');
    await page.getByRole('button', { name: 'Turn on alerts' }).click();
    await app.completeSignInForm();
    const saveResponse = page.waitForResponse(
      (response) => response.url().endsWith('/favourites') && response.status() === 201,
    );
    const registrationResponse = page.waitForResponse('**/me/push-device');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Continue' }).click();
    await Promise.all([saveResponse, registrationResponse]);

    const backOffice = await openBackOffice(browser, server.apiUrl, simulators);
    await backOffice.goto('/admin/disruptions/new');
    await backOffice.getByLabel('Search lines').fill('Stade');
    await backOffice.locator('input[type="checkbox"][value="belrive:3"]').click();
    await backOffice.getByLabel('Title in English').fill(title);
    await backOffice.getByRole('button', { name: 'Preview' }).click();
    await backOffice.getByRole('button', { name: 'Publish' }).click();
    await expect(backOffice.getByText('Disruption published.')).toBeVisible();
    await backOffice.close();

    await page.getByRole('button', { name: /^Notification:/ }).click();

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Tram 3/ })).toBeVisible();
  },
);
