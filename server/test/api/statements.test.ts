import { describe, expect, it } from 'vitest';
import { seedAccounts } from '../../dev/seed/seed-accounts.ts';
import { createCustomer, TEN_TRIPS } from '../support/customer.ts';
import { findLedgerViolations } from '../support/ledger-invariants.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { context, simulators } = testApp;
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

describe('personal data export', () => {
  it("lists the account's own tickets and validations, without secrets", async () => {
    const customer = await createCustomer(testApp);
    const { id, purchasedAt } = await customer.buyTicket(TEN_TRIPS);
    await customer.validateTicket(id);

    const response = await customer.sendRequest('GET', '/me/export');

    expect(response.json()).toMatchObject({
      tickets: [{ id, purchasedAt, tripsLeft: 9, product: { priceCents: 1700 } }],
      validations: [{ ticketId: id, validatedAt: purchasedAt }],
    });
    expect(response.body).not.toMatch(/"(secret|token|cardToken)"/);
  });
});
