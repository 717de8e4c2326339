import { and, eq, inArray, lte } from 'drizzle-orm';
import pMap from 'p-map';
import type { Queryable } from '../../db/client.ts';
import { payments } from '../../db/schema/payments.ts';
import type { ChargeOutcome } from '../../gateways/payment-gateway.ts';
import type { AppContext } from '../context.ts';
import { BATCH_SIZE, GATEWAY_CONCURRENCY, getLeaseExpiry, type Payment } from './payment.ts';
import { recordOutcomes, type PaymentResult } from './record-outcomes.ts';

type OutcomeRequest = (context: AppContext, payment: Payment) => Promise<ChargeOutcome>;

function sendCharge(context: AppContext, payment: Payment): Promise<ChargeOutcome> {
  return context.gateways.payments.createCharge({
    paymentId: payment.id,
    customerId: payment.userId,
    cardToken: payment.cardToken,
    amountCents: payment.amountCents,
    currency: context.region.currency,
  });
}

async function lookUpOrSendCharge(context: AppContext, payment: Payment): Promise<ChargeOutcome> {
  return (await context.gateways.payments.getCharge(payment.id)) ?? sendCharge(context, payment);
}

function requestOutcomes(
  context: AppContext,
  batch: Payment[],
  requestOutcome: OutcomeRequest,
): Promise<PaymentResult[]> {
  async function getResult(payment: Payment): Promise<PaymentResult> {
    try {
      return { payment, outcome: await requestOutcome(context, payment) };
    } catch (error) {
      context.logger.warn({ err: error, paymentId: payment.id }, 'Payment outcome is unknown');
      return { payment, outcome: { state: 'pending' } };
    }
  }
  return pMap(batch, getResult, { concurrency: GATEWAY_CONCURRENCY });
}

/** Makes the payments available to the next reconciliation. */
export async function releaseLeases(
  queryable: Queryable,
  batch: Payment[],
  now: Date,
): Promise<void> {
  if (batch.length === 0) return;
  const paymentIds = batch.map((payment) => payment.id);
  await queryable
    .update(payments)
    .set({ leaseExpiresAt: now })
    .where(inArray(payments.id, paymentIds));
}

/** Sends newly committed payments to the gateway. Never call it inside a transaction. */
export async function executePayments(context: AppContext, batch: Payment[]): Promise<void> {
  const results = await requestOutcomes(context, batch, sendCharge);
  await recordOutcomes(context, results);
  const unresolved = results.filter(({ outcome }) => outcome.state === 'pending');
  await releaseLeases(
    context.database,
    unresolved.map(({ payment }) => payment),
    context.clock.now(),
  );
}

function leasePendingPayments(
  context: AppContext,
  expiredBy: Date,
  userId?: string,
): Promise<Payment[]> {
  const dueIds = context.database
    .select({ id: payments.id })
    .from(payments)
    .where(
      and(
        eq(payments.state, 'pending'),
        lte(payments.leaseExpiresAt, expiredBy),
        userId ? eq(payments.userId, userId) : undefined,
      ),
    )
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  return context.database
    .update(payments)
    .set({ leaseExpiresAt: getLeaseExpiry(context.clock.now()) })
    .where(inArray(payments.id, dueIds))
    .returning();
}

/** Resolves the payments that a timeout or a crash left pending, for one user or for all users. */
export async function reconcilePayments(context: AppContext, userId?: string): Promise<void> {
  const startedAt = context.clock.now();
  let batch: Payment[];
  do {
    batch = await leasePendingPayments(context, startedAt, userId);
    await recordOutcomes(context, await requestOutcomes(context, batch, lookUpOrSendCharge));
  } while (batch.length >= BATCH_SIZE);
}
