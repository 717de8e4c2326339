import { eq } from 'drizzle-orm';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import { users } from '../../src/db/schema/users.ts';
import { createCustomer, runMonthClose, signInOnOtherPhone } from '../support/customer.ts';
import { signInStaff } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const START_TIME = '2027-04-01T00:30:00+02:00';
const testApp = await createTestApp({ startTime: START_TIME });
const { app, context, clock } = testApp;
const { store } = testApp.simulators.payments;
const staff = await signInStaff(app, context);

async function createMarchBuyer(options = {}) {
  clock.set('2027-03-20T12:00:00Z');
  const customer = await createCustomer(testApp, options);
  const ticket = await customer.buyTicket();
  clock.set(START_TIME);
  return { ...customer, ticket };
}

async function submitForm(path, fields = {}) {
  const { headers } = await staff.post(path, fields);
  return (await staff.get(headers.location)).body;
}

describe('month close', () => {
  it('closes an ended month and shows its progress', async () => {
    const customer = await createMarchBuyer({ isPostpaid: true });

    expect(await submitForm('/admin/statements/2027-03/close')).toContain(
      '0 of 1 statement closed',
    );
    await runQueuedJobs(context);

    expect((await staff.get('/admin/statements/2027-03')).body).toContain(
      '1 of 1 statement closed',
    );
    expect(customer.getChargeAmounts()).toEqual([180]);
  });

  it('refuses the running month', async () => {
    expect((await staff.post('/admin/statements/2027-04/close')).statusCode).toBe(409);
  });
});

describe('CSV export', () => {
  async function downloadRows(path) {
    return Papa.parse((await staff.get(`/admin/statements/${path}`)).body, {
      header: true,
      skipEmptyLines: true,
    }).data;
  }

  it.each([
    ['Zoé "Z", Łódź', 'Zoé "Z", Łódź'],
    ['=1+1', "'=1+1"],
    ['@home\nwork', "'@home\nwork"],
  ])('keeps the name %j as text', async (displayName, expectedCell) => {
    const { userId } = await createMarchBuyer();
    await context.database.update(users).set({ displayName }).where(eq(users.id, userId));

    const rows = await downloadRows('2027-03/statements.csv');

    expect(rows.find((row) => row.userId === userId)).toMatchObject({
      displayName: expectedCell,
      totalCents: '180',
    });
  });

  it('keeps a negative amount numeric', async () => {
    const customer = await createMarchBuyer();
    await customer.refundTicket(customer.ticket.id);
    await runQueuedJobs(context);

    expect(await downloadRows('2027-04/lines.csv')).toContainEqual(
      expect.objectContaining({ description: 'Refund', amountCents: '-180' }),
    );
  });
});

describe('payment review', () => {
  async function createFailedRefund() {
    const customer = await createMarchBuyer();
    await customer.refundTicket(customer.ticket.id);
    store.outcomeQueue.push('failed');
    await runQueuedJobs(context);
    const [refundPath] = (await staff.get('/admin/payments')).body.match(
      /\/admin\/payments\/refunds\/\w+/,
    );
    return { customer, refundPath };
  }

  it.each([
    ['succeeds', 'The statement is paid.'],
    ['declines', 'The card was declined again.'],
  ])('lists a failed statement and retries it on a card that %s', async (card, expectedNotice) => {
    const customer = await createMarchBuyer({ card, isPostpaid: true });
    store.outcomeQueue.push('failed');
    await runMonthClose(testApp);
    expect((await staff.get('/admin/payments')).body).toContain(customer.email);

    expect(await submitForm(`/admin/payments/accounts/${customer.userId}/retry`)).toContain(
      expectedNotice,
    );
  });

  it.each([
    ['retry', 0],
    ['mark-paid', 180],
  ])('settles a failed refund once through %s', async (action, expectedNetCents) => {
    const { customer, refundPath } = await createFailedRefund();

    await Promise.all([1, 2].map(() => staff.post(`${refundPath}/${action}`)));
    await runQueuedJobs(context);

    expect(customer.getNetChargedCents()).toBe(expectedNetCents);
    expect((await customer.getStatement('2027-04')).lines).toMatchObject([
      { settlement: 'settled' },
    ]);
    expect((await staff.get('/admin/payments')).body).not.toContain(customer.email);
  });

  it('lists a payment that stays unresolved', async () => {
    store.outcomeQueue.push('processing');

    const customer = await createMarchBuyer();

    expect((await staff.get('/admin/payments')).body).toContain(customer.email);
  });
});

describe('travellers', () => {
  it('finds an account by email and resets its move count', async () => {
    const otherPhone = await signInOnOtherPhone(testApp, await createMarchBuyer());
    await otherPhone.moveTickets();
    expect(
      await submitForm('/admin/travellers', { email: ` ${otherPhone.email.toUpperCase()}` }),
    ).toContain('1 of 3');

    await staff.post(`/admin/travellers/${otherPhone.userId}/reset-moves`);

    expect((await otherPhone.getJson('/tickets')).movesLeft).toBe(3);
  });

  it('says when no account has the address', async () => {
    const { body } = await staff.post('/admin/travellers', { email: 'unknown@example.org' });

    expect(body).toContain('No account has this address.');
  });
});
