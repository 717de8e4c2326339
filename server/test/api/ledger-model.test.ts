import { sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getMonth } from '../../src/modules/statements/months.ts';
import {
  createCustomer,
  runMonthClose,
  runScheduledJob,
  SINGLE,
  TEN_TRIPS,
} from '../support/customer.ts';
import { findLedgerViolations } from '../support/ledger-invariants.ts';
import { createTestApp, TEST_START_TIME } from '../support/test-app.ts';

const testApp = await createTestApp();
const { context, clock, faults } = testApp;
const { store } = testApp.simulators.payments;

const GATEWAY_BEHAVIOURS = {
  succeed() {},
  decline: () => store.outcomeQueue.push('failed'),
  stayProcessing: () => store.outcomeQueue.push('processing'),
  timeOutBeforeActing: () => faults.set('payments', { mode: 'drop', delayMs: 0, match: 'POST' }),
  // A reconciliation looks the ID up first, which consumes one fault.
  loseResponse: () => store.faultQueue.push('error_after', 'error_after'),
};

/** Each command acts through the API, and records in `model` what the server accepted. */
const COMMANDS = {
  async buyTickets({ customer, purchaseKeys }, { product, quantity, payWith }) {
    const response = await customer.sendPurchase({ product, quantity, payWith });
    expect([201, 202, 402, 409, 422]).toContain(response.statusCode);
    if (response.statusCode < 300) purchaseKeys.push(response.json().idempotencyKey);
  },
  async validateTickets(model, { ticketIndex, quantity }) {
    for (let tripIndex = 0; tripIndex < 2 * quantity; tripIndex++) {
      clock.advance(3_600_000);
      const ticket = await selectTicket(model.customer, ticketIndex);
      if (!ticket) return;
      expect((await model.customer.validateTicket(ticket.id)).json().tripsLeft).toBe(
        ticket.tripsLeft - 1,
      );
      model.removedTripCount += 1;
    }
  },
  async refundTicket(model, { ticketIndex }) {
    const ticket = await selectTicket(model.customer, ticketIndex);
    if (!ticket) return;
    const { statusCode } = await model.customer.refundTicket(ticket.id);
    expect(statusCode).toBe(ticket.validations.length > 0 ? 409 : 200);
    if (statusCode === 200) model.removedTripCount += ticket.tripsLeft;
  },
  async payBalance({ customer }) {
    expect([201, 202, 409, 422]).toContain((await customer.payBalance()).statusCode);
  },
  async closeMonth({ customer, closedTotals }) {
    await runMonthClose(testApp, getMonth(clock.now(), context.region.timeZone));
    for (const { month, totalCents } of (await customer.getJson('/statements')).statements)
      closedTotals[month] ??= totalCents;
  },
  async runJobs() {
    clock.advance(60_000);
    await runScheduledJob(testApp, 'reconcile-payments');
    await runScheduledJob(testApp, 'retry-declined-payments');
  },
};

async function selectTicket(customer, index) {
  const tickets = (await customer.getJson('/tickets')).tickets.filter(
    (ticket) => ticket.tripsLeft > 0,
  );
  // Ticket IDs are random, so a reproducible order must not depend on them.
  return sortBy(tickets, ['purchasedAt', 'tripsLeft'])[index % tickets.length];
}

const stepArbitrary = fc.record({
  command: fc.constantFrom('buyTickets', 'buyTickets', ...Object.keys(COMMANDS)),
  gatewayBehaviour: fc.constantFrom('succeed', ...Object.keys(GATEWAY_BEHAVIOURS)),
  product: fc.constantFrom(SINGLE, TEN_TRIPS),
  quantity: fc.integer({ min: 1, max: 3 }),
  payWith: fc.constantFrom('card', 'statement'),
  ticketIndex: fc.nat(20),
});

async function runStep(model, step) {
  clock.advance(1000);
  GATEWAY_BEHAVIOURS[step.gatewayBehaviour]();
  await COMMANDS[step.command](model, step);
  faults.clear();
  store.faultQueue.length = 0;
  store.outcomeQueue.length = 0;
}

async function assertServerMatchesModel({
  customer,
  purchaseKeys,
  removedTripCount,
  closedTotals,
}) {
  const purchases = await Promise.all(
    purchaseKeys.map((key) => customer.getJson(`/purchases/by-key/${key}`)),
  );
  const boughtTripCount = sumBy(purchases, ({ state, quantity, product }) =>
    state === 'succeeded' ? quantity * product.trips : 0,
  );
  const { tickets } = await customer.getJson('/tickets');
  const { statements } = await customer.getJson('/statements');

  expect(sumBy(tickets, (ticket) => ticket.tripsLeft)).toBe(boughtTripCount - removedTripCount);
  expect(
    Object.fromEntries(statements.map(({ month, totalCents }) => [month, totalCents])),
  ).toMatchObject(closedTotals);
}

it("keeps statements equal to their lines, and the gateway's net charges equal to the settled lines", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 25, maxLength: 35 }),
    async (steps) => {
      clock.set(TEST_START_TIME);
      const customer = await createCustomer(testApp, { isPostpaid: true });
      const model = { customer, purchaseKeys: [], removedTripCount: 0, closedTotals: {} };

      for (const step of steps) await runStep(model, step);
      store.completeProcessing();
      await COMMANDS.runJobs();

      expect(await findLedgerViolations(context.database, store)).toEqual([]);
      await assertServerMatchesModel(model);
    },
  );

  await fc.assert(property, { seed: 20270401, numRuns: 15, endOnFailure: true });

  // The invariants hold trivially unless the run reached each outcome.
  for (const records of [store.payments, store.refunds]) {
    expect(new Set([...records.values()].map(({ status }) => status))).toEqual(
      new Set(['succeeded', 'failed']),
    );
  }
});
