import { addCard, buyTickets, completeCardPage } from '../support/billing';
import { expect, test } from '../support/fixtures';
import { openBackOffice } from '../support/openBackOffice';
import { pressButton, waitForText } from '../support/pageActions';

const MAIN = { isMainScreen: true };

test.use({ serverName: 'wallet' });

test('first purchase', async ({ app, capture, page, simulators }) => {
  await app.open('/wallet');
  await capture('wallet-guest', MAIN);
  await pressButton(page, 'Buy a ticket');
  await page.getByRole('radio', { name: /^10 trips/ }).click();
  await capture('buy-guest');
  await app.signIn();
  await waitForText(page, 'Add a card to continue');
  await capture('buy-no-card');
  await pressButton(page, 'Add a card to continue');
  await completeCardPage(page);

  await simulators.runScenario('decline-next-payment');
  await pressButton(page, 'Pay €17.00');
  await waitForText(page, 'Your card was declined');
  await capture('buy-declined');
  await simulators.setFault('api', { mode: 'fail', match: 'POST /tickets', requestCount: 1 });
  await pressButton(page, 'Pay €17.00');
  await waitForText(page, 'This order didn’t reach us');
  await capture('buy-not-received');
  await pressButton(page, 'Close');
  await capture('wallet-not-received', MAIN);
  await pressButton(page, /^Discard/);
  await capture('wallet-empty');

  await pressButton(page, 'Buy a ticket');
  await app.setDeviceState({ isOffline: true });
  await capture('buy-offline');
  await app.setDeviceState({ isOffline: false });
  await simulators.runScenario('hold-next-payment');
  await pressButton(page, 'Pay €1.80');
  await waitForText(page, 'You can leave this screen');
  await capture('buy-pending', MAIN);
  await simulators.runScenario('complete-processing-payments');
  await simulators.advanceClock(1);
  await waitForText(page, 'Your ticket is ready');
  await capture('buy-success', MAIN);
});

test('tickets', async ({ app, capture, page, simulators }) => {
  await app.open('/wallet');
  await app.signIn('camille@vialo.test');
  await pressButton(page, /^Single · 1 hour, 2 tickets/);
  await capture('ticket-detail', MAIN);
  await pressButton(page, /^Refund this ticket/);
  await capture('ticket-refund');
  await pressButton(page, 'Keep ticket');
  await pressButton(page, 'Back');

  await pressButton(page, /^Validate, 10 trips/);
  await page.getByRole('timer').waitFor();
  await simulators.advanceClock(13);
  await app.refetchQueries();
  await capture('validation', MAIN);
  await pressButton(page, 'Close');
  await waitForText(page, 'Best price today');
  await capture('wallet', MAIN);
  await pressButton(page, 'Buy a ticket');
  await page.getByRole('radio', { name: /^10 trips/ }).click();
  await capture('buy', MAIN);
  await pressButton(page, 'Close');

  await app.setDeviceState({ isOffline: true });
  await pressButton(page, /^Validate, Single/);
  await capture('validation-companion');
  await pressButton(page, 'Validate another');
  await page.getByRole('timer').waitFor();
  await capture('validation-offline-group');
  await pressButton(page, 'Close');
  await capture('wallet-offline');

  await app.setDeviceState({ isOffline: false });
  await pressButton(page, /^Show ticket, 10 trips/);
  await simulators.advanceClock(61);
  await app.refetchQueries();
  await capture('validation-ended');
  await pressButton(page, 'Close');
  await app.signIn('camille@vialo.test');
  await app.refetchQueries();
  await capture('wallet-other-phone', MAIN);
  await pressButton(page, 'Move tickets to this phone');
  await capture('wallet-move');
});

test('statements and receipts', async ({ app, browser, capture, page, server, simulators }) => {
  await app.open('/account');
  await app.signIn('camille@vialo.test');
  await waitForText(page, 'March so far');
  await capture('account', MAIN);
  await pressButton(page, /^Statements/);
  await waitForText(page, 'February 2027');
  await capture('statements', MAIN);
  await pressButton(page, /^March 2027/);
  await waitForText(page, 'to pay');
  await capture('statement-open');
  await pressButton(page, 'Back');
  await pressButton(page, /^February 2027/);
  await waitForText(page, 'Best price');
  await capture('statement', MAIN);
  await page.getByText('Billed with this statement').evaluate((row) => row.scrollIntoView());
  await capture('statement-totals');
  await app.setDeviceState({ isOffline: true });
  await capture('statement-offline');
  await pressButton(page, 'Back');
  await capture('statements-offline');
  await pressButton(page, 'Back');
  await capture('account-offline');
  await app.setDeviceState({ isOffline: false });

  await app.openTab('Wallet');
  await pressButton(page, /^See all/);
  await waitForText(page, 'March 2027');
  await capture('history', MAIN);
  await pressButton(page, /^4 × Single/);
  await waitForText(page, 'Report a problem');
  await capture('receipt', MAIN);
  await pressButton(page, 'Report a problem');
  await page.getByRole('radio', { name: 'I didn’t get what I paid for' }).click();
  await page
    .getByLabel('Tell us more')
    .fill('The tram stopped after one station and I had to walk.');
  await capture('report', MAIN);
  await simulators.setFault('api', { mode: 'refuse', match: 'POST /reports', requestCount: 1 });
  await pressButton(page, 'Send report');
  await page.getByRole('alert').waitFor();
  await capture('report-error');
  await pressButton(page, 'Send report');
  await waitForText(page, 'Under review');
  await capture('receipt-report-open');

  const backOffice = await openBackOffice(browser, server.apiUrl, simulators);
  await backOffice.goto('/admin/reports');
  await backOffice.getByRole('link', { name: '4 × Single' }).click();
  await backOffice.getByLabel('Answer').fill('We’re sorry. We have credited that trip.');
  await backOffice.getByLabel('Credit').fill('1.80');
  await pressButton(backOffice, 'Send answer');
  await backOffice.getByLabel('Answer').waitFor({ state: 'detached' });
  await backOffice.close();
  await app.refetchQueries();
  await capture('receipt-report-answered');
});

test('declined statement', async ({ app, capture, page }) => {
  await app.open('/buy');
  await app.signIn('declined@vialo.test');
  await waitForText(page, 'Settle your balance');
  await capture('buy-blocked');
  await pressButton(page, 'Close');
  await app.openTab('Account');
  await capture('account-blocked');
  await pressButton(page, /^Your payment was declined/);
  await capture('pay-now', MAIN);
  await pressButton(page, /^Add a card/);
  await completeCardPage(page);
  await waitForText(page, 'You’re all paid up');
  await capture('pay-now-success');
});

test('payment methods', async ({ app, capture, page }) => {
  await app.open('/account');
  await app.signIn();
  await pressButton(page, /^Statements/);
  await waitForText(page, 'No statements yet');
  await capture('statements-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Payment method/);
  await capture('cards-empty');
  await pressButton(page, 'Back');
  await page.getByRole('switch', { name: 'Pay once a month' }).click();
  await capture('postpaid-no-card');
  await addCard(app, page);
  await addCard(app, page, 'declines');
  await capture('postpaid-consent', MAIN);
  await pressButton(page, 'Agree and turn on');
  await pressButton(page, /^Payment method/);
  await buyTickets(app, '30-day pass');
  await expect(page.getByText('You now pay once a month')).not.toBeInViewport();
  await capture('cards', MAIN);
  await pressButton(page, /^Remove card, Mastercard/);
  await capture('cards-remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Pay now');
  await capture('pay-now-early');
  await pressButton(page, 'Close');

  await buyTickets(app, '30-day pass', 2);
  await app.openTab('Wallet');
  await pressButton(page, 'Buy a ticket');
  await waitForText(page, 'limit reached');
  await capture('buy-credit-limit');
  await pressButton(page, 'Close');
  await pressButton(page, /^Validate/);
  await page.getByRole('timer').waitFor();
  await capture('validation-pass', MAIN);
});

test('expired ticket and session', async ({ app, capture, page, simulators }) => {
  await app.open('/wallet');
  await app.signIn();
  await addCard(app, page);
  await buyTickets(app, 'Single · 1 hour', 2);
  await pressButton(page, /^Validate/);
  await page.getByRole('timer').waitFor();
  await simulators.advanceClock(57);
  await app.refetchQueries();
  await capture('validation-ending');
  await simulators.advanceClock(4);
  await app.refetchQueries();
  await waitForText(page, 'This ticket has expired');
  await capture('validation-expired');
  await pressButton(page, 'Close');

  await app.callApi('DELETE', '/auth/tokens/current');
  await app.refetchQueries();
  await waitForText(page, 'Sign in again');
  await capture('wallet-session-expired');
});
