import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import { getCardToken } from '../../dev/simulators/payments/test-cards.ts';
import { statementLines, statements } from '../../src/db/schema/statements.ts';
import { exportBillingData } from '../../src/modules/payments/export-billing-data.ts';
import {
  billRide,
  createCustomer,
  formatProblem,
  runMonthClose,
  runScheduledJob,
  TEN_TRIPS,
} from '../support/customer.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { context, faults, simulators } = testApp;
const { store } = simulators.payments;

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
    const { userId } = customer;
    const description = { en: 'Taxi to 12 rue des Lilas', fr: 'Taxi vers 12 rue des Lilas' };
    await billRide(testApp, customer, { amountCents: 1000, description });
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
      await billRide(testApp, customer, {
        paymentMethodId: null,
        service,
        kind,
        amountCents: 100,
        description: { en: description, fr: description },
        note: { en: note, fr: note },
      });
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
