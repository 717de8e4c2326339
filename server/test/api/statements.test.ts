import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import { seedAccounts } from '../../dev/seed/seed-accounts.ts';
import { getCardToken } from '../../dev/simulators/payments/test-cards.ts';
import { statementLines, statements } from '../../src/db/schema/statements.ts';
import { billSession } from '../../src/modules/payments/bill-session.ts';
import { exportBillingData } from '../../src/modules/payments/export-billing-data.ts';
import {
  createCustomer,
  formatProblem,
  runMonthClose,
  runScheduledJob,
  TEN_TRIPS,
} from '../support/customer.ts';
import { findLedgerViolations } from '../support/ledger-invariants.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { context, faults, simulators } = testApp;
const { store } = simulators.payments;
await seedAccounts(testApp);
const camille = await createCustomer(testApp, { email: 'camille@vialo.test', card: null });

describe('seeded accounts', () => {
  it('have a consistent ledger, also after a second run', async () => {
    await seedAccounts(testApp);

    expect(await findLedgerViolations(context.database, store)).toEqual([]);
    expect(await camille.getJson('/tickets')).toMatchObject({
      isOnOtherDevice: false,
      tickets: [{}, {}, {}],
    });
  });

  it('include one with a failed statement', async () => {
    const customer = await createCustomer(testApp, { email: 'declined@vialo.test', card: null });

    expect(await customer.getStatement('2027-02')).toMatchObject({ state: 'failed' });
  });
});

describe('statements', () => {
  it('lists the running month and the past months, newest first', async () => {
    const page = await camille.getJson('/statements');

    expect(page.statements.map(({ month, state }) => `${month} ${state}`)).toEqual([
      '2027-03 open',
      '2027-02 paid',
      '2027-01 paid',
      '2026-12 paid',
    ]);
  });

  it('gives the totals by service and by VAT rate', async () => {
    expect(await camille.getStatement('2027-02')).toMatchObject({
      totalCents: 4586,
      vatCents: 605,
      services: [
        { service: 'ticket', totalCents: 640 },
        { service: 'taxi', totalCents: 1460 },
        { service: 'car', totalCents: 2286 },
        { service: 'bike', totalCents: 200 },
      ],
      vatTotals: [
        { vatPercent: 10, totalCents: 2100, vatCents: 191 },
        { vatPercent: 20, totalCents: 2486, vatCents: 414 },
      ],
    });
  });

  it('serves the PDF in the requested language', async () => {
    const { id } = await camille.getStatement('2027-02');

    const response = await camille.sendRequest('GET', `/statements/${id}/pdf?language=fr`);

    expect(response.headers['content-disposition']).toBe(
      'attachment; filename="vialo-2027-02.pdf"',
    );
    expect(response.body).toMatch(/^%PDF-.*\/Lang \(fr-FR\)/s);
  });

  it("does not find another user's statement, PDF or receipt", async () => {
    const { id, lines } = await camille.getStatement();
    const customer = await createCustomer(testApp);

    for (const url of [
      `/statements/${id}`,
      `/statements/${id}/pdf`,
      `/statement-lines/${lines[0].id}`,
    ]) {
      expect((await customer.sendRequest('GET', url)).statusCode).toBe(404);
    }
  });
});

describe('history', () => {
  it('pages from the newest line without a gap or a duplicate', async () => {
    const customer = await createCustomer(testApp);
    for (const quantity of [1, 2, 3]) await customer.sendPurchase({ quantity });
    const firstPage = await customer.getJson('/statement-lines?limit=2');
    await customer.sendPurchase({ quantity: 4 });

    const secondPage = await customer.getJson(
      `/statement-lines?limit=2&cursor=${firstPage.nextCursor}`,
    );

    expect([...firstPage.lines, ...secondPage.lines].map((line) => line.amountCents)).toEqual([
      540, 360, 180,
    ]);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('gives a receipt with the card, the credits and the trips', async () => {
    const { id, lines } = await camille.getStatement('2027-02');

    expect(await camille.getJson(`/statement-lines/${lines[0].id}`)).toMatchObject({
      statementId: id,
      card: { last4: '4417' },
      paidAt: '2027-03-01T01:00:00.000Z',
      credits: [{ kind: 'fare_cap', amountCents: -80 }],
      trips: [{ validatedAt: '2027-02-09T07:20:00.000Z' }, {}, {}, {}],
    });
  });
});

describe('account deletion', () => {
  const deleteAccount = (customer) => customer.sendRequest('DELETE', '/me');

  async function createCustomerWithSpentTrip(options = {}) {
    const customer = await createCustomer(testApp, options);
    await customer.validateTicket((await customer.buyTicket(TEN_TRIPS)).id);
    return customer;
  }

  it('refunds unused trips pro rata and deletes the card at the payment server', async () => {
    const customer = await createCustomerWithSpentTrip();

    await deleteAccount(customer);
    await runQueuedJobs(context);
    await runScheduledJob(testApp, 'delete-removed-cards');

    expect(customer.getNetChargedCents()).toBe(170);
    expect(store.deletedCardTokens).toContain(getCardToken(customer.userId, 'succeeds'));
  });

  it('is refused, and changes nothing, until the balance is paid', async () => {
    const customer = await createCustomerWithSpentTrip({ isPostpaid: true });

    expect(formatProblem(await deleteAccount(customer))).toBe('409 balance_due');
    expect((await customer.getJson('/tickets')).tickets).toMatchObject([{ tripsLeft: 9 }]);
    await customer.payBalance();
    expect((await deleteAccount(customer)).statusCode).toBe(204);
  });

  it('is refused while a payment is pending', async () => {
    const customer = await createCustomer(testApp);
    faults.set('payments', { mode: 'fail' });
    await customer.sendPurchase();

    expect(formatProblem(await deleteAccount(customer))).toBe('409 payment_in_progress');
  });

  it('keeps and closes the statement, without addresses, card details or an email', async () => {
    const customer = await createCustomerWithSpentTrip();
    const { userId, paymentMethodId } = customer;
    const description = { en: 'Taxi to 12 rue des Lilas', fr: 'Taxi vers 12 rue des Lilas' };
    const charge = {
      userId,
      paymentMethodId,
      sessionId: randomUUID(),
      kind: 'fare',
      service: 'taxi',
      amountCents: 1000,
      description,
    };
    await context.database.transaction((transaction) => billSession(context, transaction, charge));
    await runQueuedJobs(context);

    await deleteAccount(customer);
    await runMonthClose(testApp);

    expect(await runQueuedJobs(context)).toEqual([]);
    expect(
      await context.database.select().from(statements).where(eq(statements.userId, userId)),
    ).toMatchObject([{ state: 'paid', totalCents: 1170 }]);
    expect(JSON.stringify(await exportBillingData(context.database, userId))).not.toMatch(
      /Lilas|"4417"|validatedAt/,
    );
    expect(simulators.mail.listMessages(customer.email)).toEqual([]);
  });

  it('changes nothing on a closed statement except its destinations', async () => {
    const customer = await createCustomer(testApp, { isPostpaid: true });
    for (const [service, kind, description, note] of [
      ['bike', 'fare', 'Bike · 14 min', '2 km'],
      ['taxi', 'fare', 'Taxi to 12 rue des Lilas', '4 km'],
      ['carpool', 'fee', 'Cancellation fee', 'Carpool to 12 rue des Lilas'],
    ]) {
      const charge = {
        userId: customer.userId,
        sessionId: randomUUID(),
        service,
        kind,
        amountCents: 100,
        description: { en: description, fr: description },
        note: { en: note, fr: note },
      };
      await context.database.transaction((transaction) =>
        billSession(context, transaction, charge),
      );
    }
    await runMonthClose(testApp);

    await deleteAccount(customer);

    const lines = await context.database
      .select()
      .from(statementLines)
      .where(eq(statementLines.userId, customer.userId))
      .orderBy(statementLines.sequence);
    expect(lines.map((line) => [line.description.en, line.note.en, line.amountCents])).toEqual([
      ['Bike · 14 min', '2 km', 100],
      ['Taxi', '4 km', 100],
      ['Cancellation fee', 'Carpool', 100],
    ]);
  });
});
