import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createAdjustableClock } from '../../dev/adjustable-clock.ts';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import { closeMonth } from '../../src/modules/statements/close-month.ts';
import {
  createCustomer,
  runMonthClose,
  runScheduledJob,
  SINGLE,
  TEN_TRIPS,
} from '../support/customer.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { context, clock, faults, simulators } = testApp;
const CLOSE_TIME = '2027-04-01T02:00:00+02:00';

async function createPostpaidBuyer(options = {}) {
  const customer = await createCustomer(testApp, { isPostpaid: true, ...options });
  await customer.sendPurchase();
  return customer;
}

async function runScheduledClose(time) {
  clock.set(time);
  await runScheduledJob(testApp, 'schedule-month-close');
  return runQueuedJobs(context);
}

describe('month close', () => {
  it('closes three postpaid purchases with their sum, then pays them', async () => {
    const customer = await createCustomer(testApp, { isPostpaid: true });
    for (const product of [SINGLE, TEN_TRIPS, 'Day pass']) await customer.sendPurchase({ product });

    await runMonthClose(testApp);

    expect(await customer.getStatement()).toMatchObject({
      state: 'paid',
      paidAt: '2027-04-01T00:00:00.000Z',
      totalCents: 2520,
      billedCents: 2520,
      card: { brand: 'Visa', last4: '4417' },
    });
    expect(customer.getChargeAmounts()).toEqual([2520]);
  });

  it('does not charge again what was paid by card', async () => {
    const customer = await createPostpaidBuyer();
    await customer.sendPurchase({ product: TEN_TRIPS, payWith: 'card' });

    await runMonthClose(testApp);

    expect(await customer.getStatement()).toMatchObject({
      totalCents: 1880,
      alreadyPaidCents: 1700,
      billedCents: 180,
    });
    expect(customer.getChargeAmounts()).toEqual([1700, 180]);
  });

  it('pays a statement with nothing due while the gateway is down', async () => {
    const customer = await createPostpaidBuyer({ isPostpaid: false });
    faults.set('payments', { mode: 'fail' });

    await runMonthClose(testApp);

    expect(await customer.getStatement()).toMatchObject({ state: 'paid', billedCents: 0 });
  });

  it('keeps the statement closed while the outcome is unknown', async () => {
    const customer = await createPostpaidBuyer();
    faults.set('payments', { mode: 'fail' });
    await runMonthClose(testApp);
    expect(await customer.getStatement()).toMatchObject({ state: 'closed' });

    faults.clear();
    await runScheduledJob(testApp, 'reconcile-payments');

    expect(await customer.getStatement()).toMatchObject({ state: 'paid' });
    expect(customer.getChargeAmounts()).toEqual([180]);
  });

  it('charges once when it runs concurrently, again later, and against "Pay now"', async () => {
    const customers = await Promise.all([1, 2, 3, 4].map(() => createPostpaidBuyer()));

    await Promise.all([
      runMonthClose(testApp),
      runMonthClose(testApp),
      customers[0].payBalance(randomUUID(), 180),
      customers[1].payBalance(randomUUID(), 180),
    ]);
    await runMonthClose(testApp);

    expect(customers.map((customer) => customer.getChargeAmounts())).toEqual(Array(4).fill([180]));
    for (const customer of customers) expect((await customer.getStatement()).state).toBe('paid');
  });

  it('puts each purchase that races it in exactly one statement', async () => {
    const customer = await createPostpaidBuyer();
    clock.set('2027-03-31T23:59:59+02:00');
    const closingInstance = {
      ...context,
      clock: createAdjustableClock(CLOSE_TIME, { isFrozen: true }),
    };

    await Promise.all([
      closeMonth(closingInstance, '2027-03'),
      ...Array.from({ length: 8 }, () => customer.sendPurchase()),
    ]);
    await customer.sendPurchase();

    const [march, april] = [
      await customer.getStatement('2027-03'),
      await customer.getStatement('2027-04'),
    ];
    expect(march.lines.length + april.lines.length).toBe(10);
    expect(march.totalCents).toBe(sumBy(march.lines, (line) => line.amountCents));
    expect(customer.getChargeAmounts()).toEqual([march.totalCents]);
  });

  it('refuses a month that has not ended', async () => {
    clock.set('2027-03-31T23:59:59+02:00');

    await expect(closeMonth(context, '2027-03')).rejects.toMatchObject({ code: 'month_not_ended' });
  });
});

describe('scheduled close', () => {
  it.each([
    { month: '2027-03', nextMonth: '2027-04', offset: '+02:00' },
    { month: '2026-10', nextMonth: '2026-11', offset: '+01:00' },
  ])(
    'ends $month at local midnight and closes it at 02:00, after its DST transition',
    async ({ month, nextMonth, offset }) => {
      clock.set(`${month}-31T23:59:59${offset}`);
      const customer = await createPostpaidBuyer();
      clock.set(`${nextMonth}-01T00:00:00${offset}`);
      await customer.sendPurchase({ product: TEN_TRIPS });

      await runScheduledClose(`${nextMonth}-01T01:59:59${offset}`);
      expect(customer.getChargeAmounts()).toEqual([]);
      await runScheduledClose(`${nextMonth}-01T02:00:00${offset}`);

      expect(customer.getChargeAmounts()).toEqual([180]);
      expect(await customer.getStatement(nextMonth)).toMatchObject({
        state: 'open',
        totalCents: 1700,
      });
    },
  );

  it('catches up on two months after downtime, oldest first', async () => {
    const customer = await createPostpaidBuyer();
    clock.set('2027-04-02T10:00:00Z');
    await customer.sendPurchase({ product: TEN_TRIPS });

    await runScheduledClose('2027-05-04T10:00:00Z');

    expect(customer.getChargeAmounts()).toEqual([180, 1700]);
  });
});

describe('statement email', () => {
  it.each([
    [
      'en',
      'succeeds',
      'Your Vialo statement for March 2027',
      'We charged €1.80 to Visa\u00a0····\u00a04417.',
    ],
    ['fr', 'succeeds', 'Votre relevé Vialo pour mars 2027', 'Nous avons prélevé 1,80'],
    ['en', 'declines', 'Payment declined: your Vialo statement for March 2027', 'Pay now'],
  ])('is sent once, in %s, for a card that %s', async (language, card, subject, expectedText) => {
    const customer = await createPostpaidBuyer({ language, card });

    await runScheduledClose(CLOSE_TIME);
    await runScheduledClose('2027-04-01T20:00:00Z');

    expect(simulators.mail.listMessages(customer.email)).toMatchObject([
      {
        subject,
        text: expect.stringContaining(expectedText),
        attachments: [{ filename: 'vialo-2027-03.pdf', contentType: 'application/pdf' }],
      },
    ]);
  });

  it('is sent to the others when one mailbox is unavailable', async () => {
    const [unavailable, available] = [await createPostpaidBuyer(), await createPostpaidBuyer()];
    faults.set('mail', { mode: 'fail', match: unavailable.email });

    expect(await runScheduledClose(CLOSE_TIME)).toEqual([]);

    expect(simulators.mail.listMessages(available.email)).toHaveLength(1);
  });

  it('is sent after an SMTP outage', async () => {
    const customer = await createPostpaidBuyer();
    faults.set('mail', { mode: 'fail' });
    expect(await runScheduledClose(CLOSE_TIME)).toMatchObject([{ queueName: 'email-statements' }]);

    faults.clear();
    clock.advance(5 * 60_000);
    await runScheduledJob(testApp, 'email-statements');

    expect(simulators.mail.listMessages(customer.email)).toHaveLength(1);
  });
});
