import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { addTestCard, getProductByName } from '../../dev/seed/traveller-actions.ts';
import type { TestCardName } from '../../dev/simulators/payments/test-cards.ts';
import type { Language } from '../../src/db/schema/users.ts';
import { createJobWorkers } from '../../src/modules/jobs.ts';
import { billSession } from '../../src/modules/payments/bill-session.ts';
import { closeMonth } from '../../src/modules/statements/close-month.ts';
import { getCloseTime } from '../../src/modules/statements/months.ts';
import { signInTraveller } from './sign-in.ts';
import type { TestApp } from './test-app.ts';

export const SINGLE = 'Single · 1 hour';
export const TEN_TRIPS = '10 trips';

interface CustomerOptions {
  /** Null for an account without a card. */
  card?: TestCardName | null;
  isPostpaid?: boolean;
  email?: string;
  language?: Language;
}

/** A signed-in traveller with one method for each request that the app sends. */
export async function createCustomer(testApp: TestApp, options: CustomerOptions = {}) {
  const { app, context, clock, simulators } = testApp;
  const { card = 'succeeds', isPostpaid = false, ...profile } = options;
  const traveller = await signInTraveller(context, profile);

  function sendRequest(
    method: InjectOptions['method'],
    url: string,
    body?: object,
    key: string = randomUUID(),
  ) {
    return app.inject({
      method,
      url,
      body,
      headers: { ...traveller.headers, 'idempotency-key': key },
    });
  }

  async function getJson(url: string) {
    return (await sendRequest('GET', url)).json();
  }

  function sendPurchase({ product = SINGLE, key = randomUUID(), ...body } = {}) {
    const productId = getProductByName(context, product).id;
    return sendRequest('POST', '/tickets', { productId, quantity: 1, ...body }, key);
  }

  /** `shownCents` defaults to the current balance. */
  async function payBalance(key?: string, shownCents?: number) {
    const expectedAmountCents = shownCents ?? (await getJson('/billing')).balanceCents;
    return sendRequest('POST', '/payments', { expectedAmountCents }, key);
  }

  async function getStatement(month = '2027-03') {
    const { statements } = await getJson('/statements');
    return getJson(`/statements/${statements.find((statement) => statement.month === month).id}`);
  }

  const paymentMethodId = card && (await addTestCard(testApp, traveller.userId, card));
  if (isPostpaid) await sendRequest('PUT', '/postpaid-consent', { postpaidEnabled: true });

  return {
    ...traveller,
    paymentMethodId,
    sendRequest,
    getJson,
    sendPurchase,
    getStatement,
    buyTicket: async (product = SINGLE) => (await sendPurchase({ product })).json().tickets[0],
    validateTicket: (
      ticketId: string,
      validatedAt: Date | string = clock.now(),
      id: string = randomUUID(),
    ) => sendRequest('POST', `/tickets/${ticketId}/validations`, { id, validatedAt }),
    refundTicket: (ticketId: string) => sendRequest('POST', `/tickets/${ticketId}/refund`),
    moveTickets: () => sendRequest('PUT', '/ticket-device'),
    payBalance,
    getChargeAmounts: () =>
      simulators.payments.store.listCharges(traveller.userId).map((charge) => charge.amountCents),
    getNetChargedCents: () => simulators.payments.store.getNetChargedCents(traveller.userId),
  };
}

type Customer = Awaited<ReturnType<typeof createCustomer>>;

export function signInOnOtherPhone(testApp: TestApp, customer: Customer) {
  return createCustomer(testApp, { email: customer.email, card: null });
}

/** Bills a ride without a mobility session. By default it is a taxi fare of 14.60 on the card. */
export function billRide({ context }: TestApp, { userId, paymentMethodId }: Customer, fields = {}) {
  return context.database.transaction((transaction) =>
    billSession(context, transaction, {
      userId,
      paymentMethodId,
      sessionId: randomUUID(),
      kind: 'fare',
      service: 'taxi',
      amountCents: 1460,
      description: { en: 'Taxi', fr: 'Taxi' },
      ...fields,
    }),
  );
}

/** Sets the clock to the month's close time and closes it. */
export async function runMonthClose({ context, clock }: TestApp, month = '2027-03') {
  clock.set(getCloseTime(month, context.region.timeZone));
  await closeMonth(context, month);
}

export function runScheduledJob({ context }: TestApp, name: string) {
  return createJobWorkers(context)
    .find((worker) => worker.name === name)!
    .run(null);
}

/** Formats a refusal as "409 move_limit_reached". */
export function formatProblem(response) {
  return `${response.statusCode} ${response.json().code}`;
}
