import type { Page } from '@playwright/test';

import {
  capturePage,
  capturePath,
  capturePdf,
  submitForm,
  test,
} from '../support/captureBackOffice';
import { expect } from '../support/fixtures';
import { requestStaffCode, signInStaff } from '../support/openBackOffice';
import { reportLatestPurchase } from '../support/reportLatestPurchase';
import type { SimulatorConsole } from '../support/SimulatorConsole';

const TRAVELLER_EMAIL = 'camille@vialo.test';

interface ExpectedEmail {
  name: string;
  to?: string;
  subjectPattern: RegExp;
}

test.use({ serverName: 'emails' });

/** Returns the ID of the email in the simulator's inbox. */
async function captureEmail(
  page: Page,
  simulators: SimulatorConsole,
  { name, to = TRAVELLER_EMAIL, subjectPattern }: ExpectedEmail,
): Promise<number | undefined> {
  const findEmail = async () =>
    (await simulators.listEmails(to)).find(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findEmail).toBeDefined();
  const email = await findEmail();
  // Leaves the back office, whose content security policy would apply to the email.
  await page.goto('about:blank');
  await page.setContent(email?.html ?? '');
  await capturePage(page, `email-${name}`);
  return email?.id;
}

test('sign-in emails', async ({ app, page, simulators }) => {
  await app.callApi('POST', '/auth/codes', { email: TRAVELLER_EMAIL });
  await captureEmail(page, simulators, { name: 'sign-in-code', subjectPattern: /your Vialo code/ });
  await app.callApi('POST', '/auth/codes', { email: TRAVELLER_EMAIL, language: 'fr' });
  await captureEmail(page, simulators, { name: 'sign-in-code-fr', subjectPattern: /votre code/ });

  const recipients = { 'staff-code': 'staff@vialo.test', 'staff-no-access': 'guest@example.org' };
  for (const [name, to] of Object.entries(recipients)) {
    await requestStaffCode(page, to);
    await captureEmail(page, simulators, { name, to, subjectPattern: /back office/ });
  }
});

test('report answer email', async ({ app, page, simulators }) => {
  await app.createSession(TRAVELLER_EMAIL);
  await reportLatestPurchase(app, 'I meant to buy one ticket, not two.');
  await signInStaff(page, simulators, 'support@vialo.test');
  await page.getByRole('table').getByRole('link').click();
  await page.getByRole('textbox', { name: 'Answer' }).fill('Sorry about that. Have a good trip.');
  await page.getByRole('textbox', { name: 'Credit' }).fill('1.80');
  await submitForm(page, 'Send answer');
  await captureEmail(page, simulators, { name: 'report-answer', subjectPattern: /your report/ });
});

test('monthly statements', async ({ app, page, server, simulators }) => {
  async function captureStatement(email: ExpectedEmail): Promise<void> {
    const id = await captureEmail(page, simulators, email);
    const response = await page.request.get(
      `${server.consoleUrl}/mail/messages/${id}/attachments/0`,
    );
    await capturePdf(await response.body(), `${email.name}-pdf`);
  }

  await captureStatement({ name: 'statement', subjectPattern: /statement for February/ });
  await captureStatement({
    name: 'statement-declined',
    to: 'declined@vialo.test',
    subjectPattern: /Payment declined/,
  });

  await app.createSession(TRAVELLER_EMAIL);
  await app.callApi('PATCH', '/me', { language: 'fr' });
  await simulators.setClock('2027-04-01T00:30:00+02:00');
  await signInStaff(page, simulators, 'accountant@vialo.test');
  await capturePath(page, 'statements', 'statements-before-close');
  page.once('dialog', (dialog) => dialog.accept());
  await submitForm(page, 'Close month');
  await captureStatement({ name: 'statement-fr', subjectPattern: /relevé Vialo/ });
});
